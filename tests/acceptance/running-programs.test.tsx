import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressControl, renderApp } from '../support/renderApp';
import { ECHO_SOURCE } from '../support/runs';
import { createTestProject } from '../support/testApp';

async function startWaitingProgram() {
  await renderApp({
    prepareApp: (app) => createTestProject(app, 'hello', { 'src/main.rs': ECHO_SOURCE }),
  });
  await pressControl('Editor', 'tab');
  await pressControl('Run');
  await screen.findByText('Please input your guess.');
}

test('turns Run into Restart until Stop in the Editor’s status row', async () => {
  await startWaitingProgram();
  await pressControl('Hide output panel');
  await screen.findByRole('button', { name: 'Restart' });

  await pressControl('Stop');

  expect(await screen.findByRole('button', { name: 'Run' })).toBeOnTheScreen();
});

test('shows as Running in Projects', async () => {
  await startWaitingProgram();

  await pressControl('Projects', 'tab');

  expect(await screen.findByLabelText('hello, Binary, Running')).toBeOnTheScreen();
});

test('has a row under the output of a later build, which leads back to its own', async () => {
  await startWaitingProgram();
  await pressControl('Cargo commands');
  await pressControl('Build', 'menuitem');
  await screen.findByText('Success');

  await pressControl('Running cargo run', 'link');

  expect(await screen.findByText('Please input your guess.')).toBeOnTheScreen();
});

test('a link does not start a build', async () => {
  const { stores } = await renderApp({ prepareApp: createTestProject });
  await screen.findByRole('button', { name: /^hello,/ });

  act(() => router.navigate('/run'));

  await screen.findByRole('button', { name: 'Back' });
  expect(stores.builds.getState().runs).toEqual({});
});
