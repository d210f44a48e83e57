import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { findTests } from './findTests';

const FRAGMENTS = [
  '#[test] fn a() {}',
  'mod m {',
  '#[test]',
  '{',
  '}',
  '"',
  'r#"',
  '/*',
  '//',
  '\n',
];

test('every item of any source points at a line that has its keyword', () => {
  fc.assert(
    fc.property(createTextArbitrary(FRAGMENTS, 20), (source) => {
      for (const { kind, line } of findTests(source)) {
        expect(source.split('\n')[line]).toContain(kind === 'function' ? 'fn a' : 'mod m');
      }
    }),
    { numRuns: 500 },
  );
});
