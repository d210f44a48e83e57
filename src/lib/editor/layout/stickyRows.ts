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
  let headerOffsets: number[] = [];
  // Each sticky row covers a row of code, and shows a scope that is open at that row.
  for (let depth = 0; depth < rowLimit; depth++) {
    const coveredRow = getVisualRow(state.doc, topRowIndex + depth, options);
    const scopeOffsets = coveredRow === undefined ? [] : findScopeHeaders(state, coveredRow.from);
    if (scopeOffsets.length <= depth) break;
    headerOffsets = scopeOffsets.slice(0, depth + 1);
  }
  return headerOffsets.map((offset) => getGridPosition(state.doc, offset, options).row);
}
