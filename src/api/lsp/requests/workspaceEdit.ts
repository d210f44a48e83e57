import * as lsp from 'vscode-languageserver-protocol';

import type { RefactoringOperation } from '@/lib/language/refactoring';
import { parseSnippet } from '@/lib/language/snippet';

import { decodeRange, decodeTemplate } from '../conversions';
import type { LanguageClient } from '../LanguageClient';

/** rust-analyzer's `snippetTextEdit` extension. */
interface ServerTextEdit extends lsp.TextEdit {
  insertTextFormat?: lsp.InsertTextFormat;
}

function decodeDocumentEdit(
  client: LanguageClient,
  { textDocument, edits }: lsp.TextDocumentEdit,
): RefactoringOperation {
  return {
    type: 'edit',
    path: client.decodeUri(textDocument.uri),
    expectedVersion: textDocument.version ?? undefined,
    edits: (edits as ServerTextEdit[]).map(({ range, newText, insertTextFormat }) => {
      const { text, tabStops } = parseSnippet(decodeTemplate(newText, insertTextFormat));
      return { range: decodeRange(range), newText: text, tabStops };
    }),
  };
}

/** The server sends only `documentChanges`, since the client announces support for them. */
export function decodeWorkspaceEdit(
  client: LanguageClient,
  { documentChanges = [] }: lsp.WorkspaceEdit,
): RefactoringOperation[] {
  return documentChanges.map((change) => {
    if (!('kind' in change)) return decodeDocumentEdit(client, change);
    if (change.kind !== 'rename') return { type: change.kind, path: client.decodeUri(change.uri) };
    const path = client.decodeUri(change.oldUri);
    return { type: 'rename', path, newPath: client.decodeUri(change.newUri) };
  });
}
