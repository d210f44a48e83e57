import { type CacheEntry, selectExcessEntries, selectUnusedEntries } from './crateCacheEviction';

const DAY_MS = 24 * 60 * 60_000;

const ENTRIES = [
  { path: 'yesterday', sizeBytes: 10, idleDurationMs: DAY_MS },
  { path: 'now', sizeBytes: 10, idleDurationMs: 0 },
  { path: 'last-month', sizeBytes: 10, idleDurationMs: 30 * DAY_MS },
];

const listPaths = (entries: CacheEntry[]) => entries.map(({ path }) => path);

test('a cache at its limit evicts nothing', () => {
  expect(selectExcessEntries(ENTRIES, 30)).toEqual([]);
});

test('the least recently used entry is evicted first', () => {
  expect(listPaths(selectExcessEntries(ENTRIES, 29))).toEqual(['last-month']);
});

test('an entry in use is kept even above the limit', () => {
  expect(listPaths(selectExcessEntries(ENTRIES, 0))).toEqual(['last-month', 'yesterday']);
});

test('low storage evicts only what has long been unused', () => {
  expect(listPaths(selectUnusedEntries(ENTRIES))).toEqual(['last-month']);
});
