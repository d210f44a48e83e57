import { createStore, type StoreApi } from 'zustand/vanilla';

import type { System } from '@/api/System';
import { UserError } from '@/lib/errors';
import type { TaskContext, TaskProgress } from '@/lib/model/cancellableTask';

interface CancellableTaskState {
  activeTask: { title: string; progress: TaskProgress } | null;
  /** Resolves to null when the user cancels before `operation` has succeeded. */
  runCancellableTask: <Result>(
    title: string,
    operation: (context: TaskContext) => Promise<Result>,
  ) => Promise<Result | null>;
  cancelTask: () => void;
  dispose: () => void;
}

export type CancellableTaskStore = StoreApi<CancellableTaskState>;

/** The one running clone, import, export or long git command. It continues with the screen off. */
export function createCancellableTaskStore({ system }: { system: System }): CancellableTaskStore {
  let abortController = new AbortController();

  return createStore<CancellableTaskState>()((set, get) => ({
    activeTask: null,

    async runCancellableTask(title, operation) {
      if (get().activeTask !== null)
        throw new UserError('Wait for the current transfer to finish.');
      abortController = new AbortController();
      const abortSignal = abortController.signal;
      const onProgress = (progress: TaskProgress): void => {
        if (!abortSignal.aborted) set({ activeTask: { title, progress } });
      };

      onProgress({ label: 'Starting', fraction: null });
      try {
        const task = { label: title, onStopRequest: get().cancelTask };
        return await system.foregroundTasks.runTask(task, () =>
          operation({ abortSignal, onProgress }),
        );
      } catch (error) {
        if (abortSignal.aborted) return null;
        throw error;
      } finally {
        set({ activeTask: null });
      }
    },

    cancelTask() {
      const { activeTask } = get();
      if (activeTask === null) return;
      abortController.abort();
      set({ activeTask: { ...activeTask, progress: { label: 'Cancelling', fraction: null } } });
    },

    dispose: () => abortController.abort(),
  }));
}
