import type { InterfaceColors, Theme } from './Theme';

/** In ANSI order. */
const HUE_NAMES = ['red', 'green', 'yellow', 'blue', 'magenta', 'cyan'] as const;

type HueName = (typeof HUE_NAMES)[number];

export type SyntaxHues = Record<
  'keyword' | 'string' | 'number' | 'type' | 'function' | 'macro',
  HueName
>;

interface Palette extends Omit<InterfaceColors, 'error' | 'success' | 'info'> {
  isDark: boolean;
  comment: string;
  brightForeground: string;
  hues: Record<HueName, readonly [normal: string, bright: string]>;
}

/** Derives the status, syntax and terminal colors from one set of hues. */
export function createTheme(syntaxHues: SyntaxHues, palette: Palette): Theme {
  const { isDark, comment, brightForeground, hues, ...colors } = palette;
  const getHue = (name: HueName): string => hues[name][0];
  const getBrightHue = (name: HueName): string => hues[name][1];
  return {
    isDark,
    colors: { ...colors, error: getHue('red'), success: getHue('green'), info: getHue('blue') },
    syntax: {
      plain: colors.foreground,
      keyword: getHue(syntaxHues.keyword),
      string: getHue(syntaxHues.string),
      number: getHue(syntaxHues.number),
      constant: getBrightHue(syntaxHues.number),
      comment,
      type: getHue(syntaxHues.type),
      function: getHue(syntaxHues.function),
      macro: getHue(syntaxHues.macro),
      attribute: getHue(syntaxHues.macro),
      lifetime: getBrightHue(syntaxHues.keyword),
      property: getBrightHue(syntaxHues.function),
      punctuation: colors.mutedForeground,
    },
    // ANSI black and white are greys in every theme, so that text in either stays readable.
    terminal: [
      isDark ? comment : brightForeground,
      ...HUE_NAMES.map(getHue),
      colors.mutedForeground,
      comment,
      ...HUE_NAMES.map(getBrightHue),
      isDark ? brightForeground : colors.foreground,
    ],
  };
}
