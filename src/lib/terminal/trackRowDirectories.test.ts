import { range } from 'es-toolkit';

import { createTestEmulator } from '@tests/support/terminal';

import type { Emulator } from './Emulator';
import { SHELL_REPORT_OSC_CODE } from './shellIntegration';

const LINK = 'a.rs:3';

function printIn(directory: string, output: string) {
  return `\x1b]${SHELL_REPORT_OSC_CODE};command;;${directory}\x07${output}\r\n`;
}

function getLinkDirectory(emulator: Emulator) {
  const buffer = emulator.getBuffer();
  const row = range(buffer.length).find(
    (index) => buffer.getLine(index)?.translateToString(true) === LINK,
  );
  return emulator.getRowDirectory(row!);
}

test.each([
  ['after a later cd', printIn('/a', LINK) + printIn('/b', '')],
  ['after an earlier cd', printIn('/b', '') + printIn('/a', LINK)],
  [
    'when the start of its command has left the scrollback',
    printIn('/b', '') + printIn('/a', '\r\n'.repeat(6_000) + LINK) + printIn('/b', ''),
  ],
  ['after a clear', printIn('/b', '\n\n') + printIn('/a', `\x1b[H\x1b[2J\x1b[3J${LINK}`)],
  ['after a reset', printIn('/b', '\n\n') + printIn('/a', `\x1bc${LINK}`)],
  ['in a full-screen program', printIn('/b', '\n\n') + printIn('/a', `\x1b[?1049h\x1b[H${LINK}`)],
  [
    'when its program clears the screen and keeps the scrollback',
    printIn('/b', '\n'.repeat(10)) + printIn('/a', `\x1b[H\x1b[2J${LINK}`),
  ],
  [
    'in the scrollback, after a later cd and Ctrl-L',
    printIn('/a', LINK + '\r\n'.repeat(10)) + printIn('/b', '\x1b[H\x1b[2J'),
  ],
])('a row keeps the directory that it was printed in %s', async (_description, output) => {
  const { emulator, writeText } = createTestEmulator();

  await writeText(output);

  expect(getLinkDirectory(emulator)).toBe('/a');
});

test('a row keeps its directory when a resize wraps the rows above it', async () => {
  const { emulator, writeText } = createTestEmulator();
  await writeText(printIn('/b', 'x'.repeat(20)) + printIn('/a', LINK) + printIn('/b', ''));

  emulator.resizeScreen({ columnCount: 8, rowCount: 5 });

  expect(getLinkDirectory(emulator)).toBe('/a');
});
