import type { System } from '../System';
import { runInStagingDirectory } from '../workspace/staging';

/** Moves each path away before deleting it. Cargo would take a half-deleted crate for a whole one. */
export function deleteAtomically(
  system: Pick<System, 'directories' | 'fileSystem'>,
  paths: readonly string[],
): Promise<void> {
  return runInStagingDirectory(system, async (stagingDirectory) => {
    for (const [index, path] of paths.entries()) {
      if ((await system.fileSystem.getFileInfo(path)) === null) continue;
      await system.fileSystem.movePath(path, `${stagingDirectory}/${index}`);
    }
  });
}
