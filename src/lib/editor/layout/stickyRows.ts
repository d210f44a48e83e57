import type { EditorState } from '@codemirror/state';

import type { WrapOptions } from '@/lib/grid/wrapLine';

import { findScopeHeaders, isFunctionHeader } from '../syntax/scopes';
import { getGridPosition, getVisualRow } from './visualRows';

const MAX_STICKY_ROW_COUNT = 3;
/** Sticky rows cover code, so they get at most one row in this many. */
const VIEWPORT_ROWS_PER_STICKY_ROW = 8;

export function getStickyRowLimit(viewportRowCount: number): number {
  return Math.min(
    MAX_STICKY_ROW_COUNT,
    Math.floor(viewportRowCount / VIEWPORT_ROWS_PER_STICKY_ROW),
  );
}

/** Keeps the outermost headers, but gives up as many of them as the function's header needs. */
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
  for (let rowCount = rowLimit; rowCount > 0; rowCount--) {
    const visibleRow = getVisualRow(state.doc, topRowIndex + rowCount, options);
    const headerOffsets = visibleRow === undefined ? [] : findScopeHeaders(state, visibleRow.from);
    if (headerOffsets.length < rowCount) continue;
    const headerRows = limitHeaders(state, headerOffsets, rowCount).map(
      (offset) => getGridPosition(state.doc, offset, options).row,
    );
    // A header that has not scrolled past its sticky position needs no copy.
    return headerRows.filter((row, index) => row < topRowIndex + index);
  }
  return [];
}
