import { ChangeSet, type ChangeSpec } from '@codemirror/state';
import fc from 'fast-check';

import { encodeUtf8 } from '@/lib/utf8';
import { rawTextArbitrary } from '@tests/support/textArbitraries';

import { decodeText, encodeText, mapTextFormat, parseText, serializeText } from './textFormat';

function editRawText(rawText: string, changeSpec: ChangeSpec) {
  const { content, textFormat } = parseText(rawText);
  const changes = ChangeSet.of(changeSpec, content.length);
  return serializeText({
    content: changes.apply(content),
    textFormat: mapTextFormat(textFormat, changes),
  });
}

test('encoding a decoded file gives the same bytes', () => {
  fc.assert(
    fc.property(rawTextArbitrary, (rawText) => {
      const bytes = encodeUtf8(rawText);

      expect(encodeText(decodeText(bytes))).toEqual(bytes);
    }),
    { numRuns: 1_000 },
  );
});

test('replacing the text of one line changes the bytes of no other line', () => {
  fc.assert(
    fc.property(rawTextArbitrary, fc.nat(), (rawText, seed) => {
      const { content } = parseText(rawText);
      const line = content.line((seed % content.lines) + 1);

      const editedText = editRawText(rawText, { from: line.from, to: line.to, insert: 'new' });

      const bom = rawText.startsWith('\uFEFF') ? '\uFEFF' : '';
      const linesAndEndings = rawText.slice(bom.length).split(/(\r?\n)/);
      linesAndEndings[(line.number - 1) * 2] = 'new';
      expect(editedText).toBe(bom + linesAndEndings.join(''));
    }),
    { numRuns: 1_000 },
  );
});

test('the document has neither the BOM nor CRLF', () => {
  expect(parseText('\uFEFFa\r\nb\nc').content.toString()).toBe('a\nb\nc');
});

test('a new line gets the ending that most lines have', () => {
  expect(editRawText('a\r\nb\nc\r\n', { from: 3, insert: '\nx' })).toBe('a\r\nb\r\nx\nc\r\n');
});

test('a deleted line break does not pass its ending to the next one', () => {
  expect(editRawText('a\r\n\nb\n', { from: 1, to: 2 })).toBe('a\nb\n');
});
