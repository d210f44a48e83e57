import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { decode, encode } from 'dns-packet';

import { NETWORK_CHECK } from '@/api/device/phoneCheck/networkCheck';
import { AUTOMATIC_CHECKS } from '@/api/device/phoneCheck/phoneChecks';

import { registerCleanup } from '../support/cleanup';
import { createPhoneCheckFixture } from '../support/phoneCheck';
import { createSandboxServices } from '../support/sandbox/createSandboxServices';
import { startHttpsServer } from '../support/sandbox/httpsServer';
import { INSTALL_TIMEOUT_MS, installLocalToolchain } from '../support/sandbox/localMachine';

const SERVFAIL_RESPONSE_CODE = 2;

beforeAll(installLocalToolchain, INSTALL_TIMEOUT_MS);

async function createFixture() {
  return createPhoneCheckFixture(await createSandboxServices());
}

/** Responds as the app's forwarder does when Android's resolver fails. Resolves to its port. */
async function startFailingDnsServer() {
  const socket = createSocket('udp4', (query, { port, address }) => {
    const response = encode({ ...decode(query), type: 'response', flags: SERVFAIL_RESPONSE_CODE });
    socket.send(response, port, address);
  });
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  registerCleanup(() => socket.close());
  return socket.address().port;
}

test('the bundled tools pass every check', async () => {
  const { runAutomaticChecks } = await createFixture();

  const results = await runAutomaticChecks();

  expect([...results.values()]).toMatchObject(AUTOMATIC_CHECKS.map(() => ({ status: 'passed' })));
});

test('a name that does not resolve gets the fix hint for DNS', async () => {
  const { replaceRegistry, injectVariables, runCheck } = await createFixture();
  await replaceRegistry((await startHttpsServer()).indexUrl);
  injectVariables({ PEACRAB_DNS_PORT: String(await startFailingDnsServer()) });

  expect(await runCheck(NETWORK_CHECK)).toMatchObject({
    fixHint: expect.stringContaining('Private DNS'),
  });
});

test('a certificate that is not trusted gets the fix hint for TLS', async () => {
  const { replaceRegistry, runCheck } = await createFixture();
  await replaceRegistry((await startHttpsServer()).indexUrl);

  expect(await runCheck(NETWORK_CHECK)).toMatchObject({
    fixHint: expect.stringContaining('date and time'),
  });
});
