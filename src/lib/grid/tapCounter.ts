import type { Point } from './geometry';

/** Android's double-tap timeout. */
const MULTI_TAP_TIMEOUT_MS = 300;
const MAX_MULTI_TAP_DISTANCE = 20;

/**
 * Returns a function that gives each tap its 1-based number in a series of quick taps. Unlike a
 * double-tap recognizer, this never delays the first tap.
 */
export function createTapCounter(): (point: Point, timestamp: number) => number {
  let lastTap = { x: 0, y: 0, timestamp: -Infinity, count: 0 };
  return ({ x, y }, timestamp) => {
    const continuesSeries =
      timestamp - lastTap.timestamp <= MULTI_TAP_TIMEOUT_MS &&
      Math.hypot(x - lastTap.x, y - lastTap.y) <= MAX_MULTI_TAP_DISTANCE;
    lastTap = { x, y, timestamp, count: continuesSeries ? lastTap.count + 1 : 1 };
    return lastTap.count;
  };
}
