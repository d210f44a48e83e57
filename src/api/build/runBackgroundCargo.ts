import type { CargoLease } from '../cargo/CargoRequest';
import type { Command, ProcessRunner } from '../process/ProcessRunner';

/** Runs a build with no network and no output, and stops it after `timeoutMs`. */
export async function runBackgroundCargo(
  processRunner: ProcessRunner,
  command: Pick<Command, 'args' | 'cwd' | 'env'>,
  { jobCount, abortSignal }: CargoLease,
  timeoutMs: number,
): Promise<{ hasTimedOut: boolean }> {
  const child = await processRunner.startProcess({
    ...command,
    program: 'cargo',
    args: [...command.args, '--offline', '--message-format=short'],
    env: { ...command.env, CARGO_BUILD_JOBS: String(jobCount) },
    abortSignal,
  });
  let hasTimedOut = false;
  const timer = setTimeout(() => {
    hasTimedOut = true;
    child.stopProcess();
  }, timeoutMs);
  await child.exitCode;
  clearTimeout(timer);
  return { hasTimedOut };
}
