import { createStore, type StoreApi } from 'zustand/vanilla';

import { requestCompletions } from '@/api/lsp/requests/completion';
import type { System } from '@/api/System';
import { type Disposable, createDisposableStore } from '@/lib/DisposableStore';
import type { OpenFile } from '@/lib/documents/OpenFile';
import {
  type Completion,
  type CompletionPrefix,
  getCompletionPrefix,
  rankCompletions,
} from '@/lib/language/completion';
import {
  getChoiceKey,
  orderCompletions,
  type Receiver,
} from '@/lib/language/ranking/orderCompletions';
import { getSelectionStart, isRustFile } from '@/lib/language/sourceFile';
import { createLatestTaskRunner } from '@/lib/LatestTaskRunner';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFileEvent, OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectActiveFile } from '../openFiles/selectors';
import type { SettingsStore } from '../settings/settingsStore';
import { applyCompletion, LATE_IMPORT_USER_EVENT } from './applyCompletion';
import { createCompletionRanker } from './CompletionRanker';
import type { LanguageServerStore } from './LanguageServerState';
import {
  getManifestPrefix,
  isManifestFile,
  listManifestCompletions,
  opensString,
} from './manifestCompletions';

/** Typing filters the last list at once. After this pause, a request fetches more imports. */
const REFRESH_DELAY_MS = 400;
/** The shorter delay for a prefix that matches nothing in the last list, and so needs an import. */
const IMPORT_REFRESH_DELAY_MS = 150;

interface CompletionList {
  /** Sorted by rank, best first. */
  completions: Completion[];
  receiver: Receiver | null;
}

/** The name that is being completed. */
interface CompletionSession {
  file: OpenFile;
  prefix: CompletionPrefix;
  /** The server's last response, and the `OpenFile.version` that it is for. */
  response: (CompletionList & { version: number }) | null;
}

interface CompletionData {
  prefix: CompletionPrefix | null;
  /** Best first. The popup is open while there are any. */
  completions: readonly Completion[];
  selectedIndex: number;
  /** Markdown for the selected completion. Empty until the server has sent it. */
  documentation: string;
}

interface CompletionState extends CompletionData {
  openCompletions: () => void;
  closeCompletions: () => void;
  selectCompletion: (index: number) => void;
  /** Inserts the text at once, and resolves when its import has been added too. */
  acceptCompletion: (completion: Completion) => Promise<void>;
  /** Makes ranking use the project's name counts, until the returned function is called. */
  countProjectUses: (projectDirectory: string) => Disposable;
  dispose: () => void;
}

export type CompletionStore = StoreApi<CompletionState>;

interface CompletionDependencies {
  system: System;
  feedback: FeedbackStore;
  settings: SettingsStore;
  openFiles: OpenFilesStore;
  languageServer: LanguageServerStore;
}

const CLOSED: CompletionData = {
  prefix: null,
  completions: [],
  selectedIndex: 0,
  documentation: '',
};

function getPrefix(file: OpenFile, isExplicit: boolean): CompletionPrefix | null {
  if (isRustFile(file)) return getCompletionPrefix(file.editorState, isExplicit);
  return isManifestFile(file) ? getManifestPrefix(file, isExplicit) : null;
}

