// POSIX path functions. A backslash is an ordinary character of a file name on Android, so the
// cross-platform libraries, which read it as a separator, would return the wrong file.

import { takeWhile } from 'es-toolkit';

export function isAbsolutePath(path: string): boolean {
  return path.startsWith('/');
}

/** Resolves `.` and `..`. Only a relative path keeps a leading `..`. */
function splitSegments(path: string): string[] {
  const segments: string[] = [];
  for (const segment of path.split('/')) {
    if (segment === '' || segment === '.') continue;
    if (segment !== '..') segments.push(segment);
    else if (segments.length > 0 && segments.at(-1) !== '..') segments.pop();
    else if (!isAbsolutePath(path)) segments.push('..');
  }
  return segments;
}

/** Resolves `.` and `..`, and removes repeated and trailing slashes. An empty result is `.`. */
export function normalizePath(path: string): string {
  const joinedSegments = splitSegments(path).join('/');
  return isAbsolutePath(path) ? `/${joinedSegments}` : joinedSegments || '.';
}

/** Returns `path` normalized if it is absolute, and otherwise joined to `directory`. */
export function resolvePath(directory: string, path: string): string {
  return normalizePath(isAbsolutePath(path) ? path : `${directory || '.'}/${path}`);
}

/** The parent of `/` is `/`, and that of an empty path or a single relative segment is `.`. */
export function getParentDirectory(path: string): string {
  return path === '' ? '.' : resolvePath(path, '..');
}

/** Returns the last segment of `path`, without `extension` if it ends with that. */
export function getBaseName(path: string, extension = ''): string {
  const name = path.split('/').findLast((segment) => segment !== '') ?? '';
  return name.endsWith(extension) ? name.slice(0, name.length - extension.length) : name;
}

/** Includes the dot. The leading dot of a name such as `.env` starts no extension. */
export function getExtension(path: string): string {
  const name = getBaseName(path);
  const dotIndex = name.lastIndexOf('.');
  return dotIndex > 0 ? name.slice(dotIndex) : '';
}

/** Both paths must be normalized. A directory is not inside itself. */
export function isInsideDirectory(path: string, directory: string): boolean {
  return path.startsWith(`${directory}/`);
}

export function isSameOrInside(path: string, ancestorPath: string): boolean {
  return path === ancestorPath || isInsideDirectory(path, ancestorPath);
}

/** Both paths must be absolute, or relative to the same directory. Equal paths give `''`. */
export function getRelativePath(directory: string, path: string): string {
  const directorySegments = splitSegments(directory);
  const pathSegments = splitSegments(path);
  const commonCount = takeWhile(
    directorySegments,
    (segment, index) => segment === pathSegments[index],
  ).length;
  const parentSegments = directorySegments.slice(commonCount).map(() => '..');
  return [...parentSegments, ...pathSegments.slice(commonCount)].join('/');
}

/** Returns where `path` is after the file or directory `sourcePath` has moved. */
export function mapPathThroughMove(
  path: string,
  sourcePath: string,
  destinationPath: string,
): string {
  return isSameOrInside(path, sourcePath) ? destinationPath + path.slice(sourcePath.length) : path;
}
