import { join } from 'node:path';

import { INTERPOSER_FLAGS, RUNTIME_DIRECTORY } from '@toolchain/builder/compileRuntime';
import { listCSourceFiles } from '@toolchain/builder/crossCompiler';
import { ensureCacheEntry } from '@toolchain/builder/ensureCacheEntry';

import { compileForHost, computeBuildKey } from './compileForHost';

export const OVERLAY_LIBRARY_NAME = 'libpeacrab-overlay.so';

const SOURCE_DIRECTORY = join(RUNTIME_DIRECTORY, 'overlay');
const CACHE_DIRECTORY = join(__dirname, '../../.cache/overlay');

async function compileLibrary(outputDirectory: string): Promise<void> {
  const args = [...INTERPOSER_FLAGS, ...(await listCSourceFiles(SOURCE_DIRECTORY))];
  await compileForHost(join(outputDirectory, OVERLAY_LIBRARY_NAME), args);
}

/** Compiles the archive's overlay library for this computer, and resolves to its directory. */
export async function prepareOverlayLibrary(): Promise<string> {
  const key = await computeBuildKey(INTERPOSER_FLAGS, [SOURCE_DIRECTORY]);
  const entryDirectory = join(CACHE_DIRECTORY, key);
  await ensureCacheEntry(entryDirectory, compileLibrary);
  return entryDirectory;
}
