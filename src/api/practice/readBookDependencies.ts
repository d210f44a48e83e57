import type { BookId } from '@/lib/learn/books';
import { getBlockText } from '@/lib/markdown/tokens';

import { readBookPage } from '../learn/readBooks';
import type { System } from '../System';

/** The chapter that adds `rand`, whose version and API change between releases of the book. */
const GUESSING_GAME_PATH = 'ch02-00-guessing-game-tutorial';

async function readRandVersion(system: System): Promise<string> {
  const page = (await readBookPage(system, 'book', GUESSING_GAME_PATH))?.page;
  const blocks = page?.blockTypes.flatMap((_type, index) => page.getBlock(index) ?? []) ?? [];
  return /^rand = "(.+)"/m.exec(blocks.map(getBlockText).join('\n'))?.[1] ?? '*';
}

/** Resolves to the version requirement of each crate that the book's listings use. */
export async function readBookDependencies(
  system: System,
  bookId: BookId,
): Promise<Record<string, string>> {
  if (bookId === 'book') return { rand: await readRandVersion(system), trpl: '0.3' };
  return bookId === 'rust-by-example' ? { rand: '0.9' } : {};
}
