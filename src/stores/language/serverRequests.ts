import type { LanguageClient } from '@/api/lsp/LanguageClient';
import { NoResponseError } from '@/api/lsp/NoResponseError';
import { createDisposableStore } from '@/lib/DisposableStore';

import type { FeedbackStore } from '../feedback/feedbackStore';
import {
  getRunningClient,
  type LanguageServerState,
  type LanguageServerStore,
} from './LanguageServerState';

/** Indexing compiles build scripts and macros, which takes minutes, and one of them may never end. */
const INDEXING_TIMEOUT_MS = 5 * 60_000;

interface ServerRequestDependencies {
  feedback: FeedbackStore;
  languageServer: LanguageServerStore;
}

/** After a crash, the client is gone before the status changes. */
function selectIsStarting({ status, client }: LanguageServerState): boolean {
  return status === 'indexing' || (status === 'ready' && client === null);
}

function waitForIndexing(languageServer: LanguageServerStore): Promise<void> {
  const disposables = createDisposableStore();
  return new Promise<void>((resolve, reject) => {
    const timer = setTimeout(() => reject(new NoResponseError('timeout')), INDEXING_TIMEOUT_MS);
    disposables.add(
      () => clearTimeout(timer),
      languageServer.subscribe((state) => {
        if (!selectIsStarting(state)) resolve();
      }),
    );
  }).finally(disposables.dispose);
}

function hasReason(error: unknown, reason: NoResponseError['reason']): boolean {
  return error instanceof NoResponseError && error.reason === reason;
}

/** Runs `sendRequests` once indexing has ended. If the server hangs, it rejects and restarts it. */
export async function runOnServer<Result>(
  { feedback, languageServer }: ServerRequestDependencies,
  sendRequests: (client: LanguageClient) => Promise<Result>,
): Promise<Result> {
  if (selectIsStarting(languageServer.getState())) {
    feedback.getState().showToast('Waiting for indexing to finish');
    await waitForIndexing(languageServer);
  }
  const client = getRunningClient(languageServer.getState());
  try {
    return await client.superviseRequests(sendRequests(client));
  } catch (error) {
    const state = languageServer.getState();
    if (hasReason(error, 'serverUnresponsive') && state.client === client) state.restartServer();
    throw error;
  }
}

/** There is one retry, since the request itself may be what ends the server. */
export async function retryAfterServerLoss<Result>(task: () => Promise<Result>): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    if (!hasReason(error, 'serverExited') && !hasReason(error, 'serverUnresponsive')) throw error;
    return task();
  }
}
