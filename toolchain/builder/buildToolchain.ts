import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  type Architecture,
  ARCHIVE_FILE_NAME,
  LOADER_FILE_NAME,
  MANIFEST_FILE_NAME,
  type ToolchainManifest,
  toolchainManifestSchema,
} from '@/lib/runtime/manifest';

import { describePackages } from '../debian/describePackages';
import { downloadPackages } from '../debian/downloadPackages';
import { TOOLCHAIN_PACKAGES } from '../debian/packageList';
import { getLoaderPath } from '../glibc/patchGlibc';
import { type Layer, writeArchive } from './archive';
import { PROJECT_DIRECTORY, runCachedStep } from './cache';
import type { Sysroot } from './crossCompiler';
import { linkTrees } from './fileTree';
import { buildLayers } from './layers';

/** With the app, both must fit in the 2 GB that setup asks for and leave room for projects. */
const MAX_ARCHIVE_SIZE_BYTES = 250_000_000;
const MAX_UNPACKED_SIZE_BYTES = 1_100_000_000;

export interface BuiltToolchain {
  /** Holds the archive, the loader and the manifest. */
  outputDirectory: string;
  manifest: ToolchainManifest;
}

function checkSizeLimits({ sizeBytes, unpackedSizeBytes }: ToolchainManifest['archive']): void {
  if (sizeBytes > MAX_ARCHIVE_SIZE_BYTES || unpackedSizeBytes > MAX_UNPACKED_SIZE_BYTES) {
    throw new Error(
      `Archive is too large: sizeBytes=${sizeBytes} (limit ${MAX_ARCHIVE_SIZE_BYTES}), ` +
        `unpackedSizeBytes=${unpackedSizeBytes} (limit ${MAX_UNPACKED_SIZE_BYTES})`,
    );
  }
}

async function writeDistribution(
  sysroot: Sysroot,
  layers: readonly Layer[],
  outputDirectory: string,
): Promise<void> {
  const { architecture, directory } = sysroot;
  const archivePath = join(outputDirectory, ARCHIVE_FILE_NAME);
  const archive = await writeArchive(layers, architecture, archivePath);
  // The amd64 archive never reaches a phone, and is compressed for speed.
  if (architecture === 'arm64') checkSizeLimits(archive);

  const packages = await downloadPackages(TOOLCHAIN_PACKAGES, architecture);
  const manifest: ToolchainManifest = {
    formatVersion: 1,
    architecture,
    archive,
    ...(await describePackages(packages, directory)),
  };
  await writeFile(join(outputDirectory, MANIFEST_FILE_NAME), JSON.stringify(manifest, null, 2));
  await copyFile(
    join(directory, getLoaderPath(architecture)),
    join(outputDirectory, LOADER_FILE_NAME),
  );
}

/** Brings `toolchain/dist/<architecture>/` up to date. It takes a moment when nothing changed. */
export async function buildToolchain(architecture: Architecture): Promise<BuiltToolchain> {
  const { sysroot, layers } = await buildLayers(architecture);
  const cachedDirectory = await runCachedStep({
    name: `distribution-${architecture}`,
    inputs: [layers],
    sourcePaths: ['src/lib/runtime/manifest.ts', 'toolchain/builder', 'toolchain/debian'],
    writeOutput: (directory) => writeDistribution(sysroot, layers, directory),
  });

  const outputDirectory = join(PROJECT_DIRECTORY, 'toolchain/dist', architecture);
  await linkTrees([cachedDirectory], outputDirectory);
  const manifestText = await readFile(join(outputDirectory, MANIFEST_FILE_NAME), 'utf8');
  return { outputDirectory, manifest: toolchainManifestSchema.parse(JSON.parse(manifestText)) };
}
