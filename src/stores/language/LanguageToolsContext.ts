import { isEqual } from 'es-toolkit';

import { FULL_SCOPE } from '@/api/lsp/AnalysisScope';
import type { LanguageClient } from '@/api/lsp/LanguageClient';
import {
  isDefinitionOutOfScope,
  isFileOutOfScope,
  type ScopeCheck,
} from '@/api/lsp/requests/scopeChecks';
import type { System } from '@/api/System';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { getSymbolLocation, hasSameTextAndSelection } from '@/lib/language/sourceFile';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectActiveFile } from '../openFiles/selectors';
import type { DiagnosticsStore } from './DiagnosticsState';
import type { LanguageServerStore } from './LanguageServerState';
import type { LanguageToolsStore } from './LanguageToolsState';
import { retryAfterServerLoss, runOnServer } from './serverRequests';

export interface LanguageToolsDependencies {
  system: System;
  feedback: FeedbackStore;
  openFiles: OpenFilesStore;
  languageServer: LanguageServerStore;
  diagnostics: DiagnosticsStore;
}

type Query<Result> = (
  client: LanguageClient,
  file: OpenFile,
  abortSignal: AbortSignal,
) => Promise<Result>;

type QueryRunner = <Result>(
  failureSummary: string,
  query: Query<Result>,
) => Promise<Result | undefined>;

type StateAccessors = Pick<LanguageToolsStore, 'getState' | 'setState'>;

export interface LanguageToolsContext extends LanguageToolsDependencies, StateAccessors {
  /**
   * Runs `query` on the active file once indexing has ended, and again if the server is lost
   * meanwhile. Resolves to undefined after reporting a failure, and when the user has typed, moved
   * the cursor or begun another query.
   */
  runQuery: QueryRunner;
  /** The same for a query that needs the definition of the name at the cursor. */
  runSymbolQuery: QueryRunner;
}

export function createLanguageToolsContext(
  dependencies: LanguageToolsDependencies,
  { getState, setState }: StateAccessors,
): LanguageToolsContext {
  const { feedback, openFiles, languageServer } = dependencies;
  let cancelQuery: (() => void) | undefined;

  function beginQuery(file: OpenFile): AbortController {
    cancelQuery?.();
    const abortController = new AbortController();
    cancelQuery = () => abortController.abort();
    const unsubscribe = openFiles.subscribe((state) => {
      if (!hasSameTextAndSelection(file, selectActiveFile(state))) abortController.abort();
    });
    abortController.signal.addEventListener('abort', () => {
      unsubscribe();
      setState({ isWaiting: false });
    });
    setState({ isWaiting: true });
    return abortController;
  }

  /** The source of std or of a dependency can name code that the project itself cannot reach. */
  async function widenScope(
    file: OpenFile,
    checkScope: ScopeCheck,
    abortSignal: AbortSignal,
  ): Promise<void> {
    const needsFullScope = await runOnServer(
      dependencies,
      async (client) =>
        !isEqual(client.scope, FULL_SCOPE) &&
        checkScope(client, getSymbolLocation(file), abortSignal),
    );
    if (needsFullScope && !abortSignal.aborted) languageServer.getState().loadFullScope();
  }

  async function runScopedQuery<Result>(
    failureSummary: string,
    query: Query<Result>,
    checkScope: ScopeCheck,
  ): Promise<Result | undefined> {
    const file = selectActiveFile(openFiles.getState());
    if (file === undefined) return undefined;
    const abortController = beginQuery(file);
    const { signal } = abortController;
    try {
      const result = await retryAfterServerLoss(async () => {
        if (file.isReadOnly) await widenScope(file, checkScope, signal);
        return runOnServer(dependencies, (client) => query(client, file, signal));
      });
      return signal.aborted ? undefined : result;
    } catch (error) {
      if (!signal.aborted) feedback.getState().reportError(failureSummary, error);
      return undefined;
    } finally {
      abortController.abort();
    }
  }

  return {
    ...dependencies,
    getState,
    setState,
    runQuery: (failureSummary, query) => runScopedQuery(failureSummary, query, isFileOutOfScope),
    runSymbolQuery: (failureSummary, query) =>
      runScopedQuery(failureSummary, query, isDefinitionOutOfScope),
  };
}
