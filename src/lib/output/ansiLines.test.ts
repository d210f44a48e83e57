import fc from 'fast-check';

import { splitIntoChunks } from '@tests/support/splitIntoChunks';

import {
  createAnsiLineParser,
  joinSpans,
  MAX_LINE_LENGTH,
  parseAnsiLines,
  type StyledSpan,
} from './ansiLines';

test.each([
  ['\x1b[31m', { foreground: 1 }],
  ['\x1b[1;92m', { isBold: true, foreground: 10 }],
  ['\x1b[44m', { background: 4 }],
  ['\x1b[38;5;208;4m', { foreground: 208, isUnderlined: true }],
  ['\x1b[48;2;1;0;3m', { background: 'rgb(1, 0, 3)' }],
  ['\x1b[31m\x1b(B\x1b[m', {}],
])('styles the text after %j', (sequence, expectedStyle) => {
  expect(parseAnsiLines(`${sequence}text`)).toEqual([[{ text: 'text', style: expectedStyle }]]);
});

test('continues a color on the next line', () => {
  expect(parseAnsiLines('\x1b[32mone\ntwo')[1]).toEqual([
    { text: 'two', style: { foreground: 2 } },
  ]);
});

test.each([
  ['replaces a line after a carriage return', '10%\r100%', ['100%']],
  ['keeps a line that ends with CRLF', 'one\r\ntwo', ['one', 'two']],
  ['aligns text after a tab', 'a\t1\nbcd\t2', ['a       1', 'bcd     2']],
  ['drops cursor movement', '\x1b[2J\x1b[1;1H\x1b[?25lboard', ['board']],
  ['keeps only the text of a hyperlink', '\x1b]8;;file:///a\x1b\\name\x1b]8;;\x1b\\', ['name']],
])('%s', (_title, text, expectedLines) => {
  expect(parseAnsiLines(text).map(joinSpans)).toEqual(expectedLines);
});

test('breaks an overlong line between characters', () => {
  const prefix = 'x'.repeat(MAX_LINE_LENGTH - 1);

  expect(parseAnsiLines(`${prefix}🦀🦀`).map(joinSpans)).toEqual([`${prefix}🦀`, '🦀']);
});

test('produces the same lines however the stream is split', () => {
  const tokens = ['ab', '\n', '\r', '\x1b[1;31m', '\x1b[0m', '\x1b[K', '\x1b(B', '\x1b]0;a\x1b\\'];
  const textArbitrary = fc.string({ unit: fc.constantFrom(...tokens), maxLength: 30 });

  fc.assert(
    fc.property(textArbitrary, fc.array(fc.nat()), (text, offsets) => {
      const lines: (readonly StyledSpan[])[] = [];
      const parser = createAnsiLineParser((spans) => lines.push(spans));

      splitIntoChunks(`${text}\n`, offsets).forEach(parser.appendText);

      expect(lines).toEqual(parseAnsiLines(text));
    }),
  );
});
