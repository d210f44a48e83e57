import type { OffsetRange } from '@/lib/documents/positions';

import type { TextMatch } from './lineMatcher';

/** `current` stays on a match that starts at the selection, as when the query grows. */
export type MatchDirection = 'current' | 'next' | 'previous';

/** Returns the index of the match that `selection` covers exactly, or -1. */
export function findSelectedIndex(matches: readonly TextMatch[], selection: OffsetRange): number {
  return matches.findIndex(({ from, to }) => from === selection.from && to === selection.to);
}

/** Wraps around at both ends of the document. */
export function findAdjacentMatch(
  matches: readonly TextMatch[],
  selection: OffsetRange,
  direction: MatchDirection,
): TextMatch | undefined {
  if (direction === 'previous') {
    return matches.findLast((match) => match.from < selection.from) ?? matches.at(-1);
  }
  const skipsSelection = direction === 'next' && findSelectedIndex(matches, selection) !== -1;
  const minimumOffset = skipsSelection ? selection.from + 1 : selection.from;
  return matches.find((match) => match.from >= minimumOffset) ?? matches[0];
}
