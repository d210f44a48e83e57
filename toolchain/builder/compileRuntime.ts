import { cp, mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import {
  getLibraryDirectory,
  LAUNCHER_PATH,
  OVERLAY_LIBRARY_PATH,
  PRELOAD_LIBRARY_PATH,
} from '@/lib/runtime/layout';

import { getSysrootFlags, listCSourceFiles, runCompiler, type Sysroot } from './crossCompiler';

export const RUNTIME_DIRECTORY = join(__dirname, '../runtime');

/** Builds a library that replaces libc functions. */
export const INTERPOSER_FLAGS = [
  '-shared',
  '-fPIC',
  '-fvisibility=hidden',
  // Fortified headers define the functions that the library replaces.
  '-U_FORTIFY_SOURCE',
  '-Wl,-z,defs',
];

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

/** Writes the launcher, the two libraries and toolchain/runtime/files/ to `outputDirectory`. */
export async function compileRuntime(sysroot: Sysroot, outputDirectory: string): Promise<void> {
  await cp(join(RUNTIME_DIRECTORY, 'files'), outputDirectory, { recursive: true });
  await compileComponent(sysroot, 'launcher', join(outputDirectory, LAUNCHER_PATH));
  await compileComponent(sysroot, 'preload', join(outputDirectory, PRELOAD_LIBRARY_PATH), [
    ...INTERPOSER_FLAGS,
    // Argument vectors are copied onto the stack, and can be longer than its guard page.
    '-fstack-clash-protection',
    `-DLIBRARY_DIRECTORY="${getLibraryDirectory(sysroot.architecture)}"`,
    `-DPRELOAD_LIBRARY_PATH="${PRELOAD_LIBRARY_PATH}"`,
    '-Wl,-z,initfirst',
    // Its own calls, some between vfork and execve, must not reach the overlay library.
    '-Wl,-Bsymbolic-functions',
  ]);
  const overlayPath = join(outputDirectory, OVERLAY_LIBRARY_PATH);
  await compileComponent(sysroot, 'overlay', overlayPath, INTERPOSER_FLAGS);
}
