import { attempt } from 'es-toolkit';
import fc from 'fast-check';

import { UserError } from '@/lib/errors';

import { validateIcon } from './icon';

const PNG_PREFIX = Buffer.from('\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'latin1');

test('any bytes after the PNG prefix are accepted, or refused with a message for the user', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 12 }), (suffix) => {
      const [error] = attempt(() => validateIcon(Buffer.concat([PNG_PREFIX, suffix])));

      expect(error === null || error instanceof UserError).toBe(true);
    }),
  );
});
