import * as lsp from 'vscode-languageserver-protocol';

/** The progress token of the phase in which the server reads the sources of the project. */
const FILE_SCAN_TOKEN = 'rustAnalyzer/Roots Scanned';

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
  // The server asks for permission before it reports any progress.
  connection.onRequest(lsp.WorkDoneProgressCreateRequest.type, () => undefined);
  connection.onProgress(lsp.WorkDoneProgress.type, FILE_SCAN_TOKEN, ({ kind }) => {
    if (kind === 'end') listener();
  });
}
