import { delay } from 'es-toolkit';

import { createFakeServices } from '@dev/fake/createFakeServices';
import { createTarGzip } from '@tests/support/git/archives';
import {
  cancelAtStep,
  cloneUrl,
  expectNoProjectFiles,
  importPath,
} from '@tests/support/git/transfers';
import { respondToDialog, startTestApp } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

const MIB = 1024 ** 2;
const DEMO_URL = 'https://example.com/owner/demo';

async function startImporter() {
  const services = createFakeServices();
  const app = await startTestApp(services);
  function importDirectory(files: Record<string, string>) {
    for (const [path, text] of Object.entries(files))
      services.fileSystem.writeText(`/storage/${path}`, text);
    return importPath(app, '/storage');
  }
  return { app, services, importDirectory };
}

afterEach(() => jest.useRealTimers());

describe('clone', () => {
  test('does not start while the phone is offline', async () => {
    const { app, services } = await startImporter();
    services.device.state.isOnline = false;

    await expect(cloneUrl(app, DEMO_URL)).rejects.toThrow('You are offline');

    expect(services.process.spawnRecords).toEqual([]);
  });

  test('does not start when the user heeds the warning below 500 MB', async () => {
    const { app, services } = await startImporter();
    services.device.state.freeStorageBytes = 400 * MIB;

    await Promise.all([cloneUrl(app, DEMO_URL), respondToDialog(app, null)]);

    expect(services.process.spawnRecords).toEqual([]);
  });

  test('may take longer than 120 s while it makes progress', async () => {
    const { app, services } = await startImporter();
    jest.useFakeTimers();
    services.process.programs.set('git', async ({ args, fileSystem, writeStderr }) => {
      for (const percent of [30, 60, 90]) {
        await delay(119_000);
        writeStderr(`Receiving objects:  ${percent}%\r`);
      }
      await fileSystem.createDirectory(args.at(-1)!);
      return 0;
    });

    const clone = cloneUrl(app, DEMO_URL);
    await jest.advanceTimersByTimeAsync(360_000);

    expect(await clone).toMatchObject({ source: 'clone' });
  });

  test("is cancelled by the notification's Stop", async () => {
    const { app, services } = await startImporter();
    const clone = cloneUrl(app, 'https://example.com/owner/stalled');
    await waitUntil(() => services.device.state.notificationText === 'Cloning demo');

    services.device.emitStopRequest();

    expect(await clone).toBeNull();
    await expectNoProjectFiles(app);
  });
});

describe('import', () => {
  test.each<[string, Record<string, string>]>([
    ['bin', { 'Cargo.toml': '', 'src/main.rs': '' }],
    ['lib', { 'Cargo.toml': '', 'src/lib.rs': '' }],
    [
      'gui',
      {
        'Cargo.toml': '[workspace]\nmembers = ["ui"]',
        'ui/Cargo.toml': '[dependencies]\neframe = "1"',
      },
    ],
  ])('detects the kind %s', async (kind, files) => {
    const { importDirectory } = await startImporter();

    expect(await importDirectory(files)).toMatchObject({
      kind,
      source: 'import',
      isTrusted: false,
    });
  });

  test('opens the project in an archive', async () => {
    const { app, services } = await startImporter();
    await services.fileSystem.writeFileAtomically(
      '/a.crate',
      createTarGzip({ 'a/Cargo.toml': '\n' }),
    );

    const project = await importPath(app, '/a.crate');

    expect(app.stores.projects.getState().activeProjectId).toBe(project?.id);
  });

  test('requires a manifest', async () => {
    const { app, importDirectory } = await startImporter();

    await expect(importDirectory({ 'src/main.rs': '' })).rejects.toThrow('No Cargo.toml found');

    await expectNoProjectFiles(app);
  });

  test('skips build output', async () => {
    const { services, importDirectory } = await startImporter();

    await importDirectory({
      'Cargo.toml': '',
      'target/debug/demo': '',
      'fuzz/out/CACHEDIR.TAG': '',
      'fuzz/out/debug/demo': '',
    });

    expect(services.fileSystem.listFilePaths('/data/workspace')).toEqual([
      '/data/workspace/demo/Cargo.toml',
    ]);
  });

  test('refuses a directory that does not fit', async () => {
    const { app, services, importDirectory } = await startImporter();
    services.device.state.freeStorageBytes = MIB;

    await expect(importDirectory({ 'Cargo.toml': '\n' })).rejects.toThrow('does not fit');

    await expectNoProjectFiles(app);
  });

  test.each([
    ['confirm', 1],
    [null, 0],
  ])('asks above the limits, and answer %s adds %i projects', async (response, expectedCount) => {
    const { app, services, importDirectory } = await startImporter();
    const { copyFromStorage } = services.documents;
    jest.spyOn(services.documents, 'copyFromStorage').mockImplementation((uri, path, rules) => {
      const isOverLimit = rules.maxEntryCount! < 100_001;
      return copyFromStorage(uri, path, isOverLimit ? { ...rules, maxEntryCount: 0 } : rules);
    });

    const [dialog] = await Promise.all([
      respondToDialog(app, response),
      importDirectory({ 'Cargo.toml': '\n' }),
    ]);

    expect(dialog.message).toContain('more than 100,000 files');
    expect(app.stores.projects.getState().projects).toHaveLength(expectedCount);
  });

  test('leaves no partial project after Cancel', async () => {
    const { app, importDirectory } = await startImporter();
    cancelAtStep(app, 'Copying, 2 B');

    await importDirectory({ 'Cargo.toml': '\n', a: '\n', b: '\n' });

    await expectNoProjectFiles(app);
  });

  test('never replaces a project of the same name', async () => {
    const { services, importDirectory } = await startImporter();
    await importDirectory({ 'Cargo.toml': '# first' });

    await expect(importDirectory({ 'Cargo.toml': '# second' })).rejects.toThrow('already exists');

    expect(services.fileSystem.readText('/data/workspace/demo/Cargo.toml')).toBe('# first');
  });
});
