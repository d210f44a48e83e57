import { omit } from 'es-toolkit';

import {
  type BookId,
  type ContentsEntry,
  getContentsFilePath,
  getPageFilePath,
} from '@/lib/learn/books';
import { encodePageFile } from '@/lib/learn/pageFile';
import type { PageContent } from '@/lib/markdown/markdownPage';

export interface ConvertedPage extends ContentsEntry {
  content: PageContent;
}

export interface ConvertedBook {
  bookId: BookId;
  pages: ConvertedPage[];
}

/** Returns the text of each file of the book, by its path in the `books` section. */
export function formatBookFiles({ bookId, pages }: ConvertedBook): Map<string, string> {
  const contents = pages.map((page) => omit(page, ['content']));
  return new Map([
    [getContentsFilePath(bookId), JSON.stringify(contents)],
    ...pages.map(
      ({ path, content }) => [getPageFilePath(bookId, path), encodePageFile(content)] as const,
    ),
  ]);
}
