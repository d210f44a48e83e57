import { range, sortBy } from 'es-toolkit';

import type { ItemRow, RowList } from './ApiPage';

/** Returns 0 for the best kind of match, or -1 for none. */
function getMatchRank(row: ItemRow, words: readonly string[]): number {
  const name = row.name.toLowerCase();
  const text = `${name} ${row.summary?.toLowerCase() ?? ''}`;
  const identifier = words.join('_');
  return [
    name === identifier,
    name.startsWith(identifier),
    words.every((word) => name.includes(word)),
    words.every((word) => text.includes(word)),
  ].indexOf(true);
}

/**
 * Returns the indexes of the rows to show. A filter drops the headings, and puts matches in a name
 * before those in a summary.
 */
export function filterRows({ rowCount, getRow }: RowList, filterText: string): number[] {
  const words = filterText.toLowerCase().match(/\S+/g);
  if (words === null) return range(rowCount);
  const matches = range(rowCount).flatMap((index) => {
    const row = getRow(index);
    if (typeof row === 'string') return [];
    const rank = getMatchRank(row, words);
    return rank === -1 ? [] : { index, rank, hasBadge: row.badge !== undefined };
  });
  return sortBy(matches, ['rank', 'hasBadge']).map(({ index }) => index);
}
