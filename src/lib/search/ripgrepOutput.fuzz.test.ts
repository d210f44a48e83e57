import fc from 'fast-check';

import { createDamagedJsonArbitrary } from '@tests/support/damagedJson';
import { createTextArbitrary } from '@tests/support/textArbitraries';

import { parseRipgrepLine } from './ripgrepOutput';

const textArbitrary = createTextArbitrary(
  ['a', ' ', '\t', '"', '\\', 'é', '漢', '🦀', '\uFEFF'],
  10,
);

function createMessage(prefix: string, match: string) {
  const submatch = { start: Buffer.byteLength(prefix), end: Buffer.byteLength(prefix + match) };
  const lines = { text: `${prefix}${match};\r\n` };
  return {
    type: 'match',
    data: { path: { text: 'a.rs' }, lines, line_number: 1, submatches: [submatch] },
  };
}

test('converts the byte offsets of any match to its UTF-16 range', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, match) => {
      const { result } = parseRipgrepLine(JSON.stringify(createMessage(prefix, match)))!;

      expect(result).toMatchObject({ column: prefix.length, length: match.length });
    }),
  );
});

test('no corrupted message throws', () => {
  fc.assert(
    fc.property(createDamagedJsonArbitrary(createMessage('é', 'a')), (line) => {
      expect(() => parseRipgrepLine(line)).not.toThrow();
    }),
  );
});
