import { realpath, rm } from 'node:fs/promises';
import { join, relative } from 'node:path';

import { STD_SOURCE_PATH } from '@/lib/runtime/layout';
import type { Architecture } from '@/lib/runtime/manifest';

import { buildDebianRoot } from '../debian/buildDebianRoot';
import { checkElfFiles } from '../debian/checkElfFiles';
import { downloadPackages, getUpstreamVersion } from '../debian/downloadPackages';
import { TOOLCHAIN_PACKAGES } from '../debian/packageList';
import { patchGlibc } from '../glibc/patchGlibc';
import { buildLearnLayer } from '../learn/buildLearnLayer';
import { writeStdSources } from '../stdSources/writeStdSources';
import type { Layer } from './archive';
import { runCachedStep } from './cache';
import { compileAndroidTarget } from './compileAndroidTarget';
import { compileRuntime } from './compileRuntime';
import { HOST_ARCHITECTURE, type Sysroot } from './crossCompiler';
import { linkTrees } from './fileTree';

/** The parts of rust-src that are needed only to build the Android standard library. */
const BUILD_STD_GLOBS = ['usr/src/*/library/{alloctests,compiler-builtins,coretests,vendor}/**'];

async function buildSysroot(architecture: Architecture): Promise<Sysroot> {
  const packages = await downloadPackages(TOOLCHAIN_PACKAGES, architecture);
  const directory = await runCachedStep({
    name: `debian-${architecture}`,
    inputs: [packages],
    sourcePaths: [
      'toolchain/debian/buildDebianRoot.ts',
      'toolchain/debian/prunedPaths.ts',
      'toolchain/glibc',
    ],
    async writeOutput(outputDirectory) {
      const sysroot = { architecture, directory: outputDirectory };
      await buildDebianRoot(packages, sysroot);
      await patchGlibc(sysroot);
      await checkElfFiles(outputDirectory, sysroot);
    },
  });
  return { architecture, directory };
}

function buildRuntime(sysroot: Sysroot): Promise<string> {
  return runCachedStep({
    name: `runtime-${sysroot.architecture}`,
    inputs: [sysroot],
    sourcePaths: [
      'src/lib/runtime/layout.ts',
      'toolchain/builder/compileRuntime.ts',
      'toolchain/builder/crossCompiler.ts',
      'toolchain/runtime',
    ],
    async writeOutput(outputDirectory) {
      await compileRuntime(sysroot, outputDirectory);
      await checkElfFiles(outputDirectory, sysroot);
    },
  });
}

function buildStdSources(sysroot: Sysroot): Promise<string> {
  return runCachedStep({
    name: `std-sources-${sysroot.architecture}`,
    inputs: [sysroot, STD_SOURCE_PATH],
    sourcePaths: [
      'src/lib/language/docComment.ts',
      'src/lib/language/stdDocReference.ts',
      'toolchain/stdSources',
    ],
    async writeOutput(outputDirectory) {
      // The output has relative symlinks into the library, so both must be in one tree meanwhile.
      const library = await realpath(join(sysroot.directory, 'usr/lib/rustlib/src/rust/library'));
      const libraryPath = relative(await realpath(sysroot.directory), library);
      const libraryCopy = join(outputDirectory, libraryPath);
      await linkTrees([library], libraryCopy);
      await writeStdSources(libraryCopy, join(outputDirectory, STD_SOURCE_PATH));
      await rm(join(outputDirectory, 'usr/src'), { recursive: true });
    },
  });
}

async function getRustVersion(architecture: Architecture): Promise<string> {
  return getUpstreamVersion(await downloadPackages(TOOLCHAIN_PACKAGES, architecture), 'rustc');
}

/** This computer's rustc builds it, and the rustc of either architecture can use it. */
async function buildAndroidTarget(architecture: Architecture): Promise<string> {
  const version = await getRustVersion(architecture);
  const hostVersion = await getRustVersion(HOST_ARCHITECTURE);
  if (version !== hostVersion) {
    throw new Error(
      `Debian's rustc differs between architectures: ${architecture}=${version}, ${HOST_ARCHITECTURE}=${hostVersion}`,
    );
  }
  return runCachedStep({
    name: 'android-target',
    inputs: [version],
    sourcePaths: ['src/lib/gui/androidTarget.ts', 'toolchain/android'],
    async writeOutput(outputDirectory) {
      const sysroot = await buildSysroot(HOST_ARCHITECTURE);
      await compileAndroidTarget([sysroot.directory, await buildRuntime(sysroot)], outputDirectory);
    },
  });
}

/** Builds the trees that make up the archive. `sysroot` is the one with Debian's packages. */
export async function buildLayers(
  architecture: Architecture,
): Promise<{ sysroot: Sysroot; layers: Layer[] }> {
  const sysroot = await buildSysroot(architecture);
  const layers = [
    { name: 'debian', directory: sysroot.directory, excludedGlobs: BUILD_STD_GLOBS },
    { name: 'runtime', directory: await buildRuntime(sysroot) },
    { name: 'std-sources', directory: await buildStdSources(sysroot) },
    { name: 'android-target', directory: await buildAndroidTarget(architecture) },
    await buildLearnLayer(),
  ];
  return { sysroot, layers };
}
