import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createFakeServices } from '@dev/fake/createFakeServices';

import { pickEmptyDirectory } from '../support/git/transfers';
import { buildPackage, createGuiProject, getOnlyFilePath } from '../support/packaging/guiProject';
import { verifyApkSignature } from '../support/packaging/inspectApk';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { startTestApp } from '../support/testApp';

const PASSWORD = 'correct horse';

/** Only the compiler is fake: the keys, the APK and the verifier are real. */
async function startDevice() {
  const services = createFakeServices();
  const app = await startTestApp(services);
  const project = await createGuiProject(app);

  async function buildRelease(version: string) {
    const { apkPath } = await buildPackage(app, project, { version, variant: 'release' });
    const copyPath = join(await createTemporaryDirectory(), 'release.apk');
    await writeFile(copyPath, await services.fileSystem.readFile(apkPath));
    return verifyApkSignature(copyPath);
  }

  return { ...app.stores.packaging.getState(), services, buildRelease };
}

test('two releases are signed by the same certificate', async () => {
  const device = await startDevice();

  const firstRelease = await device.buildRelease('1.0.0');
  const secondRelease = await device.buildRelease('1.0.1');

  expect(secondRelease.certificateHex).toBe(firstRelease.certificateHex);
});

test('a release on another device has the same certificate after backup and restore', async () => {
  const [oldDevice, newDevice] = [await startDevice(), await startDevice()];
  const firstRelease = await oldDevice.buildRelease('1.0.0');
  const directory = await pickEmptyDirectory(oldDevice.services);
  await oldDevice.backUpReleaseKey(PASSWORD);
  const backup = await oldDevice.services.fileSystem.readFile(
    await getOnlyFilePath(oldDevice.services, directory),
  );

  await newDevice.restoreReleaseKey(backup, PASSWORD);

  expect((await newDevice.buildRelease('1.0.1')).certificateHex).toBe(firstRelease.certificateHex);
});
