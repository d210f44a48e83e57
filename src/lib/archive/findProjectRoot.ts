import { minBy } from 'es-toolkit';

import { createMissingManifestError } from './importRules';

function isAtOrBelow(path: string, directory: string): boolean {
  return directory === '' || `${path}/`.startsWith(`${directory}/`);
}

/**
 * The project is the outermost directory with a manifest. Files above it are skipped. An archive
 * with a sibling directory is rejected, since the project may depend on that directory.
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
