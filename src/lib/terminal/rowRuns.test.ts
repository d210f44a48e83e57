import { createTestEmulator } from '@tests/support/terminal';

import { readRowRuns } from './rowRuns';

const PALETTE = {
  foreground: 'foreground',
  dimForeground: 'dim',
  background: 'background',
  ansiColors: Array.from({ length: 16 }, (_, index) => `ansi${index}`),
};

async function readRuns(output: string) {
  const { emulator, writeText } = createTestEmulator();
  await writeText(output);
  return readRowRuns(emulator.getBuffer(), 0, PALETTE);
}

test('gives each non-ASCII character its own run and column', async () => {
  expect((await readRuns('ab日e\u0301c')).slice(0, 3)).toMatchObject([
    { text: 'ab', column: 0, columnCount: 2 },
    { text: '日', column: 2, columnCount: 2 },
    { text: 'e\u0301', column: 4, columnCount: 1 },
  ]);
});

test.each([
  ['1;32', { color: 'ansi2', isBold: true }],
  ['38;2;1;2;255', { color: '#0102ff' }],
  ['2', { color: 'dim' }],
  ['7', { color: 'background', backgroundColor: 'foreground' }],
  ['37;41', { color: 'background', backgroundColor: 'ansi1' }],
])('styles SGR %s', async (parameters, expectedStyle) => {
  const [run] = await readRuns(`\x1b[${parameters}mx`);

  expect(run?.style).toMatchObject(expectedStyle);
});

test('underlines a file link', async () => {
  const runs = await readRuns('see a.rs:1 now');

  expect(runs.filter((run) => run.style.isUnderlined)).toMatchObject([{ text: 'a.rs:1' }]);
});
