import { serializeText } from '@/lib/documents/textFormat';
import { describeError, UserError } from '@/lib/errors';
import type { FileSystemService } from '@/services/FileSystemService';

import { readTextFile } from '../files/textFiles';

/** Keeps the BOM and the line endings, so that an edited text can be written back. */
export async function readManifestText(
  fileSystem: FileSystemService,
  path: string,
): Promise<string> {
  try {
    return serializeText(await readTextFile(fileSystem, path));
  } catch (error) {
    throw new UserError(`Cannot read Cargo.toml. ${describeError(error)}`, { cause: error });
  }
}
