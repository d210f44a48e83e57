import { basename, dirname, join } from 'pathe';

import { BUILD_OUTPUT } from '@/lib/archive/buildOutput';
import type { TransferContext } from '@/lib/model/transfer';

import type { ProcessRunner } from '../process/ProcessRunner';
import { getExcludeArgs, runBsdtar } from './runBsdtar';

/** Returns the build output directories of the project, relative to it. */
async function findBuildOutput(processRunner: ProcessRunner, cwd: string): Promise<string[]> {
  const { directoryName, markerFileName } = BUILD_OUTPUT;
  const skipArgs = ['-path', `./${directoryName}`, '-prune', '-o'];
  const args = ['.', ...skipArgs, '-path', `*/${directoryName}/${markerFileName}`, '-print0'];
  const { stdout } = await processRunner.runCommand({ program: 'find', args, cwd });
  return [directoryName, ...stdout.split('\0').slice(0, -1).map(dirname)];
}

/** Writes the project, wrapped in one directory, with its links and modes and no build output. */
export async function createProjectZip(
  processRunner: ProcessRunner,
  projectDirectory: string,
  outputPath: string,
  { abortSignal, onProgress }: TransferContext,
): Promise<void> {
  const name = basename(projectDirectory);
  onProgress({ label: `Compressing ${name}`, fraction: null });
  const buildOutputPaths = await findBuildOutput(processRunner, projectDirectory);
  const excludeArgs = getExcludeArgs(buildOutputPaths.map((path) => join(name, path)));
  await runBsdtar(processRunner, {
    // -H follows the project's own directory, which the terminal can have made a symlink.
    args: ['--format=zip', '-H', ...excludeArgs, '-cf', outputPath, '--', name],
    cwd: dirname(projectDirectory),
    abortSignal,
    failureSummary: `${name} could not be compressed.`,
  });
}
