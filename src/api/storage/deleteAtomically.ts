import { createStagingPath } from '@/lib/appDirectories';

import { hasPath } from '../files/hasPath';
import type { System } from '../System';

/**
 * Moves each path before deleting it, since cargo would treat a partially deleted crate as
 * complete. It creates no directory, so it also works on a full disk.
 */
export async function deleteAtomically(
  { directories, fileSystem }: Pick<System, 'directories' | 'fileSystem'>,
  paths: readonly string[],
): Promise<void> {
  const stagingPaths: string[] = [];
  try {
    for (const path of paths) {
      if (!(await hasPath(fileSystem, path))) continue;
      const stagingPath = createStagingPath(directories);
      await fileSystem.movePath(path, stagingPath);
      stagingPaths.push(stagingPath);
    }
  } finally {
    for (const stagingPath of stagingPaths) await fileSystem.deletePath(stagingPath);
  }
}
