export interface QueueEntry {
  runId: string;
  projectId: string;
  /** Called when the project's earlier entries have ended. It must not reject. */
  executeRun: (abortSignal: AbortSignal) => Promise<void>;
  /** Called instead of `executeRun` when the entry is stopped while it waits. */
  cancelRun: () => Promise<void>;
}

/** Runs one entry per project at a time, in order of arrival. */
export interface BuildQueue {
  enqueueRun: (entry: QueueEntry) => void;
  /** Resolves when the matching entries have ended. */
  stopRuns: (isMatch: (entry: QueueEntry) => boolean) => Promise<void>;
}

interface Execution {
  entry: QueueEntry;
  abortController: AbortController;
  completion: Promise<void>;
}

export function createBuildQueue(): BuildQueue {
  let waitingEntries: QueueEntry[] = [];
  const executionsByProjectId = new Map<string, Execution>();

  function startNextEntry(projectId: string): void {
    const entry = waitingEntries.find((candidate) => candidate.projectId === projectId);
    if (entry === undefined || executionsByProjectId.has(projectId)) return;
    waitingEntries = waitingEntries.filter((candidate) => candidate !== entry);

    const abortController = new AbortController();
    // The execution is registered before it starts, in case it enqueues or stops a run.
    const completion = Promise.resolve(abortController.signal)
      .then(entry.executeRun)
      .finally(() => {
        executionsByProjectId.delete(projectId);
        startNextEntry(projectId);
      });
    executionsByProjectId.set(projectId, { entry, abortController, completion });
  }

  return {
    enqueueRun(entry) {
      waitingEntries.push(entry);
      startNextEntry(entry.projectId);
    },
    async stopRuns(isMatch) {
      const cancelledEntries = waitingEntries.filter(isMatch);
      waitingEntries = waitingEntries.filter((entry) => !isMatch(entry));
      const executions = [...executionsByProjectId.values()].filter(({ entry }) => isMatch(entry));
      for (const { abortController } of executions) abortController.abort();
      await Promise.all([
        ...cancelledEntries.map((entry) => entry.cancelRun()),
        ...executions.map((execution) => execution.completion),
      ]);
    },
  };
}
