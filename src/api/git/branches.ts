import { uniqBy } from 'es-toolkit';

import { getErrorMessage, UserError } from '@/lib/errors';
import { branchNameSchema } from '@/lib/validation/git';

import { countCommits } from './history';
import type { Repository } from './Repository';

export interface Branch {
  name: string;
  /** True for a branch that came with the clone and has not been checked out yet. */
  isRemote: boolean;
}

export async function readBranches({ runGit }: Repository): Promise<Branch[]> {
  const prefixes = ['refs/heads', 'refs/remotes/origin'];
  const output = await runGit(['for-each-ref', '--format=%(refname)', ...prefixes]);
  const branches = [...output.matchAll(/^refs\/(heads|remotes\/origin)\/(.+)$/gm)]
    .map(([, namespace, name = '']) => ({ name, isRemote: namespace !== 'heads' }))
    .filter(({ name }) => name !== 'HEAD');
  return uniqBy(branches, ({ name }) => name);
}

export async function createBranch(repository: Repository, name: string): Promise<void> {
  const result = branchNameSchema.safeParse(name);
  if (!result.success) throw new UserError(result.error.issues[0]?.message);
  if ((await readBranches(repository)).some((branch) => branch.name === result.data)) {
    throw new UserError('A branch with this name already exists.');
  }
  await repository.runGit(['switch', `--create=${result.data}`]);
}

/** Carries uncommitted changes along, and refuses when that would lose any. */
export async function switchBranch(repository: Repository, name: string): Promise<void> {
  if ((await countCommits(repository, ['HEAD', '--not', '--glob=refs/*'])) > 0) {
    throw new UserError('Your latest commits are on no branch. Create one first to keep them.');
  }
  const optionArgs = ['--guess', '--no-overwrite-ignore', '--no-recurse-submodules'];
  try {
    await repository.runGit(['switch', ...optionArgs, '--', name]);
  } catch (error) {
    if (!getErrorMessage(error).includes('before you switch branches')) throw error;
    throw new UserError(`Switching to ${name} would overwrite your changes. Commit them first.`);
  }
}
