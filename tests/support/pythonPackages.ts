import { resolve } from 'node:path';

import { ensureCacheEntry } from '@toolchain/builder/ensureCacheEntry';
import { hashFile } from '@toolchain/builder/fileTree';
import { runProgram } from '@toolchain/builder/runProgram';

/** Installs a requirements file into the cache, and returns the environment that imports from it. */
export async function preparePythonEnvironment(requirementsPath: string) {
  const requirementsHash = await hashFile(requirementsPath);
  const packageDirectory = resolve('.cache/python', requirementsHash.slice(0, 16));
  await ensureCacheEntry(packageDirectory, (directory) =>
    runProgram('python3', ['-m', 'pip', 'install', '--target', directory, '-r', requirementsPath]),
  );
  return { ...process.env, PYTHONPATH: packageDirectory };
}
