import { type GitIdentity, identitySchema } from '@/lib/validation/git';

import { createCommandFailure } from '../process/commandFailure';
import type { Repository, RepositorySystem } from './Repository';

/** Whether git can commit, with the global identity or the repository's own. */
export async function hasIdentity({ runGit }: Repository): Promise<boolean> {
  const options = { allowsExitCodeOne: true };
  const name = await runGit(['config', '--get', 'user.name'], options);
  if (!identitySchema.shape.name.safeParse(name).success) return false;
  return (await runGit(['config', '--get', 'user.email'], options)).trim() !== '';
}

/** Every project and the terminal share git's global configuration, which needs no repository. */
async function runGlobalConfig(
  { processRunner, directories }: RepositorySystem,
  args: readonly string[],
): Promise<string> {
  const { exitCode, stdout, stderr } = await processRunner.runCommand({
    program: 'git',
    args: ['config', '--global', ...args],
    cwd: directories.data,
  });
  if (exitCode !== 0)
    throw createCommandFailure('Git cannot use its settings:', {
      program: 'git',
      exitCode,
      output: stderr,
    });
  return stdout.trim();
}

/** An unset name or email is an empty string. */
export async function readIdentity(system: RepositorySystem): Promise<GitIdentity> {
  return {
    name: await runGlobalConfig(system, ['--default=', '--get', 'user.name']),
    email: await runGlobalConfig(system, ['--default=', '--get', 'user.email']),
  };
}

export async function saveIdentity(system: RepositorySystem, identity: GitIdentity): Promise<void> {
  await runGlobalConfig(system, ['--replace-all', '--', 'user.name', identity.name]);
  await runGlobalConfig(system, ['--replace-all', '--', 'user.email', identity.email]);
}
