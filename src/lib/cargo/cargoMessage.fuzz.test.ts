import fc from 'fast-check';

import { outputEventSchema } from '@/lib/output/outputEvent';
import { createDamagedJsonArbitrary } from '@tests/support/damagedJson';

import { convertDiagnostic, parseCargoMessage } from './cargoMessage';

const SPAN = {
  file_name: 'src/main.rs',
  line_start: 5,
  column_start: 2,
  is_primary: true,
  label: 'x',
};
const MESSAGE = { level: 'error', message: 'mismatched types', rendered: 'error', spans: [SPAN] };

test('a corrupted message is skipped, or becomes an event that the log can store', () => {
  const lines = createDamagedJsonArbitrary({ reason: 'compiler-message', message: MESSAGE });
  fc.assert(
    fc.property(lines, (line) => {
      const message = parseCargoMessage(line);
      fc.pre(message?.reason === 'compiler-message');

      expect(outputEventSchema.safeParse(convertDiagnostic(message.message)).error).toBeUndefined();
    }),
  );
});
