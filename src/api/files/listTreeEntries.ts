import { filterAsync } from 'es-toolkit';

import { COMPILER_CACHE_NAME } from '@/lib/cargo/projectLayout';
import { UserError } from '@/lib/errors';
import { createTreeEntries, type TreeEntry } from '@/lib/fileTree/treeRows';
import { getRelativePath } from '@/lib/paths';
import type { FileSystemService } from '@/services/FileSystemService';

import { isBuildOutput } from './buildOutput';

const GIT_DIRECTORY_NAME = '.git';

async function isHidden(fileSystem: FileSystemService, entry: TreeEntry): Promise<boolean> {
  if (entry.name === GIT_DIRECTORY_NAME || entry.name === COMPILER_CACHE_NAME) return true;
  return entry.isDirectory && isBuildOutput(fileSystem, entry.path);
}

/** Lists the file tree's entries for `directory`: all except `.git` and build output. */
export async function listTreeEntries(
  fileSystem: FileSystemService,
  directory: string,
): Promise<TreeEntry[]> {
  const entries = createTreeEntries(directory, await fileSystem.listDirectory(directory));
  return filterAsync(entries, async (entry) => !(await isHidden(fileSystem, entry)));
}

/** Rejects with a `UserError` when the tree would never show `path`, which is below `directory`. */
export async function assertVisibleInTree(
  fileSystem: FileSystemService,
  directory: string,
  path: string,
): Promise<void> {
  let entryPath = directory;
  for (const name of getRelativePath(directory, path).split('/')) {
    entryPath += `/${name}`;
    if (!(await isHidden(fileSystem, { path: entryPath, name, isDirectory: true }))) continue;
    const content = name === GIT_DIRECTORY_NAME ? 'Git’s own data' : 'build output';
    throw new UserError(`“${name}” is reserved for ${content}. Choose another name.`);
  }
}
