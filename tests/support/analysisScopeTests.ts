import { requestCompletions } from '@/api/lsp/requests/completion';
import { requestDiagnostics } from '@/api/lsp/requests/diagnostics';
import { requestOutline } from '@/api/lsp/requests/structure';
import { getPositionAtOffset } from '@/lib/documents/positions';
import { getSelectionStart } from '@/lib/language/sourceFile';
import type { SystemServices } from '@/services/Services';

import { createLanguageSession } from './languageSession';
import { formatManifest, type RegistryCrate, startLoopbackRegistry } from './loopbackRegistry';
import { waitUntil } from './waitUntil';

const RESTART_TIMEOUT_MS = 120_000;

/** As in serde_derive. */
const REFERENCE_IMPL = `struct Symbol;
impl PartialEq<Symbol> for &syn::Ident { fn eq(&self, _: &Symbol) -> bool { true } }`;

function createMacroCrate(version: string, items: string): RegistryCrate {
  const source = `${items}
#[proc_macro]
pub fn define_probe(_: proc_macro::TokenStream) -> proc_macro::TokenStream {
    "struct Probe; impl Probe { fn generated(&self) {} }".parse().unwrap()
}`;
  return { name: 'macros', version, source, dependencyNames: ['syn'], isProceduralMacro: true };
}

/** Stand-ins. `PRIVATE_DEPENDENCIES` lists rustix under tempfile. */
const CRATES: RegistryCrate[] = [
  {
    name: 'tempfile',
    version: '3.27.0',
    source:
      'pub fn tempdir() -> TempDir { rustix::mkdir(); TempDir }\npub struct TempDir;\nuse rustix::mkdir;',
    dependencyNames: ['rustix'],
  },
  { name: 'rustix', version: '1.0.0', source: 'pub fn mkdir() {}' },
  { name: 'syn', version: '2.0.0', source: 'pub struct Ident;' },
  { ...createMacroCrate('1.0.0', 'mod module;'), moduleSource: REFERENCE_IMPL },
  createMacroCrate('2.0.0', REFERENCE_IMPL),
];

const MANIFEST = formatManifest('demo', '[dependencies]\ntempfile = "3"');

