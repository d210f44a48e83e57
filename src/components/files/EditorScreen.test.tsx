import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { selectActiveFile } from '@/stores/openFiles/selectors';
import { fillField, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestProject } from '@tests/support/testApp';
import { pressKey, typeText } from '@tests/support/TestKeyboardInput';

const FILES = {
  'src/main.rs': 'fn main() {\n    parse();\n    parse();\n}\n',
  'src/parser.rs': '\npub fn parse() {}\n',
};

async function renderEditor() {
  const app = await renderApp({
    async prepareApp(runtime) {
      await runtime.stores.settings.getState().updateSettings({ autoSaveDelaySec: 0 });
      return createTestProject(runtime, 'hello', FILES);
    },
  });
  await pressControl('Editor', 'tab');
  await expectActiveTab('main.rs');
  return { ...app, getActiveFile: () => selectActiveFile(app.stores.openFiles.getState())! };
}

async function expectActiveTab(name: string) {
  expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
}

async function runMenuCommand(label: string) {
  await pressControl('More commands');
  await pressControl(label, 'menuitem');
}

async function chooseTreeAction(entryName: string, label: string) {
  await pressControl('Files');
  await pressControl(`Actions for ${entryName}`);
  await pressControl(label, 'menuitem');
}

function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('the file tree', () => {
  test('creates a file and opens it', async () => {
    await renderEditor();

    await chooseTreeAction('src', 'New file');
    await fillField('File name', 'lexer.rs');
    await pressControl('Create');

    await expectActiveTab('lexer.rs');
  });

  test('shows why a rename is refused', async () => {
    await renderEditor();

    await chooseTreeAction('main.rs', 'Rename');
    await fillField('New name', 'parser.rs');
    await pressControl('Rename');

    expect(await screen.findByText('“parser.rs” already exists.')).toBeOnTheScreen();
  });

  test('moves a file to the chosen directory', async () => {
    const { fixture } = await renderEditor();

    await chooseTreeAction('parser.rs', 'Move');
    await pressControl('Move here');

    await waitFor(async () =>
      expect(await fixture.readText('parser.rs')).toBe(FILES['src/parser.rs']),
    );
  });

  test('closes on Back, which stays in the editor', async () => {
    await renderEditor();
    await pressControl('Files');
    await screen.findByRole('button', { name: 'parser.rs' });

    pressBack();

    await expectActiveTab('main.rs');
  });
});

test('Replace all changes every match', async () => {
  const { getActiveFile } = await renderEditor();

  pressKey('h', { isCtrlPressed: true });
  await fillField('Find', 'parse');
  await fillField('Replace with', 'run');
  await pressControl('Replace all');

  expect(getActiveFile().content.toString()).toBe('fn main() {\n    run();\n    run();\n}\n');
});

test('the tabs hide while the keyboard leaves little height', async () => {
  const app = await renderEditor();

  app.setKeyboardHeight(Dimensions.get('window').height - 200);

  expect(screen.queryByRole('tab', { name: 'main.rs' })).toBeNull();
});

test('a file outside the project says that it is read-only', async () => {
  const { fixture, stores } = await renderEditor();
  await fixture.writeText('../../outside.rs', '');

  await act(() => stores.openFiles.getState().openFile(`${fixture.directory}/../../outside.rs`));

  expect(await screen.findByText(/^Read-only/)).toBeOnTheScreen();
});

test('Go to line moves the cursor', async () => {
  const { getActiveFile } = await renderEditor();

  await runMenuCommand('Go to line');
  await fillField('Palette', ':3');
  await pressControl('Go to line 3');

  await waitFor(() => expect(getActiveFile().cursorLine).toBe(2));
});

test('Go to file opens a file by some letters of its name', async () => {
  await renderEditor();

  await runMenuCommand('Go to file');
  await fillField('Palette', 'prsr');
  await pressControl('src/parser.rs');

  await expectActiveTab('parser.rs');
});

test('Back returns from a search result to where the jump began', async () => {
  await renderEditor();
  await runMenuCommand('Search project');
  await fillField('Search text', 'fn parse');
  await pressControl('src/parser.rs, line 2: pub fn parse() {}');
  await expectActiveTab('parser.rs');

  pressBack();

  await expectActiveTab('main.rs');
});

test('a Save that conflicts with an external change lets the user keep their version', async () => {
  const { fixture } = await renderEditor();
  typeText(' ');
  await fixture.writeText('src/main.rs', 'theirs');

  await pressControl('Save');
  await pressControl('Keep mine');

  await waitFor(async () =>
    expect(await fixture.readText('src/main.rs')).toBe(` ${FILES['src/main.rs']}`),
  );
});
