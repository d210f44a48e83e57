import { isSubset } from 'es-toolkit';
import * as lsp from 'vscode-languageserver-protocol';

import { SIGKILL_EXIT_CODE } from '@/lib/cargo/explainFailure';
import { UserError } from '@/lib/errors';
import { convertUriToPath } from '@/lib/language/fileUri';
import type { Diagnostic } from '@/lib/model/diagnostic';
import { createUtf8StreamDecoder } from '@/lib/utf8';

import type { System } from '../System';
import { type AnalysisTarget, prepareCompileTarget } from './AnalysisTarget';
import { createByteConnection } from './connection';
import { decodeDiagnostic } from './conversions';
import { findMacroOnlySources } from './findMacroOnlySources';
import { createInitializeParams } from './initializeParams';
import { createLanguageClient, type LanguageClient } from './LanguageClient';
import { chooseStdSources } from './StdSources';

/** Enough of the end of the server's stderr for a panic message and its backtrace. */
const MAX_STDERR_LENGTH = 20_000;

/** The cause is shown in a banner above the code. */
const MAX_CAUSE_LENGTH = 160;

export interface ServerStatus {
  health: 'ok' | 'warning' | 'error';
  /** False while the server loads the project, which it does again after a manifest changes. */
  quiescent: boolean;
  message?: string;
}

export const SERVER_STATUS_NOTIFICATION = new lsp.NotificationType<ServerStatus>(
  'experimental/serverStatus',
);

export interface PublishedDiagnostics {
  path: string;
  /** Of the document that they describe. Undefined when it is not open. */
  version: number | undefined;
  diagnostics: Diagnostic[];
}

export interface ServerListener {
  onInitialized: (client: LanguageClient) => void;
  onStatus: (status: ServerStatus) => void;
  onDiagnostics: (published: PublishedDiagnostics) => void;
  /** The project has come to need a crate that this server was told not to load. */
  onRestartRequired: () => void;
  /** The last call. The client must not be used after it. */
  onDisconnected: () => void;
}

function createExitError(exitCode: number, stderr: string): UserError {
  if (exitCode === SIGKILL_EXIT_CODE) {
    return new UserError(
      'Android ended rust-analyzer, most likely because the phone ran low on memory.',
    );
  }
  const cause = /panicked at .*\n(.+)/.exec(stderr)?.[1] ?? stderr.trim().split('\n').at(-1) ?? '';
  return new UserError(
    `rust-analyzer exited with code ${exitCode}. ${cause.slice(0, MAX_CAUSE_LENGTH)}`.trim(),
  );
}

/**
 * Runs one rust-analyzer process, and settles when it has exited. It resolves when `abortSignal`
 * ended the process, and otherwise rejects with the cause.
 */
export async function runLanguageServer(
  system: System,
  target: AnalysisTarget,
  listener: ServerListener,
  abortSignal: AbortSignal,
): Promise<void> {
  await prepareCompileTarget(system, target);
  const stdSources = await chooseStdSources(system, target.projectDirectory);
  const excludedDirectories = await findMacroOnlySources(system, target);
  const { connection, receiveBytes } = createByteConnection((bytes) => server.write(bytes));
  const decodeStderr = createUtf8StreamDecoder();
  let stderr = '';
  let protocolError: Error | undefined;
  let hasLoaded = false;

  const server = await system.processRunner.startProcess(
    {
      program: 'rust-analyzer',
      args: [],
      cwd: target.projectDirectory,
      abortSignal,
      env: {
        RUST_SRC_PATH: stdSources.serverDirectory,
        // Downloads belong to builds, where the user sees them.
        CARGO_NET_OFFLINE: 'true',
        // glibc otherwise keeps freed memory in one arena per thread.
        MALLOC_ARENA_MAX: '1',
      },
    },
    {
      onStdout: receiveBytes,
      onStderr: (bytes) => (stderr = (stderr + decodeStderr(bytes)).slice(-MAX_STDERR_LENGTH)),
    },
  );

  function handleProtocolError(error: Error): void {
    protocolError ??= error;
    server.killProcess();
  }

  async function initializeServer(): Promise<void> {
    const params = createInitializeParams(target, excludedDirectories);
    const { capabilities } = await connection.sendRequest(lsp.InitializeRequest.type, params);
    void connection.sendNotification(lsp.InitializedNotification.type, {});
    listener.onInitialized(
      createLanguageClient({ connection, capabilities, stdSources, fileSystem: system.fileSystem }),
    );
  }

  /** The server indexes again after each change of a manifest. */
  async function handleStatus(status: ServerStatus): Promise<void> {
    listener.onStatus(status);
    const hasReloaded = status.quiescent && hasLoaded;
    hasLoaded ||= status.quiescent;
    if (!hasReloaded || excludedDirectories.length === 0) return;
    const isCurrent = isSubset(await findMacroOnlySources(system, target), excludedDirectories);
    if (!isCurrent && !abortSignal.aborted) listener.onRestartRequired();
  }

  connection.onError(([error]) => handleProtocolError(error));
  connection.onNotification(SERVER_STATUS_NOTIFICATION, handleStatus);
  connection.onNotification(lsp.PublishDiagnosticsNotification.type, (params) => {
    listener.onDiagnostics({
      path: convertUriToPath(params.uri),
      version: params.version,
      diagnostics: params.diagnostics.map((diagnostic) => decodeDiagnostic(params.uri, diagnostic)),
    });
  });
  initializeServer().catch((error: unknown) => handleProtocolError(error as Error));

  const disconnectServer = (): void => connection.dispose();
  connection.onDispose(listener.onDisconnected);
  abortSignal.addEventListener('abort', disconnectServer);
  if (abortSignal.aborted) disconnectServer();

  const exitCode = await server.exitCode;
  abortSignal.removeEventListener('abort', disconnectServer);
  disconnectServer();
  if (!abortSignal.aborted) throw protocolError ?? createExitError(exitCode, stderr);
}
