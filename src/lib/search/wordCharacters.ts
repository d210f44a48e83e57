/** The Unicode categories of ripgrep's `\w`, as the contents of a character class. */
export const WORD_CATEGORIES = String.raw`\p{L}\p{M}\p{Nd}\p{Nl}\p{Pc}`;

/** The other categories. One class cannot contain the negation of another. */
export const NON_WORD_CATEGORIES = String.raw`\p{Z}\p{S}\p{C}\p{No}\p{Pd}\p{Ps}\p{Pe}\p{Pi}\p{Pf}\p{Po}`;

const WORD_END_PATTERN = new RegExp(`[${WORD_CATEGORIES}]$`, 'u');
const WORD_START_PATTERN = new RegExp(`^[${WORD_CATEGORIES}]`, 'u');
const MAX_CODE_POINT_LENGTH = 2;

export function startsWithWordCharacter(text: string): boolean {
  return WORD_START_PATTERN.test(text);
}

export function hasAdjacentWordCharacter(text: string, from: number, to: number): boolean {
  return (
    WORD_END_PATTERN.test(text.slice(Math.max(0, from - MAX_CODE_POINT_LENGTH), from)) ||
    startsWithWordCharacter(text.slice(to, to + MAX_CODE_POINT_LENGTH))
  );
}
