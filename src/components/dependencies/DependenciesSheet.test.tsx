import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { createFakeServices } from '@dev/fake/createFakeServices';
import { runFakeCargo } from '@dev/fake/programs/cargo';
import { fillField, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestProject } from '@tests/support/testApp';

async function openSheet(services = createFakeServices()) {
  const app = await renderApp({ services, prepareApp: (app) => createTestProject(app, 'hello') });
  await pressControl('Editor', 'tab');
  await pressControl('More commands');
  await pressControl('Dependencies', 'menuitem');
  return app.fixture;
}

/** Adds a crate with a cargo that waits until the returned function makes it fail. */
async function startStalledAddition() {
  let failAddition = noop;
  const exitCode = new Promise<number>((resolve) => (failAddition = () => resolve(101)));
  const services = createFakeServices();
  services.process.programs.set('cargo', (context) =>
    context.args[0] === 'add' ? exitCode : runFakeCargo(context),
  );
  await openSheet(services);
  await fillField('Add a crate', 'greeting@1');
  await pressControl('Add');
  await screen.findByRole('button', { name: 'Cancel' });
  return failAddition;
}

test('Cancel keeps the name, and shows no error', async () => {
  await startStalledAddition();

  await pressControl('Cancel');

  await screen.findByRole('button', { name: 'Add', disabled: false });
  expect(screen.getByLabelText('Add a crate')).toHaveDisplayValue('greeting@1');
  expect(screen.queryByText(/Cancel/)).not.toBeOnTheScreen();
});

test('reports an addition that fails after the sheet was closed', async () => {
  const failAddition = await startStalledAddition();
  await pressControl('Close');

  failAddition();

  expect(await screen.findByText(/Cannot add greeting/)).toBeOnTheScreen();
});

test('a crate that is found by its purpose is added with the checked features', async () => {
  const { readText } = await openSheet();

  await fillField('Add a crate', 'random numbers');
  await pressControl(/^rand, /);
  await pressControl('derive', 'checkbox');
  await pressControl('Add');

  await screen.findByRole('button', { name: 'Remove rand' });
  expect(await readText('Cargo.toml')).toMatch(/rand.*features = \["derive"\]/);
});

test('says so when no crate on the phone has the words', async () => {
  await openSheet();

  await fillField('Add a crate', 'knitting patterns');

  expect(await screen.findByText('No downloaded or common crate matches.')).toBeOnTheScreen();
});

test('crates.io is searched only on request', async () => {
  const services = createFakeServices();
  await openSheet(services);
  await fillField('Add a crate', 'json');
  await screen.findByRole('button', { name: /^serde_json, / });

  await fillField('Add a crate', 'yaml');
  await pressControl('Search crates.io');

  await screen.findByRole('heading', { name: 'crates.io' });
  const searches = services.process.spawnRecords.filter(({ args }) => args[0] === 'search');
  expect(searches.map(({ args }) => args.at(-1))).toEqual(['yaml']);
});
