import { noop } from 'es-toolkit';

import { createEmitter } from '@/lib/emitter';
import { UserError } from '@/lib/errors';

import type { ProcessRunner } from '../process/ProcessRunner';
import { createBreakpointTable, insertBreakpoint } from './BreakpointTable';
import type {
  DebugEvent,
  DebugSession,
  DebugSessionOptions,
  SourceLine,
  StopCause,
  StopEvent,
} from './DebugSession';
import { createEntryBreakpoints } from './EntryBreakpoints';
import { connectToGdb, GdbCommandError, type GdbConnection, GdbExitError } from './GdbConnection';
import { type ProgramController, startProgramController } from './ProgramController';
import { PANIC_FUNCTION_NAMES, readPanicMessage } from './readPanicMessage';
import {
  convertFrame,
  type GdbStop,
  gdbStopSchema,
  getLocationArgs,
  listFrames,
  listThreads,
} from './stackFrames';
import { stepInProject, type StepKind } from './stepInProject';

const SETUP_COMMANDS = [
  'set mi-async on',
  'set confirm off',
  'set breakpoint pending on',
  'set print frame-arguments none',
  // Signals reach the program as they do in Run. Only crashes and Pause stop it.
  'handle all SIGINT nostop noprint pass',
  'handle SIGABRT SIGBUS SIGFPE SIGILL SIGSEGV stop',
  'handle SIGSTOP stop nopass',
];

const PTRACE_REFUSED_MESSAGE =
  'This phone does not let apps debug their programs, so Debug and Trace cannot work. Run still does.';

async function attachToProgram(gdb: GdbConnection, pid: string): Promise<void> {
  try {
    await gdb.runUntilStop('-target-attach', [pid]);
  } catch (error) {
    const isRefused = error instanceof GdbCommandError && /ptrace: (?!No such)/.test(error.message);
    throw isRefused ? new UserError(PTRACE_REFUSED_MESSAGE, { cause: error }) : error;
  }
}

