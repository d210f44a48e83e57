import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { createTestProject } from '../support/testApp';
import {
  countVisibleRows,
  getBox,
  getCode,
  isOverlapping,
  ROW_HEIGHT,
  selectWord,
  tapAtCenter,
} from './support/editor';
import { test as baseTest } from './support/test';
import { getCenter, performDrag, performLongPress, tapControl } from './support/touch';

const HANDLE_TAP_TIMEOUT_MS = 5_000;
const LONG_FUNCTION = `fn main() {\n${range(2, 3_000)
  .map((index) => `    step_${index}();\n`)
  .join('')}}\n`;

const test = baseTest.extend<{ openCode: (code: string, settings?: object) => Promise<void> }>({
  openCode: ({ page, peacrab }, runTest) =>
    runTest(async (code, settings = {}) => {
      await peacrab.prepareData(async (app) => {
        const { project } = await createTestProject(app, 'hello', {
          'src/main.rs': code,
          'src/steps.rs': LONG_FUNCTION,
        });
        // An untrusted project starts no language server, whose popups are tested elsewhere.
        await app.stores.projects.getState().updateProject(project.id, { isTrusted: false });
        await app.stores.settings.getState().updateSettings(settings);
      });
      await peacrab.openApp('/editor');
      await getCode(page, '1').waitFor();
    }),
});

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const getInput = (page: Page) => page.getByLabel('Code input');
const getCursor = (page: Page) => page.getByTestId('cursor');
const openKeyboard = (page: Page) => tapAtCenter(page, page.getByLabel('Code editor'));

test.describe('with the keyboard open', () => {
  test.beforeEach(async ({ page, openCode }) => {
    await openCode('');
    await openKeyboard(page);
  });

  test('at least 18 lines show, and six in landscape', async ({ page }) => {
    expect(await countVisibleRows(page)).toBeGreaterThanOrEqual(18);

    await page.setViewportSize({ width: 915, height: 412 });

    await expect.poll(() => countVisibleRows(page)).toBe(6);
  });

  test('composed text appears once between the pairs of the symbol row', async ({ page }) => {
    await tapControl(page, '(');
    await tapControl(page, '"');

    const session = await page.context().newCDPSession(page);
    for (const text of ['ㅎ', '하', '한']) {
      await session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    }
    await page.keyboard.insertText('한');

    await expect(getInput(page)).toHaveValue('("한")');
  });

  test('the cursor lines up after wide characters', async ({ page }) => {
    await page.keyboard.type('// 한🦀end');

    const text = await getBox(getCode(page, 'end'));
    await expect
      .poll(async () => (await getCenter(getCursor(page))).x)
      .toBeCloseTo(text.x + text.width, 0);
  });

  test('dragging along the toolbar moves the cursor', async ({ page }) => {
    await page.keyboard.type('name');
    const { y } = await getCenter(page.getByRole('toolbar'));

    await performDrag(page, { x: 290, y }, { x: 20, y });
    await page.keyboard.type('_');

    await expect(getInput(page)).toHaveValue('_name');
  });

  for (const [width, height, rowCount] of [
    [360, 640, 9],
    [640, 360, 4],
  ] as const) {
    test(`Replace leaves ${rowCount} lines of code at ${width} by ${height}`, async ({ page }) => {
      await page.setViewportSize({ width, height });

      await page.keyboard.press('Control+H');
      await page.getByLabel('Replace with').focus();

      await expect.poll(() => countVisibleRows(page)).toBe(rowCount);
    });
  }

  test('undo history survives rotation', async ({ page }) => {
    await page.keyboard.type('a');
    await page.setViewportSize({ width: 915, height: 412 });
    await expect(getInput(page)).toHaveValue('a');

    await tapControl(page, 'Undo');

    await expect(getInput(page)).toHaveValue('');
  });
});

test('a handle extends the word that a double tap selects', async ({ page, openCode }) => {
  await openCode('\n\n\n    first();\n    other();\n');
  await openKeyboard(page);
  await selectWord(page, getCode(page, 'first'));

  const handle = await getCenter(page.getByLabel('Selection end'));
  await performDrag(page, handle, { x: handle.x, y: handle.y + ROW_HEIGHT });
  await tapControl(page, 'Cut', 'menuitem');

  await expect(getInput(page)).toHaveValue('\n\n\n    ();\n');
});

