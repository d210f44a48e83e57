import type { BreakpointRequest, DebugEvent } from '@/api/debugger/DebugSession';
import { startDebugSession } from '@/api/debugger/startDebugSession';
import type { Command, ProcessRunner } from '@/api/process/ProcessRunner';
import { decodeUtf8 } from '@/lib/utf8';

import { registerCleanup } from '../cleanup';

const PTY_SIZE = { columnCount: 80, rowCount: 24 };

/**
 * Starts `command` on a pty, suspended until `session.startProgram`. Its directory is the project.
 */
export async function startDebuggee(
  processRunner: ProcessRunner,
  { abortSignal, ...command }: Command,
  breakpoints: readonly BreakpointRequest[] = [],
) {
  const options = { projectDirectory: command.cwd, abortSignal };
  const session = await startDebugSession(processRunner, options);
  registerCleanup(session.stopSession);
  const events: DebugEvent[] = [];
  session.onEvent((event) => events.push(event));

  let output = '';
  const [program = '', ...args] = [...session.runner, command.program, ...command.args];
  const child = await processRunner.startProcess(
    { ...command, program, args },
    { pty: PTY_SIZE, onStdout: (bytes) => (output += decodeUtf8(bytes)) },
  );
  await session.setBreakpoints(breakpoints);

  const getStop = () => events.findLast((event) => event.type === 'stopped')!;

  /** Evaluates `expression` in the frame of the last stop. */
  async function evaluateExpression(expression: string) {
    const { threadId, frame } = getStop();
    const miArgs = ['--thread', String(threadId), '--frame', String(frame.index), expression];
    return (await session.sendCommand('-data-evaluate-expression', miArgs)).results.value;
  }

  return { session, child, events, getStop, evaluateExpression, getOutput: () => output };
}
