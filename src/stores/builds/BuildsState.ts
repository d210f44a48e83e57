import type { StoreApi } from 'zustand/vanilla';

import type { BuildJob } from '@/api/build/BuildJob';
import type { BuildProgress } from '@/lib/cargo/CargoOutputParser';
import type { Unsubscribe } from '@/lib/emitter';
import type { BuildRun } from '@/lib/model/buildRun';
import type { Project } from '@/lib/model/project';
import type { RunOutput } from '@/lib/output/OutputBuffer';

export interface RunInput {
  /** Writes `text` and a line feed to the program's stdin, and echoes them to the output. */
  sendLine: (text: string) => void;
  endInput: () => void;
}

export interface RunActivity {
  stepLabel: string;
  progress: BuildProgress | null;
  /** True once compilation is over and the user's program or tests run. */
  hasProgramStarted: boolean;
  /** Null unless a program runs with its stdin open. */
  input: RunInput | null;
}

export interface BuildsState {
  /** By id, for the projects opened since the app started. A project's oldest run comes first. */
  runs: Readonly<Record<string, BuildRun>>;
  /** One entry per running run, by id. */
  activities: Readonly<Record<string, RunActivity>>;
  /** Asks for trust, saves dirty files and warns of low storage. False means do not build. */
  prepareBuild: (project: Project) => Promise<boolean>;
  /** Queues `job` after `prepareBuild`. Resolves to the run's id, or to null without a run. */
  startBuild: (project: Project, job: BuildJob) => Promise<string | null>;
  /** Resolves when the run has ended. */
  stopRun: (runId: string) => Promise<void>;
  stopProjectRuns: (projectId: string) => Promise<void>;
  /** Only the runs since the app started still have their job. */
  findJob: (runId: string) => BuildJob | undefined;
  /** Follows the output of an active run, or reads the log of an ended one. */
  watchOutput: (runId: string, listener: (output: RunOutput) => void) => Unsubscribe;
  readOutput: (runId: string) => Promise<RunOutput>;
  onRunEnd: (listener: (run: BuildRun) => void) => Unsubscribe;
  dispose: () => void;
}

export type BuildsStore = StoreApi<BuildsState>;

/** True while any run compiles. A program that is running does not count. */
export function selectIsBuilding(state: BuildsState): boolean {
  return Object.values(state.activities).some((activity) => !activity.hasProgramStarted);
}

/** Returns a new array, with the latest run first. */
export function listProjectRuns(state: Pick<BuildsState, 'runs'>, projectId: string): BuildRun[] {
  return Object.values(state.runs)
    .filter((run) => run.projectId === projectId)
    .reverse();
}
