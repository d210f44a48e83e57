import { attempt } from 'es-toolkit';

import type { OffsetRange } from '@/lib/documents/positions';

import { expandReplacement } from './expandReplacement';
import { createLineMatcher, type TextMatch } from './lineMatcher';
import type { LineResult } from './ripgrepOutput';
import type { SearchQuery } from './SearchQuery';

export const UNSUPPORTED_PATTERN_MESSAGE =
  'Groups and Whole word cannot be used with this pattern.';

export type LineChange = OffsetRange & { insert: string };

type MatchedLine = Pick<LineResult, 'text' | 'matches'>;

/** Returns null for a line whose matches or groups are not known exactly. */
export type LineReplacer = (line: MatchedLine) => LineChange[] | null;

/**
 * Replaces ripgrep's matches. The app's own matcher, which supports less syntax, supplies the
 * capture groups.
 */
export function createLineReplacer(query: SearchQuery, replacement: string): LineReplacer {
  const [, matchLine] = attempt(() => createLineMatcher(query));
  const needsGroups = query.isRegex && replacement.includes('$');

  function resolveMatches({ text, matches }: MatchedLine): TextMatch[] | null {
    if (!needsGroups && !query.isWholeWord) {
      const groups = query.isRegex ? new Map<string, string>() : null;
      return matches.map((range) => ({ ...range, groups }));
    }
    const ownMatches = matchLine?.(text) ?? [];
    // The JSON of ripgrep 13 can start a whole word one character late, so only the ends count.
    const isSameMatch = ({ from, to }: OffsetRange, index: number): boolean =>
      to === matches[index]?.to && (query.isWholeWord || from === matches[index].from);
    return ownMatches.length === matches.length && ownMatches.every(isSameMatch)
      ? ownMatches
      : null;
  }

  return (line) =>
    resolveMatches(line)?.map((match) => ({
      from: match.from,
      to: match.to,
      insert: expandReplacement(replacement, match),
    })) ?? null;
}
