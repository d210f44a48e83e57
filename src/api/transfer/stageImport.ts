import {
  createByteLimitError,
  createEntryLimitError,
  createMissingManifestError,
  getMaxImportByteCount,
  MAX_IMPORT_ENTRY_COUNT,
} from '@/lib/archive/importRules';
import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import { hasErrorCode } from '@/lib/errors';
import type { TaskContext } from '@/lib/model/cancellableTask';
import type { StorageDocument } from '@/services/DocumentService';

import { runCopy } from '../documents/runCopy';
import type { System } from '../System';
import { extractArchive, type StagedImport } from './extractArchive';
import { findStoredBuildOutput } from './findStoredBuildOutput';

type ImportSystem = Pick<System, 'device' | 'documents' | 'fileSystem' | 'processRunner'>;

async function copyWithinLimits(
  { device, documents }: ImportSystem,
  { uri, excludedPaths }: { uri: string; excludedPaths?: string[] },
  destinationPath: string,
  context: TaskContext,
): Promise<void> {
  const maxByteCount = getMaxImportByteCount(await device.getFreeStorageBytes());
  const rules = { maxByteCount, maxEntryCount: MAX_IMPORT_ENTRY_COUNT, excludedPaths };
  try {
    await runCopy(documents, context, (copyId) =>
      documents.copyFromStorage(uri, destinationPath, { copyId, ...rules }),
    );
  } catch (error) {
    if (hasErrorCode(error, 'EFBIG')) throw createByteLimitError(maxByteCount);
    if (hasErrorCode(error, 'E2BIG')) throw createEntryLimitError();
    throw error;
  }
}

/**
 * Copies or extracts the picked source into `stagingDirectory`, and resolves to the staged project.
 */
export async function stageImport(
  system: ImportSystem,
  source: StorageDocument,
  stagingDirectory: string,
  context: TaskContext,
): Promise<StagedImport> {
  const outputDirectory = `${stagingDirectory}/project`;
  if (source.isDirectory) {
    const entries = await system.documents.listDocuments(source.uri);
    if (!entries.some(({ name }) => name === CARGO_MANIFEST_NAME))
      throw createMissingManifestError();
    const excludedPaths = await findStoredBuildOutput(
      system.documents,
      entries,
      context.abortSignal,
    );
    await copyWithinLimits(system, { uri: source.uri, excludedPaths }, outputDirectory, context);
    return { directory: outputDirectory, skippedFileCount: 0 };
  }

  const archivePath = `${stagingDirectory}/archive`;
  await copyWithinLimits(system, source, archivePath, context);
  await system.fileSystem.createDirectory(outputDirectory);
  const maxByteCount = getMaxImportByteCount(await system.device.getFreeStorageBytes());
  const extraction = { archivePath, outputDirectory, maxByteCount };
  return extractArchive(system, extraction, context);
}
