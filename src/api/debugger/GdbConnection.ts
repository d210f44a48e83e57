import { z } from 'zod';

import { formatMiCommand } from '@/lib/debugger/mi/formatMiCommand';
import type { MiRecord, MiTuple } from '@/lib/debugger/mi/MiRecord';
import { parseMiRecord } from '@/lib/debugger/mi/parseMiRecord';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { UserError } from '@/lib/errors';
import { createUtf8LineDecoder, encodeUtf8 } from '@/lib/utf8';

import type { ProcessRunner } from '../process/ProcessRunner';
import type { DebugSession, MiResponse } from './DebugSession';

/** Relays its stdin and stdout to gdb's FIFOs, and exits when gdb does. */
const RELAY_SCRIPT = 'cat <&0 >"$0/commands" & exec cat "$0/records"';

const PROMPT = '(gdb) ';

const errorSchema = z.object({ msg: z.string() });

/** An `^error` result of one MI command. */
export class GdbCommandError extends Error {
  override name = 'GdbCommandError';
}

export class GdbExitError extends UserError {}

export interface GdbConnection extends Pick<DebugSession, 'sendCommand' | 'runPython'> {
  /** Resolves when gdb has exited, to the error with which commands then reject. */
  exited: Promise<GdbExitError>;
  onRecord: (listener: (record: MiRecord) => void) => Unsubscribe;
  runConsoleCommand: (command: string) => Promise<string>;
  /** Sends a command that lets the program run, and returns the next `*stopped` record. */
  runUntilStop: (operation: string, args?: readonly string[]) => Promise<MiTuple>;
  /** gdb exits at the end of its input. */
  closeConnection: () => void;
}

interface PromiseResolvers<Result> {
  resolve: (result: Result) => void;
  reject: (error: Error) => void;
}

/** Connects to the gdb that a runner starts. Commands wait in the pipe until then. */
export async function connectToGdb(
  processRunner: ProcessRunner,
  cwd: string,
  fifoDirectory: string,
): Promise<GdbConnection> {
  const records = createEmitter<MiRecord>();
  const pendingCommands = new Map<number | null, PromiseResolvers<MiResponse>>();
  const decodeLines = createUtf8LineDecoder();
  let pendingStop: PromiseResolvers<MiTuple> | undefined;
  let exitError: GdbExitError | undefined;
  let nextToken = 1;
  let consoleText = '';
  let lastStderrLine = '';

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

  function handleLine(line: string): void {
    const record = parseMiRecord(line);
    if (record !== null) handleRecord(record);
    else if (line !== PROMPT) lastStderrLine = line;
  }

  const child = await processRunner.startProcess(
    { program: 'bash', args: ['-pc', RELAY_SCRIPT, fifoDirectory], cwd },
    { onStdout: (bytes) => decodeLines(bytes).forEach(handleLine) },
  );

  const exited = child.exitCode.then(() => {
    exitError = new GdbExitError(`The debugger stopped unexpectedly. ${lastStderrLine}`.trim());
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
    closeConnection: child.killProcess,
  };
}
