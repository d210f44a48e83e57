import { expect, type Page } from '@playwright/test';

import { tapAtCenter } from './support/editor';
import { test } from './support/test';
import { tapControl } from './support/touch';

async function replaceCode(page: Page, text: string) {
  await tapAtCenter(page, page.getByLabel('Code editor'));
  await page.getByRole('button', { name: 'Hide keyboard' }).waitFor();
  await page.keyboard.press('Control+a');
  await page.keyboard.type(text);
}

async function solveExercise(page: Page, number: number) {
  await tapControl(page, 'Check exercise');
  await expect(page.getByText(`Solved · ${number} of 94`)).toBeVisible();
  await tapControl(page, 'Next exercise');
  await expect(page.getByText(`${number + 1} of 94`)).toBeVisible();
}

test('offline, a new user runs and edits a listing, and solves three exercises', async ({
  page,
  peacrab,
}) => {
  peacrab.device.state.isOnline = false;
  await peacrab.prepareData(async ({ system }) => {
    await system.toolchain.prepareLearnContent('books');
    await system.toolchain.prepareLearnContent('exercises');
  });
  await peacrab.openApp();
  await tapControl(page, 'Learn');
  await tapControl(page, /^Exercises/);
  await tapControl(page, 'Start');
  await tapControl(page, 'Exercise actions');
  await tapControl(page, 'Read the chapter', 'menuitem');

  await tapControl(page, 'Run example');
  await expect(page.getByLabel('Example output')).toHaveText('Hello World!');
  await tapControl(page, 'Edit');
  await replaceCode(page, 'fn main() { println!("Edited"); }');
  await tapControl(page, 'Run');
  await expect(page.getByRole('log')).toContainText('Edited');
  await tapControl(page, 'Back to page');

  await tapControl(page, /^intro1\.rs/, 'tab');
  await solveExercise(page, 1);
  await replaceCode(page, 'fn main() { println!("Hello"); }');
  await solveExercise(page, 2);
  await replaceCode(page, 'fn main() { let x = 5; }');
  await solveExercise(page, 3);
});

test('on a small phone, a check that passes closes the keyboard to show Next', async ({
  page,
  peacrab,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await peacrab.prepareData(({ system }) => system.toolchain.prepareLearnContent('exercises'));
  await peacrab.openApp('/exercises');
  await tapControl(page, 'Start');
  await tapAtCenter(page, page.getByLabel('Code editor'));

  await tapControl(page, 'Run');

  await expect(page.getByRole('button', { name: 'Next exercise' })).toBeVisible();
});
