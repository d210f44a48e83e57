import { stripAnsi } from '@/lib/output/ansiLines';
import { createStatusEvent, type OutputEvent } from '@/lib/output/outputEvent';

import { createLineBuffer } from '../LineBuffer';
import {
  type CargoMessage,
  convertDiagnostic,
  parseCargoMessage,
  renderDiagnostic,
} from './cargoMessage';
import { isErrorDiagnostic, type RustcDiagnostic } from './rustcDiagnostic';

/** Large enough for a failed build script's report. Only the end of a longer text is kept. */
const MAX_ERROR_TEXT_LENGTH = 100_000;

/** Cargo right-aligns verbs such as `Compiling` in 12 columns, and adds a space. */
const VERB_FIELD_WIDTH = 13;

const PROGRESS_PATTERN = /^\s*Building \[.*\] (\d+)\/(\d+)\D/;
const PROGRAM_START_PATTERN = /^( {5}Running| {3}Doc-tests) /;
const BUSY_BINARY_PATTERN = /^error: could not execute process .*\n\nCaused by:\n +Text file busy/;

/** Large enough for cargo's report of a failed start, which repeats the program's arguments. */
const MAX_START_TEXT_LENGTH = 16_000;

export interface BuildProgress {
  completedUnitCount: number;
  totalUnitCount: number;
}

export interface CargoArtifact {
  targetName: string;
  /** Absolute paths of the files that the compiler wrote. */
  filePaths: string[];
  /** True when cargo reused the files of an earlier build. */
  isFresh: boolean;
}

/** Decides what is shown of a program's output. */
export interface OutputFilter {
  appendText: (text: string) => void;
  finishOutput: () => void;
}

export interface CargoOutputListener {
  onEvent: (event: OutputEvent) => void;
  onProgress?: (progress: BuildProgress) => void;
  /** The build succeeded after compiling at least one crate. */
  onCompiled?: () => void;
  /** Cargo has started the program or the first test binary. */
  onProgramStart?: () => void;
  /** Receives the stream from the first `Running` line on, in place of `onEvent`. */
  outputFilter?: OutputFilter;
}

export interface CargoSummary {
  artifacts: CargoArtifact[];
  /** Cargo's own status lines and the compiler's errors, without colors. */
  errorText: string;
  hasProgramStarted: boolean;
  /** True when cargo could not start the binary because of ETXTBSY. */
  isBinaryBusy: boolean;
}

export interface CargoOutputParser {
  appendText: (text: string) => void;
  finishParsing: () => CargoSummary;
}

function hasVerb(line: string): boolean {
  return /^ +[A-Z][\w-]+ $/.test(stripAnsi(line).slice(0, VERB_FIELD_WIDTH));
}

/** Removes the padding before the verb and a package's directory, which would wrap on a phone. */
function shortenStatusLine(line: string): string {
  return line.replace(/ +/, '').replace(/ \(\/.*\)$/m, '');
}

/**
 * Separates cargo's output from that of the program it starts, in the one stream of a pty. Up to
 * the `Running` line after `build-finished`, each line is a JSON message or a status line.
 */
export function createCargoOutputParser(listener: CargoOutputListener): CargoOutputParser {
  const lines = createLineBuffer();
  const summary: Omit<CargoSummary, 'isBinaryBusy'> = {
    artifacts: [],
    errorText: '',
    hasProgramStarted: false,
  };
  const reportedDiagnostics = new Set<string>();
  const { outputFilter } = listener;
  let isBuildFinished = false;
  /** A CR at the end of a chunk, which the next chunk can make a CRLF. */
  let pendingText = '';
  let programStartText = '';

  function emitText(text: string): void {
    if (text !== '') listener.onEvent({ type: 'text', text });
  }

  function recordErrorText(text: string): void {
    summary.errorText = (summary.errorText + stripAnsi(text)).slice(-MAX_ERROR_TEXT_LENGTH);
  }

  function emitStatusLine(line: string): void {
    if (hasVerb(line)) listener.onEvent(createStatusEvent(shortenStatusLine(line)));
    else emitText(line);
    recordErrorText(line);
  }

  /** Cargo repeats a diagnostic for each target that compiles its file. */
  function handleDiagnostic(diagnostic: RustcDiagnostic): void {
    const rendered = renderDiagnostic(diagnostic);
    if (reportedDiagnostics.has(rendered)) return;
    reportedDiagnostics.add(rendered);
    if (isErrorDiagnostic(diagnostic)) recordErrorText(`${rendered}\n`);
    listener.onEvent(convertDiagnostic(diagnostic));
  }

  function handleMessage(cargoMessage: CargoMessage): void {
    if (cargoMessage.reason === 'compiler-message') {
      handleDiagnostic(cargoMessage.message);
    } else if (cargoMessage.reason === 'compiler-artifact') {
      const { target, filenames, fresh } = cargoMessage;
      summary.artifacts.push({ targetName: target.name, filePaths: filenames, isFresh: fresh });
    } else if (cargoMessage.reason === 'build-finished') {
      isBuildFinished = true;
      const hasCompiled = summary.artifacts.some((artifact) => !artifact.isFresh);
      if (cargoMessage.success && hasCompiled) listener.onCompiled?.();
    }
  }

  function handleProgressLine(line: string): void {
    const match = PROGRESS_PATTERN.exec(stripAnsi(line));
    if (match === null) return;
    listener.onProgress?.({
      completedUnitCount: Number(match[1]),
      totalUnitCount: Number(match[2]),
    });
  }

  function startProgram(runningLine: string): void {
    summary.hasProgramStarted = true;
    if (outputFilter) outputFilter.appendText(runningLine);
    else emitStatusLine(runningLine);
    listener.onEvent({ type: 'start' });
    listener.onProgramStart?.();
  }

  function handleCargoLine(line: string): void {
    // Cargo erases its progress bar before any line. JSON holds no unescaped control character.
    const plainLine = stripAnsi(line);
    const cargoMessage = parseCargoMessage(plainLine);
    if (cargoMessage !== null) handleMessage(cargoMessage);
    else if (isBuildFinished && PROGRAM_START_PATTERN.test(plainLine)) startProgram(line);
    else emitStatusLine(line);
  }

  function forwardProgramOutput(text: string): void {
    if (programStartText.length < MAX_START_TEXT_LENGTH) programStartText += text;
    if (outputFilter) outputFilter.appendText(text);
    else emitText(text);
  }

  return {
    appendText(chunk) {
      const text = (pendingText + chunk).replaceAll('\r\n', '\n');
      pendingText = text.endsWith('\r') ? '\r' : '';
      lines.appendText(text.slice(0, text.length - pendingText.length));
      // The CR that ends a progress bar is buffered, so the bar is parsed before its line is
      // complete.
      if (!summary.hasProgramStarted) text.split(/[\r\n]/).forEach(handleProgressLine);
      while (!summary.hasProgramStarted) {
        const line = lines.takeLine();
        if (line === null) return;
        if (!line.endsWith('\r')) handleCargoLine(line);
      }
      forwardProgramOutput(lines.takeRemainder());
    },
    finishParsing() {
      if (summary.hasProgramStarted) outputFilter?.finishOutput();
      else if (pendingText === '') handleCargoLine(lines.takeRemainder());
      return { ...summary, isBinaryBusy: BUSY_BINARY_PATTERN.test(stripAnsi(programStartText)) };
    },
  };
}
