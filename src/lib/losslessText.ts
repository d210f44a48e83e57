import { encodeUtf8 } from './utf8';

/** As in Python's `surrogateescape`, the invalid byte N becomes the lone surrogate U+DC00 + N. */
const ESCAPE_OFFSET = 0xdc00;

/** With the `u` flag, this does not match the second half of a surrogate pair. */
const ESCAPED_BYTE_PATTERN = /([\udc80-\udcff])/u;

/** The multibyte sequences of RFC 3629, by the ranges of their first two bytes. */
const SEQUENCE_FORMS = [
  { length: 2, first: [0xc2, 0xdf], second: [0x80, 0xbf] },
  { length: 3, first: [0xe0, 0xe0], second: [0xa0, 0xbf] },
  { length: 3, first: [0xe1, 0xec], second: [0x80, 0xbf] },
  { length: 3, first: [0xed, 0xed], second: [0x80, 0x9f] },
  { length: 3, first: [0xee, 0xef], second: [0x80, 0xbf] },
  { length: 4, first: [0xf0, 0xf0], second: [0x90, 0xbf] },
  { length: 4, first: [0xf1, 0xf3], second: [0x80, 0xbf] },
  { length: 4, first: [0xf4, 0xf4], second: [0x80, 0x8f] },
] as const;

const CONTINUATION_RANGE = [0x80, 0xbf] as const;

function isInRange(byte: number | undefined, [min, max]: readonly [number, number]): boolean {
  return byte !== undefined && byte >= min && byte <= max;
}

/** Returns 0 when no valid multibyte sequence starts at `offset`. */
function getSequenceLength(bytes: Uint8Array, offset: number): number {
  const form = SEQUENCE_FORMS.find(
    ({ first, second }) => isInRange(bytes[offset], first) && isInRange(bytes[offset + 1], second),
  );
  if (form === undefined) return 0;
  for (let index = 2; index < form.length; index++) {
    if (!isInRange(bytes[offset + index], CONTINUATION_RANGE)) return 0;
  }
  return form.length;
}

/** Decodes UTF-8 so that `encodeLossless` returns the same bytes, a BOM and invalid ones included. */
export function decodeLossless(bytes: Uint8Array): string {
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  const plainText = decoder.decode(bytes);
  if (!plainText.includes('\uFFFD')) return plainText;

  let text = '';
  let runStart = 0;
  let offset = 0;
  while (offset < bytes.length) {
    const byte = bytes[offset] ?? 0;
    const length = byte < 0x80 ? 1 : getSequenceLength(bytes, offset);
    if (length === 0) {
      text += decoder.decode(bytes.subarray(runStart, offset));
      text += String.fromCharCode(ESCAPE_OFFSET + byte);
      runStart = offset + 1;
    }
    offset += Math.max(length, 1);
  }
  return text + decoder.decode(bytes.subarray(runStart));
}

export function hasEscapedBytes(text: string): boolean {
  return ESCAPED_BYTE_PATTERN.test(text);
}

export function encodeLossless(text: string): Uint8Array {
  // A UTF-16 code unit takes at most three bytes.
  const bytes = new Uint8Array(3 * text.length);
  let length = 0;
  for (const [index, part] of text.split(ESCAPED_BYTE_PATTERN).entries()) {
    const partBytes = index % 2 === 0 ? encodeUtf8(part) : [part.charCodeAt(0) - ESCAPE_OFFSET];
    bytes.set(partBytes, length);
    length += partBytes.length;
  }
  return bytes.slice(0, length);
}
