import { listDownloadedCrates } from '@/api/crates/listDownloadedCrates';
import { readCrate, searchRegistry } from '@/api/crates/registry';
import { parsePastedDependencies } from '@/lib/crates/parsePastedDependencies';
import { formatManifest, startLoopbackRegistry } from '@tests/support/loopbackRegistry';
import { createRunFixture } from '@tests/support/runs';
import { createTestHostServices } from '@tests/support/testServices';

const createRelease = (version: string) => ({ name: 'greeting', version, source: '' });

/** Locks and downloads greeting 0.1.0, and then publishes 0.1.1 and 1.0.0. */
async function createFixture(dependencyLines = 'greeting = "0.1"') {
  const manifest = formatManifest('hello', `[dependencies]\n${dependencyLines}`);
  const fixture = await createRunFixture(await createTestHostServices(), {
    'Cargo.toml': manifest,
  });
  const { stores, project } = fixture;
  const releases = [createRelease('0.1.0')];
  const registry = await startLoopbackRegistry(fixture.system, releases);
  const actions = stores.dependencies.getState();
  await actions.downloadDependencies(project);
  releases.push(createRelease('0.1.1'), createRelease('1.0.0'));
  const cargoPackage = (await stores.runTargets.getState().loadWorkspace(project.id)).packages[0]!;
  return { ...fixture, ...registry, actions, target: { project, cargoPackage } };
}

test('a downloaded crate is listed with its description', async () => {
  const { system } = await createFixture();

  expect(await listDownloadedCrates(system)).toEqual([
    { name: 'greeting', description: 'Says hello' },
  ]);
});

test('a search gives the results of the registry', async () => {
  const { system, enableSearch } = await createFixture();
  await enableSearch();

  expect(await searchRegistry(system, 'greet')).toEqual([
    { name: 'greeting', description: 'Says hello' },
  ]);
});

test.each([
  [true, undefined, '1.0.0'],
  [true, '^0.1', '0.1.1'],
  [false, undefined, '0.1.0'],
])('online=%s, the requirement %s describes %s', async (isOnline, requirement, version) => {
  const { services, system } = await createFixture();
  services.device.state.isOnline = isOnline;

  expect(await readCrate(system, 'greeting', requirement)).toEqual({
    name: 'greeting',
    description: 'Says hello',
    version,
    features: [{ name: 'loud', isDefault: false }],
  });
});

test.each([
  [true, 'There is no crate “absent”'],
  [false, 'Connect to the internet'],
])('online=%s, an unknown crate gives “%s”', async (isOnline, expectedMessage) => {
  const { services, system } = await createFixture();
  services.device.state.isOnline = isOnline;

  await expect(readCrate(system, 'absent')).rejects.toThrow(expectedMessage);
});

test.each([
  '[dev-dependencies]\ngreeting = { version = "1", features = ["loud"] }',
  `[target.'cfg(os = "a")'.dependencies]\nalias = { version = "=0.1.1", package = "greeting", optional = true }`,
])('cargo writes the pasted lines %j as they are', async (text) => {
  const { actions, target, readText } = await createFixture('');

  await actions.addDependencies(target, parsePastedDependencies(text));

  expect(await readText('Cargo.toml')).toContain(text);
});

test.each([
  [
    'greeting = "0.1" # note',
    ['loud'],
    true,
    'greeting = { version = "0.1", features = ["loud"] } # note',
  ],
  [
    'greeting = { features = ["loud"], version = "0.1" }',
    [],
    false,
    'greeting = { version = "0.1", default-features = false }',
  ],
])(
  '%s with the features %j and defaults=%s',
  async (line, features, hasDefaultFeatures, expectedLine) => {
    const { actions, target, readText } = await createFixture(line);

    await actions.setFeatures(target, target.cargoPackage.dependencies[0]!, {
      features,
      hasDefaultFeatures,
    });

    expect(await readText('Cargo.toml')).toContain(`${expectedLine}\n`);
  },
);

describe('updates', () => {
  test('are found without a change to Cargo.lock', async () => {
    const { actions, target, readText } = await createFixture();
    const lockText = await readText('Cargo.lock');

    expect(await actions.findUpdates(target)).toMatchObject({
      compatibleChanges: [{ name: 'greeting', lockedVersion: '0.1.0', compatibleVersion: '0.1.1' }],
      breakingUpdates: [{ version: '1.0.0' }],
    });
    expect(await readText('Cargo.lock')).toBe(lockText);
  });

  test('that are compatible leave the breaking one', async () => {
    const { actions, target } = await createFixture();

    await actions.applyCompatibleUpdates(target);

    expect(await actions.findUpdates(target)).toMatchObject({
      compatibleChanges: [],
      breakingUpdates: [{ lockedVersion: '0.1.1', version: '1.0.0' }],
    });
  });

  test('that are breaking change only the version of the entry', async () => {
    const line = 'alias = { version = "0.1", package = "greeting", features = ["loud"] }';
    const { actions, target, readText } = await createFixture(line);
    const { breakingUpdates } = await actions.findUpdates(target);

    await actions.applyBreakingUpdate(target, breakingUpdates[0]!);

    expect(await readText('Cargo.toml')).toContain(line.replace('0.1', '1.0.0'));
  });
});
