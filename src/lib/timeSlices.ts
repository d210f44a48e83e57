import { delay, range } from 'es-toolkit';

import { createUtf8StreamDecoder } from './utf8';

/** How long a computation runs before it yields to the event loop for keystrokes and taps. */
export const TIME_SLICE_MS = 25;

/** Expo's `TextDecoder` is JavaScript, and decodes this much in a fraction of a time slice. */
const DECODED_CHUNK_BYTES = 16_384;

/** A loop that yields to the event loop between items. A generator's own work is sliced too. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  handleItem: (item: Item) => void,
): Promise<void> {
  let sliceStartMs = Date.now();
  for (const item of items) {
    handleItem(item);
    if (Date.now() - sliceStartMs > TIME_SLICE_MS) {
      await delay(0);
      sliceStartMs = Date.now();
    }
  }
}

export async function decodeUtf8InSlices(bytes: Uint8Array): Promise<string> {
  const decodeChunk = createUtf8StreamDecoder();
  let text = '';
  await forEachInSlices(range(0, bytes.length, DECODED_CHUNK_BYTES), (offset) => {
    text += decodeChunk(bytes.subarray(offset, offset + DECODED_CHUNK_BYTES));
  });
  return text;
}
