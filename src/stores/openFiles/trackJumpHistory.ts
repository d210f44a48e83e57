import { getOffsetAtPosition, getPositionAtOffset } from '@/lib/documents/positions';
import type { FileLocation } from '@/lib/model/position';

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
