import { getProjectCacheDirectory } from '@/lib/appDirectories';

import { checkFreeStorage } from '../device/lowStorage';
import type { System } from '../System';
import { deleteAtomically } from './deleteAtomically';

type CacheSystem = Pick<System, 'device' | 'directories' | 'fileSystem'>;

/** The open project's cache is left out, because its language server is using it. */
export async function listEvictableCaches(
  { directories, fileSystem }: CacheSystem,
  openProjectId: string | null,
): Promise<string[]> {
  if ((await fileSystem.getFileInfo(directories.projectCache)) === null) return [];
  const entries = await fileSystem.listDirectory(directories.projectCache);
  return entries
    .filter(({ name }) => name !== openProjectId)
    .map(({ name }) => getProjectCacheDirectory(directories, name));
}

export async function evictCachesIfStorageIsLow(
  system: CacheSystem,
  openProjectId: string | null,
): Promise<void> {
  const { isLow } = await checkFreeStorage(system.device);
  if (isLow) await deleteAtomically(system, await listEvictableCaches(system, openProjectId));
}
