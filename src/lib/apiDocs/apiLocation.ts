import { type ApiItem, type ApiPage, LIST_NAMES, type ListName } from './ApiPage';
import { normalizeAnchor, parseMemberAnchor } from './apiPaths';

const VIEW_NAMES = ['description', ...LIST_NAMES] as const;

/** rustdoc's anchor of a trait's implementation. */
const IMPLEMENTATION_ANCHOR_PATTERN = /^impl-(\w+).*-for-/;

export type ViewName = (typeof VIEW_NAMES)[number];

/** The parsed `position` of an API page's address. */
export interface ApiLocation {
  viewName: ViewName;
  /** The member that is shown in place of the page's item. */
  detail?: { anchor: string; item: ApiItem };
  /** The index of the first visible row or block, or `#` and an anchor of the description. */
  scrollAddress: string;
  filterText: string;
}

export function formatDetailPosition(anchor: string, scrollAddress: string): string {
  return `#${anchor}?${scrollAddress}`;
}

export function formatApiLocation(location: ApiLocation): string {
  const { viewName, detail, scrollAddress, filterText } = location;
  if (detail !== undefined) return formatDetailPosition(detail.anchor, scrollAddress);
  return `${viewName}/${scrollAddress}/${filterText}`;
}

/** In the order of the page's tabs. */
export function listViewNames(page: ApiPage): ViewName[] {
  const listIfUsed = (name: ListName): ListName[] => (page[name].rowCount > 0 ? [name] : []);
  return [...listIfUsed('members'), 'description', ...listIfUsed('implementations')];
}

export function getViewStart(viewName: ViewName = 'description'): ApiLocation {
  return { viewName, scrollAddress: '0', filterText: '' };
}

/** Returns null when `page` has no such anchor. */
export function findAnchorLocation(page: ApiPage, anchor: string): ApiLocation | null {
  // `variant.Move.field.x` is part of `variant.Move`.
  const memberAnchor = anchor.replace(/\.field\..*|-\d+$/, '');
  const detailAnchor = [anchor, memberAnchor].find((spelling) => page.getDetail(spelling));
  const item = page.getDetail(detailAnchor ?? anchor);
  if (item) return { ...getViewStart(), detail: { anchor: detailAnchor ?? anchor, item } };
  if (Object.hasOwn(page.item.description.blockIndexesByAnchor, anchor)) {
    return { ...getViewStart(), scrollAddress: `#${anchor}` };
  }
  const position = page.getPosition(anchor);
  if (position !== undefined) return parsePosition(page, position);
  const member = parseMemberAnchor(anchor);
  if (member !== null) {
    const viewName = member.kind === 'associated type' ? 'implementations' : 'members';
    return { ...getViewStart(viewName), filterText: member.name };
  }
  const match = IMPLEMENTATION_ANCHOR_PATTERN.exec(anchor);
  return match && { ...getViewStart('implementations'), filterText: match[1] ?? '' };
}

function parsePosition(page: ApiPage, position: string): ApiLocation | null {
  const [, anchor, blockIndex] = /^#(.*?)(?:\?([\d.]+))?$/s.exec(position) ?? [];
  if (anchor !== undefined) {
    const location = findAnchorLocation(page, normalizeAnchor(anchor));
    return location && { ...location, scrollAddress: blockIndex ?? location.scrollAddress };
  }
  const [, name, scrollAddress = '', filterText = ''] =
    /^(\w+)\/([\d.]+)\/(.*)/s.exec(position) ?? [];
  const viewName = VIEW_NAMES.find((candidate) => candidate === name);
  return viewName === undefined ? null : { viewName, scrollAddress, filterText };
}

/**
 * A position that `page` lacks, as after an edit of the project, resolves to the top of the page.
 */
export function findApiLocation(page: ApiPage, position: string): ApiLocation {
  const viewNames = listViewNames(page);
  const location = parsePosition(page, position);
  return location && viewNames.includes(location.viewName) ? location : getViewStart(viewNames[0]);
}
