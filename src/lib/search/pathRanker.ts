import fuzzysort from 'fuzzysort';

/** Bounds the list. A longer query narrows it faster than scrolling does. */
const MAX_RESULT_COUNT = 100;

interface RankedPath {
  path: string;
  /** Indexes of the characters in `path` that the query matched. */
  matchedIndexes: readonly number[];
}

export type PathRanker = (query: string) => RankedPath[];

/** Ranks `paths` by fuzzy match. An empty query keeps their order. */
export function createPathRanker(paths: readonly string[]): PathRanker {
  const snapshot = fuzzysort.snapshot(paths);
  const rankPaths: PathRanker = (query) =>
    fuzzysort
      .go(query.trim(), snapshot, { limit: MAX_RESULT_COUNT, threshold: 0 })
      .map((result) => ({ path: result.target, matchedIndexes: result.indexes }));
  // The first search builds the snapshot's index, which costs several times more than a keystroke.
  rankPaths('');
  return rankPaths;
}
