import { getRevealDistance } from './scrollReveal';

const VIEWPORT = { top: 50, height: 500 };

test.each([
  ['is visible whole', { top: 100, height: 200 }, 0],
  ['ends below the viewport', { top: 500, height: 100 }, 58],
  ['is higher than the viewport', { top: 500, height: 900 }, 450],
  ['starts above the viewport', { top: 20, height: 900 }, 0],
  ['starts below the viewport', { top: 600, height: 100 }, 0],
])('scrolls for a view that %s', (_description, view, expectedDistance) => {
  expect(getRevealDistance(view, VIEWPORT)).toBe(expectedDistance);
});
