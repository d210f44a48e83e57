import { act, render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { fillField, pressControl, renderApp } from '@tests/support/renderApp';

import * as AboutSection from '../about/AboutSection';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { ErrorBoundary } from './ErrorBoundary';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

function throwInjectedError(): never {
  throw new Error('planted');
}

/** React logs each error that a boundary catches. */
function silenceConsoleErrors() {
  jest.spyOn(console, 'error').mockImplementation();
}

async function renderFailingSettings() {
  silenceConsoleErrors();
  jest.spyOn(AboutSection, 'AboutSection').mockImplementation(throwInjectedError);
  const app = await renderApp();
  await pressControl('Settings', 'tab');
  await screen.findByText(/Simulated phone.*planted/s);
  return app;
}

async function renderUncaughtError() {
  const { services } = await renderApp();
  act(() => services.device.emitUncaughtError(new Error('planted')));
}

afterEach(() => jest.restoreAllMocks());

test('Continue after an uncaught error returns to the form as it was', async () => {
  const { services } = await renderApp();
  await pressControl('New');
  await fillField('Project name', 'typed');

  act(() => services.device.emitUncaughtError(new Error('planted')));
  await pressControl('Continue');

  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('typed');
});

test('Copy report copies the error', async () => {
  await renderUncaughtError();

  await pressControl('Copy report');

  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining('Error: planted'));
});

test('About has the last error after Continue', async () => {
  await renderUncaughtError();
  await pressControl('Continue');

  await pressControl('Settings', 'tab');
  await pressControl(/About Peacrab/);
  await pressControl('Last error');

  expect(await screen.findByText(/Error: planted/)).toBeOnTheScreen();
});

test('a render error is recorded', async () => {
  const { stores } = await renderFailingSettings();

  expect((await stores.errors.getState().readLastReport())?.text).toContain('Error: planted');
});

test('Continue leaves a screen that fails on every render', async () => {
  await renderFailingSettings();

  await pressControl('Continue');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('the boundary around the routes renders its children again on retry', async () => {
  silenceConsoleErrors();
  let isFailing = true;
  const Child = () => (isFailing ? throwInjectedError() : <Text>Recovered</Text>);
  render(
    <ErrorBoundary renderFallback={(_error, retry) => <Button label="Retry" onPress={retry} />}>
      <Child />
    </ErrorBoundary>,
  );

  isFailing = false;
  await pressControl('Retry');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