test('a tap on the cursor handle offers Paste at the cursor', async ({ page, openCode }) => {
  await openCode('left();\nbelow();\n');
  await page.evaluate(() => navigator.clipboard.writeText('_'));
  await tapAtCenter(page, getCode(page, 'left'));

  // The handle hides itself after a few seconds, which a busy machine can miss.
  await expect(async () => {
    const handle = page.getByLabel('Cursor handle');
    if (await handle.isHidden()) await tapAtCenter(page, getCode(page, 'left'));
    await handle.tap({ timeout: HANDLE_TAP_TIMEOUT_MS });
  }).toPass();
  await tapControl(page, 'Paste', 'menuitem');

  await expect(getInput(page)).toHaveValue('le_ft();\nbelow();\n');
});

test.describe('in a long file', () => {
  test.beforeEach(async ({ page, openCode }) => {
    await openCode(LONG_FUNCTION);
    await tapAtCenter(page, getCode(page, 'step_28'));
  });

  test('the cursor stays above the keyboard that opens over it', async ({ page }) => {
    await expect(getCursor(page)).toBeInViewport({ ratio: 1 });
  });

  test('the long-press menu leaves its line uncovered', async ({ page }) => {
    const word = getCode(page, 'step_22');

    await performLongPress(page, await getCenter(word));

    expect(await isOverlapping(page.getByRole('menu'), word)).toBe(false);
  });

  test('a handle held past the edge keeps scrolling', async ({ page }) => {
    await selectWord(page, getCode(page, 'step_28'));
    const { x, y } = await getCenter(page.getByLabel('Selection end'));

    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    for (const distance of [30, 60, 90]) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x, y: y + distance }],
      });
    }

    await expect(getInput(page)).toHaveValue(/step_90/);
  });

  test('the cursor is on its row at the end of the file', async ({ page }) => {
    await page.keyboard.press('Control+End');
    await page.keyboard.type('last');

    await expect(getCode(page, 'last')).toBeInViewport();
    expect((await getBox(getCursor(page))).y).toBe((await getBox(getCode(page, 'last'))).y);
  });

  test('a pinch enlarges the text and keeps the cursor in view', async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    for (const radius of range(40, 120, 10)) {
      await session.send('Input.dispatchTouchEvent', {
        type: radius === 40 ? 'touchStart' : 'touchMove',
        touchPoints: [-radius, radius].map((offset, id) => ({ x: 200, y: 300 + offset, id })),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect(getCode(page, 'step_28')).toHaveCSS('font-size', '24px');
    await expect(getCode(page, 'step_28')).toBeInViewport();
  });

  test('the position survives a visit to another screen', async ({ page }) => {
    await page.keyboard.press('Control+End');
    await tapControl(page, 'Hide simulated keyboard');

    await tapControl(page, 'Settings', 'tab');
    await tapControl(page, 'Editor', 'tab');

    await expect(getCode(page, 'step_2999')).toBeInViewport();
  });
});

test.describe('with soft wrap off', () => {
  test.beforeEach(({ openCode }) =>
    openCode(`first();${' '.repeat(50)}last();\n`, { softWrap: false }),
  );

  test('a tap after a swipe lands on the text under it', async ({ page }) => {
    await performDrag(page, { x: 380, y: 400 }, { x: 60, y: 400 });

    await tapAtCenter(page, getCode(page, 'last'));
    await page.keyboard.type('_');

    await expect(getCode(page, 'la_st')).toBeInViewport();
  });

  test('the view follows the cursor sideways', async ({ page }) => {
    await tapAtCenter(page, getCode(page, 'first'));
    await expect(getCode(page, 'last')).not.toBeInViewport();

    await page.keyboard.press('End');

    await expect(getCode(page, 'last')).toBeInViewport({ ratio: 1 });
  });
});

test('a tap on a line number goes to the start of that line', async ({ page, openCode }) => {
  await openCode('first();\nsecond();\n');
  await openKeyboard(page);

  await tapAtCenter(page, getCode(page, '2'));
  await page.keyboard.type('_');

  await expect(getInput(page)).toHaveValue('first();\n_second();\n');
});

test('a line that a search revealed is still visible after a visit to another tab', async ({
  page,
  openCode,
}) => {
  await openCode('fn main() {}\n');
  await openKeyboard(page);
  await page.keyboard.press('Control+Shift+F');
  await page.locator('input:focus').fill('step_2500');
  await tapControl(page, /step_2500/);
  await expect(getCode(page, 'step_2500')).toBeInViewport();

  await tapControl(page, 'main.rs', 'tab');
  await expect(getCode(page, 'fn main() {}')).toBeInViewport();
  await tapControl(page, 'steps.rs', 'tab');

  await expect(getCode(page, 'step_2500')).toBeInViewport();
});
