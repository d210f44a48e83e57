import type { TreeChange, TreeEntry } from '@/lib/git/treeChanges';
import { encodeLossless } from '@/lib/losslessText';

import type { Repository } from './Repository';

/** A repository, or a temporary index of one. */
type GitRunner = Pick<Repository, 'runGit'>;

export interface PathEntry {
  path: string;
  /** Null when the path must not exist. */
  entry: TreeEntry | null;
}

/** Returns the entries that undo `changes`. */
export function listOldEntries(changes: readonly TreeChange[]): PathEntry[] {
  return changes.map(({ path, oldEntry }) => ({ path, entry: oldEntry }));
}

/** Runs a plumbing command that reads NUL-terminated records, unless there are none. */
export async function runOnRecords(
  { runGit }: GitRunner,
  args: readonly string[],
  records: readonly string[],
  abortSignal?: AbortSignal,
): Promise<void> {
  if (records.length === 0) return;
  await runGit(args, { stdin: encodeLossless(`${records.join('\0')}\0`), abortSignal });
}

export function removeIndexEntries(runner: GitRunner, paths: readonly string[]): Promise<void> {
  return runOnRecords(runner, ['update-index', '--force-remove', '-z', '--stdin'], paths);
}

/** Replaces every stage of each path in the index, and changes no file. */
export async function writeIndexEntries(
  runner: GitRunner,
  entries: readonly PathEntry[],
): Promise<void> {
  const removedPaths = entries.filter(({ entry }) => entry === null).map(({ path }) => path);
  await removeIndexEntries(runner, removedPaths);
  const records = entries.flatMap(({ path, entry }) =>
    entry === null ? [] : [`${entry.mode} ${entry.hash}\t${path}`],
  );
  await runOnRecords(runner, ['update-index', '-z', '--index-info'], records);
}

/** A written entry has no stat data, so plumbing reports its file as changed until this has run. */
export async function refreshIndex({ runGit }: GitRunner): Promise<void> {
  await runGit(['update-index', '-q', '--refresh']);
}
