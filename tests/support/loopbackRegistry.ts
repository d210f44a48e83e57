import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';

import { memoize, uniqBy } from 'es-toolkit';

import type { System } from '@/api/System';
import { encodeUtf8 } from '@/lib/utf8';

import { listenOnLoopback } from './loopbackServer';
import { createTemporaryDirectory } from './temporaryDirectory';

export const NOT_FETCHED_MESSAGE = 'Dependencies not fetched; connect once to download them';

export function formatManifest(name: string, additionalLines = '', version = '1.0.0') {
  return `[package]\nname = "${name}"\nversion = "${version}"\nedition = "2024"\n${additionalLines}\n`;
}

export interface RegistryCrate {
  name: string;
  version: string;
  /** The text of `src/lib.rs`. */
  source: string;
  dependencyNames?: string[];
  isProceduralMacro?: boolean;
  /** The text of `src/module.rs`. */
  moduleSource?: string;
}

const GREETING_CRATES: RegistryCrate[] = ['0.1.0', '1.0.0'].map((version) => ({
  name: 'greeting',
  version,
  source: 'pub fn prepare_greeting() {}\n',
}));

/** A project that uses `greeting`, which the registry serves by default. */
export const GREETING_PROJECT_FILES = {
  'Cargo.toml': formatManifest('hello', '[dependencies]\ngreeting = "1"'),
  'src/main.rs':
    'fn main() {\n    greeting::prepare_greeting();\n    println!("Hello, crate!");\n}\n',
};

function getCrateId({ name, version }: RegistryCrate) {
  return `${name}-${version}`;
}

function createCrateArchive(directory: string, crate: RegistryCrate) {
  const { name, version, source, dependencyNames = [] } = crate;
  const crateDirectory = `${directory}/${getCrateId(crate)}`;
  const dependencyLines = dependencyNames.map((dependencyName) => `${dependencyName} = "*"\n`);
  const libraryTable = crate.isProceduralMacro ? '[lib]\nproc-macro = true\n' : '';
  const sections = `description = "Says hello"\n${libraryTable}[dependencies]\n${dependencyLines.join('')}[features]\nloud = []`;
  mkdirSync(`${crateDirectory}/src`, { recursive: true });
  writeFileSync(`${crateDirectory}/Cargo.toml`, formatManifest(name, sections, version));
  writeFileSync(`${crateDirectory}/src/lib.rs`, source);
  if (crate.moduleSource) writeFileSync(`${crateDirectory}/src/module.rs`, crate.moduleSource);
  return execFileSync('tar', ['-czf', '-', getCrateId(crate)], { cwd: directory });
}

/** Serves a sparse registry on loopback, and makes the app's cargo use it in place of crates.io. */
export async function startLoopbackRegistry(
  { directories, fileSystem }: System,
  crates = GREETING_CRATES,
) {
  const directory = await createTemporaryDirectory();
  // The fake cargo sends no request, so tests on the fake need no `tar`.
  const getArchive = memoize((crate: RegistryCrate) => createCrateArchive(directory, crate));

  function formatIndexEntry(crate: RegistryCrate) {
    return JSON.stringify({
      name: crate.name,
      vers: crate.version,
      deps: crate.dependencyNames?.map((name) => ({ name, req: '*' })) ?? [],
      features: { loud: [] },
      cksum: createHash('sha256').update(getArchive(crate)).digest('hex'),
    });
  }

  function formatSearchResponse(path: string) {
    const query = new URL(path, url).searchParams.get('q')!;
    const results = uniqBy(crates, ({ name }) => name)
      .filter(({ name }) => name.includes(query))
      .map(({ name, version }) => ({ name, max_version: version, description: 'Says hello' }));
    return JSON.stringify({ crates: results, meta: { total: results.length } });
  }

  function getResponseBody(path: string) {
    if (path === '/config.json')
      return JSON.stringify({ dl: `${url}/crates/{crate}-{version}`, api: url });
    if (path.startsWith('/api/v1/crates?')) return formatSearchResponse(path);
    const requestedCrate = crates.find((crate) => path === `/crates/${getCrateId(crate)}`);
    if (requestedCrate !== undefined) return getArchive(requestedCrate);
    const versions = crates.filter(({ name }) => path.endsWith(`/${name}`));
    return versions.length > 0 ? versions.map(formatIndexEntry).join('\n') : undefined;
  }

  let onStalledRequest: (() => void) | undefined;
  const server = createServer((request, response) => {
    if (onStalledRequest !== undefined) {
      onStalledRequest();
      onStalledRequest = undefined;
      return;
    }
    const body = getResponseBody(request.url ?? '');
    response.writeHead(body === undefined ? 404 : 200).end(body);
  });
  const url = `http://${await listenOnLoopback(server)}`;

  const config = `[source.crates-io]\nreplace-with = "loopback"\n[source.loopback]\nregistry = "sparse+${url}/"\n`;
  await fileSystem.createDirectory(directories.cargoHome);
  await fileSystem.writeFileAtomically(`${directories.cargoHome}/config.toml`, encodeUtf8(config));
  return {
    /** `cargo search` refuses a replaced source, and asks the default registry. */
    enableSearch: () =>
      fileSystem.appendFile(
        `${directories.cargoHome}/config.toml`,
        encodeUtf8(
          `[registry]\ndefault = "search"\n[registries.search]\nindex = "sparse+${url}/"\n`,
        ),
      ),
    stopRegistry: () => server.close().closeAllConnections(),
    /** Sends no response to the next request, and resolves when it has arrived. */
    stallNextRequest: () => new Promise<void>((resolve) => (onStalledRequest = resolve)),
  };
}
