import { BOOK_IDS } from './books';

const DOC_SOURCES = [...BOOK_IDS, 'api'] as const;

/** A page of a book or of API documentation, and a position in it. */
export interface DocAddress {
  source: (typeof DOC_SOURCES)[number];
  /**
   * The page's path as mdBook or rustdoc writes it, without `.html`: `scope/borrow` or
   * `std/vec/struct.Vec`. It has no `#` or `?`. In a book, an empty path means the first page.
   */
  path: string;
  /** Empty for the top, `#` and an anchor, or a scroll position that the page has reported. */
  position: string;
}

/** The form in tabs, routes and links, such as `api/std/vec/struct.Vec#method.push`. */
export function formatDocAddress({ source, path, position }: DocAddress): string {
  const isScrollPosition = position !== '' && !position.startsWith('#');
  return `${source}/${path}${isScrollPosition ? '?' : ''}${position}`;
}

/** Returns null unless `text` is a result of `formatDocAddress`. A route can hold any text. */
export function parseDocAddress(text: string): DocAddress | null {
  const [, sourceName, path = '', position = ''] = /^([\w-]+)\/([^#?]*)\??(.*)$/s.exec(text) ?? [];
  const source = DOC_SOURCES.find((name) => name === sourceName);
  if (source === undefined || path.split('/').includes('..')) return null;
  return { source, path, position };
}
