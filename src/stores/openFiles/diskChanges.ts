import { isEqual } from 'es-toolkit';

import { hasPath } from '@/api/files/hasPath';
import { decodeFileBytes, readFileBytes } from '@/api/files/textFiles';
import type { DiskConflict } from '@/lib/documents/Document';
import { applyTransaction } from '@/lib/documents/editHistory';
import { markFileSaved, type SavedText, updateOpenFile } from '@/lib/documents/fileState';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { replaceContent } from '@/lib/documents/replaceContent';
import { serializeText } from '@/lib/documents/textFormat';
import { UserError } from '@/lib/errors';
import { getBaseName } from '@/lib/paths';
import type { FileInfo } from '@/services/FileSystemService';

import type { FileTable } from './FileTable';
import { type OpenFilesContext, resolveProjectDirectory } from './OpenFilesContext';
import type { OpenFilesActions } from './OpenFilesStore';
import { selectPaneFiles } from './selectors';

type DiskState =
  | { type: 'unchanged' }
  | { type: 'text'; savedText: SavedText }
  | { type: 'unavailable'; conflict: DiskConflict; reason: string };

async function readDiskState({ system }: OpenFilesContext, file: OpenFile): Promise<DiskState> {
  try {
    // Timestamps miss a change that keeps the size within one clock tick, so this compares bytes.
    const fileBytes = await readFileBytes(system.fileSystem, file.path);
    if (fileBytes === null) {
      return { type: 'unavailable', conflict: 'deleted', reason: 'It was moved or deleted.' };
    }
    const isUnchanged = fileBytes.checksum === file.savedChecksum && file.conflict === null;
    return isUnchanged
      ? { type: 'unchanged' }
      : { type: 'text', savedText: decodeFileBytes(fileBytes) };
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    return { type: 'unavailable', conflict: 'changed', reason: error.message };
  }
}

/** Reloading is an undo step, so the replaced text can be restored. */
export function reloadFile(table: FileTable, file: OpenFile, savedText: SavedText): void {
  const transaction = replaceContent(file.editorState, savedText.content, 'reload');
  // New line endings alone make no undo step, so any earlier step would restore the old endings.
  const isHistoryStale =
    !transaction.docChanged && serializeText(file) !== serializeText(savedText);
  const baseFile = isHistoryStale ? { ...file, undoStack: [], redoStack: [] } : file;
  const reloadedFile = applyTransaction(baseFile, transaction, Date.now(), savedText.textFormat);
  const { content } = reloadedFile;
  table.applyUpdate({ file: markFileSaved(reloadedFile, { ...savedText, content }), transaction });
}

function applyDiskText(table: FileTable, file: OpenFile, savedText: SavedText): void {
  if (savedText.checksum === file.savedChecksum) {
    // The outside change behind the conflict has been reverted.
    table.putFile(markFileSaved(file, savedText));
  } else if (!file.isDirty || savedText.content.eq(file.content)) {
    reloadFile(table, file, savedText);
  } else {
    table.putFile(updateOpenFile(file, { conflict: 'changed' }));
  }
}

/** Brings a tab up to date with its file, and never drops unsaved text. Call it in a disk task. */
export async function synchronizeFile(context: OpenFilesContext, fileId: string): Promise<void> {
  const { system, feedback, table } = context;
  const fileBeforeRead = table.getFile(fileId);
  if (fileBeforeRead === undefined) return;
  const projectDirectory = resolveProjectDirectory(context, fileBeforeRead.projectId);
  const diskState = await readDiskState(context, fileBeforeRead);
  if (diskState.type === 'unchanged') return;

  // While a project is being renamed, all of its files are missing and none is deleted.
  if (!(await hasPath(system.fileSystem, projectDirectory))) {
    throw new UserError('The project’s folder was moved or deleted. Look for it in Projects.');
  }

  const file = table.getFile(fileId);
  if (file === undefined) return;
  if (diskState.type === 'text') {
    applyDiskText(table, file, diskState.savedText);
  } else if (file.isDirty) {
    table.putFile(updateOpenFile(file, { conflict: diskState.conflict }));
  } else {
    table.removeFile(fileId);
    feedback.getState().showToast(`Closed ${getBaseName(file.path)}: ${diskState.reason}`);
  }
}

/** Only the active tab is polled, so another can lag behind its file. Call it in a disk task. */
export async function synchronizeAffectedTabs(
  context: OpenFilesContext,
  projectId: string,
  operations: readonly { path: string }[],
): Promise<void> {
  const paths = new Set(operations.map(({ path }) => path));
  for (const file of context.table.listProjectFiles(projectId)) {
    if (paths.has(file.path)) await synchronizeFile(context, file.id);
  }
}

/** A file that cannot be read is left as it is: the next save checks it again and reports. */
export function createDiskCheckActions(
  context: OpenFilesContext,
  emitDiskChange: () => void,
): Pick<OpenFilesActions, 'checkDiskChanges' | 'checkActiveFile'> {
  const { system, projects, table, enqueueDiskTask } = context;
  let lastPoll: { path: string; fileInfo: FileInfo | null }[] = [];

  async function checkFiles(files: readonly OpenFile[]): Promise<void> {
    await Promise.allSettled(
      files.map((file) => enqueueDiskTask(() => synchronizeFile(context, file.id))),
    );
  }

  return {
    async checkDiskChanges() {
      const { activeProjectId } = projects.getState();
      if (activeProjectId === null) return;
      await checkFiles(table.listProjectFiles(activeProjectId));
      emitDiskChange();
    },
    async checkActiveFile() {
      const files = selectPaneFiles(table.getState());
      const poll = await Promise.all(
        files.map(async ({ path }) => ({
          path,
          fileInfo: await system.fileSystem.getFileInfo(path).catch(() => null),
        })),
      );
      if (isEqual(poll, lastPoll)) return;
      lastPoll = poll;
      await checkFiles(files);
    },
  };
}
