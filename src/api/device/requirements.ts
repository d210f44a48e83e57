import type { DeviceService } from '@/services/DeviceService';

const GIB = 1024 ** 3;
const REQUIRED_STORAGE_BYTES = 2 * GIB;
const REQUIRED_MEMORY_BYTES = 3 * GIB;

/** Android reports the installed RAM minus what the kernel and the modem reserve. */
const MIN_REPORTED_MEMORY_BYTES = 2.5 * GIB;

export interface Requirement {
  measuredBytes: number;
  requiredBytes: number;
  isMet: boolean;
}

export interface DeviceRequirements {
  storage: Requirement;
  memory: Requirement;
}

export async function checkRequirements(device: DeviceService): Promise<DeviceRequirements> {
  const freeStorageBytes = await device.getFreeStorageBytes();
  const totalMemoryBytes = await device.getTotalMemoryBytes();
  return {
    storage: {
      measuredBytes: freeStorageBytes,
      requiredBytes: REQUIRED_STORAGE_BYTES,
      isMet: freeStorageBytes >= REQUIRED_STORAGE_BYTES,
    },
    memory: {
      measuredBytes: totalMemoryBytes,
      requiredBytes: REQUIRED_MEMORY_BYTES,
      isMet: totalMemoryBytes >= MIN_REPORTED_MEMORY_BYTES,
    },
  };
}
