import { ErrorCodes, RequestType } from 'vscode-languageserver-protocol';

import { PING_METHOD } from '@/api/lsp/superviseRequests';
import { isProcessAlive } from '@tests/support/isProcessAlive';
import { createLanguageSession } from '@tests/support/languageSession';
import { createTestHostServices } from '@tests/support/testServices';
import { trackServerPid } from '@tests/support/trackServerPid';
import { waitUntil } from '@tests/support/waitUntil';

async function startSession() {
  const services = await createTestHostServices();
  const getServerPid = trackServerPid(services.process);
  const session = await createLanguageSession(services);
  const getServerState = session.stores.languageServer.getState;
  await session.startServer();

  async function crashServer() {
    await session.waitForStatus('ready');
    const { client } = getServerState();
    services.process.signal(getServerPid(), 'KILL');
    await waitUntil(() => getServerState().client !== client);
  }
  return { ...session, services, getServerPid, getServerState, crashServer };
}

test('the server that follows a crash has the unsaved text', async () => {
  const session = await startSession();
  await session.setText('fn unsaved() { $0unsaved() }');

  await session.crashServer();
  await session.tools.navigateToSymbol('definition');

  expect(session.getMarkedText()).toBe('fn $0unsaved() { unsaved() }');
});

test('Find references gets a response when the server is killed during it', async () => {
  const session = await startSession();
  await session.setText('fn run() { $0run() }');

  const search = session.tools.navigateToSymbol('references');
  session.services.process.signal(session.getServerPid(), 'KILL');
  await search;

  expect(session.getPanel('locations').locations).toHaveLength(2);
});

test('the server responds to a ping', async () => {
  const { client } = (await startSession()).getServerState();

  const ping = client!.sendUserRequest(new RequestType<null, null, unknown>(PING_METHOD), null);

  await expect(ping).rejects.toMatchObject({ code: ErrorCodes.MethodNotFound });
});

test('the fourth crash stops code intelligence with the cause', async () => {
  const session = await startSession();

  for (let crashIndex = 0; crashIndex < 4; crashIndex++) await session.crashServer();

  expect(session.getServerState()).toMatchObject({
    status: 'stopped',
    statusMessage: expect.stringContaining('low on memory'),
  });
});

test('low memory ends the process', async () => {
  const session = await startSession();

  session.services.device.emitLowMemory();
  await waitUntil(() => !isProcessAlive(session.getServerPid()));

  expect(session.getServerState().status).toBe('paused');
});
