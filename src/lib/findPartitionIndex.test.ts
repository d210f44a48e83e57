import { findPartitionIndex } from './findPartitionIndex';

test.each([
  [[], 0],
  [[5, 6], 0],
  [[1, 2], 2],
  [[1, 2, 5, 5, 7], 2],
])('finds the first item of %j that is at least 5 at index %d', (items, expectedIndex) => {
  expect(findPartitionIndex(items, (item) => item >= 5)).toBe(expectedIndex);
});
