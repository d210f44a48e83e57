import { BUILD_OUTPUT } from '@/lib/cargo/projectLayout';
import type { TransferContext } from '@/lib/model/transfer';
import { getParentDirectory, getRelativePath } from '@/lib/paths';

import type { ProcessRunner } from '../process/ProcessRunner';
import { getExcludeArgs, runBsdtar } from './runBsdtar';

/** Returns the absolute paths of the build output directories below `cwd`. */
async function findBuildOutput(processRunner: ProcessRunner, cwd: string): Promise<string[]> {
  const { directoryName, markerFileName } = BUILD_OUTPUT;
  const skipArgs = ['-path', `./${directoryName}`, '-prune', '-o'];
  const args = ['.', ...skipArgs, '-path', `*/${directoryName}/${markerFileName}`, '-print0'];
  const { stdout } = await processRunner.runCommand({ program: 'find', args, cwd });
  const markerPaths = stdout.split('\0').slice(0, -1);
  return [
    `${cwd}/${directoryName}`,
    ...markerPaths.map((path) => getParentDirectory(`${cwd}/${path}`)),
  ];
}

/** Writes the project, wrapped in one directory, with its links and modes and no build output. */
export async function createProjectZip(
  processRunner: ProcessRunner,
  projectDirectory: string,
  outputPath: string,
  { abortSignal, onProgress }: TransferContext,
): Promise<void> {
  const cwd = getParentDirectory(projectDirectory);
  const name = getRelativePath(cwd, projectDirectory);
  onProgress({ label: `Compressing ${name}`, fraction: null });
  const buildOutputPaths = await findBuildOutput(processRunner, projectDirectory);
  const excludeArgs = getExcludeArgs(buildOutputPaths.map((path) => getRelativePath(cwd, path)));
  await runBsdtar(processRunner, {
    // -H follows the project's own directory, which the terminal can have made a symlink.
    args: ['--format=zip', '-H', ...excludeArgs, '-cf', outputPath, '--', name],
    cwd,
    abortSignal,
    failureSummary: `${name} could not be compressed.`,
  });
}
