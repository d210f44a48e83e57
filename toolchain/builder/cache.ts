import { createHash } from 'node:crypto';
import { readdir, rm, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { ensureCacheEntry } from '@dev/host/ensureCacheEntry';

import { hashFile, listTree } from './fileTree';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');
export const CACHE_DIRECTORY = join(PROJECT_DIRECTORY, '.cache/toolchain');

const KEY_LENGTH = 16;

export interface BuildStep {
  /** Only the latest output of each name is kept. */
  name: string;
  /** JSON values that determine the output. Another step's directory stands for its inputs. */
  inputs: readonly unknown[];
  /** Files and directories, relative to the project, whose content determines the output. */
  sourcePaths?: readonly string[];
  cacheDirectory?: string;
  writeOutput: (outputDirectory: string) => Promise<unknown>;
}

async function hashSourcePath(sourcePath: string): Promise<string[]> {
  const path = join(PROJECT_DIRECTORY, sourcePath);
  if ((await stat(path)).isFile()) return [await hashFile(path)];
  const entries = await listTree(path);
  const sources = entries.filter((entry) => entry.isFile && !entry.path.endsWith('.test.ts'));
  return Promise.all(
    sources.map(async (source) => `${source.path} ${await hashFile(join(path, source.path))}`),
  );
}

async function computeKey({ inputs, sourcePaths = [] }: BuildStep): Promise<string> {
  const sourceHashes = await Promise.all(sourcePaths.map(hashSourcePath));
  const hash = createHash('sha256').update(JSON.stringify([inputs, sourceHashes]));
  return hash.digest('hex').slice(0, KEY_LENGTH);
}

async function removeOtherOutputs(stepDirectory: string, key: string): Promise<void> {
  for (const name of await readdir(stepDirectory)) {
    if (!name.startsWith(key))
      await rm(join(stepDirectory, name), { recursive: true, force: true });
  }
}

/** Returns the output directory of `step`, and runs the step only when its inputs have changed. */
export async function runCachedStep(step: BuildStep): Promise<string> {
  const stepDirectory = join(step.cacheDirectory ?? CACHE_DIRECTORY, step.name);
  const key = await computeKey(step);
  const outputDirectory = join(stepDirectory, key);
  await ensureCacheEntry(outputDirectory, async (directory) => {
    process.stderr.write(`Building ${step.name}\n`);
    await removeOtherOutputs(stepDirectory, key);
    await step.writeOutput(directory);
  });
  return outputDirectory;
}
