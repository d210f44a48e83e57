import { screen } from '@testing-library/react-native';

import { createBackendServices } from '@tests/support/backend';
import { pressControl, renderApp } from '@tests/support/renderApp';

const GIB = 1024 ** 3;

test('a device with 2 GB of RAM gets a warning with that value, and can continue', async () => {
  const services = await createBackendServices();
  services.device.state.totalMemoryBytes = 2 * GIB;
  await renderApp({ services, isFirstRun: true });

  expect(await screen.findByLabelText('RAM: 2 GB, 3 GB needed')).toBeOnTheScreen();
  expect(screen.getByText(/little RAM/)).toBeOnTheScreen();

  await pressControl('Continue anyway');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('a device that passes reaches Projects without a tap', async () => {
  await renderApp({ isFirstRun: true });

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('About shows the version of the compiler', async () => {
  await renderApp();

  await pressControl('Settings', 'tab');
  await pressControl(/About Peacrab/);

  expect(await screen.findByText('rustc')).toBeOnTheScreen();
  expect(screen.getAllByText(/^1\.\d+\.\d+$/)).not.toEqual([]);
});