export function createCompletionStore(dependencies: CompletionDependencies): CompletionStore {
  const { feedback, openFiles, languageServer } = dependencies;
  const disposables = createDisposableStore(closeCompletions);
  const ranker = createCompletionRanker(dependencies.system);
  const listRunner = createLatestTaskRunner();
  const detailsRunner = createLatestTaskRunner();
  let session: CompletionSession | null = null;

  const store = createStore<CompletionState>()(() => ({
    ...CLOSED,
    openCompletions: () => updateSession(selectActiveFile(openFiles.getState()), true),
    closeCompletions,
    selectCompletion,
    acceptCompletion,
    countProjectUses: ranker.countProjectUses,
    dispose: disposables.dispose,
  }));

  function closeCompletions(): void {
    if (session === null) return;
    session = null;
    listRunner.cancelTask();
    detailsRunner.cancelTask();
    store.setState(CLOSED);
  }

  function selectCompletion(selectedIndex: number): void {
    store.setState({ selectedIndex, documentation: '' });
    detailsRunner.cancelTask();
    const completion = store.getState().completions[selectedIndex];
    if (completion === undefined || session?.response?.version !== session?.file.version) return;
    detailsRunner.scheduleTask(0, async (abortSignal) => {
      const details = await completion.resolveDetails(abortSignal).catch(() => null);
      if (!abortSignal.aborted) store.setState({ documentation: details?.documentation ?? '' });
    });
  }

  function showMatches({ prefix, response }: CompletionSession): void {
    store.setState({
      prefix,
      completions: rankCompletions(response?.completions ?? [], prefix.text),
    });
    selectCompletion(0);
  }

  /** A failed request shows no popup and no toast, since it could repeat at each keystroke. */
  async function fetchCompletions(
    { file, prefix }: CompletionSession,
    abortSignal: AbortSignal,
  ): Promise<CompletionList> {
    if (isManifestFile(file)) {
      const completions = await listManifestCompletions(dependencies.system, file).catch(() => []);
      return { completions, receiver: null };
    }
    const { client } = languageServer.getState();
    if (client === null) return { completions: [], receiver: null };
    const [completions, context] = await Promise.all([
      requestCompletions(client, getSelectionStart(file), abortSignal).catch(() => []),
      ranker.readContext(client, file, prefix.from),
    ]);
    return { completions: orderCompletions(completions, context), receiver: context.receiver };
  }

  function scheduleRequest(requestSession: CompletionSession, delayMs: number): void {
    listRunner.scheduleTask(delayMs, async (abortSignal) => {
      const { file } = requestSession;
      const list = await fetchCompletions(requestSession, abortSignal);
      if (abortSignal.aborted) return;
      requestSession.response = { ...list, version: file.version };
      // The list stays as it is once the user has moved through it.
      if (store.getState().selectedIndex === 0) showMatches(requestSession);
      if (requestSession.file !== file) scheduleRefresh(requestSession);
    });
  }

  function scheduleRefresh(requestSession: CompletionSession): void {
    // A manifest's list does not depend on the prefix.
    if (isManifestFile(requestSession.file)) return;
    const [bestMatch] = store.getState().completions;
    const hasPrefixMatch = bestMatch?.filterText.startsWith(requestSession.prefix.text);
    scheduleRequest(requestSession, hasPrefixMatch ? REFRESH_DELAY_MS : IMPORT_REFRESH_DELAY_MS);
  }

  function updateSession(file: OpenFile | undefined, isExplicit: boolean): void {
    const prefix = file ? getPrefix(file, isExplicit) : null;
    if (prefix?.from !== session?.prefix.from) closeCompletions();
    if (file === undefined || prefix === null) return;
    if (session === null) {
      session = { file, prefix, response: null };
      scheduleRequest(session, 0);
      return;
    }
    session.file = file;
    session.prefix = prefix;
    // The pending request is not cancelled, or continuous typing would keep the popup closed.
    if (session.response === null) return;
    showMatches(session);
    scheduleRefresh(session);
  }

  async function acceptCompletion(completion: Completion): Promise<void> {
    if (session === null) return;
    const { file, response } = session;
    ranker.recordChoice(getChoiceKey(completion, response?.receiver ?? null));
    closeCompletions();
    try {
      await applyCompletion(dependencies, file.id, completion);
      if (isManifestFile(file) && opensString(completion)) store.getState().openCompletions();
    } catch (error) {
      const { importPath, label } = completion;
      const title = importPath ? `Cannot import ${importPath}` : `Cannot insert ${label}`;
      feedback.getState().reportError(title, error);
    }
  }

  function handleFileEvent(event: OpenFileEvent): void {
    if (event.type !== 'changed' && event.type !== 'selected') return;
    const { file, transaction } = event;
    if (file.id !== openFiles.getState().activeFileId) return;
    const isTyping =
      transaction.isUserEvent('input.type') ||
      (session !== null && transaction.isUserEvent('delete.backward'));
    const hasCursorMoved = !transaction.newSelection.eq(transaction.startState.selection);
    // The list for `HashMap::` is empty until the import of `HashMap` has arrived.
    const isOutdated = session !== null && transaction.isUserEvent(LATE_IMPORT_USER_EVENT);
    if (!isTyping && (transaction.docChanged || hasCursorMoved)) closeCompletions();
    if (isTyping || isOutdated) updateSession(file, false);
  }

  disposables.add(
    openFiles.getState().onFileEvent(handleFileEvent),
    openFiles.subscribe((state) => {
      if (selectActiveFile(state)?.viewId !== session?.file.viewId) closeCompletions();
    }),
  );

  return store;
}
