import { isEqual } from 'es-toolkit';

import type { SessionStorage, TabsRecord } from '@/api/files/SessionStorage';
import { createBatchTimer } from '@/lib/BatchTimer';
import { createDisposableStore } from '@/lib/DisposableStore';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { getRelativePath } from '@/lib/paths';
import { createSerialQueue } from '@/lib/serialQueue';

import { type OpenFilesContext, resolveProjectDirectory } from './OpenFilesContext';
import { createRecoveryWriter } from './RecoveryWriter';
import { selectActiveFile } from './selectors';

/** The most typing that a crash in the foreground can lose. Further typing does not extend it. */
const FLUSH_DELAY_MS = 500;

interface ProjectSession {
  projectId: string;
  activeFileId: string | null;
  storedRecord?: TabsRecord;
}

/** Keeps the stored tabs, cursors and recovery copies up to date with the open files. */
export interface SessionWriter {
  /** Starts storing a project's tabs. Before they are restored, that would erase them. */
  addProject: (projectId: string, activeFileId: string | null, recoveredFiles: OpenFile[]) => void;
  hasProject: (projectId: string) => boolean;
  /** Returns the file that was active when the project last was. */
  getLastActiveFileId: (projectId: string) => string | null;
  removeProject: (projectId: string) => Promise<void>;
  /** Never rejects. A failure is reported once, until a flush succeeds. */
  flushSession: () => Promise<void>;
  dispose: () => void;
}

/** Unlike `Promise.all`, it rejects only after every task has ended. */
async function waitForAll(tasks: Promise<void>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

export function createSessionWriter(
  context: OpenFilesContext,
  storage: SessionStorage,
): SessionWriter {
  const { feedback, table } = context;
  // Separate from the disk queue, so that a slow save does not delay a recovery copy.
  const enqueueWrite = createSerialQueue();
  const sessions = new Map<string, ProjectSession>();
  const recoveryWriter = createRecoveryWriter(context, storage);
  const flushTimer = createBatchTimer(FLUSH_DELAY_MS, () => void flushSession());
  let isFailing = false;

  function getStoredPath({ projectId, path }: OpenFile): string {
    return getRelativePath(resolveProjectDirectory(context, projectId), path);
  }

  async function writeTabsRecord(session: ProjectSession, allFiles: OpenFile[]): Promise<void> {
    const files = allFiles.filter((file) => file.projectId === session.projectId);
    const activeFile = files.find((file) => file.id === session.activeFileId);
    const record = {
      tabs: files.map((file) => ({
        path: getStoredPath(file),
        cursorLine: file.cursorLine,
        cursorCol: file.cursorCol,
      })),
      activePath: activeFile === undefined ? null : getStoredPath(activeFile),
    };
    if (isEqual(record, session.storedRecord)) return;
    await storage.tabsRecords.writeRecord(session.projectId, record);
    session.storedRecord = record;
  }

  /**
   * Records follow the copies and describe the same moment. One that named a moved file before its
   * copy did would reopen that file without its unsaved text.
   */
  async function writeChanges(): Promise<void> {
    const files = Object.values(table.getState().files);
    const projectSessions = [...sessions.values()];
    try {
      await waitForAll(recoveryWriter.updateCopies());
      await waitForAll(projectSessions.map((session) => writeTabsRecord(session, files)));
      isFailing = false;
    } catch (error) {
      if (!isFailing) feedback.getState().reportError('Cannot back up open files', error);
      isFailing = true;
    }
  }

  function flushSession(): Promise<void> {
    flushTimer.cancelTimer();
    return enqueueWrite(writeChanges);
  }

  const unsubscribe = table.onStateChange(() => {
    const activeFile = selectActiveFile(table.getState());
    const session = activeFile && sessions.get(activeFile.projectId);
    if (activeFile && session) session.activeFileId = activeFile.id;
    flushTimer.startTimer();
  });

  return {
    addProject(projectId, activeFileId, recoveredFiles) {
      sessions.set(projectId, { projectId, activeFileId });
      recoveredFiles.forEach(recoveryWriter.addRecoveredFile);
    },
    hasProject: (projectId) => sessions.has(projectId),
    getLastActiveFileId: (projectId) => sessions.get(projectId)?.activeFileId ?? null,
    removeProject(projectId) {
      sessions.delete(projectId);
      return enqueueWrite(() => storage.tabsRecords.deleteRecord(projectId));
    },
    flushSession,
    dispose: createDisposableStore(unsubscribe, flushTimer.cancelTimer, recoveryWriter).dispose,
  };
}
