import { partition } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { type FileSelections, isSelectionStale } from '@/lib/git/fileSelection';
import { applyHunks, splitLines } from '@/lib/git/hunks';
import type { FileChange } from '@/lib/git/status';
import { getPath } from '@/lib/git/treeChanges';

import { writeBlob } from './blobs';
import type { CommitIndex } from './commitIndex';
import { readDiff } from './diff';
import { removeIndexEntries, runOnRecords, writeIndexEntries } from './indexEntries';
import type { Repository } from './Repository';

/** Builds the blob from git's own diff, so line endings and filters are as `git add` leaves them. */
async function stageHunks(
  repository: Repository,
  index: CommitIndex,
  change: FileChange,
  hunkIds: string[],
): Promise<void> {
  const { hunks, oldFile } = await readDiff(repository, { change, commitHash: null });
  if (oldFile === null || isSelectionStale(hunkIds, hunks)) {
    throw new UserError(
      `${change.path} has changed since you selected parts of it. Tap it and check your selection.`,
    );
  }
  const selectedIds = new Set<string | null>(hunkIds);
  const selectedHunks = hunks.filter(({ id }) => selectedIds.has(id));
  const text = applyHunks(splitLines(oldFile.text), selectedHunks).join('');
  const hash = await writeBlob(repository, text);
  await writeIndexEntries(index, [{ path: change.path, entry: { mode: oldFile.mode, hash } }]);
}

/** Stages each of `changes` completely, unless `selections` lists hunks of it. */
export async function stageChanges(
  repository: Repository,
  index: CommitIndex,
  { changes, selections }: { changes: readonly FileChange[]; selections?: FileSelections },
  abortSignal: AbortSignal,
): Promise<void> {
  const wholeChanges = [];
  for (const change of changes) {
    const selection = selections?.get(change.path);
    if (Array.isArray(selection)) await stageHunks(repository, index, change, selection);
    else wholeChanges.push(change);
  }
  // Deletions go first, because a file can have replaced a directory, or a directory a file.
  const [deletions, otherChanges] = partition(wholeChanges, ({ kind }) => kind === 'deleted');
  await removeIndexEntries(index, deletions.map(getPath));
  const addArgs = ['update-index', '--add', '-z', '--stdin'];
  await runOnRecords(index, addArgs, otherChanges.map(getPath), abortSignal);
}
