import fc from 'fast-check';

import { decodeLossless, encodeLossless, hasEscapedBytes } from './losslessText';
import { encodeUtf8 } from './utf8';

const BOUNDARY_BYTES = [
  0x41, 0x80, 0x8f, 0x90, 0x9f, 0xa0, 0xbb, 0xbd, 0xbf, 0xc1, 0xc2, 0xe0, 0xed, 0xef, 0xf0, 0xf4,
  0xf5,
];

test('encoding returns the bytes that were decoded', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...BOUNDARY_BYTES), { size: 'medium' }), (bytes) => {
      expect([...encodeLossless(decodeLossless(Uint8Array.from(bytes)))]).toEqual(bytes);
    }),
  );
});

test('valid UTF-8 after an invalid byte decodes to its text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(decodeLossless(Uint8Array.of(0xff, ...encodeUtf8(text)))).toBe(`\udcff${text}`);
    }),
  );
});

test('keeps a BOM', () => {
  expect(decodeLossless(encodeUtf8('\uFEFFa'))).toBe('\uFEFFa');
});

test('the second half of a surrogate pair is not an escaped byte', () => {
  expect(hasEscapedBytes('\ud83d\udca9')).toBe(false);
});
