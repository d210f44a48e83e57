import { type Diagnostic, sortBySeverity } from '@/lib/model/diagnostic';
import type { FileLocation } from '@/lib/model/position';

import { convertUriToPath } from './fileUri';

export function getProblemLocation({ fileUri, range }: Diagnostic): FileLocation {
  return { path: convertUriToPath(fileUri), line: range.startLine, column: range.startCol };
}

function compareLocations(first: FileLocation, second: FileLocation): number {
  if (first.path !== second.path) return first.path < second.path ? -1 : 1;
  return first.line - second.line || first.column - second.column;
}

/**
 * Returns the start of the problem after or before `cursor`, wrapping around the project. Only the
 * highest severity is considered, so that warnings are skipped while any error exists.
 */
export function findAdjacentProblem(
  problems: readonly Diagnostic[],
  cursor: FileLocation | undefined,
  step: 1 | -1,
): FileLocation | undefined {
  const worstSeverity = sortBySeverity(problems)[0]?.severity;
  const locations = problems
    .filter(({ severity }) => severity === worstSeverity)
    .map(getProblemLocation)
    .sort((first, second) => step * compareLocations(first, second));
  const followingLocation =
    cursor && locations.find((location) => step * compareLocations(location, cursor) > 0);
  return followingLocation ?? locations[0];
}
