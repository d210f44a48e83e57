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
  ['between characters in replaced text', 'one\na$0aaa\ntwo', 'one\n$0🦀🦀\ntwo'],
  [
    'in an import that moves',
    'use std::io::Wr$0ite;\nuse std::fmt::Write;',
    'use std::fmt::Write;\nuse std::io::Wr$0ite;',
  ],
  ['at the start of an import that moves', '$0use b;\nuse a;', 'use a;\n$0use b;'],
  ['at the end of an import that moves', 'use  b;$0\nuse a;', 'use a;\nuse b;$0'],
  ['on a name that moves within an import', 'use a::{z$0z,y,x};', 'use a::{x, y, z$0z};'],
  ['in a module declaration that moves', 'pub m$0od b; mod a;', 'mod a;\npub m$0od b;'],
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

test('formatting scrolls the cursor into view', () => {
  const state = EditorState.create({ doc: 'fn a(){}' });

  expect(replaceContent(state, createDocument('fn a() {}'), 'format').scrollIntoView).toBe(true);
});

test('formatting keeps the cursor on its word through any change of whitespace', () => {
  const gapArbitrary = fc.constantFrom(' ', '\n', ',', '\n            ', ' {\n    ');
  const partArbitrary = fc.record({
    word: fc.constantFrom('a', 'b', 'ab', 'größe'),
    oldGap: gapArbitrary,
    newGap: gapArbitrary,
  });
  fc.assert(
    fc.property(fc.array(partArbitrary, { minLength: 1 }), fc.nat(), (parts, seed) => {
      const joinParts = (gapName: 'oldGap' | 'newGap', count = parts.length) =>
        parts
          .slice(0, count)
          .map((part) => part.word + part[gapName])
          .join('');
      const wordIndex = seed % parts.length;
      const selection = { anchor: joinParts('oldGap', wordIndex).length };
      const state = EditorState.create({ doc: joinParts('oldGap'), selection });

      const { newSelection } = replaceContent(state, createDocument(joinParts('newGap')), 'format');

      expect(newSelection.main.head).toBe(joinParts('newGap', wordIndex).length);
    }),
  );
});
