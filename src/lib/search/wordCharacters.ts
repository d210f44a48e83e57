/** The Unicode categories of ripgrep's `\w`, as the contents of a character class. */
export const WORD_CATEGORIES = String.raw`\p{L}\p{M}\p{Nd}\p{Nl}\p{Pc}`;

/** The other categories. One class cannot contain the negation of another. */
const NON_WORD_CATEGORIES = String.raw`\p{Z}\p{S}\p{C}\p{No}\p{Pd}\p{Ps}\p{Pe}\p{Pi}\p{Pf}\p{Po}`;

const CATEGORIES_BY_ESCAPE: Record<string, string> = {
  '\\w': WORD_CATEGORIES,
  '\\W': NON_WORD_CATEGORIES,
};

/** Quoted text, an escape, or a whole character class. */
const REGEX_TOKEN_PATTERN = /\\Q.*?(?:\\E|$)|\\.|\[\^?\]?(?:\[:\^?\w+:\]|\\.|[^\\\]])*\]/g;

const WORD_END_PATTERN = new RegExp(`[${WORD_CATEGORIES}]$`, 'u');
const WORD_START_PATTERN = new RegExp(`^[${WORD_CATEGORIES}]`, 'u');
const MAX_CODE_POINT_LENGTH = 2;

export function hasAdjacentWordCharacter(text: string, from: number, to: number): boolean {
  return (
    WORD_END_PATTERN.test(text.slice(Math.max(0, from - MAX_CODE_POINT_LENGTH), from)) ||
    WORD_START_PATTERN.test(text.slice(to, to + MAX_CODE_POINT_LENGTH))
  );
}

/** Rewrites `\w` and `\W` in the valid regex `source`. RE2's own are ASCII, and split `größe`. */
export function expandWordClasses(source: string): string {
  return source.replace(REGEX_TOKEN_PATTERN, (token) => {
    if (token.startsWith('[')) {
      return token.replace(/\\./g, (escape) => CATEGORIES_BY_ESCAPE[escape] ?? escape);
    }
    const categories = CATEGORIES_BY_ESCAPE[token];
    return categories === undefined ? token : `[${categories}]`;
  });
}
