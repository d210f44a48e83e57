import { once } from 'node:events';
import { createServer, get, type IncomingMessage } from 'node:http';

import { WebSocket } from 'ws';

import { createPageServices } from '@dev/host/createHostServices';
import { decodeHostMessage, encodeMessage, SERVICES_PATH } from '@dev/host/rpc/protocol';
import { startDevHost } from '@dev/host/startDevHost';

import { registerCleanup } from '../support/cleanup';
import { isProcessAlive } from '../support/isProcessAlive';
import { listenOnLoopback } from '../support/loopbackServer';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { waitUntil } from '../support/waitUntil';

async function sendRequest(url: string, headers: Record<string, string> = {}) {
  const [response] = (await once(get(url, { headers }), 'response')) as [IncomingMessage];
  return response.resume();
}

async function startTestHost() {
  const dataDirectory = await createTemporaryDirectory();
  const bundler = createServer((_request, response) => response.end('page'));
  const { url: printedUrl, stopHost } = await startDevHost({
    port: 0,
    bundlerUrl: `http://${await listenOnLoopback(bundler)}`,
    createServices: (disposables) => createPageServices(dataDirectory, disposables),
  });
  registerCleanup(stopHost);
  const { origin } = new URL(printedUrl);
  const cookie = (await sendRequest(printedUrl)).headers['set-cookie']![0]!.split(';')[0]!;
  return { printedUrl, socketUrl: origin + SERVICES_PATH, origin, cookie, stopHost };
}

async function openSocket(options: { socketUrl: string; origin?: string; cookie: string }) {
  const { socketUrl, origin, cookie } = options;
  const socket = new WebSocket(socketUrl, { origin, headers: { cookie } });
  await once(socket, 'open');
  return socket;
}

async function spawnSleep(socket: WebSocket) {
  const args = ['sleep', ['600'], '/', { PATH: process.env.PATH }];
  socket.send(encodeMessage({ type: 'call', id: 1, service: 'process', method: 'spawn', args }));
  const [data] = (await once(socket, 'message')) as [Buffer];
  return (decodeHostMessage(data) as { value: number }).value;
}

test('starts a process for its own origin and token', async () => {
  const socket = await openSocket(await startTestHost());

  expect(isProcessAlive(await spawnSleep(socket))).toBe(true);
});

test('refuses a wrong token', async () => {
  const host = await startTestHost();

  await expect(openSocket({ ...host, cookie: `${host.cookie}0` })).rejects.toThrow('401');
});

test('prints the address that it listens on, and no name that also has another', async () => {
  const { printedUrl } = await startTestHost();

  expect(new URL(printedUrl).hostname).toBe('127.0.0.1');
});

test('moves the token from the address into a cookie', async () => {
  const { printedUrl } = await startTestHost();

  const { headers } = await sendRequest(`${printedUrl}&keyboard`);

  expect(headers).toMatchObject({
    location: '/?keyboard=',
    'set-cookie': [expect.stringContaining('HttpOnly')],
  });
});

test.each(['/', '/?token=wrong'])('sets no cookie for %s', async (path) => {
  const { origin } = await startTestHost();

  expect((await sendRequest(origin + path)).headers['set-cookie']).toBeUndefined();
});

test.each(['http://other.example', undefined])('refuses the origin %s', async (origin) => {
  await expect(openSocket({ ...(await startTestHost()), origin })).rejects.toThrow('403');
});

test('refuses a request for another host name', async () => {
  const { printedUrl } = await startTestHost();

  const response = await sendRequest(printedUrl, { host: 'other.example' });

  expect(response.statusCode).toBe(403);
});

test('kills its processes when it stops', async () => {
  const host = await startTestHost();
  const pid = await spawnSleep(await openSocket(host));

  host.stopHost();

  await expect(waitUntil(() => !isProcessAlive(pid))).resolves.toBeUndefined();
});

test('kills the processes of a page that disconnects', async () => {
  const socket = await openSocket(await startTestHost());
  const pid = await spawnSleep(socket);

  socket.close();

  await expect(waitUntil(() => !isProcessAlive(pid))).resolves.toBeUndefined();
});
