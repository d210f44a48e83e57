import type { EditorState } from '@codemirror/state';

import { findHeaderName, findScopeHeaders, isFunctionHeader } from '../syntax/scopes';
import { getDisplayMap } from './DisplayMap';
import type { WrapOptions } from './wrapLine';

const MAX_STICKY_ROW_COUNT = 3;
/** Sticky rows cover code, so there is at most one per this many viewport rows. */
const VIEWPORT_ROWS_PER_STICKY_ROW = 8;

export function getStickyRowLimit(viewportRowCount: number): number {
  return Math.min(
    MAX_STICKY_ROW_COUNT,
    Math.floor(viewportRowCount / VIEWPORT_ROWS_PER_STICKY_ROW),
  );
}

/** Keeps the outermost headers, but drops as many as needed to include the function's header. */
function limitHeaders(state: EditorState, headerOffsets: number[], rowCount: number): number[] {
  const functionIndex = headerOffsets.findLastIndex((offset) => isFunctionHeader(state, offset));
  const endIndex = Math.max(rowCount, functionIndex + 1);
  return headerOffsets.slice(endIndex - rowCount, endIndex);
}

/** Returns the header rows of the scopes around the first row below them, outermost first. */
export function findStickyRows(
  state: EditorState,
  topRowIndex: number,
  rowLimit: number,
  options: WrapOptions,
): number[] {
  const displayMap = getDisplayMap(state, options);
  for (let rowCount = rowLimit; rowCount > 0; rowCount--) {
    if (topRowIndex + rowCount >= displayMap.rowCount) continue;
    const headerOffsets = findScopeHeaders(state, displayMap.getRow(topRowIndex + rowCount).from);
    if (headerOffsets.length < rowCount) continue;
    // A long name wraps, which would leave only `fn` in the header's first row.
    const headerRows = limitHeaders(state, headerOffsets, rowCount).map(
      (offset) => displayMap.getCursorPosition(findHeaderName(state, offset)).row,
    );
    // A header that has not scrolled past its sticky position needs no copy.
    return headerRows.filter((row, index) => row < topRowIndex + index);
  }
  return [];
}
