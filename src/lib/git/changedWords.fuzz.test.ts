import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { findChangedWords } from './changedWords';

const partArbitrary = createTextArbitrary(['let', 'x', ' ', '\t', '(', ';', 'é', '🦀'], 4);

test('an insertion is marked in whole characters, and the rest is the other line', () => {
  fc.assert(
    fc.property(partArbitrary, (insertion) => {
      const text = `let total = add(${insertion}) + offset * factor;`;

      const ranges = findChangedWords(text, ['let total = add() + offset * factor;']);

      const unmarkedText = ranges.reduceRight(
        (rest, { from, to }) => rest.slice(0, from) + rest.slice(to),
        text,
      );
      expect(unmarkedText).toBe('let total = add() + offset * factor;');
    }),
    { numRuns: 300 },
  );
});
