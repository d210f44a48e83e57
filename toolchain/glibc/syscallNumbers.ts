import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Architecture } from '@/lib/runtime/manifest';

import { runCompiler } from '../builder/crossCompiler';

/** Returns the numbers of the syscalls in `names` that exist on `architecture`. */
export async function getSyscallNumbers(
  architecture: Architecture,
  names: readonly string[],
): Promise<number[]> {
  const output = await runCompiler(architecture, [
    '-E',
    '-dM',
    '-include',
    'asm/unistd.h',
    '-xc',
    '/dev/null',
  ]);
  const definitions = [...output.matchAll(/^#define (__NR\w+) (\w+)$/gm)];
  const macros = new Map(definitions.map(([, macro, value]) => [macro, value]));
  return names.flatMap((name) => {
    const value = macros.get(`__NR_${name}`);
    // On arm64, some expand to a second macro, such as __NR3264_fstatat.
    return value === undefined ? [] : [Number(macros.get(value) ?? value)];
  });
}

/** Returns the syscalls that Android allows an app. Any other raises SIGSYS. */
export async function getAllowedSyscallNumbers(architecture: Architecture): Promise<number[]> {
  const text = await readFile(join(__dirname, 'allowed-syscalls.txt'), 'utf8');
  return getSyscallNumbers(architecture, text.replace(/^#.*/gm, '').trim().split(/\s+/));
}
