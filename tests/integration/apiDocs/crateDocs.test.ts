import { defineCrateDocsTests } from '@tests/support/apiDocs/defineCrateDocsTests';
import { listItemLinks, listItemRows } from '@tests/support/apiDocs/pageQueries';
import { formatManifest, startLoopbackRegistry } from '@tests/support/loopbackRegistry';
import { createTestProject, startTestApp } from '@tests/support/testApp';
import { createTestHostServices } from '@tests/support/testServices';

const CRATES = [
  {
    name: 'voice',
    version: '1.0.0',
    source: 'mod inner { pub struct Voice; }\npub use inner::Voice;\n',
  },
  { name: 'test-kit', version: '1.0.0', source: 'pub fn check() {}\n' },
  {
    name: 'greeting',
    version: '1.0.0',
    dependencyNames: ['voice'],
    source: '\npub fn greet(_: voice::Voice) {}\n#[cfg(feature = "loud")]\npub fn shout() {}\n',
  },
];

const MANIFEST_TABLES = `[features]
noisy = ["greeting/loud"]
[dependencies]
greeting = "1"
[dev-dependencies]
test-kit = "1"`;

async function openProject(files: Record<string, string> = {}) {
  const app = await startTestApp(await createTestHostServices());
  const registry = await startLoopbackRegistry(app.system, CRATES);
  const manifest = formatManifest('hello', MANIFEST_TABLES);
  const testProject = await createTestProject(app, 'hello', { 'Cargo.toml': manifest, ...files });
  const apiDocs = app.stores.apiDocs.getState();
  async function listItemNames(crateName: string) {
    const loadedPage = await apiDocs.readPage(`${crateName}/index`);
    return listItemRows(loadedPage!.page.members).map(({ name }) => name);
  }
  return { ...app, ...registry, ...testProject, apiDocs, listItemNames };
}

defineCrateDocsTests(createTestHostServices);

test('lists the project, its dependencies and theirs', async () => {
  const { apiDocs } = await openProject();

  const crates = await apiDocs.listCrates();

  expect(crates.map(({ name, role }) => `${name} ${role}`)).toEqual([
    'hello member',
    'greeting direct',
    'test_kit direct',
    'voice indirect',
  ]);
});

test('documents a downloaded dependency offline, while the project does not compile', async () => {
  const { stores, project, stopRegistry, listItemNames } = await openProject({
    'src/main.rs': 'fn',
  });
  await stores.dependencies.getState().downloadDependencies(project);
  stopRegistry();

  expect(await listItemNames('greeting')).toEqual(['greet']);
});

test('documents a dev-dependency', async () => {
  const { listItemNames } = await openProject();

  expect(await listItemNames('test_kit')).toEqual(['check']);
});

test('documents a dependency with the features that Run turns on', async () => {
  const { stores, project, listItemNames } = await openProject();
  await listItemNames('greeting');

  await stores.runTargets.getState().updateConfiguration(project.id, { features: ['noisy'] });

  expect(await listItemNames('greeting')).toEqual(['greet', 'shout']);
});

test('follows a link to the public path in a crate that is not documented yet', async () => {
  const { apiDocs } = await openProject();
  const [link] = listItemLinks((await apiDocs.readPage('greeting/fn.greet'))!.page.item);

  const linkedPage = await apiDocs.readPage(link!.replace('api/', ''));

  expect(linkedPage?.path).toBe('voice/struct.Voice');
});

test('locates the source of a dependency’s item', async () => {
  const { apiDocs } = await openProject();
  const loadedPage = await apiDocs.readPage('greeting/fn.greet');

  const { path, line } = await apiDocs.locateSource(loadedPage!.page.item.source!);

  expect(`${path}:${line}`).toMatch(/\/greeting-1\.0\.0\/src\/lib\.rs:1$/);
});

test('leaves the project’s build fresh', async () => {
  const { system, directory, listItemNames } = await openProject();
  const runBuild = () =>
    system.processRunner.runCommand({ program: 'cargo', args: ['build'], cwd: directory });
  await runBuild();

  await listItemNames('hello');

  expect((await runBuild()).stderr).toMatch(/^\s*Finished/);
});

test('names the first error of a project that does not compile', async () => {
  const { listItemNames } = await openProject({ 'src/main.rs': 'fn main(_: Missing) {}' });

  await expect(listItemNames('hello')).rejects.toThrow(/^hello has to compile.*type `Missing`/);
});
