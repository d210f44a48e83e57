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

/** High contrast, with true black in dark. */
export const GRAPHITE: ThemeVariants = {
  light: createTheme(SYNTAX_HUES, {
    isDark: false,
    background: '#ffffff',
    surface: '#f7f7f7',
    muted: '#e4e4e4',
    border: '#b5b5b5',
    foreground: '#111111',
    mutedForeground: '#474747',
    brightForeground: '#000000',
    comment: '#555555',
    accent: '#1f1f1f',
    accentForeground: '#ffffff',
    warning: '#6e5000',
    currentLine: '#f3f3f3',
    selection: '#d6e2f5',
    searchMatch: '#f7e9a0',
    hues: {
      red: ['#a3121f', '#830e19'],
      green: ['#0d5c1f', '#093d14'],
      yellow: ['#6b4d00', '#473300'],
      blue: ['#0a47a9', '#083987'],
      magenta: ['#7a1fa2', '#631984'],
      cyan: ['#00596b', '#003b47'],
    },
  }),
  dark: createTheme(SYNTAX_HUES, {
    isDark: true,
    background: '#000000',
    surface: '#111111',
    muted: '#303030',
    border: '#454545',
    foreground: '#f2f2f2',
    mutedForeground: '#b8b8b8',
    brightForeground: '#ffffff',
    comment: '#a8a8a8',
    accent: '#ffffff',
    accentForeground: '#000000',
    warning: '#ffd83d',
    currentLine: '#151515',
    selection: '#24344d',
    searchMatch: '#3d3608',
    hues: {
      red: ['#ff9191', '#ffbfbf'],
      green: ['#7fe08e', '#a4e9af'],
      yellow: ['#ffd866', '#ffe494'],
      blue: ['#82bcff', '#b0d5ff'],
      magenta: ['#e2a3ff', '#f0d1ff'],
      cyan: ['#66e0e6', '#8de8ec'],
    },
  }),
};
