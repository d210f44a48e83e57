import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { hasErrorCode } from '@/lib/errors';

/** Returns a directory name that changes with `inputs` and with the C files in `directories`. */
export async function computeBuildKey(
  inputs: readonly unknown[],
  directories: readonly string[],
): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify([process.arch, inputs]));
  for (const directory of directories) {
    for (const path of (await readdir(directory, { recursive: true })).sort()) {
      if (/\.[ch]$/.test(path)) hash.update(await readFile(join(directory, path)));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

export async function compileForHost(outputPath: string, args: readonly string[]): Promise<void> {
  try {
    await promisify(execFile)('cc', ['-O2', '-D_GNU_SOURCE', ...args, '-o', outputPath]);
  } catch (error) {
    if (!hasErrorCode(error, 'ENOENT')) throw error;
    throw new Error('Missing tool: cc, which Rust needs too. To fix this, install gcc.');
  }
}
