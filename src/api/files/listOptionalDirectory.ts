import type { DirectoryEntry, FileSystemService } from '@/services/FileSystemService';

import { hasPath } from './hasPath';

/** Resolves to an empty list when `directory` does not exist. */
export async function listOptionalDirectory(
  fileSystem: FileSystemService,
  directory: string,
): Promise<DirectoryEntry[]> {
  return (await hasPath(fileSystem, directory)) ? fileSystem.listDirectory(directory) : [];
}
