import type { EditorState, TransactionSpec } from '@codemirror/state';
import { range } from 'es-toolkit';

import { getPositionAtPoint, type Point } from '@/lib/grid/geometry';

import { type DisplayRow, getDisplayMap } from '../layout/DisplayMap';
import { type EditorGeometry, GUTTER_GAP_WIDTH } from '../layout/editorGeometry';
import { toggleFold } from './foldCommands';

const TARGET_SIZE = 44;
/** The part of an arrow's target that is in the gutter. The line number is a target of its own. */
export const FOLD_ARROW_GUTTER_WIDTH = GUTTER_GAP_WIDTH + 4;

function isOnArrow(row: DisplayRow, x: number): boolean {
  const distance = x + FOLD_ARROW_GUTTER_WIDTH;
  return row.wrappedRow.from === 0 && distance >= 0 && distance < TARGET_SIZE;
}

/** False in the gutter, and in indentation that is more than a cell away from the row's code. */
function isNearCode({ text, startColumn }: DisplayRow, column: number): boolean {
  return column > startColumn + Math.max(0, text.search(/\S/)) - 1;
}

function isOnPlaceholder({ line, wrappedRow }: DisplayRow, x: number, cellWidth: number): boolean {
  const inlay = line.inlays.at(-1);
  if (inlay?.kind !== 'fold' || wrappedRow.to < inlay.to) return false;
  const width = inlay.label.length * cellWidth;
  const center = wrappedRow.endColumn * cellWidth - width / 2;
  return Math.abs(x - center) <= Math.max(width, TARGET_SIZE) / 2;
}

/**
 * Returns the effect of a tap on a fold arrow or a placeholder, or null for a tap elsewhere.
 * `point` is relative to the first cell of the text. The touch targets are larger than a row, so
 * the nearest is chosen. Code under a target takes precedence.
 */
export function toggleFoldAtPoint(
  state: EditorState,
  point: Point,
  { metrics, wrapOptions }: EditorGeometry,
): TransactionSpec | null {
  const displayMap = getDisplayMap(state, wrapOptions);
  const position = getPositionAtPoint(point, metrics);
  const isOnText = displayMap.findGrapheme(position) !== undefined;
  const isInMargin = !isNearCode(displayMap.getRow(position.row), position.column);
  const getDistance = (rowIndex: number): number =>
    Math.abs((rowIndex + 0.5) * metrics.rowHeight - point.y);
  const rowIndexes = range(Math.max(0, position.row - 1), position.row + 2).filter(
    (rowIndex) => rowIndex < displayMap.rowCount && getDistance(rowIndex) < TARGET_SIZE / 2,
  );

  rowIndexes.sort((first, second) => getDistance(first) - getDistance(second));
  for (const rowIndex of rowIndexes) {
    const row = displayMap.getRow(rowIndex);
    const canHitArrow = isInMargin || (rowIndex === position.row && point.x < 0);
    const isHit =
      (canHitArrow && isOnArrow(row, point.x)) ||
      (!isOnText && isOnPlaceholder(row, point.x, metrics.cellWidth));
    const spec = isHit ? toggleFold(state, state.doc.lineAt(row.lineStart)) : null;
    if (spec !== null) return spec;
  }
  return null;
}
