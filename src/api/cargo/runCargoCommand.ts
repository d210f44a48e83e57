import { UserError } from '@/lib/errors';
import { describeProcessExit } from '@/lib/processExit';

import type { Command, ProcessRunner } from '../process/ProcessRunner';

export type CargoOptions = Pick<Command, 'cwd' | 'env' | 'abortSignal'>;

/** Its message is cargo's own, which can span many lines, followed by the exit code. */
export class CargoCommandError extends UserError {}

/** Resolves to the output of a short cargo command, or rejects with a `CargoCommandError`. */
export async function captureCargoOutput(
  processRunner: ProcessRunner,
  args: readonly string[],
  options: CargoOptions,
): Promise<{ stdout: string; stderr: string }> {
  const { exitCode, stdout, stderr } = await processRunner.runCommand({
    ...options,
    program: 'cargo',
    args,
    env: { ...options.env, CARGO_TERM_COLOR: 'never' },
  });
  if (exitCode === 0) return { stdout, stderr };
  const errorMessage = /^error: (.*)/ms.exec(stderr)?.[1] ?? stderr;
  throw new CargoCommandError(
    `${errorMessage.trim()}\n${describeProcessExit('cargo', exitCode)}`.trim(),
  );
}

/** Like `captureCargoOutput`, for stdout alone. */
export async function runCargoCommand(
  processRunner: ProcessRunner,
  args: readonly string[],
  options: CargoOptions,
): Promise<string> {
  return (await captureCargoOutput(processRunner, args, options)).stdout;
}
