import { Text } from '@codemirror/state';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { graphemeSegments } from 'unicode-segmenter/grapheme';

import { wrapLine } from '@/lib/grid/wrapLine';
import { parseMarkedText } from '@tests/support/markedText';
import {
  applyRandomEdit,
  createDocumentArbitrary,
  createEditsArbitrary,
} from '@tests/support/textArbitraries';

import { getCursorAtGridPosition, getGridPosition, getGridSize, getVisualRow } from './visualRows';

const OPTIONS = { columnCount: 10, tabWidth: 4 };
const FRAGMENTS = ['a', 'word', ' ', '\t', '.', '漢', '🦀', '👨‍👩‍👧', '🇩🇪', '\u0301'];

const documents = createDocumentArbitrary(FRAGMENTS).map((text) => Text.of(text.split('\n')));
const wrapOptions = fc.record({
  columnCount: fc.integer({ min: 8, max: 30 }),
  tabWidth: fc.constantFrom(2, 4, 8),
});

test('every grapheme boundary survives the round trip through its grid position', () => {
  fc.assert(
    fc.property(
      documents,
      wrapOptions,
      fc.nat(),
      fc.constantFrom(-1, 1),
      (doc, options, seed, assoc) => {
        const line = doc.line((seed % doc.lines) + 1);
        for (const { index } of graphemeSegments(`${line.text}\n`)) {
          const position = getGridPosition(doc, line.from + index, options, assoc);
          expect(getCursorAtGridPosition(doc, position, options).head).toBe(line.from + index);
        }
      },
    ),
  );
});

test('a cursor placed in any row stays in that row', () => {
  fc.assert(
    fc.property(documents, wrapOptions, fc.nat(), fc.nat(40), (doc, options, seed, column) => {
      const row = seed % getGridSize(doc, options).rowCount;
      const { head, assoc } = getCursorAtGridPosition(doc, { row, column }, options);
      expect(getGridPosition(doc, head, options, assoc).row).toBe(row);
    }),
  );
});

test('the row count after any edits equals that of wrapping every line', () => {
  fc.assert(
    fc.property(
      createDocumentArbitrary(FRAGMENTS),
      createEditsArbitrary(FRAGMENTS),
      (text, edits) => {
        let state = parseMarkedText(text);
        for (const edit of edits) {
          getGridSize(state.doc, OPTIONS);
          state = applyRandomEdit(state, edit);
        }
        const expectedCount = sumBy(state.doc.toJSON(), (line) => wrapLine(line, OPTIONS).length);
        expect(getGridSize(state.doc, OPTIONS).rowCount).toBe(expectedCount);
      },
    ),
  );
});

test('a position below the text is the end of the document', () => {
  expect(getCursorAtGridPosition(Text.of(['ab', 'cd']), { row: 5, column: 0 }, OPTIONS).head).toBe(
    5,
  );
});

test('there is no row after the last one of a long document', () => {
  const doc = Text.of(Array<string>(100).fill('a'));

  expect(getVisualRow(doc, 100, OPTIONS)).toBeUndefined();
});
