import { encodeUtf8 } from '../utf8';
import { concatBytes, createPadding, encodeUint16, encodeUint32 } from './bytes';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const LOCAL_HEADER_SIZE = 30;
const ZIP_VERSION = 10;
const STORED_METHOD = 0;
const UTF8_NAME_FLAG = 0x0800;

/** 1 January 1981 in MS-DOS form. A fixed date makes equal inputs give equal APKs. */
const MODIFICATION_DATE = 0x0221;

/** Android's extra field for alignment: its id, its size and the alignment, then the padding. */
const ALIGNMENT_FIELD_ID = 0xd935;
const ALIGNMENT_FIELD_SIZE = 6;

export interface EntryChecksum {
  crc32: number;
  sizeBytes: number;
}

export interface EntryPosition {
  name: string;
  headerOffset: number;
  /** The entry's data starts at a multiple of this, so that Android can map it into memory. */
  alignment: number;
}

/** An uncompressed entry. */
export type ZipEntry = EntryPosition & EntryChecksum;

function encodeAlignmentField({ name, headerOffset, alignment }: EntryPosition): Uint8Array {
  const paddingOffset =
    headerOffset + LOCAL_HEADER_SIZE + encodeUtf8(name).length + ALIGNMENT_FIELD_SIZE;
  const data = concatBytes(encodeUint16(alignment), createPadding(paddingOffset, alignment));
  return concatBytes(encodeUint16(ALIGNMENT_FIELD_ID), encodeUint16(data.length), data);
}

/** The fields that the local and central headers have in common. */
function encodeEntryFields({ name, crc32, sizeBytes }: ZipEntry): Uint8Array {
  return concatBytes(
    encodeUint16(ZIP_VERSION),
    encodeUint16(UTF8_NAME_FLAG),
    encodeUint16(STORED_METHOD),
    encodeUint16(0), // modification time
    encodeUint16(MODIFICATION_DATE),
    encodeUint32(crc32),
    encodeUint32(sizeBytes), // compressed size
    encodeUint32(sizeBytes),
    encodeUint16(encodeUtf8(name).length),
  );
}

export function getDataOffset(position: EntryPosition): number {
  const headerSize = LOCAL_HEADER_SIZE + encodeUtf8(position.name).length;
  return position.headerOffset + headerSize + encodeAlignmentField(position).length;
}

export function encodeLocalHeader(entry: ZipEntry): Uint8Array {
  const extraField = encodeAlignmentField(entry);
  return concatBytes(
    encodeUint32(LOCAL_HEADER_SIGNATURE),
    encodeEntryFields(entry),
    encodeUint16(extraField.length),
    encodeUtf8(entry.name),
    extraField,
  );
}

function encodeCentralHeader(entry: ZipEntry): Uint8Array {
  return concatBytes(
    encodeUint32(CENTRAL_HEADER_SIGNATURE),
    encodeUint16(ZIP_VERSION),
    encodeEntryFields(entry),
    encodeUint16(0), // extra field length
    encodeUint16(0), // comment length
    encodeUint16(0), // disk number
    encodeUint16(0), // internal attributes
    encodeUint32(0), // external attributes
    encodeUint32(entry.headerOffset),
    encodeUtf8(entry.name),
  );
}

export function encodeCentralDirectory(entries: readonly ZipEntry[]): Uint8Array {
  return concatBytes(...entries.map(encodeCentralHeader));
}

export function encodeEndRecord(
  entries: readonly ZipEntry[],
  centralDirectoryOffset: number,
): Uint8Array {
  return concatBytes(
    encodeUint32(END_RECORD_SIGNATURE),
    encodeUint16(0), // disk number
    encodeUint16(0), // disk of the central directory
    encodeUint16(entries.length), // entries on this disk
    encodeUint16(entries.length),
    encodeUint32(encodeCentralDirectory(entries).length),
    encodeUint32(centralDirectoryOffset),
    encodeUint16(0), // comment length
  );
}
