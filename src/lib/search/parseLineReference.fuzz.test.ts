import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { parseLineReference } from './parseLineReference';

test('no text gives a negative line or column', () => {
  fc.assert(
    fc.property(createTextArbitrary(['0', '1', '9', ':', ' ', '-', '.', 'e'], 8), (text) => {
      const { line = 0, column = 0 } = parseLineReference(text) ?? {};

      expect(Math.min(line, column)).toBeGreaterThanOrEqual(0);
    }),
  );
});
