import {
  MAX_WEIGHT,
  readEntry,
  type SearchEntry,
  type SearchIndex,
  WEIGHT_BIT_COUNT,
} from './SearchIndex';
import { createPathTerm, splitCasedWords } from './words';

/** About three phone screens of results. */
export const MAX_RESULT_COUNT = 30;

/** Bounds the work of a keystroke. Beyond it, each term contributes only its best entries. */
const MAX_CANDIDATE_COUNT = 1_000;

/** Bounds the work for pasted text. */
const MAX_WORD_COUNT = 8;

/** The minimum share of a term's weight for a prefix match. It grows with the matched length. */
const MIN_PREFIX_FACTOR = 0.4;
const COVERAGE_FACTOR = 0.2;

/** The terms that start with one word of the query, which are adjacent in the index. */
interface TermRange {
  wordLength: number;
  start: number;
  end: number;
  postingCount: number;
}

interface Match {
  index: SearchIndex;
  entryIndex: number;
  score: number;
}

/** Returns the index of the first term that does not sort before `word`. */
function findTermIndex({ terms: { offsets, values } }: SearchIndex, word: string): number {
  let low = 0;
  let high = offsets.length - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const term = String.fromCharCode(...values.subarray(offsets[middle], offsets[middle + 1]));
    if (term < word) low = middle + 1;
    else high = middle;
  }
  return low;
}

function findTermRange(index: SearchIndex, word: string): TermRange {
  const { offsets } = index.entriesByTerm;
  const start = findTermIndex(index, word);
  const end = findTermIndex(index, `${word}\uffff`);
  const postingCount = (offsets[end] ?? 0) - (offsets[start] ?? 0);
  return { wordLength: word.length, start, end, postingCount };
}

function getMatchFactor({ terms }: SearchIndex, termIndex: number, wordLength: number): number {
  const termLength = (terms.offsets[termIndex + 1] ?? 0) - (terms.offsets[termIndex] ?? 0);
  if (termLength === wordLength) return 1;
  return MIN_PREFIX_FACTOR + (COVERAGE_FACTOR * wordLength) / termLength;
}

/** Returns the scores of the entries that have a term in `range`, by entry index. */
function findCandidates(index: SearchIndex, range: TermRange): Map<number, number> {
  const { offsets, values } = index.entriesByTerm;
  const share = Math.min(1, MAX_CANDIDATE_COUNT / range.postingCount);
  const scores = new Map<number, number>();
  for (let termIndex = range.start; termIndex < range.end; termIndex++) {
    const factor = getMatchFactor(index, termIndex, range.wordLength);
    const start = offsets[termIndex] ?? 0;
    const end = start + ((offsets[termIndex + 1] ?? 0) - start) * share;
    for (let offset = start; offset < end; offset++) {
      const posting = values[offset] ?? 0;
      const entryIndex = posting >>> WEIGHT_BIT_COUNT;
      const score = (posting & MAX_WEIGHT) * factor;
      if (score > (scores.get(entryIndex) ?? 0)) scores.set(entryIndex, score);
    }
  }
  return scores;
}

/** Returns the score of the entry's best term in `range`, or 0 when it has none there. */
function scoreEntry(index: SearchIndex, entryIndex: number, range: TermRange): number {
  const { offsets, values } = index.termsByEntry;
  const end = offsets[entryIndex + 1] ?? 0;
  let low = offsets[entryIndex] ?? 0;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((values[middle] ?? 0) >>> WEIGHT_BIT_COUNT < range.start) low = middle + 1;
    else high = middle;
  }
  let score = 0;
  for (let offset = low; offset < end; offset++) {
    const posting = values[offset] ?? 0;
    const termIndex = posting >>> WEIGHT_BIT_COUNT;
    if (termIndex >= range.end) break;
    const factor = getMatchFactor(index, termIndex, range.wordLength);
    score = Math.max(score, (posting & MAX_WEIGHT) * factor);
  }
  return score;
}

/** Inserts the matches of `index` into `bestMatches`, which stays sorted and bounded. */
function collectMatches(index: SearchIndex, words: string[], bestMatches: Match[]): void {
  const [rarestRange, ...otherRanges] = words
    .map((word) => findTermRange(index, word.toLowerCase()))
    .sort((left, right) => left.postingCount - right.postingCount);
  if (rarestRange === undefined) return;
  const pathRange = words.length > 1 ? findTermRange(index, createPathTerm(words)) : null;

  findCandidates(index, rarestRange).forEach((firstScore, entryIndex) => {
    let score = firstScore;
    for (const range of otherRanges) {
      const wordScore = scoreEntry(index, entryIndex, range);
      if (wordScore === 0) return;
      score += wordScore;
    }
    if (pathRange !== null) score += scoreEntry(index, entryIndex, pathRange);
    if (score <= (bestMatches[MAX_RESULT_COUNT - 1]?.score ?? 0)) return;
    const rank = bestMatches.findLastIndex((match) => match.score >= score) + 1;
    bestMatches.splice(rank, 0, { index, entryIndex, score });
    bestMatches.splice(MAX_RESULT_COUNT);
  });
}

/** Returns the entries in which every word of `query` starts a term, the best first. */
export function searchDocs(indexes: readonly SearchIndex[], query: string): SearchEntry[] {
  const words = splitCasedWords(query).slice(0, MAX_WORD_COUNT);
  const bestMatches: Match[] = [];
  for (const index of indexes) collectMatches(index, words, bestMatches);
  return bestMatches.map(({ index, entryIndex }) => readEntry(index, entryIndex));
}
