import { noop } from 'es-toolkit';

import type { AnalysisScope } from '@/api/lsp/AnalysisScope';
import type { AnalysisTarget } from '@/api/lsp/AnalysisTarget';
import type { LanguageClient } from '@/api/lsp/LanguageClient';
import { runLanguageServer, type ServerListener } from '@/api/lsp/runLanguageServer';
import type { System } from '@/api/System';

export interface StartedServer {
  client: LanguageClient;
  stopServer: () => Promise<unknown>;
}

/** Starts a server as the app does, but without the stores and their check of unsaved text. */
export function startLanguageServer(
  system: System,
  target: AnalysisTarget,
  getScope: () => Promise<AnalysisScope>,
  onStatus: ServerListener['onStatus'],
): Promise<StartedServer> {
  return new Promise((resolve, reject) => {
    const abortController = new AbortController();
    function stopServer(): Promise<void> {
      abortController.abort();
      return exit;
    }
    const listener: ServerListener = {
      onInitialized: (client) => resolve({ client, stopServer }),
      onStatus,
      onDiagnostics: noop,
      onRestartRequired: noop,
      onDisconnected: noop,
    };
    const abortSignal = abortController.signal;
    const exit = runLanguageServer(system, { target, getScope, listener, abortSignal });
    exit.catch(reject);
  });
}
