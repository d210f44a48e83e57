import { sumBy } from 'es-toolkit';

import type { ProcessRunner } from '../process/ProcessRunner';

/** The unit of `du -k`. */
const BYTES_PER_BLOCK = 1024;

/** Omits a missing path. */
export async function measureEachPath(
  processRunner: ProcessRunner,
  cwd: string,
  paths: readonly string[],
): Promise<{ path: string; sizeBytes: number }[]> {
  if (paths.length === 0) return [];
  // `du` exits with 1 when a path is missing, but still prints the other totals.
  const { stdout } = await processRunner.runCommand({
    program: 'du',
    args: ['-sk', '--', ...paths],
    cwd,
  });
  return [...stdout.matchAll(/^(\d+)\t(.*)$/gm)].map(([, blockCount, path = '']) => ({
    path,
    sizeBytes: Number(blockCount) * BYTES_PER_BLOCK,
  }));
}

/** Resolves to the total bytes that `paths` occupy. */
export async function measureDiskUsage(
  processRunner: ProcessRunner,
  cwd: string,
  paths: readonly string[],
): Promise<number> {
  return sumBy(await measureEachPath(processRunner, cwd, paths), ({ sizeBytes }) => sizeBytes);
}
