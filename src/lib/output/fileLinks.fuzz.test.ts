import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { findFileLinks } from './fileLinks';

const FRAGMENTS = [
  'src/é.rs:1',
  'a.rs',
  ':',
  ':0',
  ':12',
  ' ',
  '--> ',
  ' panicked at ',
  '(',
  '"',
  '🦀',
];

test('every link in any line covers exactly its path and position', () => {
  fc.assert(
    fc.property(createTextArbitrary(FRAGMENTS, 12), (text) => {
      for (const { startIndex, endIndex, path } of findFileLinks(text)) {
        const pathEndIndex = startIndex + path.length;
        expect(text.slice(startIndex, pathEndIndex)).toBe(path);
        expect(text.slice(pathEndIndex, endIndex)).toMatch(/^(:\d+){1,2}$/);
      }
    }),
    { numRuns: 500 },
  );
});
