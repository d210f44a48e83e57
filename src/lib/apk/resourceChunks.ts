// The structures that binary XML and the resource table share. Their reference is AOSP's
// libs/androidfw/include/androidfw/ResourceTypes.h.

import { concatBytes, createPadding, encodeUint16, encodeUint32 } from './bytes';

const CHUNK_HEADER_SIZE = 8;
const STRING_POOL_HEADER_SIZE = 28;
const TYPED_VALUE_SIZE = 8;

const CHUNK_TYPES = {
  stringPool: 0x0001,
  table: 0x0002,
  xml: 0x0003,
  xmlStartNamespace: 0x0100,
  xmlEndNamespace: 0x0101,
  xmlStartElement: 0x0102,
  xmlEndElement: 0x0103,
  xmlResourceMap: 0x0180,
  tablePackage: 0x0200,
  tableType: 0x0201,
  tableTypeSpec: 0x0202,
};

const VALUE_TYPES = { reference: 0x01, string: 0x03, integer: 0x10, boolean: 0x12 };

export type ChunkType = keyof typeof CHUNK_TYPES;

export function encodeChunk(
  type: ChunkType,
  headerFields: Uint8Array[],
  body: Uint8Array[],
): Uint8Array {
  const header = concatBytes(...headerFields);
  const content = concatBytes(header, ...body);
  return concatBytes(
    encodeUint16(CHUNK_TYPES[type]),
    encodeUint16(CHUNK_HEADER_SIZE + header.length),
    encodeUint32(CHUNK_HEADER_SIZE + content.length),
    content,
  );
}

export function encodeTypedValue(type: keyof typeof VALUE_TYPES, data: number): Uint8Array {
  return concatBytes(
    encodeUint16(TYPED_VALUE_SIZE),
    Uint8Array.of(0, VALUE_TYPES[type]),
    encodeUint32(data),
  );
}

export function encodeUtf16(text: string): Uint8Array {
  return concatBytes(...text.split('').map((codeUnit) => encodeUint16(codeUnit.charCodeAt(0))));
}

/** Each string must be shorter than 32,768 code units, past which its length takes two words. */
export function encodeStringPool(strings: readonly string[]): Uint8Array {
  const offsets: Uint8Array[] = [];
  const entries: Uint8Array[] = [];
  let dataSize = 0;
  for (const text of strings) {
    const entry = concatBytes(encodeUint16(text.length), encodeUtf16(`${text}\0`));
    offsets.push(encodeUint32(dataSize));
    entries.push(entry);
    dataSize += entry.length;
  }
  const offsetTable = concatBytes(...offsets);
  return encodeChunk(
    'stringPool',
    [
      encodeUint32(strings.length),
      encodeUint32(0), // styleCount
      encodeUint32(0), // flags: unsorted UTF-16
      encodeUint32(STRING_POOL_HEADER_SIZE + offsetTable.length), // stringsStart
      encodeUint32(0), // stylesStart
    ],
    [offsetTable, ...entries, createPadding(dataSize, 4)],
  );
}
