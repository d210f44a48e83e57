import { getStorageReservePath } from '@/lib/appDirectories';

import { hasPath } from '../files/hasPath';
import type { System } from '../System';

/** Enough for the recovery copies of dozens of source files of a usual size. */
const RESERVE_SIZE_BYTES = 1024 ** 2;

/** With less free storage, allocating the reserve could itself fill the disk. */
const MIN_FREE_STORAGE_BYTES = 10 * RESERVE_SIZE_BYTES;

/**
 * A file that is deleted on a full disk, so that unsaved text can still be backed up. Android can
 * end the app while the user is in another one, freeing storage.
 */
export interface StorageReserve {
  /** Does nothing while the reserve exists or does not fit. */
  allocateReserve: () => Promise<void>;
  /** Resolves to whether it freed any storage. */
  releaseReserve: () => Promise<boolean>;
}

export function createStorageReserve({
  device,
  directories,
  fileSystem,
}: Pick<System, 'device' | 'directories' | 'fileSystem'>): StorageReserve {
  const path = getStorageReservePath(directories);
  let isAllocated = false;

  return {
    async allocateReserve() {
      isAllocated ||= await hasPath(fileSystem, path);
      if (isAllocated || (await device.getFreeStorageBytes()) < MIN_FREE_STORAGE_BYTES) return;
      await fileSystem.writeFileAtomically(path, new Uint8Array(RESERVE_SIZE_BYTES));
      isAllocated = true;
    },
    async releaseReserve() {
      isAllocated = false;
      if (!(await hasPath(fileSystem, path))) return false;
      await fileSystem.deletePath(path);
      return true;
    },
  };
}
