import { appendFile, readFile, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sumBy } from 'es-toolkit';
import picomatch from 'picomatch';

import type { Architecture, ToolchainManifest } from '@/lib/runtime/manifest';

import { runCachedStep } from './cache';
import { hashFile, listTree, type TreeEntry } from './fileTree';
import { runProgram } from './runProgram';

/** Only tests use the amd64 archive. Level 19 takes minutes, and level 3 seconds. */
const COMPRESSION_LEVELS: Record<Architecture, number> = { arm64: 19, amd64: 3 };

/** 128 MB, the largest window that a zstd decoder accepts by default. */
const WINDOW_LOG = 27;

/** A tar archive ends with two blocks of zeros. */
const TAR_END_MARKER = new Uint8Array(1024);

const FILE_SYSTEM_BLOCK_BYTES = 4096;

/** A tree that becomes one zstd frame of the archive. No file may be in two layers. */
export interface Layer {
  name: string;
  directory: string;
  excludedGlobs?: string[];
}

async function listLayerEntries({ directory, excludedGlobs = [] }: Layer): Promise<TreeEntry[]> {
  const isExcluded = picomatch(excludedGlobs, { dot: true });
  return (await listTree(directory)).filter((entry) => !isExcluded(entry.path));
}

/** Writes the layer's entries without an end marker. Equal trees give equal bytes. */
async function writeTarEntries(layer: Layer, tarPath: string): Promise<void> {
  const listPath = `${tarPath}.list`;
  const entries = await listLayerEntries(layer);
  await writeFile(listPath, entries.map((entry) => entry.path).join('\0'));
  await runProgram('tar', [
    '--create',
    `--file=${tarPath}`,
    `--directory=${layer.directory}`,
    '--format=gnu',
    '--blocking-factor=1',
    '--hard-dereference',
    '--mode=u=rwX,go=rX',
    '--mtime=@0',
    '--owner=root:0',
    '--group=root:0',
    '--no-recursion',
    '--null',
    `--files-from=${listPath}`,
  ]);
  await truncate(tarPath, (await stat(tarPath)).size - TAR_END_MARKER.length);
}

/** Replaces the file at `path` with `<path>.zst`. */
async function compressFile(path: string, level: number): Promise<void> {
  await runProgram('zstd', [`-${level}`, `--long=${WINDOW_LOG}`, '--threads=0', '--rm', path]);
}

async function compressLayer(layer: Layer, architecture: Architecture): Promise<string> {
  const directory = await runCachedStep({
    name: `${layer.name}-frame-${architecture}`,
    inputs: [layer],
    sourcePaths: ['toolchain/builder/archive.ts'],
    async writeOutput(outputDirectory) {
      const tarPath = join(outputDirectory, 'layer.tar');
      await writeTarEntries(layer, tarPath);
      await compressFile(tarPath, COMPRESSION_LEVELS[architecture]);
    },
  });
  return join(directory, 'layer.tar.zst');
}

async function appendEndMarker(archivePath: string): Promise<void> {
  const markerPath = `${archivePath}.end`;
  await writeFile(markerPath, TAR_END_MARKER);
  await compressFile(markerPath, 1);
  await appendFile(archivePath, await readFile(`${markerPath}.zst`));
  await rm(`${markerPath}.zst`);
}

function getStorageBytes({ sizeBytes }: TreeEntry): number {
  return Math.ceil(sizeBytes / FILE_SYSTEM_BLOCK_BYTES) * FILE_SYSTEM_BLOCK_BYTES;
}

/**
 * Writes one tar stream as concatenated zstd frames. Each layer's frame is cached, so a change to a
 * small layer does not compress the large ones again.
 */
export async function writeArchive(
  layers: readonly Layer[],
  architecture: Architecture,
  archivePath: string,
): Promise<ToolchainManifest['archive']> {
  let unpackedSizeBytes = 0;
  await writeFile(archivePath, '');
  for (const layer of layers) {
    await appendFile(archivePath, await readFile(await compressLayer(layer, architecture)));
    unpackedSizeBytes += sumBy(await listLayerEntries(layer), getStorageBytes);
  }
  await appendEndMarker(archivePath);
  const { size: sizeBytes } = await stat(archivePath);
  return { sha256: await hashFile(archivePath), sizeBytes, unpackedSizeBytes };
}
