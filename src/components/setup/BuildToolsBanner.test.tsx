import { screen } from '@testing-library/react-native';

import type { AppRuntime } from '@/stores/startApp';
import { createFakeServices } from '@dev/fake/createFakeServices';
import { FAKE_MANIFEST } from '@dev/fake/fakeToolchainService';
import { pressControl, renderApp } from '@tests/support/renderApp';

async function openSettingsAfterSetup() {
  const services = createFakeServices();
  services.toolchain.state.manifest = FAKE_MANIFEST;
  const prepareApp = ({ stores }: AppRuntime) => stores.setup.getState().startSetup();
  await renderApp({ services, prepareApp });
  await pressControl('Settings', 'tab');
  return services;
}

test('shows a progress bar when a process asks for the tools', async () => {
  const { toolchain } = await openSettingsAfterSetup();
  toolchain.state.onFileExtracted = () => new Promise(jest.fn());

  toolchain.requestBuildTools();

  expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();
});

test('Retry unpacks the tools after a failure', async () => {
  const { toolchain } = await openSettingsAfterSetup();
  jest.spyOn(toolchain.state, 'onFileExtracted').mockRejectedValueOnce(new Error('EIO'));
  await pressControl('Unpack extra build tools');

  await pressControl('Retry unpacking');

  expect(await screen.findByLabelText('Remove extra build tools')).toBeOnTheScreen();
});

test('Storage removes the tools', async () => {
  await openSettingsAfterSetup();
  await pressControl('Unpack extra build tools');

  await pressControl('Remove extra build tools');

  expect(await screen.findByText(/^Unpacked when needed/)).toBeOnTheScreen();
});
