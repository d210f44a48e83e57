import { chunk } from 'es-toolkit';

import type { CacheEntry } from '@/lib/cargo/crateCacheEviction';

import { listOptionalDirectory } from '../files/listOptionalDirectory';
import type { System } from '../System';
import { deleteAtomically } from './deleteAtomically';
import { measureEachPath } from './measureDiskUsage';

/** Keeps the arguments of one `du` far below the kernel's limit. */
const PATHS_PER_COMMAND = 500;

type CrateCacheSystem = Pick<System, 'directories' | 'fileSystem' | 'processRunner'>;

async function listEntries(system: CrateCacheSystem): Promise<CacheEntry[]> {
  const { directories, fileSystem, processRunner } = system;
  const children = await listOptionalDirectory(fileSystem, directories.crateCache);
  const allPaths = children.map(({ name }) => `${directories.crateCache}/${name}`);
  const entries: CacheEntry[] = [];
  for (const paths of chunk(allPaths, PATHS_PER_COMMAND)) {
    for (const usage of await measureEachPath(processRunner, directories.data, paths)) {
      const fileInfo = await fileSystem.getFileInfo(usage.path);
      if (fileInfo === null) continue;
      entries.push({ ...usage, idleDurationMs: Date.now() - fileInfo.modifiedAtMs });
    }
  }
  return entries;
}

/** Deletes entries of the crate cache. Cargo compiles a crate again when its symlink dangles. */
export async function evictCrates(
  system: CrateCacheSystem,
  selectEntries: (entries: readonly CacheEntry[]) => CacheEntry[],
): Promise<void> {
  const paths = selectEntries(await listEntries(system)).map(({ path }) => path);
  await deleteAtomically(system, paths);
}
