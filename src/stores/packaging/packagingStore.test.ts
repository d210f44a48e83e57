import { createFakeServices } from '@dev/fake/createFakeServices';
import { createPosixError } from '@dev/posixError';
import { pickEmptyDirectory } from '@tests/support/git/transfers';
import { buildPackage, createGuiProject } from '@tests/support/packaging/guiProject';
import { SAMPLE_OPTIONS } from '@tests/support/packaging/sampleApk';
import { createRunDriver } from '@tests/support/runs';
import { respondToDialog, startTestApp } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

async function createFixture() {
  const services = createFakeServices();
  const app = await startTestApp(services);
  const project = await createGuiProject(app);
  const { getState } = app.stores.packaging;
  return {
    ...createRunDriver(app, project),
    services,
    app,
    project,
    getState,
    startPackaging: async () => (await getState().startPackaging(project, 'debug'))!,
    listApkPaths: () =>
      services.fileSystem
        .listFilePaths(app.system.directories.data)
        .filter((path) => path.endsWith('.apk')),
    relaunchApp: async () => {
      await app.dispose();
      return (await startTestApp(services)).stores.packaging.getState();
    },
  };
}

test('a build records an artifact with the size of its file', async () => {
  const { app, project, services } = await createFixture();

  const { artifact, apkPath } = await buildPackage(app, project);

  const { sizeBytes } = (await services.fileSystem.getFileInfo(apkPath))!;
  const { label, packageId, version } = SAMPLE_OPTIONS;
  expect(artifact).toMatchObject({ label, packageId, version, projectId: project.id, sizeBytes });
});

test.each([
  ['debug', 'release', false],
  ['release', 'debug', true],
] as const)(
  'the %s variant overrides the %s profile of the run target',
  async (variant, profile, isRelease) => {
    const { app, project, services } = await createFixture();
    await app.stores.runTargets.getState().updateConfiguration(project.id, { profile });

    await buildPackage(app, project, { variant });

    const compilation = services.process.spawnRecords.find(({ args }) => args.includes('rustc'))!;
    expect(compilation.args.includes('--release')).toBe(isRelease);
  },
);

test('RUSTFLAGS in the run target keeps the Android linker flags', async () => {
  const { app, project, services } = await createFixture();
  const environmentText = 'RUSTFLAGS=-Awarnings';
  await app.stores.runTargets.getState().updateConfiguration(project.id, { environmentText });

  await buildPackage(app, project);

  const compilation = services.process.spawnRecords.find(({ args }) => args.includes('rustc'))!;
  expect(compilation.env.RUSTFLAGS).toMatch(/^-Awarnings .*--no-as-needed/);
});

test('building one version twice keeps both files', async () => {
  const { app, project, listApkPaths } = await createFixture();

  await buildPackage(app, project);
  await buildPackage(app, project);

  expect(listApkPaths()).toHaveLength(2);
});

test('artifacts survive a relaunch', async () => {
  const { app, project, relaunchApp } = await createFixture();
  const { artifact } = await buildPackage(app, project);

  expect((await relaunchApp()).artifacts).toEqual([artifact]);
});

test('a build does not wait for the preview to close', async () => {
  const { services, startRun, startPackaging, waitForRunEnd } = await createFixture();
  await startRun();
  await waitUntil(() => services.packaging.getPreviewRequest() !== undefined);

  const runId = await startPackaging();

  expect((await waitForRunEnd(runId)).state).toBe('succeeded');
});

test('Stop during the signing leaves no APK', async () => {
  const { services, startPackaging, stopRun, waitForRunEnd, listApkPaths } = await createFixture();
  const { digestBytes } = services.packaging;
  jest.spyOn(services.packaging, 'digestBytes').mockImplementation((bytes) => {
    void stopRun(runId);
    return digestBytes(bytes);
  });

  const runId = await startPackaging();

  expect((await waitForRunEnd(runId)).state).toBe('cancelled');
  expect(listApkPaths()).toEqual([]);
});

test('a full disk fails the build with its cause and leaves no APK', async () => {
  const { services, startPackaging, waitForRunEnd, listApkPaths } = await createFixture();
  jest
    .spyOn(services.packaging, 'writeFileAt')
    .mockRejectedValue(createPosixError('ENOSPC', 'demo.apk'));

  const { failure } = await waitForRunEnd(await startPackaging());

  expect(failure?.message).toContain('out of storage');
  expect(listApkPaths()).toEqual([]);
});

test('Save to storage copies the APK under its id, version and variant', async () => {
  const { app, project, services, getState } = await createFixture();
  const { artifact } = await buildPackage(app, project);
  const directory = await pickEmptyDirectory(services);

  await getState().saveArtifact(artifact);

  expect(services.fileSystem.listFilePaths(directory)).toEqual([
    `${directory}/com.example.demo-1.2.3-debug.apk`,
  ]);
});

test.each([
  ['confirm', 0],
  [null, 1],
])('answering %s to Delete leaves %d artifacts', async (response, expectedCount) => {
  const { app, project, getState, listApkPaths, relaunchApp } = await createFixture();
  const { artifact } = await buildPackage(app, project);

  await Promise.all([getState().deleteArtifact(artifact), respondToDialog(app, response)]);

  expect(listApkPaths()).toHaveLength(expectedCount);
  expect((await relaunchApp()).artifacts).toHaveLength(expectedCount);
});

test('deleting the project deletes its artifacts and their records', async () => {
  const { app, project, services, getState, listApkPaths } = await createFixture();
  await buildPackage(app, project);

  await app.stores.projects.getState().deleteProject(project.id);

  await waitUntil(
    async () =>
      !(await services.keyValue.getAllKeys()).some((key) =>
        /^(artifacts|packageOptions)\//.test(key),
      ),
  );
  await waitUntil(() => listApkPaths().length === 0);
  expect(getState().artifacts).toEqual([]);
});
