import { NON_WORD_CATEGORIES, WORD_CATEGORIES } from './wordCharacters';

const TOKEN_PATTERNS = {
  quotedText: /\\Q.*?(?:\\E|$)/u,
  escape: /\\(?:[pPx]\{[^}]*\}|[pP].|x..|[0-7]{1,3}|.)/u,
  characterClass: /\[\^?\]?(?:\[:\^?\w+:\]|\\.|[^\\\]])*\]/u,
  groupStartOrFlags: /\(\?[^:>)]*[:>)]/u,
  repetitionCount: /\{\d+(?:,\d*)?\}/u,
  character: /./u,
};

const TOKEN_PATTERN = new RegExp(
  Object.values(TOKEN_PATTERNS)
    .map(({ source }) => source)
    .join('|'),
  'gsu',
);

/** The tokens that match no character: assertions, operators and group delimiters. */
const NON_ATOM_PATTERN = /^(?:\\[bBAz]|[()|*+?^$]|\{\d)/;

/** ripgrep's meaning of each escape, as the contents of a character class. */
const CATEGORIES_BY_ESCAPE: Record<string, string> = {
  '\\w': WORD_CATEGORIES,
  '\\W': NON_WORD_CATEGORIES,
  '\\d': String.raw`\p{Nd}`,
  '\\D': String.raw`\P{Nd}`,
  '\\s': String.raw`\p{White_Space}`,
  '\\S': String.raw`\P{White_Space}`,
};

/** Splits the valid RE2 regex `source`. Each character of quoted text is a token of its own. */
function tokenizeRegex(source: string): string[] {
  return (source.match(TOKEN_PATTERN) ?? []).flatMap((token) =>
    token.startsWith('\\Q')
      ? Array.from(token.replace(/^\\Q|\\E$/g, ''), (character) => `\\Q${character}\\E`)
      : token,
  );
}

export function hasWordBoundary(source: string): boolean {
  return tokenizeRegex(source).some((token) => token === '\\b' || token === '\\B');
}

/** Replaces each token of `source` that matches one character. */
export function mapAtoms(source: string, mapAtom: (atom: string) => string): string {
  return tokenizeRegex(source)
    .map((token) => (NON_ATOM_PATTERN.test(token) ? token : mapAtom(token)))
    .join('');
}

/** Rewrites `\w`, `\d`, `\s` and their negations. RE2's own are ASCII, and split `größe`. */
export function expandUnicodeClasses(source: string): string {
  return mapAtoms(source, (atom) => {
    if (atom.startsWith('[')) {
      return atom.replace(/\\./g, (escape) => CATEGORIES_BY_ESCAPE[escape] ?? escape);
    }
    const categories = CATEGORIES_BY_ESCAPE[atom];
    return categories === undefined ? atom : `[${categories}]`;
  });
}
