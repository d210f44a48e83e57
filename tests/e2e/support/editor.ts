import type { Locator, Page } from '@playwright/test';

import { getCenter } from './touch';

export const ROW_HEIGHT = 22;

export function getCode(page: Page, text: string | RegExp) {
  return page.getByLabel('Code editor').getByText(text, { exact: true });
}

export async function getBox(locator: Locator) {
  return (await locator.boundingBox())!;
}

export async function countVisibleRows(page: Page) {
  return Math.floor((await getBox(page.getByLabel('Code editor'))).height / ROW_HEIGHT);
}

/** Waits for the keyboard too, since it moves the code. */
export async function tapAtCenter(page: Page, locator: Locator) {
  const { x, y } = await getCenter(locator);
  await page.touchscreen.tap(x, y);
  await page.getByRole('button', { name: 'Left arrow' }).waitFor();
}

/** Stops the page's clock, so that a busy machine cannot turn this into two single taps. */
export async function selectWord(page: Page, locator: Locator) {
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

/** Tells whether two elements share any part of the screen's height. */
export async function isOverlapping(first: Locator, second: Locator) {
  const [firstBox, secondBox] = [await getBox(first), await getBox(second)];
  return firstBox.y < secondBox.y + secondBox.height && secondBox.y < firstBox.y + firstBox.height;
}
