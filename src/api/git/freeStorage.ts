import { UserError } from '@/lib/errors';
import { formatBytes } from '@/lib/formatBytes';
import type { DeviceService } from '@/services/DeviceService';

/** Room for a second copy of the index, the new objects of a merge, and saving the open files. */
const RESERVED_BYTES = 10 * 1024 ** 2;

/** git does not stop at a full disk: it truncates the files that do not fit, and goes on. */
export async function assertFreeStorage(device: DeviceService, byteCount = 0): Promise<void> {
  const freeBytes = await device.getFreeStorageBytes();
  const requiredBytes = byteCount + RESERVED_BYTES;
  if (freeBytes >= requiredBytes) return;
  throw new UserError(
    `This needs ${formatBytes(requiredBytes)} of storage, and only ${formatBytes(freeBytes)} is free. You can free space under Storage in Settings.`,
  );
}
