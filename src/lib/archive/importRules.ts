import { UserError } from '@/lib/errors';

import { CARGO_MANIFEST_NAME } from '../cargo/projectLayout';

export interface ImportLimits {
  maxByteCount: number;
  maxEntryCount: number;
}

/** A larger import needs a confirmation, since a small archive can unpack to any size. */
export const DEFAULT_IMPORT_LIMITS: ImportLimits = {
  maxByteCount: 2 * 1024 ** 3,
  maxEntryCount: 100_000,
};

/** Finite, because these numbers are passed to native code. */
export const CONFIRMED_IMPORT_LIMITS: ImportLimits = {
  maxByteCount: Number.MAX_SAFE_INTEGER,
  maxEntryCount: Number.MAX_SAFE_INTEGER,
};

/** Storage that an import leaves free, so that open files can still be saved. */
const RESERVED_BYTES = 100 * 1024 ** 2;

/** The import exceeds `DEFAULT_IMPORT_LIMITS`, and may still fit in the free storage. */
export class LargeImportError extends UserError {}

export function limitToFreeStorage(limits: ImportLimits, freeStorageBytes: number): ImportLimits {
  const availableBytes = Math.max(0, freeStorageBytes - RESERVED_BYTES);
  return { ...limits, maxByteCount: Math.min(limits.maxByteCount, availableBytes) };
}

export function createMissingManifestError(): UserError {
  return new UserError(
    `No ${CARGO_MANIFEST_NAME} found. An import needs one at the top level of the folder or archive.`,
  );
}

export function createEntryLimitError(): UserError {
  return new LargeImportError('This project has more than 100,000 files.');
}

export function createByteLimitError({ maxByteCount }: ImportLimits): UserError {
  return maxByteCount === DEFAULT_IMPORT_LIMITS.maxByteCount
    ? new LargeImportError('This project is larger than 2 GB.')
    : new UserError(
        'This project does not fit in the free storage on your phone. Free some space and try again.',
      );
}

export function assertWithinLimits(
  size: { entryCount: number; byteCount: number },
  limits: ImportLimits,
): void {
  if (size.entryCount > limits.maxEntryCount) throw createEntryLimitError();
  if (size.byteCount > limits.maxByteCount) throw createByteLimitError(limits);
}
