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

/** Returns a function that decodes one stream into the lines that each chunk completes, without LF. */
export function createUtf8LineDecoder(): (chunk: Uint8Array) => string[] {
  const decodeChunk = createUtf8StreamDecoder();
  let partialLine = '';
  return (chunk) => {
    const lines = (partialLine + decodeChunk(chunk)).split('\n');
    partialLine = lines.pop() ?? '';
    return lines;
  };
}

/** Returns a function that decodes one stream, and returns its last `maxLength` code units so far. */
export function createUtf8TailDecoder(maxLength: number): (chunk: Uint8Array) => string {
  const decodeChunk = createUtf8StreamDecoder();
  let tail = '';
  return (chunk) => {
    tail = (tail + decodeChunk(chunk)).slice(-maxLength);
    return tail;
  };
}
