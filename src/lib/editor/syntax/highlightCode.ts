import { range } from 'es-toolkit';

import { isPrintableAscii, splitCells } from '@/lib/grid/cells';

import { INITIAL_LINE_STATE, type Language, type Token, type TokenKind } from './Language';
import { tokenizeLine } from './tokenizeLine';

export interface HighlightedSpan {
  text: string;
  kind: TokenKind | null;
}

function getGraphemeOffsets(text: string): number[] {
  if (isPrintableAscii(text)) return range(text.length);
  return Array.from(splitCells(text, { tabWidth: 1 }), (cell) => cell.offset);
}

/** Splits `text` where its color changes, never inside a grapheme. A later token wins an overlap. */
export function splitSpans(text: string, tokens: readonly Token[]): HighlightedSpan[] {
  const kinds = new Array<TokenKind | null>(text.length).fill(null);
  for (const { from, to, kind } of tokens) kinds.fill(kind, from, to);
  const startOffsets = getGraphemeOffsets(text).filter(
    (offset, index, offsets) => kinds[offset] !== kinds[offsets[index - 1] ?? -1],
  );
  return startOffsets.map((offset, index) => ({
    text: text.slice(offset, startOffsets[index + 1]),
    kind: kinds[offset] ?? null,
  }));
}

/** Returns the spans of each line of `code`. */
export function highlightCode(code: string, language: Language): HighlightedSpan[][] {
  let state = INITIAL_LINE_STATE;
  return code.split('\n').map((text) => {
    const spans = splitSpans(text, tokenizeLine(text, language, state));
    state = language.scanLiterals(text, state).endState;
    return spans;
  });
}
