import { expect, type Page } from '@playwright/test';

import { createTestProject } from '../support/testApp';
import { test } from './support/test';

const MAIN = `fn main() {}

fn double(number: u8) -> u8 {
    number * 2
}

#[test]
fn doubles() {
    assert_eq!(double(2), 4);
}
`;

const getCodeInput = (page: Page) => page.getByLabel('Code input');

async function chooseInPalette(page: Page, shortcut: string, text: string, label: string | RegExp) {
  await page.keyboard.press(shortcut);
  await expect(page.getByRole('textbox', { name: 'Palette' })).toBeFocused();
  await page.keyboard.type(text);
  await page.getByRole('button', { name: label, exact: true }).last().waitFor();
  await page.keyboard.press('Enter');
}

test.beforeEach(async ({ page, peacrab }) => {
  await peacrab.prepareData((app) => createTestProject(app, 'hello', { 'src/main.rs': MAIN }));
  await peacrab.openApp('/editor', 'hardware');
  await expect(getCodeInput(page)).toBeFocused();
});

test('the code gets the focus back from every overlay and screen', async ({ page }) => {
  for (const [openingKey, closingKey] of [
    ['Control+P', 'Escape'],
    ['Control+F', 'Escape'],
    ['Control+Shift+O', 'Escape'],
    ['Control+B', 'Escape'],
    ['Control+Shift+F', 'Escape'],
    ['Control+`', 'Control+`'],
    ['Control+,', 'Control+1'],
    ['Control+O', 'Control+J'],
  ] as const) {
    await test.step(openingKey, async () => {
      await page.keyboard.press(openingKey);
      await expect(getCodeInput(page)).not.toBeFocused();

      await page.keyboard.press(closingKey);

      await expect(getCodeInput(page)).toBeFocused();
    });
  }
});

test('a change is made, fixed, tested and committed by keyboard alone', async ({ page }) => {
  await test.step('rename a function', async () => {
    await chooseInPalette(page, 'Control+T', 'double', /^double, function/);
    await expect(getCodeInput(page)).toHaveJSProperty('selectionStart', MAIN.indexOf('double'));
    await page.keyboard.press('F2');
    await expect(page.getByLabel('New name')).toBeFocused();
    await page.keyboard.type('twice\n');
    await expect(getCodeInput(page)).toHaveValue(/assert_eq!\(twice/);
    await expect(getCodeInput(page)).toBeFocused();
  });

  await test.step('make an error and fix it', async () => {
    await page.keyboard.press('End');
    await page.keyboard.type('\nlet number = xnumber;');
    await page.keyboard.press('Control+Home');
    await page.getByLabel('Error on line 4').waitFor();
    await page.keyboard.press('F8');
    await expect(getCodeInput(page)).not.toHaveJSProperty('selectionStart', 0);
    await page.keyboard.press('Delete');
    await expect(page.getByLabel('Error on line 4')).toBeHidden();
  });

  await test.step('run the test', async () => {
    await chooseInPalette(page, 'Control+Shift+P', 'test', 'Test');
    await page.getByText('1 passed, 0 failed').waitFor();
    await expect(getCodeInput(page)).toBeFocused();
  });

  await test.step('commit', async () => {
    await page.keyboard.press('Control+Shift+G');
    await expect(page.getByLabel('Commit message')).toBeFocused();
    await page.keyboard.type('Add twice');
    await page.keyboard.press('Control+Enter');
    await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
    await page.keyboard.type('Ada');
    await page.keyboard.press('Tab');
    await page.keyboard.type('ada@example.com\n');
    await expect(page.getByRole('button', { name: /Add twice/ })).toBeVisible();
  });
});
