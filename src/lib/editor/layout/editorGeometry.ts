import type { EditorState, SelectionRange } from '@codemirror/state';
import { clamp } from 'es-toolkit';

import {
  type CellMetrics,
  getCellRectangle,
  type Point,
  type Rectangle,
} from '@/lib/grid/geometry';

import { getDisplayMap } from './DisplayMap';
import { getStickyRowLimit } from './stickyRows';
import type { WrapOptions } from './wrapLine';

export interface EditorGeometry {
  metrics: CellMetrics;
  gutterWidth: number;
  wrapOptions: WrapOptions;
  isWrapped: boolean;
}

/** The gutter holds a marker, the line number and a gap with the change bar and the fold arrow. */
const GUTTER_MARKER_WIDTH = 15;
export const GUTTER_GAP_WIDTH = 15;
export const LINE_NUMBER_SCALE = 0.85;
const MIN_DIGIT_COUNT = 2;

/** Padding below the last row for its selection handles and for popups. */
export const BOTTOM_PADDING = 120;

/** Without soft wrap a line still wraps here, which bounds the width of a native text view. */
const MAX_COLUMN_COUNT = 1_000;
const MIN_COLUMN_COUNT = 8;
/** With this many columns, most lines of formatted Rust fit at their full indentation. */
const MIN_WIDE_COLUMN_COUNT = 80;
/** The list lays out every row again when its width changes, so the width grows in steps. */
const WIDTH_STEP_COLUMN_COUNT = 20;

const CURSOR_MARGIN_COLUMN_COUNT = 4;
const CURSOR_MARGIN_ROW_COUNT = 2;

export function getGutterWidth(lineCount: number, { cellWidth }: CellMetrics): number {
  const digitCount = Math.max(MIN_DIGIT_COUNT, String(lineCount).length);
  const numberWidth = Math.ceil(digitCount * cellWidth * LINE_NUMBER_SCALE);
  return GUTTER_MARKER_WIDTH + numberWidth + GUTTER_GAP_WIDTH;
}

export function getWrapColumnCount(
  textWidth: number,
  { cellWidth }: CellMetrics,
  isWrapped: boolean,
): number {
  // Half a cell stays free for the cursor at the end of a full row.
  const fittingCount = Math.floor(textWidth / cellWidth - 0.5);
  return isWrapped ? Math.max(MIN_COLUMN_COUNT, fittingCount) : MAX_COLUMN_COUNT;
}

export function isNarrowView(textWidth: number, { cellWidth }: CellMetrics): boolean {
  return textWidth < MIN_WIDE_COLUMN_COUNT * cellWidth;
}

export function getContentWidth(
  state: EditorState,
  geometry: EditorGeometry,
  viewportWidth: number,
): number {
  if (geometry.isWrapped) return viewportWidth;
  const { columnCount } = getDisplayMap(state, geometry.wrapOptions);
  const stepCount = Math.ceil((columnCount + CURSOR_MARGIN_COLUMN_COUNT) / WIDTH_STEP_COLUMN_COUNT);
  const textWidth = stepCount * WIDTH_STEP_COLUMN_COUNT * geometry.metrics.cellWidth;
  return Math.max(viewportWidth, geometry.gutterWidth + textWidth);
}

export function getContentHeight(
  state: EditorState,
  { metrics, wrapOptions }: EditorGeometry,
): number {
  return getDisplayMap(state, wrapOptions).rowCount * metrics.rowHeight + BOTTOM_PADDING;
}

/** Returns the cell after `cursor` in content coordinates, which include the gutter. */
export function getCursorRectangle(
  state: EditorState,
  cursor: Pick<SelectionRange, 'head' | 'assoc'>,
  { metrics, gutterWidth, wrapOptions }: EditorGeometry,
): Rectangle {
  const cell = getCellRectangle(
    getDisplayMap(state, wrapOptions).getCursorPosition(cursor.head, cursor.assoc),
    metrics,
  );
  return { ...cell, left: gutterWidth + cell.left };
}

export function isRowVisible(cell: Rectangle, viewport: Rectangle): boolean {
  return cell.top + cell.height > viewport.top && cell.top < viewport.top + viewport.height;
}

export function clampScrollPosition(
  { x, y }: Point,
  state: EditorState,
  geometry: EditorGeometry,
  viewport: Rectangle,
  extraPadding: number,
): Point {
  const contentHeight = getContentHeight(state, geometry) + extraPadding;
  return {
    x: clamp(x, 0, getContentWidth(state, geometry, viewport.width) - viewport.width),
    y: clamp(y, 0, Math.max(0, contentHeight - viewport.height)),
  };
}

/** Returns the nearest scroll position that shows `cell` clear of the edges and the sticky rows. */
export function getRevealPosition(
  cell: Rectangle,
  { gutterWidth }: EditorGeometry,
  viewport: Rectangle,
): Point {
  const sideMargin = CURSOR_MARGIN_COLUMN_COUNT * cell.width;
  const topMargin = getStickyRowLimit(viewport.height / cell.height) * cell.height;
  const bottomMargin = Math.min(CURSOR_MARGIN_ROW_COUNT * cell.height, topMargin);
  return {
    x: clamp(
      viewport.left,
      cell.left + sideMargin - viewport.width,
      cell.left - sideMargin - gutterWidth,
    ),
    y: clamp(
      viewport.top,
      cell.top + cell.height + bottomMargin - viewport.height,
      cell.top - topMargin,
    ),
  };
}
