import { getRelativePath, isInsideDirectory } from '@/lib/paths';

/** Starts an absolute path at its crate's directory, and leaves a relative one as it is. */
export function shortenForeignPath(path: string): string {
  return path.replace(/^\/.*\/([^/]+\/src\/)/, '$1');
}

/** Returns `src/main.rs:3`. */
export function formatShortLocation(path: string, line: number, projectDirectory: string): string {
  const shortPath = isInsideDirectory(path, projectDirectory)
    ? getRelativePath(projectDirectory, path)
    : shortenForeignPath(path);
  return `${shortPath}:${line + 1}`;
}
