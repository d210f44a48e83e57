import fc from 'fast-check';

import { parseMarkedText } from '@tests/support/markedText';
import {
  applyRandomEdit,
  createDocumentArbitrary,
  createEditsArbitrary,
} from '@tests/support/textArbitraries';

import { findBracketPairAtCursor } from './brackets';

test.each([
  ['an opener after the cursor', '$0{ {} }', [0, 5]],
  ['a closer before the cursor, in preference', '(a)$0[b]', [2, 0]],
  ['past a brace in a string', '$0{"}"}', [0, 4]],
  ['past a brace in a character', "$0{'}'}", [0, 4]],
  ['past braces in comments', '$0{/*}*/ // }\n}', [0, 12]],
  ['past an unclosed parenthesis', '$0{(}', [0, 2]],
  ['nothing inside a string', '"{$0}"', []],
  ['nothing for an unclosed bracket', '{$0', []],
])('matches %s', (_description, markedText, expectedOffsets) => {
  expect(findBracketPairAtCursor(parseMarkedText(markedText))).toEqual(expectedOffsets);
});

function matchBracesWithStack(text: string) {
  const matches = new Map<number, number>();
  const openers: number[] = [];
  let isInString = false;
  Array.from(text).forEach((character, offset) => {
    if (character === '"') isInString = !isInString;
    if (isInString) return;
    if (character === '{') openers.push(offset);
    const opener = character === '}' ? openers.pop() : undefined;
    if (opener !== undefined) matches.set(opener, offset).set(offset, opener);
  });
  return matches;
}

test('agrees with a plain stack after any edits', () => {
  const fragments = ['{', '}', '"', ' '];
  fc.assert(
    fc.property(
      createDocumentArbitrary(fragments),
      createEditsArbitrary(fragments),
      fc.nat(),
      (text, edits, seed) => {
        let state = parseMarkedText(text);
        for (const edit of edits) {
          state = applyRandomEdit(state, edit);
          const head = seed % (state.doc.length + 1);
          const matches = matchBracesWithStack(state.doc.toString());
          const offset = [head - 1, head].find((candidate) => matches.has(candidate));

          expect(
            findBracketPairAtCursor(state.update({ selection: { anchor: head } }).state),
          ).toEqual(offset === undefined ? [] : [offset, matches.get(offset)]);
        }
      },
    ),
    { numRuns: 300 },
  );
});
