import { attempt, inRange } from 'es-toolkit';
import fc from 'fast-check';

import { UserError } from '@/lib/errors';
import { createTextArbitrary } from '@tests/support/textArbitraries';

import { parseLineReference } from './parseLineReference';

const LINE_COUNT = 20;

test('any text is refused or gives a position inside the file', () => {
  const texts = createTextArbitrary(['0', '1', '9', ':', ' ', '-', '.', 'e', '٣'], 4);
  fc.assert(
    fc.property(texts, (text) => {
      const [error, position] = attempt(() => parseLineReference(text, LINE_COUNT));
      const isInside =
        position !== null && inRange(position.line, LINE_COUNT) && position.column >= 0;

      expect(error instanceof UserError || isInside).toBe(true);
    }),
    { numRuns: 500 },
  );
});
