import { debounce } from 'es-toolkit';

import { createSerialQueue } from '@/lib/serialQueue';

/** Longer than the gap between two keystrokes of thumb typing. */
const CHECK_DEBOUNCE_MS = 600;

export interface CheckScheduler {
  /** A running check finishes first, since it may be halfway through compiling dependencies. */
  requestCheck: () => void;
  /** Suspending aborts the running check, and resuming repeats it. */
  setSuspended: (isSuspended: boolean) => void;
  /** Resolves when the running check has ended. */
  dispose: () => Promise<void>;
}

/** Debounces calls of `runCheck`, and runs one at a time. `runCheck` must not reject. */
export function createCheckScheduler(
  runCheck: (abortSignal: AbortSignal) => Promise<void>,
): CheckScheduler {
  const enqueueTask = createSerialQueue();
  const scheduleCheck = debounce(() => void enqueueTask(runRequestedCheck), CHECK_DEBOUNCE_MS);
  let abortController = new AbortController();
  let isRequested = false;

  async function runRequestedCheck(): Promise<void> {
    const { signal } = abortController;
    if (!isRequested || signal.aborted) return;
    isRequested = false;
    await runCheck(signal);
    isRequested ||= signal.aborted;
  }

  return {
    requestCheck() {
      isRequested = true;
      scheduleCheck();
    },
    setSuspended(isSuspended) {
      if (isSuspended) {
        abortController.abort();
      } else if (abortController.signal.aborted) {
        abortController = new AbortController();
        scheduleCheck();
      }
    },
    dispose() {
      abortController.abort();
      scheduleCheck.cancel();
      return enqueueTask(() => Promise.resolve());
    },
  };
}
