import { runCargoCommand } from '@/api/cargo/runCargoCommand';
import { parseDependencyGraph } from '@/lib/cargo/dependencyGraph';
import { formatManifest } from '@tests/support/loopbackRegistry';
import { createTestProject, startTestApp } from '@tests/support/testApp';
import { createTestHostServices } from '@tests/support/testServices';

const OPTIONAL = '[dependencies]\nleaf = { path = "leaf", optional = true }\n[features]\n';
const RENAMED = OPTIONAL.replace('leaf = {', 'alias = { package = "leaf",');

async function readPackage(packageName: string, manifestSections: string) {
  const app = await startTestApp(await createTestHostServices());
  const { directory } = await createTestProject(app, 'demo', {
    'Cargo.toml': formatManifest('demo', manifestSections),
    'leaf/Cargo.toml': formatManifest('leaf', '[lib]\npath = "root.rs"\n[features]\nstd = []'),
    'leaf/root.rs': '',
  });
  const args = ['metadata', '--format-version=1', '--offline'];
  const json = await runCargoCommand(app.system.processRunner, args, { cwd: directory });
  return parseDependencyGraph(json).find(({ name }) => name === packageName)!;
}

test.each([
  ['a required dependency', '[dependencies]\nleaf.path = "leaf"'],
  ['an optional one that its own feature enables', `${OPTIONAL}default = ["leaf"]`],
  ['an optional one that `dep:` enables', `${OPTIONAL}default = ["dep:leaf"]`],
  [
    'an optional one that `name/feature` enables',
    `${OPTIONAL}default = ["leaf/std"]\nother = ["dep:leaf"]`,
  ],
  ['a renamed optional one', `${RENAMED}default = ["dep:alias"]`],
])('a library can import %s', async (_description, manifestSections) => {
  expect((await readPackage('demo', manifestSections)).importableNames).toEqual(['leaf']);
});

test.each([
  ['a build dependency', '[build-dependencies]\nleaf.path = "leaf"'],
  ['an optional one that only `name?/feature` mentions', `${OPTIONAL}default = ["leaf?/std"]`],
])(
  'a library cannot import %s, although cargo resolves it',
  async (_description, manifestSections) => {
    expect(await readPackage('demo', manifestSections)).toMatchObject({
      dependencyIds: [expect.stringContaining('leaf')],
      importableNames: [],
    });
  },
);

test('finds a library that is not at src/lib.rs', async () => {
  const { libraryPath } = await readPackage('leaf', '[dependencies]\nleaf.path = "leaf"');

  expect(libraryPath).toMatch(/\/leaf\/root\.rs$/);
});
