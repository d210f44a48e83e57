import { z } from 'zod';

import { normalizePath } from '@/lib/paths';

import type { DebugThread, SourceLine, StackFrame } from './DebugSession';
import type { GdbConnection } from './GdbConnection';

/** Unbounded recursion leaves about 100,000 frames, which gdb takes minutes to unwind. */
const MAX_FRAME_COUNT = 200;

const frameSchema = z.object({
  level: z.coerce.number().default(0),
  func: z.string().default('??'),
  fullname: z.string().optional(),
  line: z.coerce.number().optional(),
  arch: z.string().optional(),
});
const stackSchema = z.object({ stack: z.array(frameSchema) });
const depthSchema = z.object({ depth: z.coerce.number() });
const threadsSchema = z.object({
  threads: z.array(z.object({ id: z.coerce.number(), name: z.string().default('') })),
});

/** A `*stopped` record. It has no frame when the program has ended. */
export const gdbStopSchema = z.object({
  reason: z.string().optional(),
  frame: frameSchema.optional(),
  bkptno: z.string().optional(),
  'thread-id': z.coerce.number().default(0),
  'signal-name': z.string().optional(),
  'signal-meaning': z.string().default(''),
});

export type GdbStop = z.infer<typeof gdbStopSchema>;

export function getLocationArgs({ path, lineNumber }: SourceLine): string[] {
  return ['--source', path, '--line', String(lineNumber)];
}

export function convertFrame(
  { level, func, fullname, line }: z.infer<typeof frameSchema>,
  projectDirectory: string,
): StackFrame {
  const source = fullname && line ? { path: normalizePath(fullname), lineNumber: line } : null;
  const isProjectCode = source?.path.startsWith(`${projectDirectory}/`) ?? false;
  return { index: level, functionName: func, source, isProjectCode };
}

export async function listFrames(
  gdb: GdbConnection,
  threadId: number,
  projectDirectory: string,
): Promise<StackFrame[]> {
  const args = ['--thread', String(threadId), '0', String(MAX_FRAME_COUNT - 1)];
  const { results } = await gdb.sendCommand('-stack-list-frames', args);
  return stackSchema.parse(results).stack.map((frame) => convertFrame(frame, projectDirectory));
}

/** Cheaper than `listFrames`, since gdb looks up no names or lines. */
export async function countFrames(gdb: GdbConnection, threadId: number): Promise<number> {
  const args = ['--thread', String(threadId), String(MAX_FRAME_COUNT)];
  return depthSchema.parse((await gdb.sendCommand('-stack-info-depth', args)).results).depth;
}

export async function listThreads(gdb: GdbConnection): Promise<DebugThread[]> {
  return threadsSchema.parse((await gdb.sendCommand('-thread-info')).results).threads;
}
