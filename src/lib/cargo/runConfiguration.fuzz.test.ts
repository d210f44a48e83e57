import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { parseArguments, parseEnvironment } from './runConfiguration';

const valueArbitrary = createTextArbitrary(['a', ' ', '=', '"', '\\', '$', '#', '\n', '🦀'], 8);

test('any quoted arguments parse back to themselves', () => {
  fc.assert(
    fc.property(fc.array(valueArbitrary), (values) => {
      expect(parseArguments(values.map((value) => `'${value}'`).join(' '))).toEqual(values);
    }),
  );
});

test('any quoted variable value parses back to itself', () => {
  fc.assert(
    fc.property(valueArbitrary, (value) => {
      expect(parseEnvironment(`NAME='${value}'`)).toEqual({ NAME: value });
    }),
  );
});
