import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { convertPathToUri, convertUriToPath } from './fileUri';

test('any path survives the round trip through its URI', () => {
  const names = createTextArbitrary(
    ['a', '/', ' ', '%', '%2F', '#', '?', '+', '\\', '\n', '🦀'],
    10,
  );
  fc.assert(
    fc.property(names, (name) => {
      expect(convertUriToPath(convertPathToUri(`/${name}`))).toBe(`/${name}`);
    }),
  );
});
