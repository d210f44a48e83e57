import { sum } from 'es-toolkit';

import type { ProcessRunner } from '../process/ProcessRunner';

/** The unit of `du -k`. */
const BYTES_PER_BLOCK = 1024;

/** Resolves to the total bytes that `paths` occupy. A missing path counts as 0. */
export async function measureDiskUsage(
  processRunner: ProcessRunner,
  cwd: string,
  paths: readonly string[],
): Promise<number> {
  if (paths.length === 0) return 0;
  // `du` exits with 1 when a path is missing, but still prints the other totals.
  const { stdout } = await processRunner.runCommand({
    program: 'du',
    args: ['-sk', '--', ...paths],
    cwd,
  });
  return sum((stdout.match(/^\d+(?=\t)/gm) ?? []).map(Number)) * BYTES_PER_BLOCK;
}
