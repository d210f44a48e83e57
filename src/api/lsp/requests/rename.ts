import * as lsp from 'vscode-languageserver-protocol';

import type { RefactoringOperation } from '@/lib/language/refactoring';
import type { FileLocation, TextRange } from '@/lib/model/position';

import { decodeRange } from '../conversions';
import type { LanguageClient } from '../LanguageClient';
import { decodeWorkspaceEdit } from './workspaceEdit';

/** Resolves to the range of the name at `location`. Rejects with why it cannot be renamed. */
export async function requestRenameRange(
  client: LanguageClient,
  location: FileLocation,
  abortSignal?: AbortSignal,
): Promise<TextRange | null> {
  const params = client.encodeLocation(location);
  const range = await client.sendRequest(lsp.PrepareRenameRequest.type, params, abortSignal);
  return lsp.Range.is(range) ? decodeRange(range) : null;
}

/** Resolves to null when the request was dropped. Rejects when `newName` is not valid. */
export async function requestRename(
  client: LanguageClient,
  location: FileLocation,
  newName: string,
): Promise<RefactoringOperation[] | null> {
  const params = { ...client.encodeLocation(location), newName };
  const edit = await client.sendRequest(lsp.RenameRequest.type, params);
  return edit && decodeWorkspaceEdit(client, edit);
}
