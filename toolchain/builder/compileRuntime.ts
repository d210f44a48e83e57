import { cp, mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import {
  getLibraryDirectory,
  LAUNCHER_PATH,
  OVERLAY_LIBRARY_PATH,
  PRELOAD_LIBRARY_PATH,
  WRAPPER_DIRECTORY,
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

/** The wrappers preload it by this name, so it must be on the library path. */
export const TRACE_LIBRARY_NAME = 'libpeacrab-trace.so';

interface Wrapper {
  name: string;
  componentNames: string[];
  flags: string[];
}

/** The programs of the crate cache. `cargoPath` is the cargo that the first one starts. */
export function listWrappers(cargoPath: string): Wrapper[] {
  return [
    {
      name: 'cargo',
      componentNames: ['cargo_wrapper', 'crate_cache'],
      flags: [`-DCARGO_PATH=${JSON.stringify(cargoPath)}`],
    },
    { name: 'peacrab-rustc', componentNames: ['rustc_wrapper', 'crate_cache'], flags: [] },
    {
      name: 'peacrab-build-script',
      componentNames: ['build_script_wrapper', 'crate_cache'],
      flags: [],
    },
  ];
}

/** Lists the C files of these directories of toolchain/runtime/, and of `common`. */
export async function listComponentSources(componentNames: readonly string[]): Promise<string[]> {
  const directories = [...componentNames, 'common'].map((name) => join(RUNTIME_DIRECTORY, name));
  return (await Promise.all(directories.map(listCSourceFiles))).flat();
}

async function compileComponents(
  sysroot: Sysroot,
  componentNames: readonly string[],
  outputPath: string,
  flags: readonly string[] = [],
): Promise<void> {
  await mkdir(dirname(outputPath), { recursive: true });
  await runCompiler(sysroot.architecture, [
    ...getSysrootFlags(sysroot),
    ...flags,
    ...(await listComponentSources(componentNames)),
    `-o${outputPath}`,
  ]);
}

/** Writes the launcher, the libraries, the wrappers and toolchain/runtime/files/. */
export async function compileRuntime(sysroot: Sysroot, outputDirectory: string): Promise<void> {
  const libraryDirectory = getLibraryDirectory(sysroot.architecture);
  await cp(join(RUNTIME_DIRECTORY, 'files'), outputDirectory, { recursive: true });
  await compileComponents(sysroot, ['launcher'], join(outputDirectory, LAUNCHER_PATH));
  await compileComponents(sysroot, ['preload'], join(outputDirectory, PRELOAD_LIBRARY_PATH), [
    ...INTERPOSER_FLAGS,
    // Argument vectors are copied onto the stack, and can be longer than its guard page.
    '-fstack-clash-protection',
    `-DLIBRARY_DIRECTORY="${libraryDirectory}"`,
    `-DPRELOAD_LIBRARY_PATH="${PRELOAD_LIBRARY_PATH}"`,
    '-Wl,-z,initfirst',
    // Its own calls, some between vfork and execve, must not reach the overlay library.
    '-Wl,-Bsymbolic-functions',
  ]);
  const overlayPath = join(outputDirectory, OVERLAY_LIBRARY_PATH);
  await compileComponents(sysroot, ['overlay'], overlayPath, INTERPOSER_FLAGS);
  const tracePath = join(outputDirectory, libraryDirectory, TRACE_LIBRARY_NAME);
  await compileComponents(sysroot, ['trace'], tracePath, INTERPOSER_FLAGS);
  for (const { name, componentNames, flags } of listWrappers('/usr/bin/cargo')) {
    const outputPath = join(outputDirectory, WRAPPER_DIRECTORY, name);
    await compileComponents(sysroot, componentNames, outputPath, flags);
  }
}
