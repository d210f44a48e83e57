import type { CargoWorkspace } from '@/lib/cargo/workspace';
import type { Project } from '@/lib/model/project';
import type { Environment } from '@/services/ProcessService';

export interface CargoArtifact {
  targetName: string;
  /** Absolute paths of the files that the compiler wrote. */
  filePaths: string[];
  /** True when cargo reused the files of an earlier build. */
  isFresh: boolean;
}

/** What the queue lends a job for the length of its run. */
export interface BuildContext {
  project: Project;
  projectDirectory: string;
  /** Aborted by Stop. */
  abortSignal: AbortSignal;
  /** Shows `label` as the current step. Throws once the run has been stopped. */
  startStep: (label: string) => void;
  /** Appends `text`, which may hold ANSI colors, to the output and the log. */
  writeOutput: (text: string) => void;
  readWorkspace: () => Promise<CargoWorkspace>;
  /**
   * Fetches missing dependencies, then streams a compiling cargo command to the output. `args`
   * starts with the subcommand and has no message format. Throws unless the exit code is 0.
   */
  runCargo: (args: readonly string[], env?: Environment) => Promise<CargoArtifact[]>;
}

/** The work behind one BuildRun. */
export interface BuildJob {
  /** Stored as `BuildRun.command`. */
  command: string;
  /** The run succeeds when this resolves. A rejection's message becomes the run's failure. */
  runJob: (context: BuildContext) => Promise<void>;
}
