import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, readlink, rm, symlink, writeFile } from 'node:fs/promises';
import { dirname, isAbsolute, join, relative } from 'node:path';

import picomatch from 'picomatch';

import { GNU_TRIPLES } from '@/lib/runtime/layout';
import type { Architecture } from '@/lib/runtime/manifest';

import type { Sysroot } from '../builder/crossCompiler';
import { listTree } from '../builder/fileTree';
import { type DebianPackage, extractPackages } from './downloadPackages';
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

/** The archive is extracted to a directory that is unknown here, so every symlink is relative. */
async function writeRelativeSymlink(linkPath: string, targetPath: string): Promise<void> {
  await rm(linkPath, { force: true });
  await symlink(relative(dirname(linkPath), targetPath), linkPath);
}

async function listSymlinks(directory: string): Promise<string[]> {
  const entries = await listTree(directory);
  return entries.filter((entry) => entry.isSymlink).map((entry) => join(directory, entry.path));
}

async function repairSymlinks(directory: string): Promise<void> {
  const linkPaths = await listSymlinks(directory);
  for (const linkPath of linkPaths) {
    const target = await readlink(linkPath);
    if (isAbsolute(target)) await writeRelativeSymlink(linkPath, join(directory, target));
  }
  for (const linkPath of linkPaths.filter((path) => !existsSync(path))) await rm(linkPath);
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

async function pruneRoot({ architecture, directory }: Sysroot): Promise<void> {
  const isPruned = picomatch(getPrunedGlobs(architecture), { dot: true });
  for (const { path } of await listTree(directory)) {
    if (isPruned(path)) await rm(join(directory, path), { recursive: true, force: true });
  }
}

/** Makes `packages` usable from `sysroot.directory`, as if they had been installed there. */
export async function buildDebianRoot(
  packages: readonly DebianPackage[],
  sysroot: Sysroot,
): Promise<void> {
  const { architecture, directory } = sysroot;
  await extractPackages(packages, directory);
  await writeCertificateBundle(directory);
  await pruneRoot(sysroot);
  await repairSymlinks(directory);
  for (const [linkPath, targetPath] of Object.entries(getAddedSymlinks(architecture))) {
    await writeRelativeSymlink(join(directory, linkPath), join(directory, targetPath));
  }
}
