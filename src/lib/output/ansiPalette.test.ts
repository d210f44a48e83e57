import { getPaletteColor } from './ansiPalette';

const THEME_COLORS = Array.from({ length: 16 }, (_value, index) => `theme-${index}`);

test.each([
  [15, 'theme-15'],
  [16, 'rgb(0, 0, 0)'],
  [208, 'rgb(255, 135, 0)'],
  [231, 'rgb(255, 255, 255)'],
  [255, 'rgb(238, 238, 238)'],
])('maps index %i to %s', (index, expectedColor) => {
  expect(getPaletteColor(index, THEME_COLORS)).toBe(expectedColor);
});
