import { UserError } from '@/lib/errors';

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

export function createRipgrepError(exitCode: number, stderr: string): UserError {
  return new UserError(stderr.trim() || `rg exited with code ${exitCode}`);
}
