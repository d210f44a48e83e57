import type { LoadedApiPage } from '@/lib/apiDocs/ApiPage';
import { decodeApiPageFile, getApiPageFilePath } from '@/lib/apiDocs/apiPageFile';
import { getStdPath, STD_REDIRECTS_FILE_NAME } from '@/lib/apiDocs/apiPaths';
import {
  decodeSearchIndex,
  SEARCH_INDEX_FILE_NAME,
  type SearchIndex,
} from '@/lib/docSearch/SearchIndex';
import { decodeUtf8 } from '@/lib/utf8';

import { hasPath } from '../files/hasPath';
import type { System } from '../System';

type DocsSystem = Pick<System, 'fileSystem' | 'toolchain'>;

/** Reads the search index of std and the books. */
export async function readMainIndex({ fileSystem, toolchain }: DocsSystem): Promise<SearchIndex> {
  const directory = await toolchain.prepareLearnContent('search');
  return decodeSearchIndex(await fileSystem.readFile(`${directory}/${SEARCH_INDEX_FILE_NAME}`));
}

/** Accepts the paths of core and alloc too. Resolves to null when std has no such page. */
export async function readStdPage(
  { fileSystem, toolchain }: DocsSystem,
  requestedPath: string,
): Promise<LoadedApiPage | null> {
  const directory = await toolchain.prepareLearnContent('std');

  async function readPage(path: string): Promise<LoadedApiPage | null> {
    const filePath = `${directory}/${getApiPageFilePath(path)}`;
    if (!(await hasPath(fileSystem, filePath))) return null;
    return { path, page: decodeApiPageFile(await fileSystem.readFile(filePath)) };
  }

  async function readRedirectedPage(): Promise<LoadedApiPage | null> {
    const bytes = await fileSystem.readFile(`${directory}/${STD_REDIRECTS_FILE_NAME}`);
    const redirects = new Map(JSON.parse(decodeUtf8(bytes)) as [string, string][]);
    const path = redirects.get(requestedPath);
    return path === undefined ? null : readPage(path);
  }

  return (await readPage(getStdPath(requestedPath))) ?? readRedirectedPage();
}
