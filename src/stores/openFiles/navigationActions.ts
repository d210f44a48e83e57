import { isEqual } from 'es-toolkit';
import { basename } from 'pathe';

import { getOffsetAtPosition } from '@/lib/documents/positions';
import type { FileLocation } from '@/lib/model/position';
import { normalizePath } from '@/lib/paths';

import { loadFile, type OpenFilesContext } from './OpenFilesContext';
import type { OpenFilesActions } from './OpenFilesStore';
import { selectActiveFile, selectFileByPath } from './selectors';

/** Back has to pass through every entry before it leaves the editor. */
const MAX_JUMP_HISTORY_LENGTH = 20;

export function createNavigationActions(
  context: OpenFilesContext,
  dispatchTransaction: OpenFilesActions['dispatchTransaction'],
): Pick<OpenFilesActions, 'activateFile' | 'openFile' | 'openLocation' | 'jumpBack'> {
  const { system, feedback, projects, table, enqueueDiskTask } = context;

  function activateFile(fileId: string): void {
    if (table.getFile(fileId)?.projectId === projects.getState().activeProjectId) {
      table.setState({ activeFileId: fileId });
    }
  }

  async function findOrAddTab(projectId: string, path: string): Promise<string> {
    const existingFile = table.listProjectFiles(projectId).find((file) => file.path === path);
    if (existingFile !== undefined) return existingFile.id;
    const file = await loadFile(context, projectId, path);
    table.putFile(file, 'opened');
    return file.id;
  }

  async function openFile(path: string): Promise<string | null> {
    const { activeProjectId } = projects.getState();
    if (activeProjectId === null) return null;
    try {
      const fileId = await enqueueDiskTask(() =>
        findOrAddTab(activeProjectId, normalizePath(path)),
      );
      activateFile(fileId);
      return fileId;
    } catch (error) {
      feedback.getState().reportError(`Cannot open ${basename(path)}`, error);
      return null;
    }
  }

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
    activateFile,
    jumpBack,
    openFile,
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
