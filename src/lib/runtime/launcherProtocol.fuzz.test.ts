import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { parseStatusLine } from './launcherProtocol';

test('a failure keeps its code, whatever the path in its detail holds', () => {
  const details = createTextArbitrary(['/a', ' ', 'started 1', 'EACCES', '\r', '\u2028', '🦀'], 6);
  fc.assert(
    fc.property(details, (detail) => {
      expect(() => parseStatusLine(`failed ENOENT ${detail}`)).toThrow(`ENOENT: ${detail}`);
    }),
  );
});
