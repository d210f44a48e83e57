import { replayEvents } from './OutputBuffer';
import { createStatusEvent, type OutputEvent } from './outputEvent';
import { groupRows, isBuildRow, MAX_BLOCK_LINE_COUNT } from './outputItems';

const BUILD_EVENTS: OutputEvent[] = [
  { type: 'text', text: 'warning: unused manifest key\n' },
  createStatusEvent('Compiling hello\n'),
];

function markBuildRows(events: OutputEvent[]) {
  const { rows, programStartIndex } = replayEvents(events);
  return rows.map((row) => isBuildRow(row, programStartIndex));
}

test('collapses nothing before the program has started', () => {
  expect(markBuildRows(BUILD_EVENTS)).toEqual([false, false]);
});

test('collapses cargo’s progress, but not its notes or the program’s output', () => {
  const programEvents: OutputEvent[] = [{ type: 'start' }, { type: 'text', text: 'Compiling x\n' }];

  expect(markBuildRows([...BUILD_EVENTS, ...programEvents])).toEqual([false, true, false]);
});

test('starts blocks at the same lines after earlier rows are dropped', () => {
  const { rows } = replayEvents([{ type: 'text', text: 'a\n'.repeat(MAX_BLOCK_LINE_COUNT + 5) }]);

  expect(groupRows(rows.slice(7)).map(({ index }) => index)).toEqual([7, MAX_BLOCK_LINE_COUNT]);
});
