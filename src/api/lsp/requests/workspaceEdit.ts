import type * as lsp from 'vscode-languageserver-protocol';

import type { RefactoringOperation } from '@/lib/language/refactoring';
import { parseSnippet } from '@/lib/language/snippet';

import { decodeTemplate } from '../conversions';
import type { LanguageClient } from '../LanguageClient';

/** rust-analyzer's `snippetTextEdit` extension. */
interface ServerTextEdit extends lsp.TextEdit {
  insertTextFormat?: lsp.InsertTextFormat;
}

async function decodeDocumentEdit(
  client: LanguageClient,
  { textDocument, edits }: lsp.TextDocumentEdit,
): Promise<RefactoringOperation> {
  const path = client.decodeUri(textDocument.uri);
  const decodedEdits = (edits as ServerTextEdit[]).map(
    async ({ range, newText, insertTextFormat }) => {
      const { text, tabStops } = parseSnippet(decodeTemplate(newText, insertTextFormat));
      return { range: await client.decodeFileRange(path, range), newText: text, tabStops };
    },
  );
  const expectedVersion = textDocument.version ?? undefined;
  return { type: 'edit', path, expectedVersion, edits: await Promise.all(decodedEdits) };
}

/** The server sends only `documentChanges`, since the client announces support for them. */
export function decodeWorkspaceEdit(
  client: LanguageClient,
  { documentChanges = [] }: lsp.WorkspaceEdit,
): Promise<RefactoringOperation[]> {
  const operations = documentChanges.map(async (change): Promise<RefactoringOperation> => {
    if (!('kind' in change)) return decodeDocumentEdit(client, change);
    if (change.kind !== 'rename') return { type: change.kind, path: client.decodeUri(change.uri) };
    const path = client.decodeUri(change.oldUri);
    return { type: 'rename', path, newPath: client.decodeUri(change.newUri) };
  });
  return Promise.all(operations);
}
