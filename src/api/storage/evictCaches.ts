import { getProjectCacheDirectory } from '@/lib/appDirectories';
import { selectUnusedEntries } from '@/lib/cargo/crateCacheEviction';

import { checkFreeStorage } from '../device/lowStorage';
import { listOptionalDirectory } from '../files/listOptionalDirectory';
import type { System } from '../System';
import { deleteAtomically } from './deleteAtomically';
import { evictCrates } from './evictCrates';

type CacheSystem = Pick<System, 'device' | 'directories' | 'fileSystem' | 'processRunner'>;

/** The open project's cache is left out, because its language server is using it. */
export async function listEvictableCaches(
  { directories, fileSystem }: CacheSystem,
  openProjectId: string | null,
): Promise<string[]> {
  const entries = await listOptionalDirectory(fileSystem, directories.projectCache);
  return entries
    .filter(({ name }) => name !== openProjectId)
    .map(({ name }) => getProjectCacheDirectory(directories, name));
}

export async function evictCachesIfStorageIsLow(
  system: CacheSystem,
  openProjectId: string | null,
): Promise<void> {
  const { isLow } = await checkFreeStorage(system.device);
  if (!isLow) return;
  await deleteAtomically(system, await listEvictableCaches(system, openProjectId));
  await evictCrates(system, selectUnusedEntries);
}
