import { createFakeServices } from '@dev/fake/createFakeServices';
import { formatManifest } from '@tests/support/loopbackRegistry';
import { createRunFixture } from '@tests/support/runs';

const MANIFEST = formatManifest('hello', '[workspace]\nmembers = ["crates/*"]');
const ALL_SUBCOMMANDS = ['fetch', 'metadata', 'run'];

async function runProject(files: Record<string, string> = {}) {
  const fixture = await createRunFixture(createFakeServices(), {
    'Cargo.toml': MANIFEST,
    'crates/tool/notes.txt': '',
    'examples/demo/notes.txt': '',
    ...files,
  });
  const { spawnRecords } = fixture.services.process;

  async function listSubcommandsOfRun() {
    const startIndex = spawnRecords.length;
    await fixture.runToEnd();
    return spawnRecords
      .slice(startIndex)
      .filter(({ program }) => program === 'cargo')
      .map(({ args }) => args[0])
      .sort();
  }

  await fixture.runToEnd();
  return { ...fixture, listSubcommandsOfRun };
}

test('Run after an edit of the code starts only cargo run', async () => {
  const { writeText, listSubcommandsOfRun } = await runProject();

  await writeText('src/main.rs', 'fn main() {}\n');

  expect(await listSubcommandsOfRun()).toEqual(['run']);
});

test.each([
  ['Cargo.toml', `${MANIFEST}\n`],
  ['Cargo.lock', 'version = 4\n\n'],
  ['.cargo/config.toml', ''],
  ['src/lib.rs', ''],
  ['src/bin/other.rs', ''],
  ['examples/demo/main.rs', ''],
  ['crates/tool/Cargo.toml', ''],
])('Run reads the metadata again after a change to %s', async (path, text) => {
  const { writeText, listSubcommandsOfRun } = await runProject();

  await writeText(path, text);

  expect(await listSubcommandsOfRun()).toEqual(ALL_SUBCOMMANDS);
});

test('Run always checks the downloads of a project with a path dependency', async () => {
  const { listSubcommandsOfRun } = await runProject({
    'Cargo.lock': '[[package]]\nname = "helper"',
  });

  expect(await listSubcommandsOfRun()).toEqual(['fetch', 'run']);
});

test('Run always reads the metadata when a recursive pattern selects members', async () => {
  const { listSubcommandsOfRun } = await runProject({ 'Cargo.toml': MANIFEST.replace('*', '**') });

  expect(await listSubcommandsOfRun()).toEqual(ALL_SUBCOMMANDS);
});
