import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';
import type { SpawnOptions } from '@/services/ProcessService';
import type { SystemServices } from '@/services/Services';

import { waitUntil } from '../waitUntil';

type ServicesFactory = () => Promise<Pick<SystemServices, 'process' | 'toolchain'>>;

const ON_PTY: SpawnOptions = { pty: { columnCount: 80, rowCount: 24 } };

/** Spawns a process and subscribes to it. Its output is still paused. */
async function spawnProcess(
  createServices: ServicesFactory,
  [command, ...args]: string[],
  options?: SpawnOptions,
) {
  const { process: service, toolchain } = await createServices();
  const { dataDirectory, baseEnvironment } = await toolchain.getLayout();
  const pid = await service.spawn(command!, args, dataDirectory, baseEnvironment, options);
  const output = { stdout: '', stderr: '' };
  service.onStdout(pid, (bytes) => (output.stdout += decodeUtf8(bytes)));
  service.onStderr(pid, (bytes) => (output.stderr += decodeUtf8(bytes)));
  const result = new Promise<typeof output & { exitCode: number }>((resolve) => {
    service.onExit(pid, (exitCode) => resolve({ ...output, exitCode }));
  });
  return { service, pid, output, result };
}

async function startProcess(...parameters: Parameters<typeof spawnProcess>) {
  const child = await spawnProcess(...parameters);
  child.service.resumeOutput(child.pid);
  return child;
}

/** The behavior that every `ProcessService` has. It needs `cat`. */
export function testProcessServiceContract(createServices: ServicesFactory) {
  test('rejects a missing command with ENOENT', async () => {
    await expect(spawnProcess(createServices, ['no-such-tool'])).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });

  test('delivers writes in order before closing stdin', async () => {
    const { service, pid, result } = await startProcess(createServices, ['cat']);

    for (const text of ['a', 'b', 'c']) service.write(pid, encodeUtf8(text));
    service.closeStdin(pid);

    expect(await result).toEqual({ stdout: 'abc', stderr: '', exitCode: 0 });
  });

  test('reports the exit after the last byte', async () => {
    const { service, pid, result } = await startProcess(createServices, ['cat']);

    service.write(pid, encodeUtf8('x'.repeat(1_000_000)));
    service.closeStdin(pid);

    expect((await result).stdout).toHaveLength(1_000_000);
  });

  test('buffers output until resumeOutput', async () => {
    const { service, pid, output, result } = await spawnProcess(createServices, ['cat']);

    service.write(pid, encodeUtf8('early'));
    service.closeStdin(pid);
    await new Promise((resolve) => setTimeout(resolve, 100));
    const pausedStdout = output.stdout;
    service.resumeOutput(pid);

    expect([pausedStdout, (await result).stdout]).toEqual(['', 'early']);
  });

  test.each([
    ['INT', 130],
    ['KILL', 137],
  ] as const)('reports death by SIG%s as exit code %d', async (signal, expectedExitCode) => {
    const { service, pid, result } = await startProcess(createServices, ['cat']);

    service.signal(pid, signal);

    expect((await result).exitCode).toBe(expectedExitCode);
  });

  test('ignores calls for a process that has exited', async () => {
    const { service, pid, result } = await startProcess(createServices, ['cat']);
    service.closeStdin(pid);
    await result;

    expect(() => {
      service.write(pid, encodeUtf8('late'));
      service.signal(pid, 'KILL');
      service.resizePty(pid, { columnCount: 80, rowCount: 24 });
    }).not.toThrow();
  });
}

/** The further behavior of a `ProcessService` that starts real processes. It needs `bash`. */
export function testRealProcessServiceContract(createServices: ServicesFactory) {
  test('passes arguments without shell expansion', async () => {
    const { result } = await startProcess(createServices, ['printf', '[%s]', '$HOME *', '', 'é']);

    expect((await result).stdout).toBe('[$HOME *][][é]');
  });

  test('separates stdout, stderr and the exit code', async () => {
    const script = 'echo out; echo err >&2; exit 3';
    const { result } = await startProcess(createServices, ['bash', '-c', script]);

    expect(await result).toEqual({ stdout: 'out\n', stderr: 'err\n', exitCode: 3 });
  });

  test('reports the exit of a leader whose child still holds the pipes', async () => {
    const { result } = await startProcess(createServices, ['bash', '-c', 'sleep 600 &']);

    expect((await result).exitCode).toBe(0);
  });

  test('delivers what a process wrote to a pty just before it exited', async () => {
    const { result } = await startProcess(createServices, ['printf', '%060000d.', '0'], ON_PTY);

    expect((await result).stdout).toHaveLength(60_001);
  });

  test('delivers the rest of a pty’s output when the process exits while it is paused', async () => {
    const command = ['printf', '%072000d.', '0'];
    const { service, pid, result } = await spawnProcess(createServices, command, ON_PTY);

    await new Promise((resolve) => setTimeout(resolve, 500));
    service.resumeOutput(pid);

    expect((await result).stdout).toHaveLength(72_001);
  });

  test('delivers the rest of a pty’s output while a listener blocks the event loop', async () => {
    // The descendant keeps the pty open, so that the exit is reported before any hangup.
    const command = ['bash', '-c', 'trap "" HUP; sleep 5 & printf %040000d. 0'];
    const { service, pid, result } = await startProcess(createServices, command, ON_PTY);

    service.onStdout(pid, () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 300));

    expect((await result).stdout).toHaveLength(40_001);
  });

  test('stays responsive while a process does not read the input of its pty', async () => {
    const { service, pid, result } = await startProcess(createServices, ['sleep', '600'], ON_PTY);

    service.write(pid, encodeUtf8('line\n'.repeat(100_000)));
    service.signal(pid, 'INT');

    expect((await result).exitCode).toBe(130);
  });

  test('gives a pty its initial size and then the new one', async () => {
    const { service, pid, output, result } = await startProcess(
      createServices,
      ['bash', '-c', 'stty size; read; stty size'],
      { pty: { columnCount: 40, rowCount: 10 } },
    );

    await waitUntil(() => output.stdout.includes('\n'));
    service.resizePty(pid, { columnCount: 90, rowCount: 30 });
    service.write(pid, encodeUtf8('\r'));

    expect((await result).stdout).toBe('10 40\r\n\r\n30 90\r\n');
  });
}
