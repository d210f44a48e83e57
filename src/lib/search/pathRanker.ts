import { uniq } from 'es-toolkit';
import fuzzysort from 'fuzzysort';

/** More rows than anyone scrolls through instead of typing another letter. */
const MAX_RESULT_COUNT = 100;

export interface RankedPath {
  path: string;
  /** Indexes of the characters in `path` that the query matched. */
  matchedIndexes: readonly number[];
}

export type PathRanker = (query: string) => RankedPath[];

/** Ranks `paths` by fuzzy match. An empty query lists `preferredPaths` first. */
export function createPathRanker(
  paths: readonly string[],
  preferredPaths: readonly string[],
): PathRanker {
  const allPaths = uniq([...preferredPaths, ...paths]);
  const snapshot = fuzzysort.snapshot(allPaths);
  return (query) => {
    if (query.trim() === '') {
      return allPaths.slice(0, MAX_RESULT_COUNT).map((path) => ({ path, matchedIndexes: [] }));
    }
    return fuzzysort
      .go(query, snapshot, { limit: MAX_RESULT_COUNT, threshold: 0 })
      .map((result) => ({ path: result.target, matchedIndexes: result.indexes }));
  };
}
