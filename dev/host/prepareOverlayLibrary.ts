import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { hasErrorCode } from '@/lib/errors';
import { INTERPOSER_FLAGS, RUNTIME_DIRECTORY } from '@toolchain/builder/compileRuntime';
import { listCSourceFiles } from '@toolchain/builder/crossCompiler';
import { ensureCacheEntry } from '@toolchain/builder/ensureCacheEntry';

export const OVERLAY_LIBRARY_NAME = 'libpeacrab-overlay.so';

const SOURCE_DIRECTORY = join(RUNTIME_DIRECTORY, 'overlay');
const CACHE_DIRECTORY = join(__dirname, '../../.cache/overlay');
const COMPILER_FLAGS = ['-O2', '-D_GNU_SOURCE', ...INTERPOSER_FLAGS];

async function computeCacheKey(): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify([process.arch, COMPILER_FLAGS]));
  for (const name of await readdir(SOURCE_DIRECTORY)) {
    hash.update(await readFile(join(SOURCE_DIRECTORY, name)));
  }
  return hash.digest('hex').slice(0, 16);
}

async function compileLibrary(outputDirectory: string): Promise<void> {
  const sourcePaths = await listCSourceFiles(SOURCE_DIRECTORY);
  const outputPath = join(outputDirectory, OVERLAY_LIBRARY_NAME);
  try {
    await promisify(execFile)('cc', [...COMPILER_FLAGS, ...sourcePaths, '-o', outputPath]);
  } catch (error) {
    if (!hasErrorCode(error, 'ENOENT')) throw error;
    throw new Error('Missing tool: cc, which Rust needs too. To fix this, install gcc.');
  }
}

/** Compiles the archive's overlay library for this computer, and resolves to its directory. */
export async function prepareOverlayLibrary(): Promise<string> {
  const entryDirectory = join(CACHE_DIRECTORY, await computeCacheKey());
  await ensureCacheEntry(entryDirectory, compileLibrary);
  return entryDirectory;
}
