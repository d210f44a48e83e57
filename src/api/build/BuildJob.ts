import type { CargoArtifact } from '@/lib/cargo/CargoOutputParser';
import type { RunnerWrapper } from '@/lib/cargo/runnerConfig';
import type { CargoWorkspace } from '@/lib/cargo/workspace';
import type { BuildStatus, Project } from '@/lib/model/project';
import type { Environment } from '@/services/ProcessService';

export interface RunCargoOptions {
  env?: Environment;
  /** Called when the build has succeeded, unless everything was up to date. */
  onCompiled?: (durationMs: number) => void;
  /** Closes the stdin of the `cargo run` program as soon as it starts. */
  hasEmptyInput?: boolean;
  /** Limits `cargo test` to the tests whose names start with it. */
  modulePrefix?: string;
  onTestResult?: () => void;
  /**
   * When set, a test executable runs like a binary: with stdin, and without parsed test results.
   */
  wrapRunner?: RunnerWrapper;
}

/** The operations available to a job during its run. */
export interface BuildContext {
  project: Project;
  projectDirectory: string;
  /** Aborted by Stop. */
  abortSignal: AbortSignal;
  /** Shows `label` as the current step. Throws once the run has been stopped. */
  startStep: (label: string) => void;
  /** Ends the build, and makes the rest of the run a `RunningProgram` with `label`. */
  reportProgramStart: (label: string) => void;
  /** Sets `RunningProgram.isPaused`. */
  reportPause: (isPaused: boolean) => void;
  /** Replaces `BuildRun.command`, for a job that computes its arguments from the workspace. */
  setCommand: (command: string) => void;
  /** Appends `text`, which may hold ANSI colors, to the output and the log. */
  writeOutput: (text: string) => void;
  readWorkspace: () => Promise<CargoWorkspace>;
  /** Downloads missing dependencies, or throws when offline. Later calls reuse the first result. */
  ensureDependencies: () => Promise<void>;
  /**
   * Streams a cargo command to the output, and throws unless its exit code is 0. `args` starts with
   * the subcommand. A subcommand that compiles first waits for `ensureDependencies`.
   */
  runCargo: (args: readonly string[], options?: RunCargoOptions) => Promise<CargoArtifact[]>;
}

/** The task that one BuildRun executes. */
export interface BuildJob {
  /** Stored as `BuildRun.command`. */
  command: string;
  /** The project's `lastBuildStatus` after a successful run. The default is `success`. */
  successStatus?: BuildStatus;
  /** When false, the job cancels the project's background build, whose file lock would delay it. */
  reusesBackgroundBuild?: boolean;
  /** True for what Run starts. Such a job first stops the previous one, even in its build. */
  isRunTarget?: boolean;
  /** The run succeeds when this resolves. A rejection's message becomes the run's failure. */
  runJob: (context: BuildContext) => Promise<void>;
}
