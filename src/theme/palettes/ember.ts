import { createTheme, type SyntaxHues } from '../createTheme';
import type { ThemeVariants } from '../Theme';

const SYNTAX_HUES: SyntaxHues = {
  keyword: 'red',
  string: 'green',
  number: 'magenta',
  type: 'yellow',
  function: 'blue',
  macro: 'cyan',
};

/** Warm greys with an orange accent. */
export const EMBER: ThemeVariants = {
  light: createTheme(SYNTAX_HUES, {
    isDark: false,
    background: '#f8f7f3',
    surface: '#fdfcf9',
    muted: '#e8e5dd',
    border: '#d4cfc4',
    foreground: '#3d3833',
    mutedForeground: '#69645c',
    brightForeground: '#1c1b1a',
    comment: '#6b655b',
    accent: '#a85a17',
    accentForeground: '#fffdf9',
    warning: '#8a6400',
    currentLine: '#f1efe8',
    selection: '#f3e1cb',
    searchMatch: '#f5e8b3',
    hues: {
      red: ['#b03a2e', '#943127'],
      green: ['#476f23', '#36541a'],
      yellow: ['#835e00', '#5f4400'],
      blue: ['#205ea6', '#1a4d88'],
      magenta: ['#96398a', '#7c2f72'],
      cyan: ['#1c6c66', '#15504b'],
    },
  }),
  dark: createTheme(SYNTAX_HUES, {
    isDark: true,
    background: '#151313',
    surface: '#1c1b1a',
    muted: '#403e3c',
    border: '#393836',
    foreground: '#cdccc3',
    mutedForeground: '#b6b4ab',
    brightForeground: '#f2f0e5',
    comment: '#9c9a90',
    accent: '#d97d2f',
    accentForeground: '#151313',
    warning: '#ffca16',
    currentLine: '#201e1d',
    selection: '#402b19',
    searchMatch: '#363012',
    hues: {
      red: ['#d98678', '#e3a69c'],
      green: ['#81af6c', '#9abf8a'],
      yellow: ['#d8b25a', '#e1c37f'],
      blue: ['#5aa9d9', '#7fbce2'],
      magenta: ['#c695d0', '#d7b5de'],
      cyan: ['#5cb8ad', '#7cc6bd'],
    },
  }),
};
