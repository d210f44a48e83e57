import { getRelativePath } from '@/lib/paths';
import type { CopyOptions } from '@/services/DocumentService';
import type { DirectoryEntry, FileSystemService } from '@/services/FileSystemService';

import { createPosixError } from '../posixError';

/** Android's shared storage replaces these characters in a name. */
const UNSTORABLE_CHARACTER_PATTERN = /["*:<>?\\|]/;

export type CopyFile = (sourcePath: string, destinationPath: string) => Promise<void>;

export interface TreeCopy extends CopyOptions {
  sourcePath: string;
  destinationPath: string;
  isToStorage: boolean;
}

interface CopyContext {
  fileSystem: FileSystemService;
  copyFile: CopyFile;
  isCancelled: () => boolean;
  onProgress: (byteCount: number) => void;
}

function assertStorable(entries: DirectoryEntry[]): void {
  const foldedNames = new Set<string>();
  for (const { name, isSymlink } of entries) {
    const isNameInUse = foldedNames.has(name.toLowerCase());
    if (isSymlink || isNameInUse || UNSTORABLE_CHARACTER_PATTERN.test(name)) {
      throw createPosixError('EINVAL', name);
    }
    foldedNames.add(name.toLowerCase());
  }
}

/** Copies a file or a tree by the rules of `DocumentService`. */
export async function copyTree(copy: TreeCopy, context: CopyContext): Promise<void> {
  const { excludedPaths = [], maxByteCount = Infinity, maxEntryCount = Infinity } = copy;
  const { fileSystem } = context;
  let entryCount = 0;
  let byteCount = 0;

  async function copyDirectory(sourcePath: string, destinationPath: string): Promise<void> {
    const entries = (await fileSystem.listDirectory(sourcePath)).filter(
      ({ name }) =>
        !excludedPaths.includes(getRelativePath(copy.sourcePath, `${sourcePath}/${name}`)),
    );
    if (copy.isToStorage) assertStorable(entries);
    await fileSystem.createDirectory(destinationPath);
    for (const { name } of entries) {
      await copyEntry(`${sourcePath}/${name}`, `${destinationPath}/${name}`);
    }
  }

  async function copyEntry(sourcePath: string, destinationPath: string): Promise<void> {
    const info = await fileSystem.getFileInfo(sourcePath);
    if (info === null) throw createPosixError('ENOENT', sourcePath);
    entryCount++;
    if (info.kind === 'file') byteCount += info.sizeBytes;
    if (entryCount > maxEntryCount) throw createPosixError('E2BIG', sourcePath);
    if (byteCount > maxByteCount) throw createPosixError('EFBIG', sourcePath);

    context.onProgress(byteCount);
    if (context.isCancelled()) throw createPosixError('ECANCELED', sourcePath);
    if (info.kind === 'directory') await copyDirectory(sourcePath, destinationPath);
    else await context.copyFile(sourcePath, destinationPath);
  }

  if ((await fileSystem.getFileInfo(copy.destinationPath)) !== null) {
    throw createPosixError(copy.isToStorage ? 'EINVAL' : 'EEXIST', copy.destinationPath);
  }
  try {
    await copyEntry(copy.sourcePath, copy.destinationPath);
  } catch (error) {
    await fileSystem.deletePath(copy.destinationPath);
    throw error;
  }
}
