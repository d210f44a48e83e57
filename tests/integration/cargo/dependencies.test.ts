import { createDependencyRequest, type DependencyRequest } from '@/lib/crates/DependencyRequest';
import {
  formatManifest,
  GREETING_PROJECT_FILES,
  NOT_FETCHED_MESSAGE,
  startLoopbackRegistry,
} from '@tests/support/loopbackRegistry';
import { createRunDriver, createRunFixture } from '@tests/support/runs';
import { respondToDialog, createTestProject } from '@tests/support/testApp';
import { createTestHostServices } from '@tests/support/testServices';

async function createFixture(files: Record<string, string> = {}) {
  const fixture = await createRunFixture(await createTestHostServices(), files);
  const { stores, project } = fixture;
  const loadPackage = async () =>
    (await stores.runTargets.getState().loadWorkspace(project.id)).packages[0]!;
  return {
    ...fixture,
    ...(await startLoopbackRegistry(fixture.system)),
    loadPackage,
    addCrate: async (fields: Partial<DependencyRequest>) => {
      const request = { ...createDependencyRequest('greeting'), ...fields };
      const target = { project, cargoPackage: await loadPackage() };
      await stores.dependencies.getState().addDependencies(target, [request]);
    },
  };
}

async function createFixtureWithAddedDependency() {
  const fixture = await createFixture();
  await fixture.stores.dependencies.getState().downloadDependencies(fixture.project);
  await fixture.writeText('Cargo.toml', GREETING_PROJECT_FILES['Cargo.toml']);
  return fixture;
}

async function createFixtureWithClearedCache() {
  const fixture = await createFixture(GREETING_PROJECT_FILES);
  await fixture.stores.dependencies.getState().downloadDependencies(fixture.project);
  await Promise.all([
    fixture.stores.storage.getState().clearDependencyCache(),
    respondToDialog(fixture, 'confirm'),
  ]);
  return fixture;
}

describe.each([
  ['a dependency is added', createFixtureWithAddedDependency],
  ['the cache is cleared', createFixtureWithClearedCache],
])('when %s after depsFetched became true', (_title, createStaleFixture) => {
  test('Run fetches online', async () => {
    const { runToEnd, getProject } = await createStaleFixture();

    expect(await runToEnd()).toMatchObject({
      state: 'succeeded',
      text: expect.stringContaining('Downloaded greeting'),
    });
    expect(getProject().depsFetched).toBe(true);
  });

  test('Run shows the message offline', async () => {
    const { services, runToEnd, getProject } = await createStaleFixture();
    services.device.state.isOnline = false;

    expect((await runToEnd()).failure?.message).toBe(NOT_FETCHED_MESSAGE);
    expect(getProject().depsFetched).toBe(false);
  });
});

test('shows the message when the phone is online but the registry is unreachable', async () => {
  const { stopRegistry, runToEnd } = await createFixture(GREETING_PROJECT_FILES);
  stopRegistry();

  expect((await runToEnd()).failure?.message).toBe(NOT_FETCHED_MESSAGE);
});

test('names a dependency that the registry does not have', async () => {
  const { runToEnd } = await createFixture({
    'Cargo.toml': formatManifest('hello', '[dependencies]\nabsent = "1"'),
  });

  expect((await runToEnd()).failure?.message).toContain('no matching package named `absent`');
});

test('does not report a download as complete when a path dependency is missing', async () => {
  const { stores, project } = await createFixture({
    'Cargo.toml': formatManifest('hello', '[dependencies]\nabsent = { path = "absent" }'),
  });

  await expect(stores.dependencies.getState().downloadDependencies(project)).rejects.toThrow(
    '`absent`',
  );
});

describe('when the cache holds only an old version of a new dependency', () => {
  test.each([
    ['the latest version online', true, '1.0.0'],
    ['the cached version offline', false, '0.1.0'],
  ])('Run uses %s', async (_title, isOnline, expectedVersion) => {
    const { services, stores, project, directory, writeText, runToEnd } = await createFixture({
      'Cargo.toml': formatManifest('hello', '[dependencies]\ngreeting = "0.1"'),
    });
    await stores.dependencies.getState().downloadDependencies(project);
    await services.fileSystem.deletePath(`${directory}/Cargo.lock`);
    await writeText('Cargo.toml', formatManifest('hello', '[dependencies]\ngreeting = "*"'));
    services.device.state.isOnline = isOnline;

    expect((await runToEnd()).text).toContain(`Compiling greeting v${expectedVersion}`);
  });
});

test('downloads the host’s crates too for a GUI project', async () => {
  const { stores, project, stopRegistry, runToEnd } = await createFixture({
    'Cargo.toml': formatManifest(
      'hello',
      `[target.'cfg(not(target_os = "android"))'.dependencies]\ngreeting = "1"`,
    ),
  });

  await stores.dependencies.getState().downloadDependencies({ ...project, kind: 'gui' });

  stopRegistry();
  expect((await runToEnd()).state).toBe('succeeded');
});

