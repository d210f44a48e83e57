import * as lsp from 'vscode-languageserver-protocol';

import { getErrorMessage, UserError } from '@/lib/errors';
import type { RefactoringOperation } from '@/lib/language/refactoring';
import type { FileLocation, TextRange } from '@/lib/model/position';

import { decodeRange } from '../conversions';
import type { LanguageClient } from '../LanguageClient';
import { requestWorkspaceEdit } from './workspaceEdit';

const UNKNOWN_NAME_MESSAGE = 'No references found at position';

const ALIAS_PATTERN = /^ ?as /;

/**
 * Resolves to the range of the name at `location`, or to null when there is none. Rejects with the
 * reason when the name cannot be renamed.
 */
export async function requestRenameRange(
  client: LanguageClient,
  location: FileLocation,
  abortSignal?: AbortSignal,
): Promise<TextRange | null> {
  const params = client.encodeLocation(location);
  try {
    const range = await client.sendUserRequest(lsp.PrepareRenameRequest.type, params, abortSignal);
    return lsp.Range.is(range) ? decodeRange(range) : null;
  } catch (error) {
    if (getErrorMessage(error) === UNKNOWN_NAME_MESSAGE) return null;
    throw error;
  }
}

function addsAlias(edit: lsp.WorkspaceEdit | null): boolean {
  return (edit?.documentChanges ?? [])
    .flatMap((change) => ('kind' in change ? [] : (change.edits as lsp.TextEdit[])))
    .some(({ newText }) => ALIAS_PATTERN.test(newText));
}

/** In `use crate::total;` the server adds an alias, so that name is renamed at its declaration. */
async function requestRenameEdit(
  client: LanguageClient,
  params: lsp.TextDocumentPositionParams,
  newName: string,
): Promise<lsp.WorkspaceEdit | null> {
  const edit = await client.sendUserRequest(lsp.RenameRequest.type, { ...params, newName });
  if (!addsAlias(edit)) return edit;

  const result = await client.sendUserRequest(lsp.DeclarationRequest.type, params);
  const [declaration] = [result ?? []].flat() as lsp.Location[];
  if (declaration === undefined) throw new UserError('Rename it where it is declared.');
  return client.sendUserRequest(lsp.RenameRequest.type, {
    textDocument: { uri: declaration.uri },
    position: declaration.range.start,
    newName,
  });
}

/** Rejects when `newName` is not valid. */
export function requestRename(
  client: LanguageClient,
  location: FileLocation,
  newName: string,
): Promise<RefactoringOperation[]> {
  const params = client.encodeLocation(location);
  return requestWorkspaceEdit(client, () => requestRenameEdit(client, params, newName));
}
