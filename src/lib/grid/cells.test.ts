import { getColumnAtOffset, getOffsetAtColumn } from './cells';

const OPTIONS = { tabWidth: 4 };

test.each([
  ['ASCII', 'abc', 3],
  ['a tab after one letter', 'a\t', 4],
  ['CJK', '漢字', 4],
  ['a combining mark', 'e\u0301', 1],
  ['decomposed Hangul', '\u1112\u1161\u11AB', 2],
  ['an emoji', '🦀', 2],
  ['a ZWJ sequence', '👨‍👩‍👧', 2],
  ['a flag', '🇩🇪', 2],
  ['a symbol with the emoji selector', '❤️', 2],
])('measures %s', (_description, text, expectedColumn) => {
  expect(getColumnAtOffset(text, text.length, OPTIONS)).toBe(expectedColumn);
});

test.each([
  [1.9, 1],
  [2.1, 3],
])('column %d inside a wide grapheme snaps to offset %d', (column, expectedOffset) => {
  expect(getOffsetAtColumn('a🦀b', column, OPTIONS)).toBe(expectedOffset);
});
