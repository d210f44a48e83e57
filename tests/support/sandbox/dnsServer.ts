import { createSocket } from 'node:dgram';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';

import { type Answer, decode, encode, type Question, RECURSION_AVAILABLE } from 'dns-packet';

import { registerCleanup } from '../cleanup';

/** Resolves to 127.0.0.1, and only through this server. */
export const TEST_HOST_NAME = 'server.peacrab.test';

const NXDOMAIN_RESPONSE_CODE = 3;

async function findAnswers({ type, name }: Question): Promise<Answer[]> {
  if (type !== 'A') return [];
  const address = name === TEST_HOST_NAME ? '127.0.0.1' : (await lookup(name, 4)).address;
  return [{ type, name, data: address }];
}

async function resolveQuery(query: Buffer): Promise<Buffer> {
  const { id, questions } = decode(query);
  const answers = await findAnswers(questions![0]!).catch(() => undefined);
  const flags = RECURSION_AVAILABLE | (answers === undefined ? NXDOMAIN_RESPONSE_CODE : 0);
  return encode({ type: 'response', id, flags, questions, answers });
}

/** Stands in for the app's DNS forwarder until the end of the current test. Returns its port. */
export async function startDnsServer(): Promise<number> {
  const responses: Promise<void>[] = [];
  const socket = createSocket('udp4', (query, { port, address }) => {
    responses.push(resolveQuery(query).then((response) => socket.send(response, port, address)));
  });
  socket.bind(0, '127.0.0.1');
  await once(socket, 'listening');
  // Sending on a closed socket throws.
  registerCleanup(() => Promise.all(responses).finally(() => socket.close()));
  return socket.address().port;
}
