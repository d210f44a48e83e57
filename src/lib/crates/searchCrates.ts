import { compact, sortBy, uniqBy } from 'es-toolkit';

import type { CrateSummary } from './registryOutput';

/** A registry ignores case, and treats `-` and `_` as one character. */
export function normalizeCrateName(text: string): string {
  return text.toLowerCase().replaceAll('_', '-');
}

/** Returns the crates whose name or description has every word of `query`, best name match first. */
export function searchCrates(crates: readonly CrateSummary[], query: string): CrateSummary[] {
  const words = compact(normalizeCrateName(query).split(/\s+/));
  const nameQuery = words.join('-');

  function getRank({ name }: CrateSummary): number {
    const normalizedName = normalizeCrateName(name);
    if (normalizedName === nameQuery) return 0;
    return normalizedName.includes(nameQuery) ? 1 : 2;
  }

  const matches = crates.filter(({ name, description }) => {
    const text = normalizeCrateName(`${name} ${description}`);
    return words.every((word) => text.includes(word));
  });
  return sortBy(
    uniqBy(matches, ({ name }) => name),
    [getRank],
  );
}
