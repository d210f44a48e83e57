import { concatBytes } from '@/lib/apk/bytes';
import { encodeManifest, LIBRARY_ENTRY_NAME } from '@/lib/apk/manifest';
import { encodeResourceTable, ICON_ENTRY_NAME } from '@/lib/apk/resourceTable';
import {
  type ByteRange,
  encodeChunkDigests,
  encodeChunkPrefix,
  encodeSignedData,
  encodeSigningBlock,
  splitIntoChunks,
} from '@/lib/apk/signatureScheme';
import {
  encodeCentralDirectory,
  encodeEndRecord,
  encodeLocalHeader,
  type EntryChecksum,
  getDataOffset,
  type ZipEntry,
} from '@/lib/apk/zip';
import type { AndroidMetadata } from '@/lib/gui/androidMetadata';
import { ANDROID_PAGE_SIZE } from '@/lib/gui/androidTarget';
import type { PackageFormValues } from '@/lib/model/packageOptions';
import type { PackagingPrimitives, SigningKey } from '@/services/PackagingService';

import type { Asset } from './listAssets';

/** Android refuses an APK whose resource table is not aligned to this. */
const WORD_ALIGNMENT = 4;

export interface ApkContents extends Pick<AndroidMetadata, 'maxSdkVersions'> {
  options: PackageFormValues;
  libraryPath: string;
  /** A PNG file. */
  icon: Uint8Array | null;
  assets: readonly Asset[];
}

/** An APK that has its entries, but no signature or central directory yet. */
export interface UnsignedApk {
  path: string;
  entries: ZipEntry[];
  sizeBytes: number;
}

type EntrySource = { name: string; alignment: number } & ({ bytes: Uint8Array } | { path: string });

function createAssetSource({ name, path }: Asset): EntrySource {
  return { name: `assets/${name}`, alignment: WORD_ALIGNMENT, path };
}

function listEntrySources(contents: ApkContents): EntrySource[] {
  const { options, maxSdkVersions, libraryPath, icon, assets } = contents;
  const manifest = encodeManifest({ options, maxSdkVersions, hasIcon: icon !== null });
  const sources: EntrySource[] = [
    { name: 'AndroidManifest.xml', alignment: WORD_ALIGNMENT, bytes: manifest },
    { name: LIBRARY_ENTRY_NAME, alignment: ANDROID_PAGE_SIZE, path: libraryPath },
  ];
  if (icon !== null) {
    const resourceTable = encodeResourceTable(options.packageId);
    sources.push(
      { name: 'resources.arsc', alignment: WORD_ALIGNMENT, bytes: resourceTable },
      { name: ICON_ENTRY_NAME, alignment: WORD_ALIGNMENT, bytes: icon },
    );
  }
  return [...sources, ...assets.map(createAssetSource)];
}

async function writeEntryData(
  primitives: PackagingPrimitives,
  apkPath: string,
  offset: number,
  source: EntrySource,
): Promise<EntryChecksum> {
  if ('path' in source) return primitives.writeFileAt(apkPath, offset, source.path);
  await primitives.writeBytesAt(apkPath, offset, source.bytes);
  return { crc32: await primitives.computeCrc32(source.bytes), sizeBytes: source.bytes.length };
}

async function writeEntries(
  primitives: PackagingPrimitives,
  apkPath: string,
  sources: readonly EntrySource[],
): Promise<UnsignedApk> {
  const entries: ZipEntry[] = [];
  let sizeBytes = 0;
  for (const source of sources) {
    const position = { name: source.name, alignment: source.alignment, headerOffset: sizeBytes };
    const dataOffset = getDataOffset(position);
    // The header holds the data's checksum, so it is written after the data.
    const entry = {
      ...position,
      ...(await writeEntryData(primitives, apkPath, dataOffset, source)),
    };
    await primitives.writeBytesAt(apkPath, entry.headerOffset, encodeLocalHeader(entry));
    entries.push(entry);
    sizeBytes = dataOffset + entry.sizeBytes;
  }
  return { path: apkPath, entries, sizeBytes };
}

/** `apkPath` must not exist. */
export function assembleApk(
  primitives: PackagingPrimitives,
  apkPath: string,
  contents: ApkContents,
): Promise<UnsignedApk> {
  return writeEntries(primitives, apkPath, listEntrySources(contents));
}

/** Writes the zip file from which the preview reads its assets. `path` must not exist. */
export async function writeAssetArchive(
  primitives: PackagingPrimitives,
  path: string,
  assets: readonly Asset[],
): Promise<void> {
  const { entries, sizeBytes } = await writeEntries(
    primitives,
    path,
    assets.map(createAssetSource),
  );
  const trailer = concatBytes(encodeCentralDirectory(entries), encodeEndRecord(entries, sizeBytes));
  await primitives.writeBytesAt(path, sizeBytes, trailer);
}

async function digestSections(
  primitives: PackagingPrimitives,
  apkPath: string,
  sections: ByteRange[],
): Promise<Uint8Array> {
  const chunkDigests: Uint8Array[] = [];
  for (const chunk of sections.flatMap(splitIntoChunks)) {
    const prefix = encodeChunkPrefix(chunk);
    chunkDigests.push(
      await primitives.digestFileRange(apkPath, chunk.offset, chunk.length, prefix),
    );
  }
  return primitives.digestBytes(encodeChunkDigests(chunkDigests));
}

/** Completes the APK in place, and resolves to its final size in bytes. */
export async function signApk(
  primitives: PackagingPrimitives,
  { path, entries, sizeBytes }: UnsignedApk,
  key: SigningKey,
): Promise<number> {
  // The signature covers the zip file as it would be without the signing block.
  const centralDirectory = encodeCentralDirectory(entries);
  const unsignedEndRecord = encodeEndRecord(entries, sizeBytes);
  await primitives.writeBytesAt(path, sizeBytes, concatBytes(centralDirectory, unsignedEndRecord));
  const contentDigest = await digestSections(primitives, path, [
    { offset: 0, length: sizeBytes },
    { offset: sizeBytes, length: centralDirectory.length },
    { offset: sizeBytes + centralDirectory.length, length: unsignedEndRecord.length },
  ]);

  const signedData = encodeSignedData(contentDigest, key.certificate);
  const signature = await primitives.signBytes(key.privateKey, signedData);
  const signingBlock = encodeSigningBlock({ signedData, signature, publicKey: key.publicKey });

  const endRecord = encodeEndRecord(entries, sizeBytes + signingBlock.length);
  const trailer = concatBytes(signingBlock, centralDirectory, endRecord);
  await primitives.writeBytesAt(path, sizeBytes, trailer);
  return sizeBytes + trailer.length;
}
