import { act, screen } from '@testing-library/react-native';

import { AREA_SOURCE } from '@tests/support/debugFixture';
import { pressControl, renderApp } from '@tests/support/renderApp';
import { createTestProject } from '@tests/support/testApp';

async function openTrace() {
  const app = await renderApp({
    prepareApp: (runtime) => createTestProject(runtime, 'hello', { 'src/main.rs': AREA_SOURCE }),
  });
  await pressControl('Editor', 'tab');
  act(() => app.stores.commands.getState().runCommand('trace'));
  await screen.findByLabelText(/^Step 1 of/);
  return app;
}

test('a closed trace reopens at the same step', async () => {
  await openTrace();
  await pressControl('Next step');

  await pressControl('Close trace');
  await pressControl('Show trace');

  expect(await screen.findByLabelText(/^Step 2 of/)).toBeOnTheScreen();
});

test('the next run removes the mark of the traced line', async () => {
  const { stores } = await openTrace();
  await screen.findByLabelText('Current line');

  act(() => stores.commands.getState().runCommand('runProgram'));

  await screen.findByText(/^area/);
  expect(screen.queryByLabelText('Current line')).toBeNull();
});
