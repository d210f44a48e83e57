import { isEqual } from 'es-toolkit';

import { getOffsetAtPosition } from '@/lib/documents/positions';
import type { FileLocation } from '@/lib/model/position';

import type { OpenFilesContext } from './OpenFilesContext';
import type { OpenFilesActions } from './OpenFilesStore';
import { selectActiveFile, selectFileByPath } from './selectors';

/** Back has to pass through every entry before it leaves the editor. */
const MAX_JUMP_HISTORY_LENGTH = 20;

export function createNavigationActions(
  { system, table }: OpenFilesContext,
  openFile: OpenFilesActions['openFile'],
  dispatchTransaction: OpenFilesActions['dispatchTransaction'],
): Pick<OpenFilesActions, 'openLocation' | 'jumpBack'> {
  async function showLocation(location: FileLocation, selectionLength = 0): Promise<string | null> {
    const fileId = await openFile(location.path);
    const file = fileId === null ? undefined : table.getFile(fileId);
    if (file === undefined) return null;
    const anchor = getOffsetAtPosition(file.content, location);
    dispatchTransaction(file.id, {
      selection: { anchor, head: Math.min(anchor + selectionLength, file.content.length) },
      userEvent: 'select.jump',
      scrollIntoView: true,
    });
    return file.id;
  }

  function getCursorLocation(): FileLocation | undefined {
    const file = selectActiveFile(table.getState());
    return file && { path: file.path, line: file.cursorLine, column: file.cursorCol };
  }

  async function jumpBack(): Promise<void> {
    const { jumpHistory } = table.getState();
    const origin = jumpHistory.at(-1);
    if (origin === undefined) return;
    table.setState({ jumpHistory: jumpHistory.slice(0, -1) });
    const isDeleted =
      selectFileByPath(table.getState(), origin.path) === undefined &&
      (await system.fileSystem.getFileInfo(origin.path).catch(() => null)) === null;
    await (isDeleted ? jumpBack() : showLocation(origin));
  }

  return {
    jumpBack,
    async openLocation(location, selectionLength) {
      const origin = getCursorLocation();
      const fileId = await showLocation(location, selectionLength);
      if (fileId !== null && origin !== undefined && !isEqual(origin, getCursorLocation())) {
        const jumpHistory = [...table.getState().jumpHistory, origin];
        table.setState({ jumpHistory: jumpHistory.slice(-MAX_JUMP_HISTORY_LENGTH) });
      }
      return fileId;
    },
  };
}
