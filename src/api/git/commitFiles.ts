import { UserError } from '@/lib/errors';
import type { FileChange } from '@/lib/git/status';
import { parseSubmoduleChanges } from '@/lib/git/submoduleChanges';
import { encodeUtf8 } from '@/lib/utf8';

import { readStatus } from './changes';
import { isAncestorOfHead } from './history';
import { openSubmodule, type Repository, toPathspec } from './Repository';

/** Passes the paths on stdin, because their number has no bound. */
async function runOnFiles(
  { runGit }: Repository,
  args: readonly string[],
  changes: readonly FileChange[],
  abortSignal: AbortSignal,
): Promise<void> {
  const stdin = encodeUtf8(changes.map((change) => toPathspec(change.path)).join('\0'));
  await runGit([...args, '--pathspec-from-file=-', '--pathspec-file-nul'], { stdin, abortSignal });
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

/** git would commit it as a submodule that has no URL. Only a repository is listed with a `/`. */
function assertNotNestedRepository(path: string): void {
  if (!path.endsWith('/')) return;
  throw new UserError(
    `${path} is a separate repository, such as a submodule of another branch. Clear its checkbox.`,
  );
}

/** A pull or a switch in the terminal leaves submodules behind, and committing one reverts it. */
async function assertNoSubmoduleReverted(
  repository: Repository,
  paths: ReadonlySet<string>,
): Promise<void> {
  const output = await repository.runGit(['diff-files', '-z', '--ignore-submodules=dirty']);
  for (const { path, oldHash } of parseSubmoduleChanges(output)) {
    if (!paths.has(path) || oldHash === null) continue;
    if (await isAncestorOfHead(openSubmodule(repository, path), oldHash)) continue;
    throw new UserError(
      `This would undo an update of the submodule “${path}”. Run “git submodule update” in the terminal first, or clear its checkbox.`,
    );
  }
}

/** Commits `paths` as they are on disk. Other files stay as they are, staged or not. */
export async function commitFiles(
  repository: Repository,
  paths: ReadonlySet<string>,
  message: string,
  abortSignal: AbortSignal,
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
    if (kind === 'untracked') assertNotNestedRepository(path);
  }
  await assertNoSubmoduleReverted(repository, paths);

  const untrackedFiles = changes.filter((change) => change.kind === 'untracked');
  if (untrackedFiles.length > 0) {
    await runOnFiles(repository, ['add', '--intent-to-add'], untrackedFiles, abortSignal);
  }
  // A detached garbage collection would be killed when git exits, and leave its locks behind.
  const args = ['-c', 'gc.autoDetach=false', 'commit', '--only', `--message=${message}`];
  try {
    await runOnFiles(repository, args, changes, abortSignal);
  } catch (error) {
    // The commit already exists when its post-commit hook is interrupted.
    const isCommitted =
      abortSignal.aborted && (await readStatus(repository)).headHash !== status.headHash;
    if (!isCommitted) throw error;
  }
}
