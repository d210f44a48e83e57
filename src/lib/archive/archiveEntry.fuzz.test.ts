import fc from 'fast-check';

import { createTextArbitrary } from '@tests/support/textArbitraries';

import { parseArchiveEntry } from './archiveEntry';

/** Escapes `name` as bsdtar does in the C locale. */
function escapeName(name: string) {
  const formatByte = (byte: number) => `\\${byte.toString(8).padStart(3, '0')}`;
  return name
    .replaceAll('\\', '\\\\')
    .replaceAll('\n', '\\n')
    .replace(/[^ -~]+/g, (text) => Array.from(Buffer.from(text), formatByte).join(''));
}

test('reads back any file name', () => {
  const names = createTextArbitrary(
    ['a', 'n', '101', ' ', ' -> ', '../', '\\', '\n', '\x01', '🦀'],
    10,
  );
  fc.assert(
    fc.property(names, fc.nat(), (path, sizeBytes) => {
      const line = `-rw-r--r--  0 1000   1000 ${sizeBytes} Jan  7 21:13 ${escapeName(path)}`;

      expect(parseArchiveEntry(line)).toMatchObject({ type: 'file', path, sizeBytes });
    }),
  );
});
