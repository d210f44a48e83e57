import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, Keyboard } from 'react-native';

import { createFakeServices } from '@dev/fake/createFakeServices';
import { pickEmptyDirectory } from '@tests/support/git/transfers';
import {
  buildPackage,
  createGuiProject,
  getOnlyFilePath,
  setPickedFile,
} from '@tests/support/packaging/guiProject';
import { SAMPLE_ICON } from '@tests/support/packaging/sampleApk';
import { fillField, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestProject } from '@tests/support/testApp';

async function openPackageForm() {
  await screen.findByRole('tab', { name: 'Projects' });
  act(() => router.navigate('/package'));
}

async function renderPackageForm() {
  const app = await renderApp({ prepareApp: createGuiProject });
  await openPackageForm();
  return app;
}

async function submitBackupDialog(password: string, repeatedPassword: string) {
  await pressControl('Settings', 'tab');
  await pressControl('Back up release key');
  await fillField('Password', password);
  await fillField('Repeat password', repeatedPassword);
  await pressControl('Save');
}

test('New Project creates the chosen template, and opens the file to start in', async () => {
  await renderApp({ services: createFakeServices() });

  await pressControl('New');
  await fillField('Project name', 'demo');
  await pressControl('GUI', 'radio');
  await pressControl('Slint', 'radio');
  await pressControl('Create');

  expect(await screen.findByRole('tab', { name: /scoreboard\.slint/ })).toBeSelected();
});

test('choosing the kind GUI closes the keyboard, which would cover the templates', async () => {
  await renderApp({ services: createFakeServices() });
  await pressControl('New');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressControl('GUI', 'radio');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a binary project cannot be packaged', async () => {
  await renderApp({ prepareApp: createTestProject });

  await openPackageForm();

  expect(await screen.findByText('Only GUI projects can be packaged')).toBeOnTheScreen();
});

test('the form keeps its values after leaving without a build', async () => {
  await renderPackageForm();
  await fillField('Version', '2.5.0');

  await pressControl('Back');
  await openPackageForm();

  expect(await screen.findByLabelText('Version')).toHaveDisplayValue('2.5.0');
});

test('leaving with one invalid field keeps every edit', async () => {
  await renderPackageForm();
  await fillField('App label', 'Sketch');
  await fillField('Version', '2.');

  await pressControl('Back');
  await openPackageForm();

  expect(await screen.findByLabelText('App label')).toHaveDisplayValue('Sketch');
  expect(screen.getByLabelText('Version')).toHaveDisplayValue('2.');
});

test('the form saves its edits when the app leaves the foreground', async () => {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  const { stores, fixture: project } = await renderPackageForm();
  await fillField('Version', '2.5.0');

  act(() => {
    for (const [, listener] of addAppStateListener.mock.calls) listener('background');
  });

  expect(await stores.packaging.getState().readFormValues(project)).toMatchObject({
    version: '2.5.0',
  });
});

test('More options saves the orientation and the permissions', async () => {
  const { stores, fixture: project } = await renderPackageForm();

  await pressControl('More options');
  await pressControl('Landscape', 'radio');
  await pressControl('Internet', 'checkbox');
  await pressControl('Camera', 'checkbox');
  await pressControl('Build package');

  await screen.findByLabelText('Sign, done');
  expect(await stores.packaging.getState().readFormValues(project)).toMatchObject({
    orientation: 'sensorLandscape',
    permissions: ['android.permission.CAMERA'],
  });
});

test('a chosen icon is shown until it is removed', async () => {
  const { services } = await renderPackageForm();
  await setPickedFile(services, SAMPLE_ICON);

  await pressControl('Choose icon');
  await screen.findByLabelText('App icon');
  await pressControl('Remove icon');

  await waitFor(() => expect(screen.queryByLabelText('App icon')).not.toBeOnTheScreen());
});

test('a failed build marks its step and shows the cause', async () => {
  const { services } = await renderPackageForm();
  jest.spyOn(services.packaging, 'writeFileAt').mockRejectedValue({ code: 'ENOSPC' });

  await pressControl('Build package');

  expect(await screen.findByLabelText('Assemble, failed')).toBeOnTheScreen();
  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

test('Stop cancels a build that waits for another', async () => {
  const { system } = await renderPackageForm();
  await system.cargoScheduler.acquireLease({ projectId: null, priority: 'user', cause: 'a build' });

  await pressControl('Build package');
  await screen.findByText('Waiting for another build to end.');
  await pressControl('Stop');

  expect(await screen.findByLabelText('Compile, stopped')).toBeOnTheScreen();
});

test('Install hands an earlier package to the system installer', async () => {
  const { services, fixture } = await renderApp({
    prepareApp: async (app) => buildPackage(app, await createGuiProject(app)),
  });
  await openPackageForm();

  await pressControl('Packages (1)');
  await pressControl('Install');

  await waitFor(() =>
    expect(services.documents.state.installedPackagePaths).toEqual([fixture.apkPath]),
  );
});

test('a key backup needs the same password twice', async () => {
  await renderApp();

  await submitBackupDialog('correct horse', 'correct house');

  expect(await screen.findByText('The two passwords differ.')).toBeOnTheScreen();
});

test('Settings restores the backup that it saved', async () => {
  const { services, stores } = await renderApp();
  const directory = await pickEmptyDirectory(services);
  await submitBackupDialog('correct horse', 'correct horse');
  await waitFor(() => expect(screen.queryByLabelText('Repeat password')).not.toBeOnTheScreen());

  services.documents.state.pickedPath = await getOnlyFilePath(services, directory);
  await pressControl('Restore release key');
  await fillField('Password', 'correct horse');
  await pressControl('Restore');

  await waitFor(() =>
    expect(stores.feedback.getState().toast?.message).toBe('Release key restored'),
  );
});
