import { diffArrays } from 'diff';
import { range, takeWhile } from 'es-toolkit';

/** The comparison costs the square of the edit distance, and runs on the JS thread. */
const MAX_EDIT_DISTANCE = 400;

export interface LineChange {
  /** Index in the current lines. A deletion marks the line that follows it, or the last line. */
  lineIndex: number;
  kind: 'added' | 'modified' | 'deleted';
}

function markRange(startIndex: number, endIndex: number, kind: LineChange['kind']): LineChange[] {
  return range(startIndex, endIndex).map((lineIndex) => ({ lineIndex, kind }));
}

function markDeletion(lineIndex: number, currentLines: string[]): LineChange {
  return { lineIndex: Math.min(lineIndex, currentLines.length - 1), kind: 'deleted' };
}

/** Treats everything from the first difference to the last as one change. */
function markOuterRange(baseLines: string[], currentLines: string[]): LineChange[] {
  const startIndex = takeWhile(currentLines, (line, index) => line === baseLines[index]).length;
  const reversedBaseLines = baseLines.slice(startIndex).reverse();
  const commonSuffix = takeWhile(
    currentLines.slice(startIndex).reverse(),
    (line, index) => line === reversedBaseLines[index],
  );
  const endIndex = currentLines.length - commonSuffix.length;
  if (endIndex === startIndex) return [markDeletion(startIndex, currentLines)];
  return markRange(startIndex, endIndex, 'modified');
}

export function computeLineChanges(baseLines: string[], currentLines: string[]): LineChange[] {
  const parts = diffArrays(baseLines, currentLines, { maxEditLength: MAX_EDIT_DISTANCE });
  if (parts === undefined) return markOuterRange(baseLines, currentLines);

  const changes: LineChange[] = [];
  let startIndex = 0;
  for (const [partIndex, part] of parts.entries()) {
    if (part.added) {
      const kind = parts[partIndex - 1]?.removed ? 'modified' : 'added';
      changes.push(...markRange(startIndex, startIndex + part.count, kind));
    } else if (part.removed && !parts[partIndex + 1]?.added) {
      changes.push(markDeletion(startIndex, currentLines));
    }
    if (!part.removed) startIndex += part.count;
  }
  return changes;
}
