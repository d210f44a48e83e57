import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { createFakeServices } from '@dev/fake/createFakeServices';
import { runFakeCargo } from '@dev/fake/programs/cargo';
import { fillField, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestProject } from '@tests/support/testApp';

/** Adds a crate with a cargo that waits until the returned function makes it fail. */
async function startStalledAddition() {
  let failAddition = noop;
  const exitCode = new Promise<number>((resolve) => (failAddition = () => resolve(101)));
  const services = createFakeServices();
  services.process.programs.set('cargo', (context) =>
    context.args[0] === 'add' ? exitCode : runFakeCargo(context),
  );
  await renderApp({ services, prepareApp: (app) => createTestProject(app, 'hello') });
  await pressControl('Editor', 'tab');
  await pressControl('More commands');
  await pressControl('Dependencies', 'menuitem');
  await fillField('Add a crate', 'greeting');
  await pressControl('Add');
  await screen.findByRole('button', { name: 'Cancel' });
  return failAddition;
}

test('Cancel keeps the name, and shows no error', async () => {
  await startStalledAddition();

  await pressControl('Cancel');

  await screen.findByRole('button', { name: 'Add', disabled: false });
  expect(screen.getByLabelText('Add a crate')).toHaveDisplayValue('greeting');
  expect(screen.queryByText(/Cancel/)).not.toBeOnTheScreen();
});

test('reports an addition that fails after the sheet was closed', async () => {
  const failAddition = await startStalledAddition();
  await pressControl('Close');

  failAddition();

  expect(await screen.findByText(/Cannot add greeting/)).toBeOnTheScreen();
});