async function createFixture(services: SystemServices) {
  const session = await createLanguageSession(services, { 'Cargo.toml': MANIFEST });
  const { stores, tools, project, getActiveFile } = session;
  await startLoopbackRegistry(session.system, CRATES);
  await session.setText('fn main() { tempfile::tempdir(); }$0');
  const getClient = () => stores.languageServer.getState().client;

  /** Moves to the first `name` in the active file. */
  function moveCursorTo(name: string) {
    const { path, content } = getActiveFile();
    const position = getPositionAtOffset(content, content.toString().indexOf(name));
    return tools.jumpToLocation({ path, ...position });
  }

  return {
    ...session,
    getClient,
    getExcludedCrates: () => getClient()?.scope.excludedCrates,
    downloadDependencies: () => stores.dependencies.getState().downloadDependencies(project),
    moveCursorTo,
    goToDefinition: async (name: string) => {
      await moveCursorTo(name);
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
    const { getClient, getExcludedCrates } = await startFixture();

    const entries = await requestOutline(getClient()!, getExcludedCrates()![0]!.libraryPath);

    expect(entries).toEqual([]);
  });

  test('the server reports diagnostics on request while a crate is excluded', async () => {
    const { getClient, getActiveFile, setText } = await startFixture();
    await setText('fn main() { let _: u8 = tempfile::tempdir(); }$0');

    const diagnostics = await requestDiagnostics(getClient()!, getActiveFile().path);

    expect(diagnostics).toMatchObject([{ code: 'E0308' }]);
  });

  test('completion omits what a dependency imports from an excluded crate', async () => {
    const { getClient, getActiveFile, setText } = await startFixture();
    await setText('use tempfile::$0');

    const completions = await requestCompletions(getClient()!, getSelectionStart(getActiveFile()));

    expect(completions.map(({ filterText }) => filterText).sort()).toEqual(['TempDir', 'tempdir']);
  });

  test('a private dependency is excluded when it is downloaded after the start', async () => {
    const fixture = await createFixture(await createServices());
    await fixture.startServer();

    await fixture.downloadDependencies();
    await waitUntil(() => fixture.getExcludedCrates()?.length === 1, RESTART_TIMEOUT_MS);

    expect(fixture.getExcludedCrates()).toMatchObject([
      { directory: expect.stringMatching(/\/rustix-1\.0\.0$/) },
    ]);
  });

  test('a private dependency is loaded once the project depends on it', async () => {
    const fixture = await startFixture();
    await fixture.setText('fn main() { rustix::mkdir(); }$0');

    await fixture.writeText('Cargo.toml', `${MANIFEST}rustix = "1"`);
    await waitUntil(() => fixture.getExcludedCrates()?.length === 0, RESTART_TIMEOUT_MS);
    await fixture.goToDefinition('mkdir');

    expect(fixture.getMarkedText()).toBe('pub fn $0mkdir() {}');
  });

  test.each([
    ['is left out', 'a module', '1', 1],
    ['stays', 'the crate root', '2', 0],
  ])(
    "a macro's syn %s with an impl for a reference in %s, and completion is right",
    async (_outcome, _location, version, expectedExcludedCount) => {
      const fixture = await createFixture(await createServices());
      await fixture.writeText(
        'Cargo.toml',
        formatManifest('demo', `[dependencies]\nmacros = "${version}"`),
      );
      await fixture.setText('macros::define_probe!(); fn run(probe: &Probe) { probe.$0 }');
      await fixture.downloadDependencies();
      await fixture.startServer();

      const completions = await requestCompletions(
        fixture.getClient()!,
        getSelectionStart(fixture.getActiveFile()),
      );

      const names = completions.map(({ filterText }) => filterText);
      expect(fixture.getExcludedCrates()).toHaveLength(expectedExcludedCount);
      expect(names).toContain('generated');
      expect(names).not.toContain('eq');
    },
  );

  test('navigation still works while the manifest is broken', async () => {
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

    expect(getMarkedText()).toContain('pub struct $0TempDir');
    expect(getClient()).toBe(expectedClient);
  });

  test('a jump from a dependency reaches its private dependency', async () => {
    const { goToDefinition, getMarkedText } = await startFixture();
    await goToDefinition('tempdir');

    await goToDefinition('mkdir');

    expect(getMarkedText()).toBe('pub fn $0mkdir() {}');
  });

  test('a file of a private dependency has an outline', async () => {
    const { tools, getExcludedCrates, getPanel } = await startFixture();
    const path = getExcludedCrates()![0]!.libraryPath;
    await tools.jumpToLocation({ path, line: 0, column: 0 });

    await tools.showOutline();

    expect(getPanel('outline').entries).toMatchObject([{ name: 'mkdir' }]);
  });

  test('an outline keeps the running server with the cursor on an unknown name', async () => {
    const { tools, getClient, goToDefinition, moveCursorTo } = await startFixture();
    const expectedClient = getClient();
    await goToDefinition('tempdir');
    await moveCursorTo('mkdir');

    await tools.showOutline();

    expect(getClient()).toBe(expectedClient);
  });

  test('a file that the reduced std lacks has an outline', async () => {
    const { tools, system, getPanel } = await startFixture();
    const { stdSourceDirectory } = await system.toolchain.getLayout();
    const path = `${stdSourceDirectory}/full/std/src/sys/fs/unix.rs`;
    await tools.jumpToLocation({ path, line: 0, column: 0 });

    await tools.showOutline();

    expect(getPanel('outline').entries.map(({ name }) => name)).toContain('File');
  });

  test('a jump from the end of a file of a dependency finds nothing', async () => {
    const { tools, goToDefinition, getActiveFile, getToast } = await startFixture();
    await goToDefinition('tempdir');
    const { path, content } = getActiveFile();
    await tools.jumpToLocation({ path, ...getPositionAtOffset(content, content.length) });

    await tools.navigateToSymbol('definition');

    expect(getToast()).toBe('No definition found');
  });
}
