import { screen, waitFor, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { setStringAsync } from 'expo-clipboard';

import { selectActiveFile } from '@/stores/openFiles/selectors';
import type { AppRuntime } from '@/stores/startApp';

import { tapCode } from '../support/codeEditor';
import {
  GREETING_PROJECT_FILES,
  NOT_FETCHED_MESSAGE,
  startLoopbackRegistry,
} from '../support/loopbackRegistry';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { ECHO_SOURCE, TYPE_ERROR_SOURCE } from '../support/runs';
import { createTestProject } from '../support/testApp';
import { typeText } from '../support/TestKeyboardInput';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const TESTS_SOURCE = `fn main() {}
mod tests {
    #[test]
    fn passes() {}
    #[test]
    fn fails() {
        panic!("wrong sum");
    }
}
`;

async function createProjectByTouch(kindLabel: 'Binary' | 'Library') {
  const app = await renderApp();
  await pressControl('New');
  await fillField('Project name', 'hello');
  await pressControl(kindLabel, 'radio');
  await pressControl('Create');
  await screen.findByRole('button', { name: 'Run' });
  return app;
}

async function openProject(files: Record<string, string> = {}) {
  const app = await renderApp({
    async prepareApp(runtime) {
      await createTestProject(runtime, 'hello', files);
      return startLoopbackRegistry(runtime.system);
    },
  });
  await pressControl('Editor', 'tab');
  return app;
}

async function chooseCargoCommand(label: string) {
  await pressControl('Cargo commands');
  await pressControl(label, 'menuitem');
}

async function openSettingsAfterRun() {
  await pressControl('Run');
  await screen.findByText('Success');
  await pressControl('Settings', 'tab');
}

async function expectEditorCursor({ stores }: AppRuntime, cursorLine: number, cursorCol: number) {
  await screen.findByRole('tab', { name: 'Editor', selected: true });
  await waitFor(() => {
    expect(selectActiveFile(stores.openFiles.getState())).toMatchObject({ cursorLine, cursorCol });
  });
}

describe('Run', () => {
  test('check 1: a new binary project prints Hello, world! and shows success', async () => {
    await createProjectByTouch('Binary');

    await pressControl('Run');

    expect(await screen.findByText('Success')).toBeOnTheScreen();
    expect(await screen.findByText('Hello, world!')).toBeOnTheScreen();
    await pressControl('Projects', 'tab');
    expect(await screen.findByLabelText('hello, Binary, Success')).toBeOnTheScreen();
  });

  test('prints a message that was changed and not saved', async () => {
    const app = await createProjectByTouch('Binary');
    await app.stores.settings.getState().updateSettings({ autoSaveDelaySec: 0 });
    tapCode(app, 1, '    println!("Hello, '.length);
    typeText('small ');

    await pressControl('Run');

    expect(await screen.findByText('Hello, small world!')).toBeOnTheScreen();
  });

  test.each([
    ['compiler error', TYPE_ERROR_SOURCE, 18],
    ['panic', 'fn main() {\n    panic!("no");\n}\n', 5],
  ])('links a %s to its line', async (_title, source, column) => {
    const app = await openProject({ 'src/main.rs': source });
    await pressControl('Run');

    await pressControl(new RegExp(`src/main.rs:2:${column}$`), 'link');

    await expectEditorCursor(app, 1, column - 1);
  });

  test.each([
    ['Send', '42', 'You guessed: 42.'],
    ['End input', '', 'You guessed: .'],
  ])('%s sends input to a program that reads a line', async (buttonLabel, input, expectedText) => {
    await openProject({ 'src/main.rs': ECHO_SOURCE });
    await pressControl('Run');

    await fillField('Program input', input);
    await pressControl(buttonLabel);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('reopens the output of an earlier, stopped run', async () => {
    await openProject({ 'src/main.rs': ECHO_SOURCE });
    await pressControl('Run');
    await screen.findByText('Please input your guess.');
    await pressControl('Stop');
    await chooseCargoCommand('Build');
    await screen.findByText('Success');

    await chooseCargoCommand('Earlier runs');
    await pressControl(/Cancelled/);

    expect(await screen.findByText('Please input your guess.')).toBeOnTheScreen();
  });

  test('copies the output without its colors', async () => {
    await openProject();
    await pressControl('Run');
    await screen.findByText('Success');

    await chooseCargoCommand('Copy output');

    await screen.findByText('Output copied');
    expect(setStringAsync).toHaveBeenCalledWith(
      expect.stringContaining('\nRunning `target/debug/hello`\nHello, world!'),
    );
  });

  test('Settings deletes the build output', async () => {
    await openProject();
    await openSettingsAfterRun();

    await pressControl('Delete build output of hello');

    await waitFor(() => expect(screen.queryByText(/of build output/)).not.toBeOnTheScreen());
  });

  test('Run in terminal shows the program in the Terminal tab', async () => {
    await openProject();
    await pressControl('Run');
    await screen.findByText('Success');

    await chooseCargoCommand('Run in terminal');

    const terminalOutput = within(await screen.findByLabelText('Terminal output'));
    expect(await terminalOutput.findByText(/Hello/)).toBeOnTheScreen();
  });

  test('runs the example chosen under Run target', async () => {
    await openProject({ 'examples/demo.rs': 'fn main() { println!("From the example"); }' });
    await pressControl('Run');

    await chooseCargoCommand('Run target');
    await pressControl('example demo', 'radio');
    await pressControl('Run this target');

    expect(await screen.findByText('From the example')).toBeOnTheScreen();
  });

  test('shows an open quote in Arguments as an error, and runs nothing with it', async () => {
    await openProject();
    await pressControl('More commands');
    await pressControl('Run target', 'menuitem');

    await fillField('Arguments', 'I');
    await fillField('Arguments', "I'm nobody");
    await screen.findByText(/Close the quote/);
    await pressControl('Back');
    await pressControl('Run');

    expect(await screen.findByText(/Arguments.*Close the quote/)).toBeOnTheScreen();
    expect(screen.queryByText('Hello, world!')).not.toBeOnTheScreen();
  });

  test('finds one of many targets by its name', async () => {
    const examplePaths = range(10, 30).map((index) => `examples/demo${index}.rs`);
    await openProject(Object.fromEntries(examplePaths.map((path) => [path, 'fn main() {}'])));
    await pressControl('More commands');
    await pressControl('Run target', 'menuitem');

    await fillField('Target filter', 'demo29');

    expect(screen.getByRole('radio', { name: /^example/ })).toHaveTextContent('example demo29');
  });
});

describe('tests', () => {
  test('Run on a library lists its tests', async () => {
    await createProjectByTouch('Library');

    await pressControl('Run');

    expect(await screen.findByLabelText('tests::it_works passed')).toBeOnTheScreen();
  });

  test('a module’s gutter button runs its tests, and a failure links to its line', async () => {
    const app = await openProject({ 'src/main.rs': TESTS_SOURCE });

    await pressControl('Run tests in tests');
    await screen.findByText('1 passed, 1 failed');
    await pressControl(/^tests::fails/, 'link');

    await expectEditorCursor(app, 6, 8);
  });
});

describe('dependencies', () => {
  test('check 7: a project runs offline once its dependency has been fetched', async () => {
    const { services, fixture: registry } = await openProject(GREETING_PROJECT_FILES);

    services.device.state.isOnline = false;
    await pressControl('Run');
    await screen.findByText('Failed');
    expect(await screen.findByText(NOT_FETCHED_MESSAGE)).toBeOnTheScreen();

    services.device.state.isOnline = true;
    await pressControl('Run');
    await screen.findByText('Success');
    await pressControl('Cargo output');
    await screen.findByText(/Downloaded greeting/);

    services.device.state.isOnline = false;
    registry.stopRegistry();
    await pressControl('Run');
    await waitFor(() => expect(screen.queryByText(/Downloaded greeting/)).not.toBeOnTheScreen());
    expect(await screen.findByText('Hello, crate!')).toBeOnTheScreen();
    expect(await screen.findByText('Success')).toBeOnTheScreen();
  });

  test('a crate that the sheet adds is listed until it is removed', async () => {
    await openProject();
    await pressControl('Run');
    await chooseCargoCommand('Dependencies');

    await fillField('Add a crate', 'greeting');
    await pressControl(/^greeting, /);
    await pressControl('Add');
    await pressControl('Remove greeting');
    await pressControl('Remove');

    expect(await screen.findByText(/^No dependencies yet/)).toBeOnTheScreen();
  });

  test('Settings clears the dependency cache', async () => {
    await openProject(GREETING_PROJECT_FILES);
    await openSettingsAfterRun();

    await pressControl(/KB of downloaded crates/i);
    await pressControl('Clear cache');

    expect(await screen.findByText(/^0 \w+ of downloaded crates/)).toBeOnTheScreen();
  });
});
