import { delay } from 'es-toolkit';

import { createFakeServices, type FakeServices } from '@dev/fake/createFakeServices';
import { FAKE_MANIFEST, FAKE_ROOT_DIRECTORY } from '@dev/fake/fakeToolchainService';
import { createPosixError } from '@dev/posixError';
import { respondToDialog, createTestProject, startTestApp } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

const MIB = 1024 ** 2;
const GIB = 1024 ** 3;
const CARGO_PATH = `${FAKE_ROOT_DIRECTORY}/usr/bin/cargo`;

function createServicesWithBundle() {
  const services = createFakeServices();
  services.toolchain.state.manifest = FAKE_MANIFEST;
  return services;
}

async function launchApp(services: FakeServices) {
  const app = await startTestApp(services);
  return { ...app, getSetup: app.stores.setup.getState };
}

async function runSetup(services: FakeServices) {
  const app = await launchApp(services);
  await app.getSetup().startSetup();
  return app;
}

function updateApp(services: FakeServices) {
  const main = { ...FAKE_MANIFEST.archives.main, sha256: 'c'.repeat(64) };
  services.toolchain.state.manifest = {
    ...FAKE_MANIFEST,
    archives: { ...FAKE_MANIFEST.archives, main },
  };
}

function interceptExtraction(services: FakeServices, onFirstFile: () => Promise<void>) {
  jest.spyOn(services.toolchain.state, 'onFileExtracted').mockImplementationOnce(onFirstFile);
}

function failExtraction(services: FakeServices, code: string) {
  interceptExtraction(services, () => Promise.reject(createPosixError(code, CARGO_PATH)));
}

/** Resolves when the extraction has written one file. It never continues. */
async function startEndlessSetup(services: FakeServices) {
  const app = await launchApp(services);
  await new Promise<void>((resolve) => {
    interceptExtraction(services, () => new Promise(() => resolve()));
    void app.getSetup().startSetup();
  });
  return app;
}

describe('device check', () => {
  test.each([
    { freeStorageBytes: 2 * GIB, totalMemoryBytes: 2.5 * GIB, expectedPhase: 'idle' },
    { freeStorageBytes: 2 * GIB - 1, totalMemoryBytes: 8 * GIB, expectedPhase: 'warning' },
    { freeStorageBytes: 8 * GIB, totalMemoryBytes: 2.5 * GIB - 1, expectedPhase: 'warning' },
  ])(
    'ends in $expectedPhase with $freeStorageBytes bytes free and $totalMemoryBytes of RAM',
    async ({ expectedPhase, ...deviceState }) => {
      const services = createServicesWithBundle();
      Object.assign(services.device.state, deviceState);

      const app = await runSetup(services);

      expect(app.getSetup().phase.name).toBe(expectedPhase);
    },
  );

  test('names both sizes when the toolchain cannot fit', async () => {
    const services = createServicesWithBundle();
    services.device.state.freeStorageBytes = 300 * MIB;
    const app = await runSetup(services);

    await app.getSetup().continueAfterWarning();

    expect(app.getSetup().phase).toMatchObject({
      failure: { message: expect.stringContaining('need 800 MB, but only 300 MB is free') },
    });
  });
});

