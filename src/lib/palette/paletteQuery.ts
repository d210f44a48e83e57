/** The first character of the palette's text chooses what it lists, as in VS Code. */
export const PREFIXES_BY_MODE = { all: '', commands: '>', symbols: '#', line: ':' } as const;

export type PaletteMode = keyof typeof PREFIXES_BY_MODE;

export interface PaletteQuery {
  mode: PaletteMode;
  term: string;
}

const PREFIXED_MODES = ['commands', 'symbols', 'line'] as const;

export function parsePaletteQuery(text: string): PaletteQuery {
  const mode = PREFIXED_MODES.find((name) => text.startsWith(PREFIXES_BY_MODE[name])) ?? 'all';
  return { mode, term: text.slice(PREFIXES_BY_MODE[mode].length).trim() };
}
