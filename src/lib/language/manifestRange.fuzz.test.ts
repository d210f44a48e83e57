import fc from 'fast-check';

import type { TextRange } from '@/lib/model/position';
import { createMutatedTextArbitrary, createTextArbitrary } from '@tests/support/textArbitraries';

import { findKeyRange, findValueRange } from './manifestRange';

const FRAGMENTS = ['"', '[', ']', '.', '=', '#', '(', '\\', '*', '\n', '\r\n', 'rand', 'é🦀'];

const manifestArbitrary = createMutatedTextArbitrary(
  '[dependencies]\nrand = { version = "1", features = ["std"] }\n[features]\na = ["rand/std"]\n',
  FRAGMENTS,
);
const keyArbitrary = fc.oneof(fc.constant('rand'), createTextArbitrary(FRAGMENTS, 2));

function sliceRange(text: string, { startLine, startCol, endCol }: TextRange) {
  return text.split('\n')[startLine]!.slice(startCol, endCol);
}

test('the range of a key in a damaged manifest covers exactly that key', () => {
  fc.assert(
    fc.property(manifestArbitrary, keyArbitrary, (text, key) => {
      const range = findKeyRange(text, key);
      fc.pre(range !== null);
      expect(sliceRange(text, range)).toBe(key);
    }),
  );
});

test('the range of a value in a damaged manifest covers exactly that value', () => {
  fc.assert(
    fc.property(manifestArbitrary, keyArbitrary, (text, key) => {
      const range = findValueRange(text, key, 'std');
      fc.pre(range !== null);
      expect(sliceRange(text, range)).toBe('std');
    }),
  );
});
