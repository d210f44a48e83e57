import { decodeUtf8 } from '@/lib/utf8';
import type { FileSystemService } from '@/services/FileSystemService';

/** Resolves to null unless `path` is a regular file of at most `maxSizeBytes`. */
export async function readOptionalText(
  fileSystem: FileSystemService,
  path: string,
  maxSizeBytes = Infinity,
): Promise<string | null> {
  const fileInfo = await fileSystem.getFileInfo(path);
  if (fileInfo?.kind !== 'file' || fileInfo.sizeBytes > maxSizeBytes) return null;
  return decodeUtf8(await fileSystem.readFile(path));
}
