import { expect, type Locator, type Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { createTestProject } from '../support/testApp';
import { test as baseTest } from './support/test';
import { getCenter, performDrag, performLongPress, tapControl } from './support/touch';

const ROW_HEIGHT = 22;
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

function getCode(page: Page, text: string | RegExp) {
  return page.getByLabel('Code editor').getByText(text, { exact: true });
}

async function getBox(locator: Locator) {
  return (await locator.boundingBox())!;
}

async function countVisibleRows(page: Page) {
  return Math.floor((await getBox(page.getByLabel('Code editor'))).height / ROW_HEIGHT);
}

/** Waits for the keyboard too, since it moves the code. */
async function tapAtCenter(page: Page, locator: Locator) {
  const { x, y } = await getCenter(locator);
  await page.touchscreen.tap(x, y);
  await page.getByRole('button', { name: 'Left arrow' }).waitFor();
}

/** Stops the page's clock, so that a busy machine cannot turn this into two single taps. */
async function performDoubleTap(page: Page, locator: Locator) {
  const readClock = await page.evaluateHandle(() => {
    const { now } = Date;
    const time = now() + 1_000;
    Date.now = () => time;
    return now;
  });
  await tapAtCenter(page, locator);
  await tapAtCenter(page, locator);
  await page.evaluate((now) => {
    Date.now = now;
  }, readClock);
}

test('types a block with the soft keyboard and the symbol row', async ({ page, openCode }) => {
  await openCode('');
  await tapAtCenter(page, page.getByLabel('Code editor'));

  await test.step('at least 18 lines show above the keyboard', async () => {
    expect(await countVisibleRows(page)).toBeGreaterThanOrEqual(18);
  });

  await test.step('symbols are paired and composed text appears once', async () => {
    await page.keyboard.type('greet');
    await tapControl(page, '(');
    await tapControl(page, '"');
    const session = await page.context().newCDPSession(page);
    for (const text of ['ㅎ', '하', '한']) {
      await session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    }
    await page.keyboard.insertText('한');
    await page.keyboard.type('🦀end');
    await expect(page.getByLabel('Code input')).toHaveValue('greet("한🦀end")');
  });

  await test.step('the cursor lines up after wide characters', async () => {
    await tapControl(page, 'Tab');
    const text = await getBox(getCode(page, 'end"'));
    await expect
      .poll(async () => (await getCenter(page.getByTestId('cursor'))).x)
      .toBeCloseTo(text.x + text.width, 0);
  });

  await test.step('dragging along the toolbar moves the cursor', async () => {
    const { y } = await getCenter(page.getByRole('toolbar'));
    await performDrag(page, { x: 290, y }, { x: 20, y });
    await performLongPress(page, await getCenter(page.getByRole('button', { name: '&' })));
    await expect(page.getByLabel('Code input')).toHaveValue('|greet("한🦀end")');
  });

  await test.step('six lines and the cursor show above the keyboard in landscape', async () => {
    await page.setViewportSize({ width: 915, height: 412 });
    await expect.poll(() => countVisibleRows(page)).toBe(6);
    await expect(page.getByTestId('cursor')).toBeInViewport();
  });

  await test.step('undo history survives rotation', async () => {
    await tapControl(page, 'Undo');
    await expect(page.getByLabel('Code input')).toHaveValue('greet("한🦀end")');
  });
});

test('selects, cuts and pastes by touch', async ({ page, context, openCode }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openCode('\n\n\n    first();\n    other();\n');

  await test.step('a double tap selects a word, and a handle extends it', async () => {
    await tapAtCenter(page, page.getByLabel('Code editor'));
    await performDoubleTap(page, getCode(page, 'first'));
    const handle = await getCenter(page.getByLabel('Selection end'));
    await performDrag(page, handle, { x: handle.x, y: handle.y + ROW_HEIGHT });
    await tapControl(page, 'Cut', 'menuitem');
    await expect(page.getByLabel('Code input')).toHaveValue('\n\n\n    ();\n');
  });

  await test.step('a long press opens the menu', async () => {
    await performLongPress(page, await getCenter(page.getByLabel('Code editor')));
    await tapControl(page, 'Paste', 'menuitem');
    await expect(page.getByLabel('Code input')).toHaveValue('\n\n\n    ();\nfirst();\n    other');
  });
});

test('scrolls a long file', async ({ page, openCode }) => {
  await openCode(LONG_FUNCTION);

  await test.step('the cursor stays above the keyboard that opens over it', async () => {
    await tapAtCenter(page, getCode(page, 'step_28'));
    await expect(page.getByTestId('cursor')).toBeInViewport({ ratio: 1 });
  });

  await test.step('the enclosing function sticks to the top', async () => {
    await expect(page.getByLabel('Enclosing scopes')).toContainText('fn main() {');
  });

  await test.step('a handle held past the edge keeps scrolling', async () => {
    await performDoubleTap(page, getCode(page, 'step_28'));
    const { x, y } = await getCenter(page.getByLabel('Selection end'));
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    for (const distance of [30, 60, 90]) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x, y: y + distance }],
      });
    }
    await expect(page.getByLabel('Code input')).toHaveValue(/step_90/);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  });

  await test.step('the cursor is on its row at the end of the file', async () => {
    await page.keyboard.press('Control+End');
    await page.keyboard.type('last');
    await expect(getCode(page, 'last')).toBeInViewport();
    expect((await getBox(page.getByTestId('cursor'))).y).toBe(
      (await getBox(getCode(page, 'last'))).y,
    );
  });

  await test.step('a pinch enlarges the text and keeps the cursor in view', async () => {
    const session = await page.context().newCDPSession(page);
    for (const radius of range(40, 120, 10)) {
      await session.send('Input.dispatchTouchEvent', {
        type: radius === 40 ? 'touchStart' : 'touchMove',
        touchPoints: [-radius, radius].map((offset, id) => ({ x: 200, y: 300 + offset, id })),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(getCode(page, 'last')).toHaveCSS('font-size', '24px');
    await expect(getCode(page, 'last')).toBeInViewport();
  });

  await test.step('the position survives a visit to another screen', async () => {
    await tapControl(page, 'Hide simulated keyboard');
    await tapControl(page, 'Settings', 'tab');
    await tapControl(page, 'Editor', 'tab');
    await expect(getCode(page, 'last')).toBeInViewport();
    await expect(page.getByTestId('cursor')).toBeInViewport();
  });
});

test('scrolls sideways when soft wrap is off', async ({ page, openCode }) => {
  await openCode(`first();${' '.repeat(50)}last();\n`, { softWrap: false });
  await expect(getCode(page, 'last')).not.toBeInViewport();

  await test.step('a tap after a swipe lands on the text under it', async () => {
    await performDrag(page, { x: 380, y: 400 }, { x: 60, y: 400 });
    await tapAtCenter(page, getCode(page, 'last'));
    await page.keyboard.type('_');
    await expect(getCode(page, 'la_st')).toBeInViewport();
  });

  await test.step('the view follows the cursor back', async () => {
    await page.keyboard.press('Control+End');
    await expect(getCode(page, 'first')).toBeInViewport({ ratio: 1 });
  });

  await test.step('a tap on a line number goes to the start of that line', async () => {
    await tapAtCenter(page, getCode(page, '1'));
    await page.keyboard.type('_');
    await expect(getCode(page, '_first')).toBeInViewport();
  });
});

test('keeps the scroll position of each tab', async ({ page, openCode }) => {
  await openCode('fn main() {}\n');
  await tapAtCenter(page, page.getByLabel('Code editor'));

  await test.step('a jump from another screen reveals a distant line', async () => {
    await page.keyboard.press('Control+Shift+F');
    await page.locator('input:focus').fill('step_2500');
    await tapControl(page, /step_2500/);
    await expect(getCode(page, 'step_2500')).toBeInViewport();
    await expect(page.getByTestId('cursor')).toBeInViewport();
  });

  await test.step('the line is back after a visit to another tab', async () => {
    await tapControl(page, 'main.rs', 'tab');
    await expect(getCode(page, 'fn main() {}')).toBeInViewport();
    await tapControl(page, 'steps.rs', 'tab');
    await expect(getCode(page, 'step_2500')).toBeInViewport();
  });
});
