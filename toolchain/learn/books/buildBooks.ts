import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { runCachedStep } from '../../builder/cache';
import type { LearnSource } from '../LearnSource';
import { formatBookFiles } from './ConvertedBook';
import { convertGuide } from './convertGuide';

/** Returns the directory of the `books` section. */
export function buildBooks(source: LearnSource): Promise<string> {
  return runCachedStep({
    name: `learn-books-${source.name}`,
    inputs: [source.version],
    sourcePaths: ['docs/guide', 'src/lib/learn/pageFile.ts', 'toolchain/learn/books'],
    async writeOutput(outputDirectory) {
      for (const [path, text] of formatBookFiles(await convertGuide())) {
        await mkdir(dirname(join(outputDirectory, path)), { recursive: true });
        await writeFile(join(outputDirectory, path), text);
      }
    },
  });
}
