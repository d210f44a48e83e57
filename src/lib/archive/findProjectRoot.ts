import { minBy } from 'es-toolkit';

import { createMissingManifestError } from './importRules';

function isAtOrBelow(path: string, directory: string): boolean {
  return directory === '' || `${path}/`.startsWith(`${directory}/`);
}

/**
 * The project is the outermost directory with a manifest. Loose files above it are skipped. Another
 * directory beside it may be a part of the same work, so that archive is refused.
 */
export function findProjectRoot(
  manifestDirectories: ReadonlySet<string>,
  fileCountsByDirectory: ReadonlyMap<string, number>,
): { rootPath: string; skippedFileCount: number } {
  const rootPath = minBy([...manifestDirectories], (path) => path.length);
  if (rootPath === undefined) throw createMissingManifestError();
  let skippedFileCount = 0;
  for (const [directory, fileCount] of fileCountsByDirectory) {
    if (isAtOrBelow(directory, rootPath)) continue;
    if (!isAtOrBelow(rootPath, directory)) throw createMissingManifestError();
    skippedFileCount += fileCount;
  }
  return { rootPath, skippedFileCount };
}
