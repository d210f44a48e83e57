import type { IBuffer } from '@xterm/headless';
import { range } from 'es-toolkit';

import type { GridPosition } from '../grid/geometry';
import { findOutputLinks, type OutputLink } from '../output/outputLinks';

/**
 * The most rows of a wrapped line that are read in each direction. It bounds the work on a very
 * long line.
 */
const MAX_WRAPPED_ROW_COUNT = 4;

/** A higher limit for a tap, since a truncated URL would open the wrong page. */
const MAX_TAPPED_ROW_COUNT = 100;

const WORD_PATTERN = /[^\s'"`()<>[\]{},;|]+/g;

/** The cells from `start` up to, and not including, `end`. */
export interface GridRange {
  start: GridPosition;
  end: GridPosition;
}

interface LogicalLine {
  text: string;
  /** The cell range of each UTF-16 code unit of `text`. */
  cellRanges: GridRange[];
}

export function comparePositions(first: GridPosition, second: GridPosition): number {
  return first.row - second.row || first.column - second.column;
}

export function containsPosition({ start, end }: GridRange, position: GridPosition): boolean {
  return comparePositions(start, position) <= 0 && comparePositions(position, end) < 0;
}

function getWrappedRows(
  buffer: IBuffer,
  row: number,
  maxRowCount = MAX_WRAPPED_ROW_COUNT,
): number[] {
  let firstRow = row;
  let lastRow = row;
  while (row - firstRow < maxRowCount && buffer.getLine(firstRow)?.isWrapped) firstRow--;
  while (lastRow - row < maxRowCount && isContinued(buffer, lastRow)) lastRow++;
  return range(Math.max(0, firstRow), lastRow + 1);
}

/** xterm's rows are a ring buffer, so an index past the end would return the first row. */
function isContinued(buffer: IBuffer, row: number): boolean {
  return row + 1 < buffer.length && buffer.getLine(row + 1)?.isWrapped === true;
}

function readLogicalLine(buffer: IBuffer, rows: number[]): LogicalLine {
  const logicalLine: LogicalLine = { text: '', cellRanges: [] };
  const cell = buffer.getNullCell();
  for (const row of rows) {
    const line = buffer.getLine(row);
    for (let column = 0; line?.getCell(column, cell); column += cell.getWidth() || 1) {
      const cellRange = { start: { row, column }, end: { row, column: column + cell.getWidth() } };
      logicalLine.text += cell.getChars() || ' ';
      while (logicalLine.cellRanges.length < logicalLine.text.length) {
        logicalLine.cellRanges.push(cellRange);
      }
    }
  }
  return logicalLine;
}

function getGridRange(
  { cellRanges }: LogicalLine,
  startIndex: number,
  endIndex: number,
): GridRange {
  const start = cellRanges[startIndex]?.start;
  const end = cellRanges[endIndex - 1]?.end;
  if (start === undefined || end === undefined) {
    throw new Error(`Range is outside the line: startIndex=${startIndex}, endIndex=${endIndex}`);
  }
  return { start, end };
}

/** Finds the links of the line that `row` belongs to, which may wrap over several rows. */
export function findRowLinks(
  buffer: IBuffer,
  row: number,
  maxRowCount?: number,
): (OutputLink & GridRange)[] {
  const rows = getWrappedRows(buffer, row, maxRowCount);
  // Most lines have no link, and their text costs far less to read than their cells.
  const text = rows.map((index) => buffer.getLine(index)?.translateToString(true)).join('');
  if (findOutputLinks(text).length === 0) return [];

  const line = readLogicalLine(buffer, rows);
  return findOutputLinks(line.text).map((link) => ({
    ...link,
    ...getGridRange(line, link.startIndex, link.endIndex),
  }));
}

export function findLinkAt(buffer: IBuffer, position: GridPosition): OutputLink | undefined {
  const links = findRowLinks(buffer, position.row, MAX_TAPPED_ROW_COUNT);
  return links.find((link) => containsPosition(link, position));
}

export function findWordRange(buffer: IBuffer, position: GridPosition): GridRange | undefined {
  const line = readLogicalLine(buffer, getWrappedRows(buffer, position.row));
  return [...line.text.matchAll(WORD_PATTERN)]
    .map((match) => getGridRange(line, match.index, match.index + match[0].length))
    .find((wordRange) => containsPosition(wordRange, position));
}

/** Joins wrapped rows, and drops the blank cells and rows at the end. */
export function readRangeText(buffer: IBuffer, { start, end }: GridRange): string {
  const rowTexts = range(start.row, end.row + 1).map((row) => {
    const startColumn = row === start.row ? start.column : 0;
    const endColumn = row === end.row ? end.column : undefined;
    const text = buffer.getLine(row)?.translateToString(true, startColumn, endColumn) ?? '';
    return isContinued(buffer, row) ? text : `${text}\n`;
  });
  return rowTexts.join('').trimEnd();
}

export function getBufferRange(buffer: IBuffer): GridRange {
  const lastRow = buffer.length - 1;
  return {
    start: { row: 0, column: 0 },
    end: { row: lastRow, column: buffer.getLine(lastRow)?.length ?? 0 },
  };
}
