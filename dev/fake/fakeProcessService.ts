import { createEmitter } from '@/lib/emitter';
import { getErrorMessage } from '@/lib/errors';
import { getBaseName } from '@/lib/paths';
import { createUtf8StreamDecoder, encodeUtf8 } from '@/lib/utf8';
import type { Environment, ProcessService, ProcessSignal } from '@/services/ProcessService';

import { createPosixError } from '../posixError';
import { createProcessTable, type ProcessTable } from '../ProcessTable';
import type { FakeProgram, FakeProgramContext } from './FakeProgram';
import { attachPty } from './fakePty';

const EXIT_CODES_BY_SIGNAL = { INT: 130, KILL: 137 };

interface SpawnRecord {
  pid: number;
  program: string;
  args: readonly string[];
  cwd: string;
  env: Environment;
  receivedSignals: ProcessSignal[];
  /** Null while the process runs. */
  exitCode: number | null;
}

export interface FakeProcessService extends ProcessService {
  /** Programs by file name. A test can replace or delete one. */
  programs: Map<string, FakeProgram>;
  spawnRecords: SpawnRecord[];
}

type FakeMachine = Pick<FakeProgramContext, 'fileSystem' | 'deviceState'>;

function convertToBytes(output: string | Uint8Array): Uint8Array {
  return typeof output === 'string' ? encodeUtf8(output) : output;
}

async function runProgram(
  program: FakeProgram,
  record: SpawnRecord,
  table: ProcessTable,
  machine: FakeMachine,
): Promise<void> {
  const stdin = createEmitter<Uint8Array>();
  const stdinClosed = createEmitter();
  const exitController = new AbortController();
  let interruptHandler = (): void => exitProcess(EXIT_CODES_BY_SIGNAL.INT);

  const reporter = table.registerProcess(record.pid, {
    write: stdin.emitEvent,
    closeStdin: stdinClosed.emitEvent,
    signal(signal) {
      record.receivedSignals.push(signal);
      if (signal === 'INT') interruptHandler();
      else exitProcess(EXIT_CODES_BY_SIGNAL.KILL);
    },
  });

  function exitProcess(exitCode: number): void {
    if (record.exitCode !== null) return;
    record.exitCode = exitCode;
    exitController.abort();
    reporter.reportExit(exitCode);
  }

  const context: FakeProgramContext = {
    ...machine,
    args: record.args,
    cwd: record.cwd,
    env: record.env,
    writeStdout(output) {
      if (record.exitCode === null) reporter.reportStdout(convertToBytes(output));
    },
    writeStderr(output) {
      if (record.exitCode === null) reporter.reportStderr(convertToBytes(output));
    },
    onStdin: stdin.subscribe,
    stdinText: new Promise((resolve) => {
      const decodeChunk = createUtf8StreamDecoder();
      let text = '';
      stdin.subscribe((bytes) => (text += decodeChunk(bytes)));
      stdinClosed.subscribe(() => resolve(text));
    }),
    setInterruptHandler: (handler) => (interruptHandler = handler),
    exitSignal: exitController.signal,
  };

  try {
    exitProcess(await program(context));
  } catch (error) {
    context.writeStderr(`${record.program}: ${getErrorMessage(error)}\n`);
    exitProcess(1);
  }
}

export function createFakeProcessService(
  initialPrograms: Record<string, FakeProgram>,
  machine: FakeMachine,
): FakeProcessService {
  const table = createProcessTable();
  const programs = new Map(Object.entries(initialPrograms));
  const spawnRecords: SpawnRecord[] = [];

  return {
    ...table.service,
    programs,
    spawnRecords,
    spawn(command, args, cwd, env, options) {
      const name = getBaseName(command);
      const program = programs.get(name);
      if (program === undefined) return Promise.reject(createPosixError('ENOENT', command));
      if (!machine.fileSystem.hasPath(cwd)) return Promise.reject(createPosixError('ENOENT', cwd));

      const pid = spawnRecords.length + 1;
      const record = { pid, program: name, args, cwd, env, receivedSignals: [], exitCode: null };
      spawnRecords.push(record);
      const runOnPty: FakeProgram = (context) => program(attachPty(context));
      void runProgram(options?.pty ? runOnPty : program, record, table, machine);
      return Promise.resolve(pid);
    },
  };
}
