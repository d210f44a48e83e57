import { sortBy } from 'es-toolkit';

import type { EventKind, LineState, OwnershipReport } from './OwnershipReport';

/** Of the events in one row, the bar shows the last of these, or else the last that happens. */
const PROMINENT_KINDS: EventKind[] = ['borrow', 'mutableBorrow', 'move', 'error'];

/** Android draws a segment into one bitmap, which has to fit in a GPU texture. */
const MAX_JOINED_ROW_COUNT = 24;

interface BarSegment {
  state: LineState;
  /** It runs from the middle of one row to the middle of the other. */
  startRow: number;
  endRow: number;
}

interface BarLayout {
  /** A later one is drawn over an earlier one. */
  segments: BarSegment[];
  markers: { row: number; kind: EventKind }[];
}

/** `getRow` maps an offset to its row on screen, or to null if the offset is folded away. */
export function layOutBar(
  { content, statesByLineNumber, events }: OwnershipReport,
  getRow: (offset: number) => number | null,
): BarLayout {
  const segments: BarSegment[] = [];
  for (const [lineNumber, state] of statesByLineNumber) {
    const endRow = getRow(content.line(lineNumber).from);
    if (endRow === null) continue;
    const startRow = getRow(content.line(lineNumber - 1).from) ?? endRow - 1;
    const lastSegment = segments.at(-1);
    const isContinued = lastSegment?.state === state && lastSegment.endRow === startRow;
    if (isContinued && endRow - lastSegment.startRow <= MAX_JOINED_ROW_COUNT) {
      lastSegment.endRow = endRow;
    } else {
      segments.push({ state, startRow, endRow });
    }
  }

  const kindsByRow = new Map<number, EventKind>();
  for (const { kind, range, isOverlap } of sortBy(events, [
    ({ kind }) => PROMINENT_KINDS.indexOf(kind),
  ])) {
    const row = getRow(content.lineAt(range.from).from);
    if (row === null) continue;
    kindsByRow.set(row, kind);
    if (isOverlap) segments.push({ state: 'conflict', startRow: row - 0.5, endRow: row + 0.5 });
  }
  return { segments, markers: Array.from(kindsByRow, ([row, kind]) => ({ row, kind })) };
}
