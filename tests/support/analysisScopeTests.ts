import { requestOutline } from '@/api/lsp/requests/structure';
import { getPositionAtOffset } from '@/lib/documents/positions';
import type { SystemServices } from '@/services/Services';

import { createLanguageSession } from './languageSession';
import { formatManifest, type RegistryCrate, startLoopbackRegistry } from './loopbackRegistry';
import { waitUntil } from './waitUntil';

const RESTART_TIMEOUT_MS = 120_000;

/** Stand-ins for two crates of which `PRIVATE_DEPENDENCIES` lists the second under the first. */
const CRATES: RegistryCrate[] = [
  {
    name: 'tempfile',
    version: '3.0.0',
    source: 'pub fn tempdir() -> TempDir { rustix::mkdir(); TempDir }\npub struct TempDir;',
    dependencyNames: ['rustix'],
  },
  { name: 'rustix', version: '1.0.0', source: 'pub fn mkdir() {}' },
];

const MANIFEST = formatManifest('demo', '[dependencies]\ntempfile = "3"');

async function createFixture(services: SystemServices) {
  const session = await createLanguageSession(services, { 'Cargo.toml': MANIFEST });
  const { stores, tools, project, getActiveFile } = session;
  await startLoopbackRegistry(session.system, CRATES);
  await session.setText('fn main() { tempfile::tempdir(); }$0');
  const getClient = () => stores.languageServer.getState().client;

  return {
    ...session,
    getClient,
    getExcludedDirectories: () => getClient()?.scope.excludedDirectories,
    downloadDependencies: () => stores.dependencies.getState().downloadDependencies(project),
    /** Goes to the definition of the first `name` in the active file. */
    goToDefinition: async (name: string) => {
      const { path, content } = getActiveFile();
      const position = getPositionAtOffset(content, content.toString().indexOf(name));
      await tools.jumpToLocation({ path, ...position });
      await tools.navigateToSymbol('definition');
    },
  };
}

/** These rely on details of the server, so they run on the host's and on the bundled one. */
export function defineAnalysisScopeTests(createServices: () => Promise<SystemServices>) {
  async function startFixture() {
    const fixture = await createFixture(await createServices());
    await fixture.downloadDependencies();
    await fixture.startServer();
    return fixture;
  }

  test('the server does not load a private dependency', async () => {
    const { getClient, getExcludedDirectories } = await startFixture();

    const request = requestOutline(getClient()!, `${getExcludedDirectories()![0]!}/src/lib.rs`);

    await expect(request).rejects.toThrow(/file not found: .*rustix-1\.0\.0/);
  });

  test('a private dependency is excluded when it is downloaded after the start', async () => {
    const fixture = await createFixture(await createServices());
    await fixture.startServer();

    await fixture.downloadDependencies();
    await waitUntil(() => fixture.getExcludedDirectories()?.length === 1, RESTART_TIMEOUT_MS);

    expect(fixture.getExcludedDirectories()).toEqual([expect.stringMatching(/\/rustix-1\.0\.0$/)]);
  });

  test('a private dependency is loaded once the project depends on it', async () => {
    const fixture = await startFixture();
    await fixture.setText('fn main() { rustix::mkdir(); }$0');

    await fixture.writeText('Cargo.toml', `${MANIFEST}rustix = "1"`);
    await waitUntil(() => fixture.getExcludedDirectories()?.length === 0, RESTART_TIMEOUT_MS);
    await fixture.goToDefinition('mkdir');

    expect(fixture.getMarkedText()).toBe('pub fn $0mkdir() {}');
  });

  test('navigation goes on while the manifest is broken', async () => {
    const fixture = await startFixture();

    await fixture.writeText('Cargo.toml', `${MANIFEST}rustix = `);
    await waitUntil(() => fixture.stores.languageServer.getState().statusMessage !== null);
    await fixture.goToDefinition('tempdir');

    expect(fixture.getMarkedText()).toContain('pub fn $0tempdir');
  });

  test('a jump within a dependency keeps the running server', async () => {
    const { getClient, goToDefinition, getMarkedText } = await startFixture();
    const expectedClient = getClient();
    await goToDefinition('tempdir');

    await goToDefinition('TempDir');

    expect(getMarkedText()).toContain('pub struct $0Url');
    expect(getClient()).toBe(expectedClient);
  });

  test('a jump from a dependency reaches its private dependency', async () => {
    const { goToDefinition, getMarkedText } = await startFixture();
    await goToDefinition('tempdir');

    await goToDefinition('mkdir');

    expect(getMarkedText()).toBe('pub fn $0mkdir() {}');
  });

  test('a file of a private dependency has an outline', async () => {
    const { tools, getExcludedDirectories, getPanel } = await startFixture();
    const path = `${getExcludedDirectories()![0]!}/src/lib.rs`;
    await tools.jumpToLocation({ path, line: 0, column: 0 });

    await tools.showOutline();

    expect(getPanel('outline').entries).toMatchObject([{ name: 'mkdir' }]);
  });

  test('a query at the end of a file of a dependency succeeds', async () => {
    const { tools, goToDefinition, getActiveFile, getPanel } = await startFixture();
    await goToDefinition('tempdir');
    const { path, content } = getActiveFile();
    await tools.jumpToLocation({ path, ...getPositionAtOffset(content, content.length) });

    await tools.showOutline();

    expect(getPanel('outline').entries).toMatchObject([{ name: 'tempdir' }, { name: 'TempDir' }]);
  });
}
