import { collectGraphemes } from 'unicode-segmenter/grapheme';

import type { OffsetRange } from '@/lib/documents/positions';

import { INITIAL_LINE_STATE } from '../syntax/Language';
import { rustLanguage } from '../syntax/rust';
import { MAX_HIGHLIGHTED_LENGTH } from '../syntax/tokenizeLine';

/** Two characters of one name, lifetime, macro name, escape or operator. */
const TOKEN_PAIR_PATTERN =
  /^(?:[\w\u0080-\uFFFF'$#&][\w\u0080-\uFFFF]|\w[!#]|\\.|[-+*/%^&|=!<>.:]{2})$/;
/** From here on, scripts such as Chinese and Japanese may break between any two characters. */
const FIRST_IDEOGRAPHIC_CHARACTER = '\u2E80';
const TRAILING_PUNCTUATION = ' ,;:?)]}>';

/** Includes character literals. */
export function findStringLiterals(text: string): OffsetRange[] {
  return rustLanguage
    .scanLiterals(text.slice(0, MAX_HIGHLIGHTED_LENGTH), INITIAL_LINE_STATE)
    .literals.filter(({ kind }) => kind === 'string');
}

/** True only after an ASCII character: any other boundary requires segmenting the whole row. */
function isGraphemeStart(text: string, offset: number): boolean {
  if (text.charAt(offset) <= '~') return true;
  if (text.charAt(offset - 1) > '~') return false;
  return collectGraphemes(text.slice(offset - 1, offset + 2))[0]?.length === 1;
}

/** True after a space or a comma, and before the dot of a method or a field. */
function isBetweenExpressions(text: string, offset: number): boolean {
  const before = text.charAt(offset - 1);
  const after = text.charAt(offset);
  if (before === ' ' || before === ',') return after !== ' ';
  return after === '.' && before !== '.' && /[a-z_]/i.test(text.charAt(offset + 1));
}

/** True after the `::` of a path and the `(` of an argument list. */
function isInsideCall(text: string, offset: number): boolean {
  return /^(?::[^: ]|\([^) ])$/.test(text.slice(offset - 1, offset + 1));
}

function isTokenBoundary(text: string, offset: number): boolean {
  if (text.charAt(offset) >= FIRST_IDEOGRAPHIC_CHARACTER) return true;
  const isAtDecimalPoint = /\d\.\d/.test(text.slice(Math.max(0, offset - 2), offset + 2));
  return !isAtDecimalPoint && !TOKEN_PAIR_PATTERN.test(text.slice(offset - 1, offset + 1));
}

/**
 * Returns the break offset for a row that can fit `from` to `to`, which is a grapheme boundary. A
 * token or one of `unbrokenRanges` is split only when it fills the row.
 */
export function findRowBreak(
  text: string,
  { from, to }: OffsetRange,
  unbrokenRanges: readonly OffsetRange[],
): number {
  const textStart = to - text.slice(from, to).trimStart().length;

  function findLastBreak(minOffset: number, isBreak: (offset: number) => boolean): number | null {
    for (let offset = to; offset > minOffset; offset--) {
      if (!isBreak(offset) || (offset < to && !isGraphemeStart(text, offset))) continue;
      if (!unbrokenRanges.some((range) => range.from < offset && offset < range.to)) return offset;
    }
    return null;
  }

  const startsOperand = (offset: number): boolean =>
    isTokenBoundary(text, offset) && !TRAILING_PUNCTUATION.includes(text.charAt(offset));
  // A preferred break is skipped when it would leave two thirds of the row empty.
  const minPreferredOffset = textStart + (to - textStart) / 3;
  return (
    findLastBreak(minPreferredOffset, (offset) => isBetweenExpressions(text, offset)) ??
    findLastBreak(minPreferredOffset, (offset) => isInsideCall(text, offset)) ??
    findLastBreak(textStart + 1, startsOperand) ??
    findLastBreak(textStart, (offset) => isTokenBoundary(text, offset)) ??
    to
  );
}
