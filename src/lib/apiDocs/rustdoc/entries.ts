import { isTag } from 'domhandler';

import { hasClass } from '@/lib/html/elements';
import type { PageContent } from '@/lib/markdown/markdownPage';
import { getInlineText } from '@/lib/markdown/tokens';

import type { ApiItem, ApiPageContent, ApiRow, ItemRow, Signature } from '../ApiPage';
import { parseMemberAnchor } from '../apiPaths';
import { findElement } from './dom';
import { convertItem, findBadge } from './item';
import { type PageContext, readAnchor, resolveHref } from './links';
import { type Entry, isImplementation, type Section } from './outline';
import { convertSignature, getDeclarationSuffix, joinLines, splitImplHeader } from './signature';

export interface EntryRows {
  members: ItemRow[];
  traitMethods: ItemRow[];
  implementations: ItemRow[];
}

interface EntryConverter extends Pick<ApiPageContent, 'detailsByAnchor'> {
  /** The first row of each `impl` block that implements no trait. */
  rowsByAnchor: Map<string, ApiRow | undefined>;
  /** Appends the rows of `entry` to `rows`, and yields after each member. */
  convertEntry: (entry: Entry, section: Section, rows: EntryRows) => Generator<void>;
}

function getAnchor({ header }: Entry): string {
  return readAnchor(header.attribs.id ?? '');
}

function getSummary({ blocks }: PageContent): string | undefined {
  const block = blocks.find(({ type }) => type !== 'note');
  return block?.type === 'paragraph' ? getInlineText(block.tokens) : undefined;
}

/** A method without its own comment shows the first line of the trait's, outside any paragraph. */
function hasOwnComment({ descriptions }: Entry): boolean {
  return descriptions.some(
    (element) =>
      hasClass(element, 'docblock') &&
      element.children.some((child) => isTag(child) && child.name === 'p'),
  );
}

/** `pageKind` is the kind of the page's item. */
export function createEntryConverter(pageKind: string, context: PageContext): EntryConverter {
  const detailsByAnchor: EntryConverter['detailsByAnchor'] = new Map();
  const rowsByAnchor: EntryConverter['rowsByAnchor'] = new Map();

  function convertHeader({ header }: Entry): Signature {
    const code = findElement(
      header,
      (child) => hasClass(child, 'code-header') || child.name === 'code',
    );
    return convertSignature(code ?? header, context);
  }

  function addDetail(anchor: string, detail: ApiItem<PageContent>): string {
    detailsByAnchor.set(anchor, detail);
    return `#${anchor}`;
  }

  function addMember(entry: Entry, implHeaders: Signature[]): ItemRow {
    const id = getAnchor(entry);
    const { kind = '', name = '' } = parseMemberAnchor(id) ?? {};
    const signature = convertHeader(entry);
    const signatures = [...implHeaders, signature];
    const member = convertItem(entry, { kind, name, signatures }, context);
    // The first member of a name gets the anchor without a number, which is what links use.
    const plainAnchor = id.replace(/-\d+$/, '');
    return {
      name,
      suffix: getDeclarationSuffix(signature.code, name),
      summary: getSummary(member.description),
      badge: member.badge,
      target: addDetail(detailsByAnchor.has(plainAnchor) ? id : plainAnchor, member),
    };
  }

  /** A method that adds nothing to the trait's documentation links to the trait's page. */
  function convertTraitMethod(
    entry: Entry,
    header: Signature,
    traitName: string,
    section: Section,
  ): ItemRow[] {
    const member = parseMemberAnchor(getAnchor(entry));
    if (member?.kind !== 'method') return [];
    if (hasOwnComment(entry) && section.id !== 'blanket-implementations')
      return [addMember(entry, [header])];
    const href = findElement(entry.header, (link) => hasClass(link, 'fn'))?.attribs.href ?? '#';
    const target = href.startsWith('#') ? null : resolveHref(href, context);
    if (target === null) return [addMember(entry, [header])];
    const badge = findBadge(entry.descriptions);
    return [{ name: member.name, summary: traitName, badge, target }];
  }

  function convertImplementation(entry: Entry, header: Signature, target?: string): ItemRow {
    const associatedTypes = entry.members
      .filter((member) => member.header.attribs.id?.startsWith('associatedtype.'))
      .map((member) => joinLines(convertHeader(member).code));
    const row = { name: joinLines(header.code), summary: associatedTypes.join('; ') || undefined };
    if (!hasOwnComment(entry)) return { ...row, target };
    const identity = { kind: 'implementation', name: 'impl', signatures: [header] };
    const anchor = getAnchor(entry);
    return { ...row, target: addDetail(anchor, convertItem(entry, identity, context)) };
  }

  function* convertEntry(entry: Entry, section: Section, rows: EntryRows): Generator<void> {
    if (!isImplementation(entry)) {
      rows.members.push(addMember(entry, []));
    } else if (section.id === 'implementations' || section.id.startsWith('deref-methods')) {
      const header = convertHeader(entry);
      const firstIndex = rows.members.length;
      if (hasOwnComment(entry)) rows.members.push(convertImplementation(entry, header));
      for (const member of entry.members) {
        rows.members.push(addMember(member, [header]));
        yield;
      }
      rowsByAnchor.set(getAnchor(entry), rows.members[firstIndex]);
    } else {
      const header = convertHeader(entry);
      const { traitName, traitAddress, typeAddress } = splitImplHeader(header);
      const isTraitPage = pageKind === 'trait';
      const target = isTraitPage ? typeAddress : traitAddress;
      rows.implementations.push(convertImplementation(entry, header, target));
      for (const member of isTraitPage ? [] : entry.members) {
        rows.traitMethods.push(...convertTraitMethod(member, header, traitName, section));
      }
    }
    yield;
  }

  return { convertEntry, detailsByAnchor, rowsByAnchor };
}
