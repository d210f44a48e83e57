import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { BookId } from '@/lib/learn/books';

import type { ConvertedBook, ConvertedPage } from './ConvertedBook';
import { convertMdBookPage } from './convertMdBookPage';
import { parseContents } from './parseContents';

export type MdBookId = Exclude<BookId, 'guide'>;

/** The edition that each book's own tests use. The HTML names it only on a playground's listing. */
const DEFAULT_EDITIONS: Record<MdBookId, string> = {
  book: '2024',
  'rust-by-example': '2021',
  reference: '2024',
  error_codes: '2015',
};

export async function convertMdBook(
  htmlDirectory: string,
  bookId: MdBookId,
): Promise<ConvertedBook> {
  const readHtml = (path: string): Promise<string> =>
    readFile(join(htmlDirectory, bookId, `${path}.html`), 'utf8');
  const pages: ConvertedPage[] = [];
  for (const entry of parseContents(await readHtml('toc'))) {
    const content = convertMdBookPage(await readHtml(entry.path), DEFAULT_EDITIONS[bookId]);
    pages.push({ ...entry, content });
  }
  return { bookId, pages };
}
