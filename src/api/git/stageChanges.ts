import { partition } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { type FileSelections, isSelectionStale } from '@/lib/git/fileSelection';
import { applyHunks, splitLines } from '@/lib/git/hunks';
import type { FileChange } from '@/lib/git/status';

import { writeBlob } from './blobs';
import { type CommitIndex, encodeRecords, writeIndexEntries } from './commitIndex';
import { readDiff } from './diff';
import type { Repository } from './Repository';

/** Passes the paths on stdin, because their number has no bound. */
async function stageFiles(
  { runGit }: CommitIndex,
  actionArg: '--add' | '--force-remove',
  changes: readonly FileChange[],
  abortSignal: AbortSignal,
): Promise<void> {
  if (changes.length === 0) return;
  const stdin = encodeRecords(changes.map(({ path }) => path));
  await runGit(['update-index', actionArg, '-z', '--stdin'], { stdin, abortSignal });
}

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
  await writeIndexEntries(index, [{ path: change.path, mode: oldFile.mode, hash }]);
}

/** Stages each of `changes` whole, unless `selections` lists hunks of it. */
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
  await stageFiles(index, '--force-remove', deletions, abortSignal);
  await stageFiles(index, '--add', otherChanges, abortSignal);
}
