import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { readdir, rm, stat, utimes } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { ensureCacheEntry } from './ensureCacheEntry';
import { hashFile, listTree } from './fileTree';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');
export const CACHE_DIRECTORY = join(PROJECT_DIRECTORY, '.cache/toolchain');

const KEY_LENGTH = 16;

/** A replaced output stays this long after its last use, because a test can still be reading it. */
const RETENTION_MS = 60 * 60_000;

export interface BuildStep {
  /** Running a step removes the old outputs of the same name. */
  name: string;
  /** JSON values that determine the output. To depend on another step, pass its directory. */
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
  // No output depends on the checkout's path, so a moved or shared cache stays valid.
  const text = JSON.stringify([inputs, sourceHashes]).replaceAll(PROJECT_DIRECTORY, '');
  return createHash('sha256').update(text).digest('hex').slice(0, KEY_LENGTH);
}

async function removeOldOutputs(stepDirectory: string): Promise<void> {
  for (const name of await readdir(stepDirectory)) {
    const path = join(stepDirectory, name);
    // A concurrent build can rename its directory at any moment, and extracting a package into
    // it sets an old mtime.
    const lastUseMs = statSync(path, { throwIfNoEntry: false })?.ctimeMs ?? Date.now();
    if (Date.now() - lastUseMs > RETENTION_MS) await rm(path, { recursive: true, force: true });
  }
}

/** Returns the output directory of `step`, and runs the step only when its inputs have changed. */
export async function runCachedStep(step: BuildStep): Promise<string> {
  const stepDirectory = join(step.cacheDirectory ?? CACHE_DIRECTORY, step.name);
  const key = await computeKey(step);
  const outputDirectory = join(stepDirectory, key);
  await ensureCacheEntry(outputDirectory, async (directory) => {
    process.stderr.write(`Building ${step.name}\n`);
    await removeOldOutputs(stepDirectory);
    await step.writeOutput(directory);
  });
  await utimes(outputDirectory, new Date(), new Date());
  return outputDirectory;
}
