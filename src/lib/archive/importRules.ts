import { UserError } from '@/lib/errors';

import { CARGO_MANIFEST_NAME } from '../cargo/projectLayout';

export const MAX_IMPORT_ENTRY_COUNT = 100_000;
export const MAX_IMPORT_BYTES = 2 * 1024 ** 3;

/** Storage that an import leaves free, so that open files can still be saved. */
const RESERVED_BYTES = 100 * 1024 ** 2;

export function getMaxImportByteCount(freeStorageBytes: number): number {
  return Math.min(MAX_IMPORT_BYTES, Math.max(0, freeStorageBytes - RESERVED_BYTES));
}

export function createMissingManifestError(): UserError {
  return new UserError(
    `No ${CARGO_MANIFEST_NAME} found. An import needs one at the top level of the folder or archive.`,
  );
}

export function createEntryLimitError(): UserError {
  return new UserError('This project has more than 100,000 files, the limit for an import.');
}

export function createByteLimitError(maxByteCount: number): UserError {
  return new UserError(
    maxByteCount < MAX_IMPORT_BYTES
      ? 'This project does not fit in the free storage on your phone.'
      : 'This project is larger than 2 GB, the limit for an import.',
  );
}

export function assertWithinLimits(
  size: { entryCount: number; byteCount: number },
  maxByteCount: number,
): void {
  if (size.entryCount > MAX_IMPORT_ENTRY_COUNT) throw createEntryLimitError();
  if (size.byteCount > maxByteCount) throw createByteLimitError(maxByteCount);
}
