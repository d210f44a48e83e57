import type { StoreApi } from 'zustand/vanilla';

import type { AnalyzedProject } from '@/api/lsp/AnalyzedProject';
import type { LanguageClient } from '@/api/lsp/LanguageClient';
import type { PublishedDiagnostics } from '@/api/lsp/runLanguageServer';
import type { Disposable } from '@/lib/DisposableStore';
import type { Unsubscribe } from '@/lib/emitter';
import { UserError } from '@/lib/errors';

/** `paused` follows a low-memory warning, and `stopped` follows repeated crashes. */
type LanguageServerStatus = 'off' | 'indexing' | 'ready' | 'paused' | 'stopped';

export interface LanguageServerState {
  /** The active project, once it is trusted and the editor has shown it. */
  project: AnalyzedProject | null;
  status: LanguageServerStatus;
  /** Why the server stopped, or what it failed to load. */
  statusMessage: string | null;
  client: LanguageClient | null;
  /** Runs a server for `project`. The release resolves when the server has exited. */
  serveProject: (project: AnalyzedProject) => Disposable;
  restartServer: () => void;
  /** Restarts the server with all of std and every dependency, until its next restart. */
  loadFullScope: () => void;
  onDiagnostics: (listener: (published: PublishedDiagnostics) => void) => Unsubscribe;
}

export type LanguageServerStore = StoreApi<LanguageServerState>;

export function getRunningClient({ client, status }: LanguageServerState): LanguageClient {
  if (client !== null) return client;
  throw new UserError(
    status === 'off' ? 'Trust the project first.' : 'Code intelligence is not running.',
  );
}
