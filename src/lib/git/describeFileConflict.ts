import { isRegularFile, isSubmodule } from './treeChanges';
import {
  type ConflictedFile,
  getSideEntry,
  isRenamedOnBothSides,
  type Side,
  SIDES,
} from './unmergedFiles';

const SHORT_HASH_LENGTH = 7;

/** Describes a whole-file conflict. `isText` is false for a binary or oversized file. */
export function describeFileConflict(file: ConflictedFile, isText: boolean): string {
  const entries = SIDES.map((side) => getSideEntry(file, side));
  if (isRenamedOnBothSides(file)) return 'Each side gave this file another name.';
  if (entries.includes(null)) {
    return file.ours.base === null
      ? 'Only one side has this file, and Git is not sure that it belongs here.'
      : 'One side deleted this file, and the other changed or renamed it.';
  }
  if (entries.every(isSubmodule)) return 'Each side moved this submodule to another commit.';
  return isText
    ? 'No conflict markers are left in this file.'
    : 'Both sides changed this file, and its lines cannot be compared.';
}

export function describeFileSide(file: ConflictedFile, side: Side): string {
  const { path, base, [side]: entry } = file[side];
  if (entry === null) return base === null ? 'No such file' : 'Deleted';
  if (isRenamedOnBothSides(file)) return `Renamed to ${path}`;
  if (isSubmodule(entry)) return `Commit ${entry.hash.slice(0, SHORT_HASH_LENGTH)}`;
  if (!isRegularFile(entry)) return 'A link';
  return base === null ? 'Added' : 'Changed';
}
