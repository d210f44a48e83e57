import { filterAsync, partition, uniq } from 'es-toolkit';

import {
  BUILD_MARKER_NAMES,
  COMPILER_CACHE_NAME,
  DEFAULT_TARGET_DIRECTORY_NAME,
  isBuildOutputDirectory,
} from '@/lib/cargo/projectLayout';
import { getBaseName, getParentDirectory, getRelativePath, isInsideDirectory } from '@/lib/paths';
import type { FileSystemService } from '@/services/FileSystemService';

import { listFiles } from '../ripgrep/ripgrepCommand';
import type { System } from '../System';

export type BuildOutputSystem = Pick<System, 'fileSystem' | 'processRunner'>;

/** Lists `directory` only when it has a marker. One that cannot be read is not build output. */
export async function isBuildOutput(
  fileSystem: FileSystemService,
  directory: string,
): Promise<boolean> {
  try {
    const markers = await Promise.all(
      BUILD_MARKER_NAMES.map((name) => fileSystem.getFileInfo(`${directory}/${name}`)),
    );
    if (markers.every((marker) => marker === null)) return false;
    const entryNames = (await fileSystem.listDirectory(directory)).map(({ name }) => name);
    return isBuildOutputDirectory(getBaseName(directory), entryNames);
  } catch {
    return false;
  }
}

/**
 * Resolves to the outermost paths of build output, relative to `projectDirectory`. It runs no
 * cargo, so it is safe in an untrusted project. With `skipsIgnoredPaths`, paths that `.gitignore`
 * matches are not searched.
 */
export async function findBuildOutput(
  { fileSystem, processRunner }: BuildOutputSystem,
  projectDirectory: string,
  { skipsIgnoredPaths = false } = {},
): Promise<string[]> {
  const filePaths = await listFiles(processRunner, projectDirectory, [
    ...(skipsIgnoredPaths ? [] : ['--no-ignore']),
    ...[...BUILD_MARKER_NAMES, COMPILER_CACHE_NAME].map((name) => `--glob=${name}`),
  ]);
  const [compilerCachePaths, markerPaths] = partition(
    filePaths.map((path) => `${projectDirectory}/${path}`),
    (path) => getBaseName(path) === COMPILER_CACHE_NAME,
  );
  // ripgrep does not follow a symlink, which the default directory can be.
  const candidates = uniq([
    `${projectDirectory}/${DEFAULT_TARGET_DIRECTORY_NAME}`,
    ...markerPaths.map(getParentDirectory).filter((path) => path !== projectDirectory),
  ]);
  const directories = await filterAsync(candidates, (path) => isBuildOutput(fileSystem, path));
  return [...directories, ...compilerCachePaths]
    .filter((path) => !directories.some((directory) => isInsideDirectory(path, directory)))
    .map((path) => getRelativePath(projectDirectory, path));
}
