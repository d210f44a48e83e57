import { isEqual, noop } from 'es-toolkit';

import type { DebugContext } from '@/api/build/debugJob';
import type { BreakpointRequest, BreakpointResolution } from '@/api/debugger/DebugSession';
import type { LineMap } from '@/lib/debugger/LineMap';

import { type BreakpointsStore, selectBreakpoints } from './breakpointsStore';

/** Gives gdb the project's breakpoints until the run ends, and shows where it has put them. */
export async function synchronizeBreakpoints(
  { session, build, disposables }: DebugContext,
  breakpoints: BreakpointsStore,
  lineMap: LineMap,
): Promise<void> {
  const { setResolvedLines } = breakpoints.getState();
  const resolutions = new Map<string, BreakpointResolution>();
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

  function updateRequests(): void {
    const oldRequests = requests;
    requests = listRequests();
    // This fails only when gdb has ended, which the run reports.
    if (!isEqual(requests, oldRequests)) session.setBreakpoints(requests).catch(noop);
    showResolutions();
  }

  disposables.add(
    () => setResolvedLines({}),
    session.onEvent((event) => {
      if (event.type === 'log') build.writeOutput(`${event.text}\n`);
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
  await session.setBreakpoints(requests);
}
