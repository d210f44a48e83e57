import { delay, isEqual } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { getBaseName } from '@/lib/paths';
import type { FileSystemService } from '@/services/FileSystemService';

import { listVisibleProcesses, readProcessFile } from '../device/listProcesses';
import type { Repository, RepositorySystem } from './Repository';

/** These can hold thousands of entries, and no lock that blocks an action. */
const SKIPPED_DIRECTORY_NAMES = ['objects', 'lfs', 'logs', 'hooks', 'rr-cache', 'worktrees'];

/** A short command, such as a build script's `git status`, releases its lock within these attempts. */
const ATTEMPT_COUNT = 5;
const RETRY_DELAY_MS = 200;

const GIT_PROGRAM_PATTERN = /^git(-|$)/;

async function listLockPaths(fileSystem: FileSystemService, directory: string): Promise<string[]> {
  const entries = await fileSystem.listDirectory(directory);
  const pathLists = await Promise.all(
    entries.map(async ({ name, kind, isSymlink }) => {
      const path = `${directory}/${name}`;
      if (isSymlink || SKIPPED_DIRECTORY_NAMES.includes(name)) return [];
      if (kind === 'directory') return listLockPaths(fileSystem, path);
      return name.endsWith('.lock') ? [path] : [];
    }),
  );
  return pathLists.flat();
}

/**
 * A lock file does not record its owner, and git closes it while a hook or an editor runs. So this
 * is true for any git process in the repository's root, and for any in a terminal, whose directory
 * can be inside a submodule.
 */
async function isGitRunning(
  { fileSystem, processRunner }: RepositorySystem,
  directory: string,
): Promise<boolean> {
  const directoryInfo = await fileSystem.getFileInfo(directory);
  const processes = await listVisibleProcesses(fileSystem);
  const childPids = processRunner.listPids();
  const results = await Promise.all(
    processes.map(async ({ pid, sessionId }) => {
      // The app's own commands take locks only in an operation, and operations never overlap.
      if (childPids.includes(pid)) return false;
      const args = (await readProcessFile(fileSystem, pid, 'cmdline'))?.split('\0') ?? [];
      if (!args.some((arg) => GIT_PROGRAM_PATTERN.test(getBaseName(arg)))) return false;
      const cwdInfo = await fileSystem.getFileInfo(`/proc/${pid}/cwd`).catch(() => null);
      return childPids.includes(sessionId) || cwdInfo?.fileKey === directoryInfo?.fileKey;
    }),
  );
  return results.includes(true);
}

/** Deletes the lock files that a killed git has left. Rejects while a running git may own one. */
export async function removeStaleLocks(
  system: RepositorySystem,
  { directory, getFileKind }: Repository,
): Promise<void> {
  const { fileSystem } = system;
  if ((await getFileKind('.git')) !== 'directory') return;
  for (let attempt = 0; attempt < ATTEMPT_COUNT; attempt++) {
    const lockPaths = await listLockPaths(fileSystem, `${directory}/.git`);
    if (lockPaths.length === 0) return;
    const readLockInfos = (): Promise<unknown> =>
      Promise.all(lockPaths.map((path) => fileSystem.getFileInfo(path)));
    const lockInfos = await readLockInfos();
    // A git that started during the process scan may have replaced a lock.
    if (!(await isGitRunning(system, directory)) && isEqual(lockInfos, await readLockInfos())) {
      await Promise.all(lockPaths.map((path) => fileSystem.deletePath(path)));
      return;
    }
    await delay(RETRY_DELAY_MS);
  }
  throw new UserError('Another Git command is running. Finish it in the terminal, then try again.');
}
