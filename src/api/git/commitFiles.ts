import { noop } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import type { FileSelections } from '@/lib/git/fileSelection';
import { type FileChange, type GitStatus, isNewFile } from '@/lib/git/status';
import { parseSubmoduleChanges } from '@/lib/git/submoduleChanges';
import { getPath, listParentPaths } from '@/lib/git/treeChanges';

import { readStatus } from './changes';
import { applyCommitIndex, createCommitIndex, recoverCommitIndex } from './commitIndex';
import { isAncestorOfHead } from './history';
import { assertRewritable } from './lastCommit';
import { readIdleStatus } from './pendingOperation';
import { openSubmodule, type Repository } from './Repository';
import { stageChanges } from './stageChanges';

export interface CommitOptions {
  /** Limits the commit to the listed hunks of a file. */
  selections?: FileSelections;
  /** The hash of the last commit, when the new one amends it. */
  amendedHash?: string;
}

interface CommitRequest extends CommitOptions {
  paths: ReadonlySet<string>;
  message: string;
}

/** git would commit a nested repository as a submodule with no URL. Its status path ends in `/`. */
function assertNotNestedRepository(path: string): void {
  if (!path.endsWith('/')) return;
  throw new UserError(
    `${path} is a separate repository, such as a submodule of another branch. Clear its checkbox.`,
  );
}

/**
 * A pull or a switch in the terminal does not update submodules, and committing an outdated one
 * reverts it.
 */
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

/** Returns the first of `paths` that is inside one of `directories`, with that directory. */
function findNestedPath(
  paths: readonly string[],
  directories: readonly string[],
): { path: string; directory: string } | undefined {
  const directorySet = new Set(directories);
  for (const path of paths) {
    const directory = listParentPaths(path).find((parentPath) => directorySet.has(parentPath));
    if (directory !== undefined) return { path, directory };
  }
  return undefined;
}

function createReplacementError(newPath: string, oldPath: string): UserError {
  return new UserError(`${newPath} replaces ${oldPath}. Select both or neither.`);
}

/** A commit cannot hold a file and a directory of the same name. */
function assertReplacementsSelected(
  changes: readonly FileChange[],
  paths: ReadonlySet<string>,
): void {
  const newPaths = changes
    .filter((change) => isNewFile(change) && paths.has(change.path))
    .map(getPath);
  const oldPaths = changes
    .filter(({ path, kind }) => kind === 'deleted' && !paths.has(path))
    .map(getPath);
  const newFile = findNestedPath(newPaths, oldPaths);
  if (newFile) throw createReplacementError(newFile.path, newFile.directory);
  const oldFile = findNestedPath(oldPaths, newPaths);
  if (oldFile) throw createReplacementError(oldFile.directory, oldFile.path);
}

async function assertCommittable(
  repository: Repository,
  status: GitStatus,
  { paths, amendedHash }: CommitRequest,
): Promise<void> {
  if (status.branchName === null) {
    throw new UserError('You are not on a branch. Create one first, so that the commit is kept.');
  }
  if (amendedHash !== undefined) await assertRewritable(repository, status, amendedHash);
  paths.forEach(assertNotNestedRepository);
  assertReplacementsSelected(status.changes, paths);
  await assertNoSubmoduleReverted(repository, paths);
}

/** Commits `request.paths` as they are on disk. Other files, staged or not, are not affected. */
export async function commitFiles(
  repository: Repository,
  request: CommitRequest,
  abortSignal: AbortSignal,
): Promise<void> {
  const { paths, selections, message } = request;
  const isAmending = request.amendedHash !== undefined;
  const status = await readIdleStatus(repository);
  await assertCommittable(repository, status, request);

  const changes = status.changes.filter((change) => paths.has(change.path));
  const index = await createCommitIndex(repository, status.headHash);
  try {
    await stageChanges(repository, index, { changes, selections }, abortSignal);
    if (!isAmending && (await index.runGit(['write-tree'])).trim() === index.baseTree) {
      throw new UserError('The chosen files have no changes to commit.');
    }
    // A detached garbage collection would be killed when git exits, and leave its locks behind.
    const args = ['-c', 'gc.autoDetach=false', 'commit', `--message=${message}`];
    await index.runGit(isAmending ? [...args, '--amend'] : args, { abortSignal });
  } catch (error) {
    // The commit already exists when its post-commit hook is interrupted.
    const isCommitted =
      abortSignal.aborted && (await readStatus(repository)).headHash !== status.headHash;
    if (!isCommitted) {
      await recoverCommitIndex(repository);
      throw error;
    }
  }
  // The commit exists. If the user's index is locked, the next operation retries this update.
  await applyCommitIndex(repository, index).catch(noop);
}
