import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { chunk, sortBy } from 'es-toolkit';

import { runProgram } from './runProgram';

export interface TreeEntry {
  /** Relative to the listed directory. */
  path: string;
  isFile: boolean;
  isSymlink: boolean;
  sizeBytes: number;
}

/** Lists everything below `directory`, sorted by path, without following symlinks. */
export async function listTree(directory: string): Promise<TreeEntry[]> {
  const output = await runProgram('find', [
    directory,
    '-mindepth',
    '1',
    '-printf',
    '%P\\0%y\\0%s\\0',
  ]);
  const entries = chunk(output.split('\0').slice(0, -1), 3).map(([path = '', type, size]) => ({
    path,
    isFile: type === 'f',
    isSymlink: type === 'l',
    sizeBytes: Number(size),
  }));
  return sortBy(entries, ['path']);
}

/** Merges `sourceDirectories` into `outputDirectory`. The files are hard links: do not edit them. */
export async function linkTrees(
  sourceDirectories: readonly string[],
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const sourceDirectory of sourceDirectories) {
    await runProgram('cp', [
      '--archive',
      '--link',
      '--force',
      `${sourceDirectory}/.`,
      outputDirectory,
    ]);
  }
}

export async function hashFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}
