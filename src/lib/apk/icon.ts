import { UserError } from '../errors';

/** The signature of a PNG file, then the length and type of its first chunk, IHDR. */
const PNG_PREFIX = '\x89PNG\r\n\x1a\n\0\0\0\rIHDR';
const WIDTH_OFFSET = PNG_PREFIX.length;
const HEIGHT_OFFSET = WIDTH_OFFSET + 4;

/** A launcher decodes the whole image, and a much larger one can exhaust its memory. */
const MAX_ICON_DIMENSION = 2048;

/** The form shows the icon from a data URI, which is built on the JavaScript thread. */
export const MAX_ICON_BYTE_COUNT = 2 * 1024 * 1024;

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
}