describe('first run', () => {
  test('is not repeated on the next launch', async () => {
    const services = createServicesWithBundle();
    await runSetup(services);

    const app = await launchApp(services);

    expect(app.getSetup().isInstallationPending).toBe(false);
    expect(app.stores.settings.getState().setupDone).toBe(true);
  });

  test('reports the progress of the extraction', async () => {
    const app = await startEndlessSetup(createServicesWithBundle());

    expect(app.getSetup().phase).toEqual({ name: 'extracting', fraction: 0.25 });
  });

  test('keeps a partial toolchain out of the root directory', async () => {
    const services = createServicesWithBundle();

    await startEndlessSetup(services);

    expect(services.fileSystem.hasPath(FAKE_ROOT_DIRECTORY)).toBe(false);
  });

  test('recovers on the launch after an interruption', async () => {
    const services = createServicesWithBundle();
    await (await startEndlessSetup(services)).dispose();

    const app = await runSetup(services);

    expect(app.getSetup().isInstallationPending).toBe(false);
    expect(services.fileSystem.hasPath(CARGO_PATH)).toBe(true);
  });

  test('frees what it wrote when the disk fills', async () => {
    const services = createServicesWithBundle();
    failExtraction(services, 'ENOSPC');

    await runSetup(services);

    expect(services.fileSystem.listFilePaths('/data')).toEqual([]);
  });

  test('succeeds on a retry after the disk filled', async () => {
    const services = createServicesWithBundle();
    failExtraction(services, 'ENOSPC');
    const app = await runSetup(services);

    await app.getSetup().startSetup();

    expect(app.getSetup().isInstallationPending).toBe(false);
  });

  test.each([
    ['ENOSPC', 'out of storage'],
    ['EBADMSG', 'damaged'],
  ])('explains %s as "%s"', async (code, expectedText) => {
    const services = createServicesWithBundle();
    failExtraction(services, code);

    const app = await runSetup(services);

    expect(app.getSetup().phase).toMatchObject({
      failure: { message: expect.stringContaining(expectedText) },
    });
  });

  test('ends when the user taps Stop in the notification', async () => {
    const services = createServicesWithBundle();
    interceptExtraction(services, () => Promise.resolve().then(services.device.emitStopRequest));

    const app = await runSetup(services);

    expect(app.getSetup().phase).toMatchObject({ failure: { message: 'Setup was stopped.' } });
  });

  test('does not count a toolchain that fails the test program as installed', async () => {
    const services = createServicesWithBundle();
    services.process.programs.set('cargo', () => 101);
    await runSetup(services);

    const app = await launchApp(services);

    expect(app.getSetup().isInstallationPending).toBe(true);
  });
});

describe('later launches', () => {
  test('an update with a new archive requires an installation', async () => {
    const services = createServicesWithBundle();
    await runSetup(services);
    updateApp(services);

    const app = await launchApp(services);

    expect(app.getSetup().isInstallationPending).toBe(true);
  });

  test('an update removes the old tools and keeps the projects', async () => {
    const services = createServicesWithBundle();
    const project = await createTestProject(await runSetup(services), 'hello', { 'a.txt': 'kept' });
    services.fileSystem.writeText(`${FAKE_ROOT_DIRECTORY}/usr/bin/old-tool`, '');
    updateApp(services);

    await runSetup(services);

    expect(services.fileSystem.listFilePaths(`${FAKE_ROOT_DIRECTORY}/usr/bin`)).toEqual([
      CARGO_PATH,
    ]);
    expect(await project.readText('a.txt')).toBe('kept');
  });

  test('an update does not repeat the warning', async () => {
    const services = createServicesWithBundle();
    services.device.state.totalMemoryBytes = 2 * GIB;
    await (await runSetup(services)).getSetup().continueAfterWarning();
    updateApp(services);

    const app = await runSetup(services);

    expect(app.getSetup().isInstallationPending).toBe(false);
  });

  test('a launch empties the temporary directory', async () => {
    const services = createServicesWithBundle();
    await runSetup(services);
    services.fileSystem.writeText(`${FAKE_ROOT_DIRECTORY}/tmp/rustc123/a.o`, '');

    await launchApp(services);
    await waitUntil(() => !services.fileSystem.hasPath(`${FAKE_ROOT_DIRECTORY}/tmp/rustc123`));

    expect(await services.fileSystem.listDirectory(`${FAKE_ROOT_DIRECTORY}/tmp`)).toEqual([]);
  });

  test('a confirmed reinstallation requires an installation', async () => {
    const app = await runSetup(createServicesWithBundle());

    await Promise.all([app.getSetup().reinstallToolchain(), respondToDialog(app, 'confirm')]);

    expect(app.getSetup().isInstallationPending).toBe(true);
  });
});

test('starts no tool for the crate cache before the tools are installed', async () => {
  const services = createServicesWithBundle();
  services.fileSystem.writeText('/data/crate-cache/entry/lock', '');

  await launchApp(services);
  await delay(0);

  expect(services.process.spawnRecords).toEqual([]);
});
