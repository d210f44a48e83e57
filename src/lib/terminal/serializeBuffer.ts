import type { IBuffer, IBufferCell, IBufferLine } from '@xterm/headless';
import { compact, range } from 'es-toolkit';

const RESET_SEQUENCE = '\x1b[0m';

function formatColor(color: number, isRgb: boolean): string {
  return isRgb ? `2;${color >> 16};${(color >> 8) & 0xff};${color & 0xff}` : `5;${color}`;
}

function formatStyle(cell: IBufferCell): string {
  const parameters = compact([
    '0',
    cell.isBold() && '1',
    cell.isDim() && '2',
    cell.isUnderline() && '4',
    !cell.isFgDefault() && `38;${formatColor(cell.getFgColor(), cell.isFgRGB())}`,
    !cell.isBgDefault() && `48;${formatColor(cell.getBgColor(), cell.isBgRGB())}`,
  ]);
  return `\x1b[${parameters.join(';')}m`;
}

function serializeLine(line: IBufferLine, cell: IBufferCell): string {
  let text = '';
  let style = RESET_SEQUENCE;
  for (let column = 0; line.getCell(column, cell); column += cell.getWidth() || 1) {
    // Scrolling fills a new row's empty cells with the current background color.
    const isUnstyled = cell.isAttributeDefault() || cell.getChars() === '';
    const cellStyle = isUnstyled ? RESET_SEQUENCE : formatStyle(cell);
    text += (cellStyle === style ? '' : cellStyle) + (cell.getChars() || ' ');
    style = cellStyle;
  }
  return style === RESET_SEQUENCE ? text : text + RESET_SEQUENCE;
}

/** Returns the lines up to the last that is not blank, unwrapped and with their styles as SGR. */
export function serializeBuffer(buffer: IBuffer): string[] {
  const cell = buffer.getNullCell();
  const lines: string[] = [];
  for (const line of compact(range(buffer.length).map((row) => buffer.getLine(row)))) {
    const precedingText = line.isWrapped ? (lines.pop() ?? '') : '';
    lines.push(precedingText + serializeLine(line, cell));
  }
  const trimmedLines = lines.map((text) => text.trimEnd());
  return trimmedLines.slice(0, trimmedLines.findLastIndex((text) => text !== '') + 1);
}
