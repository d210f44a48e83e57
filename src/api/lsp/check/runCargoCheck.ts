import { isMissingDependencyFailure, SIGKILL_EXIT_CODE } from '@/lib/cargo/explainFailure';
import { UserError } from '@/lib/errors';
import { parseCargoFailure, parseCompilerDiagnostic } from '@/lib/language/compilerDiagnostics';
import { createLineBuffer } from '@/lib/LineBuffer';
import { type Diagnostic, getDiagnosticKey } from '@/lib/model/diagnostic';
import { createUtf8StreamDecoder } from '@/lib/utf8';

import type { Command } from '../../process/ProcessRunner';
import type { System } from '../../System';
import { type AnalysisTarget, getTargetArgs } from '../AnalysisTarget';

/** Bounds the memory that one check takes, at about 1 KB each. */
const MAX_DIAGNOSTIC_COUNT = 10_000;

/** Holds the report of a failed build script. */
const MAX_STDERR_LENGTH = 100_000;

export class MissingDependenciesError extends UserError {}

function createCheckCommand(target: AnalysisTarget, shadowDirectory: string): Command {
  return {
    program: 'cargo',
    args: [
      ...['check', '--workspace', '--all-targets', '--keep-going'],
      ...['--offline', '--quiet', '--color=never', '--message-format=json'],
      // With the real target directory, cargo takes its results as fresh and reports success.
      ...['--target-dir', `${target.cacheDirectory}/check-target`],
      ...getTargetArgs(target),
    ],
    cwd: shadowDirectory,
  };
}

/** Checks the copy in `shadowDirectory`, and reports its problems at the project's own paths. */
export async function runCargoCheck(
  { processRunner }: System,
  target: AnalysisTarget,
  shadowDirectory: string,
  abortSignal: AbortSignal,
): Promise<Diagnostic[]> {
  const stdout = createLineBuffer();
  const decodeStdout = createUtf8StreamDecoder();
  const decodeStderr = createUtf8StreamDecoder();
  // Code that is compiled with and without `cfg(test)` has each problem reported twice.
  const diagnosticsByKey = new Map<string, Diagnostic>();
  let stderr = '';

  function handleStdout(bytes: Uint8Array): void {
    if (diagnosticsByKey.size >= MAX_DIAGNOSTIC_COUNT) return;
    stdout.appendText(decodeStdout(bytes));
    for (let line = stdout.takeLine(); line !== null; line = stdout.takeLine()) {
      const diagnostic = parseCompilerDiagnostic(line, target.projectDirectory);
      if (diagnostic !== null) diagnosticsByKey.set(getDiagnosticKey(diagnostic), diagnostic);
    }
  }

  function handleStderr(bytes: Uint8Array): void {
    if (stderr.length < MAX_STDERR_LENGTH) stderr += decodeStderr(bytes);
  }

  const cargo = await processRunner.startProcess(
    { ...createCheckCommand(target, shadowDirectory), abortSignal },
    { onStdout: handleStdout, onStderr: handleStderr },
  );
  const exitCode = await cargo.exitCode;

  const diagnostics = [...diagnosticsByKey.values()];
  if (exitCode === 0) return diagnostics;
  if (exitCode === SIGKILL_EXIT_CODE || stderr.includes('SIGKILL')) {
    throw new UserError('Android stopped the compiler, most likely to free memory.');
  }
  if (isMissingDependencyFailure(stderr))
    throw new MissingDependenciesError('Some dependencies are not downloaded yet.');
  if (stderr.includes('could not compile')) return diagnostics;
  const report = stderr.split(`${shadowDirectory}/`).join('');
  return [...diagnostics, parseCargoFailure(report, target.projectDirectory)];
}
