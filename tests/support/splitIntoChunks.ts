/** Cuts `text` at each of `offsets`, taken modulo its length, as a pipe may. */
export function splitIntoChunks(text: string, offsets: readonly number[]): string[] {
  const boundaries = offsets.map((offset) => offset % (text.length + 1)).sort((a, b) => a - b);
  return [0, ...boundaries].map((start, index) => text.slice(start, boundaries[index]));
}
