import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { zipSync } from 'fflate';

import { unmarkDecomposedNames } from './unmarkDecomposedNames';

const ZIP_BYTES = zipSync({ 'e\u0301.rs': new Uint8Array(3), 'é.rs': new Uint8Array(3) });

/** The Unicode flag is this bit of the second byte of a header's flags. */
const UNICODE_FLAG_BIT = 0x08;

test('a damaged zip is rejected with a RangeError, or changes in no bit but that flag', () => {
  const damageArbitrary = fc.tuple(fc.nat(ZIP_BYTES.length - 1), fc.nat(255));

  fc.assert(
    fc.property(fc.array(fc.noBias(damageArbitrary), { maxLength: 3 }), (damages) => {
      const damagedBytes = ZIP_BYTES.slice();
      for (const [offset, byte] of damages) damagedBytes[offset] = byte;
      const bytes = damagedBytes.slice();

      const [error] = attempt<unknown, Error>(() => unmarkDecomposedNames(bytes));

      expect([undefined, 'RangeError']).toContain(error?.name);
      const setFlagBit = (byte: number) => byte | UNICODE_FLAG_BIT;
      expect(bytes.map(setFlagBit)).toEqual(damagedBytes.map(setFlagBit));
    }),
    { numRuns: 500 },
  );
});
