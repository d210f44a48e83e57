import { hasErrorCode, UserError } from '@/lib/errors';
import { formatBytes } from '@/lib/formatBytes';
import type { ArchiveName } from '@/lib/runtime/manifest';
import type { ToolchainBundle } from '@/services/ToolchainService';

import type { System } from '../System';

const ARCHIVE_LABELS: Record<ArchiveName, string> = {
  main: 'The Rust tools',
  buildTools: 'The extra build tools',
};

export interface UnpackOptions {
  abortSignal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Extracts an archive of the app. After a failure, the caller deletes `outputDirectory`. */
export async function unpackArchive(
  { device, toolchain }: Pick<System, 'device' | 'toolchain'>,
  { manifest }: ToolchainBundle,
  request: UnpackOptions & { name: ArchiveName; outputDirectory: string },
): Promise<void> {
  const { name, outputDirectory, abortSignal, onProgress } = request;
  const requiredBytes = manifest.archives[name].unpackedSizeBytes;
  const freeBytes = await device.getFreeStorageBytes();
  if (freeBytes < requiredBytes) {
    throw new UserError(
      `${ARCHIVE_LABELS[name]} need ${formatBytes(requiredBytes)}, but only ${formatBytes(freeBytes)} is free. Free some space and try again.`,
    );
  }

  const cancelExtraction = (): void => toolchain.cancelExtraction();
  const unsubscribe = toolchain.onExtractionProgress((fraction) => {
    // A cancellation that came before the extraction began has had no effect.
    if (abortSignal.aborted) cancelExtraction();
    else onProgress(fraction);
  });
  abortSignal.addEventListener('abort', cancelExtraction);
  try {
    await toolchain.extractArchive(name, outputDirectory);
  } catch (error) {
    if (!hasErrorCode(error, 'EBADMSG')) throw error;
    throw new UserError(
      'This copy of Peacrab is damaged. Download it again and install it over this one.',
      { cause: error },
    );
  } finally {
    abortSignal.removeEventListener('abort', cancelExtraction);
    unsubscribe();
  }
}