function createSession(
  processRunner: ProcessRunner,
  gdb: GdbConnection,
  controller: ProgramController,
  { projectDirectory, abortSignal }: DebugSessionOptions,
): DebugSession {
  const { subscribe, emitEvent } = createEmitter<DebugEvent>();
  const breakpoints = createBreakpointTable(gdb, emitEvent);
  const entryBreakpoints = createEntryBreakpoints(gdb, processRunner, projectDirectory);
  let state: { type: 'starting' | 'running' | 'exited' } | StopEvent = { type: 'starting' };
  let isStopRequested = false;
  let panicBreakpointNumbers: string[] = [];

  function setState(event: { type: 'running' } | { type: 'exited' } | StopEvent): void {
    if (state.type === 'exited') return;
    state = event;
    emitEvent(event);
  }

  const ended = gdb.exited.then(async (exitError) => {
    // A running program can exit by itself, which also kills gdb.
    const wasSuspended = state.type === 'starting' || state.type === 'stopped';
    const isExpected = isStopRequested;
    abortSignal?.removeEventListener('abort', killProcesses);
    controller.killProgram();
    setState({ type: 'exited' });
    const { hasKilledProgram } = await controller.exited;
    if (!isExpected && (wasSuspended || hasKilledProgram)) throw exitError;
  });
  const settled = ended.catch(noop);

  /** Kills the program first, because it would resume when gdb exits. */
  function killProcesses(): void {
    isStopRequested = true;
    controller.killProgram();
    void controller.exited.then(gdb.closeConnection);
  }

  async function findStopCause(stop: GdbStop): Promise<StopCause> {
    const { bkptno = '', 'signal-name': signalName, 'signal-meaning': description } = stop;
    if (signalName === 'SIGSTOP') return { reason: 'pause' };
    if (signalName !== undefined) return { reason: 'signal', signalName, description };
    if (panicBreakpointNumbers.includes(bkptno)) {
      const message = await readPanicMessage(gdb, stop['thread-id'], stop.frame?.arch);
      return { reason: 'panic', message };
    }
    const breakpointId = breakpoints.findBreakpointId(bkptno);
    if (breakpointId === undefined) return { reason: 'step' };
    return { reason: 'breakpoint', breakpointId, conditionError: breakpoints.getConditionError() };
  }

  async function reportStop(stop: GdbStop): Promise<void> {
    if (stop.frame === undefined) {
      controller.handleProgramExit();
      setState({ type: 'exited' });
      return;
    }
    const threadId = stop['thread-id'];
    const topFrame = convertFrame(stop.frame, projectDirectory);
    const frames = topFrame.isProjectCode ? [] : await listFrames(gdb, threadId, projectDirectory);
    const frame = frames.find(({ isProjectCode }) => isProjectCode) ?? topFrame;
    setState({ type: 'stopped', threadId, frame, ...(await findStopCause(stop)) });
  }

  /**
   * `ended` reports gdb's exit, so the error of an operation that the exit interrupts is ignored.
   */
  function rethrowUnlessEnded(error: unknown): void {
    if (!isStopRequested && !(error instanceof GdbExitError)) throw error;
  }

  async function resumeProgram(
    runUntilStop: (lastStop: StopEvent) => Promise<GdbStop>,
  ): Promise<void> {
    if (state.type !== 'stopped') return;
    const lastStop = state;
    setState({ type: 'running' });
    try {
      await runUntilStop(lastStop).then(reportStop).catch(rethrowUnlessEnded);
    } catch (error) {
      setState(lastStop);
      throw error;
    }
  }

  async function continueUntilStop(): Promise<GdbStop> {
    return gdbStopSchema.parse(await gdb.runUntilStop('-exec-continue'));
  }

  async function continueUntilLine(line: SourceLine): Promise<GdbStop> {
    const breakpointNumber = await insertBreakpoint(gdb, getLocationArgs(line)).catch(
      (cause: unknown) => {
        throw new UserError('The program has no code at that line.', { cause });
      },
    );
    return continueUntilStop().finally(() => gdb.sendCommand('-break-delete', [breakpointNumber]));
  }

  function stepThread(kind: StepKind, threadId: number): Promise<void> {
    const context = { gdb, entryBreakpoints, projectDirectory };
    return resumeProgram((lastStop) => stepInProject(context, kind, threadId, lastStop));
  }

  async function startProgram(): Promise<void> {
    const pid = await controller.programPid;
    if (pid === null) return;
    await Promise.all(SETUP_COMMANDS.map(gdb.runConsoleCommand));
    panicBreakpointNumbers = await Promise.all(
      PANIC_FUNCTION_NAMES.map((name) => insertBreakpoint(gdb, ['-f', name])),
    );
    await attachToProgram(gdb, pid);
    controller.releaseProgram();
    setState({ type: 'running' });
    await reportStop(await continueUntilStop());
  }

  gdb.onRecord((record) => {
    if (record.type === 'console') emitEvent({ type: 'console', text: record.text });
  });
  abortSignal?.addEventListener('abort', killProcesses);
  if (abortSignal?.aborted) killProcesses();

  return {
    runner: controller.runner,
    ended,
    onEvent: subscribe,
    setBreakpoints: (requests) => breakpoints.setBreakpoints(requests).catch(rethrowUnlessEnded),
    startProgram: () => startProgram().catch(rethrowUnlessEnded),
    continueProgram: () => resumeProgram(continueUntilStop),
    pauseProgram() {
      if (state.type === 'running') controller.pauseProgram();
      return Promise.resolve();
    },
    stepOver: (threadId) => stepThread('over', threadId),
    stepInto: (threadId) => stepThread('into', threadId),
    stepOut: (threadId) => stepThread('out', threadId),
    runToLine: (line) => resumeProgram(() => continueUntilLine(line)),
    listThreads: () => listThreads(gdb),
    listFrames: (threadId) => listFrames(gdb, threadId, projectDirectory),
    sendCommand: gdb.sendCommand,
    runPython: gdb.runPython,
    stopSession() {
      killProcesses();
      return settled;
    },
  };
}

/** The caller must call `stopSession`, also when it never starts the runner. */
export async function startDebugSession(
  processRunner: ProcessRunner,
  options: DebugSessionOptions,
): Promise<DebugSession> {
  const cwd = options.projectDirectory;
  const controller = await startProgramController(processRunner, cwd);
  try {
    const gdb = await connectToGdb(processRunner, cwd, controller.fifoDirectory);
    return createSession(processRunner, gdb, controller, options);
  } catch (error) {
    controller.killProgram();
    throw error;
  }
}
