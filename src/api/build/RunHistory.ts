import { getRunLogDirectory } from '@/lib/appDirectories';
import { createId } from '@/lib/createId';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { describeError } from '@/lib/errors';
import { type BuildRun, buildRunSchema, isRunActive } from '@/lib/model/buildRun';
import { replayEvents, type RunOutput } from '@/lib/output/OutputBuffer';
import { createFailureEvent } from '@/lib/output/outputEvent';
import { getRelativePath } from '@/lib/paths';

import { createRecordCollection } from '../records/RecordCollection';
import type { System } from '../System';
import { deleteLog, readLogEvents } from './runLog';
import { createRunRecorder, type RunRecorder } from './RunRecorder';

const INTERRUPTION_MESSAGE = 'Peacrab was closed before this run finished.';

/** The stored BuildRun records and their logs. */
export interface RunHistory {
  /**
   * A run that was active when the app process was killed is returned as ended, with no `endedAt`.
   */
  readRuns: (projectId: string) => Promise<BuildRun[]>;
  createRun: (projectId: string, command: string) => BuildRun;
  saveRun: (run: BuildRun) => Promise<void>;
  deleteRun: (run: BuildRun) => Promise<void>;
  startRecording: (run: BuildRun) => RunRecorder;
  /** Subscribes to the run's recorder while the run is active, and otherwise reads its log once. */
  watchOutput: (run: BuildRun, listener: (output: RunOutput) => void) => Unsubscribe;
}

function getRecordId(run: BuildRun): string {
  return `${run.projectId}/${run.id}`;
}

/**
 * For a run interrupted by the app's exit: a started program counts as stopped, a build as failed.
 */
function endInterruptedRun(run: BuildRun): BuildRun {
  return { ...run, state: run.hasProgramStarted ? 'cancelled' : 'failed' };
}

export function createRunHistory({
  directories,
  fileSystem,
  keyValue,
}: Pick<System, 'directories' | 'fileSystem' | 'keyValue'>): RunHistory {
  const records = createRecordCollection(keyValue, 'buildRuns', buildRunSchema);
  const getLogPath = (run: BuildRun): string => `${directories.data}/${run.logPath}`;
  const recordersByRunId = new Map<string, RunRecorder>();

  async function readOutput(run: BuildRun): Promise<RunOutput> {
    const events = await readLogEvents(fileSystem, getLogPath(run)).catch((error: unknown) => [
      createFailureEvent(`Cannot read this run’s log. ${describeError(error)}`),
    ]);
    if (run.endedAt === undefined) events.push(createFailureEvent(INTERRUPTION_MESSAGE));
    return replayEvents(events);
  }

  return {
    async readRuns(projectId) {
      const runs = await records.readAllRecords(`${projectId}/`);
      return runs.map((run) => (isRunActive(run) ? endInterruptedRun(run) : run));
    },
    createRun(projectId, command) {
      const id = createId();
      const logDirectory = getRunLogDirectory(directories, projectId);
      const logPath = getRelativePath(directories.data, `${logDirectory}/${id}.jsonl`);
      const startedAt = new Date().toISOString();
      return { id, projectId, command, startedAt, state: 'queued', logPath };
    },
    saveRun: (run) => records.writeRecord(getRecordId(run), run),
    async deleteRun(run) {
      await deleteLog(fileSystem, getLogPath(run));
      await records.deleteRecord(getRecordId(run));
    },
    startRecording(run) {
      const recorder = createRunRecorder(fileSystem, getLogPath(run));
      recordersByRunId.set(run.id, recorder);
      return {
        ...recorder,
        async finishRecording() {
          await recorder.finishRecording();
          recordersByRunId.delete(run.id);
        },
      };
    },
    watchOutput(run, listener) {
      const recorder = recordersByRunId.get(run.id);
      if (recorder !== undefined) return recorder.watchOutput(listener);
      const outputRead = createEmitter<RunOutput>();
      void readOutput(run).then(outputRead.emitEvent);
      return outputRead.subscribe(listener);
    },
  };
}
