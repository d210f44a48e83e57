import {
  type CargoOutputListener,
  type CargoSummary,
  createCargoOutputParser,
} from '@/lib/cargo/CargoOutputParser';
import { createUtf8StreamDecoder } from '@/lib/utf8';

import type {
  Command,
  ProcessRunner,
  RunningProcess,
  StreamOptions,
} from '../process/ProcessRunner';

/** Output is paused after this much, so that touches are handled while a program floods it. */
const OUTPUT_BURST_BYTES = 64 * 1024;
const OUTPUT_PAUSE_MS = 8;

/** Gives the parser the status lines that it expects, whatever the project's config says. */
const DISPLAY_ENVIRONMENT = {
  CARGO_TERM_COLOR: 'always',
  CARGO_TERM_QUIET: 'false',
  CARGO_TERM_VERBOSE: 'false',
  CARGO_TERM_PROGRESS_WHEN: 'always',
  CARGO_TERM_PROGRESS_WIDTH: '80',
};

export type ProgramInput = Pick<RunningProcess, 'write' | 'closeStdin'>;

export interface CargoListener extends Omit<CargoOutputListener, 'onProgramStart'> {
  onProgramStart?: (input: ProgramInput) => void;
}

interface CargoResult extends CargoSummary {
  exitCode: number;
}

export async function streamCargo(
  processRunner: ProcessRunner,
  command: Omit<Command, 'program'>,
  listener: CargoListener,
): Promise<CargoResult> {
  let programInput: ProgramInput;
  const parser = createCargoOutputParser({
    ...listener,
    onProgramStart: () => listener.onProgramStart?.(programInput),
  });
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

  function createStreamReader(appendText: (text: string) => void): StreamOptions['onStdout'] {
    const decodeChunk = createUtf8StreamDecoder();
    return (bytes, child) => {
      programInput = child;
      throttleOutput(child, bytes.length);
      appendText(decodeChunk(bytes));
    };
  }

  const child = await processRunner.startProcess(
    { ...command, program: 'cargo', env: { ...command.env, ...DISPLAY_ENVIRONMENT } },
    {
      onStdout: createStreamReader(parser.appendStdout),
      onStderr: createStreamReader(parser.appendStderr),
    },
  );
  const exitCode = await child.exitCode;
  clearTimeout(resumeTimer);
  return { exitCode, ...parser.finishParsing() };
}
