import { once } from 'es-toolkit';

import { getProjectDirectory } from '@/lib/appDirectories';
import type { BuildProgress, CargoArtifact } from '@/lib/cargo/CargoOutputParser';
import { explainFailure } from '@/lib/cargo/explainFailure';
import type { Project } from '@/lib/model/project';
import type { OutputEvent } from '@/lib/output/outputEvent';

import { configureRunner } from '../cargo/configureRunner';
import { type DependencyStatus, fetchMissingDependencies } from '../cargo/fetch';
import { prepareTestRun, type TestRun } from '../cargo/prepareTestRun';
import { readPathDependencies } from '../cargo/readPathDependencies';
import { readWorkspace } from '../cargo/readWorkspace';
import { type CargoListener, streamCargo } from '../cargo/streamCargo';
import { retryWhileBusy } from '../process/retryWhileBusy';
import type { System } from '../System';
import type { BuildContext, RunCargoOptions } from './BuildJob';
import { CargoExitError } from './CargoExitError';
import type { ProgramDisplay, ProgramInput } from './ProgramConsole';

const MESSAGE_FORMAT_ARG = '--message-format=json-diagnostic-rendered-ansi';

/** Receives everything that a job reports while it runs. */
export interface BuildObserver {
  /** Where `cargo run` shows its program. */
  display?: ProgramDisplay;
  onOutputEvent: (event: OutputEvent) => void;
  onCommandChange: (command: string) => void;
  onStepStart: (label: string) => void;
  onProgress: (progress: BuildProgress) => void;
  /** Compilation is over and the user's code runs. Tests and previews have no `input`. */
  onProgramStart: (label: string, input?: ProgramInput) => void;
  onPauseChange?: (isPaused: boolean) => void;
  onDependencyStatus: (status: DependencyStatus) => void;
}

export interface BuildContextOptions {
  system: Pick<
    System,
    | 'device'
    | 'directories'
    | 'fileSystem'
    | 'preparationCache'
    | 'processRunner'
    | 'registryFailures'
  >;
  project: Project;
  jobCount: number;
  abortSignal: AbortSignal;
  observer: BuildObserver;
}

/** The runner that starts a cargo command's executables, and the consumer of their output. */
interface ProgramSetup extends Partial<TestRun> {
  listener?: Partial<CargoListener>;
}

function createProgramListener(
  observer: BuildObserver,
  { hasEmptyInput }: RunCargoOptions,
): Partial<CargoListener> {
  return {
    display: hasEmptyInput ? undefined : observer.display,
    onProgramStart: (input) => observer.onProgramStart('Running', input),
  };
}

function createTestListener(observer: BuildObserver, testRun: TestRun): Partial<CargoListener> {
  return {
    onProgramStart: () => observer.onProgramStart('Testing'),
    outputFilter: testRun.outputFilter,
  };
}

export function createBuildContext(options: BuildContextOptions): BuildContext {
  const { system, project, jobCount, abortSignal, observer } = options;
  const { processRunner } = system;
  const projectDirectory = getProjectDirectory(system.directories, project);
  const cargoOptions = { cwd: projectDirectory, abortSignal };
  const shownMessages = new Set<string>();

  function startStep(label: string): void {
    if (abortSignal.aborted) throw new Error(`The run was stopped: label=${label}`);
    observer.onStepStart(label);
  }

  function writeOutput(text: string): void {
    observer.onOutputEvent({ type: 'text', text });
  }

  /** Each cargo command of a job repeats the warnings of the one before it. */
  function forwardCargoEvent(event: OutputEvent): void {
    if (event.type === 'message') {
      if (shownMessages.has(event.message.rendered)) return;
      shownMessages.add(event.message.rendered);
    }
    observer.onOutputEvent(event);
  }

  const loadPreparation = once(() => system.preparationCache.loadPreparation(projectDirectory));

  const readWorkspaceOnce = once(async () => {
    const preparation = await loadPreparation();
    preparation.workspace ??= await readWorkspace(processRunner, cargoOptions);
    return preparation.workspace;
  });

  const ensureDependencies = once(async () => {
    const preparation = await loadPreparation();
    if (preparation.hasAllDependencies) return;
    await fetchMissingDependencies(system, project, cargoOptions, {
      onStatus: observer.onDependencyStatus,
      onDownloadStart: () => startStep('Downloading dependencies'),
      onOutputEvent: observer.onOutputEvent,
    });
    // The cache tracks only the members' manifests, and a non-member's can add a dependency too.
    const workspace = await readWorkspaceOnce();
    const pathNames = await readPathDependencies(system.fileSystem, projectDirectory, workspace);
    preparation.hasAllDependencies = pathNames.length === 0;
  });

  async function createTestRun(args: string[], runOptions: RunCargoOptions): Promise<TestRun> {
    return prepareTestRun(system, {
      ...runOptions,
      projectDirectory,
      workspace: await readWorkspaceOnce(),
      args,
      onEvent(event) {
        observer.onOutputEvent(event);
        if (event.type === 'test') runOptions.onTestResult?.();
      },
    });
  }

  async function prepareProgram(
    subcommand: string,
    args: string[],
    runOptions: RunCargoOptions,
  ): Promise<ProgramSetup> {
    const { wrapRunner } = runOptions;
    if (subcommand !== 'test' || wrapRunner !== undefined) {
      return { wrapRunner, listener: createProgramListener(observer, runOptions) };
    }
    const testRun = await createTestRun(args, runOptions);
    return { ...testRun, listener: createTestListener(observer, testRun) };
  }

  async function runCargo(
    [subcommand = '', ...args]: readonly string[],
    runOptions: RunCargoOptions = {},
  ): Promise<CargoArtifact[]> {
    const { env, onCompiled } = runOptions;
    const isCompiling = subcommand !== 'clean';
    if (isCompiling) await ensureDependencies();
    startStep(isCompiling ? 'Building' : 'Cleaning');

    const program = await prepareProgram(subcommand, args, runOptions);
    const startTimeMs = Date.now();
    const plainCommand = {
      ...cargoOptions,
      args: [subcommand, ...(isCompiling ? [MESSAGE_FORMAT_ARG] : []), ...args],
      env: { ...env, ...program.env, CARGO_BUILD_JOBS: String(jobCount) },
    };
    const command = await configureRunner(processRunner, plainCommand, program.wrapRunner);
    const listener: CargoListener = {
      ...program.listener,
      onEvent: forwardCargoEvent,
      onProgress: observer.onProgress,
      onCompiled: () => onCompiled?.(Date.now() - startTimeMs),
    };
    const { exitCode, ...summary } = await retryWhileBusy(
      () => streamCargo(system, command, listener),
      ({ isBinaryBusy }) => isBinaryBusy && !abortSignal.aborted,
    );
    await program.waitForResults?.();
    if (exitCode !== 0) throw new CargoExitError(exitCode, explainFailure(exitCode, summary));
    return summary.artifacts;
  }

  return {
    project,
    projectDirectory,
    abortSignal,
    startStep,
    reportProgramStart: observer.onProgramStart,
    reportPause: (isPaused) => observer.onPauseChange?.(isPaused),
    setCommand: observer.onCommandChange,
    writeOutput,
    readWorkspace: readWorkspaceOnce,
    ensureDependencies,
    runCargo,
  };
}
