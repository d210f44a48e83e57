import { readdir } from 'node:fs/promises';

import { requestDiagnostics } from '@/api/lsp/requests/diagnostics';
import type { LanguageSession } from '@tests/support/languageSession';
import { openPublishedCrate } from '@tests/support/publishedCrate';

const TIMEOUT_MS = 20 * 60_000;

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
