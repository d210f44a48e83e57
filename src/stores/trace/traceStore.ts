import { clamp } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BuildJob } from '@/api/build/BuildJob';
import { createDebugJob, type DebugContext, type DebugTarget } from '@/api/build/debugJob';
import type { System } from '@/api/System';
import { traceProject } from '@/api/trace/traceProject';
import { createDisposableStore } from '@/lib/DisposableStore';
import { isRunActive } from '@/lib/model/buildRun';
import type { TracedFunction } from '@/lib/trace/listFunctions';
import { type AnalyzedSteps, listStepVariables } from '@/lib/trace/stepVariables';
import type { TraceRecording } from '@/lib/trace/TraceRecording';

import type { BuildsStore } from '../builds/BuildsState';
import type { ExecutionPointStore } from '../debugger/executionPointStore';
import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';

export interface Trace {
  /** Identifies the run. */
  job: BuildJob;
  stepCount: number;
  /** Null until recording has ended. */
  recording: TraceRecording | null;
  analysesByPath: AnalyzedSteps['analysesByPath'];
  stepIndex: number;
  /** False while the panel shows the run's own output and input. */
  isVisible: boolean;
  /** True once the code is edited, when the recorded line numbers no longer apply. */
  isOutdated: boolean;
}

interface TraceState {
  trace: Trace | null;
  createJob: (target: DebugTarget, tracedFunction?: TracedFunction) => BuildJob;
  selectStep: (stepIndex: number) => void;
  setVisible: (isVisible: boolean) => void;
  /** Stops the trace's run and discards the recording. Resolves when their processes have exited. */
  closeTrace: () => Promise<void>;
}

export type TraceStore = StoreApi<TraceState>;

interface TraceDependencies {
  system: System;
  feedback: FeedbackStore;
  openFiles: OpenFilesStore;
  builds: BuildsStore;
  executionPoint: ExecutionPointStore;
}

const EMPTY_TRACE = {
  stepCount: 0,
  recording: null,
  analysesByPath: {},
  stepIndex: 0,
  isVisible: false,
  isOutdated: false,
};

/** The recording of the latest run, if that was a Trace, and the step that is shown. */
export function createTraceStore({
  system,
  feedback,
  openFiles,
  builds,
  executionPoint,
}: TraceDependencies): TraceStore {
  const { showPoint } = executionPoint.getState();
  let latestJob: BuildJob | null = null;
  let disposables = createDisposableStore();

  function showStep({ recording, analysesByPath, stepIndex }: Trace): void {
    const step = recording?.steps[stepIndex];
    if (recording === null || step === undefined) return;
    const variables = listStepVariables({ steps: recording.steps, analysesByPath }, stepIndex);
    const values = variables
      .filter(({ state }) => state !== 'unverified')
      .map(({ name, summary, isChanged }) => ({ name, text: summary, isChanged }));
    showPoint({ path: step.path, line: step.lineNumber, values });
  }

  function updateTrace(changes: Partial<Trace>): void {
    const oldTrace = store.getState().trace;
    if (oldTrace === null) return;
    const trace = { ...oldTrace, ...changes };
    store.setState({ trace });
    if (trace.isVisible && !trace.isOutdated) showStep(trace);
    else if (oldTrace.isVisible) showPoint(null);
  }

  function discardTrace(): Promise<void> {
    updateTrace({ isVisible: false });
    store.setState({ trace: null });
    return disposables.disposeAsync();
  }

  async function startTrace(
    job: BuildJob,
    context: DebugContext,
    tracedFunction?: TracedFunction,
  ): Promise<void> {
    await discardTrace();
    disposables = createDisposableStore();
    store.setState({ trace: { ...EMPTY_TRACE, job } });
    function updateOwnTrace(changes: Partial<Trace>): void {
      if (store.getState().trace?.job === job) updateTrace(changes);
    }

    disposables.add(
      openFiles.getState().onFileEvent(({ type, file }) => {
        if (type === 'changed' && file.path.endsWith('.rs')) updateOwnTrace({ isOutdated: true });
      }),
    );
    await traceProject(system, context, {
      tracedFunction,
      disposables,
      onProgress: (stepCount) => updateOwnTrace({ stepCount }),
      onEnd(recording) {
        const stepCount = recording.steps.length;
        const hasFailed = recording.endReason === 'panic' || recording.endReason === 'signal';
        updateOwnTrace({
          recording,
          stepCount,
          stepIndex: hasFailed ? stepCount - 1 : 0,
          isVisible: stepCount > 0,
        });
      },
      onAnalysis: (path, analysis) =>
        updateOwnTrace({
          analysesByPath: { ...store.getState().trace?.analysesByPath, [path]: analysis },
        }),
      onError: (error) => feedback.getState().reportError('Cannot trace the program', error),
    });
  }

  const store = createStore<TraceState>()((_set, get) => ({
    trace: null,
    createJob(target, tracedFunction) {
      const job: BuildJob = createDebugJob(system, target, (context) =>
        startTrace(job, context, tracedFunction),
      );
      latestJob = job;
      return job;
    },
    selectStep: (stepIndex) =>
      updateTrace({ stepIndex: clamp(stepIndex, 0, (get().trace?.stepCount ?? 1) - 1) }),
    setVisible: (isVisible) => updateTrace({ isVisible }),
    async closeTrace() {
      const { runs, findJob, stopRun } = builds.getState();
      const run = Object.values(runs).find(
        (candidate) => isRunActive(candidate) && findJob(candidate.id) === latestJob,
      );
      await Promise.all([discardTrace(), run && stopRun(run.id)]);
    },
  }));

  builds.subscribe(({ runs }, previousState) => {
    const hasNewRun =
      runs !== previousState.runs &&
      Object.keys(runs).some((runId) => !(runId in previousState.runs));
    if (hasNewRun) void discardTrace();
  });
  return store;
}
