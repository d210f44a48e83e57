import { sumBy } from 'es-toolkit';

import type { ToolchainManifest } from '@/lib/runtime/manifest';

/**
 * These limits keep the archives and the app within the 2 GB that setup requires, with space left
 * for projects.
 */
const MAX_TOTAL_ARCHIVE_BYTES = 340_000_000;
const MAX_SETUP_BYTES = 1_100_000_000;

export function checkSizeLimits(archives: ToolchainManifest['archives']): void {
  const totalArchiveBytes = sumBy(Object.values(archives), ({ sizeBytes }) => sizeBytes);
  const setupBytes = archives.main.unpackedSizeBytes;
  if (totalArchiveBytes > MAX_TOTAL_ARCHIVE_BYTES || setupBytes > MAX_SETUP_BYTES) {
    throw new Error(
      `Archives are too large: totalArchiveBytes=${totalArchiveBytes} (limit ${MAX_TOTAL_ARCHIVE_BYTES}), ` +
        `setupBytes=${setupBytes} (limit ${MAX_SETUP_BYTES})`,
    );
  }
}
