import { expect } from '@playwright/test';
import { range } from 'es-toolkit';

import { createTestProject } from '../support/testApp';
import { getBox, getCode } from './support/editor';
import { test } from './support/test';
import { getCenter, performDrag, tapControl } from './support/touch';

const CODE = range(500)
  .map((index) => `fn run_${index}() {\n    step_${index}();\n}\n`)
  .join('\n');

test.beforeEach(async ({ page, peacrab }) => {
  await peacrab.prepareData(async (app) => {
    const { project } = await createTestProject(app, 'hello', { 'src/main.rs': CODE });
    // An untrusted project starts no language server, which none of this may need.
    await app.stores.projects.getState().updateProject(project.id, { isTrusted: false });
  });
  await peacrab.openApp('/editor');
  await getCode(page, 'step_0').waitFor();
});

test('a tap on an arrow folds its block and leaves the keyboard closed', async ({ page }) => {
  const { x, y } = await getCenter(page.getByTestId('unfolded-arrow').first());

  await page.touchscreen.tap(x, y);

  await expect(getCode(page, 'fn run_0() {...}')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Left arrow' })).toBeHidden();
});

test('after Fold all, a tap on a placeholder opens that body', async ({ page }) => {
  await tapControl(page, 'More commands');
  await tapControl(page, 'Fold all', 'menuitem');
  await expect(page.getByRole('menu')).toBeHidden();
  const name = await getBox(getCode(page, 'run_1'));

  await page.touchscreen.tap(name.x + name.width * 2.2, name.y + name.height / 2);

  await expect(getCode(page, /^step_\d+$/)).toHaveText(['step_1']);
});

test('the scroll handle drags to the end of the file', async ({ page }) => {
  await page.mouse.move(200, 400);
  // The handle hides after two seconds, which a busy machine can spend before the drag starts.
  await expect(async () => {
    await page.mouse.wheel(0, 100);
    const handle = (await page.getByLabel('Scroll handle').boundingBox({ timeout: 5_000 }))!;
    const start = { x: handle.x + handle.width / 2, y: handle.y + handle.height / 2 };

    await performDrag(page, start, { x: start.x, y: 910 });

    await expect(getCode(page, 'step_499')).toBeInViewport({ timeout: 5_000 });
  }).toPass();
});
