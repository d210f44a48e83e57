import { groupBy, noop, throttle, uniq } from 'es-toolkit';

import type { DisposableStore } from '@/lib/DisposableStore';
import type { SourceCode } from '@/lib/ownership/SourceCode';
import type { TracedFunction } from '@/lib/trace/listFunctions';
import type { RecordingListeners, TraceRecording } from '@/lib/trace/TraceRecording';
import type { FileAnalysis } from '@/lib/values/verifyVariables';

import type { DebugContext } from '../build/debugJob';
import { listProjectPaths } from '../ripgrep/listProjectPaths';
import type { System } from '../System';
import { createVariableStateCache } from '../values/VariableStateCache';
import { recordTrace } from './recordTrace';

/** Throttles updates of the step count, which changes faster than the screen needs. */
const UPDATE_INTERVAL_MS = 250;

interface ProjectTraceOptions extends RecordingListeners {
  tracedFunction: TracedFunction | undefined;
  /** Receives the ownership analysis, which starts when recording ends and so outlives the run. */
  disposables: DisposableStore;
  onAnalysis: (path: string, analysis: FileAnalysis) => void;
  onError: (error: unknown) => void;
}

/** Records the project's program, and then analyzes the ownership in the functions that ran. */
export async function traceProject(
  system: System,
  { session, project }: DebugContext,
  options: ProjectTraceOptions,
): Promise<void> {
  const { tracedFunction, disposables, onEnd, onAnalysis, onError } = options;
  const states = createVariableStateCache({ system, project, onChange: noop });
  const reportProgress = throttle(options.onProgress, UPDATE_INTERVAL_MS);
  disposables.add(states, reportProgress.cancel);

  async function finishTrace(recording: TraceRecording): Promise<void> {
    reportProgress.cancel();
    const stepsByPath = groupBy(recording.steps, ({ path }) => path);
    for (const path of Object.keys(stepsByPath)) {
      onAnalysis(path, { ...(await states.readAnalysis(path)), isPending: true });
    }
    onEnd(recording);
    for (const [path, steps] of Object.entries(stepsByPath)) {
      await states.analyzeLines(path, uniq(steps.map(({ lineNumber }) => lineNumber)));
      onAnalysis(path, await states.readAnalysis(path));
    }
  }

  const relativePaths = await listProjectPaths(system, project.projectDirectory);
  const sources: SourceCode[] = [];
  for (const path of relativePaths.filter((candidate) => candidate.endsWith('.rs'))) {
    const { source } = await states.readAnalysis(`${project.projectDirectory}/${path}`);
    if (source !== null) sources.push(source);
  }
  await recordTrace(session, {
    sources,
    tracedFunction,
    onProgress: reportProgress,
    onEnd: (recording) => void finishTrace(recording),
    onError,
  });
}
