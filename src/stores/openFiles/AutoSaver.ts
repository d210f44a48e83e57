import { createDisposableStore } from '@/lib/DisposableStore';
import type { OpenFile } from '@/lib/documents/OpenFile';

import type { OpenFilesContext } from './OpenFilesContext';

export interface AutoSaver {
  /** Keeps the file from being auto-saved until `task` has finished. */
  runWhileSuspended: <Result>(fileId: string, task: () => Promise<Result>) => Promise<Result>;
  dispose: () => void;
}

/** Calls `saveFile` for a dirty file once the auto-save delay passes with no further edit to it. */
export function createAutoSaver(
  { settings, table }: OpenFilesContext,
  saveFile: (file: OpenFile) => void,
): AutoSaver {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const suspendedFileIds = new Set<string>();

  function handleTimeout(fileId: string): void {
    timers.delete(fileId);
    const file = table.getFile(fileId);
    if (file?.conflict === null && !suspendedFileIds.has(fileId)) saveFile(file);
  }

  function restartTimer(fileId: string): void {
    clearTimeout(timers.get(fileId));
    const delayMs = settings.getState().autoSaveDelaySec * 1000;
    if (delayMs === 0) return;
    const timer = setTimeout(() => handleTimeout(fileId), delayMs);
    timers.set(fileId, timer);
  }

  const subscriptions = createDisposableStore(
    table.onFileEvent(({ type, file }) => {
      // An edit can leave the file clean only until a pending write completes, so all edits count.
      const needsSave =
        type === 'changed' || (file.isDirty && (type === 'opened' || type === 'renamed'));
      if (needsSave) restartTimer(file.id);
    }),
    settings.subscribe((state, previousState) => {
      if (state.autoSaveDelaySec === previousState.autoSaveDelaySec) return;
      Object.keys(table.getState().files).forEach(restartTimer);
    }),
  );

  return {
    async runWhileSuspended(fileId, task) {
      suspendedFileIds.add(fileId);
      try {
        return await task();
      } finally {
        suspendedFileIds.delete(fileId);
        if (table.getFile(fileId)?.isDirty) restartTimer(fileId);
      }
    },
    dispose() {
      subscriptions.dispose();
      for (const timer of timers.values()) clearTimeout(timer);
    },
  };
}
