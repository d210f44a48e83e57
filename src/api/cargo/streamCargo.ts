import {
  type CargoOutputListener,
  type CargoSummary,
  createCargoOutputParser,
} from '@/lib/cargo/CargoOutputParser';
import { END_OF_INPUT, formatInputLine } from '@/lib/process/ptyInput';
import { createUtf8StreamDecoder, encodeUtf8 } from '@/lib/utf8';
import type { PtySize } from '@/services/ProcessService';

import type { Command, ProcessRunner, RunningProcess } from '../process/ProcessRunner';

/** Output is paused after this much, so that touches are handled while a program floods it. */
const OUTPUT_BURST_BYTES = 64 * 1024;
const OUTPUT_PAUSE_MS = 8;

const PTY_SIZE: PtySize = { columnCount: 80, rowCount: 24 };

/** Gives the parser the status lines that it expects, whatever the project's config says. */
const DISPLAY_ENVIRONMENT = {
  CARGO_TERM_COLOR: 'always',
  CARGO_TERM_QUIET: 'false',
  CARGO_TERM_VERBOSE: 'false',
  CARGO_TERM_PROGRESS_WHEN: 'always',
  CARGO_TERM_PROGRESS_WIDTH: '80',
  CARGO_TERM_HYPERLINKS: 'false',
};

const PTY_ENVIRONMENT = {
  // Run Output shows lines, and cannot move a cursor between them.
  TERM: 'dumb',
  // Nothing can answer a prompt for a Git dependency's password.
  GIT_TERMINAL_PROMPT: '0',
};

export interface ProgramInput {
  /** Writes `text` and a line feed to the program's stdin. The pty echoes them to the output. */
  sendLine: (text: string) => void;
  endInput: () => void;
}

export interface CargoListener extends Omit<CargoOutputListener, 'onProgramStart'> {
  onProgramStart?: (input: ProgramInput) => void;
}

interface CargoResult extends CargoSummary {
  exitCode: number;
}

function createProgramInput(child: RunningProcess): ProgramInput {
  return {
    sendLine: (text) => child.write(encodeUtf8(formatInputLine(text))),
    endInput: () => child.write(encodeUtf8(END_OF_INPUT)),
  };
}

/** Runs cargo on a pty, so that its output and its program's arrive in the order of writing. */
export async function streamCargo(
  processRunner: ProcessRunner,
  command: Omit<Command, 'program'>,
  listener: CargoListener,
): Promise<CargoResult> {
  let cargoProcess: RunningProcess;
  const parser = createCargoOutputParser({
    ...listener,
    onProgramStart: () => listener.onProgramStart?.(createProgramInput(cargoProcess)),
  });
  const decodeChunk = createUtf8StreamDecoder();
  let burstByteCount = 0;
  let resumeTimer: ReturnType<typeof setTimeout> | undefined;

  function throttleOutput(child: RunningProcess, byteCount: number): void {
    burstByteCount += byteCount;
    if (burstByteCount < OUTPUT_BURST_BYTES || resumeTimer !== undefined) return;
    child.pauseOutput();
    resumeTimer = setTimeout(() => {
      resumeTimer = undefined;
      burstByteCount = 0;
      child.resumeOutput();
    }, OUTPUT_PAUSE_MS);
  }

  function handleOutput(bytes: Uint8Array, child: RunningProcess): void {
    cargoProcess = child;
    throttleOutput(child, bytes.length);
    parser.appendText(decodeChunk(bytes));
  }

  const env = { ...PTY_ENVIRONMENT, ...command.env, ...DISPLAY_ENVIRONMENT };
  const child = await processRunner.startProcess(
    { ...command, program: 'cargo', env },
    { pty: PTY_SIZE, onStdout: handleOutput },
  );
  const exitCode = await child.exitCode;
  clearTimeout(resumeTimer);
  return { exitCode, ...parser.finishParsing() };
}
