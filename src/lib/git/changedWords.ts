import { diffArrays } from 'diff';
import { maxBy, sumBy } from 'es-toolkit';

import type { OffsetRange } from '../documents/positions';

/** A run of non-ASCII characters stays in one word, so that no range ends inside a grapheme. */
const WORD_PATTERN = /[\w\u0080-\uffff]+|\s+|[^]/g;

/** The diff takes quadratic time in the edit distance, and runs while a row renders. */
const MAX_EDIT_DISTANCE = 40;

/** Below this, two lines are unrelated, and marking their differences would mark most words. */
const MIN_SIMILARITY = 0.5;

function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

function countCharacters(words: readonly string[]): number {
  return sumBy(words, (word) => word.trim().length);
}

function countSharedCharacters(words: readonly string[], otherWords: readonly string[]): number {
  const otherWordSet = new Set(otherWords);
  return countCharacters(words.filter((word) => otherWordSet.has(word)));
}

/** Returns the fraction of both lines' non-space characters that is in words which both have. */
function getSimilarity(first: readonly string[], second: readonly string[]): number {
  const sharedCount = countSharedCharacters(first, second) + countSharedCharacters(second, first);
  return sharedCount / Math.max(1, countCharacters(first) + countCharacters(second));
}

/** Returns the ranges of `text` that the most similar of `otherTexts` lacks. */
export function findChangedWords(text: string, otherTexts: readonly string[]): OffsetRange[] {
  const words = splitWords(text);
  const otherWords = maxBy(otherTexts.map(splitWords), (other) => getSimilarity(words, other));
  if (otherWords === undefined || getSimilarity(words, otherWords) < MIN_SIMILARITY) return [];

  const ranges: OffsetRange[] = [];
  let offset = 0;
  for (const part of diffArrays(otherWords, words, { maxEditLength: MAX_EDIT_DISTANCE }) ?? []) {
    if (part.removed) continue;
    const from = offset;
    offset += part.value.join('').length;
    if (part.added) ranges.push({ from, to: offset });
  }
  return ranges;
}
