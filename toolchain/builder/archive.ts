import { appendFile, readFile, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sumBy } from 'es-toolkit';
import picomatch from 'picomatch';

import type { Architecture, ArchiveDescription } from '@/lib/runtime/manifest';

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
const FRAME_FILE_NAME = 'frame.zst';

type LayerSize = Pick<ArchiveDescription, 'sizeBytes' | 'unpackedSizeBytes'>;

/** A tree that becomes one zstd frame of the archive. No file may be in two layers. */
export interface Layer {
  name: string;
  directory: string;
  excludedGlobs?: string[];
  /** The build fails when the layer is larger. */
  maxSize?: LayerSize;
}

async function listLayerEntries({ directory, excludedGlobs = [] }: Layer): Promise<TreeEntry[]> {
  const isExcluded = picomatch(excludedGlobs, { dot: true });
  return (await listTree(directory)).filter((entry) => !isExcluded(entry.path));
}

/** Writes `entries` without an end marker. Equal trees give equal bytes. */
async function writeTarEntries(
  directory: string,
  entries: readonly TreeEntry[],
  tarPath: string,
): Promise<void> {
  const listPath = `${tarPath}.list`;
  await writeFile(listPath, entries.map((entry) => entry.path).join('\0'));
  await runProgram('tar', [
    '--create',
    `--file=${tarPath}`,
    `--directory=${directory}`,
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
  await rm(listPath);
  await truncate(tarPath, (await stat(tarPath)).size - TAR_END_MARKER.length);
}

/** Returns the zstd frame of the file at `path`. It is cached by the file's content. */
async function compressFile(
  name: string,
  path: string,
  architecture: Architecture,
): Promise<Buffer> {
  const flags = [`-${COMPRESSION_LEVELS[architecture]}`, `--long=${WINDOW_LOG}`, '--threads=0'];
  const directory = await runCachedStep({
    name: `${name}-frame-${architecture}`,
    inputs: [await hashFile(path), flags],
    writeOutput: (outputDirectory) =>
      runProgram('zstd', [...flags, path, '-o', join(outputDirectory, FRAME_FILE_NAME)]),
  });
  return readFile(join(directory, FRAME_FILE_NAME));
}

function getStorageBytes({ sizeBytes }: TreeEntry): number {
  return Math.ceil(sizeBytes / FILE_SYSTEM_BLOCK_BYTES) * FILE_SYSTEM_BLOCK_BYTES;
}

function checkLayerSize(
  { name, maxSize }: Layer,
  size: LayerSize,
  architecture: Architecture,
): void {
  if (maxSize === undefined) return;
  // The amd64 archive never reaches a phone, and is compressed for speed.
  const isFrameTooLarge = architecture === 'arm64' && size.sizeBytes > maxSize.sizeBytes;
  if (isFrameTooLarge || size.unpackedSizeBytes > maxSize.unpackedSizeBytes) {
    throw new Error(
      `Layer is too large: name=${name}, size=${JSON.stringify(size)}, maxSize=${JSON.stringify(maxSize)}`,
    );
  }
}

/**
 * Writes one tar stream as concatenated zstd frames. Each layer's frame is cached, so a change to a
 * small layer does not compress the large ones again.
 */
export async function writeArchive(
  layers: readonly Layer[],
  architecture: Architecture,
  archivePath: string,
): Promise<ArchiveDescription> {
  const tarPath = `${archivePath}.part`;
  let unpackedSizeBytes = 0;
  await writeFile(archivePath, '');
  for (const layer of layers) {
    const entries = await listLayerEntries(layer);
    await writeTarEntries(layer.directory, entries, tarPath);
    const frame = await compressFile(layer.name, tarPath, architecture);
    const size = { sizeBytes: frame.length, unpackedSizeBytes: sumBy(entries, getStorageBytes) };
    checkLayerSize(layer, size, architecture);
    await appendFile(archivePath, frame);
    unpackedSizeBytes += size.unpackedSizeBytes;
  }
  await writeFile(tarPath, TAR_END_MARKER);
  await appendFile(archivePath, await compressFile('end-marker', tarPath, architecture));
  await rm(tarPath);

  const { size: sizeBytes } = await stat(archivePath);
  return { sha256: await hashFile(archivePath), sizeBytes, unpackedSizeBytes };
}
