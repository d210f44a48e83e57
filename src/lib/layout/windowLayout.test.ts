import { getWindowLayout } from './windowLayout';

test.each([
  [360, 640, 'narrow'],
  [599, 900, 'narrow'],
  [412, 400, 'narrow'],
  [568, 320, 'medium'],
  [600, 900, 'medium'],
  [839, 700, 'medium'],
  [915, 479, 'medium'],
  [840, 480, 'wide'],
])('a window of %i by %i dp is %s', (width, height, expectedLayout) => {
  expect(getWindowLayout({ width, height })).toBe(expectedLayout);
});
