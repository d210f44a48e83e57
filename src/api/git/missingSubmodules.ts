import { UserError } from '@/lib/errors';
import { describeRemoteFailure } from '@/lib/git/cloneOutput';
import { listSubsections, parseConfig } from '@/lib/git/config';
import type { TaskContext } from '@/lib/model/cancellableTask';

import { createCommandFailure } from '../process/commandFailure';
import type { System } from '../System';
import { toPathspec } from './Repository';
import { runRemoteCommand } from './runRemoteCommand';

export type SubmoduleSystem = Pick<
  System,
  'device' | 'directories' | 'fileSystem' | 'processRunner'
>;

interface MissingSubmodule {
  /** Relative to the project. */
  path: string;
  /** The directory of the repository that declares it, and its path in that one. */
  parentDirectory: string;
  pathInParent: string;
}

export async function runSubmoduleDownload(
  { device, processRunner }: SubmoduleSystem,
  { path, ...command }: { path: string; args: readonly string[]; cwd: string },
  context: TaskContext,
): Promise<void> {
  context.onProgress({ label: `Updating ${path}`, fraction: null });
  const { exitCode, stderr } = await runRemoteCommand(processRunner, command, context);
  if (exitCode === 0) return;
  if (!(await device.isOnline())) {
    throw new UserError(`Connect to the internet to download the submodule “${path}”.`);
  }
  const summary = `The submodule “${path}” could not be downloaded.`;
  const output = describeRemoteFailure(stderr) ?? stderr;
  throw createCommandFailure(summary, { program: 'git', exitCode, output });
}

/** git runs outside the repository and only parses the file, so the project needs no trust. */
async function readDeclaredPaths(
  { directories, fileSystem, processRunner }: SubmoduleSystem,
  directory: string,
): Promise<string[]> {
  const filePath = `${directory}/.gitmodules`;
  if ((await fileSystem.getFileInfo(filePath))?.kind !== 'file') return [];
  const args = ['config', '-z', '--list', '--no-includes', '--file', filePath];
  const { stdout } = await processRunner.runCommand({
    program: 'git',
    args,
    cwd: directories.staging,
  });
  const config = parseConfig(stdout);
  return listSubsections(config, 'submodule', 'path')
    .filter((name) => config.get(`submodule.${name}.update`) !== 'none')
    .map((name) => config.get(`submodule.${name}.path`) ?? '')
    .filter((path) => !path.split('/').includes('..'));
}

/** Lists the submodules, at any depth, whose directory has no files. */
export async function listMissingSubmodules(
  system: SubmoduleSystem,
  projectDirectory: string,
): Promise<MissingSubmodule[]> {
  const { fileSystem } = system;
  const submodules: MissingSubmodule[] = [];
  // A declared path can be a symlink to a directory above it.
  const visitedFileKeys = new Set<string>();

  async function visitRepository(parentDirectory: string): Promise<void> {
    for (const pathInParent of await readDeclaredPaths(system, parentDirectory)) {
      const directory = `${parentDirectory}/${pathInParent}`;
      const fileInfo = await fileSystem.getFileInfo(directory);
      if (fileInfo?.kind !== 'directory' || visitedFileKeys.has(fileInfo.fileKey)) continue;
      visitedFileKeys.add(fileInfo.fileKey);
      const path = directory.slice(projectDirectory.length + 1);
      const entries = await fileSystem.listDirectory(directory);
      if (entries.some(({ name }) => name !== '.git')) await visitRepository(directory);
      else submodules.push({ path, parentDirectory, pathInParent });
    }
  }

  await visitRepository(projectDirectory);
  return submodules;
}

/**
 * Downloads the missing submodules that `isIncluded` accepts, and resolves to the errors. Each has
 * its own command, because git checks out none when one of a command's submodules fails.
 */
export async function downloadMissingSubmodules(
  system: SubmoduleSystem,
  projectDirectory: string,
  context: TaskContext,
  isIncluded: (path: string) => boolean = () => true,
): Promise<unknown[]> {
  const attemptedPaths = new Set<string>();
  const errors = [];
  // Without `--force`, git skips a submodule that it has cloned but not checked out.
  const updateArgs = ['submodule', 'update', '--init', '--checkout', '--force', '--progress', '--'];
  for (;;) {
    const submodules = (await listMissingSubmodules(system, projectDirectory)).filter(
      ({ path }) => isIncluded(path) && !attemptedPaths.has(path),
    );
    if (submodules.length === 0) return errors;
    for (const { path, parentDirectory: cwd, pathInParent } of submodules) {
      attemptedPaths.add(path);
      const args = [...updateArgs, toPathspec(pathInParent)];
      try {
        await runSubmoduleDownload(system, { path, args, cwd }, context);
      } catch (error) {
        if (context.abortSignal.aborted) throw error;
        errors.push(error);
      }
    }
  }
}
