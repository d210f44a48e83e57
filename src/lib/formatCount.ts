/** Returns `1 file` or `3 files`, for a noun whose plural adds `s`. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
