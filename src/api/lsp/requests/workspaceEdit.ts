import { Text } from '@codemirror/state';
import { uniq } from 'es-toolkit';
import * as lsp from 'vscode-languageserver-protocol';

import { parseText } from '@/lib/documents/textFormat';
import type { RefactoringOperation } from '@/lib/language/refactoring';
import { parseSnippet } from '@/lib/language/snippet';

import { decodeRange, decodeTemplate, skipBom } from '../conversions';
import type { LanguageClient } from '../LanguageClient';
import { NoResponseError } from '../NoResponseError';

const VIEW_FILE_TEXT_REQUEST = new lsp.RequestType<lsp.TextDocumentIdentifier, string, unknown>(
  'rust-analyzer/viewFileText',
);

type DocumentChange = NonNullable<lsp.WorkspaceEdit['documentChanges']>[number];

/** rust-analyzer's `snippetTextEdit` extension. */
interface ServerTextEdit extends lsp.TextEdit {
  insertTextFormat?: lsp.InsertTextFormat;
}

/** The server's copy of a file. */
interface ServerText {
  content: Text;
  hasBom: boolean;
}

async function requestServerText(
  client: LanguageClient,
  path: string,
  abortSignal: AbortSignal | undefined,
): Promise<ServerText> {
  const params = client.encodeDocument(path);
  const text = await client.sendUserRequest(VIEW_FILE_TEXT_REQUEST, params, abortSignal);
  const { content, textFormat } = parseText(text);
  return { content, hasBom: textFormat.hasBom };
}

function decodeChange(
  client: LanguageClient,
  change: DocumentChange,
  textsByPath: ReadonlyMap<string, ServerText>,
): RefactoringOperation {
  if ('kind' in change) {
    if (change.kind === 'create') return { type: 'create', path: client.decodeUri(change.uri) };
    if (change.kind === 'delete') throw new Error(`Edit deletes a file: uri=${change.uri}`);
    const path = client.decodeUri(change.oldUri);
    return { type: 'rename', path, newPath: client.decodeUri(change.newUri) };
  }

  const path = client.decodeUri(change.textDocument.uri);
  const serverText = textsByPath.get(path);
  if (serverText === undefined) throw new NoResponseError('contentModified');
  const edits = (change.edits as ServerTextEdit[]).map((edit) => {
    const { text, tabStops } = parseSnippet(decodeTemplate(edit.newText, edit.insertTextFormat));
    const range = decodeRange(serverText.hasBom ? skipBom(edit.range) : edit.range);
    return { range, newText: text, tabStops };
  });
  return { type: 'edit', path, expectedContent: serverText.content, edits };
}

/**
 * Resolves to the edit of `requestEdit`, with the text that the server computed each part for. The
 * protocol has no version for a closed file, and the server can reload one at any time. So when the
 * edit affects closed files, their text is requested first and the edit is then computed again.
 */
export async function requestWorkspaceEdit(
  client: LanguageClient,
  requestEdit: () => Promise<lsp.WorkspaceEdit | null | undefined>,
  abortSignal?: AbortSignal,
): Promise<RefactoringOperation[]> {
  // The server sends only `documentChanges`, since the client announces support for them.
  const requestChanges = async (): Promise<DocumentChange[]> =>
    (await requestEdit())?.documentChanges ?? [];
  const textsByPath = new Map<string, ServerText>();
  for (const [path, content] of client.documents.getContents()) {
    textsByPath.set(path, { content, hasBom: false });
  }

  let changes = await requestChanges();
  for (const change of changes.filter((candidate) => lsp.CreateFile.is(candidate))) {
    textsByPath.set(client.decodeUri(change.uri), { content: Text.empty, hasBom: false });
  }
  const closedPaths = changes
    .flatMap((change) => ('kind' in change ? [] : client.decodeUri(change.textDocument.uri)))
    .filter((path) => !textsByPath.has(path));
  for (const path of uniq(closedPaths)) {
    textsByPath.set(path, await requestServerText(client, path, abortSignal));
  }
  if (closedPaths.length > 0) changes = await requestChanges();
  return changes.map((change) => decodeChange(client, change, textsByPath));
}
