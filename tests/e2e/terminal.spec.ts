import { writeFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { createTestProject } from '../support/testApp';
import { test } from './support/test';
import { getCenter, performDrag, performLongPress, tapControl } from './support/touch';

function getRow(page: Page, text: string) {
  return page.getByLabel('Terminal output').getByText(text, { exact: true });
}

async function enterLine(page: Page, line: string) {
  await page.keyboard.insertText(line);
  await page.keyboard.press('Enter');
}

test.beforeEach(async ({ page, peacrab }) => {
  await peacrab.prepareData(createTestProject);
  await peacrab.openApp('/terminal');
  await expect(getRow(page, 'hello $')).toBeVisible();
  await page.getByLabel('Terminal output').tap();
});

test('the Ctrl key and c interrupt a program that floods the screen', async ({ page }) => {
  await enterLine(page, 'yes');
  await expect(getRow(page, 'y').first()).toBeVisible();

  await tapControl(page, 'Ctrl');
  await page.keyboard.type('c');

  await expect(getRow(page, '[130] hello $')).toBeInViewport();
});

test('a drag scrolls back, and the button returns to the end', async ({ page }) => {
  await enterLine(page, 'seq 300');
  await expect(getRow(page, '300')).toBeInViewport();

  await performDrag(page, { x: 200, y: 100 }, { x: 200, y: 500 });
  await expect(getRow(page, '270')).toBeInViewport();
  await tapControl(page, 'Scroll to end');

  await expect(getRow(page, '300')).toBeInViewport();
});

test('output is still followed after the keyboard closes over a cleared screen', async ({
  page,
  peacrab,
}) => {
  // Chromium would restore the clamped scroll offset, which Android does not.
  await page.addStyleTag({ content: '* { overflow-anchor: none }' });
  await enterLine(page, 'seq 300; clear -x; echo ready; tail -n +1 -F ~/log 2>/dev/null');
  await expect(getRow(page, 'ready')).toBeInViewport();

  await tapControl(page, 'Hide simulated keyboard');
  await expect(page.getByRole('tab', { name: 'Terminal' })).toBeVisible();
  await writeFile(`${peacrab.dataDirectory}/home/log`, `${'line\n'.repeat(100)}last\n`);

  await expect(getRow(page, 'last')).toBeInViewport();
});

test('a long press selects a word to copy and paste', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await enterLine(page, 'ls');

  await performLongPress(page, await getCenter(getRow(page, 'src')));
  await tapControl(page, 'Copy');
  await tapControl(page, 'Paste');

  await expect(getRow(page, 'hello $ src')).toBeVisible();
});

test('a tap on a file link opens the Editor', async ({ page }) => {
  await enterLine(page, 'echo Cargo.toml:$((1 + 1))');

  const { x, y } = await getCenter(getRow(page, 'Cargo.toml:2'));
  await page.touchscreen.tap(x, y);

  await expect(page.getByRole('tab', { name: 'Cargo.toml', selected: true })).toBeVisible();
});

test('a link opens the file of the directory that it was printed in', async ({ page }) => {
  await enterLine(page, 'echo src/main.rs:$((1 + 1))');
  await enterLine(page, 'mkdir -p ../b/src && echo other > ../b/src/main.rs && cd ../b');
  await expect(getRow(page, 'b $')).toBeVisible();

  const { x, y } = await getCenter(getRow(page, 'src/main.rs:2'));
  await page.touchscreen.tap(x, y);

  await expect(page.getByLabel('Code editor').getByText('"Hello, world!"')).toBeVisible();
});

test('both selection handles are visible at the edges of the screen', async ({ page }) => {
  await enterLine(page, 'printf "%0${COLUMNS}d\\n" 0');

  await performLongPress(page, await getCenter(page.getByText(/^0{20,}$/)));

  for (const label of ['Selection start', 'Selection end']) {
    await expect(page.getByLabel(label).locator('div')).toBeInViewport({ ratio: 0.99 });
  }
});
