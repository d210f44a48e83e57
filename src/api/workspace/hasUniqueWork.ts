import { addMilliseconds } from 'date-fns/addMilliseconds';

import { getProjectDirectory } from '@/lib/appDirectories';
import type { Project } from '@/lib/model/project';

import { findBuildOutput } from '../files/buildOutput';
import { openRepository, type RepositorySystem } from '../git/Repository';

/**
 * Excludes files that tools generate, whose changes are not the user's work. Local refs are not
 * excluded, because a stash or another branch can hold work that is not in the working tree.
 */
const GENERATED_PATH_ARGS = [
  ['-name', 'Cargo.lock'],
  ['-o', '-path', '*/.git/*', '!', '-path', '*/.git/refs*'],
  ['-o', '-path', '*/.git/refs/remotes'],
].flat();

/**
 * The glob matches `refs/stash`, and unlike the exact name causes no error when no stash exists.
 */
const LOCAL_REF_ARGS = ['HEAD', '--branches', '--glob=refs/stash*'];

/** Compares status change times, since a moved or extracted file keeps its modification time. */
async function isUnchangedSinceCopy(system: RepositorySystem, project: Project): Promise<boolean> {
  if (project.copiedAt === undefined) return false;
  const cwd = getProjectDirectory(system.directories, project);
  const buildOutputArgs = (await findBuildOutput(system, cwd)).flatMap((path) => [
    '-o',
    '-path',
    `./${path.replace(/[*?[\\]/g, '\\$&')}`,
  ]);
  // `copiedAt` is truncated to milliseconds, and file times are not.
  const cutoffTime = addMilliseconds(project.copiedAt, 1).toISOString();
  const changedFileArgs = ['!', '-type', 'd', '-newerct', cutoffTime, '-print', '-quit'];
  const { exitCode, stdout } = await system.processRunner.runCommand({
    program: 'find',
    args: [
      '.',
      '(',
      ...GENERATED_PATH_ARGS,
      ...buildOutputArgs,
      ')',
      '-prune',
      '-o',
      ...changedFileArgs,
    ],
    cwd,
  });
  return exitCode === 0 && stdout === '';
}

async function isFullyPushed(system: RepositorySystem, project: Project): Promise<boolean> {
  const { getFileKind, runGit } = openRepository(system, project);
  if (!project.isTrusted || (await getFileKind('.git/refs/remotes')) === null) return false;
  const localCommit = await runGit([
    'rev-list',
    '-1',
    ...LOCAL_REF_ARGS,
    '--not',
    '--remotes',
    '--',
  ]);
  if (localCommit !== '') return false;
  return (await runGit(['status', '--porcelain', '--untracked-files=normal'])) === '';
}

/**
 * Whether uninstalling could lose work: no copy outside the app is current, and no Git remote has
 * everything. It is true when that cannot be determined. A project with neither a copy nor a remote
 * starts no process.
 */
export async function hasUniqueWork(system: RepositorySystem, project: Project): Promise<boolean> {
  if (await isUnchangedSinceCopy(system, project).catch(() => false)) return false;
  return !(await isFullyPushed(system, project).catch(() => false));
}
