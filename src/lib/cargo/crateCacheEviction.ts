import { sortBy, sumBy } from 'es-toolkit';

const HOUR_MS = 60 * 60_000;

/**
 * Every cargo command marks the entries that it needs when it starts. So this spares a build in
 * progress, and a project that exceeds the limit by itself is not compiled again after each run.
 */
const MIN_IDLE_DURATION_MS = 2 * HOUR_MS;

/** On low storage, evicting a crate that is still in use would free its space only until Run. */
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

/** Selects what is evicted on low storage, whatever the limit. */
export function selectUnusedEntries(entries: readonly CacheEntry[]): CacheEntry[] {
  return entries.filter(({ idleDurationMs }) => idleDurationMs >= LOW_STORAGE_IDLE_DURATION_MS);
}
