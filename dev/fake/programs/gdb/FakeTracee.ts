import { noop } from 'es-toolkit';

import { createEmitter, type Emitter } from '@/lib/emitter';

import type { FakeProgram, FakeProgramContext } from '../../FakeProgram';

const CONTROLLER_DIRECTORY = '/tmp/fake-controller';

export interface FakeLine {
  path: string;
  /** 1-based. */
  lineNumber: number;
}

/** Connects the fake cargo's interpreter to the fake gdb, in place of ptrace. */
interface FakeTracee {
  started: Emitter<void>;
  /** Null reports the exit. */
  reachedLine: Emitter<FakeLine | null>;
  /** Lets the program run to its next line. */
  resumeProgram: () => void;
  isKilled: boolean;
}

/** Resolves when the program may run the line, or to false once it has been killed. */
type LineGate = (line: FakeLine) => Promise<boolean>;

const traceesByMachine = new WeakMap<object, FakeTracee>();

/** The next gdb and the next program attach to the most recently started controller. */
function createTracee({ fileSystem }: FakeProgramContext): FakeTracee {
  const tracee = {
    started: createEmitter(),
    reachedLine: createEmitter<FakeLine | null>(),
    resumeProgram: noop,
    isKilled: false,
  };
  traceesByMachine.set(fileSystem, tracee);
  return tracee;
}

export function getTracee({ fileSystem }: FakeProgramContext): FakeTracee {
  const tracee = traceesByMachine.get(fileSystem);
  if (tracee === undefined) throw new Error('No controller has started');
  return tracee;
}

/** Stands in for the script of `ProgramController`. It cannot pause a program. */
export const runFakeController: FakeProgram = (context) => {
  const { writeStdout, exitSignal } = context;
  const tracee = createTracee(context);
  tracee.started.subscribe(() => writeStdout('1\n'));
  exitSignal.addEventListener('abort', () => {
    tracee.isKilled = true;
    tracee.resumeProgram();
  });
  writeStdout(`${CONTROLLER_DIRECTORY}\n`);
  return new Promise(noop);
};

/** Resolves to null when cargo has not been given the controller's runner. */
export async function waitForDebugger(context: FakeProgramContext): Promise<LineGate | null> {
  const tracee = traceesByMachine.get(context.fileSystem);
  if (!tracee || !context.args.some((arg) => arg.includes(CONTROLLER_DIRECTORY))) return null;

  const waitForResume = async (reportStop: () => void): Promise<boolean> => {
    if (tracee.isKilled) return false;
    await new Promise<void>((resolve) => {
      tracee.resumeProgram = resolve;
      reportStop();
    });
    return !tracee.isKilled;
  };
  context.exitSignal.addEventListener('abort', () => tracee.reachedLine.emitEvent(null));
  await waitForResume(tracee.started.emitEvent);
  return (line) => waitForResume(() => tracee.reachedLine.emitEvent(line));
}
