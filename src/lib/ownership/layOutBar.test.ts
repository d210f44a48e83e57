import { Text } from '@codemirror/state';

import { layOutBar } from './layOutBar';
import type { EventKind, LineState, OwnershipReport } from './OwnershipReport';

const CONTENT = Text.of(['a', 'b', 'c', 'd']);

/** `states` are those of lines 2 to 4, and all events are on line 2. */
function createReport(states: LineState[], eventKinds: EventKind[] = []): OwnershipReport {
  return {
    content: CONTENT,
    name: 'a',
    declarationOffset: 0,
    isReference: false,
    statesByLineNumber: new Map(states.map((state, index) => [index + 2, state])),
    events: eventKinds.map((kind) => ({
      kind,
      range: CONTENT.line(2),
      sentence: '',
      relatedRanges: [],
    })),
  };
}

function mapLinesToRows(rows: (number | null)[]) {
  return (offset: number) => rows[CONTENT.lineAt(offset).number - 1] ?? null;
}

test('joins lines of one state, across wrapped rows', () => {
  const { segments } = layOutBar(
    createReport(['live', 'live', 'moved']),
    mapLinesToRows([0, 1, 4, 5]),
  );

  expect(segments).toEqual([
    { state: 'live', startRow: 0, endRow: 4 },
    { state: 'moved', startRow: 4, endRow: 5 },
  ]);
});

test('draws nothing for folded lines', () => {
  const report = createReport(['live', 'borrowed', 'moved'], ['borrow']);

  expect(layOutBar(report, mapLinesToRows([0, null, null, 1]))).toEqual({
    segments: [{ state: 'moved', startRow: 0, endRow: 1 }],
    markers: [],
  });
});

test('marks a row with its error rather than with a later event', () => {
  const { markers } = layOutBar(
    createReport([], ['error', 'borrowEnd']),
    mapLinesToRows([0, 1, 2, 3]),
  );

  expect(markers).toEqual([{ row: 1, kind: 'error' }]);
});

test('covers the row of an access that a borrow forbids with an overlap', () => {
  const report = createReport([], ['error']);
  const events = report.events.map((event) => ({ ...event, isOverlap: true }));

  const { segments } = layOutBar({ ...report, events }, mapLinesToRows([0, 1, 2, 3]));

  expect(segments).toEqual([{ state: 'conflict', startRow: 0.5, endRow: 1.5 }]);
});
