import { keyBy, omitBy } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import type { FileUpdate } from '@/lib/documents/editHistory';
import { setFilePath } from '@/lib/documents/fileState';
import { applyViewUpdate, mirrorViewUpdate, type ViewUpdate } from '@/lib/documents/fileViews';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { reconcileTabs, type TabSession } from '@/lib/tabs/reconcileTabs';
import type { TabLayout } from '@/lib/tabs/TabLayout';

import type { OpenFileEvent, OpenFilesData } from './OpenFilesStore';
import { selectFocusedTab, selectProjectFiles, selectTabLayout } from './selectors';

/** The only writer of files and tabs, which keeps them consistent and emits an event per change. */
export interface FileTable {
  getState: () => OpenFilesData;
  setState: (fields: Partial<Omit<OpenFilesData, 'files' | 'layouts' | 'activeFileId'>>) => void;
  onStateChange: (listener: () => void) => Unsubscribe;
  onFileEvent: (listener: (event: OpenFileEvent) => void) => Unsubscribe;
  onViewUpdate: (listener: (update: ViewUpdate) => void) => Unsubscribe;
  getFile: (fileId: string) => OpenFile | undefined;
  listProjectFiles: (projectId: string) => OpenFile[];
  /**
   * Replaces `file`, or adds it with a tab in the background. A change that listeners need not know
   * of has no `eventType`.
   */
  putFile: (file: OpenFile, eventType?: 'opened' | 'saved') => void;
  /** Commits a transaction of the file's current view, and repeats its changes in the other views. */
  applyUpdate: (update: FileUpdate) => void;
  /** Commits a transaction of one of `otherViews`. It must not change the text. */
  updateOtherView: (file: OpenFile, update: ViewUpdate) => void;
  /** Changes a project's tabs, and opens `newFiles` in the same step. */
  updateLayout: (
    projectId: string,
    getLayout: (layout: TabLayout) => TabLayout,
    newFiles?: readonly OpenFile[],
  ) => void;
  moveFile: (fileId: string, path: string) => void;
  /** Closes the file with all its tabs. */
  removeFile: (fileId: string) => void;
}

type TableEvent = OpenFileEvent | ViewUpdate;

export function createFileTable(
  store: Pick<StoreApi<OpenFilesData>, 'getState' | 'subscribe'>,
  setStoreState: (fields: Partial<OpenFilesData>) => void,
): FileTable {
  const fileEvents = createEmitter<OpenFileEvent>();
  const viewUpdates = createEmitter<ViewUpdate>();
  const pendingEvents: TableEvent[] = [];
  const getFile = (fileId: string): OpenFile | undefined => store.getState().files[fileId];

  function setState(fields: Partial<OpenFilesData>): void {
    const tab = selectFocusedTab({ ...store.getState(), ...fields });
    setStoreState({ ...fields, activeFileId: tab?.kind === 'code' ? tab.fileId : null });
  }

  function emitEvent(event: TableEvent): void {
    if ('file' in event) fileEvents.emitEvent(event);
    else viewUpdates.emitEvent(event);
  }

  /** A listener can dispatch, so its event waits until every listener has seen the current one. */
  function commitChange(fields: Partial<OpenFilesData>, events: readonly TableEvent[]): void {
    const isNested = pendingEvents.length > 0;
    pendingEvents.push(...events);
    try {
      setState(fields);
      if (!isNested) for (const event of pendingEvents) emitEvent(event);
    } finally {
      if (!isNested) pendingEvents.length = 0;
    }
  }

  function commitFile(file: OpenFile, events: readonly TableEvent[]): void {
    commitChange({ files: { ...store.getState().files, [file.id]: file } }, events);
  }

  function getSession(projectId: string): TabSession {
    const state = store.getState();
    return {
      files: selectProjectFiles(state, projectId),
      layout: selectTabLayout(state, projectId),
    };
  }

  function commitSession(projectId: string, session: TabSession, events: OpenFileEvent[]): void {
    const { files, layouts } = store.getState();
    const otherFiles = Object.values(files).filter((file) => file.projectId !== projectId);
    commitChange(
      {
        files: keyBy([...otherFiles, ...session.files], ({ id }) => id),
        layouts: omitBy(
          { ...layouts, [projectId]: session.layout },
          (layout) => layout?.panes.length === 0,
        ),
      },
      events,
    );
  }

  const updateLayout: FileTable['updateLayout'] = (projectId, getLayout, newFiles = []) => {
    const { files, layout: oldLayout } = getSession(projectId);
    const layout = getLayout(oldLayout);
    if (layout === oldLayout && newFiles.length === 0) return;
    const session = reconcileTabs({ files: [...files, ...newFiles], layout });
    const openedFiles = session.files.slice(files.length);
    const events = openedFiles.map((file): OpenFileEvent => ({ type: 'opened', file }));
    commitSession(projectId, session, events);
  };

  return {
    getState: store.getState,
    setState,
    onStateChange: store.subscribe,
    onFileEvent: fileEvents.subscribe,
    onViewUpdate: viewUpdates.subscribe,
    getFile,
    listProjectFiles: (projectId) => selectProjectFiles(store.getState(), projectId),
    putFile(file, eventType) {
      if (getFile(file.id) === undefined) updateLayout(file.projectId, (layout) => layout, [file]);
      else commitFile(file, eventType === undefined ? [] : [{ type: eventType, file }]);
    },
    applyUpdate({ file: editedFile, transaction }) {
      const update = { viewId: editedFile.viewId, transaction };
      const mirroredUpdates = mirrorViewUpdate(editedFile, update);
      const file = mirroredUpdates.reduce(applyViewUpdate, editedFile);
      const type = transaction.docChanged ? 'changed' : 'selected';
      commitFile(file, [{ type, file, transaction }, update, ...mirroredUpdates]);
    },
    updateOtherView(file, update) {
      const updates = [update, ...mirrorViewUpdate(file, update)];
      commitFile(updates.reduce(applyViewUpdate, file), updates);
    },
    updateLayout,
    moveFile(fileId, path) {
      const oldFile = getFile(fileId);
      if (oldFile === undefined || oldFile.path === path) return;
      const file = setFilePath(oldFile, path);
      commitFile(file, [{ type: 'renamed', file, oldPath: oldFile.path }]);
    },
    removeFile(fileId) {
      const file = getFile(fileId);
      if (file === undefined) return;
      const { files, layout } = getSession(file.projectId);
      const session = reconcileTabs({ files: files.filter(({ id }) => id !== fileId), layout });
      commitSession(file.projectId, session, [{ type: 'closed', file }]);
    },
  };
}
