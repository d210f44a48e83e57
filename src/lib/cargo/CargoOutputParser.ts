import { stripAnsi } from '@/lib/output/ansiLines';
import type { OutputEvent } from '@/lib/output/outputEvent';

import { createLineBuffer } from '../LineBuffer';
import {
  type CargoMessage,
  convertDiagnostic,
  isErrorDiagnostic,
  parseCargoMessage,
  renderDiagnostic,
  type RustcDiagnostic,
} from './cargoMessage';

/** Holds a failed build script's whole report. Only the end of a longer text is kept. */
const MAX_ERROR_TEXT_LENGTH = 100_000;

/** Cargo right-aligns verbs such as `Compiling` in 12 columns, and adds a space. */
const VERB_FIELD_WIDTH = 13;

const PROGRESS_PATTERN = /^\s*Building \[.*\] (\d+)\/(\d+)/;
const PROGRAM_START_PATTERN = /^( {5}Running| {3}Doc-tests) /;
const FAILURE_SUMMARY_PREFIX = 'error: could not compile ';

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

export interface CargoOutputListener {
  onEvent: (event: OutputEvent) => void;
  onProgress?: (progress: BuildProgress) => void;
  /** The build succeeded after compiling at least one crate. */
  onCompiled?: () => void;
  /** Cargo has started the program or the first test binary. */
  onProgramStart?: () => void;
  onProgramStdout?: (text: string) => void;
}

export interface CargoSummary {
  artifacts: CargoArtifact[];
  /** Cargo's own stderr and the compiler's errors, without colors. */
  errorText: string;
  hasProgramStarted: boolean;
}

export interface CargoOutputParser {
  appendStdout: (text: string) => void;
  appendStderr: (text: string) => void;
  finishParsing: () => CargoSummary;
}

/** Removes the padding before the verb and a package's directory, which would wrap on a phone. */
function shortenStatusLine(line: string): string {
  const verbField = stripAnsi(line).slice(0, VERB_FIELD_WIDTH);
  if (!/^ +[A-Z][\w-]+ $/.test(verbField)) return line;
  return line.replace(/ +/, '').replace(/ \(\/.*\)$/m, '');
}

/**
 * Separates cargo's output from that of the program it starts. Stdout is cargo's JSON up to
 * `build-finished`, and stderr is cargo's status lines up to `Running`. The two pipes can be read
 * in either order, so the program's output is held until both have reached that point.
 * Status lines from `could not compile` on are held until stdout has given the errors themselves.
 */
export function createCargoOutputParser(listener: CargoOutputListener): CargoOutputParser {
  const stdout = createLineBuffer();
  const stderr = createLineBuffer();
  const summary: CargoSummary = { artifacts: [], errorText: '', hasProgramStarted: false };
  const reportedDiagnostics = new Set<string>();
  const heldStatusLines: string[] = [];
  let isStdoutFromCargo = true;
  let isStderrFromCargo = true;

  function emitText(text: string): void {
    if (text !== '') listener.onEvent({ type: 'text', text });
  }

  function recordErrorText(text: string): void {
    summary.errorText = (summary.errorText + stripAnsi(text)).slice(-MAX_ERROR_TEXT_LENGTH);
  }

  function emitStatusLine(line: string): void {
    emitText(shortenStatusLine(line));
    recordErrorText(line);
  }

  function flushStatusLines(): void {
    for (const line of heldStatusLines.splice(0)) emitStatusLine(line);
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
      isStdoutFromCargo = false;
      flushStatusLines();
      const hasCompiled = summary.artifacts.some((artifact) => !artifact.isFresh);
      if (cargoMessage.success && hasCompiled) listener.onCompiled?.();
    }
  }

  function handleStdoutLine(line: string): void {
    const cargoMessage = parseCargoMessage(line);
    if (cargoMessage === null) emitText(line);
    else handleMessage(cargoMessage);
  }

  function handleProgressLine(line: string): void {
    const match = PROGRESS_PATTERN.exec(stripAnsi(line));
    if (match === null) return;
    listener.onProgress?.({
      completedUnitCount: Number(match[1]),
      totalUnitCount: Number(match[2]),
    });
  }

  function handleStatusLine(line: string): void {
    const plainLine = stripAnsi(line);
    const hasFailed = heldStatusLines.length > 0 || plainLine.startsWith(FAILURE_SUMMARY_PREFIX);
    if (hasFailed && isStdoutFromCargo) heldStatusLines.push(line);
    else emitStatusLine(line);
    if (PROGRAM_START_PATTERN.test(plainLine)) isStderrFromCargo = false;
  }

  function forwardProgramOutput(): void {
    if (isStdoutFromCargo || isStderrFromCargo) return;
    if (!summary.hasProgramStarted) listener.onProgramStart?.();
    summary.hasProgramStarted = true;
    const stdoutText = stdout.takeRemainder();
    emitText(stdoutText);
    listener.onProgramStdout?.(stdoutText);
    emitText(stderr.takeRemainder());
  }

  return {
    appendStdout(text) {
      stdout.appendText(text);
      while (isStdoutFromCargo) {
        const line = stdout.takeLine();
        if (line === null) break;
        handleStdoutLine(line);
      }
      forwardProgramOutput();
    },
    appendStderr(text) {
      stderr.appendText(text);
      while (isStderrFromCargo) {
        const line = stderr.takeLine();
        if (line === null) break;
        if (line.endsWith('\r')) handleProgressLine(line);
        else handleStatusLine(line);
      }
      forwardProgramOutput();
    },
    finishParsing() {
      emitText(stdout.takeRemainder());
      handleStatusLine(stderr.takeRemainder());
      flushStatusLines();
      return summary;
    },
  };
}
