/** A process that signal N has killed reports this plus N as its exit code. */
export const SIGNAL_EXIT_CODE_BASE = 128;

export const SIGKILL_EXIT_CODE = SIGNAL_EXIT_CODE_BASE + 9;
