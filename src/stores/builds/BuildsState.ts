import type { StoreApi } from 'zustand/vanilla';

import type { BuildJob } from '@/api/build/BuildJob';
import type { RunningProgram } from '@/api/build/RunningProgram';
import type { BuildProgress } from '@/lib/cargo/CargoOutputParser';
import type { Unsubscribe } from '@/lib/emitter';
import type { BuildRun } from '@/lib/model/buildRun';
import type { Project } from '@/lib/model/project';
import type { RunOutput } from '@/lib/output/OutputBuffer';
import type { PtySize } from '@/services/ProcessService';

export interface BuildActivity {
  stepLabel: string;
  progress: BuildProgress | null;
}

export interface BuildsState {
  /** By id, for the projects opened since the app started. A project's oldest run comes first. */
  runs: Readonly<Record<string, BuildRun>>;
  /** The runs that are building, by id. */
  activities: Readonly<Record<string, BuildActivity>>;
  /** The programs that have started and not yet exited, by the id of their run. */
  programs: Readonly<Record<string, RunningProgram>>;
  /** The size of the terminal that programs see. */
  displaySize: PtySize;
  resizeDisplay: (size: PtySize) => void;
  /**
   * Asks for trust, saves dirty files, updates the project's kind and warns of low storage. False
   * means do not build.
   */
  prepareBuild: (project: Project) => Promise<boolean>;
  /** Returns the run's id. `prepareBuild` must have succeeded first. */
  enqueueJob: (project: Project, job: BuildJob) => string;
  /** Queues `job` after `prepareBuild`. Resolves to the run's id, or to null without a run. */
  startBuild: (project: Project, job: BuildJob) => Promise<string | null>;
  /** Resolves when the run has ended. */
  stopRun: (runId: string) => Promise<void>;
  stopProjectRuns: (projectId: string) => Promise<void>;
  /** Resolves when the records and logs of the project's ended runs are gone. */
  deleteEndedRuns: (projectId: string) => Promise<void>;
  /** Only the runs since the app started still have their job. */
  findJob: (runId: string) => BuildJob | undefined;
  /** Follows the output of an active run, or reads the log of an ended one. */
  watchOutput: (runId: string, listener: (output: RunOutput) => void) => Unsubscribe;
  readOutput: (runId: string) => Promise<RunOutput>;
  onRunEnd: (listener: (run: BuildRun) => void) => Unsubscribe;
  dispose: () => void;
}

export type BuildsStore = StoreApi<BuildsState>;

/** What a running run does now, such as "Building" or "Testing". */
export function selectPhaseLabel(state: BuildsState, runId: string): string | undefined {
  const program = state.programs[runId];
  if (program?.isPaused) return 'Paused';
  return program?.label ?? state.activities[runId]?.stepLabel;
}

export function listProjectPrograms(state: BuildsState, projectId: string): RunningProgram[] {
  return Object.values(state.programs).filter((program) => program.projectId === projectId);
}

/** The programs that the project's next Run stops, which makes it a restart. */
export function listRestartablePrograms(state: BuildsState, projectId: string): RunningProgram[] {
  return listProjectPrograms(state, projectId).filter((program) => program.isRunTarget);
}

/** Returns a new array, with the latest run first. */
export function listProjectRuns(state: Pick<BuildsState, 'runs'>, projectId: string): BuildRun[] {
  return Object.values(state.runs)
    .filter((run) => run.projectId === projectId)
    .reverse();
}
