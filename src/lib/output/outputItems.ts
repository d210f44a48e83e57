import type { OutputRow } from './OutputBuffer';

/** About one screen. A longer block would be slow to lay out again for each new line. */
export const MAX_BLOCK_LINE_COUNT = 50;

export type LineRow = Extract<OutputRow, { kind: 'line' }>;

export type OutputItem =
  Exclude<OutputRow, LineRow> | { kind: 'lines'; index: number; rows: LineRow[] };

/** Whether `row` is cargo's progress or a warning, from the build of a program that has started. */
export function isBuildRow(row: OutputRow, programStartIndex: number | null): boolean {
  if (programStartIndex === null || row.index >= programStartIndex) return false;
  return row.kind === 'message' || (row.kind === 'line' && row.isStatus === true);
}

/** Groups consecutive lines into blocks, whose bounds stay the same as rows are added and dropped. */
export function groupRows(rows: readonly OutputRow[]): OutputItem[] {
  const items: OutputItem[] = [];
  for (const row of rows) {
    const lastItem = items.at(-1);
    if (row.kind !== 'line') {
      items.push(row);
    } else if (lastItem?.kind === 'lines' && row.index % MAX_BLOCK_LINE_COUNT !== 0) {
      lastItem.rows.push(row);
    } else {
      items.push({ kind: 'lines', index: row.index, rows: [row] });
    }
  }
  return items;
}
