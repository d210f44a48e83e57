import { isSubmodule, parseTreeChanges, type TreeChange } from './treeChanges';

export interface SubmoduleChange {
  path: string;
  /** Null for an added submodule. */
  oldHash: string | null;
  newHash: string;
}

/** Returns the added and changed submodules among `changes`. */
export function listSubmoduleChanges(changes: readonly TreeChange[]): SubmoduleChange[] {
  return changes.flatMap(({ path, oldEntry, newEntry }) => {
    if (newEntry === null || !isSubmodule(newEntry)) return [];
    const oldHash = oldEntry !== null && isSubmodule(oldEntry) ? oldEntry.hash : null;
    return [{ path, oldHash, newHash: newEntry.hash }];
  });
}

export function parseSubmoduleChanges(rawDiff: string): SubmoduleChange[] {
  return listSubmoduleChanges(parseTreeChanges(rawDiff));
}
