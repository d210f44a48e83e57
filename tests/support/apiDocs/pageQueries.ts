import { compact, range } from 'es-toolkit';

import type { ApiItem, ApiPage, RowList } from '@/lib/apiDocs/ApiPage';
import { parseListing } from '@/lib/learn/Listing';
import { getBlockText, listBlocks, listSpans } from '@/lib/markdown/tokens';

export function listRows({ rowCount, getRow }: RowList) {
  return range(rowCount).map(getRow);
}

export function listItemRows(list: RowList) {
  return listRows(list).filter((row) => typeof row !== 'string');
}

function listRowTargets(page: ApiPage) {
  return compact(
    [page.members, page.implementations].flatMap(listItemRows).map((row) => row.target),
  );
}

/** Returns the page's item, and each member or implementation that one of its rows opens. */
export function listItems(page: ApiPage) {
  return [
    page.item,
    ...compact(listRowTargets(page).map((target) => page.getDetail(target.slice(1)))),
  ];
}

function listDescriptionBlocks({ description }: ApiItem) {
  return compact(range(description.blockTypes.length).map(description.getBlock));
}

export function getDescriptionText(item: ApiItem) {
  return listDescriptionBlocks(item).map(getBlockText).join('\n');
}

export function listExamples(item: ApiItem) {
  return listBlocks(listDescriptionBlocks(item)).flatMap((block) =>
    block.type === 'code' ? (parseListing(block) ?? []) : [],
  );
}

export function listItemLinks(item: ApiItem) {
  const spans = listSpans(listDescriptionBlocks(item));
  return [
    ...item.signatures.flatMap(({ links }) => links.map(([, , address]) => address)),
    ...spans.flatMap((span) => (span.type === 'link' ? span.href : [])),
  ];
}

/** A link within the page starts with `#`. */
export function listPageLinks(page: ApiPage) {
  return [...listRowTargets(page), ...listItems(page).flatMap(listItemLinks)];
}
