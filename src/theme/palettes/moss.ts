import { createTheme, type SyntaxHues } from '../createTheme';
import type { ThemeVariants } from '../Theme';

const SYNTAX_HUES: SyntaxHues = {
  keyword: 'green',
  string: 'yellow',
  number: 'red',
  type: 'cyan',
  function: 'blue',
  macro: 'magenta',
};

/** Green greys with a leaf accent. */
export const MOSS: ThemeVariants = {
  light: createTheme(SYNTAX_HUES, {
    isDark: false,
    background: '#f5f7f0',
    surface: '#fcfdf9',
    muted: '#e2e8d9',
    border: '#c9d2bd',
    foreground: '#2c372a',
    mutedForeground: '#59664f',
    brightForeground: '#151d13',
    comment: '#5e6955',
    accent: '#386e26',
    accentForeground: '#ffffff',
    warning: '#806000',
    currentLine: '#ecf0e4',
    selection: '#d8eac9',
    searchMatch: '#f3e9b4',
    hues: {
      red: ['#ab3b28', '#8e3121'],
      green: ['#336d20', '#265118'],
      yellow: ['#7f5d00', '#5b4300'],
      blue: ['#2a5f94', '#224d78'],
      magenta: ['#8c3f82', '#73346b'],
      cyan: ['#136b62', '#0e4d46'],
    },
  }),
  dark: createTheme(SYNTAX_HUES, {
    isDark: true,
    background: '#101510',
    surface: '#171e17',
    muted: '#313d30',
    border: '#2d382c',
    foreground: '#ccd6c5',
    mutedForeground: '#a9b7a1',
    brightForeground: '#eff5ea',
    comment: '#92a18a',
    accent: '#86bf62',
    accentForeground: '#0e130e',
    warning: '#ecc84e',
    currentLine: '#1a221a',
    selection: '#213a22',
    searchMatch: '#373113',
    hues: {
      red: ['#e8927c', '#efb2a3'],
      green: ['#96c774', '#afd495'],
      yellow: ['#d9bf77', '#e3d09b'],
      blue: ['#83b5d6', '#a5cae1'],
      magenta: ['#cf9fc9', '#debeda'],
      cyan: ['#6cc4ab', '#8dd1be'],
    },
  }),
};
