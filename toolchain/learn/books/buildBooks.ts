import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { BOOK_IDS } from '@/lib/learn/books';

import { runCachedStep } from '../../builder/cache';
import type { LearnSource } from '../LearnSource';
import { formatBookFiles } from './ConvertedBook';
import { convertGuide, GUIDE_DIRECTORY } from './convertGuide';
import { convertMdBook } from './convertMdBook';
import { resolveLinks } from './resolveLinks';
import { writeFigures } from './writeFigures';

async function writeBooks(htmlDirectory: string, outputDirectory: string): Promise<void> {
  const books = await Promise.all(
    BOOK_IDS.map((bookId) =>
      bookId === 'guide' ? convertGuide() : convertMdBook(htmlDirectory, bookId),
    ),
  );
  resolveLinks(books, htmlDirectory);
  for (const book of books) {
    const sourceDirectory =
      book.bookId === 'guide' ? GUIDE_DIRECTORY : join(htmlDirectory, book.bookId);
    await writeFigures(book, sourceDirectory, outputDirectory);
    for (const [path, text] of formatBookFiles(book)) {
      await mkdir(dirname(join(outputDirectory, path)), { recursive: true });
      await writeFile(join(outputDirectory, path), text);
    }
  }
}

/** Returns the directory of the `books` section. */
export function buildBooks(source: LearnSource): Promise<string> {
  return runCachedStep({
    name: `learn-books-${source.name}`,
    inputs: [source.version],
    sourcePaths: [
      'docs/guide',
      'docs/images',
      'src/lib/html',
      'src/lib/learn/books.ts',
      'src/lib/learn/DocAddress.ts',
      'src/lib/learn/Listing.ts',
      'src/lib/learn/pageFile.ts',
      'src/lib/markdown',
      'toolchain/learn/books',
    ],
    writeOutput: async (outputDirectory) =>
      writeBooks(await source.prepareHtmlDirectory(), outputDirectory),
  });
}
