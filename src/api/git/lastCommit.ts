import { UserError } from '@/lib/errors';
import type { Commit } from '@/lib/git/log';
import type { GitStatus } from '@/lib/git/status';

import { countCommits, hasCommit, UNPUSHED_REVISIONS } from './history';
import { readIdleStatus } from './readIdleStatus';
import type { Repository } from './Repository';

/** Rejects unless `hash` is the last commit and no remote is known to have it. */
export async function assertRewritable(
  repository: Repository,
  { headHash }: GitStatus,
  hash: string,
): Promise<void> {
  if (headHash !== hash) throw new UserError('That commit is no longer the last one.');
  if ((await countCommits(repository, UNPUSHED_REVISIONS)) === 0) {
    throw new UserError('That commit has been pushed. Make a new commit instead.');
  }
}

export async function readCommitMessage({ runGit }: Repository, hash: string): Promise<string> {
  const args = ['log', '--max-count=1', '--format=%B', '--no-show-signature', hash, '--'];
  return (await runGit(args)).trimEnd();
}

/** Removes `commit` from its branch. Like `git reset --soft`, it keeps the index and the files. */
export async function undoCommit(repository: Repository, { hash, isMerge }: Commit): Promise<void> {
  const status = await readIdleStatus(repository);
  await assertRewritable(repository, status, hash);
  if (isMerge) throw new UserError('A merge can only be undone in the terminal.');
  if (status.branchName === null) throw new UserError('You are not on a branch. Create one first.');

  const parent = `${hash}^`;
  const refArgs = (await hasCommit(repository, parent)) ? ['HEAD', parent] : ['-d', 'HEAD'];
  await repository.runGit(['update-ref', '-m', 'reset: undo last commit', ...refArgs, hash]);
}
