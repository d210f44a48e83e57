import fc from 'fast-check';

import { markHiddenLines } from './example';

test('keeps the shown lines as they are, and every line of the program in its order', () => {
  const lineArbitrary = fc.record({
    text: fc.constantFrom('a();', '    a();', '}', 'b();', ''),
    isHidden: fc.boolean(),
  });
  const listStatements = (texts: string[]) => texts.map((text) => text.trim()).filter(Boolean);
  fc.assert(
    fc.property(fc.array(lineArbitrary), (leadingLines) => {
      const sourceLines = [...leadingLines, { text: 'last();', isHidden: false }];
      const shownTexts = sourceLines.flatMap(({ text, isHidden }) => (isHidden ? [] : text));
      const programTexts = ['fn main() {', ...sourceLines.map(({ text }) => `    ${text}`), '}'];

      const lines = markHiddenLines(programTexts.join('\n'), shownTexts.join('\n'));

      expect(lines.flatMap(({ text, isHidden }) => (isHidden ? [] : text))).toEqual(shownTexts);
      expect(listStatements(lines.map(({ text }) => text))).toEqual(listStatements(programTexts));
    }),
  );
});

test('shows the whole program when rustdoc has reordered its lines', () => {
  expect(markHiddenLines('b\na', 'a\nb')).toEqual([
    { text: 'b', isHidden: false },
    { text: 'a', isHidden: false },
  ]);
});
