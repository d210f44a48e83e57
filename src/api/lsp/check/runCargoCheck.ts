import { getWorkspaceArgs } from '@/lib/cargo/BuildConfiguration';
import { isCompilerKilled } from '@/lib/cargo/explainFailure';
import { UserError } from '@/lib/errors';
import { createCheckOutputParser, type ParsedCheck } from '@/lib/language/CheckOutputParser';
import { createUtf8StreamDecoder } from '@/lib/utf8';
import type { Environment } from '@/services/ProcessService';

import type { Command } from '../../process/ProcessRunner';
import type { System } from '../../System';
import type { AnalyzedProject } from '../AnalyzedProject';
import type { CheckWatchdog } from './CheckWatchdog';

/** Gives the parser the lines that it expects, and the progress bar room for each active unit. */
const DISPLAY_ENVIRONMENT = {
  CARGO_TERM_COLOR: 'never',
  CARGO_TERM_QUIET: 'false',
  CARGO_TERM_VERBOSE: 'false',
  CARGO_TERM_PROGRESS_WHEN: 'always',
  CARGO_TERM_PROGRESS_WIDTH: '400',
};

/** The dynamic loader only warns, and the compiler would then check the saved text. */
const PRELOAD_FAILURE_TEXT = 'from LD_PRELOAD cannot be preloaded';

/** The check was stopped because a newer one has been requested. */
export class OutdatedCheckError extends Error {}

/** A program through which cargo starts rustc. It is not fingerprinted, so it causes no rebuild. */
interface RustcWrapper {
  executablePath: string;
  env: Environment;
  /** An unsaved file. The units that read it are compiled even if they are fresh. */
  recompiledPath: string;
}

export interface CheckOptions {
  project: AnalyzedProject;
  /** Adds Clippy's lints. Only workspace members compile differently, so dependencies are reused. */
  usesClippy?: boolean;
  jobCount: number;
  abortSignal: AbortSignal;
  watchdog: CheckWatchdog;
  onStallChange: (error: UserError | null) => void;
  /** Receives the unsaved files that keep the project read-only. Saving one outdates the result. */
  onCompileTimeInputs?: (paths: readonly string[]) => void;
  rustcWrapper?: RustcWrapper;
}

export interface CheckOutput extends ParsedCheck {
  exitCode: number;
}

/** Holds the overlay and the results that were computed from it, which are deleted together. */
export function getCheckDirectory(project: AnalyzedProject): string {
  return `${project.cacheDirectory}/check`;
}

function createCheckCommand(options: CheckOptions, overlayEnvironment: Environment): Command {
  const { project, jobCount, abortSignal, rustcWrapper } = options;
  // In the project's own directories, other cargo commands would replay results of unsaved text.
  const outputDirectory = `${getCheckDirectory(project)}/output/target`;
  return {
    program: 'cargo',
    args: [
      ...[options.usesClippy ? 'clippy' : 'check', '--all-targets', '--keep-going'],
      ...['--offline', '--message-format=json'],
      // As variables, these would reach a cargo that a build script runs, and deadlock it.
      ...['--target-dir', outputDirectory],
      ...['--config', `build.build-dir=${JSON.stringify(outputDirectory)}`],
      ...(rustcWrapper === undefined
        ? []
        : ['--config', `build.rustc-wrapper=${JSON.stringify(rustcWrapper.executablePath)}`]),
      ...getWorkspaceArgs(project.configuration),
    ],
    cwd: project.projectDirectory,
    env: {
      ...project.configuration.env,
      ...overlayEnvironment,
      ...rustcWrapper?.env,
      ...DISPLAY_ENVIRONMENT,
      CARGO_BUILD_JOBS: String(jobCount),
    },
    abortSignal,
  };
}

/** Runs one `cargo check` in the project. Rejects when cargo is aborted or killed. */
export async function runCargoCheck(
  { processRunner }: System,
  options: CheckOptions,
  overlayEnvironment: Environment,
): Promise<CheckOutput> {
  const { project, abortSignal, watchdog, onStallChange } = options;
  const parser = createCheckOutputParser(project.projectDirectory);
  const decodeStdout = createUtf8StreamDecoder();
  const decodeStderr = createUtf8StreamDecoder();
  const cargo = await processRunner.startProcess(createCheckCommand(options, overlayEnvironment), {
    onStdout: (bytes) => parser.appendStdout(decodeStdout(bytes)),
    onStderr: (bytes) => parser.appendStderr(decodeStderr(bytes)),
  });

  const stopReasons: Error[] = [];
  function stopCargo(reason: Error): void {
    stopReasons.push(reason);
    cargo.stopProcess();
  }
  const stopWatching = watchdog.watchProgress(parser, {
    onOutdated: () => stopCargo(new OutdatedCheckError('A later edit has outdated the check')),
    onTimeout: stopCargo,
    onStallChange,
  });
  const exitCode = await cargo.exitCode;
  stopWatching();

  const { diagnostics, hasOmittedError, stderr } = parser.finishParsing();
  if (stopReasons[0] !== undefined) throw stopReasons[0];
  if (abortSignal.aborted) throw new Error(`cargo check was aborted: exitCode=${exitCode}`);
  if (isCompilerKilled(exitCode, stderr)) {
    throw new UserError('Android stopped the compiler, most likely to free memory.');
  }
  if (stderr.includes(PRELOAD_FAILURE_TEXT)) {
    throw new Error(`Cannot load the overlay library: name=${overlayEnvironment.LD_PRELOAD ?? ''}`);
  }
  return { exitCode, diagnostics, hasOmittedError, stderr };
}
