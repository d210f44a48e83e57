import { sumBy } from 'es-toolkit';

import type { PackedLists } from '@/lib/PackedLists';
import { decodeUtf8 } from '@/lib/utf8';

/** In the directory of Learn's `search` section. */
export const SEARCH_INDEX_FILE_NAME = 'index.bin';

/** A posting packs an index and a weight into 32 bits, which leaves room for a million entries. */
export const WEIGHT_BIT_COUNT = 12;
export const MAX_WEIGHT = 2 ** WEIGHT_BIT_COUNT - 1;

const ARRAY_COUNT = 8;
const ALIGNMENT_BYTES = Uint32Array.BYTES_PER_ELEMENT;

/** The displayed fields and the address of one search result. */
export interface SearchEntry {
  address: string;
  /** `Vec::push`, or a heading. */
  title: string;
  /** `std::vec`, or a book and its chapter. */
  context: string;
  /** `method`, `struct` and so on, or empty for a book's text. */
  kind: string;
}

/** Typed arrays over the file's bytes, so that loading an index parses nothing. */
export interface SearchIndex {
  /** The UTF-16 code units of each term, in sorted order. */
  terms: PackedLists<Uint16Array>;
  /** For each term, postings of entry indexes, the highest weight first. */
  entriesByTerm: PackedLists<Uint32Array>;
  /** For each entry, postings of term indexes, in ascending order. */
  termsByEntry: PackedLists<Uint32Array>;
  /** The UTF-8 of each entry's fields, one a line. */
  entries: PackedLists<Uint8Array>;
}

export function formatEntry({ address, title, context, kind }: SearchEntry): string {
  return [address, title, context, kind].map((field) => field.replaceAll('\n', ' ')).join('\n');
}

export function readEntry({ entries }: SearchIndex, entryIndex: number): SearchEntry {
  const { offsets, values } = entries;
  const text = decodeUtf8(values.subarray(offsets[entryIndex], offsets[entryIndex + 1]));
  const [address = '', title = '', context = '', kind = ''] = text.split('\n');
  return { address, title, context, kind };
}

function alignLength(byteLength: number): number {
  return Math.ceil(byteLength / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

/** The file holds the length of each array, and then the arrays. */
export function encodeSearchIndex(index: SearchIndex): Uint8Array {
  const lists = [index.terms, index.entriesByTerm, index.termsByEntry, index.entries];
  const arrays = lists.flatMap(({ offsets, values }) => [offsets, values]);
  const parts = [Uint32Array.from(arrays, ({ length }) => length), ...arrays];
  const bytes = new Uint8Array(sumBy(parts, ({ byteLength }) => alignLength(byteLength)));
  let offset = 0;
  for (const { buffer, byteOffset, byteLength } of parts) {
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset);
    offset += alignLength(byteLength);
  }
  return bytes;
}

export function decodeSearchIndex(fileBytes: Uint8Array): SearchIndex {
  const isAligned = fileBytes.byteOffset % ALIGNMENT_BYTES === 0;
  const bytes = isAligned ? fileBytes : new Uint8Array(fileBytes);
  let offset = bytes.byteOffset;

  function readArray<View extends ArrayBufferView>(
    ViewType: new (buffer: ArrayBuffer, byteOffset: number, length: number) => View,
    length = 0,
  ): View {
    const view = new ViewType(bytes.buffer as ArrayBuffer, offset, length);
    offset += alignLength(view.byteLength);
    return view;
  }

  const lengths = [...readArray(Uint32Array, ARRAY_COUNT)];
  function readLists<View extends ArrayBufferView>(
    ViewType: Parameters<typeof readArray<View>>[0],
  ): PackedLists<View> {
    const offsets = readArray(Uint32Array, lengths.shift());
    return { offsets, values: readArray(ViewType, lengths.shift()) };
  }

  return {
    terms: readLists(Uint16Array),
    entriesByTerm: readLists(Uint32Array),
    termsByEntry: readLists(Uint32Array),
    entries: readLists(Uint8Array),
  };
}
