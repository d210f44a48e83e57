import { type ChangeSpec, EditorState } from '@codemirror/state';
import { delay, identity } from 'es-toolkit';
import * as lsp from 'vscode-languageserver-protocol';

import { registerCleanup } from '@tests/support/cleanup';
import { createClientFixture } from '@tests/support/languageClient';

const PATH = '/demo/main.rs';
const QUERY = new lsp.RequestType<object, string, unknown>('query');

function createFixture() {
  const { client, connection, server } = createClientFixture();
  let state = EditorState.create({ doc: 'a\nb' });
  let version = 1;
  client.documents.openDocument({ path: PATH, content: state.doc, version });

  function editText(changes: ChangeSpec) {
    const transaction = state.update({ changes });
    state = transaction.state;
    version++;
    client.documents.changeDocument({ path: PATH, content: state.doc, version }, transaction);
  }
  return { client, connection, server, editText };
}

function createContentModifiedError() {
  return new lsp.ResponseError(lsp.LSPErrorCodes.ContentModified, 'content modified');
}

test('sends pending edits before a request, as one incremental change', async () => {
  const { client, server, editText } = createFixture();
  const handleChange = jest.fn();
  server.onNotification(lsp.DidChangeTextDocumentNotification.type, handleChange);
  server.onRequest(QUERY, () => 'answer');
  editText({ from: 0, insert: '🦀' });
  editText([
    { from: 2, to: 3 },
    { from: 5, insert: 'c' },
  ]);

  await client.sendRequest(QUERY, {});

  expect(handleChange).toHaveBeenCalledWith({
    textDocument: { uri: `file://${PATH}`, version: 3 },
    contentChanges: [
      { range: lsp.Range.create(0, 0, 0, 0), text: '🦀' },
      { range: lsp.Range.create(1, 1, 1, 1), text: 'c' },
      { range: lsp.Range.create(0, 2, 0, 3), text: '' },
    ],
  });
});

test('cancels an aborted request and drops its response', async () => {
  const { client, server } = createFixture();
  const abortController = new AbortController();
  server.onRequest(QUERY, async (_params, token) => {
    abortController.abort();
    await new Promise((resolve) => token.onCancellationRequested(resolve));
    return 'late answer';
  });

  expect(await client.sendRequest(QUERY, {}, abortController.signal)).toBeNull();
});

test('retries a request that the server cancelled', async () => {
  const { client, server } = createFixture();
  const responses = [createContentModifiedError(), 'answer'];
  server.onRequest(QUERY, () => responses.shift()!);

  expect(await client.sendRequest(QUERY, {})).toBe('answer');
});

test('does not retry a request whose positions an edit has invalidated', async () => {
  const { client, server, editText } = createFixture();
  const responses = [createContentModifiedError(), 'answer'];
  server.onRequest(QUERY, () => responses.shift()!);

  const request = client.sendRequest(QUERY, {});
  editText({ from: 0, insert: 'x' });

  expect(await request).toBeNull();
});

test('resolves a pending request to null when the server ends', async () => {
  const { client, connection } = createFixture();

  const request = client.sendRequest(QUERY, {});
  connection.dispose();

  expect(await request).toBeNull();
});

test('rejects a user request that the server cancels repeatedly', async () => {
  const { client, server } = createFixture();
  server.onRequest(QUERY, createContentModifiedError);

  await expect(client.sendUserRequest(QUERY, {})).rejects.toThrow('changed in the meantime');
});

test.each([
  ['waits a minute for', 60_000, 'answer'],
  ['times out after minutes on', 600_000, expect.objectContaining({ reason: 'timeout' })],
])('%s a server that is busy but responds to pings', async (_verb, durationMs, expectedOutcome) => {
  jest.useFakeTimers();
  registerCleanup(jest.useRealTimers);
  const { client, server } = createFixture();
  server.onRequest(QUERY, () => delay(durationMs).then(() => 'answer'));

  const outcome = client.superviseRequests(client.sendUserRequest(QUERY, {})).catch(identity);
  await jest.advanceTimersByTimeAsync(durationMs);

  expect(await outcome).toEqual(expectedOutcome);
});
