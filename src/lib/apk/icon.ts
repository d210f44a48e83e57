import { buf as computeCrc32 } from 'crc-32';

import { UserError } from '../errors';

/** The signature of a PNG file, then the length and type of its first chunk, IHDR. */
const PNG_PREFIX = '\x89PNG\r\n\x1a\n\0\0\0\rIHDR';
const WIDTH_OFFSET = PNG_PREFIX.length;
const HEIGHT_OFFSET = WIDTH_OFFSET + 4;

/** A launcher decodes the whole image, and a much larger one can exhaust its memory. */
const MAX_ICON_DIMENSION = 2048;

/** The form shows the icon from a data URI, which is built on the JavaScript thread. */
export const MAX_ICON_BYTE_COUNT = 2 * 1024 * 1024;

/** A chunk is its data's length, its type, its data, and the CRC of the type and the data. */
const CHUNK_FIELD_SIZE = 4;

/** Lists the types of the chunks before the first one that is truncated or corrupt. */
function listIntactChunkTypes(bytes: Uint8Array, view: DataView): string[] {
  const types: string[] = [];
  let typeOffset = PNG_PREFIX.indexOf('IHDR');
  while (typeOffset < bytes.length) {
    const dataOffset = typeOffset + CHUNK_FIELD_SIZE;
    const crcOffset = dataOffset + view.getUint32(typeOffset - CHUNK_FIELD_SIZE);
    if (crcOffset + CHUNK_FIELD_SIZE > bytes.length) break;
    if (computeCrc32(bytes.subarray(typeOffset, crcOffset)) !== view.getInt32(crcOffset)) break;
    types.push(String.fromCharCode(...bytes.subarray(typeOffset, dataOffset)));
    typeOffset = crcOffset + 2 * CHUNK_FIELD_SIZE;
  }
  return types;
}

export function validateIcon(bytes: Uint8Array): void {
  const prefix = String.fromCharCode(...bytes.subarray(0, PNG_PREFIX.length));
  if (prefix !== PNG_PREFIX || bytes.length < HEIGHT_OFFSET + 4) {
    throw new UserError('That file is not a PNG image. Choose a PNG for the icon.');
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const width = view.getUint32(WIDTH_OFFSET);
  const height = view.getUint32(HEIGHT_OFFSET);
  if (Math.max(width, height) > MAX_ICON_DIMENSION) {
    throw new UserError(
      `That image is ${width} by ${height} pixels. An icon can be at most ${MAX_ICON_DIMENSION} by ${MAX_ICON_DIMENSION}.`,
    );
  }
  const chunkTypes = listIntactChunkTypes(bytes, view);
  if (!chunkTypes.includes('IDAT') || !chunkTypes.includes('IEND')) {
    throw new UserError('That PNG image is damaged or incomplete. Choose another.');
  }
}
