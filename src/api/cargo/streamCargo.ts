import { once } from 'es-toolkit';

import {
  type CargoOutputListener,
  type CargoSummary,
  createCargoOutputParser,
} from '@/lib/cargo/CargoOutputParser';
import { END_OF_INPUT } from '@/lib/process/ptyInput';
import { createUtf8StreamDecoder, encodeUtf8 } from '@/lib/utf8';
import type { PtySize } from '@/services/ProcessService';

import {
  createProgramConsole,
  type ProgramConsole,
  type ProgramDisplay,
  type ProgramInput,
} from '../build/ProgramConsole';
import type { Command } from '../process/ProcessRunner';
import type { RunningProcess } from '../process/RunningProcess';
import { type ThrottledProcess, throttleOutput } from '../process/throttleOutput';
import type { System } from '../System';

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

/** Disables password prompts for Git dependencies, which would block the build. */
const PTY_ENVIRONMENT = { GIT_TERMINAL_PROMPT: '0' };

/** Without a display the output is rendered as lines, which do not support cursor movement. */
const LINE_ENVIRONMENT = { ...PTY_ENVIRONMENT, TERM: 'dumb' };

export interface CargoListener extends Omit<CargoOutputListener, 'onProgramStart'> {
  /** Makes the program interactive. Without it, stdin is empty and there is no `input`. */
  display?: ProgramDisplay;
  onProgramStart?: (input?: ProgramInput) => void;
}

interface CargoResult extends CargoSummary {
  exitCode: number;
}

/** Runs cargo on a pty, so that its output and its program's arrive in the order of writing. */
export async function streamCargo(
  system: Pick<System, 'fileSystem' | 'processRunner'>,
  command: Omit<Command, 'program'>,
  { display, ...listener }: CargoListener,
): Promise<CargoResult> {
  let cargoProcess: ThrottledProcess;
  let programConsole: ProgramConsole | undefined;
  const parser = createCargoOutputParser({ ...listener, onProgramStart: handleProgramStart });
  const throttleOutputOnce = once(throttleOutput);
  const decodeChunk = createUtf8StreamDecoder();

  function handleProgramStart(): void {
    if (display === undefined) cargoProcess.write(encodeUtf8(END_OF_INPUT));
    else programConsole = createProgramConsole(system, cargoProcess, display, listener.onEvent);
    listener.onProgramStart?.(programConsole?.input);
  }

  function handleOutput(bytes: Uint8Array, child: RunningProcess): void {
    cargoProcess = throttleOutputOnce(child);
    cargoProcess.countOutput(bytes.length);
    let text = decodeChunk(bytes);
    // One chunk can hold both cargo's last line and the first output for the console.
    while (display !== undefined && programConsole === undefined && text.includes('\n')) {
      const lineLength = text.indexOf('\n') + 1;
      parser.appendText(text.slice(0, lineLength));
      text = text.slice(lineLength);
    }
    if (!programConsole?.takeOutput(text)) parser.appendText(text);
  }

  const env = {
    ...(display ? PTY_ENVIRONMENT : LINE_ENVIRONMENT),
    ...command.env,
    ...DISPLAY_ENVIRONMENT,
  };
  const child = await system.processRunner.startProcess(
    { ...command, program: 'cargo', env },
    { pty: display?.getSize() ?? PTY_SIZE, onStdout: handleOutput },
  );
  // The display size may have changed while the process was starting.
  if (display !== undefined) child.resizePty(display.getSize());
  const stopResizing = display?.onResize(child.resizePty);
  const exitCode = await child.exitCode;
  stopResizing?.();
  await programConsole?.closeConsole();
  return { exitCode, ...parser.finishParsing() };
}
