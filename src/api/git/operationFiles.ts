import { differenceBy } from 'es-toolkit';

import { type FileSelections, getSelection } from '@/lib/git/fileSelection';
import type { ResumableCommand } from '@/lib/git/PendingOperation';
import { getPath, parseTreeChanges, type TreeChange } from '@/lib/git/treeChanges';
import { parseUnmergedPaths, type UnmergedPath } from '@/lib/git/unmergedFiles';

import { readUnmergedPaths } from './pendingOperation';
import type { Repository } from './Repository';
import { readIndexChanges, readTreeChanges } from './treeChanges';

export async function readResolvedPaths({ runGit }: Repository): Promise<UnmergedPath[]> {
  return parseUnmergedPaths(await runGit(['ls-files', '--resolve-undo', '-z']));
}

export async function readUnstagedChanges({ runGit }: Repository): Promise<TreeChange[]> {
  return parseTreeChanges(await runGit(['diff-files', '-z', '--ignore-submodules=all']));
}

/** Includes a file whose conflict was resolved to the version in HEAD. */
export async function listStagedFiles(repository: Repository): Promise<{ path: string }[]> {
  return [
    ...(await readIndexChanges(repository, 'HEAD')),
    ...(await readResolvedPaths(repository)),
  ];
}

/**
 * Lists the staged changes to files that the operation did not write, as after `git add .`.
 * `AUTO_MERGE` is the tree that it wrote. `git am` has no `AUTO_MERGE`, so all staged files count
 * as written by it.
 */
export async function listUnrelatedChanges(repository: Repository): Promise<TreeChange[]> {
  const args = ['rev-parse', '--quiet', '--verify', 'AUTO_MERGE'];
  const mergedTree = (await repository.runGit(args, { allowsExitCodeOne: true })).trim();
  if (mergedTree === '') return [];
  const ownFiles = [
    ...(await readTreeChanges(repository, 'HEAD', mergedTree)),
    ...(await readUnmergedPaths(repository)),
    ...(await readResolvedPaths(repository)),
  ];
  return differenceBy(await readIndexChanges(repository, 'HEAD'), ownFiles, getPath);
}

/** Lists the unrelated changes to exclude from the commit. A rebase can exclude only new files. */
export async function listUnselectedChanges(
  repository: Repository,
  command: ResumableCommand,
  selections: FileSelections,
): Promise<TreeChange[]> {
  return (await listUnrelatedChanges(repository))
    .filter(({ path }) => getSelection(selections, path) !== 'all')
    .filter(({ oldEntry }) => command !== 'rebase' || oldEntry === null);
}

/** Lists the files without conflicts that `continueOperation` would commit. */
export async function listIncludedPaths(
  repository: Repository,
  command: ResumableCommand,
  selections: FileSelections,
): Promise<Set<string>> {
  const unselectedChanges = await listUnselectedChanges(repository, command, selections);
  const stagedFiles = differenceBy(await listStagedFiles(repository), unselectedChanges, getPath);
  const edits = command === 'rebase' ? await readUnstagedChanges(repository) : [];
  return new Set([...stagedFiles, ...edits].map(getPath));
}
