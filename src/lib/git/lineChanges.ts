import { diffArrays } from 'diff';
import { takeWhile } from 'es-toolkit';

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

export function computeLineChanges(baseLines: string[], currentLines: string[]): LineChange[] {
  const parts = diffArrays(baseLines, currentLines, { maxEditLength: MAX_EDIT_DISTANCE });
  if (parts === undefined) return [findOuterChange(baseLines, currentLines)];

  const changes: LineChange[] = [];
  let startIndex = 0;
  for (const [partIndex, part] of parts.entries()) {
    const previousPart = parts[partIndex - 1];
    if (part.added) {
      const oldLines = previousPart?.removed ? previousPart.value : [];
      changes.push({ startIndex, lineCount: part.count, oldLines });
    } else if (part.removed && !parts[partIndex + 1]?.added) {
      changes.push({ startIndex, lineCount: 0, oldLines: part.value });
    }
    if (!part.removed) startIndex += part.count;
  }
  return changes;
}
