import type { DeviceService } from '@/services/DeviceService';

/** Below this, a build or clone is likely to fill the disk. */
const LOW_STORAGE_THRESHOLD_BYTES = 500 * 1024 * 1024;

interface StorageCheck {
  freeStorageBytes: number;
  isLow: boolean;
}

export async function checkFreeStorage(device: DeviceService): Promise<StorageCheck> {
  const freeStorageBytes = await device.getFreeStorageBytes();
  return { freeStorageBytes, isLow: freeStorageBytes < LOW_STORAGE_THRESHOLD_BYTES };
}
