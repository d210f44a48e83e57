import { createStore, type StoreApi } from 'zustand/vanilla';

import type { System } from '@/api/System';
import { UserError } from '@/lib/errors';
import type { TransferContext, TransferProgress } from '@/lib/model/transfer';

interface TransferState {
  transfer: { title: string; progress: TransferProgress } | null;
  /** Resolves to null when the user cancels before `operation` has succeeded. */
  runTransfer: <Result>(
    title: string,
    operation: (context: TransferContext) => Promise<Result>,
  ) => Promise<Result | null>;
  cancelTransfer: () => void;
  dispose: () => void;
}

export type TransferStore = StoreApi<TransferState>;

/** The one running clone, import, export or long git command. It continues with the screen off. */
export function createTransferStore({ system }: { system: System }): TransferStore {
  let abortController = new AbortController();

  return createStore<TransferState>()((set, get) => ({
    transfer: null,

    async runTransfer(title, operation) {
      if (get().transfer !== null) throw new UserError('Wait for the current transfer to finish.');
      abortController = new AbortController();
      const abortSignal = abortController.signal;
      const onProgress = (progress: TransferProgress): void => {
        if (!abortSignal.aborted) set({ transfer: { title, progress } });
      };

      onProgress({ label: 'Starting', fraction: null });
      try {
        const task = { label: title, onStopRequest: get().cancelTransfer };
        return await system.foregroundTasks.runTask(task, () =>
          operation({ abortSignal, onProgress }),
        );
      } catch (error) {
        if (abortSignal.aborted) return null;
        throw error;
      } finally {
        set({ transfer: null });
      }
    },

    cancelTransfer() {
      const { transfer } = get();
      if (transfer === null) return;
      abortController.abort();
      set({ transfer: { ...transfer, progress: { label: 'Cancelling', fraction: null } } });
    },

    dispose: () => abortController.abort(),
  }));
}
