import { z } from 'zod';

export const buildRunSchema = z.object({
  id: z.string().min(1),
  projectId: z.string().min(1),
  command: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().optional(),
  exitCode: z.int().optional(),
  state: z.enum(['queued', 'running', 'succeeded', 'failed', 'cancelled']),
  /** True once the build has succeeded and its program, tests or preview have started. */
  hasProgramStarted: z.boolean().optional(),
  /** Relative to the data directory. */
  logPath: z.string().min(1),
});

export type BuildRun = z.infer<typeof buildRunSchema>;
export type BuildRunState = BuildRun['state'];

export function isRunActive(run: BuildRun): boolean {
  return run.state === 'queued' || run.state === 'running';
}
