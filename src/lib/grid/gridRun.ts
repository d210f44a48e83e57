import { type Cell, type CellOptions, isPrintableAscii, splitCells } from './cells';

export interface GridStyle {
  color?: string;
  backgroundColor?: string;
  isBold?: boolean;
  isUnderlined?: boolean;
}

export interface GridSpan {
  text: string;
  style: GridStyle;
}

/**
 * Text at a fixed column: either printable ASCII or a single other grapheme. The latter may come
 * from a fallback font with another advance, so it is positioned on its own.
 */
export interface GridRun extends GridSpan {
  column: number;
  columnCount: number;
}

/** Control, line separator and bidirectional characters would break or reorder the row. */
const INVISIBLE_PATTERN = /^([^ -~\u00A0-\uFFFF]|[\u200B-\u200F\u2028-\u202E\u2066-\u2069\uFEFF])$/;
const REPLACEMENT_CHARACTER = '\uFFFD';

function getDisplayText({ text, columnCount }: Cell): string {
  if (text === '\t') return ' '.repeat(columnCount);
  return INVISIBLE_PATTERN.test(text) ? REPLACEMENT_CHARACTER : text;
}

function splitSpan({ text, style }: GridSpan, options: Required<CellOptions>): GridRun[] {
  if (isPrintableAscii(text)) {
    return [{ text, style, column: options.startColumn, columnCount: text.length }];
  }
  const runs: GridRun[] = [];
  for (const cell of splitCells(text, options)) {
    const cellText = getDisplayText(cell);
    const lastRun = runs.at(-1);
    if (lastRun !== undefined && isPrintableAscii(lastRun.text + cellText)) {
      lastRun.text += cellText;
      lastRun.columnCount += cell.columnCount;
    } else {
      runs.push({ text: cellText, style, column: cell.column, columnCount: cell.columnCount });
    }
  }
  return runs;
}

export function buildGridRuns(
  spans: readonly GridSpan[],
  { tabWidth, startColumn = 0 }: CellOptions,
): GridRun[] {
  const runs: GridRun[] = [];
  let column = startColumn;
  for (const span of spans) {
    for (const run of splitSpan(span, { tabWidth, startColumn: column })) {
      runs.push(run);
      column += run.columnCount;
    }
  }
  return runs;
}

/** Groups adjacent ASCII runs, which one text view can draw. Any other run is its own group. */
export function groupGridRuns(runs: readonly GridRun[]): [GridRun, ...GridRun[]][] {
  const groups: [GridRun, ...GridRun[]][] = [];
  let asciiEndColumn: number | null = null;
  for (const run of runs) {
    const isAscii = isPrintableAscii(run.text);
    if (isAscii && run.column === asciiEndColumn) groups.at(-1)?.push(run);
    else groups.push([run]);
    asciiEndColumn = isAscii ? run.column + run.columnCount : null;
  }
  return groups;
}
