import { compact, isEqual, uniqBy } from 'es-toolkit';

import {
  type Conflict,
  type ConflictChoice,
  parseConflicts,
  resolveConflict,
} from '@/lib/git/conflictMarkers';
import { isRegularFile } from '@/lib/git/treeChanges';
import {
  type ConflictedFile,
  formatUnmergedPath,
  getSideEntry,
  isRenamedOnBothSides,
  type Side,
  SIDES,
  type UnmergedPath,
} from '@/lib/git/unmergedFiles';
import { decodeLossless, encodeLossless } from '@/lib/losslessText';

import { MAX_FILE_SIZE_BYTES } from '../files/textFiles';
import { readBlob } from './blobs';
import { runOnRecords } from './indexEntries';
import { readUnmergedPaths } from './pendingOperation';
import type { Repository } from './Repository';
import { restoreEntries } from './restoreEntries';

function listPaths({ ours, theirs }: ConflictedFile): UnmergedPath[] {
  return uniqBy([ours, theirs], ({ path }) => path);
}

function writeText(
  { directory, fileSystem }: Repository,
  path: string,
  text: string,
): Promise<void> {
  return fileSystem.writeFileAtomically(`${directory}/${path}`, encodeLossless(text));
}

/** Resolves to null for a missing, binary or oversized file, a symlink and a submodule. */
export async function readMergedText(
  { directory, fileSystem }: Repository,
  { path, ours, theirs }: UnmergedPath,
): Promise<string | null> {
  if (!compact([ours, theirs]).every(isRegularFile)) return null;
  const fileInfo = await fileSystem.getFileInfo(`${directory}/${path}`);
  if (fileInfo?.kind !== 'file' || fileInfo.sizeBytes > MAX_FILE_SIZE_BYTES) return null;
  const bytes = await fileSystem.readFile(`${directory}/${path}`);
  return bytes.includes(0) ? null : decodeLossless(bytes);
}

export async function isUnmerged(repository: Repository, file: ConflictedFile): Promise<boolean> {
  const unmergedPaths = await readUnmergedPaths(repository);
  return listPaths(file).every((path) => unmergedPaths.some((other) => isEqual(other, path)));
}

/** Stages `paths` as they are on disk, which marks them as resolved. */
export function stagePaths(repository: Repository, paths: readonly string[]): Promise<void> {
  return runOnRecords(repository, ['update-index', '--remove', '-z', '--stdin'], paths);
}

export function markUnmerged(
  repository: Repository,
  paths: readonly UnmergedPath[],
): Promise<void> {
  const records = paths.flatMap(formatUnmergedPath);
  return runOnRecords(repository, ['update-index', '-z', '--index-info'], records);
}

/**
 * Resolves one conflict in `text`, the file's current text. The last one marks the file resolved.
 */
export async function keepLines(
  repository: Repository,
  { file, text }: { file: ConflictedFile; text: string },
  conflict: Conflict,
  choice: ConflictChoice,
): Promise<void> {
  const lastEntry = getSideEntry(file, choice === 'both' ? 'theirs' : choice);
  const hasAddedLineBreak =
    conflict.to === text.length &&
    lastEntry !== null &&
    /[^\n]/.test((await readBlob(repository, lastEntry.hash)).slice(-1));
  const newText = resolveConflict(text, conflict, choice, hasAddedLineBreak);
  await writeText(repository, file.ours.path, newText);
  if (parseConflicts(newText).length === 0) await stagePaths(repository, [file.ours.path]);
}

/** Whether the working tree version of `file` differs from both sides of the merge. */
export async function hasOwnVersion(
  repository: Repository,
  file: ConflictedFile,
): Promise<boolean> {
  const entries = compact(SIDES.map((side) => getSideEntry(file, side)));
  if (!entries.every(isRegularFile)) return false;
  for (const { path } of listPaths(file)) {
    if ((await repository.getFileKind(path)) !== 'file') continue;
    const hash = (await repository.runGit(['hash-object', '--', path])).trim();
    if (!entries.some((entry) => entry.hash === hash)) return true;
  }
  return false;
}

/** Resolves the conflict with the name, the content or the deletion of one side. */
export async function keepSide(
  repository: Repository,
  file: ConflictedFile,
  side: Side,
): Promise<void> {
  const entries = listPaths(file).map(({ path, [side]: entry }) => ({ path, entry }));
  await restoreEntries(repository, entries);
  if (!isRenamedOnBothSides(file)) return;
  // git has written the merged content, including any conflict markers, to both paths.
  const text = await readMergedText(repository, file[side]);
  if (parseConflicts(text ?? '').length > 0) await markUnmerged(repository, [file[side]]);
}

/** Marks `file` as conflicted again. A null `text` restores the content that the merge wrote. */
export async function restoreConflict(
  repository: Repository,
  { file, text }: { file: ConflictedFile; text: string | null },
): Promise<void> {
  const paths = listPaths(file);
  await restoreEntries(
    repository,
    paths.map(({ path, ours, theirs }) => ({ path, entry: ours ?? theirs })),
  );
  await markUnmerged(repository, paths);
  if (text !== null) await writeText(repository, file.ours.path, text);
}
