import type { OutputRow, RunOutput } from '@/lib/output/OutputBuffer';
import { groupRows, isBuildRow, type OutputItem } from '@/lib/output/outputItems';

/** The output is part of the page and is not virtualized. FizzBuzz up to 100 fits. */
export const SHOWN_HEAD_ROW_COUNT = 100;
export const SHOWN_TAIL_ROW_COUNT = 20;

function listRelevantRows({ rows, programStartIndex }: RunOutput): OutputRow[] {
  if (programStartIndex !== null) return rows.filter((row) => !isBuildRow(row, programStartIndex));
  const errorRows = rows.filter((row) => row.kind === 'message' && row.message.isError);
  if (errorRows.length > 0) return errorRows;
  return rows.filter((row) => row.kind === 'line' && row.isStatus !== true);
}

/** Returns what the program printed, or else why it did not start, without cargo's progress. */
export function listExampleItems(output: RunOutput): OutputItem[] {
  const rows = listRelevantRows(output);
  const omittedRows = rows.slice(SHOWN_HEAD_ROW_COUNT, -SHOWN_TAIL_ROW_COUNT);
  if (omittedRows[0] !== undefined) {
    rows.splice(SHOWN_HEAD_ROW_COUNT, omittedRows.length, {
      kind: 'omission',
      index: omittedRows[0].index,
    });
  }
  return groupRows(rows);
}
