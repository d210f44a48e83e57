import { UserError } from '@/lib/errors';

import type { Command, ProcessRunner } from '../process/ProcessRunner';

export type CargoOptions = Pick<Command, 'cwd' | 'env' | 'abortSignal'>;

/** Its message is cargo's own, which can span many lines. */
export class CargoCommandError extends UserError {}

/** Resolves to the stdout of a short cargo command, or rejects with a `CargoCommandError`. */
export async function runCargoCommand(
  processRunner: ProcessRunner,
  args: readonly string[],
  options: CargoOptions,
): Promise<string> {
  const { exitCode, stdout, stderr } = await processRunner.runCommand({
    ...options,
    program: 'cargo',
    args,
    env: { ...options.env, CARGO_TERM_COLOR: 'never' },
  });
  if (exitCode === 0) return stdout;
  const errorMessage = /^error: (.*)/ms.exec(stderr)?.[1]?.trim();
  throw new CargoCommandError(
    errorMessage ?? `Cargo stopped with exit code ${exitCode}. ${stderr}`.trim(),
  );
}
