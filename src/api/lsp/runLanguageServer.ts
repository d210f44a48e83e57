import { Text } from '@codemirror/state';
import { isEqual, once } from 'es-toolkit';
import * as lsp from 'vscode-languageserver-protocol';

import { UserError } from '@/lib/errors';
import { convertUriToPath } from '@/lib/language/fileUri';
import type { Diagnostic } from '@/lib/model/diagnostic';
import { SIGKILL_EXIT_CODE } from '@/lib/process/exitCodes';
import { describeProcessExit } from '@/lib/processExit';
import { createUtf8TailDecoder } from '@/lib/utf8';

import type { System } from '../System';
import type { AnalysisScope } from './AnalysisScope';
import { type AnalyzedProject, prepareCompileTarget, waitForFirstBuild } from './AnalyzedProject';
import { createByteConnection } from './connection';
import { decodeDiagnostic } from './conversions';
import { createInitializeParams } from './initializeParams';
import { createLanguageClient, type LanguageClient } from './LanguageClient';
import {
  onCompilationChange,
  onFileScanEnd,
  SERVER_STATUS_NOTIFICATION,
  type ServerStatus,
} from './serverStatus';
import { createStdSources } from './StdSources';

/** The length of the stderr tail that is kept: enough for a panic message and its backtrace. */
const MAX_STDERR_LENGTH = 20_000;

/** The cause is shown in a banner above the code. */
const MAX_CAUSE_LENGTH = 160;

export interface PublishedDiagnostics {
  path: string;
  /** The version of the document that the diagnostics describe. Undefined when it is not open. */
  version: number | undefined;
  diagnostics: Diagnostic[];
}

export interface ServerListener {
  onInitialized: (client: LanguageClient) => void;
  onStatus: (status: ServerStatus) => void;
  onCompilationChange: (isCompiling: boolean) => void;
  onDiagnostics: (published: PublishedDiagnostics) => void;
  /** `getScope` no longer returns the scope that this server started with. */
  onRestartRequired: () => void;
  /** The last call. The client must not be used after it. */
  onDisconnected: () => void;
}

interface ServerOptions {
  project: AnalyzedProject;
  jobCount: number;
  /** Called before the server starts, and each time that it has loaded the project. */
  getScope: () => Promise<AnalysisScope>;
  listener: ServerListener;
  abortSignal: AbortSignal;
}

function createExitError(exitCode: number, stderr: string): UserError {
  if (exitCode === SIGKILL_EXIT_CODE) {
    return new UserError(
      'Android ended rust-analyzer, most likely because the phone ran low on memory.',
    );
  }
  const cause = /panicked at .*\n(.+)/.exec(stderr)?.[1] ?? stderr.trim().split('\n').at(-1) ?? '';
  return new UserError(
    describeProcessExit('rust-analyzer', exitCode, cause.slice(0, MAX_CAUSE_LENGTH)),
  );
}

/**
 * Runs one rust-analyzer process, and settles when it has exited. It resolves when `abortSignal`
 * ended the process, and otherwise rejects with the cause.
 */
export async function runLanguageServer(
  system: System,
  { project, jobCount, getScope, listener, abortSignal }: ServerOptions,
): Promise<void> {
  await prepareCompileTarget(system, project);
  const scope = await getScope();
  const stdSources = await createStdSources(system, scope);
  await waitForFirstBuild(system, project, abortSignal);
  const { connection, receiveBytes } = createByteConnection((bytes) => server.write(bytes));
  const decodeStderrTail = createUtf8TailDecoder(MAX_STDERR_LENGTH);
  let stderr = '';
  let fatalError: Error | undefined;
  let latestStatus: ServerStatus | null = null;

  const server = await system.processRunner.startProcess(
    {
      program: 'rust-analyzer',
      args: [],
      cwd: project.projectDirectory,
      abortSignal,
      env: {
        ...project.configuration.env,
        CARGO_BUILD_JOBS: String(jobCount),
        RUST_SRC_PATH: stdSources.serverDirectory,
        // Only builds download crates, because they show the progress.
        CARGO_NET_OFFLINE: 'true',
        // glibc otherwise keeps freed memory in one arena per thread.
        MALLOC_ARENA_MAX: '1',
      },
    },
    {
      onStdout: receiveBytes,
      onStderr: (bytes) => (stderr = decodeStderrTail(bytes)),
    },
  );

  function handleFatalError(error: unknown): void {
    fatalError ??= error as Error;
    server.killProcess();
  }

  async function reportStatus(status: ServerStatus): Promise<void> {
    latestStatus = status;
    // With a broken manifest the server keeps the project that it last loaded, and so its scope.
    const hasLoaded = status.quiescent && status.health !== 'error';
    const isScopeOutdated = hasLoaded && !isEqual(await getScope(), scope);
    if (status !== latestStatus) return;
    if (isScopeOutdated) listener.onRestartRequired();
    else listener.onStatus(status);
  }

  async function initializeServer(): Promise<void> {
    const params = createInitializeParams(project, scope);
    const { capabilities } = await connection.sendRequest(lsp.InitializeRequest.type, params);
    const { fileSystem } = system;
    const client = createLanguageClient({
      connection,
      capabilities,
      scope,
      stdSources,
      fileSystem,
    });
    const reportInitialized = once(() => listener.onInitialized(client));

    // A document that opens before the scan counts as a new file, and the project loads once more.
    onFileScanEnd(connection, reportInitialized);
    onCompilationChange(connection, listener.onCompilationChange);
    connection.onNotification(SERVER_STATUS_NOTIFICATION, (status) => {
      // A project that fails to load has no scan.
      if (status.quiescent) reportInitialized();
      reportStatus(status).catch(handleFatalError);
    });
    void connection.sendNotification(lsp.InitializedNotification.type, {});
    // Until an excluded crate root is opened, the server's diagnostic responses are empty.
    const rootPaths = scope.excludedCrates.map(({ libraryPath }) => libraryPath);
    // `files.exclude` applies only to directories, so a single file is replaced by an empty one.
    for (const path of [...rootPaths, ...scope.excludedFilePaths]) {
      client.documents.openDocument({ path, content: Text.empty, version: 0 });
    }
  }

  connection.onError(([error]) => handleFatalError(error));
  connection.onNotification(lsp.PublishDiagnosticsNotification.type, (params) => {
    listener.onDiagnostics({
      path: convertUriToPath(params.uri),
      version: params.version,
      diagnostics: params.diagnostics.map((diagnostic) => decodeDiagnostic(params.uri, diagnostic)),
    });
  });
  initializeServer().catch(handleFatalError);

  function disconnectServer(): void {
    latestStatus = null;
    connection.dispose();
  }

  connection.onDispose(listener.onDisconnected);
  abortSignal.addEventListener('abort', disconnectServer);
  if (abortSignal.aborted) disconnectServer();

  const exitCode = await server.exitCode;
  abortSignal.removeEventListener('abort', disconnectServer);
  disconnectServer();
  if (!abortSignal.aborted) throw fatalError ?? createExitError(exitCode, stderr);
}
