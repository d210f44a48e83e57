const FIRST_CHECK_DELAY_MS = 150;

/**
 * The longest delay between checks of a program that prints continuously. Each starts a process.
 */
const MAX_CHECK_DELAY_MS = 4_800;

interface KeyModeMonitor {
  reportOutput: () => void;
  /** Also call it when the program starts. */
  reportInput: () => void;
  dispose: () => void;
}

/**
 * Calls `onKeyMode` once `checkKeyMode` is true. A pty emits no event for a mode change, so it is
 * polled with exponential backoff after input. Polling stops while the program is idle.
 */
export function createKeyModeMonitor(
  checkKeyMode: () => Promise<boolean>,
  onKeyMode: () => void,
): KeyModeMonitor {
  let pendingCheck: { timer: ReturnType<typeof setTimeout>; delayMs: number } | undefined;
  let isDisposed = false;

  function dispose(): void {
    isDisposed = true;
    clearTimeout(pendingCheck?.timer);
  }

  async function runCheck(delayMs: number): Promise<void> {
    pendingCheck = undefined;
    if (delayMs < MAX_CHECK_DELAY_MS) scheduleCheck(2 * delayMs);
    if (!(await checkKeyMode()) || isDisposed) return;
    dispose();
    onKeyMode();
  }

  function scheduleCheck(delayMs: number): void {
    if (isDisposed || (pendingCheck !== undefined && pendingCheck.delayMs <= delayMs)) return;
    clearTimeout(pendingCheck?.timer);
    pendingCheck = { timer: setTimeout(() => void runCheck(delayMs), delayMs), delayMs };
  }

  return {
    reportOutput: () => scheduleCheck(MAX_CHECK_DELAY_MS),
    reportInput: () => scheduleCheck(FIRST_CHECK_DELAY_MS),
    dispose,
  };
}
