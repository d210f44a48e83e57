import type { EditorState } from '@codemirror/state';
import { range } from 'es-toolkit';

import { getDisplayMap } from '@/lib/editor/layout/DisplayMap';
import type { WrapOptions } from '@/lib/editor/layout/wrapLine';

/** Returns the text of each row as it is on screen, with folds and hints. */
export function renderRows(
  state: EditorState,
  options: WrapOptions = { columnCount: 120, tabWidth: 4 },
) {
  const displayMap = getDisplayMap(state, options);
  return range(displayMap.rowCount)
    .map((rowIndex) => displayMap.getRow(rowIndex))
    .map(({ startColumn, text }) => ' '.repeat(startColumn) + text);
}
