import { cp, mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { getLibraryDirectory, LAUNCHER_PATH, PRELOAD_LIBRARY_PATH } from '@/lib/runtime/layout';

import { getSysrootFlags, listCSourceFiles, runCompiler, type Sysroot } from './crossCompiler';

const RUNTIME_DIRECTORY = join(__dirname, '../runtime');

async function compileComponent(
  sysroot: Sysroot,
  componentName: string,
  outputPath: string,
  flags: readonly string[] = [],
): Promise<void> {
  await mkdir(dirname(outputPath), { recursive: true });
  await runCompiler(sysroot.architecture, [
    ...getSysrootFlags(sysroot),
    ...flags,
    ...(await listCSourceFiles(join(RUNTIME_DIRECTORY, componentName))),
    ...(await listCSourceFiles(join(RUNTIME_DIRECTORY, 'common'))),
    `-o${outputPath}`,
  ]);
}

/** Writes the launcher, the preload library and toolchain/runtime/files/ to `outputDirectory`. */
export async function compileRuntime(sysroot: Sysroot, outputDirectory: string): Promise<void> {
  await cp(join(RUNTIME_DIRECTORY, 'files'), outputDirectory, { recursive: true });
  await compileComponent(sysroot, 'launcher', join(outputDirectory, LAUNCHER_PATH));
  await compileComponent(sysroot, 'preload', join(outputDirectory, PRELOAD_LIBRARY_PATH), [
    '-shared',
    '-fPIC',
    '-fvisibility=hidden',
    // Argument vectors are copied onto the stack, and can be longer than its guard page.
    '-fstack-clash-protection',
    // Fortified headers define the functions that the library replaces.
    '-U_FORTIFY_SOURCE',
    `-DLIBRARY_DIRECTORY="${getLibraryDirectory(sysroot.architecture)}"`,
    `-DPRELOAD_LIBRARY_PATH="${PRELOAD_LIBRARY_PATH}"`,
    '-Wl,-z,initfirst,-z,defs',
  ]);
}
