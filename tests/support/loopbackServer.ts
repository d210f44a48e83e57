import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { registerCleanup } from './cleanup';

const KEY_ARGS = ['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256', '-nodes'];

/** Writes a self-signed certificate for `host`, and its key, into `directory`. */
export function createCertificate(
  directory: string,
  hostType: 'IP' | 'DNS',
  host: string,
  extensions: readonly string[] = [],
) {
  const keyPath = join(directory, 'key.pem');
  const certificatePath = join(directory, 'certificate.pem');
  const subjectArgs = ['-subj', `/CN=${host}`, '-addext', `subjectAltName=${hostType}:${host}`];
  const extensionArgs = extensions.flatMap((extension) => ['-addext', extension]);
  const outputArgs = ['-keyout', keyPath, '-out', certificatePath];
  execFileSync(
    'openssl',
    ['req', '-x509', ...KEY_ARGS, ...subjectArgs, ...extensionArgs, ...outputArgs],
    {
      stdio: 'pipe',
    },
  );
  return { certificatePath, key: readFileSync(keyPath), cert: readFileSync(certificatePath) };
}

/** Serves on a free port until the current test ends, and resolves to `<address>:<port>`. */
export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}
