import { attemptAsync } from 'es-toolkit';

import { concatBytes } from '@/lib/apk/bytes';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { hasErrorCode } from '@/lib/errors';
import { decodeUtf8 } from '@/lib/utf8';
import type { Environment, ProcessService, PtySize } from '@/services/ProcessService';

import { retryWhileBusy } from './retryWhileBusy';
import {
  attachProcess,
  type OutputListener,
  type RunningProcess,
  type StreamOptions,
} from './RunningProcess';

/** Bounds the memory of `runCommand`. Larger output has to be streamed with `startProcess`. */
const MAX_COLLECTED_OUTPUT_BYTES = 32 * 1024 * 1024;

export interface Command {
  program: string;
  args: readonly string[];
  cwd: string;
  /** Variables added to the tool environment. */
  env?: Environment;
  /** Aborting has the effect of `stopProcess`. */
  abortSignal?: AbortSignal;
}

export interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

/** Starts every child process of the app, with one environment. */
export interface ProcessRunner {
  startProcess: (command: Command, options?: StreamOptions) => Promise<RunningProcess>;
  /** Runs `command` to its end and collects its output. A non-zero exit code is not an error. */
  runCommand: (
    command: Command,
    stdin?: Uint8Array,
    decodeOutput?: (bytes: Uint8Array) => string,
  ) => Promise<CommandResult>;
  /** Each running process leads its own group. */
  listPids: () => number[];
  /** Fires whenever any process prints or is written to. */
  onTraffic: (listener: () => void) => Unsubscribe;
  /** Kills the running processes and refuses new ones. Resolves when all have exited. */
  dispose: () => Promise<void>;
}

export function createProcessRunner(
  service: ProcessService,
  toolEnvironment: Environment,
): ProcessRunner {
  const runningProcesses = new Set<RunningProcess>();
  const traffic = createEmitter();
  let isDisposed = false;

  async function spawnCommand(command: Command, pty: PtySize | undefined): Promise<number> {
    if (isDisposed) throw new Error(`ProcessRunner is disposed: program=${command.program}`);
    const env = { ...toolEnvironment, ...command.env };
    const [error, pid] = await retryWhileBusy(
      () =>
        attemptAsync(() => service.spawn(command.program, command.args, command.cwd, env, { pty })),
      ([spawnError]) => hasErrorCode(spawnError, 'ETXTBSY'),
    );
    if (pid === null) throw error;
    return pid;
  }

  async function startProcess(
    command: Command,
    options: StreamOptions = {},
  ): Promise<RunningProcess> {
    const { abortSignal } = command;
    const pid = await spawnCommand(command, options.pty);
    const child = attachProcess(service, pid, options, traffic.emitEvent);

    runningProcesses.add(child);
    abortSignal?.addEventListener('abort', child.stopProcess);
    void child.exitCode.then(() => {
      runningProcesses.delete(child);
      abortSignal?.removeEventListener('abort', child.stopProcess);
    });

    // The abort or the disposal may have happened while the spawn was pending.
    if (abortSignal?.aborted) child.stopProcess();
    if (isDisposed) child.killProcess();

    child.resumeOutput();
    return child;
  }

  async function runCommand(
    command: Command,
    stdin?: Uint8Array,
    decodeOutput = decodeUtf8,
  ): Promise<CommandResult> {
    const stdoutChunks: Uint8Array[] = [];
    const stderrChunks: Uint8Array[] = [];
    let outputSizeBytes = 0;

    function createCollector(chunks: Uint8Array[]): OutputListener {
      return (bytes, child) => {
        outputSizeBytes += bytes.length;
        if (outputSizeBytes > MAX_COLLECTED_OUTPUT_BYTES) child.killProcess();
        else chunks.push(bytes);
      };
    }

    const child = await startProcess(command, {
      onStdout: createCollector(stdoutChunks),
      onStderr: createCollector(stderrChunks),
    });
    if (stdin !== undefined) child.write(stdin);
    child.closeStdin();

    const exitCode = await child.exitCode;
    if (outputSizeBytes > MAX_COLLECTED_OUTPUT_BYTES) {
      throw new Error(
        `Command output exceeds ${MAX_COLLECTED_OUTPUT_BYTES} bytes: program=${command.program}`,
      );
    }
    return {
      exitCode,
      stdout: decodeOutput(concatBytes(...stdoutChunks)),
      stderr: decodeOutput(concatBytes(...stderrChunks)),
    };
  }

  async function dispose(): Promise<void> {
    isDisposed = true;
    const children = [...runningProcesses];
    for (const child of children) child.killProcess();
    await Promise.all(children.map((child) => child.exitCode));
  }

  return {
    startProcess,
    runCommand,
    listPids: () => [...runningProcesses].map(({ pid }) => pid),
    onTraffic: traffic.subscribe,
    dispose,
  };
}
