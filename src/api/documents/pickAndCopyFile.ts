import { createId } from '@/lib/createId';
import { hasErrorCode, UserError } from '@/lib/errors';
import { formatBytes } from '@/lib/formatBytes';

import type { System } from '../System';

/**
 * Lets the user pick a file, and copies it into the staging directory.
 * Resolves to null when the user dismisses the picker.
 */
export async function pickAndCopyFile(
  { documents, directories }: Pick<System, 'documents' | 'directories'>,
  { mimeTypes, maxByteCount }: { mimeTypes: readonly string[]; maxByteCount: number },
): Promise<{ name: string; path: string } | null> {
  const file = await documents.pickFile(mimeTypes);
  if (file === null) return null;
  const copyId = createId();
  const path = `${directories.staging}/${copyId}`;
  try {
    await documents.copyFromStorage(file.uri, path, { copyId, maxByteCount });
  } catch (error) {
    if (!hasErrorCode(error, 'EFBIG')) throw error;
    throw new UserError(`${file.name} is larger than the limit of ${formatBytes(maxByteCount)}.`);
  }
  return { name: file.name, path };
}
