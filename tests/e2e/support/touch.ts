import type { Locator, Page } from '@playwright/test';
import { delay } from 'es-toolkit';

import { REPEATED_TAP_TIMEOUT_MS } from '@/lib/TapGuard';

const LONG_PRESS_DURATION_MS = 900;
const DOUBLE_TAP_INTERVAL_MS = 150;
const DRAG_STEP_COUNT = 8;

/**
 * Without this pause Chromium interprets a drag as a fling, and the next tap only stops the fling.
 */
const DRAG_RELEASE_DELAY_MS = 150;

interface Point {
  x: number;
  y: number;
}

async function performTouch(page: Page, points: Point[], holdDurationMs: number) {
  const session = await page.context().newCDPSession(page);
  for (const [index, point] of points.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
  }
  // The page's own timer, so that a busy page still sees the whole duration.
  await page.evaluate(
    (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
    holdDurationMs,
  );
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export function performLongPress(page: Page, point: Point) {
  return performTouch(page, [point], LONG_PRESS_DURATION_MS);
}

export function performDrag(page: Page, start: Point, end: Point) {
  const points = Array.from({ length: DRAG_STEP_COUNT + 1 }, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / DRAG_STEP_COUNT,
    y: start.y + ((end.y - start.y) * index) / DRAG_STEP_COUNT,
  }));
  return performTouch(page, points, DRAG_RELEASE_DELAY_MS);
}

let lastTapTimeMs = 0;

/**
 * Taps once, and late enough that the app cannot interpret it as the second tap of a double tap.
 */
export async function tapElement(locator: Locator) {
  await delay(Math.max(0, lastTapTimeMs + REPEATED_TAP_TIMEOUT_MS - Date.now()));
  await locator.tap();
  lastTapTimeMs = Date.now();
}

/** The events carry their own times, so that the taps are a double tap on a busy machine too. */
export async function performDoubleTap(
  page: Page,
  point: Point,
  waitBetweenTaps?: () => Promise<unknown>,
) {
  const session = await page.context().newCDPSession(page);
  async function dispatchTap(timeMs: number) {
    const timestamp = timeMs / 1000;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
      timestamp,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  }
  const endTime = Date.now();
  await dispatchTap(endTime - DOUBLE_TAP_INTERVAL_MS);
  await waitBetweenTaps?.();
  await dispatchTap(endTime);
  await session.detach();
  lastTapTimeMs = endTime;
}

export function tapControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return tapElement(page.getByRole(role, { name, exact: true }));
}
