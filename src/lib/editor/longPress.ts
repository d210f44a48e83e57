import { CharCategory, type EditorState, type SelectionRange, type Text } from '@codemirror/state';

import { splitCells } from '@/lib/grid/cells';
import type { GridPosition } from '@/lib/grid/geometry';
import type { WrapOptions } from '@/lib/grid/wrapLine';

import { getCursorAtGridPosition, getVisualRow } from './layout/visualRows';

/** Returns the grapheme that is drawn at `position`. Beside and below the text there is none. */
function findGrapheme(
  doc: Text,
  position: GridPosition,
  options: WrapOptions,
): { offset: number; text: string } | undefined {
  const row = getVisualRow(doc, Math.max(0, position.row), options);
  if (row === undefined || position.column < row.startColumn) return undefined;
  const cellOptions = { tabWidth: options.tabWidth, startColumn: row.startColumn };
  const cell = Array.from(splitCells(doc.sliceString(row.from, row.to), cellOptions)).find(
    ({ column, columnCount }) => position.column < column + columnCount,
  );
  return cell && { offset: row.from + cell.offset, text: cell.text };
}

/**
 * A long press keeps the selection that it is in, or selects the word that it is on. Anywhere else
 * it gives a cursor, so that Paste replaces nothing.
 */
export function getLongPressRange(
  state: EditorState,
  position: GridPosition,
  options: WrapOptions,
): SelectionRange {
  const selection = state.selection.main;
  const cursor = getCursorAtGridPosition(state.doc, position, options);
  const grapheme = findGrapheme(state.doc, position, options);
  if (grapheme === undefined) {
    return selection.from < cursor.head && cursor.head < selection.to ? selection : cursor;
  }
  if (selection.from <= grapheme.offset && grapheme.offset < selection.to) return selection;
  const isOnWord = state.charCategorizer(grapheme.offset)(grapheme.text) === CharCategory.Word;
  return (isOnWord ? state.wordAt(grapheme.offset) : null) ?? cursor;
}
