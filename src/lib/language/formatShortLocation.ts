import { getRelativePath, isInsideDirectory } from '@/lib/paths';

/** Returns `src/main.rs:3`. Outside the project, the path starts at its crate's directory. */
export function formatShortLocation(path: string, line: number, projectDirectory: string): string {
  const shortPath = isInsideDirectory(path, projectDirectory)
    ? getRelativePath(projectDirectory, path)
    : path.replace(/^.*\/([^/]+\/src\/)/, '$1');
  return `${shortPath}:${line + 1}`;
}
