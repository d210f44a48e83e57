import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';

import { memoize } from 'es-toolkit';

import type { System } from '@/api/System';
import { encodeUtf8 } from '@/lib/utf8';

import { listenOnLoopback } from './loopbackServer';
import { createTemporaryDirectory } from './temporaryDirectory';

export const NOT_FETCHED_MESSAGE = 'Dependencies not fetched; connect once to download them';

export function formatManifest(name: string, additionalLines = '', version = '1.0.0') {
  return `[package]\nname = "${name}"\nversion = "${version}"\nedition = "2024"\n${additionalLines}\n`;
}

/** A project that uses `greeting`, the registry's only crate. */
export const GREETING_PROJECT_FILES = {
  'Cargo.toml': formatManifest('hello', '[dependencies]\ngreeting = "1"'),
  'src/main.rs':
    'fn main() {\n    greeting::prepare_greeting();\n    println!("Hello, crate!");\n}\n',
};

function createCrateArchive(directory: string, version: string) {
  const crateDirectory = `${directory}/greeting-${version}`;
  mkdirSync(`${crateDirectory}/src`, { recursive: true });
  writeFileSync(
    `${crateDirectory}/Cargo.toml`,
    formatManifest('greeting', '[features]\nloud = []', version),
  );
  writeFileSync(`${crateDirectory}/src/lib.rs`, 'pub fn prepare_greeting() {}\n');
  return execFileSync('tar', ['-czf', '-', `greeting-${version}`], { cwd: directory });
}

/** Serves a sparse registry on loopback, and makes the app's cargo use it in place of crates.io. */
export async function startLoopbackRegistry({ directories, fileSystem }: System) {
  const directory = await createTemporaryDirectory();
  // The fake cargo sends no request, so tests on the fake need no `tar`.
  const getArchive = memoize((version: string) => createCrateArchive(directory, version));

  function formatIndexEntry(version: string) {
    return JSON.stringify({
      name: 'greeting',
      vers: version,
      deps: [],
      features: { loud: [] },
      cksum: createHash('sha256').update(getArchive(version)).digest('hex'),
    });
  }

  const routes: Record<string, () => string | Buffer> = {
    '/config.json': () => JSON.stringify({ dl: `${url}/crates` }),
    '/gr/ee/greeting': () => ['0.1.0', '1.0.0'].map(formatIndexEntry).join('\n'),
    '/crates/greeting/0.1.0/download': () => getArchive('0.1.0'),
    '/crates/greeting/1.0.0/download': () => getArchive('1.0.0'),
  };
  const server = createServer((request, response) => {
    const body = routes[request.url ?? '']?.();
    response.writeHead(body === undefined ? 404 : 200).end(body);
  });
  const url = `http://${await listenOnLoopback(server)}`;

  const config = `[source.crates-io]\nreplace-with = "loopback"\n[source.loopback]\nregistry = "sparse+${url}/"\n`;
  await fileSystem.createDirectory(directories.cargoHome);
  await fileSystem.writeFileAtomically(`${directories.cargoHome}/config.toml`, encodeUtf8(config));
  return { stopRegistry: () => server.close().closeAllConnections() };
}
