import fc from 'fast-check';

import { formatValue } from './formatValue';

const ESCAPED_CHARACTERS: Record<string, string> = { 0: '\0', t: '\t', n: '\n', r: '\r' };

function parseStringLiteral(literal: string) {
  return literal
    .slice(1, -1)
    .replace(/\\u\{(\w+)\}|\\(.)/g, (_escape, code: string | undefined, character: string) =>
      code === undefined
        ? (ESCAPED_CHARACTERS[character] ?? character)
        : String.fromCodePoint(Number.parseInt(code, 16)),
    );
}

test('any string is shown as a Rust literal of itself', () => {
  const textArbitrary = fc.string({ unit: 'binary-ascii' });

  fc.assert(
    fc.property(fc.oneof(textArbitrary, fc.string({ unit: 'grapheme' })), (text) => {
      const literal = formatValue({ kind: 'string', text, isTruncated: false });

      expect(parseStringLiteral(literal)).toBe(text);
    }),
    { numRuns: 300 },
  );
});

test('any f32 is shown with digits that identify it', () => {
  const floatArbitrary = fc.float({ noNaN: true, noDefaultInfinity: true });

  fc.assert(
    fc.property(
      floatArbitrary.filter((value) => value !== 0),
      (value) => {
        const text = formatValue({ kind: 'float', text: String(value), byteCount: 4 });

        expect(Math.fround(Number(text))).toBe(value);
      },
    ),
    { numRuns: 300 },
  );
});
