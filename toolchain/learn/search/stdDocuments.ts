import { countBy, range, uniq, uniqBy } from 'es-toolkit';

import type { ApiItem, ApiPage, ItemRow, LoadedApiPage } from '@/lib/apiDocs/ApiPage';
import { formatApiAddress, parseMemberAnchor } from '@/lib/apiDocs/apiPaths';
import { TRAIT_METHODS_TITLE } from '@/lib/apiDocs/rustdoc/convertRustdocPage';
import { createApiDocument } from '@/lib/docSearch/apiDocument';
import type { SearchDocument } from '@/lib/docSearch/buildSearchIndex';

/** The importance of an item that no page links to. The most linked item has 1. */
const MIN_IMPORTANCE = 0.7;

/** Multiplies the importance of a deprecated or unstable item. */
const BADGE_FACTOR = 0.6;

/** These rank the page that defines a method above the pages that inherit it. */
const DEREF_FACTOR = 0.9;
const TRAIT_METHOD_FACTOR = 0.8;

/** A method with more inheritors, such as `into` or `map`, is indexed only under its trait. */
const MAX_INHERITOR_COUNT = 100;

interface Member {
  row: ItemRow;
  anchor: string;
  heading: string;
}

function listMembers({ members }: ApiPage): Member[] {
  let heading = '';
  return range(members.rowCount).flatMap((index) => {
    const row = members.getRow(index);
    if (typeof row === 'string') {
      heading = row;
      return [];
    }
    const anchor = /#([^-]+)/.exec(row.target ?? '')?.[1] ?? '';
    return parseMemberAnchor(anchor) === null ? [] : { row, anchor, heading };
  });
}

/** Returns the addresses, without anchors, that the item's declaration or description links to. */
function listMentions({ signatures, description }: ApiItem): string[] {
  const blocks = range(description.blockTypes.length).map(description.getBlock);
  return uniq(JSON.stringify([signatures.at(-1), blocks]).match(/\bapi\/std\/[^"#]+/g) ?? []);
}

function listPageMentions(page: ApiPage): string[] {
  const details = listMembers(page).flatMap(({ anchor }) => page.getDetail(anchor) ?? []);
  return uniq([page.item, ...details].flatMap(listMentions));
}

function getMemberFactor({ row, heading }: Member): number {
  if (row.badge !== undefined) return BADGE_FACTOR;
  if (heading === TRAIT_METHODS_TITLE) return TRAIT_METHOD_FACTOR;
  return heading.includes('Deref') ? DEREF_FACTOR : 1;
}

/** An item is as important as the number of pages that link to it, on a logarithmic scale. */
export function listStdDocuments(pages: readonly LoadedApiPage[]): SearchDocument[] {
  const mentionCounts = countBy(
    pages.flatMap(({ page }) => listPageMentions(page)),
    (address) => address,
  );
  const maxMentionCount = Math.max(1, ...Object.values(mentionCounts));
  const inheritorCounts = countBy(
    pages.flatMap(({ page }) => listMembers(page)),
    ({ row }) => row.target ?? '',
  );
  const isListed = ({ row: { target = '' } }: Member): boolean =>
    target.startsWith('#') || (inheritorCounts[target] ?? 0) <= MAX_INHERITOR_COUNT;

  return pages.flatMap(({ path, page }) => {
    const mentionCount = mentionCounts[formatApiAddress(path)] ?? 0;
    const linkScore = Math.log1p(mentionCount) / Math.log1p(maxMentionCount);
    const importance =
      (MIN_IMPORTANCE + (1 - MIN_IMPORTANCE) * linkScore) * (page.item.badge ? BADGE_FACTOR : 1);
    const members = uniqBy(listMembers(page).filter(isListed), ({ anchor }) => anchor);
    return [
      createApiDocument(path, '', importance),
      ...members.map((member) =>
        createApiDocument(path, member.anchor, importance * getMemberFactor(member)),
      ),
    ];
  });
}
