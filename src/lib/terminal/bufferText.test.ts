import fc from 'fast-check';

import { createTestEmulator, readBufferText } from '@tests/support/terminal';

import { encodeUtf8 } from '../utf8';
import { findRowLinks, findWordRange, readRangeText } from './bufferText';

test('copies lines as they were printed, however they wrap', async () => {
  const line = fc.string({
    unit: fc.constantFrom('a', 'b ', '日', '🦀', 'e\u0301'),
    maxLength: 50,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(fc.array(line), async (lines) => {
      const { emulator } = createTestEmulator();

      emulator.writeOutput(encodeUtf8(lines.join('\r\n')));
      await emulator.flushOutput();

      expect(readBufferText(emulator)).toBe(lines.join('\n').trimEnd());
    }),
  );
});

test('finds a link that wraps, at its cells after wide characters', async () => {
  const { emulator, writeText } = createTestEmulator();

  await writeText('日本語 see src/main.rs:12:5 here');

  expect(findRowLinks(emulator.getBuffer(), 1)).toMatchObject([
    {
      path: 'src/main.rs',
      line: 11,
      column: 4,
      start: { row: 0, column: 11 },
      end: { row: 1, column: 7 },
    },
  ]);
});

test('selects a whole path as one word', async () => {
  const { emulator, writeText } = createTestEmulator();
  await writeText('in `src/a-b.rs` now');

  const wordRange = findWordRange(emulator.getBuffer(), { row: 0, column: 8 })!;

  expect(readRangeText(emulator.getBuffer(), wordRange)).toBe('src/a-b.rs');
});
