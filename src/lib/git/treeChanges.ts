const ABSENT_MODE = '000000';
const SUBMODULE_MODE = '160000';

/** `:<old mode> <new mode> <old hash> <new hash> <status>`, then the path. */
const RAW_DIFF_RECORD_PATTERN = /:(\d+) (\d+) (\w+) (\w+) \w\0([^\0]+)\0/g;

/** A file, symlink or submodule in a tree or in the index. */
export interface TreeEntry {
  mode: string;
  hash: string;
}

export interface TreeChange {
  path: string;
  oldEntry: TreeEntry | null;
  newEntry: TreeEntry | null;
}

export function getPath({ path }: { path: string }): string {
  return path;
}

export function isSubmodule(entry: TreeEntry | null): boolean {
  return entry?.mode === SUBMODULE_MODE;
}

export function isRegularFile(entry: TreeEntry | null): boolean {
  return entry?.mode.startsWith('100') ?? false;
}

function createEntry(mode = ABSENT_MODE, hash = ''): TreeEntry | null {
  return mode === ABSENT_MODE ? null : { mode, hash };
}

/** Parses a `--raw -z` diff without renames. */
export function parseTreeChanges(output: string): TreeChange[] {
  return [...output.matchAll(RAW_DIFF_RECORD_PATTERN)].map(
    ([, oldMode, newMode, oldHash, newHash, path = '']) => ({
      path,
      oldEntry: createEntry(oldMode, oldHash),
      newEntry: createEntry(newMode, newHash),
    }),
  );
}

/** Returns `a` and `a/b` for `a/b/c`. */
export function listParentPaths(path: string): string[] {
  return [...path.matchAll(/\//g)].map(({ index }) => path.slice(0, index));
}
