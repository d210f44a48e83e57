import fc from 'fast-check';

import { createMutatedTextArbitrary } from '@tests/support/textArbitraries';

import { locateInDoctest, parseDoctestName } from './doctestFailure';

const SOURCE = '/// ```\n/// # let a = 1;\n/// assert!(a > 1);\n/// ```\npub fn f() {}\n';
const FRAGMENTS = ['\n', '///', '```', '# ', '0', '9', ':', 'fn main('];

const outputArbitrary = fc.oneof(
  createMutatedTextArbitrary("thread 'main' panicked at src/lib.rs:4:1:\nfailed\n", FRAGMENTS),
  createMutatedTextArbitrary('error[E0308]: types\n --> src/lib.rs:3:9\n', FRAGMENTS),
);

test('any failure is located on a line of the source', () => {
  const fence = parseDoctestName('src/lib.rs - f (line 1)')!;

  fc.assert(
    fc.property(
      createMutatedTextArbitrary(SOURCE, FRAGMENTS),
      outputArbitrary,
      (source, output) => {
        const failure = { fence, output, crateName: 'demo', bundleLines: [] };

        const { line } = locateInDoctest(failure, source, fence);

        expect(source.split('\n')[line]).toBeDefined();
      },
    ),
    { numRuns: 500 },
  );
});
