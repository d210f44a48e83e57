import { getProjectDirectory } from '@/lib/appDirectories';
import { BUILD_LOCK_NAME } from '@/lib/cargo/projectLayout';
import type { Project } from '@/lib/model/project';
import { isInsideDirectory } from '@/lib/paths';

import type { System } from '../System';

/** Prints the real path of each of cargo's lock files that a process has open. */
const FIND_OPEN_LOCKS_ARGS = [
  ...['/proc', '-maxdepth', '3', '-path', '/proc/[!0-9]*', '-prune', '-o'],
  ...['-path', '*/fd/*', '-lname', `*/${BUILD_LOCK_NAME}`, '-printf', '%l\\0'],
];

/** Finds a project in which cargo is building, whichever terminal or script has started it. */
export async function findBuildingProject(
  { directories, processRunner }: Pick<System, 'directories' | 'processRunner'>,
  projects: readonly Project[],
): Promise<Project | undefined> {
  /** The exit code is ignored, since a process can end, or be another app's, while it is read. */
  async function listPaths(program: string, args: string[]): Promise<string[]> {
    const { stdout } = await processRunner.runCommand({ program, args, cwd: directories.data });
    return stdout.split('\0').slice(0, -1);
  }

  const lockPaths = await listPaths('find', FIND_OPEN_LOCKS_ARGS);
  if (lockPaths.length === 0) return undefined;
  const projectDirectories = projects.map((project) => getProjectDirectory(directories, project));
  const realDirectories = await listPaths('realpath', ['-mz', '--', ...projectDirectories]);
  const projectIndex = realDirectories.findIndex((directory) =>
    lockPaths.some((path) => isInsideDirectory(path, directory)),
  );
  return projects[projectIndex];
}
