import { expect, type Locator, type Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { createTestProject } from '@tests/support/testApp';

import { getCode } from './support/editor';
import { test } from './support/test';
import { getCenter, performDrag } from './support/touch';

const MAIN = `fn main() {
    let name = String::new();
    // End.
}
${range(100)
  .map((index) => `// Row ${index}\n`)
  .join('')}`;

/** Past the rows that the completion list starts with. */
const LATER_ROW_INDEX = 7;

test.beforeEach(async ({ page, peacrab }) => {
  await peacrab.prepareData((app) => createTestProject(app, 'hello', { 'src/main.rs': MAIN }));
  await peacrab.openApp('/editor');
  await page.touchscreen.tap(340, (await getCenter(getCode(page, '// End.'))).y);
});

async function openCompletions(page: Page) {
  await page.getByLabel('Warning on line 2').waitFor();
  await expect(page.getByLabel('Indexing')).toBeHidden();
  await page.keyboard.type('\nname.');
  const list = page.getByRole('menu', { name: 'Completions' });
  await list.getByRole('menuitem').first().waitFor();
  return list;
}

async function dragUp(page: Page, locator: Locator, distance: number) {
  const { x, y } = await getCenter(locator);
  await performDrag(page, { x, y }, { x, y: y - distance });
}

test('a drag reaches the completions past the first page', async ({ page }) => {
  const list = await openCompletions(page);

  await dragUp(page, list, 100);
  await dragUp(page, list, 100);

  await expect(list.getByRole('menuitem').nth(LATER_ROW_INDEX - 1)).toBeInViewport();
});

test('the arrow keys reach the completions past the first page', async ({ page }) => {
  const list = await openCompletions(page);

  for (let index = 0; index < LATER_ROW_INDEX; index++) await page.keyboard.press('ArrowDown');

  await expect(list.getByRole('menuitem').first()).not.toBeInViewport();
  await expect(list.locator('[aria-selected="true"]')).toBeInViewport({ ratio: 1 });
});

test('a drag after typing shows the code beyond the screen', async ({ page }) => {
  await page.keyboard.type('\n1');
  await expect(getCode(page, '// Row 30')).toBeHidden();

  await dragUp(page, page.getByLabel('Code editor'), 300);
  await dragUp(page, page.getByLabel('Code editor'), 300);

  await expect(getCode(page, '// Row 30')).toBeInViewport();
});
