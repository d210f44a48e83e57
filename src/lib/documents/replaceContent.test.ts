import { EditorState } from '@codemirror/state';
import fc from 'fast-check';

import { rawTextArbitrary } from '@tests/support/textArbitraries';

import { replaceContent } from './replaceContent';
import { createDocument } from './textFormat';

test('yields exactly the new text', () => {
  const textArbitrary = fc
    .array(fc.oneof(rawTextArbitrary, fc.constantFrom('😀', '😁', '🦀')))
    .map((parts) => createDocument(parts.join('')));
  fc.assert(
    fc.property(textArbitrary, textArbitrary, fc.nat(), (doc, newContent, seed) => {
      const state = EditorState.create({ doc, selection: { anchor: seed % (doc.length + 1) } });

      expect(replaceContent(state, newContent, 'reload').state.doc.toJSON()).toEqual(
        newContent.toJSON(),
      );
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['inside a word', 'fn a(){let cou$0nt=1;}', 'fn a() {\n    let cou$0nt = 1;\n}\n'],
  ['at the end of a word', 'let x$0=1;', 'let x$0 = 1;'],
  ['before the first token of a line', '{\n$0x\n}', '{\n    $0x\n}'],
  ['below added lines', 'fn main$0() {}', 'use a;\nuse b;\nfn main$0() {}'],
  ['at its line and column in replaced text', 'one\naa$0aa\ntwo', 'one\nbb$0bbbb\ntwo'],
])('keeps the cursor %s', (_description, markedText, expectedText) => {
  const state = EditorState.create({
    doc: markedText.replace('$0', ''),
    selection: { anchor: markedText.indexOf('$0') },
  });

  const transaction = replaceContent(
    state,
    createDocument(expectedText.replace('$0', '')),
    'format',
  );

  expect(transaction.newSelection.main.head).toBe(expectedText.indexOf('$0'));
});
