import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { createTestProject } from '@tests/support/testApp';

import {
  getBox,
  getCode,
  isOverlapping,
  ROW_HEIGHT,
  selectWord,
  tapAtCenter,
} from './support/editor';
import { test as baseTest } from './support/test';
import { getCenter, performDrag, performLongPress, tapControl } from './support/touch';

const MAIN = `fn main() {
    let name = String::new();
    drop(name);
    println!("{name}");
    // End.
}
`;

const test = baseTest.extend<{ openCode: (code: string) => Promise<void> }>({
  /** Waits for the first problem, so `code` must have one. */
  openCode: ({ page, peacrab }, runTest) =>
    runTest(async (code) => {
      await peacrab.prepareData((app) => createTestProject(app, 'hello', { 'src/main.rs': code }));
      await peacrab.openApp('/editor');
      await page
        .getByLabel(/^(Error|Warning) on line/)
        .first()
        .waitFor();
    }),
});

test.use({ viewport: { width: 360, height: 640 } });

const waitForIndexing = (page: Page) => expect(page.getByLabel('Indexing')).toBeHidden();

async function typeAfterComment(page: Page, text: string) {
  await waitForIndexing(page);
  await page.touchscreen.tap(340, (await getCenter(page.getByText('// End.'))).y);
  await page.keyboard.type(`\n${text}`);
}

test("the compiler's fix removes a borrow error", async ({ page, openCode }) => {
  await openCode(MAIN);

  await tapControl(page, 'Problems');
  await tapControl(page, 'Show details');
  await tapControl(page, /^Fix: Consider cloning/);

  await expect(page.getByLabel('Code input')).toHaveValue(/drop\(name\.clone\(\)\)/);
  await expect(page.getByLabel('Error on line 4')).toBeHidden();
});

test('Run closes the completion list', async ({ page, openCode }) => {
  await openCode(MAIN);
  await typeAfterComment(page, 'name.push_s');
  const completion = page.getByText(/^push_str/).first();
  await completion.waitFor();

  await tapControl(page, 'Run');

  await expect(completion).toBeHidden();
});

test('the long-press menu renames a symbol', async ({ page, openCode }) => {
  await openCode(MAIN);
  await waitForIndexing(page);

  await performLongPress(page, await getCenter(getCode(page, 'main')));
  await tapControl(page, 'Rename symbol', 'menuitem');
  await page.getByLabel('New name').fill('start');
  await tapControl(page, 'Rename');

  await expect(getCode(page, 'start')).toBeVisible();
});

test('the type of a tapped name appears above the keyboard, and moves no code', async ({
  page,
  openCode,
}) => {
  await openCode(MAIN);
  await waitForIndexing(page);
  await tapAtCenter(page, page.getByText('// End.'));
  const readLayout = () =>
    Promise.all([page.getByLabel('Code editor'), getCode(page, 'drop')].map(getBox));
  const expectedLayout = await readLayout();

  await tapAtCenter(page, getCode(page, 'drop'));

  const typeLine = page.getByText('drop(…): ()');
  await expect(typeLine).toBeVisible();
  expect(await isOverlapping(typeLine, page.getByTestId('cursor'))).toBe(false);
  expect(await readLayout()).toEqual(expectedLayout);
});

test('the completion list opens clear of the cursor and the toolbar', async ({
  page,
  openCode,
}) => {
  await openCode(MAIN);

  await typeAfterComment(page, 'name.c');

  const list = page.getByRole('menu', { name: 'Completions' });
  await expect(list.getByRole('menuitem').first()).toBeVisible();
  expect(await isOverlapping(list, page.getByTestId('cursor'))).toBe(false);
  expect(await isOverlapping(list, page.getByRole('toolbar'))).toBe(false);
});

test('a long signature near the top edge shows its active parameter', async ({
  page,
  openCode,
}) => {
  const parameters = range(12).map((index) => `parameter_${index}: Option<u64>`);
  await openCode(`fn main() {\n\n    // End.\n}\nfn draw(${parameters.join(', ')}) {}\n`);

  await typeAfterComment(page, 'draw(None, None, None, None,');

  const signature = page.getByRole('tooltip');
  const activeParameter = signature.getByText('parameter_4: Option<u64>', { exact: true });
  await expect(activeParameter).toBeInViewport({ ratio: 1 });
  await expect(signature).toBeInViewport({ ratio: 1 });
});

test('a selection that ends at a warning has its message and Cut apart', async ({
  page,
  openCode,
}) => {
  // In a shorter window the clipboard bar hides the message.
  await page.setViewportSize({ width: 360, height: 740 });
  await openCode('fn main() {\n    let unused = 1;\n}\n');
  await tapAtCenter(page, page.getByLabel('Code editor'));
  await selectWord(page, getCode(page, 'main'));

  const handle = await getCenter(page.getByLabel('Selection end'));
  await performDrag(page, handle, { x: 300, y: handle.y + ROW_HEIGHT });

  const message = page.getByRole('button', { name: /unused variable/ });
  expect(await isOverlapping(message, page.getByRole('menuitem', { name: 'Cut' }))).toBe(false);
});

test("a line's message opens a virtualized list at that problem", async ({ page, openCode }) => {
  const lines = range(150).map((index) => `    let value_${index} = 0;\n`);
  await openCode(`fn main() {\n${lines.join('')}}\n`);
  await expect(page.getByRole('button', { name: 'Problems' })).toContainText(/150|99/);
  await tapAtCenter(page, getCode(page, 'main'));
  await page.keyboard.press('Control+End');
  await page.keyboard.press('PageUp');
  await page.keyboard.press('PageUp');

  await tapControl(page, /unused variable/);

  await expect(page.getByRole('button', { name: 'Hide details' })).toBeInViewport();
  expect(await page.getByRole('button', { name: 'Show details' }).count()).toBeLessThan(50);
});
