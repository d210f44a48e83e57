import { copyFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { createTestProject } from '@tests/support/testApp';

import { getBox, tapAtCenter } from './support/editor';
import { test } from './support/test';
import { getCenter, performDrag, tapControl } from './support/touch';

const PHONE = { width: 412, height: 915 };
const LANDSCAPE = { width: 915, height: 412 };
const TABLET = { width: 1280, height: 800 };

const PARAGRAPH = 'These words wrap onto more lines in a narrow window. '.repeat(4);
const FILES = {
  'src/main.rs': range(200)
    .map((index) => `// line ${index}\n`)
    .join(''),
  'README.md': [
    '![Logo](logo.png)\n\nSee [part 150](#part-150) and [the code](src/main.rs#L120).',
    ...range(300).map((index) => `## Part ${index}\n\n${PARAGRAPH}`),
  ].join('\n\n'),
};

test.use({ viewport: TABLET });

test.beforeEach(async ({ peacrab }) => {
  const { directory } = await peacrab.prepareData((app) => createTestProject(app, 'hello', FILES));
  await copyFile('docs/images/overview.png', `${directory}/logo.png`);
  await peacrab.openApp('/editor');
});

const getPane = (page: Page, index: number) => page.getByLabel('Code editor').nth(index);

/** Visits each layout, and returns to the first. The docked tree shows that one has been applied. */
async function foldAndUnfold(page: Page) {
  for (const size of [PHONE, TABLET, LANDSCAPE, TABLET]) {
    await page.setViewportSize(size);
    await expect(page.getByLabel('File tree', { exact: true })).toHaveCount(
      size === TABLET ? 1 : 0,
    );
  }
}

/** The left pane shows line 100, and the right one has the cursor at the end of line 3. */
async function splitMainFile(page: Page) {
  await tapControl(page, 'Split editor');
  await getPane(page, 0).hover();
  await page.mouse.wheel(0, 2_200);
  await expect(getPane(page, 0).getByText('// line 100')).toBeInViewport();
  await tapAtCenter(page, getPane(page, 1).getByText('// line 3', { exact: true }));
  await page.keyboard.press('End');
}

test('a pane stays on its text when the other adds lines above it', async ({ page }) => {
  await splitMainFile(page);

  await page.keyboard.insertText('\n'.repeat(50));

  await expect(getPane(page, 0).getByText('151', { exact: true })).toBeInViewport();
  await expect(getPane(page, 0).getByText('// line 100')).toBeInViewport();
});

test('folding keeps both panes with their scroll positions, cursor and focus', async ({ page }) => {
  await splitMainFile(page);

  await foldAndUnfold(page);
  await page.keyboard.insertText(' typed');

  await expect(getPane(page, 1).getByText('// line 3 typed')).toBeInViewport();
  await expect(getPane(page, 0).getByText('// line 100')).toBeInViewport();
});

test('folding keeps an open sheet with its typed text and focus', async ({ page }) => {
  await tapControl(page, 'More commands');
  await tapControl(page, 'Dependencies', 'menuitem');
  const field = page.getByRole('textbox', { name: 'Add a crate' });
  await field.fill('ser');

  await foldAndUnfold(page);
  await page.keyboard.insertText('de');

  await expect(field).toHaveValue('serde');
  await expect(field).toBeInViewport();
});

test('folding keeps a form that the docked tree opened', async ({ page }) => {
  await tapControl(page, 'New file');
  const field = page.getByRole('dialog').getByRole('textbox');
  await field.fill('notes.md');

  await foldAndUnfold(page);

  await expect(field).toHaveValue('notes.md');
});

test('dragging the divider resizes the panes, also after a relaunch', async ({ page, peacrab }) => {
  const getWidth = async () => (await getBox(getPane(page, 0))).width;
  await tapControl(page, 'Split editor');
  const start = await getCenter(page.getByLabel('Resize panes'));
  const initialWidth = await getWidth();

  await performDrag(page, start, { ...start, x: start.x + 200 });

  await expect.poll(getWidth).toBeGreaterThan(initialWidth + 100);

  await peacrab.openApp('/editor');

  // The second pane may not have been stored yet.
  await getPane(page, 0).waitFor();
  if (!(await getPane(page, 1).isVisible())) await tapControl(page, 'Split editor');
  await getPane(page, 1).waitFor();
  await expect.poll(getWidth).toBeGreaterThan(initialWidth + 100);
});

test('a sheet opens as a popover at its button', async ({ page }) => {
  await tapControl(page, /^Problems/);

  const title = page.getByRole('heading', { name: 'Problems', exact: true });
  await expect(title).toBeInViewport();
  expect((await getBox(title)).x).toBeGreaterThan(TABLET.width / 2);
});

test('a link in a Markdown preview opens its line in the other pane', async ({ page }) => {
  await tapControl(page, 'README.md');
  await tapControl(page, 'Preview Markdown');

  await tapControl(page, 'the code', 'link');

  await expect(getPane(page, 0).getByText('// line 119')).toBeInViewport();
  await expect(page.getByLabel('Markdown preview')).toBeVisible();
});

test('a Markdown preview stays at a linked heading through folding', async ({ page }) => {
  await tapControl(page, 'README.md');
  await tapControl(page, 'Preview Markdown');
  await page.getByLabel('Logo', { exact: true }).waitFor();
  await tapControl(page, 'part 150', 'link');
  const heading = page.getByRole('heading', { name: 'Part 150' });
  await expect(heading).toBeInViewport();

  await foldAndUnfold(page);

  await expect(heading).toBeInViewport();
});
