import * as lsp from 'vscode-languageserver-protocol';

import type { RefactoringOperation } from '@/lib/language/refactoring';
import type { TextRange } from '@/lib/model/position';

import { encodeRange } from '../conversions';
import type { LanguageClient } from '../LanguageClient';
import { decodeWorkspaceEdit } from './workspaceEdit';

export interface CodeAction {
  title: string;
  isQuickFix: boolean;
  /** Resolves to null when the text has changed since the action was listed. */
  resolveOperations: () => Promise<RefactoringOperation[] | null>;
}

export async function requestCodeActions(
  client: LanguageClient,
  path: string,
  range: TextRange,
  abortSignal?: AbortSignal,
): Promise<CodeAction[]> {
  const params = {
    textDocument: client.encodeDocument(path),
    range: encodeRange(range),
    // rust-analyzer finds the diagnostics in the range by itself.
    context: { diagnostics: [] },
  };
  const changeCount = client.documents.getChangeCount();
  const actions = await client.sendRequest(lsp.CodeActionRequest.type, params, abortSignal);

  // The server sends no bare `Command`, since `codeActionLiteralSupport` is announced.
  return ((actions ?? []) as lsp.CodeAction[]).map((action) => ({
    title: action.title,
    isQuickFix: action.kind === lsp.CodeActionKind.QuickFix,
    async resolveOperations() {
      if (client.documents.getChangeCount() !== changeCount) return null;
      const resolvedAction = await client.sendRequest(lsp.CodeActionResolveRequest.type, action);
      return resolvedAction?.edit ? decodeWorkspaceEdit(client, resolvedAction.edit) : null;
    },
  }));
}
