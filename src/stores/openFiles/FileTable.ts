import { omit } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import type { FileUpdate } from '@/lib/documents/editHistory';
import { setFilePath } from '@/lib/documents/fileState';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';

import type { OpenFileEvent, OpenFilesData } from './OpenFilesStore';
import { selectProjectFiles } from './selectors';

/** The only writer of `files`, so that no change misses its event. */
export interface FileTable {
  getState: () => OpenFilesData;
  setState: (fields: Partial<Omit<OpenFilesData, 'files'>>) => void;
  onStateChange: (listener: () => void) => Unsubscribe;
  onFileEvent: (listener: (event: OpenFileEvent) => void) => Unsubscribe;
  getFile: (fileId: string) => OpenFile | undefined;
  listProjectFiles: (projectId: string) => OpenFile[];
  /** Adds or replaces `file`. A change that listeners need not know of has no `eventType`. */
  putFile: (file: OpenFile, eventType?: 'opened' | 'saved') => void;
  applyUpdate: (update: FileUpdate) => void;
  moveFile: (fileId: string, path: string) => void;
  removeFile: (fileId: string) => void;
}

export function createFileTable(
  store: Pick<StoreApi<OpenFilesData>, 'getState' | 'subscribe'>,
  setState: (fields: Partial<OpenFilesData>) => void,
): FileTable {
  const emitter = createEmitter<OpenFileEvent>();
  const pendingEvents: OpenFileEvent[] = [];
  const getFile = (fileId: string): OpenFile | undefined => store.getState().files[fileId];

  /** A listener can dispatch, so its event waits until every listener has seen the current one. */
  function commitChange(fields: Partial<OpenFilesData>, event?: OpenFileEvent): void {
    const isNested = pendingEvents.length > 0;
    if (event !== undefined) pendingEvents.push(event);
    try {
      setState(fields);
      if (!isNested) for (const pendingEvent of pendingEvents) emitter.emitEvent(pendingEvent);
    } finally {
      if (!isNested) pendingEvents.length = 0;
    }
  }

  function commitFile(file: OpenFile, event?: OpenFileEvent): void {
    commitChange({ files: { ...store.getState().files, [file.id]: file } }, event);
  }

  function findAdjacentFileId(file: OpenFile): string | null {
    const tabs = selectProjectFiles(store.getState(), file.projectId);
    const index = tabs.indexOf(file);
    return (tabs[index + 1] ?? tabs[index - 1])?.id ?? null;
  }

  return {
    getState: store.getState,
    setState,
    onStateChange: store.subscribe,
    onFileEvent: emitter.subscribe,
    getFile,
    listProjectFiles: (projectId) => selectProjectFiles(store.getState(), projectId),
    putFile: (file, eventType) => commitFile(file, eventType && { type: eventType, file }),
    applyUpdate({ file, transaction }) {
      commitFile(file, {
        type: transaction.docChanged ? 'changed' : 'selected',
        file,
        transaction,
      });
    },
    moveFile(fileId, path) {
      const oldFile = getFile(fileId);
      if (oldFile === undefined || oldFile.path === path) return;
      const file = setFilePath(oldFile, path);
      commitFile(file, { type: 'renamed', file, oldPath: oldFile.path });
    },
    removeFile(fileId) {
      const file = getFile(fileId);
      if (file === undefined) return;
      const { files, activeFileId } = store.getState();
      commitChange(
        {
          files: omit(files, [fileId]),
          activeFileId: activeFileId === fileId ? findAdjacentFileId(file) : activeFileId,
        },
        { type: 'closed', file },
      );
    },
  };
}
