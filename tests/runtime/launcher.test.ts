import { createProcessRunner } from '@/api/process/ProcessRunner';
import { createUtf8StreamDecoder } from '@/lib/utf8';
import { createAndroidProcessService } from '@/services/android/androidProcessService';
import type { PtySize } from '@/services/ProcessService';
import {
  testProcessServiceContract,
  testRealProcessServiceContract,
} from '@tests/support/contracts/processServiceContract';
import { isProcessAlive } from '@tests/support/isProcessAlive';
import { prepareBaseEnvironment } from '@tests/support/sandbox/baseEnvironment';
import { createSandboxServices } from '@tests/support/sandbox/createSandboxServices';
import {
  INSTALL_TIMEOUT_MS,
  installLocalToolchain,
  startLocalMachine,
} from '@tests/support/sandbox/localMachine';
import { waitUntil } from '@tests/support/waitUntil';

/** Prints the pid of an orphaned descendant in a process group of its own. */
const DETACH_SCRIPT = `read pid < <(bash -c 'set -m; sleep 600 > /dev/null & echo $!'); echo $pid`;

/** More than the pipes and buffers between the app and a program hold. */
const LARGE_BYTE_COUNT = 4_000_000;

beforeAll(installLocalToolchain, INSTALL_TIMEOUT_MS);

async function createRunner() {
  const machine = await startLocalMachine();
  const service = createAndroidProcessService(machine.processModule, machine.layout);
  return { machine, runner: createProcessRunner(service, await prepareBaseEnvironment(machine)) };
}

async function startScript(script: string, pty: PtySize | undefined) {
  const { machine, runner } = await createRunner();
  const decodeChunk = createUtf8StreamDecoder();
  let output = '';
  const child = await runner.startProcess(
    { program: 'bash', args: ['-c', script], cwd: machine.dataDirectory },
    { pty, onStdout: (bytes) => (output += decodeChunk(bytes)) },
  );

  async function readPid() {
    await waitUntil(() => output.includes('\n'));
    return parseInt(output, 10);
  }
  return {
    ...child,
    readPid,
    getOutput: () => output,
    killApp: machine.processModule.closeEveryStdin,
  };
}

describe('the ProcessService contract', () => {
  testProcessServiceContract(createSandboxServices);
  testRealProcessServiceContract(createSandboxServices);
});

test.each([
  ['a missing directory', 'true', '/missing', 'ENOENT'],
  ['a file without an execute bit', '/etc/gitconfig', '/', 'EACCES'],
])('rejects %s', async (_description, program, cwd, expectedCode) => {
  const { runner } = await createRunner();

  await expect(runner.runCommand({ program, args: [], cwd })).rejects.toMatchObject({
    code: expectedCode,
  });
});

test('starts a program with no signal blocked or ignored', async () => {
  const { runner } = await createRunner();
  const args = ['-E', '^Sig(Blk|Ign)', '/proc/self/status'];

  const { stdout } = await runner.runCommand({ program: 'grep', args, cwd: '/' });

  expect(stdout).toMatch(/^SigBlk:\t0+\nSigIgn:\t0+\n$/);
});

describe.each([
  ['pipes', undefined],
  ['a pty', { columnCount: 80, rowCount: 24 }],
])('with %s', (_mode, pty) => {
  test('kills a descendant in another process group when the program exits', async () => {
    const { exitCode, readPid } = await startScript(DETACH_SCRIPT, pty);

    await exitCode;

    expect(isProcessAlive(await readPid())).toBe(false);
  });

  test('kills every descendant when the app dies', async () => {
    const { killApp, readPid } = await startScript(`${DETACH_SCRIPT}; sleep 600`, pty);
    const descendantPid = await readPid();
    const wasAlive = isProcessAlive(descendantPid);

    await killApp();

    expect([wasAlive, isProcessAlive(descendantPid)]).toEqual([true, false]);
  });

  test('ends the process group when Android kills the launcher', async () => {
    const { exitCode, getOutput, readPid } = await startScript(
      'sleep 600 & echo $PPID $!; wait',
      pty,
    );

    process.kill(await readPid(), 'SIGKILL');
    await waitUntil(() => !isProcessAlive(Number(getOutput().split(' ')[1])));

    expect(await exitCode).toBe(137);
  });

  test('delivers a signal while input is unread and output is paused', async () => {
    const child = await startScript('echo $$; exec yes', pty);
    const pid = await child.readPid();
    child.pauseOutput();
    child.write(new Uint8Array(LARGE_BYTE_COUNT).fill('\n'.charCodeAt(0)));

    child.stopProcess();
    await waitUntil(() => !isProcessAlive(pid));
    child.resumeOutput();

    expect(await child.exitCode).toBe(130);
  });

  test('delivers all output that was written just before the exit', async () => {
    const { exitCode, getOutput } = await startScript(
      `head --bytes=${LARGE_BYTE_COUNT} /dev/zero`,
      pty,
    );

    await exitCode;

    expect(getOutput()).toHaveLength(LARGE_BYTE_COUNT);
  });
});
