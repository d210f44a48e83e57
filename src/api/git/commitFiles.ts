import { UserError } from '@/lib/errors';
import type { FileChange } from '@/lib/git/status';
import { encodeUtf8 } from '@/lib/utf8';

import { readStatus } from './changes';
import { type Repository, toPathspec } from './Repository';

/** Passes the paths on stdin, because their number has no bound. */
async function runOnFiles(
  { runGit }: Repository,
  args: readonly string[],
  changes: readonly FileChange[],
): Promise<void> {
  const stdin = encodeUtf8(changes.map((change) => toPathspec(change.path)).join('\0'));
  await runGit([...args, '--pathspec-from-file=-', '--pathspec-file-nul'], { stdin });
}

/**
 * An ignored file is listed as deleted after `git rm --cached`, and `git commit --only` would
 * commit its current text instead of its removal.
 */
async function assertDeleted({ getFileKind }: Repository, path: string): Promise<void> {
  if ((await getFileKind(path)) !== 'file') return;
  throw new UserError(
    `${path} was removed from Git but is still on the phone. Commit that in the terminal.`,
  );
}

/** Commits `paths` as they are on disk. Other files stay as they are, staged or not. */
export async function commitFiles(
  repository: Repository,
  paths: ReadonlySet<string>,
  message: string,
): Promise<void> {
  const status = await readStatus(repository);
  if (status.changes.some((change) => change.kind === 'conflicted')) {
    throw new UserError('Some files have merge conflicts. Resolve them in the terminal first.');
  }
  if (status.branchName === null) {
    throw new UserError('You are not on a branch. Create one first, so that the commit is kept.');
  }
  const changes = status.changes.filter((change) => paths.has(change.path));
  if (changes.length === 0) throw new UserError('The chosen files have no changes to commit.');
  for (const { path, kind } of changes) {
    if (kind === 'deleted') await assertDeleted(repository, path);
  }

  const untrackedFiles = changes.filter((change) => change.kind === 'untracked');
  if (untrackedFiles.length > 0) {
    await runOnFiles(repository, ['add', '--intent-to-add'], untrackedFiles);
  }
  // A detached garbage collection would be killed when git exits, and leave its locks behind.
  const args = ['-c', 'gc.autoDetach=false', 'commit', '--only', `--message=${message}`];
  await runOnFiles(repository, args, changes);
}
