import { unzipSync } from 'fflate';

import { getProjectDirectory } from '@/lib/appDirectories';
import { decodeUtf8 } from '@/lib/utf8';
import { createFakeServices } from '@dev/fake/createFakeServices';
import { createPosixError } from '@dev/posixError';
import draftRecord from '@tests/fixtures/stored-data/package-details/draft.json';
import records from '@tests/fixtures/stored-data/v1/records.json';
import { buildPackage, createGuiProject, setPickedFile } from '@tests/support/packaging/guiProject';
import { SAMPLE_ICON, SAMPLE_OPTIONS } from '@tests/support/packaging/sampleApk';
import { createRunDriver } from '@tests/support/runs';
import { startTestApp } from '@tests/support/testApp';
import { waitUntil } from '@tests/support/waitUntil';

async function createFixture() {
  const services = createFakeServices();
  const { fileSystem } = services;
  const app = await startTestApp(services);
  const project = await createGuiProject(app);
  const directory = getProjectDirectory(app.system.directories, project);
  await fileSystem.deletePath(`${directory}/assets`);
  const actions = app.stores.packaging.getState();
  const readManifest = async () => decodeUtf8(await fileSystem.readFile(`${directory}/Cargo.toml`));
  const writeText = (path: string, text: string) =>
    fileSystem.writeText(`${directory}/${path}`, text);
  const readZip = async (path: string) => unzipSync(await fileSystem.readFile(path));
  return {
    services,
    app,
    project,
    actions,
    readManifest,
    writeText,
    readZip,
    buildApk: async () => readZip((await buildPackage(app, project)).apkPath),
    addMetadata: async (lines: string) =>
      writeText('Cargo.toml', `${await readManifest()}\n[package.metadata.android]\n${lines}\n`),
    chooseIcon: async (bytes: Uint8Array) => {
      await setPickedFile(services, bytes);
      await actions.chooseIcon(project);
    },
  };
}

test('the values of a build survive a relaunch', async () => {
  const { app, services, project } = await createFixture();
  await buildPackage(app, project, { variant: 'release' });

  await app.dispose();
  const { stores } = await startTestApp(services);

  expect(await stores.packaging.getState().readFormValues(project)).toEqual({
    ...SAMPLE_OPTIONS,
    variant: 'release',
  });
});

test('invalid text stays out of Cargo.toml', async () => {
  const { project, actions, readManifest } = await createFixture();
  const originalText = await readManifest();

  await actions.saveFormValues(project, { ...SAMPLE_OPTIONS, version: '2.' }, ['version']);

  expect(await readManifest()).toBe(originalText);
});

test('a stored draft fills the form', async () => {
  const { services, project, actions } = await createFixture();
  await services.keyValue.setItem(`packageDrafts/${project.id}`, JSON.stringify(draftRecord));

  expect(await actions.readFormValues(project)).toMatchObject(draftRecord.data);
});

test('a migration that fails is repeated when the form opens', async () => {
  const { services, project, actions } = await createFixture();
  const record = records['packageOptions/project2'];
  await services.keyValue.setItem(`packageOptions/${project.id}`, JSON.stringify(record));
  const write = jest
    .spyOn(services.fileSystem, 'writeFileAtomically')
    .mockRejectedValue(createPosixError('ENOSPC', 'Cargo.toml'));
  await actions.migrateStoredOptions(project);
  write.mockRestore();

  expect(await actions.readFormValues(project)).toMatchObject(record.data);
});

test('a migration keeps the details when Cargo.toml has unsaved text', async () => {
  const { app, services, project, actions } = await createFixture();
  const { openFile, dispatchTransaction, flushSession } = app.stores.openFiles.getState();
  const manifestPath = `${getProjectDirectory(app.system.directories, project)}/Cargo.toml`;
  dispatchTransaction((await openFile(manifestPath))!, {
    changes: { from: 0, insert: '# Edit\n' },
  });
  await flushSession();
  const record = records['packageOptions/project2'];
  await services.keyValue.setItem(`packageOptions/${project.id}`, JSON.stringify(record));

  await actions.migrateStoredOptions(project);

  expect(await actions.readFormValues(project)).toMatchObject(record.data);
});

describe('the icon', () => {
  test('is in the APK once it is chosen', async () => {
    const { chooseIcon, buildApk } = await createFixture();
    await chooseIcon(SAMPLE_ICON);

    expect(Object.values(await buildApk())).toContainEqual(SAMPLE_ICON);
  });

  test('stays when the next file is no PNG', async () => {
    const { project, actions, chooseIcon } = await createFixture();
    await chooseIcon(SAMPLE_ICON);

    await expect(chooseIcon(Uint8Array.of(1, 2, 3))).rejects.toThrow('not a PNG image');
    expect(await actions.readIcon(project)).toHaveLength(SAMPLE_ICON.length);
  });

  test('fails a build before it compiles when its file is damaged', async () => {
    const { services, writeText, addMetadata, buildApk } = await createFixture();
    await addMetadata('resources = "android"\napplication.icon = "@drawable/logo"');
    writeText('android/drawable-hdpi/logo.png', 'text');

    await expect(buildApk()).rejects.toThrow('The icon is android/drawable-hdpi/logo.png.');
    expect(services.process.spawnRecords.flatMap(({ args }) => args)).not.toContain('cdylib');
  });
});

describe('assets', () => {
  test('are in the APK, except hidden files', async () => {
    const { writeText, buildApk } = await createFixture();
    for (const name of ['a.txt', 'levels/1.json', '.env']) writeText(`assets/${name}`, name);

    const entryNames = Object.keys(await buildApk()).filter((name) => name.startsWith('assets/'));

    expect(entryNames).toEqual(['assets/a.txt', 'assets/levels/1.json']);
  });

  test('come from the directory that Cargo.toml names', async () => {
    const { writeText, addMetadata, buildApk } = await createFixture();
    await addMetadata('assets = "data"');
    writeText('data/a.txt', 'text');

    expect(decodeUtf8((await buildApk())['assets/a.txt']!)).toBe('text');
  });

  test.each([
    ['../../keys', 'not inside the project'],
    ['/data/keys', 'not inside the project'],
    ['.', 'not inside the project'],
    ['data', 'which is missing'],
  ])('are refused from the directory %s', async (directory, expectedMessage) => {
    const { project, actions, addMetadata } = await createFixture();
    await addMetadata(`assets = "${directory}"`);

    await expect(actions.readAssets(project)).rejects.toThrow(expectedMessage);
  });

  test('reach the preview, with the orientation', async () => {
    const { app, services, project, writeText, addMetadata, readZip } = await createFixture();
    await addMetadata('application.activity.orientation = "portrait"');
    writeText('assets/a.txt', 'text');

    await createRunDriver(app, project).startRun();
    await waitUntil(() => services.packaging.getPreviewRequest() !== undefined);

    const { assetArchivePath, orientationCode } = services.packaging.getPreviewRequest()!;
    expect(Object.keys(await readZip(assetArchivePath!))).toEqual(['assets/a.txt']);
    expect(orientationCode).toBe(1);
  });
});
