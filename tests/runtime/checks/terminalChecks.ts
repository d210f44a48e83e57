import { createUtf8StreamDecoder, encodeUtf8 } from '@/lib/utf8';
import { registerCleanup } from '@tests/support/cleanup';
import type { Sandbox } from '@tests/support/sandbox/Sandbox';
import { waitUntil } from '@tests/support/waitUntil';

const CTRL_C = '\x03';
const CTRL_S = '\x13';
const CTRL_X = '\x18';
const CTRL_Z = '\x1a';

export function defineTerminalChecks(getSandbox: () => Sandbox) {
  async function startTerminal(program: string, args: string[] = []) {
    const cwd = await getSandbox().createDirectory();
    const decodeChunk = createUtf8StreamDecoder();
    let output = '';
    const child = await getSandbox().processRunner.startProcess(
      { program, args, cwd },
      {
        pty: { columnCount: 100, rowCount: 30 },
        onStdout: (bytes) => (output += decodeChunk(bytes)),
      },
    );
    registerCleanup(child.killProcess);

    /** Types `keys`, and returns the first match of `pattern` in the output that follows. */
    async function typeAndWait(keys: string, pattern: RegExp) {
      child.write(encodeUtf8(keys));
      await waitUntil(() => pattern.test(output));
      const [matchedText] = pattern.exec(output)!;
      output = '';
      return matchedText;
    }
    return { ...child, cwd, typeAndWait };
  }

  test('has the requested size', async () => {
    const { typeAndWait } = await startTerminal('bash');

    expect(await typeAndWait('stty size\r', /\d+ \d+(?=\r)/)).toBe('30 100');
  });

  test('changes its size', async () => {
    const { resizePty, typeAndWait } = await startTerminal('bash');

    resizePty({ columnCount: 300, rowCount: 12 });

    expect(await typeAndWait('stty size\r', /\d+ \d+(?=\r)/)).toBe('12 300');
  });

  test.each([
    ['Ctrl-C interrupts', CTRL_C, 'status=130'],
    ['Ctrl-Z suspends', CTRL_Z, 'status=148'],
  ])('%s the foreground job', async (_description, key, expectedStatus) => {
    const { typeAndWait } = await startTerminal('bash');
    await typeAndWait('echo running > file; cat --number file -\r', /1\trunning/);

    await typeAndWait(key, /\$ $/);

    expect(await typeAndWait('echo status=$?\r', /status=\d+(?=\r)/)).toBe(expectedStatus);
  });

  test('lets git read a password', async () => {
    const script = 'echo url=https://ada@peacrab.test | git credential fill';
    const { typeAndWait } = await startTerminal('bash', ['-c', script]);
    await typeAndWait('', /^Password for/);

    expect(await typeAndWait('secret\r', /password=.*(?=\r)/)).toBe('password=secret');
  });

  test('edits a file in nano', async () => {
    const { cwd, exitCode, write, typeAndWait } = await startTerminal('nano', ['file']);
    await typeAndWait('', /New File/);

    write(encodeUtf8(`héllo${CTRL_S}${CTRL_X}`));
    await exitCode;

    expect(await getSandbox().runScript('cat file', { cwd })).toBe('héllo');
  });
}
