import { createStore } from 'zustand/vanilla';

import { createEmitter } from '@/lib/emitter';
import { UserError } from '@/lib/errors';
import { createSerialQueue } from '@/lib/serialQueue';

import { applyFileOperations } from './applyFileOperations';
import { applyWorkspaceEdit } from './applyWorkspaceEdit';
import { createDiskCheckActions } from './diskChanges';
import { createEditActions } from './editActions';
import { createFileTable } from './FileTable';
import { createNavigationActions } from './navigationActions';
import type { OpenFilesDependencies } from './OpenFilesContext';
import type { OpenFilesState, OpenFilesStore, PathOperationEvent } from './OpenFilesStore';
import { createProjectTabs } from './ProjectTabs';
import { createSaveActions } from './saveActions';
import { createTabActions } from './tabActions';
import { trackJumpHistory } from './trackJumpHistory';
import { createUndoHistory } from './UndoHistory';

export function createOpenFilesStore(dependencies: OpenFilesDependencies): OpenFilesStore {
  return createStore<OpenFilesState>()((set, _get, store) => {
    const table = createFileTable(store, set);
    const pathOperations = createEmitter<PathOperationEvent>();
    const context = {
      ...dependencies,
      table,
      enqueueDiskTask: createSerialQueue(),
      reportPathOperation: pathOperations.emitEvent,
    };
    const diskChanged = createEmitter();
    const editActions = createEditActions(context);
    const diskCheckActions = createDiskCheckActions(context, diskChanged.emitEvent);
    const projectTabs = createProjectTabs(context, diskCheckActions.checkDiskChanges);
    const history = createUndoHistory(context, changeFiles, projectTabs.backUpFile);
    const saveActions = createSaveActions(context, projectTabs, history, editActions.formatFile);
    const tabActions = createTabActions(context, saveActions.closeFile);
    trackJumpHistory(table);
    void projectTabs.restoreAtStartup();

    async function changeFiles(task: () => Promise<void>): Promise<void> {
      await context.enqueueDiskTask(task);
      diskChanged.emitEvent();
      // Recovery copies name their file by path, so they follow a move without delay.
      void projectTabs.flushSession();
    }

    async function changeActiveProject(task: (projectId: string) => Promise<void>): Promise<void> {
      const { activeProjectId } = dependencies.projects.getState();
      if (activeProjectId === null) throw new UserError('No project is open.');
      await changeFiles(() => task(activeProjectId));
    }

    return {
      files: {},
      layouts: {},
      shownProjectId: null,
      activeFileId: null,
      isRestoring: dependencies.projects.getState().activeProjectId !== null,
      jumpHistory: [],

      ...editActions,
      ...diskCheckActions,
      ...saveActions,
      ...tabActions,
      ...createNavigationActions(context, tabActions.openFile, editActions.dispatchTransaction),

      undoEdit: history.undoEdit,
      redoEdit: history.redoEdit,
      applyFileOperations: (operations) =>
        changeActiveProject((projectId) => applyFileOperations(context, projectId, operations)),
      applyWorkspaceEdit: (label, operations) =>
        changeActiveProject((projectId) =>
          applyWorkspaceEdit(context, projectId, label, operations),
        ),
      flushSession: projectTabs.flushSession,
      finishWrites: () => context.enqueueDiskTask(projectTabs.flushSession),
      onFileEvent: table.onFileEvent,
      onViewUpdate: table.onViewUpdate,
      onPathOperation: pathOperations.subscribe,
      onDiskChange: diskChanged.subscribe,
      dispose() {
        saveActions.dispose();
        projectTabs.dispose();
      },
    };
  });
}
