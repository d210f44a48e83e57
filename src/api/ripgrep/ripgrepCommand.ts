import { UserError } from '@/lib/errors';
import { describeProcessExit } from '@/lib/processExit';

import type { ProcessRunner } from '../process/ProcessRunner';

/** ripgrep exits with 0 for a match and 1 for none. With this code it can still have output. */
const RIPGREP_ERROR_EXIT_CODE = 2;

/** Selects hidden files too, but no file that `.gitignore` matches. */
export const PROJECT_FILE_ARGS = [
  '--no-config',
  '--hidden',
  '--no-require-git',
  '--no-ignore-parent',
  '--glob=!.git',
];

/** With `--no-messages`, an unreadable path gives the error code alone. The other results are valid. */
export function hasRipgrepFailed(exitCode: number, stderr: string): boolean {
  return exitCode === RIPGREP_ERROR_EXIT_CODE ? stderr !== '' : exitCode > RIPGREP_ERROR_EXIT_CODE;
}

export function createRipgrepError(exitCode: number, stderr: string): UserError {
  return new UserError(describeProcessExit('rg', exitCode, stderr));
}

/** Resolves to the sorted paths that `filterArgs` select, relative to `cwd`. */
export async function listFiles(
  processRunner: ProcessRunner,
  cwd: string,
  filterArgs: readonly string[],
): Promise<string[]> {
  const { exitCode, stdout, stderr } = await processRunner.runCommand({
    program: 'rg',
    args: [...PROJECT_FILE_ARGS, ...filterArgs, '--no-messages', '--files', '--null'],
    cwd,
  });
  if (hasRipgrepFailed(exitCode, stderr)) throw createRipgrepError(exitCode, stderr);
  return stdout.split('\0').slice(0, -1).sort();
}
