import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { stringify as stringifyToml } from 'smol-toml';

import { UserError } from '@/lib/errors';
import {
  ANDROID_LIBRARY_DIRECTORY,
  ANDROID_TARGET,
  PLATFORM_LIBRARIES,
} from '@/lib/gui/androidTarget';
import type { Environment } from '@/services/ProcessService';
import type { ToolchainLayout } from '@/services/ToolchainService';
import {
  type AndroidTargetOptions,
  buildAndroidTarget,
} from '@toolchain/android/buildAndroidTarget';
import { ensureCacheEntry } from '@toolchain/builder/ensureCacheEntry';

const CACHE_DIRECTORY = join(__dirname, '../../.cache/android-target');
const BUILDER_DIRECTORY = join(__dirname, '../../toolchain/android');

function createToolRunner(baseEnvironment: Environment): AndroidTargetOptions['runTool'] {
  return async (program, args, options) => {
    const env = { ...baseEnvironment, ...options.env } as NodeJS.ProcessEnv;
    return (await promisify(execFile)(program, args, { cwd: options.cwd, env })).stdout;
  };
}

async function computeCacheKey(rustcVersion: string): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify([rustcVersion, PLATFORM_LIBRARIES]));
  for (const fileName of (await readdir(BUILDER_DIRECTORY)).sort()) {
    hash.update(await readFile(join(BUILDER_DIRECTORY, fileName)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Cargo reads this file for every project below it, and adds the flags to those of the app. */
async function writeCargoConfiguration(dataDirectory: string, sysroot: string): Promise<void> {
  const rustflags = [
    `--sysroot=${sysroot}`,
    `-Lnative=${join(sysroot, ANDROID_LIBRARY_DIRECTORY)}`,
  ];
  await mkdir(join(dataDirectory, '.cargo'), { recursive: true });
  await writeFile(
    join(dataDirectory, '.cargo/config.toml'),
    stringifyToml({ target: { [ANDROID_TARGET]: { rustflags } } }),
  );
}

/** Gives this computer's Rust the Android target that the toolchain archive gives a phone. */
export async function prepareAndroidTarget({
  dataDirectory,
  baseEnvironment,
}: ToolchainLayout): Promise<void> {
  const runTool = createToolRunner(baseEnvironment);

  async function queryRustc(arg: string): Promise<string> {
    return (await runTool('rustc', [arg], { cwd: dataDirectory, env: {} })).trim();
  }

  const sysroot = join(CACHE_DIRECTORY, await computeCacheKey(await queryRustc('--version')));
  await ensureCacheEntry(sysroot, async (outputSysroot) => {
    if (!existsSync(join(await queryRustc('--print=sysroot'), 'lib/rustlib/src/rust/library'))) {
      throw new UserError(
        'GUI projects need the source of this computer’s Rust: rustup component add rust-src',
      );
    }
    const workDirectory = join(outputSysroot, 'work');
    await buildAndroidTarget({ runTool, workDirectory, outputSysroot });
    await rm(workDirectory, { recursive: true });
  });
  await writeCargoConfiguration(dataDirectory, sysroot);
}
