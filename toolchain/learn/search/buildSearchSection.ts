import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { SEARCH_INDEX_FILE_NAME } from '@/lib/docSearch/SearchIndex';

import { runCachedStep } from '../../builder/cache';
import { buildBooks } from '../books/buildBooks';
import type { LearnSource } from '../LearnSource';
import { readBookPages, readStdPages } from '../readSections';
import { buildStdDocs } from '../std/buildStdDocs';
import { createIndexFile } from './createIndexFile';

export async function buildSearchSection(source: LearnSource): Promise<string> {
  const booksDirectory = await buildBooks(source);
  const stdDirectory = await buildStdDocs(source);
  return runCachedStep({
    name: `learn-search-${source.name}`,
    inputs: [booksDirectory, stdDirectory],
    sourcePaths: ['src/lib/PackedLists.ts', 'src/lib/docSearch', 'toolchain/learn/search'],
    async writeOutput(outputDirectory) {
      const bytes = await createIndexFile(
        readStdPages(stdDirectory),
        readBookPages(booksDirectory),
      );
      await writeFile(join(outputDirectory, SEARCH_INDEX_FILE_NAME), bytes);
    },
  });
}
