import { UserError } from '@/lib/errors';
import { formatBytes } from '@/lib/formatBytes';
import type { DeviceService } from '@/services/DeviceService';

/** Below this, a build or clone is likely to fill the disk. */
const LOW_STORAGE_THRESHOLD_BYTES = 500 * 1024 * 1024;

/** Enough for a copy of git's index, the objects of a merge, a Cargo.lock, and saving open files. */
const RESERVED_BYTES = 10 * 1024 ** 2;

interface StorageCheck {
  freeStorageBytes: number;
  isLow: boolean;
}

export async function checkFreeStorage(device: DeviceService): Promise<StorageCheck> {
  const freeStorageBytes = await device.getFreeStorageBytes();
  return { freeStorageBytes, isLow: freeStorageBytes < LOW_STORAGE_THRESHOLD_BYTES };
}

/** On a full disk git truncates the files that it checks out, and cargo truncates Cargo.lock. */
export async function assertFreeStorage(device: DeviceService, byteCount = 0): Promise<void> {
  const freeBytes = await device.getFreeStorageBytes();
  const requiredBytes = byteCount + RESERVED_BYTES;
  if (freeBytes >= requiredBytes) return;
  throw new UserError(
    `This needs ${formatBytes(requiredBytes)} of storage, and only ${formatBytes(freeBytes)} is free. You can free space under Storage in Settings.`,
  );
}
