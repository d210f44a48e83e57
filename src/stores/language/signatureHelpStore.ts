import type { Transaction } from '@codemirror/state';
import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { requestSignature, type Signature } from '@/api/lsp/requests/signatureHelp';
import { createDisposableStore } from '@/lib/DisposableStore';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { getSelectionStart, isRustFile } from '@/lib/language/sourceFile';
import { createLatestTaskRunner } from '@/lib/LatestTaskRunner';

import type { OpenFileEvent, OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectActiveFile } from '../openFiles/selectors';
import type { LanguageServerStore } from './LanguageServerState';

/** An open popup follows the cursor without a request at every keystroke. */
const REFRESH_DELAY_MS = 150;

interface SignatureHelpState {
  /** Of the call around the cursor. */
  signature: Signature | null;
  closeSignature: () => void;
  dispose: () => void;
}

export type SignatureHelpStore = StoreApi<SignatureHelpState>;

function getPreviousCharacter({ newDoc, newSelection }: Transaction): string {
  const { from } = newSelection.main;
  return newDoc.sliceString(from - 1, from);
}

/** True after `(` or `,` was typed, and after a completion that ends inside a call. */
function startsArgument(transaction: Transaction): boolean {
  return transaction.isUserEvent('input') && /[(,]/.test(getPreviousCharacter(transaction));
}

export function createSignatureHelpStore({
  openFiles,
  languageServer,
}: {
  openFiles: OpenFilesStore;
  languageServer: LanguageServerStore;
}): SignatureHelpStore {
  const disposables = createDisposableStore(closeSignature);
  const runner = createLatestTaskRunner();
  /** Set while the popup is open or its first request is pending. */
  let followedViewId: string | null = null;

  const store = createStore<SignatureHelpState>()(() => ({
    signature: null,
    closeSignature,
    dispose: disposables.dispose,
  }));

  function closeSignature(): void {
    if (followedViewId === null) return;
    followedViewId = null;
    runner.cancelTask();
    store.setState({ signature: null });
  }

  function scheduleRequest(file: OpenFile, delayMs: number): void {
    followedViewId = file.viewId;
    runner.scheduleTask(delayMs, async (abortSignal) => {
      const { client } = languageServer.getState();
      const request = client && requestSignature(client, getSelectionStart(file), abortSignal);
      const signature = await request?.catch(() => null);
      if (abortSignal.aborted) return;
      if (!signature) closeSignature();
      else if (!isEqual(signature, store.getState().signature)) store.setState({ signature });
    });
  }

  function handleFileEvent(event: OpenFileEvent): void {
    if ((event.type !== 'changed' && event.type !== 'selected') || !isRustFile(event.file)) return;
    const { file, transaction } = event;
    const hasCursorMoved = transaction.docChanged || transaction.selection !== undefined;
    if (startsArgument(transaction)) {
      scheduleRequest(file, 0);
    } else if (hasCursorMoved && file.viewId === followedViewId) {
      // Continuous typing defers the request, which would leave a finished call's popup open.
      if (getPreviousCharacter(transaction) === ')') store.setState({ signature: null });
      scheduleRequest(file, REFRESH_DELAY_MS);
    }
  }

  disposables.add(
    openFiles.getState().onFileEvent(handleFileEvent),
    openFiles.subscribe((state) => {
      if (selectActiveFile(state)?.viewId !== followedViewId) closeSignature();
    }),
  );

  return store;
}
