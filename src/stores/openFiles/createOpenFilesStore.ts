import { createStore } from 'zustand/vanilla';

import { createEmitter } from '@/lib/emitter';
import { UserError } from '@/lib/errors';
import { createSerialQueue } from '@/lib/serialQueue';

import { applyFileOperations } from './applyFileOperations';
import { createDiskCheckActions } from './diskChanges';
import { createEditActions } from './editActions';
import { createFileTable } from './FileTable';
import { createNavigationActions } from './navigationActions';
import type { OpenFilesDependencies } from './OpenFilesContext';
import type { OpenFilesState, OpenFilesStore } from './OpenFilesStore';
import { createProjectTabs } from './ProjectTabs';
import { createSaveActions } from './saveActions';
import { trackJumpHistory } from './trackJumpHistory';

export function createOpenFilesStore(dependencies: OpenFilesDependencies): OpenFilesStore {
  return createStore<OpenFilesState>()((set, _get, store) => {
    const table = createFileTable(store, set);
    const context = { ...dependencies, table, enqueueDiskTask: createSerialQueue() };
    const diskChanged = createEmitter();
    const editActions = createEditActions(context);
    const diskCheckActions = createDiskCheckActions(context, diskChanged.emitEvent);
    const projectTabs = createProjectTabs(context, diskCheckActions.checkDiskChanges);
    const saveActions = createSaveActions(context, projectTabs, editActions.formatFile);
    trackJumpHistory(table);
    void projectTabs.restoreAtStartup();

    return {
      files: {},
      activeFileId: null,
      isRestoring: dependencies.projects.getState().activeProjectId !== null,
      jumpHistory: [],

      ...editActions,
      ...diskCheckActions,
      ...saveActions,
      ...createNavigationActions(context, editActions.dispatchTransaction),

      async applyFileOperations(operations) {
        const { activeProjectId } = dependencies.projects.getState();
        if (activeProjectId === null) throw new UserError('No project is open.');
        await context.enqueueDiskTask(() =>
          applyFileOperations(context, activeProjectId, operations),
        );
        diskChanged.emitEvent();
        // Recovery copies name their file by path, so they follow a move without delay.
        void projectTabs.flushSession();
      },
      flushSession: projectTabs.flushSession,
      onFileEvent: table.onFileEvent,
      onDiskChange: diskChanged.subscribe,
      dispose() {
        saveActions.dispose();
        projectTabs.dispose();
      },
    };
  });
}
