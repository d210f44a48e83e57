import { decodeUtf8 } from '@/lib/utf8';

/** Field offsets, from section 4.3 of the zip specification (APPNOTE.TXT). */
const END_RECORD = { signature: 0x06054b50, directoryOffset: 16, size: 22 };
const LOCAL_HEADER = { flags: 6 };
const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  flags: 8,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
  size: 46,
};

const UNICODE_NAME_FLAG = 1 << 11;

/**
 * bsdtar normalizes a name with the zip's UTF-8 flag to NFC, and leaves any other unchanged. This
 * clears the flag, in place, of each name that normalization would change. It throws a `RangeError`
 * for an offset outside `zipBytes`.
 */
export function unmarkDecomposedNames(zipBytes: Uint8Array): void {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.length);
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  const readUint32 = (offset: number): number => view.getUint32(offset, true);
  const clearUnicodeFlag = (offset: number): void =>
    view.setUint16(offset, readUint16(offset) & ~UNICODE_NAME_FLAG, true);

  let endOffset = zipBytes.length - END_RECORD.size;
  while (readUint32(endOffset) !== END_RECORD.signature) endOffset--;

  let offset = readUint32(endOffset + END_RECORD.directoryOffset);
  while (readUint32(offset) === DIRECTORY_HEADER.signature) {
    const nameStart = offset + DIRECTORY_HEADER.size;
    const nameEnd = nameStart + readUint16(offset + DIRECTORY_HEADER.nameLength);
    const name = decodeUtf8(zipBytes.subarray(nameStart, nameEnd));
    if (name !== name.normalize('NFC')) {
      const localHeaderOffset = readUint32(offset + DIRECTORY_HEADER.localHeaderOffset);
      clearUnicodeFlag(offset + DIRECTORY_HEADER.flags);
      clearUnicodeFlag(localHeaderOffset + LOCAL_HEADER.flags);
    }
    offset =
      nameEnd +
      readUint16(offset + DIRECTORY_HEADER.extraLength) +
      readUint16(offset + DIRECTORY_HEADER.commentLength);
  }
}
