/**
 * Returns the index of the first item that `isAfter` accepts, or else `items.length`. It is a binary
 * search, so all later items must be accepted too.
 */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  isAfter: (item: Item) => boolean,
): number {
  let startIndex = 0;
  let endIndex = items.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (isAfter(items[middleIndex] as Item)) endIndex = middleIndex;
    else startIndex = middleIndex + 1;
  }
  return startIndex;
}
