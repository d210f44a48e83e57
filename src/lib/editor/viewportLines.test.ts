import { parseMarkedText } from '@tests/support/markedText';

import { addFolds } from './folding/folds';
import { listViewportRanges, updateViewportLines } from './viewportLines';

/** Each line is two code units long, with its line break. */
function showLines(startLine: number, endLine: number) {
  return parseMarkedText('a\n'.repeat(5_000)).update(updateViewportLines({ startLine, endLine }))
    .state;
}

test('leaves out a long fold', () => {
  const state = showLines(0, 4_000);
  const folding = state.update(addFolds(state, [{ from: 101, to: 7_001, placeholder: '...' }]));

  expect(listViewportRanges([folding.state])).toEqual([
    { from: 0, to: 101 },
    { from: 7_001, to: 8_000 },
  ]);
});

test('merges two overlapping views, so that no hint is duplicated', () => {
  expect(listViewportRanges([showLines(60, 240), showLines(0, 120)])).toEqual([
    { from: 0, to: 480 },
  ]);
});
