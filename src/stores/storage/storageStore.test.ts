import { createFakeServices } from '@dev/fake/createFakeServices';
import { FAKE_MANIFEST } from '@dev/fake/fakeToolchainService';
import { createRunFixture, ECHO_SOURCE } from '@tests/support/runs';
import { respondToDialog } from '@tests/support/testApp';

async function createFixture(files?: Record<string, string>) {
  const fixture = await createRunFixture(createFakeServices(), files);
  return { ...fixture, storage: fixture.stores.storage.getState() };
}

test('reports the unpacked size of the toolchain', async () => {
  const { services, storage } = await createFixture();
  services.toolchain.state.manifest = FAKE_MANIFEST;

  const { toolchainBytes } = await storage.measureUsage();

  expect(toolchainBytes).toBe(FAKE_MANIFEST.archives.main.unpackedSizeBytes);
});

test('keeps a target directory that cargo did not create', async () => {
  const { storage, project, readText } = await createFixture({ 'target/notes.txt': 'mine' });

  await storage.deleteBuildOutput(project);

  expect(await readText('target/notes.txt')).toBe('mine');
});

test('refuses to delete the build output of a running program', async () => {
  const { storage, project, startRun } = await createFixture({ 'src/main.rs': ECHO_SOURCE });
  await startRun();

  await expect(storage.deleteBuildOutput(project)).rejects.toThrow('Stop the running');
});

test('lists the run logs until they are deleted', async () => {
  const fixture = await createFixture();
  const { storage } = fixture;
  await fixture.runToEnd();
  expect((await storage.measureUsage()).runLogBytes).toBeGreaterThan(0);

  await Promise.all([storage.deleteRunLogs(), respondToDialog(fixture, 'confirm')]);

  expect((await storage.measureUsage()).runLogBytes).toBe(0);
});

test('keeps installed programs when the dependency cache is cleared', async () => {
  const fixture = await createFixture();
  const { fileSystem } = fixture.services;
  const { cargoHome } = fixture.system.directories;
  for (const path of ['bin/rg', 'git/db/a', 'registry/cache/b']) {
    fileSystem.writeText(`${cargoHome}/${path}`, '');
  }

  await Promise.all([fixture.storage.clearDependencyCache(), respondToDialog(fixture, 'confirm')]);

  expect(fileSystem.listFilePaths(cargoHome)).toEqual([`${cargoHome}/bin/rg`]);
});
