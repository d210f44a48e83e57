import { noop } from 'es-toolkit';
import type * as lsp from 'vscode-languageserver-protocol';

import { NoResponseError } from './NoResponseError';

/** The server's main loop rejects an unknown request at once, also while its workers are busy. */
export const PING_METHOD = '$/ping';

/** The server counts as hung when a ping has no response after this interval. */
const PING_INTERVAL_MS = 10_000;

/** The first request that needs a dependency analyzes it, which can take a phone over a minute. */
const REQUEST_TIMEOUT_MS = 3 * 60_000;

/** Settles as `requests` does, unless the server hangs or `REQUEST_TIMEOUT_MS` passes first. */
export function superviseRequests<Result>(
  connection: lsp.MessageConnection,
  requests: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    let elapsedMs = 0;
    let isPingPending = false;

    async function sendPing(): Promise<void> {
      isPingPending = true;
      try {
        await connection.sendRequest(PING_METHOD);
      } finally {
        isPingPending = false;
      }
    }

    const timer = setInterval(() => {
      elapsedMs += PING_INTERVAL_MS;
      if (isPingPending || elapsedMs >= REQUEST_TIMEOUT_MS) {
        clearInterval(timer);
        reject(new NoResponseError(isPingPending ? 'serverUnresponsive' : 'timeout'));
      } else {
        sendPing().catch(noop);
      }
    }, PING_INTERVAL_MS);
    requests.finally(() => clearInterval(timer)).then(resolve, reject);
  });
}
