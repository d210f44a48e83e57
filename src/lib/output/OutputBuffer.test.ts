import { range } from 'es-toolkit';

import {
  createOutputBuffer,
  getPlainText,
  HEAD_ROW_COUNT,
  OMISSION_TEXT,
  replayEvents,
  TAIL_ROW_COUNT,
} from './OutputBuffer';
import type { OutputEvent } from './outputEvent';

function applyEvents(events: OutputEvent[]) {
  const buffer = createOutputBuffer();
  events.forEach(buffer.applyEvent);
  return buffer.getOutput();
}

test('shows a prompt that has no line break yet', () => {
  expect(getPlainText(applyEvents([{ type: 'text', text: 'Guess: ' }]))).toBe('Guess: ');
});

test.each([
  ['live output', applyEvents],
  ['a replayed log', replayEvents],
])('keeps the first 1,000 and the last 10,000 lines of %s', (_title, buildOutput) => {
  const numbers = range(3.5 * TAIL_ROW_COUNT);

  const output = buildOutput(numbers.map((number) => ({ type: 'text', text: `${number}\n` })));

  expect(getPlainText(output)).toBe(
    [
      ...numbers.slice(0, HEAD_ROW_COUNT),
      `[${OMISSION_TEXT}]`,
      ...numbers.slice(-TAIL_ROW_COUNT),
    ].join('\n'),
  );
});

test('replaces a test result that is reported again', () => {
  const result = { index: 0, name: 'adds', outcome: 'failed', output: '', location: null } as const;
  const detailedResult = { ...result, output: 'assertion failed' };

  const output = applyEvents([
    { type: 'test', result },
    { type: 'test', result: detailedResult },
  ]);

  expect(output.testResults).toEqual([detailedResult]);
});
