import { parseTreeChanges, type TreeChange } from '@/lib/git/treeChanges';

import type { Repository } from './Repository';

const RAW_ARGS = ['-z', '--ignore-submodules=none'];

export async function readTreeChanges(
  { runGit }: Repository,
  oldRevision: string,
  newRevision: string,
): Promise<TreeChange[]> {
  const args = ['diff-tree', '-r', ...RAW_ARGS, oldRevision, newRevision, '--'];
  return parseTreeChanges(await runGit(args));
}

/** Compares `oldRevision` with the index. An unmerged path has no `newEntry`. */
export async function readIndexChanges(
  { runGit }: Repository,
  oldRevision: string,
): Promise<TreeChange[]> {
  return parseTreeChanges(await runGit(['diff-index', '--cached', ...RAW_ARGS, oldRevision, '--']));
}

/** It depends on the repository's hash function. */
export async function readEmptyTreeHash({ runGit }: Repository): Promise<string> {
  return (await runGit(['hash-object', '-t', 'tree', '--stdin'])).trim();
}
