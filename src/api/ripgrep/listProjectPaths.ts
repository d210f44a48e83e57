import type { ProcessRunner } from '../process/ProcessRunner';
import { createRipgrepError, PROJECT_FILE_ARGS, RIPGREP_ERROR_EXIT_CODE } from './ripgrepCommand';

/** Resolves to sorted paths, relative to `projectDirectory`. */
export async function listProjectPaths(
  processRunner: ProcessRunner,
  projectDirectory: string,
): Promise<string[]> {
  const { exitCode, stdout, stderr } = await processRunner.runCommand({
    program: 'rg',
    args: [...PROJECT_FILE_ARGS, '--files', '--null'],
    cwd: projectDirectory,
  });
  if (exitCode >= RIPGREP_ERROR_EXIT_CODE && stdout === '') {
    throw createRipgrepError(exitCode, stderr);
  }
  return stdout.split('\0').slice(0, -1).sort();
}
