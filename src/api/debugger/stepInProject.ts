import { isEqual, noop } from 'es-toolkit';

import type { StopEvent } from './DebugSession';
import type { EntryBreakpoints } from './EntryBreakpoints';
import type { GdbConnection } from './GdbConnection';
import { convertFrame, countFrames, type GdbStop, gdbStopSchema, listFrames } from './stackFrames';

/** gdb gives no reason after it has finished an inlined function. */
const STEP_END_REASONS = ['end-stepping-range', 'function-finished', undefined];

export type StepKind = 'over' | 'into' | 'out';

interface StepContext {
  gdb: GdbConnection;
  entryBreakpoints: EntryBreakpoints;
  projectDirectory: string;
}

/**
 * Steps `threadId` until it is in the project's code again, or the program stops for another
 * reason.
 */
export async function stepInProject(
  { gdb, entryBreakpoints, projectDirectory }: StepContext,
  kind: StepKind,
  threadId: number,
  lastStop: StopEvent,
): Promise<GdbStop> {
  // Not awaited here, to save a round trip. If gdb has exited, the step command fails too.
  const originFrameCount = countFrames(gdb, threadId);
  originFrameCount.catch(noop);
  const candidates =
    lastStop.threadId === threadId
      ? [lastStop.frame]
      : await listFrames(gdb, threadId, projectDirectory);
  const origin = candidates.find((frame) => frame.isProjectCode);

  async function resumeThread(operation: string, frameIndex = 0): Promise<GdbStop> {
    const args = ['--thread', String(threadId), '--frame', String(frameIndex)];
    return gdbStopSchema.parse(await gdb.runUntilStop(operation, args));
  }

  /**
   * Runs until the nearest caller of frame `frameIndex` that is in the project, if there is one.
   */
  async function returnToProject(frameIndex: number): Promise<GdbStop> {
    const frames = await listFrames(gdb, threadId, projectDirectory);
    const caller = frames.slice(frameIndex + 1).find((frame) => frame.isProjectCode);
    return caller ? resumeThread('-exec-finish', caller.index - 1) : resumeThread('-exec-continue');
  }

  function hasSteppedIntoLibrary({ reason, frame }: GdbStop): boolean {
    if (frame === undefined || !STEP_END_REASONS.includes(reason)) return false;
    return !convertFrame(frame, projectDirectory).isProjectCode;
  }

  /** rustc splits a line into several ranges, and a step or a breakpoint can stop at each. */
  async function isOnOriginLine(stop: GdbStop): Promise<boolean> {
    if (stop.frame === undefined || stop['signal-name'] !== undefined) return false;
    const { source } = convertFrame(stop.frame, projectDirectory);
    if (stop['thread-id'] !== threadId || !isEqual(source, origin?.source)) return false;
    return (await countFrames(gdb, threadId)) === (await originFrameCount) - (origin?.index ?? 0);
  }

  async function stepRange(): Promise<GdbStop> {
    const stop = await resumeThread(kind === 'into' ? '-exec-step' : '-exec-next');
    if (!hasSteppedIntoLibrary(stop)) return stop;
    await entryBreakpoints.enableForThread(threadId, origin?.source?.path);
    return returnToProject(0);
  }

  if (kind === 'out') return returnToProject(origin?.index ?? 0);
  try {
    if (kind === 'into' || origin === undefined) {
      await entryBreakpoints.enableForThread(threadId, origin?.source?.path);
    }
    let stop = await (origin?.index === 0 ? stepRange() : returnToProject(0));
    while (await isOnOriginLine(stop)) stop = await stepRange();
    return stop;
  } finally {
    await entryBreakpoints.disableAll();
  }
}
