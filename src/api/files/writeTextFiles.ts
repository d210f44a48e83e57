import { dirname } from 'pathe';

import { encodeUtf8 } from '@/lib/utf8';
import type { FileSystemService } from '@/services/FileSystemService';

/** Writes `textsByPath` in order, relative to `directory`, and creates missing directories. */
export async function writeTextFiles(
  fileSystem: FileSystemService,
  directory: string,
  textsByPath: Record<string, string>,
): Promise<void> {
  for (const [path, text] of Object.entries(textsByPath)) {
    await fileSystem.createDirectory(dirname(`${directory}/${path}`));
    await fileSystem.writeFileAtomically(`${directory}/${path}`, encodeUtf8(text));
  }
}
