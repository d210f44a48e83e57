import { debounce, union, without } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BuildJob } from '@/api/build/BuildJob';
import { createDebugJob, type DebugContext, type DebugTarget } from '@/api/build/debugJob';
import type { DebugSession } from '@/api/debugger/DebugSession';
import {
  createPauseInspector,
  type Pause,
  type PauseInspector,
} from '@/api/debugger/PauseInspector';
import type { System } from '@/api/System';
import { createValueReader } from '@/api/values/createValueReader';
import { createVariableStateCache } from '@/api/values/VariableStateCache';
import { listInlineValues } from '@/lib/debugger/inlineValues';
import { createLineMap, type LineMap } from '@/lib/debugger/LineMap';
import { isRunActive } from '@/lib/model/buildRun';

import type { BuildsStore } from '../builds/BuildsState';
import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import type { ProjectsStore } from '../projects/ProjectsState';
import type { BreakpointsStore } from './breakpointsStore';
import type { ExecutionPointStore } from './executionPointStore';
import { synchronizeBreakpoints } from './synchronizeBreakpoints';

/** A pause stays on screen this long after the program resumes, so that a step does not flicker. */
const RESUME_DELAY_MS = 400;

interface ActiveSession {
  runId: string;
  session: DebugSession;
  inspector: PauseInspector;
  lineMap: LineMap;
}

interface DebuggerState {
  active: ActiveSession | null;
  /** Null while the program runs. */
  pause: Pause | null;
  /** True once a Rust file differs from the one that was built. */
  isOutdated: boolean;
  /** Kept across sessions, and cleared when another project opens. */
  watchExpressions: readonly string[];
  createJob: (target: DebugTarget) => BuildJob;
  addWatch: (expression: string) => void;
  removeWatch: (expression: string) => void;
}

export type DebuggerStore = StoreApi<DebuggerState>;

interface DebuggerDependencies {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  builds: BuildsStore;
  breakpoints: BreakpointsStore;
  executionPoint: ExecutionPointStore;
}

/** The one debug session, which belongs to the open project. */
export function createDebuggerStore(dependencies: DebuggerDependencies): DebuggerStore {
  const { system, feedback, projects, openFiles, builds, breakpoints } = dependencies;
  const { showPoint } = dependencies.executionPoint.getState();
  const debugJobs = new WeakSet<BuildJob>();

  function listActiveRunIds(isMatch: (job: BuildJob) => boolean): string[] {
    const { runs, findJob } = builds.getState();
    return Object.values(runs).flatMap((run) => {
      const job = findJob(run.id);
      return isRunActive(run) && job !== undefined && isMatch(job) ? [run.id] : [];
    });
  }

  function trackEdits({ project, disposables }: DebugContext): LineMap {
    const lineMap = createLineMap();
    disposables.add(
      openFiles.getState().onFileEvent((event) => {
        const { projectId, path } = event.file;
        if (event.type !== 'changed' || projectId !== project.projectId) return;
        if (!path.endsWith('.rs')) return;
        lineMap.recordEdit(path, event.transaction);
        if (!store.getState().isOutdated) store.setState({ isOutdated: true });
      }),
    );
    return lineMap;
  }

  function showPause({ build }: DebugContext, lineMap: LineMap, pause: Pause | null): void {
    store.setState({ pause });
    build.reportPause(pause !== null);
    const source = pause?.frame.isProjectCode ? pause.frame.source : null;
    if (pause === null || source === null) {
      showPoint(null);
      return;
    }
    const line = lineMap.getEditedLine(source.path, source.lineNumber);
    showPoint({ path: source.path, line, values: listInlineValues(pause.variables) });
  }

  async function attachSession(context: DebugContext, runId: string): Promise<void> {
    const { session, project, disposables } = context;
    const lineMap = trackEdits(context);
    const states = createVariableStateCache({
      system,
      project,
      onChange: () => inspector.refreshValues(),
    });
    const reader = await createValueReader(session, states);
    const inspector = createPauseInspector({
      reader,
      getWatchExpressions: () => store.getState().watchExpressions,
      onPause: (pause) => showPause(context, lineMap, pause),
      onError: (error) => feedback.getState().reportError('Cannot read the variables', error),
    });
    const hidePause = debounce(() => showPause(context, lineMap, null), RESUME_DELAY_MS);
    const unsubscribe = session.onEvent((event) => {
      if (event.type === 'stopped') {
        hidePause.cancel();
        inspector.setStop(event);
      } else if (event.type === 'running' || event.type === 'exited') {
        hidePause();
        inspector.setStop(null);
      }
    });
    context.build.abortSignal.addEventListener('abort', () => inspector.setStop(null));
    disposables.add(states.dispose, unsubscribe, hidePause.cancel, () => {
      inspector.setStop(null);
      showPoint(null);
      store.setState({ active: null, pause: null, isOutdated: false });
    });
    store.setState({ active: { runId, session, inspector, lineMap } });
    await synchronizeBreakpoints(context, breakpoints, { lineMap, reader, states });
  }

  function setWatchExpressions(watchExpressions: readonly string[]): void {
    store.setState({ watchExpressions });
    store.getState().active?.inspector.refreshValues();
  }

  const store: DebuggerStore = createStore<DebuggerState>()((_set, get) => ({
    active: null,
    pause: null,
    isOutdated: false,
    watchExpressions: [],
    createJob(target) {
      const job: BuildJob = createDebugJob(system, target, (context) => {
        const [runId = ''] = listActiveRunIds((candidate) => candidate === job);
        return attachSession(context, runId);
      });
      debugJobs.add(job);
      return job;
    },
    addWatch: (expression) => setWatchExpressions(union(get().watchExpressions, [expression])),
    removeWatch: (expression) => setWatchExpressions(without(get().watchExpressions, expression)),
  }));

  projects.subscribe(({ activeProjectId }, previousState) => {
    if (activeProjectId === previousState.activeProjectId) return;
    for (const runId of listActiveRunIds((job) => debugJobs.has(job))) {
      void builds.getState().stopRun(runId);
    }
    store.setState({ watchExpressions: [] });
  });
  return store;
}
