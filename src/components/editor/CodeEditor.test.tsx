import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as clipboard from 'expo-clipboard';

import * as highlighting from '@/lib/editor/syntax/highlightCode';
import { selectActiveFile } from '@/stores/openFiles/selectors';
import { longPressCode, tapCode, tapCursorHandle } from '@tests/support/codeEditor';
import { formatMarkedText } from '@tests/support/markedText';
import { pressControl, renderApp } from '@tests/support/renderApp';
import { createTestProject } from '@tests/support/testApp';
import { getKeyboard, pressKey, typeText } from '@tests/support/TestKeyboardInput';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

const CODE = 'fn main() {\n    first();\n    second();\n}';

async function openEditor(code = CODE) {
  const files = { 'src/main.rs': code, 'src/lib.rs': 'library' };
  const app = await renderApp({
    prepareApp: (runtime) => createTestProject(runtime, 'hello', files),
  });
  await pressControl('Editor', 'tab');
  await screen.findByText('fn main() {');
  app.setKeyboardHeight(320);
  return {
    ...app,
    getText: () => formatMarkedText(selectActiveFile(app.stores.openFiles.getState())!.editorState),
  };
}

/** Returns the text of each row that renders during `runSteps`. */
function recordRenderedRows(runSteps: () => void) {
  const splitSpans = jest.spyOn(highlighting, 'splitSpans');
  runSteps();
  const rowTexts = splitSpans.mock.calls.map(([text]) => text);
  splitSpans.mockRestore();
  return rowTexts;
}

test('typing a character renders only its row', async () => {
  tapCode(await openEditor(), 1, 9);

  expect(recordRenderedRows(() => typeText('s'))).toEqual(['    firsts();']);
});

test('opening a comment also renders the rows that it recolors', async () => {
  tapCode(await openEditor(), 2, 4);
  typeText('/');

  expect(recordRenderedRows(() => typeText('*')).sort()).toEqual(['    /*second();', '}']);
});

test('moving the cursor renders no row', async () => {
  await openEditor();

  expect(recordRenderedRows(() => pressKey('ArrowDown'))).toEqual([]);
});

test('both braces are highlighted when the cursor is beside one', async () => {
  tapCode(await openEditor(), 3, 1);

  const [closer, opener] = screen.getAllByTestId('matching-bracket');

  expect(closer).toHaveStyle({ top: 66 });
  expect(opener).toHaveStyle({ top: 0 });
});

test('a long press selects the word and opens the menu', async () => {
  const app = await openEditor();

  longPressCode(app, 1, 6);

  expect(app.getText()).toContain('$1first$0');
  expect(await screen.findByRole('menuitem', { name: 'Go to Definition' })).toBeOnTheScreen();
});

test('closing the long-press menu shows the selection bar', async () => {
  longPressCode(await openEditor(), 1, 6);

  await pressControl('Close menu');

  expect(await screen.findByRole('button', { name: 'Selection actions' })).toBeOnTheScreen();
});

test('choosing a symbol command does not show the selection bar', async () => {
  longPressCode(await openEditor(), 1, 6);

  await pressControl('Documentation', 'menuitem');

  expect(screen.queryByRole('button', { name: 'Selection actions' })).toBeNull();
});

describe('Paste inserts at the cursor', () => {
  beforeEach(() => jest.mocked(clipboard.getStringAsync).mockResolvedValue('_'));

  test('after a long press beside a word', async () => {
    const app = await openEditor();

    longPressCode(app, 1, 9);
    await pressControl('Paste', 'menuitem');

    await waitFor(() => expect(app.getText()).toContain('first_$0()'));
  });

  test('after a tap on the cursor handle', async () => {
    const app = await openEditor();
    tapCode(app, 1, 6);

    tapCursorHandle();
    await pressControl('Paste', 'menuitem');

    await waitFor(() => expect(app.getText()).toContain('fi_$0rst'));
  });

  test("from the toolbar's menu", async () => {
    const app = await openEditor();

    await pressControl('More commands');
    await pressControl('Paste', 'menuitem');

    await waitFor(() => expect(app.getText()).toBe(`_$0${CODE}`));
  });
});

test('Select ends when the keyboard hides its key', async () => {
  const app = await openEditor();
  await pressControl('Select');

  app.setKeyboardHeight(0);
  app.setKeyboardHeight(320);

  expect(screen.getByRole('button', { name: 'Select' })).not.toBeSelected();
});

test('holding a symbol types the one in its corner', async () => {
  const app = await openEditor();

  fireEvent(screen.getByRole('button', { name: '&' }), 'longPress');

  expect(app.getText()).toBe(`*$0${CODE}`);
});

test('an arrow key repeats while it is held', async () => {
  const app = await openEditor();

  fireEvent(screen.getByRole('button', { name: 'Down arrow' }), 'longPress');

  await waitFor(() => expect(app.getText()).toBe(`${CODE}$0`));
});

test.each([
  ['the line tools', 'Line tools', 'button'],
  ['the menu', 'More commands', 'menuitem'],
])('a command of the table runs from %s', async (_description, openerName, role) => {
  const app = await openEditor();

  await pressControl(openerName);
  await pressControl('Toggle comment', role);

  expect(app.getText()).toBe(`// $0${CODE}`);
});

test('the sticky scroll setting hides the enclosing scope', async () => {
  const app = await openEditor(`fn main() {${'\n'.repeat(200)}}`);
  pressKey('End', { isCtrlPressed: true });
  expect(
    within(screen.getByLabelText('Enclosing scopes')).getByText('fn main() {'),
  ).toBeOnTheScreen();

  await act(() => app.stores.settings.getState().updateSettings({ stickyScroll: false }));

  expect(screen.queryByLabelText('Enclosing scopes')).toBeNull();
});

test('a composition does not carry over into another file', async () => {
  const app = await openEditor();
  act(() => getKeyboard().setComposingText('ㅎ'));
  const path = `${app.fixture.directory}/src/lib.rs`;

  await act(() => app.stores.openFiles.getState().openLocation({ path, line: 0, column: 7 }));
  typeText('_');

  expect(app.getText()).toBe('library_$0');
});
