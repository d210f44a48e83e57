import type { TransactionSpec } from '@codemirror/state';
import { shallow } from 'zustand/vanilla/shallow';

import type { LanguageClient } from '@/api/lsp/LanguageClient';
import { createDisposableStore } from '@/lib/DisposableStore';
import type { OpenFile } from '@/lib/documents/OpenFile';
import type { Unsubscribe } from '@/lib/emitter';
import { isRustFile } from '@/lib/language/sourceFile';
import { createLatestTaskRunner } from '@/lib/LatestTaskRunner';
import type { Settings } from '@/lib/model/settings';

import type { OpenFilesStore } from '../../openFiles/OpenFilesStore';
import { selectPaneFiles } from '../../openFiles/selectors';
import type { SettingsStore } from '../../settings/settingsStore';
import type { LanguageServerStore } from '../LanguageServerState';

export interface DecorationRequest {
  client: LanguageClient;
  file: OpenFile;
  settings: Settings;
  abortSignal: AbortSignal;
}

/** One type of decoration that is requested automatically for the visible code. */
export interface DecorationSource {
  requestDelayMs: number;
  /** What the result depends on besides the text and the server. It runs on every keystroke. */
  listInputs: (file: OpenFile, settings: Settings) => unknown[];
  /** Removes the decorations that must not stay stale, since a stopped server sends no update. */
  removeStaleDecorations?: (
    file: OpenFile,
    settings: Settings,
    isServerRunning: boolean,
  ) => TransactionSpec | null;
  /** Resolves to null to leave the decorations as they are. */
  requestDecorations: (request: DecorationRequest) => Promise<TransactionSpec | null>;
}

interface DecorationDependencies {
  openFiles: OpenFilesStore;
  languageServer: LanguageServerStore;
  settings: SettingsStore;
}

/** Keeps the decorations of `source` current in the Rust files that the panes show. */
export function trackDecorations(
  { openFiles, languageServer, settings }: DecorationDependencies,
  source: DecorationSource,
): Unsubscribe {
  const { dispatchTransaction } = openFiles.getState();
  const runner = createLatestTaskRunner();
  let lastInputs: unknown[] = [];

  async function decorateFiles(
    client: LanguageClient,
    files: readonly OpenFile[],
    abortSignal: AbortSignal,
  ): Promise<void> {
    for (const file of files) {
      const request = { client, file, settings: settings.getState(), abortSignal };
      // A failure only leaves the code undecorated, so it is not reported.
      const spec = await source.requestDecorations(request).catch(() => null);
      if (abortSignal.aborted) return;
      if (spec !== null) dispatchTransaction(file.id, spec);
    }
  }

  function scheduleRequests(): void {
    const { client, status } = languageServer.getState();
    const files = selectPaneFiles(openFiles.getState()).filter(isRustFile);
    const inputs = files
      .flatMap((file) => [file.id, file.version, ...source.listInputs(file, settings.getState())])
      .concat(status);
    if (shallow(inputs, lastInputs)) return;
    lastInputs = inputs;

    runner.cancelTask();
    if (client !== null && status === 'ready') {
      runner.scheduleTask(source.requestDelayMs, (abortSignal) =>
        decorateFiles(client, files, abortSignal),
      );
    }
    const isServerRunning = status === 'ready' || status === 'indexing';
    for (const file of files) {
      const spec = source.removeStaleDecorations?.(file, settings.getState(), isServerRunning);
      if (spec) dispatchTransaction(file.id, spec);
    }
  }

  return createDisposableStore(
    runner.cancelTask,
    openFiles.subscribe(scheduleRequests),
    languageServer.subscribe(scheduleRequests),
    settings.subscribe(scheduleRequests),
  ).dispose;
}
