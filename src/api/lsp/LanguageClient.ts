import * as lsp from 'vscode-languageserver-protocol';

import { decodeText } from '@/lib/documents/textFormat';
import { convertPathToUri, convertUriToPath } from '@/lib/language/fileUri';
import type { FileLocation, TextRange } from '@/lib/model/position';
import type { FileSystemService } from '@/services/FileSystemService';

import { hasPath } from '../files/hasPath';
import type { AnalysisScope } from './AnalysisScope';
import { decodeRange, skipBom } from './conversions';
import { createDocumentSync, type DocumentSync } from './DocumentSync';
import { NoResponseError } from './NoResponseError';
import type { StdSources } from './StdSources';
import { superviseRequests } from './superviseRequests';

/** The server cancels its pending requests whenever any file changes, even one that is not open. */
const MAX_ATTEMPT_COUNT = 3;

const ABANDONED_REQUEST_CODES: number[] = [
  lsp.LSPErrorCodes.ContentModified,
  lsp.LSPErrorCodes.RequestCancelled,
  lsp.LSPErrorCodes.ServerCancelled,
  lsp.ErrorCodes.PendingResponseRejected,
];

/** An initialized server. The functions in `requests/` build on it. */
export interface LanguageClient {
  capabilities: lsp.ServerCapabilities;
  scope: AnalysisScope;
  documents: DocumentSync;
  /**
   * Resolves to null when `abortSignal` fires, the server exits, or it cancels the request
   * `MAX_ATTEMPT_COUNT` times. A cancelled request is retried only while the documents are
   * unchanged.
   */
  sendRequest: <Params, Result>(
    type: lsp.RequestType<Params, Result, unknown>,
    params: NoInfer<lsp.RequestParam<Params>>,
    abortSignal?: AbortSignal,
  ) => Promise<Result | null>;
  /**
   * Like `sendRequest`, but rejects with a `NoResponseError` instead of resolving to null, so that
   * a user's command can distinguish a missing response from an empty result.
   */
  sendUserRequest: <Params, Result>(
    type: lsp.RequestType<Params, Result, unknown>,
    params: NoInfer<lsp.RequestParam<Params>>,
    abortSignal?: AbortSignal,
  ) => Promise<Result>;
  /** Settles as `requests` does, or rejects when the server hangs or the requests time out. */
  superviseRequests: <Result>(requests: Promise<Result>) => Promise<Result>;
  /** Makes the server read the manifests again, and find newly downloaded dependencies. */
  reloadWorkspace: () => Promise<void>;
  encodeDocument: (path: string) => lsp.TextDocumentIdentifier;
  encodeLocation: (location: FileLocation) => lsp.TextDocumentPositionParams;
  decodeUri: (uri: string) => string;
  /** For a file that may not be open. The server reads it from disk, and counts a BOM as a column. */
  decodeFileRange: (path: string, range: lsp.Range) => Promise<TextRange>;
  expandDocumentation: StdSources['expandDocumentation'];
}

interface LanguageClientOptions {
  connection: lsp.MessageConnection;
  capabilities: lsp.ServerCapabilities;
  scope: AnalysisScope;
  stdSources: StdSources;
  fileSystem: FileSystemService;
}

function isAbandonedRequestError(error: unknown): boolean {
  return error instanceof lsp.ResponseError && ABANDONED_REQUEST_CODES.includes(error.code);
}

export function createLanguageClient({
  connection,
  capabilities,
  scope,
  stdSources,
  fileSystem,
}: LanguageClientOptions): LanguageClient {
  const documents = createDocumentSync(connection);
  let isDisposed = false;
  connection.onDispose(() => {
    isDisposed = true;
    documents.dispose();
  });

  function encodeDocument(path: string): lsp.TextDocumentIdentifier {
    return { uri: convertPathToUri(stdSources.getServerPath(path)) };
  }

  async function decodeFileRange(path: string, range: lsp.Range): Promise<TextRange> {
    const canFollowBom = range.start.line === 0 && !documents.isDocumentOpen(path);
    // An edit can refer to a file that an earlier step of it has yet to create.
    const isOnDisk = canFollowBom && (await hasPath(fileSystem, path));
    const hasBom = isOnDisk && decodeText(await fileSystem.readFile(path)).textFormat.hasBom;
    return decodeRange(hasBom ? skipBom(range) : range);
  }

  const sendUserRequest: LanguageClient['sendUserRequest'] = async (type, params, abortSignal) => {
    const cancellation = new lsp.CancellationTokenSource();
    const cancelRequest = (): void => cancellation.cancel();
    const changeCount = documents.getChangeCount();

    function assertRequestIsActive(): void {
      if (abortSignal?.aborted) throw new NoResponseError('cancelled');
      if (isDisposed) throw new NoResponseError('serverExited');
    }

    assertRequestIsActive();
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
      if (documents.getChangeCount() !== changeCount) break;
      documents.flushChanges();
      abortSignal?.addEventListener('abort', cancelRequest);
      try {
        const result = await connection.sendRequest(type, params, cancellation.token);
        assertRequestIsActive();
        return result;
      } catch (error) {
        assertRequestIsActive();
        if (!isAbandonedRequestError(error)) throw error;
      } finally {
        abortSignal?.removeEventListener('abort', cancelRequest);
      }
    }
    throw new NoResponseError('contentModified');
  };

  return {
    capabilities,
    scope,
    documents,
    async sendRequest(type, params, abortSignal) {
      try {
        return await sendUserRequest(type, params, abortSignal);
      } catch (error) {
        if (error instanceof NoResponseError) return null;
        throw error;
      }
    },
    sendUserRequest,
    superviseRequests: (requests) => superviseRequests(connection, requests),
    reloadWorkspace: () => connection.sendRequest('rust-analyzer/reloadWorkspace'),
    encodeDocument,
    encodeLocation: ({ path, line, column }) => ({
      textDocument: encodeDocument(path),
      position: { line, character: column },
    }),
    decodeUri: (uri) => stdSources.getUserPath(convertUriToPath(uri)),
    decodeFileRange,
    expandDocumentation: stdSources.expandDocumentation,
  };
}
