import type { OffsetRange } from '@/lib/documents/positions';
import { getColumnAtOffset, isPrintableAscii, splitCells } from '@/lib/grid/cells';

import { findRowBreak, findStringLiterals } from './rowBreaks';

export interface WrapOptions {
  columnCount: number;
  tabWidth: number;
  /** Draws deep indentation narrower than it is. */
  hasNarrowIndentation?: boolean;
}

/** The part of a line that one row shows. `from` and `to` are offsets in the line. */
export interface WrappedRow {
  from: number;
  to: number;
  startColumn: number;
  endColumn: number;
}

/** Less than an indentation level, so that a continuation does not look like a nested line. */
const HANGING_INDENT_COLUMN_COUNT = 2;
/** Enough for any emoji. Hermes copies a slice, so a row must not slice the rest of a long line. */
const MAX_LENGTH_PER_COLUMN = 8;

/** Returns the end of the longest text at `from` that fits a row, and at least one grapheme. */
function findRowLimit(
  text: string,
  from: number,
  startColumn: number,
  { columnCount, tabWidth }: WrapOptions,
): number {
  const asciiLimit = Math.min(text.length, from + columnCount - startColumn);
  // The code unit after the limit is included because it may be a combining mark.
  if (isPrintableAscii(text.slice(from, asciiLimit + 1))) return asciiLimit;
  const candidateText = text.slice(from, from + columnCount * MAX_LENGTH_PER_COLUMN);
  for (const cell of splitCells(candidateText, { tabWidth, startColumn })) {
    if (cell.offset > 0 && cell.column + cell.columnCount > columnCount) return from + cell.offset;
  }
  return from + candidateText.length;
}

function getHangingColumn(text: string, options: WrapOptions): number {
  const indentation = text.slice(0, text.length - text.trimStart().length);
  const indentColumn = getColumnAtOffset(indentation, indentation.length, options);
  return Math.min(indentColumn + HANGING_INDENT_COLUMN_COUNT, Math.floor(options.columnCount / 2));
}

function listUnbrokenRanges(
  text: string,
  options: WrapOptions,
  phrases: readonly OffsetRange[],
): OffsetRange[] {
  const maxLength = options.columnCount - getHangingColumn(text, options);
  return findStringLiterals(text)
    .concat(phrases)
    .filter(({ from, to }) => to - from <= maxLength);
}

/**
 * Splits a line into at least one row. Rows after the first hang below the line's indentation. A
 * literal or one of `phrases` is split only when it is longer than such a row.
 */
export function wrapLine(
  text: string,
  options: WrapOptions,
  phrases: readonly OffsetRange[] = [],
): WrappedRow[] {
  const { tabWidth } = options;
  const rows: WrappedRow[] = [];
  let unbrokenRanges: OffsetRange[] | undefined;
  let from = 0;
  let startColumn = 0;
  do {
    if (rows.length === 1) startColumn = getHangingColumn(text, options);
    let to = findRowLimit(text, from, startColumn, options);
    if (to < text.length) {
      unbrokenRanges ??= listUnbrokenRanges(text, options, phrases);
      to = findRowBreak(text, { from, to }, unbrokenRanges);
    }
    const endColumn = getColumnAtOffset(text.slice(from, to), to - from, { tabWidth, startColumn });
    rows.push({ from, to, startColumn, endColumn });
    from = to;
  } while (from < text.length);
  return rows;
}
