import type { EditorState } from '@codemirror/state';

import type { WrapOptions } from '@/lib/grid/wrapLine';

import { findScopeHeaders } from '../syntax/scopes';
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

/** Returns the header rows of the scopes that enclose the top of the viewport, outermost first. */
export function findStickyRows(
  state: EditorState,
  topRowIndex: number,
  rowLimit: number,
  options: WrapOptions,
): number[] {
  for (let rowCount = rowLimit; rowCount > 0; rowCount--) {
    // Sticky rows cover code, so they show the scopes that are open at the last covered row.
    const coveredRow = getVisualRow(state.doc, topRowIndex + rowCount - 1, options);
    const headerOffsets = coveredRow === undefined ? [] : findScopeHeaders(state, coveredRow.from);
    if (headerOffsets.length >= rowCount) {
      return headerOffsets
        .slice(0, rowCount)
        .map((offset) => getGridPosition(state.doc, offset, options).row);
    }
  }
  return [];
}
