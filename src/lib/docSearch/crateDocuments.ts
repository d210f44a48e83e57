import { normalizeAnchor } from '../apiDocs/apiPaths';
import { createApiDocument } from './apiDocument';
import type { SearchDocument } from './buildSearchIndex';

/** In rustdoc's HTML: the content of an item's page, and each member outside a trait's `impl`. */
export const ITEM_ID_PATTERN =
  /id="main-content"|id="([\w.]+)(?:-\d+)?" class="(?:method|variant|associatedconstant|structfield section-header)"/;

/** Ranks a crate's items below std's most common types, and above its rarely used ones. */
const IMPORTANCE = 0.8;

/** For each module in an item's path, so that a re-export comes before the private path. */
const DEPTH_FACTOR = 0.98;

/** Bounds the memory for a crate of generated bindings. std has a third of this. */
const MAX_DOCUMENT_COUNT = 100_000;

/** Reads ripgrep's lines of `./<path>.html:<match of ITEM_ID_PATTERN>`. */
export function* listCrateDocuments(crateName: string, output: string): Generator<SearchDocument> {
  const addresses = new Set<string>();
  for (const [, path = '', text = ''] of output.matchAll(/^\.\/(.+)\.html:(.+)$/gm)) {
    const anchor = normalizeAnchor(ITEM_ID_PATTERN.exec(text)?.[1] ?? '');
    const importance = IMPORTANCE * DEPTH_FACTOR ** path.split('/').length;
    const document = createApiDocument(`${crateName}/${path}`, anchor, importance);
    if (path === 'all' || addresses.has(document.entry.address)) continue;
    addresses.add(document.entry.address);
    yield document;
    if (addresses.size === MAX_DOCUMENT_COUNT) return;
  }
}
