export interface LatestTaskRunner {
  /** Cancels the previous task, whether it is waiting or running, and runs `task` after a delay. */
  scheduleTask: (delayMs: number, task: (abortSignal: AbortSignal) => Promise<void>) => void;
  cancelTask: () => void;
}

export function createLatestTaskRunner(): LatestTaskRunner {
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** Only a task that has started has one. Typing cancels most tasks before that. */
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
