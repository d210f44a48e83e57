import { noop } from 'es-toolkit';

import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';

import { startDebugSession } from '../../debugger/startDebugSession';
import type { RunningProcess, StreamOptions } from '../../process/RunningProcess';
import { isReadingKeys } from '../../terminal/isReadingKeys';
import { listProcesses } from '../listProcesses';
import {
  assertCommandOutput,
  type PhoneCheck,
  type PhoneCheckSystem,
  REINSTALL_HINT,
} from './PhoneCheck';

/** These programs exit immediately, but a concurrent build can delay them. */
const TIMEOUT_MS = 30_000;

const PTY_SIZE = { columnCount: 46, rowCount: 17 };
const SIGINT_EXIT_CODE = 130;

export const PROGRAM_CHECK: PhoneCheck = {
  title: 'Start a program',
  fixHint: `Peacrab cannot start its tools. On GrapheneOS, first allow “Dynamic code loading via storage” in its app info. ${REINSTALL_HINT}`,
  timeoutMs: TIMEOUT_MS,
  async runCheck({ directories, processRunner }, abortSignal) {
    const command = { program: 'rustc', args: ['--version'], cwd: directories.data, abortSignal };
    assertCommandOutput(command, await processRunner.runCommand(command), 'rustc 1.');
  },
};

export const PTY_CHECK: PhoneCheck = {
  title: 'Open a terminal',
  fixHint:
    'The terminal and Run cannot work. Restart the phone and check again. If that does not help, send the report to the developers.',
  timeoutMs: TIMEOUT_MS,
  async runCheck({ directories, processRunner }, abortSignal) {
    const command = { program: 'stty', args: ['size'], cwd: directories.data, abortSignal };
    let stdout = '';
    const child = await processRunner.startProcess(command, {
      pty: PTY_SIZE,
      onStdout: (bytes) => (stdout += decodeUtf8(bytes)),
    });
    const exitCode = await child.exitCode;
    const expectedOutput = `${PTY_SIZE.rowCount} ${PTY_SIZE.columnCount}`;
    assertCommandOutput(command, { exitCode, stdout, stderr: '' }, expectedOutput);
  },
};

async function assertInterruptible(
  { directories, processRunner }: PhoneCheckSystem,
  abortSignal: AbortSignal,
  options: StreamOptions,
  interruptProcess: (child: RunningProcess) => void,
): Promise<void> {
  const command = { program: 'cat', args: [], cwd: directories.data, abortSignal };
  // A pty echoes the line once, even before cat runs.
  const readyPattern = options.pty ? /ready\s+ready/ : /ready/;
  let output = '';
  const child = await processRunner.startProcess(command, {
    ...options,
    onStdout(bytes, sourceProcess) {
      output += decodeUtf8(bytes);
      if (!readyPattern.test(output)) return;
      output = '';
      interruptProcess(sourceProcess);
    },
  });
  child.write(encodeUtf8('ready\n'));
  const exitCode = await child.exitCode;
  if (exitCode !== SIGINT_EXIT_CODE) {
    throw new Error(
      `SIGINT did not end cat: hasPty=${String('pty' in options)} exitCode=${exitCode}`,
    );
  }
}

export const SIGNAL_CHECK: PhoneCheck = {
  title: 'Stop a program',
  fixHint:
    'Stop and Ctrl-C do not interrupt programs on this phone. To end one, close its terminal session. Send the report to the developers.',
  timeoutMs: TIMEOUT_MS,
  async runCheck(system, abortSignal) {
    await assertInterruptible(system, abortSignal, {}, (child) => child.stopProcess());
    await assertInterruptible(system, abortSignal, { pty: PTY_SIZE }, (child) => {
      child.write(encodeUtf8('\x03'));
    });
  },
};

async function assertObservable(system: PhoneCheckSystem, pid: number): Promise<void> {
  if ((await listProcesses(system.fileSystem, [pid])).length === 0) {
    throw new Error(`/proc does not list a child process: pid=${pid}`);
  }
  if (!(await isReadingKeys(system, pid))) {
    throw new Error(`Cannot read the pty mode of a child process: pid=${pid}`);
  }
}

/**
 * Features that read `/proc` treat a permission error as an exited process, and so report no error.
 */
export const PROCFS_CHECK: PhoneCheck = {
  title: 'Watch a program',
  fixHint:
    'Start programs that read single keys in the terminal, and keep the screen on while a program computes for long. Send the report to the developers.',
  timeoutMs: TIMEOUT_MS,
  async runCheck(system, abortSignal) {
    const args = ['-c', 'stty raw && echo ready && exec cat'];
    const command = { program: 'sh', args, cwd: system.directories.data, abortSignal };
    let reportOutput = noop;
    const firstOutput = new Promise<void>((resolve) => (reportOutput = resolve));
    const child = await system.processRunner.startProcess(command, {
      pty: PTY_SIZE,
      onStdout: () => reportOutput(),
    });
    await Promise.race([firstOutput, child.exitCode]);
    await assertObservable(system, child.pid).finally(child.killProcess);
  },
};

export const PTRACE_CHECK: PhoneCheck = {
  title: 'Debug a program',
  fixHint: `Debug and Trace cannot work. ${REINSTALL_HINT}`,
  timeoutMs: TIMEOUT_MS,
  async runCheck({ directories, processRunner }, abortSignal) {
    const cwd = directories.data;
    const session = await startDebugSession(processRunner, { projectDirectory: cwd, abortSignal });
    const [program, ...args] = [...session.runner, 'echo', 'traced'];
    const command = { program, args, cwd, abortSignal };
    const [result] = await Promise.all([
      processRunner.runCommand(command),
      session.startProgram(),
    ]).finally(session.stopSession);
    assertCommandOutput(command, result, 'traced');
  },
};
