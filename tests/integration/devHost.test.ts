import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';

import { WebSocket } from 'ws';

import { createHostServices } from '@dev/host/createHostServices';
import {
  decodeHostMessage,
  encodeMessage,
  SERVICES_PATH,
  TOKEN_PATH,
} from '@dev/host/rpc/protocol';
import { startDevHost } from '@dev/host/startDevHost';

import { registerCleanup } from '../support/cleanup';
import { isProcessAlive } from '../support/isProcessAlive';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { waitUntil } from '../support/waitUntil';

async function startTestHost() {
  const dataDirectory = await createTemporaryDirectory();
  const { url: localhostUrl, stopHost } = await startDevHost({
    port: 0,
    bundlerUrl: 'http://bundler.invalid',
    createServices: (processTable) => createHostServices(dataDirectory, processTable),
  });
  registerCleanup(stopHost);
  const url = localhostUrl.replace('localhost', '127.0.0.1');
  const { token } = (await (await fetch(url + TOKEN_PATH)).json()) as { token: string };
  return { url, origin: url, token, stopHost };
}

async function openSocket({ url, origin, token }: { url: string; origin?: string; token: string }) {
  const socket = new WebSocket(`${url}${SERVICES_PATH}?token=${token}`, { origin });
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
  await expect(openSocket({ ...(await startTestHost()), token: 'wrong' })).rejects.toThrow('401');
});

test.each(['http://other.example', undefined])('refuses the origin %s', async (origin) => {
  await expect(openSocket({ ...(await startTestHost()), origin })).rejects.toThrow('403');
});

test('withholds the token from a request for another host name', async () => {
  const { url } = await startTestHost();

  const request = get(url + TOKEN_PATH, { headers: { host: 'other.example' } });
  const [response] = (await once(request, 'response')) as [IncomingMessage];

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
