import type { Token, TokenKind } from './Language';

/** Returns the first match at or after `offset`. `pattern` must have the `g` flag. */
export function findMatch(pattern: RegExp, text: string, offset: number): RegExpExecArray | null {
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

export function getMatchEnd(match: RegExpExecArray): number {
  return match.index + match[0].length;
}

/** Unlike `String.matchAll`, this does not copy `pattern`, which dominates on short lines. */
export function findPatternMatches(pattern: RegExp, text: string): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  let match = findMatch(pattern, text, 0);
  while (match !== null) {
    matches.push(match);
    match = findMatch(pattern, text, getMatchEnd(match));
  }
  return matches;
}

export function findTokens(
  pattern: RegExp,
  text: string,
  classifyMatch: (match: RegExpExecArray) => TokenKind | null,
): Token[] {
  const tokens: Token[] = [];
  for (const match of findPatternMatches(pattern, text)) {
    const kind = classifyMatch(match);
    if (kind !== null) tokens.push({ from: match.index, to: getMatchEnd(match), kind });
  }
  return tokens;
}

function isEscaped(text: string, offset: number): boolean {
  let backslashCount = 0;
  while (text[offset - backslashCount - 1] === '\\') backslashCount++;
  return backslashCount % 2 === 1;
}

/** Returns the offset after the closing `delimiter`, or null when the line does not have it. */
export function findStringEnd(
  text: string,
  offset: number,
  delimiter: string,
  hasEscapes: boolean,
): number | null {
  let index = text.indexOf(delimiter, offset);
  while (hasEscapes && index !== -1 && isEscaped(text, index)) {
    index = text.indexOf(delimiter, index + 1);
  }
  return index === -1 ? null : index + delimiter.length;
}
