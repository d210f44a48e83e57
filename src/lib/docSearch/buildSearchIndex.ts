import { clamp } from 'es-toolkit';

import { packLists } from '@/lib/PackedLists';
import { forEachInSlices } from '@/lib/timeSlices';
import { encodeUtf8 } from '@/lib/utf8';

import {
  formatEntry,
  MAX_WEIGHT,
  type SearchEntry,
  type SearchIndex,
  WEIGHT_BIT_COUNT,
} from './SearchIndex';

export interface SearchDocument {
  entry: SearchEntry;
  /** The entry's relevance for each term, from 0 to 1. */
  weightsByTerm: ReadonlyMap<string, number>;
}

function createPosting(index: number, weight: number): number {
  return index * 2 ** WEIGHT_BIT_COUNT + clamp(Math.round(weight * MAX_WEIGHT), 1, MAX_WEIGHT);
}

/** It works in time slices, because a crate's index is built on the phone. */
export async function buildSearchIndex(source: Iterable<SearchDocument>): Promise<SearchIndex> {
  const entries: Uint8Array[] = [];
  const postingsByTerm = new Map<string, number[]>();
  await forEachInSlices(source, ({ entry, weightsByTerm }) => {
    for (const [term, weight] of weightsByTerm) {
      const postings = postingsByTerm.get(term) ?? [];
      postings.push(createPosting(entries.length, weight));
      postingsByTerm.set(term, postings);
    }
    entries.push(encodeUtf8(formatEntry(entry)));
  });

  const terms: number[][] = [];
  const entriesByTerm: number[][] = [];
  const termsByEntry = entries.map((): number[] => []);
  await forEachInSlices([...postingsByTerm.keys()].sort(), (term) => {
    const postings = postingsByTerm.get(term) ?? [];
    for (const posting of postings) {
      const weight = (posting & MAX_WEIGHT) / MAX_WEIGHT;
      termsByEntry[posting >>> WEIGHT_BIT_COUNT]?.push(createPosting(terms.length, weight));
    }
    entriesByTerm.push(postings.sort((left, right) => (right & MAX_WEIGHT) - (left & MAX_WEIGHT)));
    terms.push(term.split('').map((character) => character.charCodeAt(0)));
  });

  return {
    terms: await packLists(Uint16Array, terms),
    entriesByTerm: await packLists(Uint32Array, entriesByTerm),
    termsByEntry: await packLists(Uint32Array, termsByEntry),
    entries: await packLists(Uint8Array, entries),
  };
}
