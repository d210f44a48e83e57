import { BUILD_TOOLS_PATH, BUILD_TOOLS_REQUEST_PATH } from '@/lib/runtime/buildTools';
import { createFakeServices, type FakeServices } from '@dev/fake/createFakeServices';
import { FAKE_MANIFEST, FAKE_ROOT_DIRECTORY } from '@dev/fake/fakeToolchainService';
import { createPosixError } from '@dev/posixError';
import { createRunDriver, ECHO_SOURCE } from '@tests/support/runs';
import { respondToDialog, createTestProject, startTestApp } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

const TOOLS_DIRECTORY = `${FAKE_ROOT_DIRECTORY}/${BUILD_TOOLS_PATH}`;
const REQUEST_PATH = `${FAKE_ROOT_DIRECTORY}/${BUILD_TOOLS_REQUEST_PATH}`;
const TOOL_PATHS = [`${TOOLS_DIRECTORY}/usr/bin/cmake`, `${TOOLS_DIRECTORY}/usr/bin/perl`];

async function launchApp(services: FakeServices) {
  const app = await startTestApp(services);
  const { fileSystem, toolchain } = services;
  const setup = app.stores.setup.getState();
  if (setup.isInstallationPending) await setup.startSetup();
  return {
    ...app,
    ...app.stores.buildTools.getState(),
    dispose: app.dispose,
    services,
    getPhase: () => app.stores.buildTools.getState().phase,
    removeTools: app.stores.storage.getState().removeBuildTools,
    /** Includes the files of a partial extraction. */
    listToolPaths: () =>
      fileSystem.listFilePaths('/data').filter((path) => path.includes(`${BUILD_TOOLS_PATH}/`)),
    interceptExtraction(onFirstFile: () => Promise<void>) {
      jest.spyOn(toolchain.state, 'onFileExtracted').mockImplementationOnce(onFirstFile);
    },
    /** Resolves when the requesting process would continue. */
    async requestTools() {
      toolchain.requestBuildTools();
      await waitUntil(() => !fileSystem.hasPath(REQUEST_PATH));
    },
  };
}

function createFixture() {
  const services = createFakeServices();
  services.toolchain.state.manifest = FAKE_MANIFEST;
  return launchApp(services);
}

async function createFailedFixture() {
  const fixture = await createFixture();
  fixture.interceptExtraction(() => Promise.reject(createPosixError('ENOSPC', TOOLS_DIRECTORY)));
  await fixture.requestTools();
  return fixture;
}

test('setup leaves the build tools packed', async () => {
  expect((await createFixture()).listToolPaths()).toEqual([]);
});

test('a request ends when the tools are unpacked', async () => {
  const fixture = await createFixture();

  await fixture.requestTools();

  expect(fixture.listToolPaths()).toEqual(TOOL_PATHS);
});

test('reports the progress', async () => {
  const fixture = await createFixture();
  const phases: unknown[] = [];
  fixture.stores.buildTools.subscribe(({ phase }) => phases.push(phase));

  await fixture.requestTools();

  const unpackingPhases = [0, 0.5, 1].map((fraction) => ({ name: 'unpacking', fraction }));
  expect(phases).toEqual([...unpackingPhases, { name: 'idle' }]);
});

test('extracts once for concurrent and later requests', async () => {
  const fixture = await createFixture();
  const extractArchive = jest.spyOn(fixture.services.toolchain, 'extractArchive');

  await Promise.all([fixture.unpackTools(), fixture.requestTools()]);
  await fixture.requestTools();

  expect(extractArchive).toHaveBeenCalledTimes(1);
});

test('a full disk ends the request, leaves no file and is explained', async () => {
  const fixture = await createFailedFixture();

  expect(fixture.listToolPaths()).toEqual([]);
  expect(fixture.getPhase()).toHaveProperty('message', expect.stringContaining('out of storage'));
});

test('states the storage that the tools need', async () => {
  const fixture = await createFixture();
  fixture.services.device.state.freeStorageBytes = 1_000_000;

  await fixture.requestTools();

  expect(fixture.getPhase()).toHaveProperty('message', expect.stringMatching(/need 2\d\d MB/));
});

test('cancelling ends the request and leaves no file', async () => {
  const fixture = await createFixture();
  fixture.interceptExtraction(() => Promise.resolve().then(fixture.cancelUnpacking));

  await fixture.requestTools();

  expect(fixture.listToolPaths()).toEqual([]);
  expect(fixture.getPhase()).toEqual({ name: 'failed', message: 'Unpacking was stopped.' });
});

test('cancelling works before the extraction has begun', async () => {
  const fixture = await createFixture();

  const unpacking = fixture.unpackTools();
  fixture.cancelUnpacking();
  await unpacking;

  expect(fixture.listToolPaths()).toEqual([]);
});

test('refuses requests while a failure is shown', async () => {
  const fixture = await createFailedFixture();

  await fixture.requestTools();

  expect(fixture.listToolPaths()).toEqual([]);
});

test('serves requests again when the failure is dismissed', async () => {
  const fixture = await createFailedFixture();

  fixture.dismissFailure();
  await fixture.requestTools();

  expect(fixture.listToolPaths()).toEqual(TOOL_PATHS);
});

test('the next launch starts an interrupted extraction over', async () => {
  const fixture = await createFixture();
  await new Promise<void>((resolve) => {
    fixture.interceptExtraction(() => new Promise(() => resolve()));
    fixture.services.toolchain.requestBuildTools();
  });
  expect(fixture.services.fileSystem.hasPath(TOOLS_DIRECTORY)).toBe(false);

  await launchApp(fixture.services);
  await waitUntil(() => !fixture.services.fileSystem.hasPath(REQUEST_PATH));

  expect(fixture.listToolPaths()).toEqual(TOOL_PATHS);
});

test('an update that changes only the build tools removes the old ones', async () => {
  const fixture = await createFixture();
  await fixture.requestTools();
  await fixture.dispose();
  const buildTools = { ...FAKE_MANIFEST.archives.buildTools, sha256: 'e'.repeat(64) };
  const archives = { ...FAKE_MANIFEST.archives, buildTools };
  fixture.services.toolchain.state.manifest = { ...FAKE_MANIFEST, archives };

  await launchApp(fixture.services);

  expect(fixture.listToolPaths()).toEqual([]);
});

test('serves requests after the toolchain is reinstalled', async () => {
  const fixture = await createFixture();
  const setup = fixture.stores.setup.getState();
  await Promise.all([setup.reinstallToolchain(), respondToDialog(fixture, 'confirm')]);
  await setup.startSetup();

  await fixture.requestTools();

  expect(fixture.listToolPaths()).toEqual(TOOL_PATHS);
});

test('a removal that fails midway leaves no part of the tools in use', async () => {
  const fixture = await createFixture();
  await fixture.requestTools();
  jest.spyOn(fixture.services.fileSystem, 'deletePath').mockRejectedValueOnce(new Error('EIO'));

  await expect(fixture.removeTools()).rejects.toThrow('EIO');

  expect(fixture.services.fileSystem.hasPath(TOOLS_DIRECTORY)).toBe(false);
});

test('refuses to remove the tools while a project runs', async () => {
  const fixture = await createFixture();
  const { project } = await createTestProject(fixture, 'hello', { 'src/main.rs': ECHO_SOURCE });
  await createRunDriver(fixture, project).startRun();

  await expect(fixture.removeTools()).rejects.toThrow('Stop the running');
});
