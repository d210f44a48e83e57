import { readFileSync } from 'node:fs';

import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { kebabCase } from 'es-toolkit';

import { THEMES } from './themes';

/** WCAG AA for normal text. */
const MIN_CONTRAST_RATIO = 4.5;

extend([a11yPlugin]);

const VARIANTS = Object.entries(THEMES).flatMap(([name, variants]) =>
  Object.entries(variants).map(([variant, theme]) => ({ name, variant, ...theme })),
);

function findLowContrastPairs(textColors: readonly string[], fillColors: string[]) {
  return textColors
    .flatMap((text) =>
      fillColors.map((fill) => ({ text, fill, ratio: colord(text).contrast(fill) })),
    )
    .filter(({ ratio }) => ratio < MIN_CONTRAST_RATIO);
}

describe.each(VARIANTS)('$name $variant', ({ colors, syntax, terminal }) => {
  const { background, surface, foreground, mutedForeground, accent, error } = colors;

  test('interface text contrasts with the background and the surface', () => {
    const textColors = [
      foreground,
      mutedForeground,
      accent,
      error,
      colors.warning,
      colors.success,
      colors.info,
    ];

    expect(findLowContrastPairs(textColors, [background, surface])).toEqual([]);
  });

  test('plain and muted text contrast with the muted fill', () => {
    expect(findLowContrastPairs([foreground, mutedForeground], [colors.muted])).toEqual([]);
  });

  test('button labels contrast with their fills', () => {
    expect(findLowContrastPairs([colors.accentForeground], [accent, error])).toEqual([]);
  });

  test('code contrasts with every fill behind it', () => {
    const fillColors = [
      background,
      surface,
      colors.currentLine,
      colors.selection,
      colors.searchMatch,
    ];

    expect(findLowContrastPairs(Object.values({ ...syntax }), fillColors)).toEqual([]);
  });

  test('all 16 terminal colors contrast with the background and the selection', () => {
    expect(terminal).toHaveLength(16);
    expect(findLowContrastPairs(terminal, [background, colors.selection])).toEqual([]);
  });
});

test('the stylesheet declares a class color for each interface color', () => {
  const stylesheet = readFileSync(`${__dirname}/../styles/index.css`, 'utf8');

  const declaredNames = [...stylesheet.matchAll(/--color-([\w-]+):/g)].map(([, name]) => name);

  expect(new Set(declaredNames)).toEqual(
    new Set(Object.keys(THEMES.ember.dark.colors).map(kebabCase)),
  );
});
