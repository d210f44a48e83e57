import { clamp } from 'es-toolkit';

/** Leaves room for Android, the app and rust-analyzer when each rustc peaks at about 700 MB. */
const MEMORY_BYTES_PER_JOB = 1.75 * 1024 ** 3;

/** Android kills an app's child processes beyond 32 across the whole device. */
const MAX_CHILD_PROCESS_COUNT = 24;
const MAX_JOB_COUNT = 4;

/** The build's launcher and cargo, and rust-analyzer with its launcher, macro server and check. */
const BASE_PROCESS_COUNT = 8;
/** A launcher, a shell and a foreground command. */
const PROCESS_COUNT_PER_TERMINAL = 3;
/** rustc, cc, collect2 and the linker. The crate cache's wrapper fits into the margin below 32. */
const PROCESS_COUNT_PER_JOB = 4;

export function chooseJobCount(totalMemoryBytes: number, terminalCount: number): number {
  const availableProcessCount =
    MAX_CHILD_PROCESS_COUNT - BASE_PROCESS_COUNT - terminalCount * PROCESS_COUNT_PER_TERMINAL;
  const supportedJobCount = Math.min(
    totalMemoryBytes / MEMORY_BYTES_PER_JOB,
    availableProcessCount / PROCESS_COUNT_PER_JOB,
  );
  return clamp(Math.floor(supportedJobCount), 1, MAX_JOB_COUNT);
}
