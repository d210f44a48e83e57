import { getColumnAtOffset, getOffsetAtColumn } from '@/lib/grid/cells';

import { getIndentation } from '../indentation';
import type { WrapOptions } from './wrapLine';

/** Leading whitespace that is `fullWidth` columns wide and is drawn in `width` columns. */
export interface NarrowIndentation {
  text: string;
  tabWidth: number;
  fullWidth: number;
  width: number;
}

/** The first indent level is not scaled, so that shallow code keeps its normal width. */
const UNSCALED_WIDTH = 4;
const UNCHANGED: NarrowIndentation = { text: '', tabWidth: 1, fullWidth: 0, width: 0 };

/** Deeper levels are scaled to 1/2, to 1/4 past a third of the row, and to 0 past half of it. */
export function narrowIndentation(lineText: string, options: WrapOptions): NarrowIndentation {
  if (!options.hasNarrowIndentation) return UNCHANGED;
  const { columnCount, tabWidth } = options;
  const text = getIndentation(lineText);
  const fullWidth = getColumnAtOffset(text, text.length, options);
  if (fullWidth <= UNSCALED_WIDTH) return UNCHANGED;

  const halfWidth = (UNSCALED_WIDTH + fullWidth) / 2;
  const scaledWidth = Math.min(halfWidth, (columnCount / 3 + halfWidth) / 2, columnCount / 2);
  return { text, tabWidth, fullWidth, width: Math.max(UNSCALED_WIDTH + 1, Math.ceil(scaledWidth)) };
}

/** Returns the number of columns in which the indentation of `lineText` is drawn. */
export function measureIndentation(lineText: string, options: WrapOptions): number {
  const indentation = narrowIndentation(lineText, options);
  if (indentation !== UNCHANGED) return indentation.width;
  return getColumnAtOffset(lineText, getIndentation(lineText).length, options);
}

function scaleColumn(column: number, oldWidth: number, newWidth: number): number {
  if (column <= UNSCALED_WIDTH) return column;
  const scale = (newWidth - UNSCALED_WIDTH) / (oldWidth - UNSCALED_WIDTH);
  return UNSCALED_WIDTH + (column - UNSCALED_WIDTH) * scale;
}

/** The column can be fractional, so that each offset in the indentation has one of its own. */
export function getIndentColumn(indentation: NarrowIndentation, offset: number): number {
  const { text, fullWidth, width } = indentation;
  return scaleColumn(getColumnAtOffset(text, offset, indentation), fullWidth, width);
}

export function getIndentOffset(indentation: NarrowIndentation, column: number): number {
  const { text, fullWidth, width } = indentation;
  return getOffsetAtColumn(text, scaleColumn(column, width, fullWidth), indentation);
}
