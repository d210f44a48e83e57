import { cp, readdir, rm } from 'node:fs/promises';

import { requestDiagnostics } from '@/api/lsp/requests/diagnostics';
import { createLanguageSession, type LanguageSession } from '@tests/support/languageSession';
import { formatManifest } from '@tests/support/loopbackRegistry';
import { createTestHostServices } from '@tests/support/testServices';

const TIMEOUT_MS = 20 * 60_000;

/** Downloads a published crate as a dependency, then makes its sources the project's own. */
async function openPublishedCrate(name: string, version: string) {
  const session = await createLanguageSession(await createTestHostServices(), {
    'Cargo.toml': formatManifest('demo', `[dependencies]\n${name} = "=${version}"`),
  });
  const { downloadDependencies } = session.stores.dependencies.getState();
  await downloadDependencies(session.project);

  const sourceDirectory = `${session.system.directories.cargoHome}/registry/src`;
  const [registryName] = await readdir(sourceDirectory);
  await session.stores.openFiles.getState().closeFile(session.getActiveFile().id);
  await rm(session.directory, { recursive: true });
  await cp(`${sourceDirectory}/${registryName!}/${name}-${version}`, session.directory, {
    recursive: true,
  });
  await downloadDependencies(session.project);
  return session;
}

/** Asks the server directly, since the app would hide its errors in code that compiles. */
async function listServerErrors({ directory, openFile, stores }: LanguageSession) {
  const entries = await readdir(`${directory}/src`, { recursive: true });
  const errors = [];
  for (const entry of entries.filter((path) => path.endsWith('.rs'))) {
    await openFile(`src/${entry}`);
    const { client } = stores.languageServer.getState();
    const diagnostics = await requestDiagnostics(client!, `${directory}/src/${entry}`);
    errors.push(...diagnostics!.filter(({ severity }) => severity === 'error'));
  }
  return errors;
}

test.each([
  ['anyhow', '1.0.98'],
  ['semver', '1.0.26'],
  ['itertools', '0.14.0'],
])(
  '%s %s shows no errors',
  async (name, version) => {
    const session = await openPublishedCrate(name, version);

    await session.startServer();
    await session.waitForCheck();

    expect(await listServerErrors(session)).toEqual([]);
    expect(session.stores.diagnostics.getState().checkError).toBeNull();
    expect(session.listDiagnostics().filter(({ severity }) => severity === 'error')).toEqual([]);
  },
  TIMEOUT_MS,
);
