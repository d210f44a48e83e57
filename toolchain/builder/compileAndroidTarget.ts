import { mkdir, rm, symlink } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { buildLaunchCommand } from '@/lib/runtime/launchCommand';
import type { RuntimeLayout } from '@/lib/runtime/layout';

import { buildAndroidTarget } from '../android/buildAndroidTarget';
import { getLoaderPath } from '../glibc/patchGlibc';
import { HOST_ARCHITECTURE } from './crossCompiler';
import { linkTrees } from './fileTree';
import { runProgram } from './runProgram';

/**
 * Builds the Android standard library with the archive's own rustc, since rustc rejects libraries
 * from any other build of itself. `hostLayerDirectories` together hold a toolchain for this computer.
 */
export async function compileAndroidTarget(
  hostLayerDirectories: readonly string[],
  outputDirectory: string,
): Promise<void> {
  // The loader splits the preload library's path at these, and then continues without the library.
  if (/[ :]/.test(outputDirectory)) {
    throw new Error(`Checkout path contains a space or a colon: path=${outputDirectory}`);
  }
  const temporaryDirectory = join(outputDirectory, 'build');
  const rootDirectory = join(temporaryDirectory, 'root');
  const layout: RuntimeLayout = {
    architecture: HOST_ARCHITECTURE,
    rootDirectory,
    loaderPath: join(rootDirectory, getLoaderPath(HOST_ARCHITECTURE)),
  };
  await linkTrees(hostLayerDirectories, rootDirectory);
  // In a checkout under /tmp or /var, the preload library maps `outputDirectory` into the root.
  const mappedOutputDirectory = join(rootDirectory, outputDirectory);
  await mkdir(dirname(mappedOutputDirectory), { recursive: true });
  await symlink(outputDirectory, mappedOutputDirectory);

  await buildAndroidTarget({
    workDirectory: join(temporaryDirectory, 'work'),
    outputSysroot: join(outputDirectory, 'usr'),
    async runTool(command, args, { cwd, env }) {
      const [, ...loaderArgs] = buildLaunchCommand(layout, { command, args, cwd });
      const environment = { HOME: temporaryDirectory, PATH: `${rootDirectory}/usr/bin`, ...env };
      const output = await runProgram(layout.loaderPath, loaderArgs, environment);
      // The first line is the launcher's status line.
      return output.slice(output.indexOf('\n') + 1);
    },
  });
  await rm(temporaryDirectory, { recursive: true });
}
