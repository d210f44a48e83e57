/** Tracks running tasks, so that they can be cancelled and awaited by their key. */
export interface TaskGroup<Key> {
  runTask: <Result>(
    key: Key,
    task: (abortSignal: AbortSignal) => Promise<Result>,
  ) => Promise<Result>;
  /** Aborts the matching tasks, or all, and resolves when they have settled. */
  cancelTasks: (isMatch?: (key: Key) => boolean) => Promise<void>;
}

interface RunningTask<Key> {
  key: Key;
  abortController: AbortController;
  completion: Promise<unknown>;
}

export function createTaskGroup<Key = null>(): TaskGroup<Key> {
  const runningTasks = new Set<RunningTask<Key>>();
  return {
    runTask(key, task) {
      const abortController = new AbortController();
      const completion = task(abortController.signal);
      const runningTask = { key, abortController, completion };
      runningTasks.add(runningTask);
      return completion.finally(() => runningTasks.delete(runningTask));
    },
    async cancelTasks(isMatch = () => true) {
      const matches = [...runningTasks].filter(({ key }) => isMatch(key));
      for (const { abortController } of matches) abortController.abort();
      await Promise.allSettled(matches.map(({ completion }) => completion));
    },
  };
}
