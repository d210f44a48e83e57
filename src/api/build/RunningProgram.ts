import type { ProgramInput, ProgramScreen } from './ProgramConsole';

/**
 * A started binary, test run or GUI preview. It is not a build: it holds no cargo lease, and the
 * project's build status is already final. Its output continues that of the run that built it.
 */
export interface RunningProgram {
  runId: string;
  projectId: string;
  /** The current activity, such as "Testing". */
  label: string;
  /** True when Run started it, so that the next Run replaces it. */
  isRunTarget: boolean;
  /** True while it is stopped in the debugger. */
  isPaused?: boolean;
  /** Null for tests and previews, and after the end of input. */
  input: ProgramInput | null;
  /** Replaces the lines and `input` once the program moves the cursor or reads single keys. */
  screen: ProgramScreen | null;
  /** Resolves when the program has exited. */
  stopProgram: () => Promise<void>;
}
