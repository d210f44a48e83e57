import { accessSync, constants, statSync } from 'node:fs';
import { delimiter, isAbsolute, join } from 'node:path';

function isExecutableFile(path: string): boolean {
  try {
    accessSync(path, constants.X_OK);
    return statSync(path).isFile();
  } catch {
    return false;
  }
}

/** Resolves `command`, an absolute path or a name on `searchPath`, as a shell would. */
export function findExecutable(command: string, searchPath = ''): string | undefined {
  const candidatePaths = isAbsolute(command)
    ? [command]
    : searchPath.split(delimiter).map((directory) => join(directory, command));
  return candidatePaths.find(isExecutableFile);
}
