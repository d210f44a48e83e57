import { minBy, uniq } from 'es-toolkit';

import type { OffsetRange } from '@/lib/documents/positions';
import { INITIAL_LINE_STATE, type TokenKind } from '@/lib/editor/syntax/Language';
import { rustLanguage } from '@/lib/editor/syntax/rust';
import { tokenizeLine } from '@/lib/editor/syntax/tokenizeLine';

interface LineSegment<Mark> {
  text: string;
  kind: TokenKind | null;
  /** The shortest mark that covers the segment. */
  mark: Mark | undefined;
  startingMarks: Mark[];
}

/** Splits a line of Rust at each end of a token or a mark. The last segment is empty. */
export function splitMarkedLine<Mark extends OffsetRange>(
  text: string,
  marks: readonly Mark[],
): LineSegment<Mark>[] {
  const tokens = tokenizeLine(text, rustLanguage, INITIAL_LINE_STATE);
  const boundaries = [...tokens, ...marks].flatMap(({ from, to }) => [from, to]);
  const offsets = uniq([0, ...boundaries, text.length]).sort((first, second) => first - second);
  return offsets.map((offset, index) => {
    const coversOffset = ({ from, to }: OffsetRange): boolean => from <= offset && offset < to;
    return {
      text: text.slice(offset, offsets[index + 1]),
      kind: tokens.findLast(coversOffset)?.kind ?? null,
      mark: minBy(marks.filter(coversOffset), ({ from, to }) => to - from),
      startingMarks: marks.filter(({ from }) => from === offset),
    };
  });
}
