import * as lsp from 'vscode-languageserver-protocol';

import type { RefactoringOperation } from '@/lib/language/refactoring';
import type { TextRange } from '@/lib/model/position';

import { encodeRange } from '../conversions';
import type { LanguageClient } from '../LanguageClient';
import { NoResponseError } from '../NoResponseError';
import { requestWorkspaceEdit } from './workspaceEdit';

export interface ServerCodeAction {
  title: string;
  isQuickFix: boolean;
  /**
   * Valid while the file has the text for which the action was listed. `client` may belong to a
   * restarted server.
   */
  requestOperations: (
    client: LanguageClient,
    abortSignal?: AbortSignal,
  ) => Promise<RefactoringOperation[]>;
}

async function listActions(
  client: LanguageClient,
  params: lsp.CodeActionParams,
  abortSignal: AbortSignal | undefined,
): Promise<lsp.CodeAction[]> {
  const actions = await client.sendUserRequest(lsp.CodeActionRequest.type, params, abortSignal);
  // The server sends no bare `Command`, since `codeActionLiteralSupport` is announced.
  return (actions ?? []) as lsp.CodeAction[];
}

/** Some quick fixes are listed with their edit, and only listing them again recomputes it. */
async function computeEdit(
  client: LanguageClient,
  params: lsp.CodeActionParams,
  action: lsp.CodeAction,
  abortSignal: AbortSignal | undefined,
): Promise<lsp.WorkspaceEdit | undefined> {
  const resolvedAction =
    action.edit === undefined
      ? await client.sendUserRequest(lsp.CodeActionResolveRequest.type, action, abortSignal)
      : (await listActions(client, params, abortSignal)).find(
          ({ title }) => title === action.title,
        );
  if (resolvedAction === undefined) throw new NoResponseError('contentModified');
  return resolvedAction.edit;
}

export async function requestCodeActions(
  client: LanguageClient,
  path: string,
  range: TextRange,
  abortSignal?: AbortSignal,
): Promise<ServerCodeAction[]> {
  const params = {
    textDocument: client.encodeDocument(path),
    range: encodeRange(range),
    // rust-analyzer finds the diagnostics in the range by itself.
    context: { diagnostics: [] },
  };
  return (await listActions(client, params, abortSignal)).map((action) => ({
    title: action.title,
    isQuickFix: action.kind === lsp.CodeActionKind.QuickFix,
    requestOperations: (currentClient, signal) =>
      requestWorkspaceEdit(
        currentClient,
        () => computeEdit(currentClient, params, action, signal),
        signal,
      ),
  }));
}
