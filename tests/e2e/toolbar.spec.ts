import { expect } from '@playwright/test';

import { createTestProject } from '../support/testApp';
import { getBox, tapAtCenter } from './support/editor';
import { test } from './support/test';
import { getCenter, performLongPress, tapControl } from './support/touch';

const MAIN = 'fn main() {\n    let total = 1;\n    println!("{}", total + otal);\n}\n';

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ peacrab }) => {
  await peacrab.prepareData((app) => createTestProject(app, 'hello', { 'src/main.rs': MAIN }));
  await peacrab.openApp('/editor');
});

test('one tap moves the cursor to the next error, ready to type', async ({ page }) => {
  await tapControl(page, 'Next error');

  await expect(page.getByLabel('Code input')).toBeFocused();
  await page.keyboard.type('t');
  await expect(page.getByLabel('Code input')).toHaveValue(/total \+ total/);
});

test('Run keeps a margin when errors fill the toolbar', async ({ page }) => {
  await page.getByLabel('Next error').waitFor();
  const runButton = page.getByRole('button', { name: 'Run', exact: true });

  await expect
    .poll(() => getBox(runButton).then(({ x, width }) => 360 - x - width))
    .toBeGreaterThanOrEqual(6);
});

test('the arrows and the ten commonest symbols need no scrolling', async ({ page }) => {
  await tapAtCenter(page, page.getByLabel('Code editor'));

  const arrows = ['Left', 'Right', 'Up', 'Down'].map((direction) => `${direction} arrow`);
  for (const name of [...arrows, ...'( _ ; :: { : < > = &'.split(' ')]) {
    await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
  }
});

test('a phone in landscape shows symbols beside the buttons', async ({ page }) => {
  await page.setViewportSize({ width: 800, height: 360 });
  await page.getByLabel('Next error').waitFor();

  await tapAtCenter(page, page.getByLabel('Code editor'));

  await expect(page.getByRole('button', { name: '{', exact: true })).toBeInViewport({ ratio: 1 });
});

test('the tap that opens the keyboard closes the output panel', async ({ page }) => {
  await tapControl(page, 'Run');
  await page.getByText('Failed').waitFor();

  await tapAtCenter(page, page.getByLabel('Code editor'));

  await expect(page.getByRole('button', { name: 'Hide output panel' })).toBeHidden();
});

test("a long press shows a button's label and does not press it", async ({ page }) => {
  await performLongPress(page, await getCenter(page.getByLabel('More commands')));

  await expect(page.getByRole('tooltip')).toHaveText('More commands');
  await expect(page.getByRole('menu')).toBeHidden();
});
