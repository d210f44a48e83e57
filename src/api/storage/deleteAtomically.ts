import { createStagingPath } from '@/lib/appDirectories';

import type { System } from '../System';

/**
 * Moves each path away before deleting it. Cargo would take a half-deleted crate for a whole one.
 * It creates no directory, which would fail on the full disk that it is there to free.
 */
export async function deleteAtomically(
  { directories, fileSystem }: Pick<System, 'directories' | 'fileSystem'>,
  paths: readonly string[],
): Promise<void> {
  const stagingPaths: string[] = [];
  try {
    for (const path of paths) {
      if ((await fileSystem.getFileInfo(path)) === null) continue;
      const stagingPath = createStagingPath(directories);
      await fileSystem.movePath(path, stagingPath);
      stagingPaths.push(stagingPath);
    }
  } finally {
    for (const stagingPath of stagingPaths) await fileSystem.deletePath(stagingPath);
  }
}
