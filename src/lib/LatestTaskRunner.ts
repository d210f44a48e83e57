export interface LatestTaskRunner {
  /** Cancels the previous task, whether it is waiting or running, and runs `task` after a delay. */
  scheduleTask: (delayMs: number, task: (abortSignal: AbortSignal) => Promise<void>) => void;
  cancelTask: () => void;
}

export function createLatestTaskRunner(): LatestTaskRunner {
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** Created only when a task starts, since typing cancels most tasks during their delay. */
  let abortController: AbortController | undefined;

  function cancelTask(): void {
    clearTimeout(timer);
    abortController?.abort();
  }

  return {
    scheduleTask(delayMs, task) {
      cancelTask();
      timer = setTimeout(() => {
        abortController = new AbortController();
        void task(abortController.signal);
      }, delayMs);
    },
    cancelTask,
  };
}
