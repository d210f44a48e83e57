import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { parseCloneProgress } from './cloneOutput';

const FRAGMENTS = [
  'remote: ',
  'Resolving deltas: ',
  'Other text: ',
  '7',
  '%',
  ' ',
  '\r',
  '\n',
  'é',
];

test('reads the last progress line after any earlier output', () => {
  fc.assert(
    fc.property(createTextArbitrary(FRAGMENTS, 20), fc.nat(100), (previousOutput, percent) => {
      const progress = parseCloneProgress(
        `${previousOutput}\rReceiving objects: ${percent}% (1/2)`,
      );

      expect(progress).toEqual({ label: 'Downloading', fraction: percent / 100 });
    }),
  );
});
