import { UserError } from '@/lib/errors';

import type { ProcessRunner } from '../process/ProcessRunner';

/** ripgrep exits with 0 for a match and 1 for none. With this code it can still have output. */
export const RIPGREP_ERROR_EXIT_CODE = 2;

/** Selects dotfiles too, but no build output and nothing that `.gitignore` names. */
export const PROJECT_FILE_ARGS = [
  '--no-config',
  '--hidden',
  '--no-require-git',
  '--no-ignore-parent',
  '--glob=!.git',
  '--glob=!/target/',
];

/** Resolves to sorted paths, relative to `projectDirectory`. */
export async function listProjectFiles(
  processRunner: ProcessRunner,
  projectDirectory: string,
): Promise<string[]> {
  const { exitCode, stdout, stderr } = await processRunner.runCommand({
    program: 'rg',
    args: [...PROJECT_FILE_ARGS, '--files', '--null'],
    cwd: projectDirectory,
  });
  if (exitCode >= RIPGREP_ERROR_EXIT_CODE && stdout === '') {
    throw new UserError(stderr.trim() || `rg exited with code ${exitCode}`);
  }
  return stdout.split('\0').slice(0, -1).sort();
}
