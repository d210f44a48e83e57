import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { parseDocComment } from './docComment';

const FRAGMENTS = ['a', ' ', '"', '\\', 'n', '$Name', ')]', '`', '🦀'];

test('any lines of a doc comment parse back to themselves', () => {
  fc.assert(
    fc.property(fc.array(createTextArbitrary([...FRAGMENTS, '///'], 8)), (lines) => {
      const comment = lines.map((line) => `    /// ${line}`).join('\n');

      expect(parseDocComment(comment, [])).toBe(lines.join('\n'));
    }),
  );
});

test('any string literal of a template parses back to itself', () => {
  fc.assert(
    fc.property(createTextArbitrary([...FRAGMENTS, '\n'], 8), (text) => {
      const comment = `#[doc = concat!(${JSON.stringify(text)}, stringify!($Name))]`;

      expect(parseDocComment(comment, ['u8'])).toBe(`${text}u8`);
    }),
  );
});
