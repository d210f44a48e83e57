import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once as waitForEvent } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { once } from 'es-toolkit';

import type { System } from '@/api/System';
import { encodeUtf8 } from '@/lib/utf8';

import { registerCleanup } from './cleanup';
import { createTemporaryDirectory } from './temporaryDirectory';

export const NOT_FETCHED_MESSAGE = 'Dependencies not fetched; connect once to download them';

export function formatManifest(name: string, additionalLines = '') {
  return `[package]\nname = "${name}"\nversion = "1.0.0"\nedition = "2024"\n${additionalLines}\n`;
}

/** A project that uses `greeting`, the registry's only crate. */
export const GREETING_PROJECT_FILES = {
  'Cargo.toml': formatManifest('hello', '[dependencies]\ngreeting = "1"'),
  'src/main.rs':
    'fn main() {\n    greeting::prepare_greeting();\n    println!("Hello, crate!");\n}\n',
};

function createCrateArchive(directory: string) {
  const crateDirectory = `${directory}/greeting-1.0.0`;
  mkdirSync(`${crateDirectory}/src`, { recursive: true });
  writeFileSync(
    `${crateDirectory}/Cargo.toml`,
    formatManifest('greeting', '[features]\nloud = []'),
  );
  writeFileSync(`${crateDirectory}/src/lib.rs`, 'pub fn prepare_greeting() {}\n');
  return execFileSync('tar', ['-czf', '-', 'greeting-1.0.0'], { cwd: directory });
}

/** Serves a sparse registry on loopback, and makes the app's cargo use it in place of crates.io. */
export async function startLoopbackRegistry({ directories, fileSystem }: System) {
  const directory = await createTemporaryDirectory();
  // The fake cargo sends no request, so tests on the fake need no `tar`.
  const getArchive = once(() => createCrateArchive(directory));

  function getIndexEntry() {
    const cksum = createHash('sha256').update(getArchive()).digest('hex');
    return JSON.stringify({
      name: 'greeting',
      vers: '1.0.0',
      deps: [],
      features: { loud: [] },
      cksum,
    });
  }

  const routes: Record<string, () => string | Buffer> = {
    '/config.json': () => JSON.stringify({ dl: `${url}/crates` }),
    '/gr/ee/greeting': getIndexEntry,
    '/crates/greeting/1.0.0/download': getArchive,
  };
  const server = createServer((request, response) => {
    const body = routes[request.url ?? '']?.();
    response.writeHead(body === undefined ? 404 : 200).end(body);
  });
  await waitForEvent(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  function stopRegistry() {
    server.close();
    server.closeAllConnections();
  }
  registerCleanup(stopRegistry);

  const config = `[source.crates-io]\nreplace-with = "loopback"\n[source.loopback]\nregistry = "sparse+${url}/"\n`;
  await fileSystem.createDirectory(directories.cargoHome);
  await fileSystem.writeFileAtomically(`${directories.cargoHome}/config.toml`, encodeUtf8(config));
  return { stopRegistry };
}
