import { createStore, type StoreApi } from 'zustand/vanilla';

import { requestCursorType } from '@/api/lsp/requests/cursorType';
import { createDisposableStore } from '@/lib/DisposableStore';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { hasSameTextAndSelection, isRustFile } from '@/lib/language/sourceFile';
import { createLatestTaskRunner } from '@/lib/LatestTaskRunner';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectActiveFile } from '../openFiles/selectors';
import type { LanguageServerStore } from './LanguageServerState';

/** Longer than the repeat interval of an arrow key, and than the steps of a drag. */
const REQUEST_DELAY_MS = 250;

interface CursorTypeState {
  /** The type of the selection, or `name: Type` for the name at the cursor. */
  typeText: string | null;
  dispose: () => void;
}

export type CursorTypeStore = StoreApi<CursorTypeState>;

/** Follows the cursor when the user moves it. Typing hides the type, and so causes no request. */
export function createCursorTypeStore({
  openFiles,
  languageServer,
}: {
  openFiles: OpenFilesStore;
  languageServer: LanguageServerStore;
}): CursorTypeStore {
  const runner = createLatestTaskRunner();

  function showType(typeText: string | null): void {
    if (typeText !== store.getState().typeText) store.setState({ typeText });
  }

  async function updateType(file: OpenFile, abortSignal: AbortSignal): Promise<void> {
    const { client, status } = languageServer.getState();
    const request =
      client && status === 'ready' ? requestCursorType(client, file, abortSignal) : null;
    const typeText = (await request?.catch(() => null)) ?? null;
    if (!abortSignal.aborted) showType(typeText?.endsWith('{unknown}') ? null : typeText);
  }

  const unsubscribe = openFiles.subscribe((state, previousState) => {
    const file = selectActiveFile(state);
    const previousFile = selectActiveFile(previousState);
    const isEdit = file?.id === previousFile?.id && file?.version !== previousFile?.version;
    if (file !== undefined && hasSameTextAndSelection(file, previousFile)) return;
    runner.cancelTask();
    showType(null);
    if (isRustFile(file) && !isEdit) {
      runner.scheduleTask(REQUEST_DELAY_MS, (abortSignal) => updateType(file, abortSignal));
    }
  });

  const { dispose } = createDisposableStore(runner.cancelTask, unsubscribe);
  const store = createStore<CursorTypeState>()(() => ({ typeText: null, dispose }));
  return store;
}
