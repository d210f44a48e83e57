import fc from 'fast-check';

import { createTestEmulator, readBufferText } from '@tests/support/terminal';

import { encodeUtf8 } from '../utf8';

test('shows the same text wherever the output is split', async () => {
  const bytes = encodeUtf8('\x1b[31mé日\x1b[0m🦀\r\nnext');
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length), async (splitIndex) => {
      const { emulator } = createTestEmulator();

      emulator.writeOutput(bytes.subarray(0, splitIndex));
      emulator.writeOutput(bytes.subarray(splitIndex));
      await emulator.flushOutput();

      expect(readBufferText(emulator)).toBe('é日🦀\nnext');
    }),
  );
});

test('pauses the process during a backlog and resumes it afterwards', async () => {
  const { writeText, onBackpressureChange } = createTestEmulator();

  await writeText('x'.repeat(100_000));

  expect(onBackpressureChange.mock.calls).toEqual([[true], [false]]);
});

test('responds to a cursor position query', async () => {
  const { writeText, onResponse } = createTestEmulator();

  await writeText('abc\x1b[6n');

  expect(onResponse.mock.lastCall).toContain('\x1b[1;4R');
});

test('passes on the reports of the shell', async () => {
  const { writeText, onShellReport } = createTestEmulator();

  await writeText('\x1b]7770;prompt;12 34;/a;b c\x07');

  expect(onShellReport).toHaveBeenCalledWith({
    isCommandRunning: false,
    hasSuspendedJob: false,
    jobPids: [12, 34],
    cwd: '/a;b c',
  });
});

test.each(['L', 'M', 'S', 'T', 'I', 'Z', 'b'])(
  'discards CSI %s with a count that would block the thread',
  async (final) => {
    const { emulator, writeText } = createTestEmulator();

    await writeText(`a\x1b[2000000000${final}b`);

    expect(readBufferText(emulator)).toBe('ab');
  },
);

test('repeats a character by an ordinary count', async () => {
  const { emulator, writeText } = createTestEmulator();

  await writeText('a\x1b[3b');

  expect(readBufferText(emulator)).toBe('aaaa');
});

test('counts an emoji as two cells', async () => {
  const frame = await createTestEmulator().writeText('🦀');

  expect(frame.cursor).toEqual({ row: 0, column: 2 });
});

test('has no cursor while the program hides it', async () => {
  const frame = await createTestEmulator().writeText('\x1b[?25l');

  expect(frame.cursor).toBeNull();
});

test('counts the rows that leave a full scrollback', async () => {
  const { writeText } = createTestEmulator();
  await writeText('\n'.repeat(5_004));

  const frame = await writeText('\n'.repeat(7));

  expect(frame).toMatchObject({ scrollbackRowCount: 5_000, trimmedRowCount: 7 });
});

test('keeps the scrollback revision while rows are only added', async () => {
  const { writeText } = createTestEmulator();
  const { scrollbackRevision } = await writeText('old\r\n'.repeat(10));

  expect(await writeText('new\r\n'.repeat(10))).toMatchObject({ scrollbackRevision });
});

test.each([
  ['clear', '\x1b[H\x1b[2J\x1b[3J'],
  ['reset', '\x1bc'],
])('changes the scrollback revision when %s replaces its rows', async (_name, sequence) => {
  const { writeText } = createTestEmulator();
  const { scrollbackRevision } = await writeText('old\r\n'.repeat(10));

  expect(await writeText(sequence + 'new\r\n'.repeat(10))).not.toMatchObject({
    scrollbackRevision,
  });
});
