import { open as openApk } from '@devicefarmer/adbkit-apkreader';
import { screen, waitFor } from '@testing-library/react-native';

import { createGuiProject, TEMPLATE_BUILD_TIMEOUT_MS } from '../support/packaging/guiProject';
import { fillField, pressControl, renderApp } from '../support/renderApp';

async function submitPackageForm(packageId: string) {
  const app = await renderApp({ prepareApp: createGuiProject });
  await pressControl('Actions for demo');
  await pressControl('Build & Package', 'menuitem');
  await fillField('Package id', packageId);
  await pressControl('Build package');
  return app;
}

test(
  'check 9: a debug package is listed, and the share sheet opens with it',
  async () => {
    const { documents, fileSystem } = (await submitPackageForm('com.example.demo')).services;

    await screen.findByLabelText(
      /^Sign, done$|, failed$/,
      {},
      { timeout: TEMPLATE_BUILD_TIMEOUT_MS, interval: 500 },
    );
    await pressControl('Share');

    await waitFor(() => expect(documents.state.sharedFiles).toHaveLength(1));
    const { path, mimeType } = documents.state.sharedFiles[0]!;
    const apk = await openApk(Buffer.from(await fileSystem.readFile(path)));
    expect(mimeType).toBe('application/vnd.android.package-archive');
    expect(await apk.readManifest()).toMatchObject({
      package: 'com.example.demo',
      application: { debuggable: true },
    });
  },
  TEMPLATE_BUILD_TIMEOUT_MS,
);

test('check 9: the package id Demo is rejected', async () => {
  const { stores } = await submitPackageForm('Demo');

  expect(await screen.findByText(/lowercase words joined by dots/)).toBeOnTheScreen();
  expect(stores.builds.getState().runs).toEqual({});
});
