import type { Text } from '@codemirror/state';
import { delay } from 'es-toolkit';

import { TIME_SLICE_MS } from '../timeSlices';
import { createLineMatcher, type TextMatch } from './lineMatcher';
import type { SearchQuery } from './SearchQuery';

/** Resolves to the matches in document order, or to null once `abortSignal` has aborted. */
export async function findMatches(
  content: Text,
  query: SearchQuery,
  abortSignal: AbortSignal,
): Promise<TextMatch[] | null> {
  const matchLine = createLineMatcher(query);
  const matches: TextMatch[] = [];
  let lineOffset = 0;
  let sliceStartMs = Date.now();
  for (const lineText of content.iterLines()) {
    // A final line break ends the last line, and does not start another that `^` could match.
    if (lineOffset === content.length) break;
    for (const { from, to, groups } of matchLine(lineText)) {
      matches.push({ from: lineOffset + from, to: lineOffset + to, groups });
    }
    lineOffset += lineText.length + 1;
    if (Date.now() - sliceStartMs > TIME_SLICE_MS) {
      await delay(0);
      if (abortSignal.aborted) return null;
      sliceStartMs = Date.now();
    }
  }
  return matches;
}
