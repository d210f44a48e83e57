/** Every integer in an APK is little-endian, except inside its certificate. */
function encodeUnsigned(value: number, byteCount: number): Uint8Array {
  if (!Number.isSafeInteger(value) || value < 0 || value >= 256 ** byteCount) {
    throw new RangeError(
      `Value does not fit an unsigned integer: value=${value}, byteCount=${byteCount}`,
    );
  }
  return Uint8Array.from(
    { length: byteCount },
    (_, index) => Math.floor(value / 256 ** index) % 256,
  );
}

export function encodeUint16(value: number): Uint8Array {
  return encodeUnsigned(value, 2);
}

export function encodeUint32(value: number): Uint8Array {
  return encodeUnsigned(value, 4);
}

export function encodeUint64(value: number): Uint8Array {
  return encodeUnsigned(value, 8);
}

export function concatBytes(...parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Returns the zero bytes that advance `offset` to a multiple of `alignment`. */
export function createPadding(offset: number, alignment: number): Uint8Array {
  return new Uint8Array((alignment - (offset % alignment)) % alignment);
}
