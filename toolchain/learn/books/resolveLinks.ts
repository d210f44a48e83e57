import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { memoize } from 'es-toolkit';

import { type DocAddress, formatDocAddress } from '@/lib/learn/DocAddress';
import { listSpans } from '@/lib/markdown/tokens';

import type { ConvertedBook } from './ConvertedBook';

/** Serves the same tree as the HTML directory, so a link to a manual that Learn lacks goes there. */
const ONLINE_ORIGIN = 'https://doc.rust-lang.org';

const CHANNEL_PATTERN = /^\/(?:(?:stable|beta|nightly|1\.[\d.]+)\/)?/;
const API_PATH_PATTERN = /^(?:std|core|alloc)\//;

/** mdBook and rustdoc leave a page with this element where one has moved. */
const PAGE_REDIRECT_PATTERN = /<meta http-equiv="refresh" content="0; ?URL='?([^"']+)/i;

/** The script in which mdBook lists the new addresses of a page's old anchors. */
const ANCHOR_REDIRECTS_PATTERN = /const fragmentMap =\s*(\{.*\})/;

/** Longer than any real redirect chain. It terminates a redirect cycle. */
const MAX_REDIRECT_COUNT = 5;

/** Returns a path such as `std/vec/index`, without a release channel or an extension. */
function getPagePath({ pathname }: URL): string {
  const path = pathname.replace(CHANNEL_PATTERN, '');
  return /\.(html|md)$/.test(path) ? path.replace(/\.\w+$/, '') : join(path, 'index');
}

/** Returns each new address by its old anchor. That of the whole page has the empty key. */
function readRedirects(htmlPath: string): Record<string, string | undefined> {
  const html = existsSync(htmlPath) ? readFileSync(htmlPath, 'utf8') : '';
  const anchorRedirects = JSON.parse(ANCHOR_REDIRECTS_PATTERN.exec(html)?.[1] ?? '{}') as object;
  return { ...anchorRedirects, '': PAGE_REDIRECT_PATTERN.exec(html)?.[1] };
}

/** A link to a missing anchor, which the originals contain, resolves to the top of the page. */
function findBookAddress(books: readonly ConvertedBook[], url: URL): DocAddress | null {
  const [bookId, ...segments] = getPagePath(url).split('/');
  const path = segments.join('/');
  const book = books.find((candidate) => candidate.bookId === bookId);
  const page = book?.pages.find((candidate) => path === 'index' || candidate.path === path);
  if (book === undefined || page === undefined) return null;
  const anchor = decodeURIComponent(url.hash.slice(1));
  const hasAnchor = Object.hasOwn(page.content.blockIndexesByAnchor, anchor);
  return { source: book.bookId, path: page.path, position: hasAnchor ? `#${anchor}` : '' };
}

/** Replaces the `href` of each link in `books` with a formatted doc address or a web address. */
export function resolveLinks(books: readonly ConvertedBook[], htmlDirectory: string): void {
  const getHtmlPath = (url: URL): string => join(htmlDirectory, `${getPagePath(url)}.html`);
  const getRedirects = memoize(readRedirects);

  function resolveUrl(url: URL, redirectCount = 0): string {
    if (url.origin !== ONLINE_ORIGIN) return url.href;
    const redirects = getRedirects(getHtmlPath(url));
    const newHref = redirects[url.hash] ?? redirects['']?.replace(/^[^#]*$/, `$&${url.hash}`);
    if (newHref !== undefined && redirectCount < MAX_REDIRECT_COUNT) {
      return resolveUrl(new URL(newHref, url), redirectCount + 1);
    }
    const path = getPagePath(url);
    const isApiPage = API_PATH_PATTERN.test(path) && existsSync(getHtmlPath(url));
    const address: DocAddress | null = isApiPage
      ? { source: 'api', path, position: url.hash }
      : findBookAddress(books, url);
    // Debian's links have the path at which it installs Cargo's manual.
    return address === null
      ? url.href.replace('/cargo/book/', '/cargo/')
      : formatDocAddress(address);
  }

  for (const { bookId, pages } of books) {
    for (const { path, content } of pages) {
      const pageUrl = `${ONLINE_ORIGIN}/${bookId}/${path}.html`;
      const links = listSpans(content.blocks).filter((span) => span.type === 'link');
      for (const link of links) link.href = resolveUrl(new URL(link.href, pageUrl));
    }
  }
}
