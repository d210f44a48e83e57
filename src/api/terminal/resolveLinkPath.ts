import { getParentDirectory, resolvePath } from '@/lib/paths';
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
  const path = resolvePath(cwd, linkPath);
  // Android denies access to some ancestors of the data directory.
  const fileInfo = await fileSystem.getFileInfo(path).catch(() => null);
  if (fileInfo?.kind === 'file') return path;
  return cwd === '/' ? null : resolveLinkPath(fileSystem, getParentDirectory(cwd), linkPath);
}
