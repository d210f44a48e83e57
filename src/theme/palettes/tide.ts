import { createTheme, type SyntaxHues } from '../createTheme';
import type { ThemeVariants } from '../Theme';

const SYNTAX_HUES: SyntaxHues = {
  keyword: 'magenta',
  string: 'green',
  number: 'yellow',
  type: 'cyan',
  function: 'blue',
  macro: 'red',
};

/** Cool greys with a blue accent. */
export const TIDE: ThemeVariants = {
  light: createTheme(SYNTAX_HUES, {
    isDark: false,
    background: '#f4f7fb',
    surface: '#fcfdff',
    muted: '#e1e8f1',
    border: '#c8d3e1',
    foreground: '#25324a',
    mutedForeground: '#566378',
    brightForeground: '#111a2b',
    comment: '#596679',
    accent: '#1b63b8',
    accentForeground: '#ffffff',
    warning: '#836000',
    currentLine: '#ebf0f7',
    selection: '#d5e5fa',
    searchMatch: '#f4eab8',
    hues: {
      red: ['#b5304a', '#99293e'],
      green: ['#226e3f', '#1a532f'],
      yellow: ['#855c00', '#614300'],
      blue: ['#1b5fb4', '#164f95'],
      magenta: ['#7440c0', '#6437a6'],
      cyan: ['#0b6a7d', '#084e5c'],
    },
  }),
  dark: createTheme(SYNTAX_HUES, {
    isDark: true,
    background: '#0e141d',
    surface: '#151d29',
    muted: '#2b384b',
    border: '#283447',
    foreground: '#cbd6e6',
    mutedForeground: '#a3b2c7',
    brightForeground: '#f0f5fc',
    comment: '#8c9cb3',
    accent: '#5aa9f0',
    accentForeground: '#0b1119',
    warning: '#f2c94c',
    currentLine: '#172030',
    selection: '#1a3352',
    searchMatch: '#343216',
    hues: {
      red: ['#f08a9b', '#f5b3be'],
      green: ['#86c795', '#a5d6b0'],
      yellow: ['#e6c07b', '#edd2a2'],
      blue: ['#74b3f5', '#9fcaf8'],
      magenta: ['#bb9cf2', '#d7c5f7'],
      cyan: ['#62c6d6', '#86d3e0'],
    },
  }),
};
