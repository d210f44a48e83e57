import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getLibraryDirectory, GNU_TRIPLES } from '@/lib/runtime/layout';
import type { Architecture } from '@/lib/runtime/manifest';

import type { Sysroot } from '../builder/crossCompiler';
import { runProgram } from '../builder/runProgram';
import { findSyscallSites } from './findSyscallSites';
import { type CodePatch, INSTRUCTION_SETS, type InstructionSet } from './instructionSets';
import { getAllowedSyscallNumbers, getSyscallNumbers } from './syscallNumbers';

const LOADER_NAMES: Record<Architecture, string> = {
  arm64: 'ld-linux-aarch64.so.1',
  amd64: 'ld-linux-x86-64.so.2',
};

/** Programs such as make reset their ids to the current ones, and exit if that fails. */
const SUCCEEDING_SYSCALL_NAMES = ['setuid', 'setgid', 'setresgid'];

const LINUX_ENOSYS = 38;

interface SyscallPolicy {
  allowedNumbers: readonly number[];
  /** The stubs of these return 0. All other stubs return -ENOSYS. */
  succeedingNumbers: readonly number[];
}

/** Returns the path of glibc's dynamic loader, relative to the root directory. */
export function getLoaderPath(architecture: Architecture): string {
  return join(getLibraryDirectory(architecture), LOADER_NAMES[architecture]);
}

/** In glibc's text segment, an address equals its file offset. The comparison confirms that. */
function applyPatch(code: Buffer, { address, expectedBytes, newBytes }: CodePatch): void {
  const actualBytes = code.subarray(address, address + expectedBytes.length);
  if (!actualBytes.equals(expectedBytes)) {
    throw new Error(
      `Code differs from its disassembly: address=0x${address.toString(16)}, ` +
        `expected=${expectedBytes.toString('hex')}, actual=${actualBytes.toString('hex')}`,
    );
  }
  newBytes.copy(code, address);
}

/** Replaces, in `code`, each constant syscall that `policy` does not allow with its result. */
export function stubBlockedSyscalls(
  code: Buffer,
  disassembly: string,
  instructionSet: InstructionSet,
  { allowedNumbers, succeedingNumbers }: SyscallPolicy,
): void {
  for (const site of findSyscallSites(disassembly, instructionSet)) {
    if (allowedNumbers.includes(site.syscallNumber)) continue;
    if (site.isBranchTarget) {
      throw new Error(
        `A branch lands between a syscall and the load of its number: ` +
          `address=0x${site.syscallAddress.toString(16)}, syscallNumber=${site.syscallNumber}`,
      );
    }
    const result = succeedingNumbers.includes(site.syscallNumber) ? 0 : -LINUX_ENOSYS;
    for (const patch of instructionSet.createStub(site, result)) applyPatch(code, patch);
  }
}

/**
 * Removes from the loader and libc the syscalls for which Android sends SIGSYS. A signal handler
 * cannot do this: glibc makes some before any handler exists, and others with signals blocked.
 */
export async function patchGlibc({ architecture, directory }: Sysroot): Promise<void> {
  const policy = {
    allowedNumbers: await getAllowedSyscallNumbers(architecture),
    succeedingNumbers: await getSyscallNumbers(architecture, SUCCEEDING_SYSCALL_NAMES),
  };
  const objdump = `${GNU_TRIPLES[architecture]}-objdump`;
  const paths = [
    join(directory, getLoaderPath(architecture)),
    join(directory, getLibraryDirectory(architecture), 'libc.so.6'),
  ];
  for (const path of paths) {
    const code = await readFile(path);
    const disassembly = await runProgram(objdump, ['--disassemble', '--no-show-raw-insn', path]);
    stubBlockedSyscalls(code, disassembly, INSTRUCTION_SETS[architecture], policy);
    await writeFile(path, code);
  }
}
