import { noop, once } from 'es-toolkit';

import { getProjectDirectory } from '@/lib/appDirectories';
import type { BuildProgress, CargoArtifact } from '@/lib/cargo/CargoOutputParser';
import { explainFailure } from '@/lib/cargo/explainFailure';
import { createTestOutputParser } from '@/lib/cargo/testOutput';
import type { Project } from '@/lib/model/project';
import type { OutputEvent } from '@/lib/output/outputEvent';

import { configureRunner } from '../cargo/configureRunner';
import { type DependencyStatus, fetchMissingDependencies } from '../cargo/fetch';
import { readWorkspace } from '../cargo/readWorkspace';
import { type CargoListener, type ProgramInput, streamCargo } from '../cargo/streamCargo';
import type { System } from '../System';
import type { BuildContext, RunCargoOptions } from './BuildJob';
import { CargoExitError } from './CargoExitError';

const MESSAGE_FORMAT_ARG = '--message-format=json-diagnostic-rendered-ansi';

/** Receives everything that a job reports while it runs. */
export interface BuildObserver {
  onOutputEvent: (event: OutputEvent) => void;
  onCommandChange: (command: string) => void;
  onStepStart: (label: string) => void;
  onProgress: (progress: BuildProgress) => void;
  /** Compilation is over and the user's code runs. Tests and previews have no `input`. */
  onProgramStart: (label: string, input?: ProgramInput) => void;
  onDependencyStatus: (status: DependencyStatus) => void;
}

export interface BuildContextOptions {
  system: Pick<System, 'device' | 'directories' | 'processRunner'>;
  project: Project;
  jobCount: number;
  abortSignal: AbortSignal;
  observer: BuildObserver;
}

function createProgramListener(observer: BuildObserver): Partial<CargoListener> {
  return { onProgramStart: (input) => observer.onProgramStart('Running', input) };
}

function createTestListener(
  observer: BuildObserver,
  onTestResult?: () => void,
): Partial<CargoListener> {
  const parseTestOutput = createTestOutputParser((result) => {
    observer.onOutputEvent({ type: 'test', result });
    onTestResult?.();
  });
  return {
    onProgramStart(input) {
      // A test that reads stdin would otherwise wait without end.
      input.endInput();
      observer.onProgramStart('Testing');
    },
    outputFilter: {
      appendText(text) {
        observer.onOutputEvent({ type: 'text', text });
        parseTestOutput(text);
      },
      finishOutput: noop,
    },
  };
}

export function createBuildContext(options: BuildContextOptions): BuildContext {
  const { system, project, jobCount, abortSignal, observer } = options;
  const { processRunner } = system;
  const projectDirectory = getProjectDirectory(system.directories, project);
  const cargoOptions = { cwd: projectDirectory, abortSignal };

  function startStep(label: string): void {
    if (abortSignal.aborted) throw new Error(`The run was stopped: label=${label}`);
    observer.onStepStart(label);
  }

  function writeOutput(text: string): void {
    observer.onOutputEvent({ type: 'text', text });
  }

  const ensureDependencies = once(() =>
    fetchMissingDependencies(system, project, cargoOptions, {
      onStatus: observer.onDependencyStatus,
      onDownloadStart: () => startStep('Downloading dependencies'),
      onOutputEvent: observer.onOutputEvent,
    }),
  );

  async function runCargo(
    [subcommand = '', ...args]: readonly string[],
    { env, onCompiled, onTestResult }: RunCargoOptions = {},
  ): Promise<CargoArtifact[]> {
    const isCompiling = subcommand !== 'clean';
    if (isCompiling) await ensureDependencies();
    startStep(isCompiling ? 'Building' : 'Cleaning');

    const startTimeMs = Date.now();
    const command = await configureRunner(processRunner, {
      ...cargoOptions,
      args: [subcommand, ...(isCompiling ? [MESSAGE_FORMAT_ARG] : []), ...args],
      env: { ...env, CARGO_BUILD_JOBS: String(jobCount) },
    });
    const { exitCode, ...summary } = await streamCargo(processRunner, command, {
      ...(subcommand === 'test'
        ? createTestListener(observer, onTestResult)
        : createProgramListener(observer)),
      onEvent: observer.onOutputEvent,
      onProgress: observer.onProgress,
      onCompiled: () => onCompiled?.(Date.now() - startTimeMs),
    });
    if (exitCode !== 0) throw new CargoExitError(exitCode, explainFailure(exitCode, summary));
    return summary.artifacts;
  }

  return {
    project,
    projectDirectory,
    abortSignal,
    startStep,
    reportProgramStart: observer.onProgramStart,
    setCommand: observer.onCommandChange,
    writeOutput,
    readWorkspace: () => readWorkspace(processRunner, cargoOptions),
    ensureDependencies,
    runCargo,
  };
}
