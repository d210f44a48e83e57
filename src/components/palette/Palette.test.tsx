import { screen, waitFor } from '@testing-library/react-native';

import { selectActiveFile } from '@/stores/openFiles/selectors';
import { fillField, pressControl, renderApp } from '@tests/support/renderApp';
import { createTestProject } from '@tests/support/testApp';
import { pressKey, typeText } from '@tests/support/TestKeyboardInput';

const MAIN = 'fn main() {}';

async function renderWithKeyboard() {
  const files = { 'src/main.rs': MAIN, 'src/parser.rs': 'fn parse() {}' };
  const app = await renderApp({
    hasHardwareKeyboard: true,
    prepareApp: (runtime) => createTestProject(runtime, 'hello', files),
  });
  await pressControl('Editor', 'tab');
  await screen.findByText(MAIN);
  return {
    ...app,
    getText: () => selectActiveFile(app.stores.openFiles.getState())!.content.toString(),
    async chooseInPalette(text: string, expectedLabel: string) {
      pressKey('p', { isCtrlPressed: true });
      await fillField('Palette', text);
      await screen.findByRole('button', { name: expectedLabel });
      app.pressShortcut('Enter');
    },
  };
}

test('Enter runs the best command on the code', async () => {
  const app = await renderWithKeyboard();

  await app.chooseInPalette('>toggle comm', 'Toggle comment');

  await waitFor(() => expect(app.getText()).toBe(`// ${MAIN}`));
});

test('Enter in the empty palette returns to the previous file', async () => {
  const app = await renderWithKeyboard();
  await app.chooseInPalette('prsr', 'src/parser.rs');
  await screen.findByText('fn parse() {}');

  await app.chooseInPalette('', 'src/main.rs');

  await waitFor(() => expect(app.getText()).toBe(MAIN));
});

test('keys that still reach the code under the palette do not edit it', async () => {
  const app = await renderWithKeyboard();
  pressKey('p', { isCtrlPressed: true });

  typeText('a');
  pressKey('Delete');

  await screen.findByText('Cargo.toml');
  expect(app.getText()).toBe(MAIN);
});

test('on another screen the palette leaves out the commands that edit the code', async () => {
  const app = await renderWithKeyboard();
  await pressControl('Settings', 'tab');

  app.pressShortcut('Ctrl+Shift+P');
  await fillField('Palette', '>delete line');

  expect(await screen.findByText('No match')).toBeOnTheScreen();
});

test('with no project open, the palette lists the commands that need none', async () => {
  const app = await renderApp({ hasHardwareKeyboard: true });
  await screen.findByRole('tab', { name: 'Settings' });

  app.pressShortcut('Ctrl+Shift+P');

  expect(await screen.findByRole('button', { name: 'Show Settings' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Go to file' })).toBeNull();
});

test('the arrow keys and Enter choose a menu item', async () => {
  await renderWithKeyboard();
  await pressControl('More commands');

  pressKey('ArrowDown');
  pressKey('Enter');

  expect(await screen.findByLabelText('Palette')).toHaveDisplayValue('>');
});

test('Escape closes a sheet', async () => {
  const app = await renderWithKeyboard();
  await pressControl('Problems');
  await screen.findByRole('heading', { name: 'Problems' });

  app.pressShortcut('Escape');

  expect(screen.queryByRole('heading', { name: 'Problems' })).toBeNull();
});
