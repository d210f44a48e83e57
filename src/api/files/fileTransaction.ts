import { createStagingPath } from '@/lib/appDirectories';
import { UserError } from '@/lib/errors';
import { getBaseName, getParentDirectory } from '@/lib/paths';

import type { System } from '../System';
import { hasPath } from './hasPath';

/** Each method creates missing parent directories, and none replaces an existing path. */
export interface FileTransaction {
  createFile: (path: string) => Promise<void>;
  createDirectory: (path: string) => Promise<void>;
  movePath: (sourcePath: string, destinationPath: string) => Promise<void>;
  deletePath: (path: string) => Promise<void>;
  /** Does nothing for a directory that is not empty or does not exist. */
  deleteEmptyDirectory: (path: string) => Promise<void>;
  /** The directories created so far, outermost first. */
  createdDirectories: readonly string[];
}

/** Runs `task`, and reverts its changes to the file system when it rejects. */
export async function runFileTransaction(
  { fileSystem, directories }: Pick<System, 'fileSystem' | 'directories'>,
  task: (transaction: FileTransaction) => Promise<void>,
): Promise<void> {
  const rollbackSteps: (() => Promise<void>)[] = [];
  const stagedPaths: string[] = [];
  const createdDirectories: string[] = [];

  async function prepareNewPath(path: string): Promise<void> {
    if (await hasPath(fileSystem, path)) {
      throw new UserError(`“${getBaseName(path)}” already exists.`);
    }
    const parentPath = getParentDirectory(path);
    const parentInfo = await fileSystem.getFileInfo(parentPath);
    if (parentInfo === null) {
      await createDirectory(parentPath);
    } else if (parentInfo.kind !== 'directory') {
      throw new UserError(`“${getBaseName(parentPath)}” is not a folder.`);
    }
  }

  async function createFile(path: string): Promise<void> {
    await prepareNewPath(path);
    await fileSystem.writeFileAtomically(path, new Uint8Array());
    rollbackSteps.push(() => fileSystem.deletePath(path));
  }

  async function createDirectory(path: string): Promise<void> {
    await prepareNewPath(path);
    await fileSystem.createDirectory(path);
    createdDirectories.push(path);
    rollbackSteps.push(() => fileSystem.deletePath(path));
  }

  async function movePath(sourcePath: string, destinationPath: string): Promise<void> {
    await prepareNewPath(destinationPath);
    await fileSystem.movePath(sourcePath, destinationPath);
    rollbackSteps.push(() => fileSystem.movePath(destinationPath, sourcePath));
  }

  async function deletePath(path: string): Promise<void> {
    const stagedPath = createStagingPath(directories);
    await movePath(path, stagedPath);
    stagedPaths.push(stagedPath);
  }

  async function deleteEmptyDirectory(path: string): Promise<void> {
    const isDirectory = (await fileSystem.getFileInfo(path))?.kind === 'directory';
    if (isDirectory && (await fileSystem.listDirectory(path)).length === 0) await deletePath(path);
  }

  try {
    await task({
      createFile,
      createDirectory,
      movePath,
      deletePath,
      deleteEmptyDirectory,
      createdDirectories,
    });
  } catch (error) {
    // A failed step ends the rollback, since a later one could delete a file that was not moved back.
    for (const revertStep of rollbackSteps.reverse()) await revertStep();
    throw error;
  }
  // The task has taken effect, and whatever remains in staging is deleted at the next start.
  await Promise.allSettled(stagedPaths.map((path) => fileSystem.deletePath(path)));
}
