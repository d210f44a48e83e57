import type { MiTuple } from '@/lib/debugger/mi/MiRecord';
import type { Unsubscribe } from '@/lib/emitter';

export interface SourceLine {
  /** Absolute. */
  path: string;
  /** Starts at 1. */
  lineNumber: number;
}

export interface BreakpointRequest extends SourceLine {
  /** Chosen by the caller, and unique in the session. */
  id: string;
  /** A Rust expression. Hits at which it is false do not count. */
  condition?: string;
  /** The number of the first hit at which the breakpoint triggers. */
  hitCount?: number;
  /** Emits a `log` event instead of stopping. Each `{expression}` is replaced by its value. */
  logMessage?: string;
}

export type BreakpointResolution =
  /** The program is not loaded yet, or has no code at or after the line. */
  | { status: 'pending' }
  | { status: 'resolved'; lineNumber: number }
  /** The condition cannot be evaluated at the line, so the breakpoint never triggers. */
  | { status: 'invalidCondition'; lineNumber: number };

export interface StackFrame {
  /** gdb's frame level. The innermost frame has 0. */
  index: number;
  functionName: string;
  source: SourceLine | null;
  isProjectCode: boolean;
}

export interface DebugThread {
  id: number;
  name: string;
}

export type StopCause =
  /** gdb also stops when it cannot evaluate the condition. */
  | { reason: 'breakpoint'; breakpointId: string; conditionError: string | undefined }
  /** Also reported when `runToLine` reaches its line. */
  | { reason: 'step' }
  | { reason: 'pause' }
  /** `message` is null for a payload that is not text, as from `panic_any`. */
  | { reason: 'panic'; message: string | null }
  | { reason: 'signal'; signalName: string; description: string };

export type StopEvent = StopCause & {
  type: 'stopped';
  threadId: number;
  /** The thread's innermost frame in the project's code, or else its innermost frame. */
  frame: StackFrame;
};

export type DebugEvent =
  | StopEvent
  | { type: 'running' }
  | { type: 'breakpoint'; breakpointId: string; resolution: BreakpointResolution }
  /** When a `ValueReader` is in use, pass `text` through its `formatLogMessage`. */
  | { type: 'log'; source: SourceLine; text: string }
  /** What gdb or a script inside it prints. The program's own output is not included. */
  | { type: 'console'; text: string }
  /** The program has ended. Its exit code is that of the command that started it. */
  | { type: 'exited' };

export interface MiResponse {
  results: MiTuple;
  /** What gdb printed while it ran the command. */
  consoleText: string;
}

export interface DebugSessionOptions {
  /** Source files below this directory count as the project's code. */
  projectDirectory: string;
  /** Aborting has the effect of `stopSession`. */
  abortSignal?: AbortSignal;
}

/**
 * One gdb and one program. The caller starts the program as Run does, with `runner` in front of
 * it, so its arguments, variables, directory, pty and exit code never pass through gdb.
 * The runner starts gdb, so no command resolves before the runner has started.
 *
 * The methods that resume the program resolve at its next stop or its end, after the event.
 * They do nothing unless the program is stopped.
 */
export interface DebugSession {
  /** A command prefix for cargo's `runner` setting. It blocks the program until `startProgram`. */
  runner: string[];
  /** Resolves when gdb and the program have exited. Rejects with a UserError if gdb crashed. */
  ended: Promise<void>;
  onEvent: (listener: (event: DebugEvent) => void) => Unsubscribe;
  /** Replaces all breakpoints, at any time. `breakpoint` events tell where each one resolved. */
  setBreakpoints: (breakpoints: readonly BreakpointRequest[]) => Promise<void>;
  /** Waits for `runner`, attaches and resumes. Rejects with a UserError if ptrace is refused. */
  startProgram: () => Promise<void>;
  continueProgram: () => Promise<void>;
  pauseProgram: () => Promise<void>;
  stepOver: (threadId: number) => Promise<void>;
  stepInto: (threadId: number) => Promise<void>;
  stepOut: (threadId: number) => Promise<void>;
  runToLine: (line: SourceLine) => Promise<void>;
  listThreads: () => Promise<DebugThread[]>;
  listFrames: (threadId: number) => Promise<StackFrame[]>;
  /** Sends an MI command, such as `-stack-list-variables`, and quotes each of `args`. */
  sendCommand: (operation: string, args?: readonly string[]) => Promise<MiResponse>;
  /** Runs `source` in gdb's one Python namespace, and returns what it printed. */
  runPython: (source: string) => Promise<string>;
  /** Kills the program and gdb. Resolves when both have exited. */
  stopSession: () => Promise<void>;
}
