export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Replaces invalid bytes and drops a BOM, so never use it for text that is written back. */
export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

/** Returns a function that decodes one stream, keeping a character split across chunks whole. */
export function createUtf8StreamDecoder(): (chunk: Uint8Array) => string {
  const decoder = new TextDecoder();
  return (chunk) => decoder.decode(chunk, { stream: true });
}
