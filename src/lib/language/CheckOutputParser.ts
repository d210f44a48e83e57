import { z } from 'zod';

import { createLineBuffer, type LineBuffer } from '@/lib/LineBuffer';
import { getDiagnosticKey } from '@/lib/model/diagnostic';
import { getParentDirectory, isSameOrInside } from '@/lib/paths';

import {
  type CompilerDiagnostic,
  isOmittedError,
  parseCompilerDiagnostic,
} from './compilerDiagnostics';

/** Bounds the memory that one check takes, at about 4 KB each with its line. */
const MAX_DIAGNOSTIC_COUNT = 10_000;

/** Large enough for the report of a failed build script. */
const MAX_STDERR_LENGTH = 100_000;

/** A package on a local path has that path in parentheses. */
const STATUS_PATTERN = /^ {3}(?:Compiling| Checking) (\S+) v\S+( \(\/)?/;
const PROGRESS_PATTERN = /^ {4}Building \[.*\] (\d+)\/\d+(?:: (.*\S))?/;

const artifactSchema = z.object({
  target: z.object({ kind: z.array(z.string()), src_path: z.string() }),
});

/** The progress of a running check. A unit is one run of the compiler or of a build script. */
export interface CheckProgress {
  getFinishedUnitCount: () => number;
  /** As cargo's progress bar names them, such as `demo(build)`. */
  listActiveUnits: () => string[];
  /** True while a unit of a registry or Git package runs, which no edit can invalidate. */
  isCompilingDependency: () => boolean;
  /** True for the source of a build script or a procedural macro that this check has compiled. */
  isCompileTimeSource: (path: string) => boolean;
}

export interface ParsedCheck {
  diagnostics: CompilerDiagnostic[];
  /** True when an error that is not in `diagnostics` explains a failure of cargo. */
  hasOmittedError: boolean;
  /** It has no status or progress lines. */
  stderr: string;
}

interface CheckOutputParser extends CheckProgress {
  appendStdout: (text: string) => void;
  appendStderr: (text: string) => void;
  finishParsing: () => ParsedCheck;
}

function parseArtifact(line: string): z.infer<typeof artifactSchema> | null {
  if (!line.startsWith('{"reason":"compiler-artifact"')) return null;
  try {
    return artifactSchema.parse(JSON.parse(line));
  } catch {
    return null;
  }
}

function readLines(buffer: LineBuffer, text: string, handleLine: (line: string) => void): void {
  buffer.appendText(text);
  for (let line = buffer.takeLine(); line !== null; line = buffer.takeLine()) handleLine(line);
}

/** Parses `cargo check --message-format=json`, run with a progress bar and without colors. */
export function createCheckOutputParser(projectDirectory: string): CheckOutputParser {
  const stdoutBuffer = createLineBuffer();
  const stderrBuffer = createLineBuffer();
  // Code that is compiled with and without `cfg(test)` has each problem reported twice.
  const diagnosticsByKey = new Map<string, CompilerDiagnostic>();
  // The two lines are usually identical, so the second need not be parsed.
  const diagnosticLines = new Set<string>();
  const dependencyNames = new Set<string | undefined>();
  const compileTimePaths: string[] = [];
  let activeUnits: string[] = [];
  let finishedUnitCount = 0;
  let hasOmittedError = false;
  let stderr = '';

  function handleStdoutLine(line: string): void {
    const target = parseArtifact(line)?.target;
    if (target?.kind.includes('custom-build')) compileTimePaths.push(target.src_path);
    if (target?.kind.includes('proc-macro')) {
      compileTimePaths.push(getParentDirectory(target.src_path));
    }
    if (diagnosticsByKey.size >= MAX_DIAGNOSTIC_COUNT || diagnosticLines.has(line)) return;
    const diagnostic = parseCompilerDiagnostic(line, projectDirectory);
    if (diagnostic === null) {
      hasOmittedError ||= isOmittedError(line);
      return;
    }
    const key = getDiagnosticKey(diagnostic);
    if (!diagnosticsByKey.has(key)) diagnosticLines.add(line);
    diagnosticsByKey.set(key, diagnostic);
  }

  function handleStderrLine(rawLine: string): void {
    // Cargo erases the progress bar before it prints a line.
    const line = rawLine.replace('\x1b[K', '');
    const status = STATUS_PATTERN.exec(line);
    const progress = PROGRESS_PATTERN.exec(line);
    if (status !== null) {
      if (status[2] === undefined) dependencyNames.add(status[1]);
    } else if (progress !== null) {
      finishedUnitCount = Number(progress[1]);
      activeUnits = progress[2]?.split(', ') ?? [];
    } else if (stderr.length < MAX_STDERR_LENGTH) {
      stderr += line;
    }
  }

  return {
    appendStdout: (text) => readLines(stdoutBuffer, text, handleStdoutLine),
    appendStderr: (text) => readLines(stderrBuffer, text, handleStderrLine),
    getFinishedUnitCount: () => finishedUnitCount,
    listActiveUnits: () => activeUnits,
    isCompilingDependency: () =>
      activeUnits.some((unit) => dependencyNames.has(unit.split('(')[0])),
    isCompileTimeSource: (path) =>
      compileTimePaths.some((sourcePath) => isSameOrInside(path, sourcePath)),
    finishParsing: () => ({
      diagnostics: [...diagnosticsByKey.values()],
      hasOmittedError,
      stderr: stderr + stderrBuffer.takeRemainder(),
    }),
  };
}
