import { CharCategory, type EditorState, type SelectionRange } from '@codemirror/state';

import type { GridPosition } from '@/lib/grid/geometry';

import { getDisplayMap } from './layout/DisplayMap';
import type { WrapOptions } from './layout/wrapLine';

/**
 * Returns the selection when the press is inside it, or else the pressed word. Anywhere else it
 * returns a cursor, so that Paste replaces nothing.
 */
export function getLongPressRange(
  state: EditorState,
  position: GridPosition,
  options: WrapOptions,
): SelectionRange {
  const selection = state.selection.main;
  const displayMap = getDisplayMap(state, options);
  const cursor = displayMap.getCursorAt(position);
  const grapheme = displayMap.findGrapheme(position);
  if (grapheme === undefined) {
    return selection.from < cursor.head && cursor.head < selection.to ? selection : cursor;
  }
  if (selection.from <= grapheme.offset && grapheme.offset < selection.to) return selection;
  const isOnWord = state.charCategorizer(grapheme.offset)(grapheme.text) === CharCategory.Word;
  return (isOnWord ? state.wordAt(grapheme.offset) : null) ?? cursor;
}