test('fetches when a project becomes trusted', async () => {
  const { stores, project } = await createFixture(GREETING_PROJECT_FILES);
  const { updateProject } = stores.projects.getState();
  await updateProject(project.id, { isTrusted: false });
  const fetchedProjectId = new Promise(stores.dependencies.getState().onDependenciesFetched);

  await updateProject(project.id, { isTrusted: true });

  expect(await fetchedProjectId).toBe(project.id);
});

test('adds a crate with its features to the chosen section', async () => {
  const { addCrate, readText } = await createFixture();

  await addCrate({ features: ['loud'], kind: 'dev' });

  expect(await readText('Cargo.toml')).toContain(
    '[dev-dependencies]\ngreeting = { version = "1.0.0", features = ["loud"] }',
  );
});

test.each([
  ['an unknown crate', { name: 'absent' }, true, 'There is no crate “absent”'],
  ['an unknown feature', { features: ['quiet'] }, true, 'unrecognized feature'],
  ['a new crate offline', {}, false, 'Connect to the internet to add “greeting”'],
])(
  'refuses %s and leaves the manifest unchanged',
  async (_title, fields, isOnline, expectedPhrase) => {
    const { services, addCrate, readText } = await createFixture();
    const manifest = await readText('Cargo.toml');
    services.device.state.isOnline = isOnline;

    await expect(addCrate(fields)).rejects.toThrow(expectedPhrase);

    expect(await readText('Cargo.toml')).toBe(manifest);
  },
);

test('removes a renamed dependency of one platform', async () => {
  const { stores, project, loadPackage } = await createFixture({
    'Cargo.toml': formatManifest(
      'hello',
      `[target.'cfg(target_os="android")'.dependencies]\nalias = { package = "greeting", version = "1" }`,
    ),
  });
  const cargoPackage = await loadPackage();

  await stores.dependencies
    .getState()
    .removeDependency({ project, cargoPackage }, cargoPackage.dependencies[0]!);

  expect((await loadPackage()).dependencies).toEqual([]);
});

describe('offline, when the cache lacks another dependency', () => {
  async function createOfflineFixture() {
    const fixture = await createFixture(GREETING_PROJECT_FILES);
    await fixture.stores.dependencies.getState().downloadDependencies(fixture.project);
    const sections = '[dependencies]\ngreeting = "1"\nuncached = "1"';
    await fixture.writeText('Cargo.toml', formatManifest('hello', sections));
    fixture.services.device.state.isOnline = false;
    return fixture;
  }

  test('reports a removal that changed Cargo.toml as a success', async () => {
    const { stores, project, loadPackage, readText } = await createOfflineFixture();
    const cargoPackage = await loadPackage();

    await stores.dependencies
      .getState()
      .removeDependency({ project, cargoPackage }, cargoPackage.dependencies[0]!);

    expect(await readText('Cargo.toml')).not.toContain('greeting');
  });

  test('reports an addition that left Cargo.toml unchanged as a failure', async () => {
    const { addCrate, readText } = await createOfflineFixture();

    await expect(addCrate({ name: 'absent' })).rejects.toThrow('Connect to the internet');

    expect(await readText('Cargo.toml')).not.toContain('absent');
  });

  test('reports an addition that changed Cargo.toml as a success', async () => {
    const { addCrate, readText } = await createOfflineFixture();

    await addCrate({ kind: 'build' });

    expect(await readText('Cargo.toml')).toContain('[build-dependencies]\ngreeting');
  });
});

describe('while a crate is added on a stalled connection', () => {
  async function createStalledFixture() {
    const fixture = await createFixture();
    const otherProject = (await createTestProject(fixture, 'other')).project;
    const requestStalled = fixture.stallNextRequest();
    const addition = fixture.addCrate({});
    await requestStalled;
    return { ...fixture, otherProject, addition };
  }

  test('Cancel ends it and leaves the manifest unchanged', async () => {
    const { stores, project, addition, readText } = await createStalledFixture();

    void stores.dependencies.getState().stopOperations(project.id);

    await expect(addition).rejects.toThrow('Cancelled');
    expect(await readText('Cargo.toml')).not.toContain('greeting');
  });

  test('another project builds first, and the crate is added afterwards', async () => {
    const fixture = await createStalledFixture();
    const events: string[] = [];
    fixture.stores.runTargets.getState().onCompilation(() => events.push('compiled'));

    await Promise.all([
      fixture.addition.then(() => events.push('added')),
      createRunDriver(fixture, fixture.otherProject).runToEnd(),
    ]);

    expect(events).toEqual(['compiled', 'added']);
  });
});
