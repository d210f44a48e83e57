import { hasPath } from '@/api/files/hasPath';
import { readTextFile, writeTextFile } from '@/api/files/textFiles';
import type { DiskConflict } from '@/lib/documents/Document';
import { markFileSaved } from '@/lib/documents/fileState';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { describeError, UserError } from '@/lib/errors';
import { getBaseName, getParentDirectory } from '@/lib/paths';

import { reloadFile, synchronizeFile } from './diskChanges';
import type { OpenFilesContext } from './OpenFilesContext';
import type { ProjectTabs } from './ProjectTabs';

const CONFLICT_MESSAGES: Record<DiskConflict, string> = {
  changed: 'It was changed outside the editor. Choose a version in its tab.',
  deleted: 'It was moved or deleted outside the editor. Choose what to do in its tab.',
};

/** Each method rejects with a `UserError` that names the file and the cause. */
export interface FileWriter {
  /** Saves a dirty file, unless that would overwrite an outside change. */
  writeFile: (fileId: string) => Promise<void>;
  keepEditorVersion: (fileId: string) => Promise<void>;
  keepDiskVersion: (fileId: string) => Promise<void>;
}

async function overwriteFile(
  { system, table }: OpenFilesContext,
  writtenFile: OpenFile,
): Promise<void> {
  const checksum = await writeTextFile(system.fileSystem, writtenFile.path, writtenFile);
  const file = table.getFile(writtenFile.id);
  if (file === undefined) return;
  table.putFile(markFileSaved(file, { content: writtenFile.content, checksum }), 'saved');
}

/** Saves a dirty file, unless that would overwrite an outside change. Call it in a disk task. */
export async function writeUnlessConflicting(
  context: OpenFilesContext,
  fileToWrite: OpenFile,
  backUpFile: ProjectTabs['backUpFile'],
): Promise<void> {
  if (!fileToWrite.isDirty) return;
  // If the app died after the write, an older recovery copy would hide the saved text.
  await backUpFile(fileToWrite);
  await synchronizeFile(context, fileToWrite.id);
  const file = context.table.getFile(fileToWrite.id);
  if (file?.conflict) throw new UserError(CONFLICT_MESSAGES[file.conflict]);
  // A different checksum means that the tab has just been reloaded.
  if (file?.savedChecksum === fileToWrite.savedChecksum) await overwriteFile(context, fileToWrite);
}

export function createFileWriter(
  context: OpenFilesContext,
  { backUpFile, flushSession }: ProjectTabs,
): FileWriter {
  const { table, enqueueDiskTask } = context;
  const { fileSystem } = context.system;

  function runFileTask(
    fileId: string,
    verb: 'save' | 'reload',
    task: (file: OpenFile) => Promise<void>,
  ): Promise<void> {
    return enqueueDiskTask(async () => {
      const file = table.getFile(fileId);
      if (file === undefined) return;
      try {
        await task(file);
      } catch (error) {
        throw new UserError(`Cannot ${verb} ${getBaseName(file.path)}: ${describeError(error)}`, {
          cause: error,
        });
      }
    });
  }

  async function recreateFile(file: OpenFile): Promise<void> {
    await fileSystem.createDirectory(getParentDirectory(file.path));
    await overwriteFile(context, file);
  }

  async function revertFile({ id, path }: OpenFile): Promise<void> {
    if (!(await hasPath(fileSystem, path))) {
      table.removeFile(id);
    } else {
      const savedText = await readTextFile(fileSystem, path);
      const file = table.getFile(id);
      if (file !== undefined) reloadFile(table, file, savedText);
    }
    await flushSession();
  }

  return {
    writeFile: (fileId) =>
      runFileTask(fileId, 'save', (file) => writeUnlessConflicting(context, file, backUpFile)),
    keepEditorVersion: (fileId) => runFileTask(fileId, 'save', recreateFile),
    keepDiskVersion: (fileId) => runFileTask(fileId, 'reload', revertFile),
  };
}
