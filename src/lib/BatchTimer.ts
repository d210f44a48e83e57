/** Coalesces a burst of changes into one call. Unlike a debounce, a later change adds no delay. */
interface BatchTimer {
  /** Does nothing while the timer is already running. */
  startTimer: () => void;
  cancelTimer: () => void;
}

export function createBatchTimer(delayMs: number, onTimeout: () => void): BatchTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleTimeout(): void {
    timer = undefined;
    onTimeout();
  }

  return {
    startTimer() {
      timer ??= setTimeout(handleTimeout, delayMs);
    },
    cancelTimer() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
