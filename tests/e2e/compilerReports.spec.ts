import { expect, type Locator } from '@playwright/test';

import { LEARNER_ERROR_FILES, LEARNER_ERROR_SOURCES } from '@tests/support/problems/learnerErrors';
import { createTestProject } from '@tests/support/testApp';

import { test } from './support/test';
import { tapControl, tapElement } from './support/touch';

const WINDOW_WIDTH = 360;

// High enough for the list to draw all of its rows.
test.use({ viewport: { width: WINDOW_WIDTH, height: 4_000 } });

/** Resolves to the text of each element that scrolls, is cut off or leaves the window. */
function listOverflowingTexts(report: Locator) {
  return report
    .locator('div, span')
    .evaluateAll(
      (elements, width) =>
        elements
          .filter(
            (element) =>
              element.getBoundingClientRect().right > width ||
              element.scrollWidth > element.clientWidth ||
              element.scrollHeight > element.clientHeight,
          )
          .map((element) => element.textContent),
      WINDOW_WIDTH,
    );
}

test('common beginner errors are fully visible in Problems', async ({ page, peacrab }) => {
  const codes = Object.keys(LEARNER_ERROR_SOURCES);
  await peacrab.prepareData((app) => createTestProject(app, 'hello', LEARNER_ERROR_FILES));
  await peacrab.openApp('/editor');
  await tapControl(page, 'Problems');
  const toggles = page.getByRole('button', { name: /^(Show|Hide) details$/ });
  const report = page.getByLabel('Compiler report');

  for (const [index, code] of codes.entries()) {
    await tapElement(toggles.nth(index));
    await expect(page.getByRole('button', { name: `Explain ${code}` })).toBeVisible();

    await expect(report.getByRole('link').first()).toBeVisible();
    expect(await listOverflowingTexts(report), code).toEqual([]);
  }
});

test('a borrow error is fully visible in Run Output', async ({ page, peacrab }) => {
  const source = `${LEARNER_ERROR_SOURCES.E0382!}fn main() {}\n`;
  await peacrab.prepareData((app) => createTestProject(app, 'hello', { 'src/main.rs': source }));
  await peacrab.openApp('/editor');

  await tapControl(page, 'Run');

  const report = page.getByLabel('Compiler report').filter({ hasText: 'value moved here' });
  await expect(report).toContainText('which does not implement the Copy trait');
  expect(await listOverflowingTexts(report)).toEqual([]);
});
