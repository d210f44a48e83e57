import { flow, isEqual, noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createOutputPublisher, type OutputPublisher } from '@/api/build/OutputPublisher';
import type { ProgramInput } from '@/api/build/ProgramConsole';
import type { CargoLease } from '@/api/cargo/CargoRequest';
import type { CargoListener } from '@/api/cargo/streamCargo';
import { runExample } from '@/api/practice/runExample';
import type { System } from '@/api/System';
import { INITIAL_PTY_SIZE } from '@/api/terminal/PtyScreen';
import { describeError } from '@/lib/errors';
import type { RunOutput } from '@/lib/output/OutputBuffer';
import { createFailureEvent } from '@/lib/output/outputEvent';
import type { Example, ExampleResult } from '@/lib/practice/Example';
import { createTaskGroup } from '@/lib/TaskGroup';

import type { BuildsStore } from '../builds/BuildsState';
import type { ProjectsStore } from '../projects/ProjectsState';
import { requestCrateProject } from './requestCrateProject';

/** More runs than fit on one screen. The limit exists because each keeps its output in memory. */
const MAX_RUN_COUNT = 10;

export interface ExampleRun {
  example: Example;
  /** Null while it is active. `error` is a failure of the app or the tools, not of the code. */
  result: ExampleResult | 'stopped' | 'error' | null;
  /** What an active run does, such as "Compiling". */
  stepLabel: string;
  output: RunOutput | null;
  input: ProgramInput | null;
}

interface ExamplesState {
  /** The latest run of each example, oldest first. */
  runs: readonly ExampleRun[];
  /** Stops the previous example first. Resolves when the run has ended, and never rejects. */
  startExample: (example: Example) => Promise<void>;
  stopExample: () => Promise<void>;
  dispose: () => Promise<void>;
}

export type ExamplesStore = StoreApi<ExamplesState>;

export function selectExampleRun(state: ExamplesState, example: Example): ExampleRun | undefined {
  return state.runs.find((run) => isEqual(run.example, example));
}

/** Runs the listings of books and API pages, one at a time and outside of any project. */
export function createExamplesStore(dependencies: {
  system: System;
  projects: ProjectsStore;
  builds: BuildsStore;
}): ExamplesStore {
  const { system } = dependencies;
  const tasks = createTaskGroup();
  const stopExample = (): Promise<void> => tasks.cancelTasks();

  function addRun(example: Example): void {
    const otherRuns = store.getState().runs.filter((run) => !isEqual(run.example, example));
    const run = { example, result: null, stepLabel: 'Compiling', output: null, input: null };
    store.setState({ runs: [...otherRuns, run].slice(-MAX_RUN_COUNT) });
  }

  function updateActiveRun(changes: Partial<ExampleRun>): void {
    store.setState(({ runs }) => ({
      runs: runs.map((run) => (run.result === null ? { ...run, ...changes } : run)),
    }));
  }

  function createClosableInput(input: ProgramInput): ProgramInput {
    return { ...input, endInput: flow(input.endInput, () => updateActiveRun({ input: null })) };
  }

  function createListener({ showEvent }: OutputPublisher, lease: CargoLease): CargoListener {
    return {
      display: {
        getSize: () => INITIAL_PTY_SIZE,
        onResize: () => noop,
        showScreen: () => updateActiveRun({ stepLabel: 'Running. Edit it to see its screen' }),
      },
      onEvent: showEvent,
      onProgramStart(input) {
        lease.release();
        updateActiveRun({ stepLabel: 'Running', input: input ? createClosableInput(input) : null });
      },
    };
  }

  async function executeExample(
    example: Example,
    publisher: OutputPublisher,
    abortSignal: AbortSignal,
  ): Promise<ExampleResult> {
    const projectDirectory = await requestCrateProject(dependencies, example);
    const lease = await system.cargoScheduler.acquireLease({
      projectId: null,
      priority: 'user',
      cause: 'an example',
      abortSignal,
      onWait: (cause) => updateActiveRun({ stepLabel: `Waiting for ${cause}` }),
    });
    updateActiveRun({ stepLabel: 'Compiling' });
    const listener = createListener(publisher, lease);
    const request = { example, projectDirectory, jobCount: lease.jobCount, abortSignal, listener };
    return runExample(system, request).finally(lease.release);
  }

  async function recordRun(example: Example, abortSignal: AbortSignal): Promise<void> {
    addRun(example);
    const publisher = createOutputPublisher();
    publisher.watchOutput((output) => updateActiveRun({ output }));
    const releaseTask = system.foregroundTasks.acquireTask({
      label: 'Running an example',
      canIdle: true,
      onStopRequest: () => void stopExample(),
    });
    const result = await executeExample(example, publisher, abortSignal).catch((error: unknown) => {
      if (!abortSignal.aborted) publisher.showEvent(createFailureEvent(describeError(error)));
      return 'error' as const;
    });
    releaseTask();
    publisher.publishOutput();
    updateActiveRun({ result: abortSignal.aborted ? 'stopped' : result, input: null });
  }

  const store = createStore<ExamplesState>()(() => ({
    runs: [],
    startExample(example) {
      const previousRunsEnded = stopExample();
      return tasks.runTask(null, async (abortSignal) => {
        await previousRunsEnded;
        if (!abortSignal.aborted) await recordRun(example, abortSignal);
      });
    },
    stopExample,
    dispose: stopExample,
  }));
  return store;
}
