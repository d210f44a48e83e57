import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { findStdDocReferences, formatStdDocReference } from './stdDocReference';

test('finds a reference inside any Markdown', () => {
  const texts = createTextArbitrary(['`', 'std-docs:', '```values\n', 'a', '1-2', ' ', '\n'], 10);
  fc.assert(
    fc.property(texts, texts, fc.nat(), fc.nat(), (prefix, suffix, startByte, endByte) => {
      const location = { relativePath: 'core/src/option.rs', startByte, endByte };

      const references = findStdDocReferences(prefix + formatStdDocReference(location) + suffix);

      expect(references).toMatchObject([location]);
    }),
  );
});
