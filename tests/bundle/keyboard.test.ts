import { WINDOW_RECT } from './fabric/display';
import { getWindowRect } from './fabric/geometry';
import { KEYBOARD_HEIGHT, type KeyboardOptions } from './native/SoftKeyboard';
import { launchApp } from './support/App';
import { preparePhoneForEachTest } from './support/preparedPhone';
import { expectText, openTab } from './support/steps';
import { waitFor } from './support/waitFor';

const getPhone = preparePhoneForEachTest();

async function openEditorKeyboard(keyboard: KeyboardOptions) {
  const app = await launchApp(getPhone(), { keyboard });
  await openTab(app, 'Editor');
  await app.tapText('//');
  return app;
}

test.each([true, false])(
  'the symbol row sits on a keyboard that opens with isAnimated=%s',
  async (isAnimated) => {
    const app = await openEditorKeyboard({ isAnimated });

    const { y, height } = getWindowRect(await app.findControl(/^left arrow$/i));

    expect(y + height).toBe(WINDOW_RECT.height - KEYBOARD_HEIGHT);
  },
);

test('the symbol row works with a floating keyboard', async () => {
  const app = await openEditorKeyboard({ isFloating: true });
  await app.pressKey('End');

  await app.tapControl(';');

  await expectText(app, '//;');
});

test('the Terminal can hide a floating keyboard', async () => {
  const app = await launchApp(getPhone(), { keyboard: { isFloating: true } });
  await openTab(app, 'Terminal');
  await app.tapText('hello $');

  await app.tapControl('Hide keyboard');

  expect(app.softKeyboard.isOpen()).toBe(false);
});

test('a dialog above a scrolling screen gets the first tap while the keyboard is open', async () => {
  const app = await launchApp(getPhone());
  await openTab(app, 'Settings');
  await app.tapControl('Back up release key');
  await app.fillField('Password', 'correct horse battery');

  await app.tapControl('Save');

  await expectText(app, 'The two passwords differ.');
});

test('a hardware keyboard leads from Projects through the palette into a file', async () => {
  const app = await launchApp(getPhone(), { hasHardwareKeyboard: true });
  const pressShortcut = (shortcut: string) =>
    waitFor(app, () => expect(app.hardwareKeyboard.pressShortcut(shortcut)).toBe(true));
  await pressShortcut('Ctrl+P');
  await app.fillField('Palette', 'toml');
  await app.findControl('Cargo.toml');
  await pressShortcut('Enter');
  await app.findText('[package]');

  await app.typeText('#');

  await expectText(app, '#[package]');
});
