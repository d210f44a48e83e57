import { debounce } from 'es-toolkit';

import { createSerialQueue } from '@/lib/serialQueue';

/** Longer than the gap between two keystrokes of thumb typing. */
const CHECK_DEBOUNCE_MS = 600;

export interface CheckScheduler {
  requestCheck: () => void;
  /** Call it when a check reads the buffers, since that check satisfies all pending requests. */
  clearRequests: () => void;
  isCheckRequested: () => boolean;
  /** Runs `task` between two checks, and aborts it like one. */
  runTask: <Result>(task: (abortSignal: AbortSignal) => Promise<Result>) => Promise<Result>;
  /** Resolves when the running check has ended. */
  dispose: () => Promise<void>;
}

/** Debounces calls of `runCheck`, and runs one at a time. `runCheck` must not reject. */
export function createCheckScheduler(
  runCheck: (abortSignal: AbortSignal) => Promise<void>,
): CheckScheduler {
  const enqueueTask = createSerialQueue();
  const scheduleCheck = debounce(() => void enqueueTask(runRequestedCheck), CHECK_DEBOUNCE_MS);
  const abortController = new AbortController();
  let isRequested = false;

  async function runRequestedCheck(): Promise<void> {
    if (isRequested && !abortController.signal.aborted) await runCheck(abortController.signal);
  }

  return {
    requestCheck() {
      isRequested = true;
      scheduleCheck();
    },
    clearRequests() {
      isRequested = false;
    },
    isCheckRequested: () => isRequested,
    runTask: (task) => enqueueTask(() => task(abortController.signal)),
    dispose() {
      abortController.abort();
      scheduleCheck.cancel();
      return enqueueTask(() => Promise.resolve());
    },
  };
}
