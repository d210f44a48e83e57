import { createSigningKeys } from '@/api/packaging/SigningKeys';
import { createFakeServices } from '@dev/fake/createFakeServices';
import { pickEmptyDirectory } from '@tests/support/git/transfers';
import {
  buildPackage,
  createGuiProject,
  getOnlyFilePath,
} from '@tests/support/packaging/guiProject';
import { createRunDriver } from '@tests/support/runs';
import { respondToDialog, startTestApp } from '@tests/support/testApp';

const PASSWORD = 'correct horse';

async function startDevice() {
  const services = createFakeServices();
  const app = await startTestApp(services);
  const { backUpReleaseKey, restoreReleaseKey } = app.stores.packaging.getState();
  return {
    services,
    app,
    restoreReleaseKey,
    getReleaseKey: () => createSigningKeys(app.system).getKey('release'),
    createBackup: async () => {
      const directory = await pickEmptyDirectory(services);
      await backUpReleaseKey(PASSWORD);
      return services.fileSystem.readFile(await getOnlyFilePath(services, directory));
    },
  };
}

test('a wrong password restores nothing', async () => {
  const backup = await (await startDevice()).createBackup();
  const device = await startDevice();

  await expect(device.restoreReleaseKey(backup, 'wrong password')).rejects.toThrow(
    'The password is wrong',
  );
});

test('restoring the current key asks nothing', async () => {
  const device = await startDevice();

  await device.restoreReleaseKey(await device.createBackup(), PASSWORD);

  expect(device.app.stores.feedback.getState().toast?.message).toBe('Release key restored');
});

test('a different key is replaced after confirmation', async () => {
  const [oldDevice, device] = [await startDevice(), await startDevice()];
  const backup = await oldDevice.createBackup();
  await device.getReleaseKey();

  await Promise.all([
    device.restoreReleaseKey(backup, PASSWORD),
    respondToDialog(device.app, 'confirm'),
  ]);

  expect(await device.getReleaseKey()).toEqual(await oldDevice.getReleaseKey());
});

test('a different key is kept when the user cancels', async () => {
  const backup = await (await startDevice()).createBackup();
  const device = await startDevice();
  const key = await device.getReleaseKey();

  await Promise.all([
    device.restoreReleaseKey(backup, PASSWORD),
    respondToDialog(device.app, null),
  ]);

  expect(await device.getReleaseKey()).toEqual(key);
});

test('the backups of two keys have different file names', async () => {
  const backupPaths = [];
  for (const { services, createBackup } of [await startDevice(), await startDevice()]) {
    await createBackup();
    backupPaths.push(...services.fileSystem.listFilePaths(services.documents.storageDirectory));
  }

  expect(new Set(backupPaths).size).toBe(2);
});

describe('a release build with an unreadable key', () => {
  async function startRelease(response: string | null) {
    const { app, services } = await startDevice();
    const keyDirectory = `${app.system.directories.data}/keys`;
    const { writeText, readText, listFilePaths } = services.fileSystem;
    writeText(`${keyDirectory}/release.p12`, 'damaged');
    const project = await createGuiProject(app);
    const [runId] = await Promise.all([
      app.stores.packaging.getState().startPackaging(project, 'release'),
      respondToDialog(app, response),
    ]);
    const { waitForRunEnd } = createRunDriver(app, project);
    return { runId, waitForRunEnd, keyFileTexts: listFilePaths(keyDirectory).map(readText) };
  }

  test('does not start when the user declines a new key', async () => {
    expect(await startRelease(null)).toMatchObject({ runId: null, keyFileTexts: ['damaged'] });
  });

  test('succeeds with a new key, and keeps the unreadable file', async () => {
    const { runId, waitForRunEnd, keyFileTexts } = await startRelease('confirm');

    expect((await waitForRunEnd(runId)).state).toBe('succeeded');
    expect(keyFileTexts).toContain('damaged');
  });
});

test('no key or password reaches an argument, the environment, a log or another file', async () => {
  const { app, services, createBackup, getReleaseKey } = await startDevice();
  await createBackup();
  await buildPackage(app, await createGuiProject(app), { variant: 'release' });

  const privateKey = Buffer.from((await getReleaseKey()).privateKey);
  const secrets = [
    PASSWORD,
    await services.packaging.getKeyStorePassword(),
    privateKey.toString('base64'),
    privateKey.toString('hex'),
    privateKey.join(','),
  ];
  const fileTexts = services.fileSystem
    .listFilePaths(app.system.directories.data)
    .map(services.fileSystem.readText);
  const exposedText = [JSON.stringify(services.process.spawnRecords), ...fileTexts].join('\n');

  expect(secrets.filter((secret) => exposedText.includes(secret))).toEqual([]);
});
