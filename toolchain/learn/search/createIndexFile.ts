import type { LoadedApiPage } from '@/lib/apiDocs/ApiPage';
import { buildSearchIndex } from '@/lib/docSearch/buildSearchIndex';
import { encodeSearchIndex } from '@/lib/docSearch/SearchIndex';

import type { BuiltBookPage } from '../readSections';
import { listBookDocuments } from './bookDocuments';
import { listStdDocuments } from './stdDocuments';

export async function createIndexFile(
  stdPages: readonly LoadedApiPage[],
  bookPages: readonly BuiltBookPage[],
): Promise<Uint8Array> {
  const documents = [...listStdDocuments(stdPages), ...listBookDocuments(bookPages)];
  return encodeSearchIndex(await buildSearchIndex(documents));
}
