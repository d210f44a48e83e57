import { replayEvents } from '@/lib/output/OutputBuffer';
import { createStatusEvent } from '@/lib/output/outputEvent';

import { listExampleItems, SHOWN_HEAD_ROW_COUNT, SHOWN_TAIL_ROW_COUNT } from './exampleOutput';

function listLines(text: string) {
  const output = replayEvents([
    createStatusEvent('Compiling example\n'),
    { type: 'start' },
    { type: 'text', text },
  ]);
  return listExampleItems(output).flatMap((item) =>
    item.kind === 'lines' ? item.rows.map(({ spans }) => spans[0]?.text) : item.kind,
  );
}

test("leaves out cargo's progress", () => {
  expect(listLines('one\ntwo\n')).toEqual(['one', 'two']);
});

test('keeps the two ends of a long output', () => {
  const lines = listLines(`first\n${'middle\n'.repeat(5_000)}last\n`);

  expect(lines).toHaveLength(SHOWN_HEAD_ROW_COUNT + 1 + SHOWN_TAIL_ROW_COUNT);
  expect(lines.filter((line) => line !== 'middle')).toEqual(['first', 'omission', 'last']);
});
