import { differenceBy, noop } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import type { Commit } from '@/lib/git/log';
import type { GitStatus } from '@/lib/git/status';
import { getPath } from '@/lib/git/treeChanges';

import { countCommits, hasCommit, UNPUSHED_REVISIONS } from './history';
import { listOldEntries, refreshIndex, writeIndexEntries } from './indexEntries';
import { readIdleStatus } from './pendingOperation';
import type { Repository } from './Repository';
import { readEmptyTreeHash, readIndexChanges, readTreeChanges } from './treeChanges';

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

/** The Git tab shows no index, and a staged change would block a merge and defeat `.gitignore`. */
async function unstageCommit(
  repository: Repository,
  hash: string,
  parentRevision: string,
): Promise<void> {
  const changes = await readTreeChanges(repository, parentRevision, hash);
  const subsequentChanges = await readIndexChanges(repository, hash);
  await writeIndexEntries(
    repository,
    listOldEntries(differenceBy(changes, subsequentChanges, getPath)),
  );
  await refreshIndex(repository);
}

/**
 * Removes `commit` from its branch. The working tree and any later staged changes are preserved.
 */
export async function undoCommit(repository: Repository, { hash, isMerge }: Commit): Promise<void> {
  const status = await readIdleStatus(repository);
  await assertRewritable(repository, status, hash);
  if (isMerge) throw new UserError('A merge can only be undone in the terminal.');
  if (status.branchName === null) throw new UserError('You are not on a branch. Create one first.');

  const parent = `${hash}^`;
  const hasParent = await hasCommit(repository, parent);
  const parentRevision = hasParent ? parent : await readEmptyTreeHash(repository);
  const refArgs = hasParent ? ['HEAD', parent] : ['-d', 'HEAD'];
  await repository.runGit(['update-ref', '-m', 'reset: undo last commit', ...refArgs, hash]);
  // The commit is already undone. If the index is locked, its changes stay staged.
  await unstageCommit(repository, hash, parentRevision).catch(noop);
}
