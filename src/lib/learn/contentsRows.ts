import type { MarkdownPage } from '@/lib/markdown/markdownPage';
import { getInlineText } from '@/lib/markdown/tokens';

import { type ContentsEntry, formatEntryTitle } from './books';

export interface ContentsRow {
  title: string;
  depth: number;
  path: string;
  /** Empty for a page, and the index of its block for a heading. */
  position: string;
}

/** Returns the largest headings under the page's title. */
function listSectionRows({ path, depth }: ContentsEntry, page: MarkdownPage): ContentsRow[] {
  const headings = page.blockTypes.flatMap((type, index) => {
    const block = type === 'heading' && index > 0 ? page.getBlock(index) : undefined;
    return block?.type === 'heading' ? { ...block, index } : [];
  });
  const sectionDepth = Math.min(...headings.map((heading) => heading.depth));
  return headings
    .filter((heading) => heading.depth === sectionDepth)
    .map(({ tokens, index }) => ({
      title: getInlineText(tokens),
      depth: depth + 1,
      path,
      position: String(index),
    }));
}

/** Returns a row for each page, and under `currentEntry` one for each of its sections. */
export function listContentsRows(
  contents: readonly ContentsEntry[],
  currentEntry: ContentsEntry,
  currentPage: MarkdownPage,
): ContentsRow[] {
  return contents.flatMap((entry) => [
    { title: formatEntryTitle(entry), depth: entry.depth, path: entry.path, position: '' },
    ...(entry === currentEntry ? listSectionRows(entry, currentPage) : []),
  ]);
}
