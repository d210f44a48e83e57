import { z } from 'zod';

import { formatMiCommand } from '@/lib/debugger/mi/formatMiCommand';
import type { MiRecord, MiTuple } from '@/lib/debugger/mi/MiRecord';
import { parseMiRecord } from '@/lib/debugger/mi/parseMiRecord';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { UserError } from '@/lib/errors';
import { createUtf8LineDecoder, decodeUtf8, encodeUtf8 } from '@/lib/utf8';

import type { ProcessRunner } from '../process/ProcessRunner';
import type { DebugSession, MiResponse } from './DebugSession';

/** `--nh` skips the user's settings and keeps the archive's, which find a program behind the loader. */
const GDB_ARGS = ['--interpreter=mi3', '--nh', '--quiet'];

/** The end of gdb's stderr says why it exited. */
const MAX_STDERR_LENGTH = 300;

const errorSchema = z.object({ msg: z.string() });

/** gdb's refusal of one command. */
export class GdbCommandError extends Error {
  override name = 'GdbCommandError';
}

export interface GdbConnection extends Pick<DebugSession, 'sendCommand' | 'runPython'> {
  /** Resolves when gdb has exited, to the error with which commands then reject. */
  exited: Promise<UserError>;
  onRecord: (listener: (record: MiRecord) => void) => Unsubscribe;
  runConsoleCommand: (command: string) => Promise<string>;
  /** Sends a command that lets the program run, and returns the next `*stopped` record. */
  runUntilStop: (operation: string, args?: readonly string[]) => Promise<MiTuple>;
  killProcess: () => void;
}

interface Settlers<Result> {
  resolve: (result: Result) => void;
  reject: (error: Error) => void;
}

export async function connectToGdb(
  processRunner: ProcessRunner,
  cwd: string,
): Promise<GdbConnection> {
  const records = createEmitter<MiRecord>();
  const pendingCommands = new Map<number | null, Settlers<MiResponse>>();
  const decodeLines = createUtf8LineDecoder();
  let pendingStop: Settlers<MiTuple> | undefined;
  let exitError: UserError | undefined;
  let nextToken = 1;
  let consoleText = '';
  let stderr = '';

  function handleRecord(record: MiRecord): void {
    if (record.type === 'console' && pendingCommands.size > 0) consoleText += record.text;
    if (record.type === 'async' && record.className === 'stopped') {
      pendingStop?.resolve(record.results);
    }
    if (record.type === 'result') {
      const { token, className, results } = record;
      // A command that has reported `running` can still fail, with a second result.
      const command = pendingCommands.get(token);
      if (className !== 'error') command?.resolve({ results, consoleText });
      else (command ?? pendingStop)?.reject(new GdbCommandError(errorSchema.parse(results).msg));
      pendingCommands.delete(token);
      consoleText = '';
    }
    records.emitEvent(record);
  }

  const child = await processRunner.startProcess(
    { program: 'rust-gdb', args: GDB_ARGS, cwd },
    {
      onStdout(bytes) {
        for (const record of decodeLines(bytes).map(parseMiRecord)) {
          if (record !== null) handleRecord(record);
        }
      },
      onStderr: (bytes) => (stderr = (stderr + decodeUtf8(bytes)).slice(-MAX_STDERR_LENGTH)),
    },
  );

  const exited = child.exitCode.then(() => {
    exitError = new UserError(`The debugger stopped unexpectedly. ${stderr}`.trim());
    for (const command of pendingCommands.values()) command.reject(exitError);
    pendingStop?.reject(exitError);
    return exitError;
  });

  function sendCommand(operation: string, args: readonly string[] = []): Promise<MiResponse> {
    if (exitError !== undefined) return Promise.reject(exitError);
    const token = nextToken++;
    return new Promise((resolve, reject) => {
      pendingCommands.set(token, { resolve, reject });
      child.write(encodeUtf8(formatMiCommand(token, operation, args)));
    });
  }

  async function runConsoleCommand(command: string): Promise<string> {
    return (await sendCommand('-interpreter-exec', ['console', command])).consoleText;
  }

  return {
    exited,
    onRecord: records.subscribe,
    sendCommand,
    runConsoleCommand,
    // A JSON string is also a Python string.
    runPython: (source) => runConsoleCommand(`python exec(${JSON.stringify(source)})`),
    runUntilStop: (operation, args) =>
      new Promise((resolve, reject) => {
        pendingStop = { resolve, reject };
        sendCommand(operation, args).catch(reject);
      }),
    killProcess: child.killProcess,
  };
}
