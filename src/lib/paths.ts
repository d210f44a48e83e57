import { relative } from 'pathe';

/**
 * Resolves `.` and `..` in an absolute path. pathe's `normalize` reads a backslash as a separator,
 * which would make a file named `\` the directory that holds it.
 */
export function normalizePath(path: string): string {
  const segments: string[] = [];
  for (const segment of path.split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return `/${segments.join('/')}`;
}

export function getParentDirectory(path: string): string {
  return normalizePath(`${path}/..`);
}

/** Both paths must be normalized. A directory is not inside itself. */
export function isInsideDirectory(path: string, directory: string): boolean {
  return path.startsWith(`${directory}/`);
}

export function isSameOrInside(path: string, ancestorPath: string): boolean {
  return path === ancestorPath || isInsideDirectory(path, ancestorPath);
}

/** pathe's `relative` serves only outside `directory`, since it turns a backslash into a slash. */
export function getRelativePath(directory: string, path: string): string {
  return isInsideDirectory(path, directory)
    ? path.slice(directory.length + 1)
    : relative(directory, path);
}

/** Returns where `path` is after the file or directory `sourcePath` has moved. */
export function mapPathThroughMove(
  path: string,
  sourcePath: string,
  destinationPath: string,
): string {
  return isSameOrInside(path, sourcePath) ? destinationPath + path.slice(sourcePath.length) : path;
}
