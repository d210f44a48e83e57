import { diffArrays } from 'diff';
import { range, takeWhile } from 'es-toolkit';

/** The diff takes quadratic time in the edit distance, and runs on the JavaScript thread. */
const MAX_EDIT_DISTANCE = 400;

/** `lineCount` current lines from `startIndex` have replaced `oldLines`. */
export interface LineChange {
  startIndex: number;
  lineCount: number;
  oldLines: string[];
}

/** Treats everything from the first difference to the last as one change. */
function findOuterChange(baseLines: string[], currentLines: string[]): LineChange {
  const startIndex = takeWhile(currentLines, (line, index) => line === baseLines[index]).length;
  const reversedBaseLines = baseLines.slice(startIndex).reverse();
  const suffixLength = takeWhile(
    currentLines.slice(startIndex).reverse(),
    (line, index) => line === reversedBaseLines[index],
  ).length;
  return {
    startIndex,
    lineCount: currentLines.length - suffixLength - startIndex,
    oldLines: baseLines.slice(startIndex, baseLines.length - suffixLength),
  };
}

/** Returns the indexes of the `lines` that `otherLines` has too. */
function listSharedIndexes(lines: string[], otherLines: string[]): number[] {
  const otherLineSet = new Set<string | undefined>(otherLines);
  return range(lines.length).filter((index) => otherLineSet.has(lines[index]));
}

/**
 * As git does, this compares only the lines that both texts have, since no other line can match.
 * New and rewritten lines therefore add nothing to the edit distance.
 */
export function computeLineChanges(baseLines: string[], currentLines: string[]): LineChange[] {
  const baseIndexes = listSharedIndexes(baseLines, currentLines);
  const currentIndexes = listSharedIndexes(currentLines, baseLines);
  const parts = diffArrays(
    baseIndexes.map((index) => baseLines[index]),
    currentIndexes.map((index) => currentLines[index]),
    { maxEditLength: MAX_EDIT_DISTANCE },
  );
  if (parts === undefined) return [findOuterChange(baseLines, currentLines)];

  const changes: LineChange[] = [];
  let baseStartIndex = 0;
  let startIndex = 0;

  /** The lines since the previous match are a change. The end of both texts is the last match. */
  function addMatch(baseIndex = baseLines.length, index = currentLines.length): void {
    if (baseIndex > baseStartIndex || index > startIndex) {
      const oldLines = baseLines.slice(baseStartIndex, baseIndex);
      changes.push({ startIndex, lineCount: index - startIndex, oldLines });
    }
    baseStartIndex = baseIndex + 1;
    startIndex = index + 1;
  }

  let baseCount = 0;
  let currentCount = 0;
  for (const { added, removed, count } of parts) {
    for (let offset = 0; offset < count && !added && !removed; offset++) {
      addMatch(baseIndexes[baseCount + offset], currentIndexes[currentCount + offset]);
    }
    if (!added) baseCount += count;
    if (!removed) currentCount += count;
  }
  addMatch();
  return changes;
}
