import fc from 'fast-check';

import { rustTokensArbitrary } from '@tests/support/textArbitraries';

import { listCrateNames } from './listCrateNames';

test('any code in a raw string adds no crate and hides none', () => {
  fc.assert(
    fc.property(rustTokensArbitrary, (text) => {
      const code = `let text = r###"${text} "###;\nlet number = rand::random();`;

      expect(listCrateNames(code)).toEqual(['rand']);
    }),
    { numRuns: 300 },
  );
});
