import { useEffect, useState } from 'react';

import { requestProjectSymbols } from '@/api/lsp/requests/structure';
import { describeError } from '@/lib/errors';
import type { ProjectSymbol } from '@/lib/language/symbols';

import { useAppStore } from '../useApp';

export interface SymbolSearch {
  /** Holds the previous term's symbols until the server responds. */
  symbols: readonly ProjectSymbol[];
  isSearching: boolean;
  errorMessage?: string;
}

type SymbolResponse = Omit<SymbolSearch, 'isSearching'> & { term?: string };

/** Asks the language server for the symbols that match `term`, unless that is null. */
export function useProjectSymbols(term: string | null): SymbolSearch {
  const status = useAppStore('languageServer', (state) => state.status);
  const client = useAppStore('languageServer', (state) => state.client);
  const [response, setResponse] = useState<SymbolResponse>({ symbols: [] });

  useEffect(() => {
    if (term === null || client === null || status !== 'ready') return undefined;
    const abortController = new AbortController();
    void requestProjectSymbols(client, term, abortController.signal)
      .then(
        (symbols) => ({ symbols }),
        (error: unknown) => ({ symbols: [], errorMessage: describeError(error) }),
      )
      .then((outcome) => {
        if (!abortController.signal.aborted) setResponse({ ...outcome, term });
      });
    return () => abortController.abort();
  }, [client, status, term]);

  if (status !== 'ready' && status !== 'indexing') {
    return { symbols: [], isSearching: false, errorMessage: 'Code intelligence is not running.' };
  }
  return { ...response, isSearching: status === 'indexing' || response.term !== term };
}
