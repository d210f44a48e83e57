import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { formatDocAddress, parseDocAddress } from './DocAddress';

const textArbitrary = fc
  .tuple(
    fc.constantFrom('book/', 'api/', 'rust-by-example/'),
    createTextArbitrary(['a', '/', '..', '#', '?', '12', '%', '\n', '🦀'], 8),
  )
  .map((parts) => parts.join(''));

test('any address survives the round trip through its text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const address = parseDocAddress(text);
      fc.pre(address !== null);
      expect(parseDocAddress(formatDocAddress(address))).toEqual(address);
    }),
    { numRuns: 500 },
  );
});
