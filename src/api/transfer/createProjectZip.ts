import { isEscapingSymlink } from '@/lib/archive/ArchiveScanner';
import type { TaskContext } from '@/lib/model/cancellableTask';
import { getParentDirectory, getRelativePath, isSameOrInside } from '@/lib/paths';

import { type BuildOutputSystem, findBuildOutput } from '../files/buildOutput';
import type { ProcessRunner } from '../process/ProcessRunner';
import { getExcludeArgs, runBsdtar } from './runBsdtar';

/** In this locale, names are bytes that no tool converts. */
const BYTE_LOCALE_ENVIRONMENT = { LC_ALL: 'C' };
const NON_ASCII_GLOB = '*[! -~]*';

/** A project and the paths that its zip excludes. All paths are absolute. */
interface ZipPlan {
  projectDirectory: string;
  buildOutputPaths: string[];
  /** An import refuses a zip that holds one of these. */
  escapingSymlinkPaths: string[];
}

/** Returns the absolute paths of the symlinks that lead out of `cwd`. */
async function findEscapingSymlinks(processRunner: ProcessRunner, cwd: string): Promise<string[]> {
  const args = ['.', '-type', 'l', '-printf', '%P\\0%l\\0'];
  const { stdout } = await processRunner.runCommand({ program: 'find', args, cwd });
  return [...stdout.matchAll(/([^\0]+)\0([^\0]+)\0/g)]
    .filter(([, path = '', linkTarget = '']) => isEscapingSymlink(path, linkTarget))
    .map(([, path = '']) => `${cwd}/${path}`);
}

/** Whether a name or link target below `cwd` is not in Unicode NFC, as many from macOS are not. */
async function hasDecomposedName(processRunner: ProcessRunner, cwd: string): Promise<boolean> {
  const { stdout } = await processRunner.runCommand({
    program: 'find',
    args: ['.', '(', '-name', NON_ASCII_GLOB, '-o', '-type', 'l', ')', '-printf', '%f\\0%l\\0'],
    cwd,
    env: BYTE_LOCALE_ENVIRONMENT,
  });
  return stdout !== stdout.normalize('NFC');
}

export async function planProjectZip(
  system: BuildOutputSystem,
  projectDirectory: string,
): Promise<ZipPlan> {
  const buildOutputPaths = (await findBuildOutput(system, projectDirectory)).map(
    (path) => `${projectDirectory}/${path}`,
  );
  const symlinkPaths = await findEscapingSymlinks(system.processRunner, projectDirectory);
  const escapingSymlinkPaths = symlinkPaths.filter(
    (path) => !buildOutputPaths.some((directory) => isSameOrInside(path, directory)),
  );
  return { projectDirectory, buildOutputPaths, escapingSymlinkPaths };
}

/** Writes the project below one top-level directory, with its file modes and internal symlinks. */
export async function createProjectZip(
  processRunner: ProcessRunner,
  { projectDirectory, buildOutputPaths, escapingSymlinkPaths }: ZipPlan,
  outputPath: string,
  { abortSignal, onProgress }: TaskContext,
): Promise<void> {
  const cwd = getParentDirectory(projectDirectory);
  const name = getRelativePath(cwd, projectDirectory);
  onProgress({ label: `Compressing ${name}`, fraction: null });
  const excludedPaths = [...buildOutputPaths, ...escapingSymlinkPaths];
  const excludeArgs = getExcludeArgs(excludedPaths.map((path) => getRelativePath(cwd, path)));
  // bsdtar normalizes names with the zip's UTF-8 flag to NFC. Names without the flag round-trip
  // exactly, but Windows misreads them, so the flag is omitted only for a project with decomposed
  // names.
  const env = (await hasDecomposedName(processRunner, projectDirectory))
    ? BYTE_LOCALE_ENVIRONMENT
    : undefined;
  await runBsdtar(processRunner, {
    // -H follows the project's own directory, which the terminal can have made a symlink.
    args: ['--format=zip', '-H', ...excludeArgs, '-cf', outputPath, '--', name],
    cwd,
    env,
    abortSignal,
    failureSummary: `${name} could not be compressed.`,
  });
}
