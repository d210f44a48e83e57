import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { LoadedApiPage } from '@/lib/apiDocs/ApiPage';
import { decodeApiPageFile, getApiPageFilePath } from '@/lib/apiDocs/apiPageFile';
import {
  BOOK_IDS,
  type BookId,
  type ContentsEntry,
  getContentsFilePath,
  getPageFilePath,
} from '@/lib/learn/books';
import { formatDocAddress } from '@/lib/learn/DocAddress';
import { decodePageFile } from '@/lib/learn/pageFile';
import type { MarkdownPage } from '@/lib/markdown/markdownPage';

export interface BuiltBookPage {
  bookId: BookId;
  /** A formatted `DocAddress`. */
  address: string;
  title: string;
  page: MarkdownPage;
}

/** `directory` is that of the `books` section. */
export function readBookPages(directory: string): BuiltBookPage[] {
  return BOOK_IDS.flatMap((bookId) => {
    const contentsText = readFileSync(join(directory, getContentsFilePath(bookId)), 'utf8');
    return (JSON.parse(contentsText) as ContentsEntry[]).map(({ path, title }) => ({
      bookId,
      address: formatDocAddress({ source: bookId, path, position: '' }),
      title,
      page: decodePageFile(readFileSync(join(directory, getPageFilePath(bookId, path)))),
    }));
  });
}

/** `directory` is that of the `std` section. */
export function readStdPages(directory: string): LoadedApiPage[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .flatMap((filePath) => /(.+)\.jsonl$/.exec(filePath)?.[1] ?? [])
    .sort()
    .map((path) => ({
      path,
      page: decodeApiPageFile(readFileSync(join(directory, getApiPageFilePath(path)))),
    }));
}
