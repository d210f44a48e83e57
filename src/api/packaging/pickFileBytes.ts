import { pickAndCopyFile } from '../documents/pickAndCopyFile';
import type { System } from '../System';

/** Lets the user pick a small file and reads it. Resolves to null when they dismiss the picker. */
export async function pickFileBytes(
  system: Pick<System, 'directories' | 'documents' | 'fileSystem'>,
  mimeType: string,
  maxByteCount: number,
): Promise<Uint8Array | null> {
  const copy = await pickAndCopyFile(system, { mimeTypes: [mimeType], maxByteCount });
  if (copy === null) return null;
  try {
    return await system.fileSystem.readFile(copy.path);
  } finally {
    await system.fileSystem.deletePath(copy.path);
  }
}
