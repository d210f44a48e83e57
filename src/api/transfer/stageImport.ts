import {
  createByteLimitError,
  createEntryLimitError,
  createMissingManifestError,
  type ImportLimits,
  limitToFreeStorage,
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

interface ImportContext extends TaskContext {
  limits: ImportLimits;
}

async function copyWithinLimits(
  { device, documents }: ImportSystem,
  { uri, excludedPaths }: { uri: string; excludedPaths?: string[] },
  destinationPath: string,
  context: ImportContext,
): Promise<void> {
  const limits = limitToFreeStorage(context.limits, await device.getFreeStorageBytes());
  const rules = { ...limits, excludedPaths };
  try {
    await runCopy(documents, context, (copyId) =>
      documents.copyFromStorage(uri, destinationPath, { copyId, ...rules }),
    );
  } catch (error) {
    if (hasErrorCode(error, 'EFBIG')) throw createByteLimitError(limits);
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
  context: ImportContext,
): Promise<StagedImport> {
  const outputDirectory = `${stagingDirectory}/project`;
  if (source.isDirectory) {
    const entries = await system.documents.listDocuments(source.uri);
    if (!entries.some(({ name }) => name === CARGO_MANIFEST_NAME))
      throw createMissingManifestError();
    const excludedPaths = await findStoredBuildOutput(
      system.documents,
      entries,
      context.limits,
      context.abortSignal,
    );
    await copyWithinLimits(system, { uri: source.uri, excludedPaths }, outputDirectory, context);
    return { directory: outputDirectory, skippedFileCount: 0 };
  }

  const archivePath = `${stagingDirectory}/archive`;
  await copyWithinLimits(system, source, archivePath, context);
  await system.fileSystem.createDirectory(outputDirectory);
  const limits = limitToFreeStorage(context.limits, await system.device.getFreeStorageBytes());
  const extraction = { archivePath, outputDirectory, limits };
  return extractArchive(system, extraction, context);
}
