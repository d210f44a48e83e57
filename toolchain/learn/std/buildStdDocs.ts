import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { memoize } from 'es-toolkit';

import { encodeApiPageFile, getApiPageFilePath } from '@/lib/apiDocs/apiPageFile';
import { formatApiAddress, getStdPath, STD_REDIRECTS_FILE_NAME } from '@/lib/apiDocs/apiPaths';
import { convertRustdocPage } from '@/lib/apiDocs/rustdoc/convertRustdocPage';
import { createNoRunPredicate } from '@/lib/apiDocs/rustdoc/noRunExamples';
import { parseDocAddress } from '@/lib/learn/DocAddress';

import { runCachedStep } from '../../builder/cache';
import type { LearnSource } from '../LearnSource';
import { followRedirect, listStdPages } from './listStdPages';
import { readNoRunSources } from './readNoRunSources';

/** The base URL of manuals that are not bundled, such as the Rustonomicon. */
const WEB_ROOT_URL = 'https://doc.rust-lang.org/stable';

async function writeStdDocs(source: LearnSource, outputDirectory: string): Promise<void> {
  const htmlDirectory = await source.prepareHtmlDirectory();
  const { paths, redirects } = listStdPages(htmlDirectory);
  const isNoRun = createNoRunPredicate(readNoRunSources(htmlDirectory));

  const resolvePath = memoize((path: string): string => {
    const stdPath = redirects.get(path) ?? getStdPath(path);
    if (paths.has(stdPath)) return formatApiAddress(stdPath);
    // The address of a page of Rust's books is its path, and that of a first page ends in a slash.
    const bookAddress = followRedirect(htmlDirectory, path).replace(/^([^/]+\/)index$/, '$1');
    return parseDocAddress(bookAddress) ? bookAddress : `${WEB_ROOT_URL}/${path}.html`;
  });

  for (const pagePath of paths) {
    const html = await readFile(join(htmlDirectory, `${pagePath}.html`), 'utf8');
    const content = await convertRustdocPage(html, { pagePath, resolvePath, isNoRun });
    const filePath = join(outputDirectory, getApiPageFilePath(pagePath));
    await mkdir(dirname(filePath), { recursive: true });
    await writeFile(filePath, await encodeApiPageFile(content));
  }
  await writeFile(join(outputDirectory, STD_REDIRECTS_FILE_NAME), JSON.stringify([...redirects]));
}

export function buildStdDocs(source: LearnSource): Promise<string> {
  return runCachedStep({
    name: `learn-std-${source.name}`,
    inputs: [source.version],
    sourcePaths: [
      'src/lib/apiDocs/apiLocation.ts',
      'src/lib/apiDocs/apiPageFile.ts',
      'src/lib/apiDocs/apiPaths.ts',
      'src/lib/apiDocs/rustdoc',
      'src/lib/html',
      'src/lib/learn/Listing.ts',
      'src/lib/paths.ts',
      'toolchain/learn/std',
    ],
    writeOutput: (outputDirectory) => writeStdDocs(source, outputDirectory),
  });
}
