import { getLanguageByPath } from '@/lib/editor/syntax/languages';
import { buildDiffRows, type DiffRow } from '@/lib/git/diffRows';
import { type FileChange, isNewFile } from '@/lib/git/status';

import { type Repository, toPathspec } from './Repository';

/** git reports a larger file as binary. This is the editor's limit too. */
const SIZE_LIMIT_ARGS = ['-c', 'core.bigFileThreshold=5m'];

/** Overrides the settings that change the format of a patch. */
const PATCH_ARGS = ['--no-color', '--no-ext-diff', '--no-renames', '--submodule=short'];

/** The patch of a new, binary or oversized file has no such hunk. */
const OLD_LINES_HUNK_PATTERN = /^@@ -[1-9]/m;

export interface DiffTarget {
  change: FileChange;
  /** Null for an uncommitted change. */
  commitHash: string | null;
}

function getDiffArgs({ change, commitHash }: DiffTarget): string[] {
  const pathspec = toPathspec(change.path);
  if (commitHash !== null) {
    return ['show', '--format=', '--first-parent', ...PATCH_ARGS, commitHash, '--', pathspec];
  }
  if (isNewFile(change)) {
    return ['diff', '--no-index', ...PATCH_ARGS, '--', '/dev/null', `./${change.path}`];
  }
  return ['diff', ...PATCH_ARGS, 'HEAD', '--', pathspec];
}

/** Returns the text of `path` in a commit, or null unless it is a regular file there. */
export async function readCommittedText(
  { runGit }: Repository,
  revision: string,
  path: string,
): Promise<string | null> {
  const treeEntry = await runGit(['ls-tree', revision, '--', toPathspec(path)]);
  const blobHash = /^100\d{3} blob (\w+)/.exec(treeEntry)?.[1];
  return blobHash === undefined ? null : runGit(['cat-file', 'blob', blobHash]);
}

export async function readDiff(repository: Repository, target: DiffTarget): Promise<DiffRow[]> {
  const { change, commitHash } = target;
  const args = [...SIZE_LIMIT_ARGS, ...getDiffArgs(target)];
  const patch = await repository.runGit(args, { allowsExitCodeOne: true });
  const oldRevision = commitHash === null ? 'HEAD' : `${commitHash}^`;
  const oldText = OLD_LINES_HUNK_PATTERN.test(patch)
    ? await readCommittedText(repository, oldRevision, change.path)
    : null;
  return buildDiffRows(patch, oldText ?? '', getLanguageByPath(change.path));
}
