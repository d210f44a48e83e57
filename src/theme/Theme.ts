/** Each is also a class name color: `mutedForeground` is `text-muted-foreground`. */
export interface InterfaceColors {
  background: string;
  /** Cards, sheets, menus and bars. */
  surface: string;
  /** Fills of pressed rows, tracks and chips. */
  muted: string;
  border: string;
  foreground: string;
  mutedForeground: string;
  accent: string;
  /** Text on a fill of `accent` or `error`. */
  accentForeground: string;
  error: string;
  warning: string;
  success: string;
  info: string;
  /** Fills behind code. */
  currentLine: string;
  selection: string;
  searchMatch: string;
}

export interface SyntaxColors {
  plain: string;
  keyword: string;
  string: string;
  number: string;
  constant: string;
  comment: string;
  type: string;
  function: string;
  macro: string;
  attribute: string;
  lifetime: string;
  property: string;
  punctuation: string;
}

export interface Theme {
  isDark: boolean;
  colors: InterfaceColors;
  syntax: SyntaxColors;
  /** The 16 ANSI colors: black, red, green, yellow, blue, magenta, cyan, white, then the bright. */
  terminal: readonly string[];
}

export type ThemeVariants = Record<'light' | 'dark', Theme>;
