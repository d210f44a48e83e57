import { sortBy, sumBy } from 'es-toolkit';

const HOUR_MS = 60 * 60_000;

/**
 * Every cargo command marks the entries that it needs when it starts. So this minimum protects a
 * build in progress, and a project that alone exceeds the limit is not recompiled after each run.
 */
const MIN_IDLE_DURATION_MS = 2 * HOUR_MS;

/** On low storage, recently used crates are kept, since the next Run would compile them again. */
const LOW_STORAGE_IDLE_DURATION_MS = 7 * 24 * HOUR_MS;

export interface CacheEntry {
  path: string;
  sizeBytes: number;
  idleDurationMs: number;
}

/** Selects the least recently used entries, until the others fit into `limitBytes`. */
export function selectExcessEntries(
  entries: readonly CacheEntry[],
  limitBytes: number,
): CacheEntry[] {
  let excessBytes = sumBy(entries, ({ sizeBytes }) => sizeBytes) - limitBytes;
  const selectedEntries: CacheEntry[] = [];
  for (const entry of sortBy(entries, [({ idleDurationMs }) => -idleDurationMs])) {
    if (excessBytes <= 0 || entry.idleDurationMs < MIN_IDLE_DURATION_MS) break;
    selectedEntries.push(entry);
    excessBytes -= entry.sizeBytes;
  }
  return selectedEntries;
}

/** Selects the entries to evict on low storage, regardless of the size limit. */
export function selectUnusedEntries(entries: readonly CacheEntry[]): CacheEntry[] {
  return entries.filter(({ idleDurationMs }) => idleDurationMs >= LOW_STORAGE_IDLE_DURATION_MS);
}
