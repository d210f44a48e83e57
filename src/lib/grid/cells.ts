import { clamp } from 'es-toolkit';
import { eastAsianWidth } from 'get-east-asian-width';
import { isEmojiPresentation } from 'unicode-segmenter/emoji';
import { graphemeSegments } from 'unicode-segmenter/grapheme';

/** One grapheme and the columns that it covers. */
export interface Cell {
  text: string;
  /** UTF-16 offset of the grapheme in the text that was split. */
  offset: number;
  column: number;
  columnCount: number;
}

export interface CellOptions {
  tabWidth: number;
  /** The column of the text's first cell. */
  startColumn?: number;
}

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const EMOJI_VARIATION_SELECTOR = '\uFE0F';

/** Such text has one cell per code unit, so it needs no segmentation. */
export function isPrintableAscii(text: string): boolean {
  return PRINTABLE_ASCII_PATTERN.test(text);
}

function getGraphemeWidth(grapheme: string): number {
  if (grapheme.length === 1 && grapheme <= '~') return 1;
  const codePoint = grapheme.codePointAt(0) ?? 0;
  const isEmoji = isEmojiPresentation(codePoint) || grapheme.includes(EMOJI_VARIATION_SELECTOR);
  return isEmoji ? 2 : eastAsianWidth(codePoint);
}

export function* splitCells(
  text: string,
  { tabWidth, startColumn = 0 }: CellOptions,
): Generator<Cell> {
  let column = startColumn;
  for (const { segment, index } of graphemeSegments(text)) {
    const columnCount =
      segment === '\t' ? tabWidth - (column % tabWidth) : getGraphemeWidth(segment);
    yield { text: segment, offset: index, column, columnCount };
    column += columnCount;
  }
}

/** An `offset` inside a grapheme gives the column at which that grapheme starts. */
export function getColumnAtOffset(text: string, offset: number, options: CellOptions): number {
  let column = options.startColumn ?? 0;
  if (isPrintableAscii(text)) return column + offset;
  for (const cell of splitCells(text, options)) {
    if (offset < cell.offset + cell.text.length) break;
    column += cell.columnCount;
  }
  return column;
}

/** Returns the grapheme boundary nearest to `column`, which may be fractional. */
export function getOffsetAtColumn(text: string, column: number, options: CellOptions): number {
  if (isPrintableAscii(text)) {
    return clamp(Math.round(column) - (options.startColumn ?? 0), 0, text.length);
  }
  for (const cell of splitCells(text, options)) {
    if (column < cell.column + cell.columnCount / 2) return cell.offset;
  }
  return text.length;
}
