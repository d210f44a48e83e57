import { spawn as spawnChild, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { access } from 'node:fs/promises';
import { constants } from 'node:os';

import { spawn as spawnPty } from '@lydell/node-pty';
import { noop } from 'es-toolkit';

import { hasErrorCode } from '@/lib/errors';
import type {
  Environment,
  ProcessService,
  ProcessSignal,
  PtySize,
} from '@/services/ProcessService';

import { createPosixError } from '../../posixError';
import type { ProcessTable } from '../../ProcessTable';
import { findExecutable } from '../findExecutable';
import { createPtyMaster } from './PtyMaster';

const SIGNAL_EXIT_CODE_BASE = 128;
const END_OF_TRANSMISSION = Uint8Array.of(0x04);

interface Launch {
  executablePath: string;
  args: readonly string[];
  cwd: string;
  env: Environment;
}

/** Returns false when the group does not exist. */
function signalProcessGroup(pid: number, signal: ProcessSignal): boolean {
  try {
    return process.kill(-pid, `SIG${signal}`);
  } catch (error) {
    if (!hasErrorCode(error, 'ESRCH')) throw error;
    return false;
  }
}

/** A shell gives each job its own process group, inside the session that it leads. */
function killSession(leaderPid: number): void {
  spawnSync('pkill', ['-KILL', '-s', String(leaderPid)]);
}

async function startPipedProcess(table: ProcessTable, launch: Launch): Promise<number> {
  const { executablePath, args, cwd, env } = launch;
  const child = spawnChild(executablePath, args, {
    cwd,
    env: env as NodeJS.ProcessEnv,
    detached: true,
  });
  const { pid } = child;
  if (pid === undefined) throw (await once(child, 'error'))[0];

  const reporter = table.registerProcess(pid, {
    write: (bytes) => child.stdin.write(bytes),
    closeStdin: () => child.stdin.end(),
    signal: (signal) => signalProcessGroup(pid, signal),
    setSourcePaused(isPaused) {
      for (const stream of [child.stdout, child.stderr]) {
        if (isPaused) stream.pause();
        else stream.resume();
      }
    },
  });
  // A process may exit without reading its input, which fails the write with EPIPE.
  child.stdin.on('error', noop);
  child.stdout.on('data', (chunk: Buffer) => reporter.reportStdout(new Uint8Array(chunk)));
  child.stderr.on('data', (chunk: Buffer) => reporter.reportStderr(new Uint8Array(chunk)));
  // A descendant that outlives the group leader would keep the pipes open.
  child.on('exit', () => signalProcessGroup(pid, 'KILL'));
  child.on('close', (exitCode, signal) => {
    const signalNumber = signal === null ? 0 : constants.signals[signal];
    reporter.reportExit(exitCode ?? SIGNAL_EXIT_CODE_BASE + signalNumber);
  });
  return pid;
}

function startPtyProcess(table: ProcessTable, launch: Launch, size: PtySize): number {
  const pty = spawnPty(launch.executablePath, [...launch.args], {
    cwd: launch.cwd,
    env: launch.env,
    name: launch.env.TERM,
    cols: size.columnCount,
    rows: size.rowCount,
    encoding: null,
  });
  const master = createPtyMaster(pty, (bytes) => reporter.reportStdout(bytes));
  const reporter = table.registerProcess(pty.pid, {
    write: master.write,
    closeStdin: () => master.write(END_OF_TRANSMISSION),
    signal(signal) {
      if (signal === 'KILL') killSession(pty.pid);
      // node-pty returns before its child has become a group leader.
      if (!signalProcessGroup(pty.pid, signal)) pty.kill(`SIG${signal}`);
    },
    resizePty: ({ columnCount, rowCount }) => pty.resize(columnCount, rowCount),
    setSourcePaused: master.setPaused,
  });
  pty.onExit(({ exitCode, signal }) => {
    killSession(pty.pid);
    reporter.reportExit(signal ? SIGNAL_EXIT_CODE_BASE + signal : exitCode);
  });
  return pty.pid;
}

export function createHostProcessService(table: ProcessTable): ProcessService {
  return {
    ...table.service,
    async spawn(command, args, cwd, env, options) {
      const executablePath = findExecutable(command, env.PATH);
      if (executablePath === undefined) throw createPosixError('ENOENT', command);
      await access(cwd);
      const launch = { executablePath, args, cwd, env };
      return options?.pty
        ? startPtyProcess(table, launch, options.pty)
        : startPipedProcess(table, launch);
    },
  };
}
