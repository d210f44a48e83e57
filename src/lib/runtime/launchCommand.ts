import type { TerminalSize } from './launcherProtocol';
import {
  getLibraryDirectory,
  LAUNCHER_PATH,
  PRELOAD_LIBRARY_PATH,
  type RuntimeLayout,
} from './layout';

export interface LaunchRequest {
  /** An absolute path, or a name that the launcher looks up on its `PATH`. */
  command: string;
  args: readonly string[];
  cwd: string;
  pty?: TerminalSize;
}

/**
 * Returns the argument vector that starts `request` under the launcher. Android refuses to execute
 * files in app storage, so the first element is the loader, which maps the launcher into memory.
 */
export function buildLaunchCommand(
  { architecture, rootDirectory, loaderPath }: RuntimeLayout,
  { command, args, cwd, pty }: LaunchRequest,
): string[] {
  return [
    loaderPath,
    '--library-path',
    `${rootDirectory}/${getLibraryDirectory(architecture)}`,
    '--preload',
    `${rootDirectory}/${PRELOAD_LIBRARY_PATH}`,
    `${rootDirectory}/${LAUNCHER_PATH}`,
    pty === undefined ? 'pipe' : `pty=${pty.columnCount}x${pty.rowCount}`,
    cwd,
    command,
    ...args,
  ];
}
