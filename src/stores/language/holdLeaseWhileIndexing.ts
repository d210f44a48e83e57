import { noop } from 'es-toolkit';

import type { CargoLease, CargoScheduler } from '@/api/cargo/CargoScheduler';
import type { Unsubscribe } from '@/lib/emitter';

import type { LanguageServerStore } from './LanguageServerState';

function rejectOnAbort({ abortSignal }: CargoLease): Promise<never> {
  return new Promise((_resolve, reject) => {
    const handleAbort = (): void => reject(new Error('The indexing lease was aborted'));
    if (abortSignal.aborted) handleAbort();
    abortSignal.addEventListener('abort', handleAbort);
  });
}

/** An indexing server compiles macros. A check beside it would double the compilers in memory. */
export function holdLeaseWhileIndexing(
  cargoScheduler: CargoScheduler,
  languageServer: LanguageServerStore,
  projectId: string,
): Unsubscribe {
  let abortController: AbortController | null = null;

  function setIndexing(isIndexing: boolean): void {
    if (!isIndexing) {
      abortController?.abort();
      abortController = null;
    } else if (abortController === null) {
      abortController = new AbortController();
      const abortSignal = abortController.signal;
      const request = { projectId, priority: 'indexing', cause: 'indexing', abortSignal } as const;
      cargoScheduler.runTask(request, rejectOnAbort).catch(noop);
    }
  }

  setIndexing(languageServer.getState().status === 'indexing');
  const unsubscribe = languageServer.subscribe(({ status }) => setIndexing(status === 'indexing'));
  return () => {
    unsubscribe();
    setIndexing(false);
  };
}
