import { noop } from 'es-toolkit';

import type { LoadedApiPage } from '@/lib/apiDocs/ApiPage';
import { decodeApiPageFile, encodeApiPageFile } from '@/lib/apiDocs/apiPageFile';
import { formatApiAddress, getCrateName, STD_CRATE_NAMES } from '@/lib/apiDocs/apiPaths';
import type { ProjectCrate } from '@/lib/apiDocs/projectCrates';
import { convertRustdocPage } from '@/lib/apiDocs/rustdoc/convertRustdocPage';
import { findRedirectPath, MAX_REDIRECT_SIZE_BYTES } from '@/lib/apiDocs/rustdoc/links';
import { APP_VERSION } from '@/lib/appVersion';
import { buildSearchIndex } from '@/lib/docSearch/buildSearchIndex';
import { ITEM_ID_PATTERN, listCrateDocuments } from '@/lib/docSearch/crateDocuments';
import {
  decodeSearchIndex,
  encodeSearchIndex,
  type SearchIndex,
} from '@/lib/docSearch/SearchIndex';
import { UserError } from '@/lib/errors';
import { formatBytes } from '@/lib/formatBytes';
import { decodeUtf8InSlices } from '@/lib/timeSlices';
import type { FileInfo, FileSystemService } from '@/services/FileSystemService';

import { hasPath } from '../files/hasPath';
import { readOptionalText } from '../files/readOptionalText';
import { createRipgrepError, hasRipgrepFailed } from '../ripgrep/ripgrepCommand';
import type { System } from '../System';
import { listHtmlDirectories } from './generateCrateDocs';
import { readNoRunPredicate } from './readNoRunPredicate';

/** The converter holds a page's element tree in memory, which takes ten times its size. */
const MAX_PAGE_SIZE_BYTES = 16 * 1024 * 1024;

/**
 * Caches a value computed from a rustdoc output file in a sibling file. Cargo deletes the crate's
 * directory before regenerating it, and the mtime in the file name invalidates a cache write that
 * happens after that deletion.
 */
async function readDerivedFile(
  fileSystem: FileSystemService,
  htmlPath: string,
  { modifiedAtMs }: FileInfo,
  computeBytes: () => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const path = `${htmlPath}.${modifiedAtMs}.${APP_VERSION}.cache`;
  if (await hasPath(fileSystem, path)) return fileSystem.readFile(path);
  const bytes = await computeBytes();
  // A failed cache write, as on a full disk, only repeats the conversion next time.
  await fileSystem.writeFileAtomically(path, bytes).catch(noop);
  return bytes;
}

/**
 * Reads a page that `generateCrateDocs` has written, and converts it on the first read. Links to
 * `crates` and to std become in-app links. Resolves to null when the page does not exist.
 */
export async function readCrateApiPage(
  system: System,
  cacheDirectory: string,
  path: string,
  crates: readonly ProjectCrate[],
): Promise<LoadedApiPage | null> {
  const { fileSystem } = system;
  const linkedNames = new Set([...crates.map(({ name }) => name), ...STD_CRATE_NAMES]);
  const resolvePath = (linkPath: string): string | null =>
    linkedNames.has(getCrateName(linkPath)) ? formatApiAddress(linkPath) : null;

  for (const directory of listHtmlDirectories(cacheDirectory)) {
    const htmlPath = `${directory}/${path}.html`;
    const fileInfo = await fileSystem.getFileInfo(htmlPath);
    if (fileInfo === null) continue;
    if (fileInfo.sizeBytes > MAX_PAGE_SIZE_BYTES) {
      throw new UserError(`This page is too large to show: ${formatBytes(fileInfo.sizeBytes)}.`);
    }
    const shortHtml = await readOptionalText(fileSystem, htmlPath, MAX_REDIRECT_SIZE_BYTES);
    const publicPath = findRedirectPath(shortHtml ?? '', path) ?? path;
    if (publicPath !== path) return readCrateApiPage(system, cacheDirectory, publicPath, crates);

    const bytes = await readDerivedFile(fileSystem, htmlPath, fileInfo, async () => {
      const html = await decodeUtf8InSlices(await fileSystem.readFile(htmlPath));
      const isNoRun = await readNoRunPredicate(system, html, crates);
      const context = { pagePath: path, resolvePath, isNoRun };
      return encodeApiPageFile(await convertRustdocPage(html, context));
    });
    return { path, page: decodeApiPageFile(bytes) };
  }
  return null;
}

/** ripgrep finds the items and members, since converting every page would take minutes. */
async function indexCrate(
  { processRunner }: System,
  htmlDirectory: string,
  crateName: string,
): Promise<Uint8Array> {
  const { exitCode, stdout, stderr } = await processRunner.runCommand({
    program: 'rg',
    args: [
      ...['--no-config', '--no-ignore', '--type=html', '--sort=path'],
      ...['--only-matching', '--with-filename', ITEM_ID_PATTERN.source, '.'],
    ],
    cwd: `${htmlDirectory}/${crateName}`,
  });
  if (hasRipgrepFailed(exitCode, stderr)) throw createRipgrepError(exitCode, stderr);
  return encodeSearchIndex(await buildSearchIndex(listCrateDocuments(crateName, stdout)));
}

/** Resolves to an index of each crate that has been documented. It runs no code of the project. */
export async function readCrateIndexes(
  system: System,
  cacheDirectory: string,
): Promise<SearchIndex[]> {
  const { fileSystem } = system;
  const indexes: SearchIndex[] = [];
  for (const directory of listHtmlDirectories(cacheDirectory)) {
    if (!(await hasPath(fileSystem, directory))) continue;
    for (const { name, kind } of await fileSystem.listDirectory(directory)) {
      // rustdoc writes this page after all others.
      const lastPath = `${directory}/${name}/all.html`;
      const fileInfo = kind === 'directory' ? await fileSystem.getFileInfo(lastPath) : null;
      if (fileInfo === null) continue;
      const computeBytes = (): Promise<Uint8Array> => indexCrate(system, directory, name);
      indexes.push(
        decodeSearchIndex(await readDerivedFile(fileSystem, lastPath, fileInfo, computeBytes)),
      );
    }
  }
  return indexes;
}
