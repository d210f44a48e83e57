import { isEqual, noop } from 'es-toolkit';

import type { SessionStorage } from '@/api/files/SessionStorage';
import { createStorageReserve } from '@/api/storage/StorageReserve';
import { createBatchTimer } from '@/lib/BatchTimer';
import { createDisposableStore } from '@/lib/DisposableStore';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { listUnsavedSteps, type UnsavedStep } from '@/lib/documents/unsavedRefactorings';
import { isDiskFullError } from '@/lib/errors';
import { createSerialQueue } from '@/lib/serialQueue';
import { createTabsRecord, type TabsRecord } from '@/lib/tabs/tabsRecord';

import { type OpenFilesContext, resolveProjectDirectory } from './OpenFilesContext';
import type { OpenFilesData } from './OpenFilesStore';
import { createRecoveryWriter } from './RecoveryWriter';
import { selectProjectFiles, selectTabLayout } from './selectors';

/**
 * The longest period of typing that a crash can lose. Further typing does not restart the timer.
 */
const FLUSH_DELAY_MS = 500;

const RESERVE_RELEASED_MESSAGE =
  'The phone is out of storage. Your text is backed up for now, but free some space soon.';

interface ProjectSession {
  projectId: string;
  storedRecord?: TabsRecord;
  storedSteps?: UnsavedStep[];
}

/** Keeps the stored tabs, cursors and recovery copies up to date with the open files. */
export interface SessionWriter {
  /** Starts storing a project's tabs. Before they are restored, that would erase them. */
  addProject: (projectId: string, recoveredFiles: OpenFile[]) => void;
  hasProject: (projectId: string) => boolean;
  removeProject: (projectId: string) => Promise<void>;
  /** Never rejects. A failure is reported once, until a flush succeeds. */
  flushSession: () => Promise<void>;
  /** Flushes unless `file` is backed up, since a flush takes time for every open file. */
  backUpFile: (file: OpenFile) => Promise<void>;
  dispose: () => void;
}

/** Unlike `Promise.all`, it rejects only after every task has ended. */
async function waitForAll(tasks: Promise<void>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

function isSameStep(step: UnsavedStep, otherStep: UnsavedStep | undefined): boolean {
  return (
    step.workspaceEdit === otherStep?.workspaceEdit &&
    step.fileId === otherStep.fileId &&
    step.savedChecksum === otherStep.savedChecksum
  );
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
  const reserve = createStorageReserve(context.system);
  const flushTimer = createBatchTimer(FLUSH_DELAY_MS, () => void flushSession());
  let isFailing = false;

  async function writeRecoveryCopies(): Promise<void> {
    try {
      await waitForAll(recoveryWriter.updateCopies());
    } catch (error) {
      if (!isDiskFullError(error) || !(await reserve.releaseReserve())) throw error;
      await waitForAll(recoveryWriter.updateCopies());
      feedback.getState().showToast(RESERVE_RELEASED_MESSAGE);
    }
  }

  async function writeTabsRecord(session: ProjectSession, state: OpenFilesData): Promise<void> {
    const { projectId } = session;
    const record = createTabsRecord(
      { files: selectProjectFiles(state, projectId), layout: selectTabLayout(state, projectId) },
      resolveProjectDirectory(context, projectId),
    );
    if (isEqual(record, session.storedRecord)) return;
    await storage.tabsRecords.writeRecord(projectId, record);
    session.storedRecord = record;
  }

  async function writeUnsavedSteps(session: ProjectSession, state: OpenFilesData): Promise<void> {
    const { projectId, storedSteps } = session;
    const steps = selectProjectFiles(state, projectId).flatMap(listUnsavedSteps);
    const isStored =
      steps.length === storedSteps?.length &&
      steps.every((step, index) => isSameStep(step, storedSteps[index]));
    if (isStored) return;
    await storage.writeUnsavedSteps(projectId, steps);
    session.storedSteps = steps;
  }

  /**
   * Writes the recovery copies, then the tab records, from one snapshot. A record that had a moved
   * file's new path before its copy did would reopen the file without its unsaved text.
   */
  async function writeChanges(): Promise<void> {
    const state = table.getState();
    const projectSessions = [...sessions.values()];
    try {
      await writeRecoveryCopies();
      await waitForAll(projectSessions.map((session) => writeTabsRecord(session, state)));
      await waitForAll(projectSessions.map((session) => writeUnsavedSteps(session, state)));
      isFailing = false;
      // The next flush tries again.
      await reserve.allocateReserve().catch(noop);
    } catch (error) {
      if (!isFailing) feedback.getState().reportError('Cannot back up open files', error);
      isFailing = true;
    }
  }

  function flushSession(): Promise<void> {
    flushTimer.cancelTimer();
    return enqueueWrite(writeChanges);
  }

  const unsubscribe = table.onStateChange(() => flushTimer.startTimer());

  return {
    addProject(projectId, recoveredFiles) {
      sessions.set(projectId, { projectId });
      recoveredFiles.forEach(recoveryWriter.addRecoveredFile);
    },
    hasProject: (projectId) => sessions.has(projectId),
    removeProject(projectId) {
      sessions.delete(projectId);
      return enqueueWrite(() => storage.tabsRecords.deleteRecord(projectId));
    },
    flushSession,
    backUpFile: (file) =>
      enqueueWrite(async () => {
        if (isFailing || !recoveryWriter.hasCurrentCopy(file)) await writeChanges();
      }),
    dispose: createDisposableStore(unsubscribe, flushTimer.cancelTimer, recoveryWriter).dispose,
  };
}
