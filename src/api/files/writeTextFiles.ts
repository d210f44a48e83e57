import { getParentDirectory } from '@/lib/paths';
import { encodeUtf8 } from '@/lib/utf8';
import type { FileSystemService } from '@/services/FileSystemService';

import { readOptionalText } from './readOptionalText';

/** Writes `textsByPath` in order, relative to `directory`, and creates missing directories. */
export async function writeTextFiles(
  fileSystem: FileSystemService,
  directory: string,
  textsByPath: Record<string, string>,
): Promise<void> {
  for (const [path, text] of Object.entries(textsByPath)) {
    await fileSystem.createDirectory(getParentDirectory(`${directory}/${path}`));
    await fileSystem.writeFileAtomically(`${directory}/${path}`, encodeUtf8(text));
  }
}

/** Skips each file whose text is unchanged, since a new mtime makes cargo rebuild. */
export async function writeChangedFiles(
  fileSystem: FileSystemService,
  directory: string,
  textsByPath: Record<string, string>,
): Promise<void> {
  for (const [path, text] of Object.entries(textsByPath)) {
    const oldText = await readOptionalText(fileSystem, `${directory}/${path}`);
    if (text !== oldText) await writeTextFiles(fileSystem, directory, { [path]: text });
  }
}
