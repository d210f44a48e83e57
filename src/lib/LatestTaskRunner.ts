export interface LatestTaskRunner {
  /** Cancels the previous task, whether it is waiting or running, and runs `task` after a delay. */
  scheduleTask: (delayMs: number, task: (abortSignal: AbortSignal) => Promise<void>) => void;
  cancelTask: () => void;
}

export function createLatestTaskRunner(): LatestTaskRunner {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let abortController = new AbortController();

  function cancelTask(): void {
    clearTimeout(timer);
    abortController.abort();
  }

  return {
    scheduleTask(delayMs, task) {
      cancelTask();
      abortController = new AbortController();
      timer = setTimeout(() => void task(abortController.signal), delayMs);
    },
    cancelTask,
  };
}
