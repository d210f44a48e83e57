import { createUtf8LineDecoder, createUtf8TailDecoder, encodeUtf8 } from './utf8';

test('returns a line only once its line feed has arrived', () => {
  const chunks = ['one\ntw', 'o', '\n'].map(encodeUtf8);

  expect(chunks.map(createUtf8LineDecoder())).toEqual([['one'], [], ['two']]);
});

test('decodes a character that is split across chunks', () => {
  const chunks = Array.from(encodeUtf8('漢\n'), (byte) => Uint8Array.of(byte));

  expect(chunks.flatMap(createUtf8LineDecoder())).toEqual(['漢']);
});

test('keeps only the tail of a stream', () => {
  const chunks = ['ab', 'cd', 'e'].map(encodeUtf8);

  expect(chunks.map(createUtf8TailDecoder(3))).toEqual(['ab', 'bcd', 'cde']);
});
