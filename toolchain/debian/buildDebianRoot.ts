import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { GNU_TRIPLES } from '@/lib/runtime/layout';
import type { Architecture } from '@/lib/runtime/manifest';

import type { Sysroot } from '../builder/crossCompiler';
import { type DebianPackage, extractPackages } from './downloadPackages';
import { addSymlinks, listDanglingSymlinks, makeSymlinksRelative, pruneTree } from './editTree';
import { GCC_VERSION, LLVM_VERSION } from './packageList';
import { getPrunedGlobs } from './prunedPaths';

/** Returns the target of each symlink to add. Most stand in for `update-alternatives`. */
function getAddedSymlinks(architecture: Architecture): Record<string, string> {
  const lldPath = `usr/lib/llvm-${LLVM_VERSION}/bin/lld`;
  return {
    'usr/bin/awk': 'usr/bin/mawk',
    'usr/bin/cc': 'usr/bin/gcc',
    'usr/bin/editor': 'usr/bin/nano',
    'usr/bin/ld.lld': lldPath,
    'usr/bin/pager': 'usr/bin/less',
    'usr/bin/rust-lld': lldPath,
    'usr/bin/which': 'usr/bin/which.debianutils',
    // Debian ships this as a second copy.
    'usr/lib/git-core/git': 'usr/bin/git',
    // gcc looks here first, which makes lld the linker without a flag in any project.
    [`usr/libexec/gcc/${GNU_TRIPLES[architecture]}/${GCC_VERSION}/ld`]: lldPath,
  };
}

/** Does the work of `update-ca-certificates`. */
async function writeCertificateBundle(directory: string): Promise<void> {
  const sourceDirectory = join(directory, 'usr/share/ca-certificates/mozilla');
  const fileNames = await readdir(sourceDirectory);
  const certificates = await Promise.all(
    fileNames.map((fileName) => readFile(join(sourceDirectory, fileName), 'utf8')),
  );
  await mkdir(join(directory, 'etc/ssl/certs'), { recursive: true });
  await writeFile(join(directory, 'etc/ssl/certs/ca-certificates.crt'), certificates.join('\n'));
}

/** Makes `packages` usable from `sysroot.directory`, as if they had been installed there. */
export async function buildDebianRoot(
  packages: readonly DebianPackage[],
  sysroot: Sysroot,
): Promise<void> {
  const { architecture, directory } = sysroot;
  await extractPackages(packages, directory);
  await writeCertificateBundle(directory);
  await pruneTree(directory, getPrunedGlobs(architecture));
  await makeSymlinksRelative(directory);
  for (const path of await listDanglingSymlinks(directory)) await rm(join(directory, path));
  await addSymlinks(directory, getAddedSymlinks(architecture));
}
