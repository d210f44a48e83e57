import { sortBy } from 'es-toolkit';

import type { OffsetRange } from '../documents/positions';
import { getIndentation } from '../editor/indentation';
import { type HighlightedSpan, splitSpans } from '../editor/syntax/highlightCode';
import type { Language, Token } from '../editor/syntax/Language';
import { tokenizeLine } from '../editor/syntax/tokenizeLine';
import { findChangedWords } from './changedWords';
import { type DiffLine, getDisplayText } from './diffRows';

/** The farthest that a line can move within its hunk and still be compared with its old version. */
const MAX_LINE_SHIFT = 3;

type DiffSegment = { changedText: string } | { spans: HighlightedSpan[] };

interface HighlightedDiffLine {
  /** Drawn apart from the segments, so that a wrapped line continues under its first word. */
  indentation: string;
  isIndentationChanged: boolean;
  segments: DiffSegment[];
}

/** Returns the lines on the other side of the hunk that `row` may be a version of, nearest first. */
function listCounterparts({ kind, hunk, lineIndex }: DiffLine): string[] {
  if (kind === 'context') return [];
  const lines = kind === 'added' ? hunk.removedLines : hunk.addedLines;
  const hunkLineIndex = lineIndex - (kind === 'added' ? hunk.newIndex : hunk.oldIndex);
  const nearestIndex = Math.min(hunkLineIndex, lines.length - 1);
  const startIndex = Math.max(0, nearestIndex - MAX_LINE_SHIFT);
  const entries = [...lines.slice(startIndex, nearestIndex + MAX_LINE_SHIFT + 1).entries()];
  return sortBy(entries, [([index]) => Math.abs(startIndex + index - nearestIndex)]).map(
    ([, line]) => getDisplayText(line),
  );
}

function sliceSpans(
  text: string,
  tokens: readonly Token[],
  { from, to }: OffsetRange,
): HighlightedSpan[] {
  const slicedTokens = tokens
    .filter((token) => token.to > from && token.from < to)
    .map((token) => ({ ...token, from: Math.max(0, token.from - from), to: token.to - from }));
  return splitSpans(text.slice(from, to), slicedTokens);
}

/** Splits a row into its changed words and the colored text between them. */
export function highlightDiffLine(row: DiffLine, language: Language): HighlightedDiffLine {
  const text = getDisplayText(row.line);
  const tokens = tokenizeLine(text, language, row.side.getStartState(row.lineIndex));
  const changedRanges = findChangedWords(text, listCounterparts(row));
  const indentation = getIndentation(text);
  const offsets = [0, ...changedRanges.flatMap(({ from, to }) => [from, to])].map((offset) =>
    Math.max(offset, indentation.length),
  );
  const segments = offsets.map((from, index): DiffSegment => {
    const to = offsets[index + 1] ?? text.length;
    return index % 2 === 1
      ? { changedText: text.slice(from, to) }
      : { spans: sliceSpans(text, tokens, { from, to }) };
  });
  return {
    indentation,
    isIndentationChanged: indentation !== '' && changedRanges[0]?.from === 0,
    segments: segments.filter((segment) => 'spans' in segment || segment.changedText !== ''),
  };
}
