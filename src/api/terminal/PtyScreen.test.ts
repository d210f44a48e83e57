import fc from 'fast-check';

import { parseAnsiLines } from '@/lib/output/ansiLines';
import { findLinkAt } from '@/lib/terminal/bufferText';
import { SHELL_REPORT_OSC_CODE } from '@/lib/terminal/shellIntegration';
import { encodeUtf8 } from '@/lib/utf8';

import type { RunningProcess } from '../process/RunningProcess';
import { createPtyScreen } from './PtyScreen';

async function createScreen(output: string, columnCount = 120) {
  const writes: string[] = [];
  const write = (bytes: Uint8Array) => void writes.push(String.fromCharCode(...bytes));
  const screen = createPtyScreen(() => ({ write }) as RunningProcess, { columnCount, rowCount: 3 });
  screen.emulator.writeOutput(encodeUtf8(output));
  await new Promise<void>((resolve) => screen.emulator.subscribe(resolve));
  return { ...screen, writes };
}

describe('the mouse', () => {
  test.each([
    ['a click in SGR encoding', '\x1b[?1003;1006h', 'click', '\x1b[<0;100;2M\x1b[<0;100;2m'],
    ['a click as single bytes', '\x1b[?1000h', 'click', '\x1b[M \x84"\x1b[M#\x84"'],
    ['only the press in X10 mode', '\x1b[?9h', 'click', '\x1b[M \x84"'],
    ['the wheel without a release', '\x1b[?1000;1006h', 'wheelDown', '\x1b[<65;100;2M'],
    ['rows from the top of the screen', '\n\n\n\x1b[?9;1006h', 'click', '\x1b[<0;100;1M'],
  ] as const)('reports %s', async (_title, output, action, expectedReport) => {
    const { sendMouseAction, writes } = await createScreen(output);

    sendMouseAction(action, { row: 1, column: 99 });

    expect(writes).toEqual([expectedReport]);
  });

  test.each([
    ['the program has ended the tracking', '\x1b[?1000l'],
    ['a reset', '\x1bc'],
    ['the shell’s next prompt', `\x1b]${SHELL_REPORT_OSC_CODE};prompt;;/home\x07`],
  ])('reports nothing after %s', async (_title, output) => {
    const { sendMouseAction } = await createScreen(`\x1b[?1000h${output}`);

    expect(sendMouseAction('click', { row: 0, column: 0 })).toBe(false);
  });
});

test('finds the whole of a URL that wraps over many rows', async () => {
  const url = `https://example.com/${'a'.repeat(300)}`;
  const { emulator } = await createScreen(url, 20);

  expect(findLinkAt(emulator.getBuffer(), { row: 0, column: 3 })).toMatchObject({ url });
});

test('reads wrapped lines back with their styles', async () => {
  const word = fc.constantFrom('a', 'b c', 'é', '\x1b[1;31mx\x1b[0m.', '\x1b[48;2;1;2;3my\x1b[0m.');
  const lines = fc.array(fc.string({ unit: word, minLength: 1 }), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(lines, async (printedLines) => {
      const { emulator } = await createScreen(printedLines.join('\r\n'), 7);

      expect(readStyledCharacters(emulator.readLines())).toEqual(
        readStyledCharacters(printedLines),
      );
    }),
    { numRuns: 25 },
  );
});

function readStyledCharacters(lines: string[]) {
  return parseAnsiLines(lines.join('\n')).map((spans) =>
    spans.flatMap(({ text, style }) => Array.from(text, (character) => ({ character, style }))),
  );
}
