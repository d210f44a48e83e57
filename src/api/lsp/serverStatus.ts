import * as lsp from 'vscode-languageserver-protocol';

/** The progress token of the phase in which the server reads the sources of the project. */
const FILE_SCAN_TOKEN = 'rustAnalyzer/Roots Scanned';

/** The token of the phase in which its cargo command compiles build scripts and macros. */
const COMPILATION_TOKEN = 'rustAnalyzer/Building compile-time-deps';

export interface ServerStatus {
  health: 'ok' | 'warning' | 'error';
  /** False while the server loads the project, which it does again after a manifest changes. */
  quiescent: boolean;
  message?: string;
}

export const SERVER_STATUS_NOTIFICATION = new lsp.NotificationType<ServerStatus>(
  'experimental/serverStatus',
);

export function onFileScanEnd(connection: lsp.MessageConnection, listener: () => void): void {
  // The server sends this request before it reports any progress.
  connection.onRequest(lsp.WorkDoneProgressCreateRequest.type, () => undefined);
  connection.onProgress(lsp.WorkDoneProgress.type, FILE_SCAN_TOKEN, ({ kind }) => {
    if (kind === 'end') listener();
  });
}

/** `listener` is also called with true for each crate that has been compiled. */
export function onCompilationChange(
  connection: lsp.MessageConnection,
  listener: (isCompiling: boolean) => void,
): void {
  connection.onProgress(lsp.WorkDoneProgress.type, COMPILATION_TOKEN, ({ kind }) => {
    listener(kind !== 'end');
  });
}
