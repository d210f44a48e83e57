import fc from 'fast-check';

import { splitIntoChunks } from '@tests/support/splitIntoChunks';
import { createMutatedTextArbitrary } from '@tests/support/textArbitraries';

import { createCustomHarnessParser } from './customHarnessOutput';

const SAMPLE_OUTPUT = `running 3 tests
test adds   ... \x1b[32mok\x1b[0m
test splits ... FAILED
test waits  ... ignored

failures:

---- splits ----
left is not é🦀

failures:
    splits
`;

function parseChunks(chunks: readonly string[]) {
  const calls: string[][] = [];
  const recordCall = (...args: string[]) => calls.push(args);
  chunks.forEach(createCustomHarnessParser({ onResult: recordCall, onFailureOutput: recordCall }));
  return calls;
}

test('damaged output gives the same results wherever it is split', () => {
  const fragments = ['test ', ' ... ', 'ok', '---- ', ' ----', '\n', '\r\n', '\x1b['];

  fc.assert(
    fc.property(
      createMutatedTextArbitrary(SAMPLE_OUTPUT, fragments),
      fc.array(fc.nat()),
      (output, offsets) => {
        expect(parseChunks(splitIntoChunks(output, offsets))).toEqual(parseChunks([output]));
      },
    ),
    { numRuns: 300 },
  );
});
