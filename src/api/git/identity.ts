import type { GitIdentity } from '@/lib/validation/git';

import type { Repository } from './Repository';

async function hasSetting({ runGit }: Repository, key: string): Promise<boolean> {
  return (await runGit(['config', '--get', key], { allowsExitCodeOne: true })).trim() !== '';
}

export async function hasIdentity(repository: Repository): Promise<boolean> {
  return (await hasSetting(repository, 'user.name')) && hasSetting(repository, 'user.email');
}

/** Uses git's global configuration, which every project and the terminal share. */
export async function saveIdentity({ runGit }: Repository, identity: GitIdentity): Promise<void> {
  await runGit(['config', '--global', '--', 'user.name', identity.name]);
  await runGit(['config', '--global', '--', 'user.email', identity.email]);
}
