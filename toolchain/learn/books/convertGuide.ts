import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { uniq } from 'es-toolkit';

import { parsePageContent } from '@/lib/markdown/markdownPage';
import { getInlineText, listBlocks } from '@/lib/markdown/tokens';

import { PROJECT_DIRECTORY } from '../../builder/cache';
import type { ConvertedBook, ConvertedPage } from './ConvertedBook';

export const GUIDE_DIRECTORY = join(PROJECT_DIRECTORY, 'docs/guide');

/** Its table of pages gives their order. */
const FIRST_PAGE_PATH = 'README';
const TABLE_ROW_PATTERN = /^\| \[.+?\]\(([\w-]+)\.md\)/gm;

function readSource(path: string): Promise<string> {
  return readFile(join(GUIDE_DIRECTORY, `${path}.md`), 'utf8');
}

async function convertPage(path: string): Promise<ConvertedPage> {
  const content = parsePageContent(await readSource(path));
  // The guide's code is commands and fragments, none of which is a listing to run.
  for (const block of listBlocks(content.blocks)) {
    if (block.type === 'code') block.lang = block.lang ? `${block.lang},ignore` : 'text';
  }
  const [heading] = content.blocks;
  if (heading?.type !== 'heading') throw new Error(`Guide page has no title: path=${path}`);
  return { path, title: getInlineText(heading.tokens), sectionNumber: '', depth: 0, content };
}

export async function convertGuide(): Promise<ConvertedBook> {
  const rows = [...(await readSource(FIRST_PAGE_PATH)).matchAll(TABLE_ROW_PATTERN)];
  const allPaths = (await readdir(GUIDE_DIRECTORY)).map((name) => basename(name, '.md')).sort();
  const paths = uniq([FIRST_PAGE_PATH, ...rows.map(([, path = '']) => path), ...allPaths]);
  return { bookId: 'guide', pages: await Promise.all(paths.map(convertPage)) };
}
