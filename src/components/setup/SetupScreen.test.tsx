import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import type { AppRuntime } from '@/stores/startApp';
import { createFakeServices } from '@dev/fake/createFakeServices';
import { FAKE_MANIFEST, FAKE_ROOT_DIRECTORY } from '@dev/fake/fakeToolchainService';
import { pressControl, renderApp } from '@tests/support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function createPhone() {
  const services = createFakeServices();
  services.toolchain.state.manifest = FAKE_MANIFEST;
  return services;
}

async function openAboutAfterSetup() {
  const services = createPhone();
  const prepareApp = ({ stores }: AppRuntime) => stores.setup.getState().startSetup();
  await renderApp({ services, prepareApp });
  await pressControl('Settings', 'tab');
  await pressControl(/About Peacrab/);
  return services;
}

test('shows a progress bar during the extraction', async () => {
  const services = createPhone();
  services.toolchain.state.onFileExtracted = () => new Promise(jest.fn());

  await renderApp({ services, isFirstRun: true });
  await screen.findByText('Unpacking the Rust tools…');

  expect(screen.getByLabelText('Setup progress')).toHaveAccessibilityValue({ now: 23 });
});

test("copies the tool's output when the test program fails", async () => {
  const services = createPhone();
  services.process.programs.set('cargo', ({ writeStderr }) => {
    writeStderr('Bad system call\n');
    return 159;
  });
  await renderApp({ services, isFirstRun: true });

  await pressControl('Copy details');
  await screen.findByText('Details copied');

  expect(setStringAsync).toHaveBeenCalledWith(
    expect.stringContaining('cargo run exited with code 159. Bad system call'),
  );
});

test('a failed update does not lock the user out of Projects', async () => {
  const services = createPhone();
  services.device.state.freeStorageBytes = 0;
  await renderApp({ services });

  await pressControl('Continue without the tools');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('About shows the copyright notice of an installed package', async () => {
  await openAboutAfterSetup();

  await pressControl(/Tool licenses/);
  await pressControl(/LGPL-2.1/);

  expect(await screen.findByText(/Linus Torvalds/)).toBeOnTheScreen();
});

test('Reinstall restores a deleted tool and returns to the app', async () => {
  const services = await openAboutAfterSetup();
  await services.fileSystem.deletePath(`${FAKE_ROOT_DIRECTORY}/usr/bin`);

  await pressControl('Reinstall tools');
  await pressControl('Reinstall');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(services.fileSystem.hasPath(`${FAKE_ROOT_DIRECTORY}/usr/bin/cargo`)).toBe(true);
});

test('About opens the app’s Android settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openAboutAfterSetup();

  await pressControl(/Android settings/);

  expect(openSettings).toHaveBeenCalledTimes(1);
});
