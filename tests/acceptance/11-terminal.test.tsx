import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/renderApp';
import { createTestProject } from '../support/testApp';
import { typeText } from '../support/TestKeyboardInput';

test('check 11: cargo build streams its output and returns the prompt with status 0', async () => {
  await renderApp({ prepareApp: createTestProject });
  await pressControl('Terminal', 'tab');
  await screen.findByText('hello $');

  typeText('cargo build\n');
  expect(await screen.findByText(/Compiling hello/)).toBeOnTheScreen();
  await screen.findByText('hello $');
  typeText('echo status $?\n');

  expect(await screen.findByText('status 0')).toBeOnTheScreen();
});
