import type { TreeEntry } from './treeChanges';

/** git's names for stages 2 and 3 of the index, and for the upper and lower half of a conflict. */
export const SIDES = ['ours', 'theirs'] as const;

export type Side = (typeof SIDES)[number];

const STAGES = ['base', ...SIDES] as const;

/** The index's versions of one path. A version is null when the path does not exist in it. */
export type UnmergedPath = { path: string } & Record<(typeof STAGES)[number], TreeEntry | null>;

/** One conflict to resolve. The sides differ in `path` when each has renamed the file. */
export type ConflictedFile = Record<Side, UnmergedPath>;

/** Parses `git ls-files -z` with `--unmerged` or `--resolve-undo`. */
export function parseUnmergedPaths(output: string): UnmergedPath[] {
  const versionsByPath = new Map<string, UnmergedPath>();
  for (const record of output.matchAll(/(\d+) (\w+) (\d)\t([^\0]+)\0/g)) {
    const [, mode = '', hash = '', stageNumber, path = ''] = record;
    const versions = versionsByPath.get(path) ?? { path, base: null, ours: null, theirs: null };
    const stage = STAGES[Number(stageNumber) - 1];
    if (stage !== undefined) versionsByPath.set(path, { ...versions, [stage]: { mode, hash } });
  }
  return [...versionsByPath.values()];
}

/** Returns the records for `git update-index --index-info` that make `path` unmerged again. */
export function formatUnmergedPath({ path, ...versions }: UnmergedPath): string[] {
  const entries = STAGES.flatMap((stage, index) => {
    const entry = versions[stage];
    return entry === null ? [] : [{ ...entry, stageNumber: index + 1 }];
  });
  // Mode 0 removes the resolved entry.
  return [{ ...entries[0], mode: '0', stageNumber: 0 }, ...entries].map(
    ({ mode, hash = '', stageNumber }) => `${mode} ${hash} ${stageNumber}\t${path}`,
  );
}

/** True for the old name of a file that both sides have renamed. It needs no resolution. */
export function isAbsentOnBothSides({ ours, theirs }: UnmergedPath): boolean {
  return ours === null && theirs === null;
}

function isOnlyOnSide(versions: UnmergedPath, side: Side): boolean {
  return STAGES.every((stage) => (versions[stage] !== null) === (stage === side));
}

/** Pairs the two new names of a file that both sides renamed. git gives both the merged content. */
export function listConflictedFiles(unmergedPaths: readonly UnmergedPath[]): ConflictedFile[] {
  const theirNewPaths = new Set(unmergedPaths.filter((path) => isOnlyOnSide(path, 'theirs')));
  const files = unmergedPaths
    .filter((path) => !isAbsentOnBothSides(path) && !theirNewPaths.has(path))
    .map((ours) => {
      const candidates = isOnlyOnSide(ours, 'ours') ? [...theirNewPaths] : [];
      const theirs = candidates.find((path) => path.theirs?.hash === ours.ours?.hash) ?? ours;
      theirNewPaths.delete(theirs);
      return { ours, theirs };
    });
  return [...files, ...[...theirNewPaths].map((path) => ({ ours: path, theirs: path }))];
}

export function isRenamedOnBothSides({ ours, theirs }: ConflictedFile): boolean {
  return ours.path !== theirs.path;
}

export function getSideEntry(file: ConflictedFile, side: Side): TreeEntry | null {
  return file[side][side];
}
