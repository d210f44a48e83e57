import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  type Architecture,
  ARCHIVE_FILE_NAMES,
  type ArchiveName,
  LOADER_FILE_NAME,
  MANIFEST_FILE_NAME,
  type ToolchainManifest,
  toolchainManifestSchema,
} from '@/lib/runtime/manifest';

import { type BuildTools, prepareBuildTools } from '../buildTools/prepareBuildTools';
import { describePackages } from '../debian/describePackages';
import { getLoaderPath } from '../glibc/patchGlibc';
import { type Layer, writeArchive } from './archive';
import { PROJECT_DIRECTORY, runCachedStep } from './cache';
import type { Sysroot } from './crossCompiler';
import { linkTrees } from './fileTree';
import { buildLayers } from './layers';
import { checkSizeLimits } from './sizeLimits';

export interface BuiltToolchain {
  /** Holds the archives, the loader and the manifest. */
  outputDirectory: string;
  manifest: ToolchainManifest;
}

async function writeDistribution(
  sysroot: Sysroot,
  layers: readonly Layer[],
  buildTools: BuildTools,
  outputDirectory: string,
): Promise<void> {
  const { architecture, directory } = sysroot;
  const getArchivePath = (name: ArchiveName): string =>
    join(outputDirectory, ARCHIVE_FILE_NAMES[name]);
  const archives = {
    main: await writeArchive(
      [...layers, buildTools.stubsLayer],
      architecture,
      getArchivePath('main'),
    ),
    buildTools: await writeArchive(
      [buildTools.toolsLayer],
      architecture,
      getArchivePath('buildTools'),
    ),
  };
  // The amd64 archives never reach a phone, and are compressed for speed.
  if (architecture === 'arm64') checkSizeLimits(archives);

  const manifest: ToolchainManifest = {
    formatVersion: 2,
    architecture,
    archives,
    ...(await describePackages(buildTools.allPackages, buildTools.mergedDirectory)),
  };
  await writeFile(join(outputDirectory, MANIFEST_FILE_NAME), JSON.stringify(manifest, null, 2));
  await copyFile(
    join(directory, getLoaderPath(architecture)),
    join(outputDirectory, LOADER_FILE_NAME),
  );
}

/** Brings `toolchain/dist/<architecture>/` up to date. Steps with unchanged inputs are cached. */
export async function buildToolchain(architecture: Architecture): Promise<BuiltToolchain> {
  const { sysroot, layers } = await buildLayers(architecture);
  const buildTools = await prepareBuildTools(sysroot);
  const cachedDirectory = await runCachedStep({
    name: `distribution-${architecture}`,
    inputs: [layers, buildTools],
    sourcePaths: ['src/lib/runtime/manifest.ts', 'toolchain/builder', 'toolchain/debian'],
    writeOutput: (directory) => writeDistribution(sysroot, layers, buildTools, directory),
  });

  const outputDirectory = join(PROJECT_DIRECTORY, 'toolchain/dist', architecture);
  await linkTrees([cachedDirectory], outputDirectory);
  const manifestText = await readFile(join(outputDirectory, MANIFEST_FILE_NAME), 'utf8');
  return { outputDirectory, manifest: toolchainManifestSchema.parse(JSON.parse(manifestText)) };
}
