import * as lsp from 'vscode-languageserver-protocol';

import { createClientFixture } from '@tests/support/languageClient';

import { requestWorkspaceEdit } from './workspaceEdit';

/** Returns the edit that a server would compute to delete `total` from a closed file. */
function computeEdit(text: string, path = '/demo/closed.rs'): Promise<lsp.WorkspaceEdit> {
  const column = text.indexOf('total');
  const edit = lsp.TextEdit.del(lsp.Range.create(0, column, 0, column + 'total'.length));
  const textDocument = { uri: `file://${path}`, version: null };
  return Promise.resolve({ documentChanges: [{ textDocument, edits: [edit] }] });
}

test('the edit and its text agree when the server reads a closed file again meanwhile', async () => {
  const { client, server } = createClientFixture();
  let serverText = 'total';
  server.onRequest('rust-analyzer/viewFileText', () => (serverText = 'let total'));

  const operations = await requestWorkspaceEdit(client, () => computeEdit(serverText));

  expect(operations).toMatchObject([
    { expectedContent: { text: ['let total'] }, edits: [{ range: { startCol: 'let '.length } }] },
  ]);
});

test('rejects an edit that affects another closed file when it is computed again', async () => {
  const { client, server } = createClientFixture();
  const paths = ['/demo/a.rs', '/demo/b.rs'];
  server.onRequest('rust-analyzer/viewFileText', () => 'total');

  const request = requestWorkspaceEdit(client, () => computeEdit('total', paths.shift()));

  await expect(request).rejects.toThrow('changed in the meantime');
});
