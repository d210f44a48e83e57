import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { highlightCode } from './highlightCode';
import { getLanguageByPath } from './languages';

const FRAGMENTS = [
  ...'" \' \\ r#" "# """ /* */ // # [ ] ` ``` * = fn 1. é 🦀'.split(' '),
  ' ',
  '\t',
  '\n',
];

test.each(['a.rs', 'a.toml', 'a.md'])('the spans of any text in %s join to that text', (path) => {
  fc.assert(
    fc.property(createTextArbitrary(FRAGMENTS, 30), (code) => {
      const lines = highlightCode(code, getLanguageByPath(path));

      expect(lines.map((spans) => spans.map(({ text }) => text).join('')).join('\n')).toBe(code);
    }),
    { numRuns: 300 },
  );
});
