import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { getLibraryDirectory, GNU_TRIPLES } from '@/lib/runtime/layout';
import type { Architecture } from '@/lib/runtime/manifest';

import { runProgram } from './runProgram';

export const HOST_ARCHITECTURE: Architecture = process.arch === 'arm64' ? 'arm64' : 'amd64';

const COMMON_FLAGS = ['-O2', '-D_GNU_SOURCE', '-Wall', '-Wextra', '-Wshadow', '-Werror'];

/** A tree of Debian packages. */
export interface Sysroot {
  architecture: Architecture;
  directory: string;
}

export async function listCSourceFiles(directory: string): Promise<string[]> {
  const fileNames = await readdir(directory);
  return fileNames.filter((name) => name.endsWith('.c')).map((name) => join(directory, name));
}

export function runCompiler(architecture: Architecture, args: readonly string[]): Promise<string> {
  return runProgram(`${GNU_TRIPLES[architecture]}-gcc`, [...COMMON_FLAGS, ...args]);
}

/** Selects the glibc in `sysroot`. With `--sysroot` alone, gcc prefers the one installed with it. */
export function getSysrootFlags({ architecture, directory }: Sysroot): string[] {
  const libraryDirectory = `${directory}/${getLibraryDirectory(architecture)}`;
  return [
    `--sysroot=${directory}`,
    `-isystem${directory}/usr/include/${GNU_TRIPLES[architecture]}`,
    `-isystem${directory}/usr/include`,
    `-B${libraryDirectory}`,
    `-L${libraryDirectory}`,
  ];
}
