import type { PathOperation } from '@/lib/documents/FileOperation';
import { getOffsetAtPosition, getPositionAtOffset } from '@/lib/documents/positions';
import type { FileLocation } from '@/lib/model/position';
import { isSameOrInside, mapPathThroughMove } from '@/lib/paths';

import type { FileTable } from './FileTable';
import type { OpenFileEvent } from './OpenFilesStore';

/** Returns `location` itself when `event` does not move it. */
function mapLocation(location: FileLocation, event: OpenFileEvent): FileLocation {
  const { path } = event.file;
  if (event.type === 'renamed' && event.oldPath === location.path) return { ...location, path };
  if (event.type !== 'changed' || path !== location.path) return location;

  const { startState, changes, newDoc } = event.transaction;
  const offset = changes.mapPos(getOffsetAtPosition(startState.doc, location));
  const { line, column } = getPositionAtOffset(newDoc, offset);
  return line === location.line && column === location.column ? location : { path, line, column };
}

/** Covers the origins in closed files too, for which there are no events. */
export function mapJumpHistory(
  jumpHistory: readonly FileLocation[],
  operation: PathOperation,
): readonly FileLocation[] {
  if (operation.type === 'delete') {
    return jumpHistory.filter(({ path }) => !isSameOrInside(path, operation.path));
  }
  if (operation.type !== 'rename') return jumpHistory;
  return jumpHistory.map((location) => ({
    ...location,
    path: mapPathThroughMove(location.path, operation.path, operation.newPath),
  }));
}

/** Keeps each origin in the jump history on its text through edits and renames. */
export function trackJumpHistory(table: FileTable): void {
  table.onFileEvent((event) => {
    const oldHistory = table.getState().jumpHistory;
    const jumpHistory = oldHistory.map((location) => mapLocation(location, event));
    if (jumpHistory.some((location, index) => location !== oldHistory[index])) {
      table.setState({ jumpHistory });
    }
  });
}
