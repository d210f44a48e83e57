import { SIGKILL_EXIT_CODE, SIGNAL_EXIT_CODE_BASE } from '@/lib/process/exitCodes';

const GENERIC_FAILURE_EXIT_CODE = 1;

/** The exit code of a Rust program whose main thread panics. */
export const PANIC_EXIT_CODE = 101;

/** Constants of android.app.ApplicationExitInfo. */
const EXIT_REASONS = { exitSelf: 1, signaled: 2, lowMemory: 3, nativeCrash: 5, userRequested: 10 };

/** The fields of an ApplicationExitInfo. `status` is an exit code or a signal, by `reason`. */
export interface ExitInfo {
  reason: number;
  status: number;
}

export function getExitCode({ reason, status }: ExitInfo): number {
  switch (reason) {
    case EXIT_REASONS.exitSelf:
      return status;
    case EXIT_REASONS.signaled:
    case EXIT_REASONS.nativeCrash:
      return SIGNAL_EXIT_CODE_BASE + status;
    case EXIT_REASONS.lowMemory:
      return SIGKILL_EXIT_CODE;
    // The user swiped the preview out of the recent apps.
    case EXIT_REASONS.userRequested:
      return 0;
    default:
      return GENERIC_FAILURE_EXIT_CODE;
  }
}

export function describePreviewExit(exitCode: number): string {
  if (exitCode === PANIC_EXIT_CODE) return 'The app panicked.';
  if (exitCode === SIGKILL_EXIT_CODE) return 'Android stopped the app.';
  if (exitCode >= SIGNAL_EXIT_CODE_BASE) return 'The app crashed.';
  return `The app exited with code ${exitCode}.`;
}
