import { encodeUtf8 } from '@/lib/utf8';
import type { FileSystemService } from '@/services/FileSystemService';

import type { Repository } from './Repository';

/** Like `cargo new`, it also keeps build output out of the repository. */
export async function initializeRepository(
  fileSystem: FileSystemService,
  { directory, runGit }: Repository,
): Promise<void> {
  await runGit(['init', '--initial-branch=main']);
  const ignoreFilePath = `${directory}/.gitignore`;
  if ((await fileSystem.getFileInfo(ignoreFilePath)) === null) {
    await fileSystem.writeFileAtomically(ignoreFilePath, encodeUtf8('/target\n'));
  }
}
