import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { differenceBy } from 'es-toolkit';

import { BUILD_TOOLS_PATH } from '@/lib/runtime/buildTools';

import type { Layer } from '../builder/archive';
import { runCachedStep } from '../builder/cache';
import type { Sysroot } from '../builder/crossCompiler';
import { linkTrees } from '../builder/fileTree';
import { runProgram } from '../builder/runProgram';
import { checkElfFiles } from '../debian/checkElfFiles';
import { type DebianPackage, downloadPackages, extractPackages } from '../debian/downloadPackages';
import {
  addSymlinks,
  listDanglingSymlinks,
  makeSymlinksRelative,
  pruneTree,
} from '../debian/editTree';
import { TOOLCHAIN_PACKAGES } from '../debian/packageList';
import { BUILD_TOOL_PACKAGES, getAddedSymlinks, PRUNED_GLOBS } from './packageList';
import { writeStubs } from './writeStubs';

export interface BuildTools {
  /** The only layer of the second archive. */
  toolsLayer: Layer;
  /** A layer of the main archive. */
  stubsLayer: Layer;
  /** The packages of both archives. */
  allPackages: DebianPackage[];
  /** Holds `allPackages`, as on a phone that has unpacked both archives. */
  mergedDirectory: string;
}

async function writeTrees(
  packages: readonly DebianPackage[],
  sysroot: Sysroot,
  outputDirectory: string,
): Promise<void> {
  const toolsDirectory = join(outputDirectory, 'tools');
  const stubsDirectory = join(outputDirectory, 'stubs');
  const mergedDirectory = join(outputDirectory, 'merged');
  const buildToolsDirectory = join(toolsDirectory, BUILD_TOOLS_PATH);

  await cp(join(__dirname, 'llvm-config'), join(buildToolsDirectory, 'usr/bin/llvm-config'));
  await extractPackages(packages, buildToolsDirectory);
  await pruneTree(buildToolsDirectory, PRUNED_GLOBS);
  await makeSymlinksRelative(buildToolsDirectory);
  await addSymlinks(buildToolsDirectory, getAddedSymlinks(sysroot.architecture));
  await writeStubs({
    mainDirectory: sysroot.directory,
    buildToolsDirectory,
    outputDirectory: stubsDirectory,
  });

  // A hard link would change each file's ctime, which fails a tar that is reading the sysroot.
  await runProgram('cp', ['--recursive', '--symbolic-link', sysroot.directory, mergedDirectory]);
  await linkTrees([stubsDirectory, toolsDirectory], mergedDirectory);
  for (const path of await listDanglingSymlinks(mergedDirectory)) {
    await rm(join(path.startsWith(BUILD_TOOLS_PATH) ? toolsDirectory : stubsDirectory, path));
  }
  const mergedSysroot = { ...sysroot, directory: mergedDirectory };
  await checkElfFiles(buildToolsDirectory, mergedSysroot);
}

/** Builds the trees of the tools that the app unpacks on first use, on top of `sysroot`. */
export async function prepareBuildTools(sysroot: Sysroot): Promise<BuildTools> {
  const mainPackages = await downloadPackages(TOOLCHAIN_PACKAGES, sysroot.architecture);
  const packages = differenceBy(
    await downloadPackages(BUILD_TOOL_PACKAGES, sysroot.architecture),
    mainPackages,
    ({ name }) => name,
  );
  const directory = await runCachedStep({
    name: `build-tools-${sysroot.architecture}`,
    inputs: [packages, sysroot],
    sourcePaths: ['src/lib/runtime/buildTools.ts', 'toolchain/buildTools'],
    writeOutput: (outputDirectory) => writeTrees(packages, sysroot, outputDirectory),
  });
  return {
    toolsLayer: { name: 'build-tools', directory: join(directory, 'tools') },
    stubsLayer: { name: 'build-tool-stubs', directory: join(directory, 'stubs') },
    allPackages: [...mainPackages, ...packages],
    mergedDirectory: join(directory, 'merged'),
  };
}
