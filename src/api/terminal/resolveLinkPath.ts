import { dirname, resolve } from 'pathe';

import type { FileSystemService } from '@/services/FileSystemService';

/**
 * Finds the file that a link in a session's output names. cargo prints paths relative to the
 * workspace root, so each ancestor of `cwd` is tried in turn.
 */
export async function resolveLinkPath(
  fileSystem: FileSystemService,
  cwd: string,
  linkPath: string,
): Promise<string | null> {
  const path = resolve(cwd, linkPath);
  if ((await fileSystem.getFileInfo(path))?.kind === 'file') return path;
  return cwd === '/' ? null : resolveLinkPath(fileSystem, dirname(cwd), linkPath);
}
