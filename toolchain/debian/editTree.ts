import { existsSync } from 'node:fs';
import { readlink, rm, symlink } from 'node:fs/promises';
import { dirname, isAbsolute, join, relative } from 'node:path';

import picomatch from 'picomatch';

import { listTree } from '../builder/fileTree';

export async function pruneTree(directory: string, prunedGlobs: string[]): Promise<void> {
  const isPruned = picomatch(prunedGlobs, { dot: true });
  for (const { path } of await listTree(directory)) {
    if (isPruned(path)) await rm(join(directory, path), { recursive: true, force: true });
  }
}

/** The archive is extracted to a directory that is unknown here, so every symlink is relative. */
export async function writeRelativeSymlink(linkPath: string, targetPath: string): Promise<void> {
  await rm(linkPath, { force: true });
  await symlink(relative(dirname(linkPath), targetPath), linkPath);
}

/** The keys and values of `targetPaths` are relative to `directory`. */
export async function addSymlinks(
  directory: string,
  targetPaths: Record<string, string>,
): Promise<void> {
  for (const [linkPath, targetPath] of Object.entries(targetPaths)) {
    await writeRelativeSymlink(join(directory, linkPath), join(directory, targetPath));
  }
}

async function listSymlinks(directory: string): Promise<string[]> {
  const entries = await listTree(directory);
  return entries.filter((entry) => entry.isSymlink).map((entry) => entry.path);
}

export async function makeSymlinksRelative(directory: string): Promise<void> {
  for (const path of await listSymlinks(directory)) {
    const linkPath = join(directory, path);
    const target = await readlink(linkPath);
    if (isAbsolute(target)) await writeRelativeSymlink(linkPath, join(directory, target));
  }
}

/** Returns paths relative to `directory`. */
export async function listDanglingSymlinks(directory: string): Promise<string[]> {
  return (await listSymlinks(directory)).filter((path) => !existsSync(join(directory, path)));
}
