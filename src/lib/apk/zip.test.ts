import fc from 'fast-check';

import { encodeLocalHeader, getDataOffset } from './zip';

const positions = fc.record({
  name: fc.string(),
  headerOffset: fc.nat(),
  alignment: fc.constantFrom(4, 16_384),
});

test('the data of an entry is aligned', () => {
  fc.assert(
    fc.property(positions, (position) => {
      expect(getDataOffset(position) % position.alignment).toBe(0);
    }),
  );
});

test('the local header ends where the data starts', () => {
  fc.assert(
    fc.property(positions, (position) => {
      const header = encodeLocalHeader({ ...position, crc32: 0, sizeBytes: 0 });

      expect(position.headerOffset + header.length).toBe(getDataOffset(position));
    }),
  );
});

test('an entry of 4 GB is refused instead of truncated', () => {
  const entry = { name: 'large', headerOffset: 0, alignment: 4, crc32: 0, sizeBytes: 2 ** 32 };

  expect(() => encodeLocalHeader(entry)).toThrow(RangeError);
});
