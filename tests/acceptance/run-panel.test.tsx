import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { selectActiveFile } from '@/stores/openFiles/selectors';

import { pressControl, renderApp } from '../support/renderApp';
import { createTestProject } from '../support/testApp';

const TESTS_SOURCE = `fn main() {}
#[test]
fn passes() {}
#[test]
fn fails() {
    panic!("wrong sum");
}
`;

async function openProject(files: Record<string, string> = {}) {
  const app = await renderApp({
    prepareApp: (runtime) => createTestProject(runtime, 'hello', files),
  });
  await pressControl('Editor', 'tab');
  return app;
}

async function chooseFromRunMenu(label: string) {
  await pressControl('Choose what to run');
  await pressControl(label, 'menuitem');
}

test('hides cargo’s progress once the program has started, until it is asked for', async () => {
  await openProject();
  await pressControl('Run');
  await screen.findByText('Hello, world!');
  expect(screen.queryByText('Compiling')).not.toBeOnTheScreen();

  await pressControl('Cargo output');

  expect(await screen.findByText('Compiling')).toBeOnTheScreen();
});

test('expands to the Run Output screen', async () => {
  await openProject();
  await pressControl('Run');

  await pressControl('Expand output');

  await screen.findByRole('heading', { name: 'Run Output' });
  expect(await screen.findByText('Hello, world!')).toBeOnTheScreen();
});

test('runs with no file open', async () => {
  await openProject();
  await pressControl('Close main.rs');
  await screen.findByText('No file open');

  await pressControl('Run');

  expect(await screen.findByText('Hello, world!')).toBeOnTheScreen();
});

test('runs a target from Run’s menu', async () => {
  await openProject({ 'examples/demo.rs': 'fn main() { println!("From the example"); }' });

  await chooseFromRunMenu('Run example demo');

  expect(await screen.findByText('From the example')).toBeOnTheScreen();
});

test('Down and Enter open the line of a failed test from the expanded output', async () => {
  const app = await openProject({ 'src/main.rs': TESTS_SOURCE });
  await chooseFromRunMenu('Test');
  await screen.findByText('1 passed, 1 failed');
  await pressControl('Expand output');
  await screen.findByRole('heading', { name: 'Run Output' });
  await screen.findByLabelText('fails failed');

  app.pressShortcut('ArrowDown');
  app.pressShortcut('Enter');

  await waitFor(() =>
    expect(selectActiveFile(app.stores.openFiles.getState())?.cursorLine).toBe(5),
  );
});

test('Run names the failures after Rerun failed', async () => {
  await openProject({ 'src/main.rs': TESTS_SOURCE });
  await chooseFromRunMenu('Test');

  await pressControl('Rerun failed');

  await screen.findByText('cargo test --no-fail-fast -- --exact fails');
  expect(screen.getByRole('button', { name: 'Run' })).toHaveAccessibilityValue({
    text: 'Test the failures',
  });
});

test('Rerun repeats the command of the run on screen', async () => {
  const { stores } = await openProject();
  await pressControl('Run');

  await pressControl('Rerun');

  const listCommands = () => Object.values(stores.builds.getState().runs).map((run) => run.command);
  await waitFor(() => expect(listCommands()).toEqual(['cargo run', 'cargo run']));
});

test('opens a printed URL in the browser', async () => {
  await openProject({ 'src/main.rs': 'fn main() { println!("See http://localhost:3000/a."); }' });
  await pressControl('Run');

  await pressControl('http://localhost:3000/a', 'link');

  expect(openURL).toHaveBeenCalledWith('http://localhost:3000/a');
});
