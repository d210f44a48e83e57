import { editMarkedText } from '@tests/support/markedText';

import { getLongPressRange } from './longPress';

function pressAt(markedText: string, column: number, row = 0) {
  return editMarkedText(markedText, (state) => ({
    selection: getLongPressRange(state, { row, column }, { columnCount: 12, tabWidth: 4 }),
  }));
}

test.each([
  ['before the first word of a line', 'fn main', -0.4, '$0fn main'],
  ['on the right half of a bracket', 'add(alpha)', 3.8, 'add($0alpha)'],
  ['on the left half of a bracket', 'add(alpha)', 3.2, 'add$0(alpha)'],
  ['on the space between two words', 'fn main', 2.7, 'fn $0main'],
  ["right of a line's end", 'total', 9, 'total$0'],
  ['right of a selection that ends its line', '$1total$0', 9, 'total$0'],
  ['right of a row that wraps inside a word', 'abcdefghijklmn', 12.3, 'abcdefghijkl$0mn'],
])('a long press %s only moves the cursor', (_description, markedText, column, expectedText) => {
  expect(pressAt(markedText, column)).toBe(expectedText);
});

test('a long press below the last line only moves the cursor', () => {
  expect(pressAt('total', 2, 3)).toBe('total$0');
});

test.each([
  ['its first letter', 'add(alpha)', 4.1, 'add($1alpha$0)'],
  ['its last letter', 'add(alpha)', 8.9, 'add($1alpha$0)'],
  ['the second cell of a wide letter', '漢字 a', 3.9, '$1漢字$0 a'],
])('a long press selects a word from %s', (_description, markedText, column, expectedText) => {
  expect(pressAt(markedText, column)).toBe(expectedText);
});

test.each([
  ['on a selected word', 0.5],
  ['on a selected line break', 9],
])('a long press %s keeps the selection', (_description, column) => {
  expect(pressAt('$1a + b\nc$0', column)).toBe('$1a + b\nc$0');
});
