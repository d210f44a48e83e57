import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { getSummaryTokens, parseRustdocMarkdown } from './rustdocMarkdown';

const FRAGMENTS = [
  '[`Vec`]',
  '[',
  ']',
  '(',
  ':',
  '`',
  '```',
  '[a]: b',
  '# ',
  '*',
  '|',
  '\n',
  '\n\n',
];

test.each([parseRustdocMarkdown, getSummaryTokens])('%p accepts any text', (parseMarkdown) => {
  fc.assert(
    fc.property(createTextArbitrary(FRAGMENTS, 20), (markdown) => {
      expect(() => parseMarkdown(markdown)).not.toThrow();
    }),
  );
});
