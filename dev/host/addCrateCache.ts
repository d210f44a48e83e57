import { execFile } from 'node:child_process';
import { symlink } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

import { once } from 'es-toolkit';

import type { ToolchainLayout, ToolchainService } from '@/services/ToolchainService';
import {
  INTERPOSER_FLAGS,
  listComponentSources,
  listWrappers,
  RUNTIME_DIRECTORY,
  TRACE_LIBRARY_NAME,
} from '@toolchain/builder/compileRuntime';
import { ensureCacheEntry } from '@toolchain/builder/ensureCacheEntry';

import { compileForHost, computeBuildKey } from './compileForHost';

const PRELOAD_LIBRARY_NAME = 'libpeacrab-preload.so';
const CACHE_DIRECTORY = join(__dirname, '../../.cache/wrappers');

/** Resolves to a directory with the wrappers and the preload library for the Rust in `sysroot`. */
async function prepareWrappers(sysroot: string): Promise<string> {
  const wrappers = listWrappers(join(sysroot, 'bin/cargo'));
  const key = await computeBuildKey([wrappers, INTERPOSER_FLAGS], [__dirname, RUNTIME_DIRECTORY]);
  const entryDirectory = join(CACHE_DIRECTORY, key);
  await ensureCacheEntry(entryDirectory, async (directory) => {
    await compileForHost(join(directory, PRELOAD_LIBRARY_NAME), [
      ...INTERPOSER_FLAGS,
      join(__dirname, 'preload.c'),
      ...(await listComponentSources([])),
    ]);
    await compileForHost(join(directory, TRACE_LIBRARY_NAME), [
      ...INTERPOSER_FLAGS,
      ...(await listComponentSources(['trace'])),
    ]);
    for (const { name, componentNames, flags } of wrappers) {
      const sourcePaths = await listComponentSources(componentNames);
      await compileForHost(join(directory, name), [...flags, ...sourcePaths]);
    }
    // The cache identifies a compiler by its executable, and rustup has one proxy for all versions.
    await symlink(join(sysroot, 'bin/rustc'), join(directory, 'rustc'));
  });
  return entryDirectory;
}

async function addWrappers(layout: ToolchainLayout): Promise<ToolchainLayout> {
  const { baseEnvironment, overlayLibrary } = layout;
  const env = baseEnvironment as NodeJS.ProcessEnv;
  const { stdout } = await promisify(execFile)('rustc', ['--print=sysroot'], { env });
  const directory = await prepareWrappers(stdout.trim());
  return {
    ...layout,
    baseEnvironment: {
      ...baseEnvironment,
      PATH: [directory, baseEnvironment.PATH].join(delimiter),
      LD_LIBRARY_PATH: [directory, baseEnvironment.LD_LIBRARY_PATH].join(delimiter),
      LD_PRELOAD: PRELOAD_LIBRARY_NAME,
    },
    overlayLibrary: `${overlayLibrary} ${PRELOAD_LIBRARY_NAME}`,
  };
}

/** Gives this computer's cargo the crate cache that the toolchain archive gives a phone. */
export function addCrateCache(toolchain: ToolchainService): ToolchainService {
  return { ...toolchain, getLayout: once(async () => addWrappers(await toolchain.getLayout())) };
}
