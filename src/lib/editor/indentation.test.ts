import { Text } from '@codemirror/state';
import fc from 'fast-check';

import { getIndentUnit } from './indentation';

function getLastLineIndentUnit(text: string, tabWidth: number) {
  const doc = Text.of(text.split('\n'));
  return getIndentUnit(doc, doc.line(doc.lines), tabWidth);
}

test.each([
  ['the asterisks of a block comment', '/*\n * a\n */', '  '],
  ['a blank line', '{\n    \n}', '  '],
  ['one line that is indented unlike the others', 'a\n   b\nc\n    d\n        e', '    '],
  ['a line that is two levels deep', 'a\n        b', '    '],
  ['a long header without indentation', `${'//! a\n'.repeat(500)}{\n\tb`, '\t'],
])('the indent unit is detected despite %s', (_description, text, expectedUnit) => {
  expect(getLastLineIndentUnit(text, 2)).toBe(expectedUnit);
});

test('nested blocks give their own indent unit at every tab width', () => {
  const units = fc.constantFrom('\t', '  ', '   ', '    ');
  const depths = fc.integer({ min: 2, max: 6 });
  fc.assert(
    fc.property(units, depths, fc.constantFrom(2, 4, 8), (unit, length, tabWidth) => {
      const text = Array.from({ length }, (_, depth) => `${unit.repeat(depth)}{`).join('\n');

      expect(getLastLineIndentUnit(text, tabWidth)).toBe(unit);
    }),
  );
});
