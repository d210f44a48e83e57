const SUBMODULE_MODE = '160000';

/** `:<old mode> <new mode> <old hash> <new hash> <status>`, then the path. */
const RAW_DIFF_RECORD_PATTERN = /:(\d+) (\d+) (\w+) (\w+) \w\0([^\0]+)\0/g;

export interface SubmoduleChange {
  path: string;
  /** Null for an added submodule. */
  oldHash: string | null;
  newHash: string;
}

/** Parses a `--raw -z` diff without renames, and returns its added and changed submodules. */
export function parseSubmoduleChanges(output: string): SubmoduleChange[] {
  return [...output.matchAll(RAW_DIFF_RECORD_PATTERN)].flatMap((record) => {
    const [, oldMode, newMode, oldHash = '', newHash = '', path = ''] = record;
    if (newMode !== SUBMODULE_MODE) return [];
    return [{ path, oldHash: oldMode === SUBMODULE_MODE ? oldHash : null, newHash }];
  });
}
