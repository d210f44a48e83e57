import { isEqual, noop } from 'es-toolkit';

import type { DebugContext } from '@/api/build/debugJob';
import type {
  BreakpointRequest,
  BreakpointResolution,
  SourceLine,
} from '@/api/debugger/DebugSession';
import type { VariableStateCache } from '@/api/values/VariableStateCache';
import type { LineMap } from '@/lib/debugger/LineMap';
import { createSerialQueue } from '@/lib/serialQueue';
import type { ValueReader } from '@/lib/values/DebugVariable';

import { type BreakpointsStore, selectBreakpoints } from './breakpointsStore';

interface SessionDependencies {
  lineMap: LineMap;
  reader: ValueReader;
  states: VariableStateCache;
}

/** Sends the project's breakpoints to gdb until the run ends, and stores their resolved lines. */
export async function synchronizeBreakpoints(
  { session, build, disposables }: DebugContext,
  breakpoints: BreakpointsStore,
  { lineMap, reader, states }: SessionDependencies,
): Promise<void> {
  const { setResolvedLines } = breakpoints.getState();
  const resolutions = new Map<string, BreakpointResolution>();
  const enqueueLog = createSerialQueue();
  let requests = listRequests();
  let hasStopped = false;

  function listRequests(): BreakpointRequest[] {
    return selectBreakpoints(breakpoints.getState(), build.project.id).map(
      ({ line, ...breakpoint }) => {
        const path = `${build.projectDirectory}/${breakpoint.path}`;
        return { ...breakpoint, path, lineNumber: lineMap.getBuiltLine(path, line) };
      },
    );
  }

  function getResolvedLine({ id, path }: BreakpointRequest): number | null | undefined {
    const resolution = resolutions.get(id);
    if (resolution === undefined) return undefined;
    // Every breakpoint is pending until the program has been loaded.
    if (resolution.status === 'pending') return hasStopped ? null : undefined;
    if (resolution.status === 'invalidCondition') return null;
    return lineMap.getEditedLine(path, resolution.lineNumber);
  }

  function showResolutions(): void {
    setResolvedLines(
      Object.fromEntries(requests.map((request) => [request.id, getResolvedLine(request)])),
    );
  }

  function recordResolution(id: string, resolution: BreakpointResolution): void {
    if (resolution.status === 'invalidCondition' && !isEqual(resolution, resolutions.get(id))) {
      build.writeOutput(
        `The breakpoint on line ${resolution.lineNumber} is off: its condition is not valid there.\n`,
      );
    }
    resolutions.set(id, resolution);
  }

  /** The program does not wait at a log message, so the ownership analysis has to precede it. */
  async function analyzeLogLines(): Promise<void> {
    const logRequests = requests.filter(({ logMessage }) => logMessage?.includes('{'));
    await Promise.all(
      logRequests.map(({ path, lineNumber }) => states.analyzeLines(path, [lineNumber])),
    );
  }

  function writeLogMessage(source: SourceLine, text: string): void {
    void enqueueLog(async () =>
      build.writeOutput(`${await reader.formatLogMessage(source, text)}\n`),
    );
  }

  function updateRequests(): void {
    const oldRequests = requests;
    requests = listRequests();
    // This fails only when gdb has ended, which the run reports.
    if (!isEqual(requests, oldRequests)) session.setBreakpoints(requests).catch(noop);
    void analyzeLogLines();
    showResolutions();
  }

  disposables.add(
    () => setResolvedLines({}),
    session.onEvent((event) => {
      if (event.type === 'log') writeLogMessage(event.source, event.text);
      if (event.type === 'breakpoint') recordResolution(event.breakpointId, event.resolution);
      hasStopped ||= event.type === 'stopped';
      if (event.type === 'breakpoint' || event.type === 'stopped') showResolutions();
    }),
    breakpoints.subscribe((state, previousState) => {
      if (state.breakpointsByProject === previousState.breakpointsByProject) return;
      // An edit reaches `lineMap` after it has moved the breakpoints.
      void Promise.resolve().then(updateRequests);
    }),
  );
  await Promise.all([session.setBreakpoints(requests), analyzeLogLines()]);
}
