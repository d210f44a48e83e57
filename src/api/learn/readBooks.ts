import {
  type BookId,
  type ContentsEntry,
  getContentsFilePath,
  getPageFilePath,
} from '@/lib/learn/books';
import { decodePageFile } from '@/lib/learn/pageFile';
import type { MarkdownPage } from '@/lib/markdown/markdownPage';
import { decodeUtf8 } from '@/lib/utf8';

import { type LoadedImage, readImage } from '../files/readImage';
import type { System } from '../System';

type BookSystem = Pick<System, 'fileSystem' | 'toolchain'>;

export interface BookPage {
  bookId: BookId;
  contents: ContentsEntry[];
  entry: ContentsEntry;
  page: MarkdownPage;
}

async function readBookFile(
  { fileSystem, toolchain }: BookSystem,
  path: string,
): Promise<Uint8Array> {
  return fileSystem.readFile(`${await toolchain.prepareLearnContent('books')}/${path}`);
}

export async function readContents(system: BookSystem, bookId: BookId): Promise<ContentsEntry[]> {
  const bytes = await readBookFile(system, getContentsFilePath(bookId));
  return JSON.parse(decodeUtf8(bytes)) as ContentsEntry[];
}

/** An empty `path` means the first page. Resolves to null when the book has no such page. */
export async function readBookPage(
  system: BookSystem,
  bookId: BookId,
  path: string,
): Promise<BookPage | null> {
  const contents = await readContents(system, bookId);
  const entry = contents.find((candidate) => path === '' || candidate.path === path);
  if (entry === undefined) return null;
  const page = decodePageFile(await readBookFile(system, getPageFilePath(bookId, entry.path)));
  return { bookId, contents, entry, page };
}

/** `href` is that of an image token in a page. */
export async function readFigure(
  { fileSystem, toolchain }: BookSystem,
  href: string,
): Promise<LoadedImage | null> {
  return readImage(fileSystem, `${await toolchain.prepareLearnContent('books')}/${href}`);
}
