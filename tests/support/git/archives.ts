import { gzipSync } from 'node:zlib';

import { mapValues } from 'es-toolkit';
import { Zip, ZipDeflate, type ZippableFile, zipSync } from 'fflate';
import { createTar } from 'nanotar';

import { encodeUtf8 } from '@/lib/utf8';

const UNIX_HOST = 3;
const SYMLINK_MODE = 0o120777;

/** Writes names exactly as given, with the header fields that Windows and Java use. */
export function createZip(files: Record<string, string | ZippableFile>) {
  return zipSync(
    mapValues(files, (file) => (typeof file === 'string' ? convertToBytes(file) : file)),
  );
}

/** fflate recognizes only the `Uint8Array` of the test's own realm. */
function convertToBytes(text: string) {
  return Uint8Array.from(encodeUtf8(text));
}

export function createZipSymlink(linkTarget: string): ZippableFile {
  return [convertToBytes(linkTarget), { os: UNIX_HOST, attrs: SYMLINK_MODE << 16 }];
}

export function createTarGzip(files: Record<string, string>) {
  return gzipSync(createTar(Object.entries(files).map(([name, data]) => ({ name, data }))));
}

/** A streamed zip without its central directory, which alone would give the entry's size. */
export function createUnfinishedZip(path: string, bytes: Uint8Array) {
  const chunks: Uint8Array[] = [];
  const entry = new ZipDeflate(path);
  new Zip((_error, chunk) => chunks.push(chunk)).add(entry);
  entry.push(bytes, true);
  return Buffer.concat([...chunks, Buffer.from('PK\x01\x02'.padEnd(64))]);
}
