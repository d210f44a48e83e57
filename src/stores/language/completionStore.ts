import { createStore, type StoreApi } from 'zustand/vanilla';

import { requestCompletions } from '@/api/lsp/requests/completion';
import { createDisposableStore } from '@/lib/DisposableStore';
import type { OpenFile } from '@/lib/documents/OpenFile';
import {
  type Completion,
  type CompletionPrefix,
  getCompletionPrefix,
  rankCompletions,
} from '@/lib/language/completion';
import { getSelectionStart, isRustFile } from '@/lib/language/sourceFile';
import { createLatestTaskRunner } from '@/lib/LatestTaskRunner';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFileEvent, OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectActiveFile } from '../openFiles/selectors';
import type { SettingsStore } from '../settings/settingsStore';
import { applyCompletion, LATE_IMPORT_USER_EVENT } from './applyCompletion';
import type { LanguageServerStore } from './LanguageServerState';

/** A longer name filters the last list at once, and asks for more imports when typing pauses. */
const REFRESH_DELAY_MS = 150;

/** The name that is being completed. */
interface CompletionSession {
  file: OpenFile;
  prefix: CompletionPrefix;
  /** The server's last answer, and the `OpenFile.version` that it is for. */
  answer: { completions: Completion[]; version: number } | null;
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
  dispose: () => void;
}

export type CompletionStore = StoreApi<CompletionState>;

interface CompletionDependencies {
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

export function createCompletionStore(dependencies: CompletionDependencies): CompletionStore {
  const { feedback, openFiles, languageServer } = dependencies;
  const disposables = createDisposableStore(closeCompletions);
  const listRunner = createLatestTaskRunner();
  const detailsRunner = createLatestTaskRunner();
  let session: CompletionSession | null = null;

  const store = createStore<CompletionState>()(() => ({
    ...CLOSED,
    openCompletions: () => updateSession(selectActiveFile(openFiles.getState()), true),
    closeCompletions,
    selectCompletion,
    acceptCompletion,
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
    if (completion === undefined || session?.answer?.version !== session?.file.version) return;
    detailsRunner.scheduleTask(0, async (abortSignal) => {
      const details = await completion.resolveDetails(abortSignal).catch(() => null);
      if (!abortSignal.aborted) store.setState({ documentation: details?.documentation ?? '' });
    });
  }

  function showMatches({ prefix, answer }: CompletionSession): void {
    store.setState({
      prefix,
      completions: rankCompletions(answer?.completions ?? [], prefix.text),
    });
    selectCompletion(0);
  }

  /** A failed request shows no popup. A toast at each keystroke would only be in the way. */
  async function fetchCompletions(
    file: OpenFile,
    abortSignal?: AbortSignal,
  ): Promise<Completion[]> {
    const { client } = languageServer.getState();
    if (client === null) return [];
    return requestCompletions(client, getSelectionStart(file), abortSignal).catch(() => []);
  }

  function scheduleRequest(requestSession: CompletionSession, delayMs: number): void {
    listRunner.scheduleTask(delayMs, async (abortSignal) => {
      const { file } = requestSession;
      const completions = await fetchCompletions(file, abortSignal);
      if (abortSignal.aborted) return;
      requestSession.answer = { completions, version: file.version };
      // The list stays as it is once the user has moved through it.
      if (store.getState().selectedIndex === 0) showMatches(requestSession);
      if (requestSession.file !== file) scheduleRequest(requestSession, REFRESH_DELAY_MS);
    });
  }

  function updateSession(file: OpenFile | undefined, isExplicit: boolean): void {
    const prefix = isRustFile(file) ? getCompletionPrefix(file.editorState, isExplicit) : null;
    if (prefix?.from !== session?.prefix.from) closeCompletions();
    if (file === undefined || prefix === null) return;
    if (session === null) {
      session = { file, prefix, answer: null };
      scheduleRequest(session, 0);
      return;
    }
    session.file = file;
    session.prefix = prefix;
    // The first request goes on, or steady typing would never let the popup open.
    if (session.answer === null) return;
    showMatches(session);
    scheduleRequest(session, REFRESH_DELAY_MS);
  }

  async function acceptCompletion(completion: Completion): Promise<void> {
    if (session === null) return;
    const { file } = session;
    closeCompletions();
    try {
      await applyCompletion(dependencies, file.id, completion);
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
