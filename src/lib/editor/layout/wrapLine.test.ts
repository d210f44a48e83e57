import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { wrapLine } from './wrapLine';

function renderRows(text: string, columnCount: number) {
  return wrapLine(text, { columnCount, tabWidth: 4 }).map(
    ({ from, to, startColumn }) => ' '.repeat(startColumn) + text.slice(from, to),
  );
}

test('an empty line has one row', () => {
  expect(renderRows('', 20)).toEqual(['']);
});

test('breaks after a space and hangs below the indentation', () => {
  expect(renderRows('    let total = first + second;', 20)).toEqual([
    '    let total = ',
    '      first + ',
    '      second;',
  ]);
});

test('breaks a method chain before the dot', () => {
  expect(renderRows('values.iter().enumerate()', 20)).toEqual(['values.iter()', '  .enumerate()']);
});

test('keeps a short call with its arguments', () => {
  expect(renderRows('entry(part).or_insert(0);', 22)).toEqual(['entry(part)', '  .or_insert(0);']);
});

test('breaks a word that is longer than a row', () => {
  expect(renderRows('abcdefghijkl', 10)).toEqual(['abcdefghij', '  kl']);
});

test('moves a wide grapheme that does not fit to the next row', () => {
  expect(renderRows('abcdefghi漢', 10)).toEqual(['abcdefghi', '  漢']);
});

describe('for any line', () => {
  const texts = createTextArbitrary(['a', 'word', ' ', '\t', '.', '::', '漢', '👨‍👩‍👧', '\u0301'], 60);
  const options = fc.record({
    columnCount: fc.integer({ min: 8, max: 40 }),
    tabWidth: fc.constantFrom(2, 4),
  });

  test('the rows join to the line', () => {
    fc.assert(
      fc.property(texts, options, (text, wrapOptions) => {
        const rowTexts = wrapLine(text, wrapOptions).map(({ from, to }) => text.slice(from, to));
        expect(rowTexts.join('')).toBe(text);
      }),
    );
  });

  test('no row is wider than the grid', () => {
    fc.assert(
      fc.property(texts, options, (text, wrapOptions) => {
        const endColumns = wrapLine(text, wrapOptions).map((row) => row.endColumn);
        expect(Math.max(...endColumns)).toBeLessThanOrEqual(wrapOptions.columnCount);
      }),
    );
  });
});
