import type { Element } from 'domhandler';
import { noop, partition, sortBy, uniqBy } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { hasClass } from '@/lib/html/elements';
import type { PageContent } from '@/lib/markdown/markdownPage';
import { forEachInSlices } from '@/lib/timeSlices';

import { formatApiLocation, formatDetailPosition, getViewStart } from '../apiLocation';
import {
  type ApiItem,
  type ApiPageContent,
  type ApiRow,
  type ItemRow,
  LIST_NAMES,
} from '../ApiPage';
import { findElement, getText } from './dom';
import { createEntryConverter, type EntryRows } from './entries';
import { convertItem, findBadge } from './item';
import { type PageContext, resolveHref } from './links';
import { type Outline, parseOutline, type Section } from './outline';
import { convertSignature, removeBody } from './signature';

/** The heading of the methods that a type has from its trait implementations. */
export const TRAIT_METHODS_TITLE = 'Methods from traits';

function convertPageItem(outline: Outline, context: PageContext): ApiItem<PageContent> {
  const title = findElement(outline.item.header, ({ name }) => name === 'h1');
  const words = getText(title ?? outline.item.header)
    .trim()
    .split(/\s+/);
  const name = words.pop() ?? '';
  const kind = words.join(' ').toLowerCase();
  const signatures = outline.declarations
    .map((element) => convertSignature(element, context))
    .map((signature) => (kind === 'trait' ? removeBody(signature) : signature));
  return convertItem(outline.item, { kind, name, signatures }, context);
}

/** `nextCell` is the summary of the item in `term`, if it has one. */
function convertModuleItem(
  term: Element,
  nextCell: Element | undefined,
  context: PageContext,
): ItemRow {
  const link = findElement(term, ({ name }) => name === 'a');
  const reexport = findElement(term, ({ name, parent }) => name === 'code' && parent === term);
  const href = link?.attribs.href;
  const portability = findElement(term, (element) => hasClass(element, 'portability'));
  return {
    name: getText(reexport ?? link ?? term),
    suffix: portability && ` (${getText(portability)})`,
    summary: nextCell?.name === 'dd' ? getText(nextCell).replace(/\s+/g, ' ') : undefined,
    badge: findBadge([term]),
    target: (href && resolveHref(href, context)) ?? undefined,
  };
}

/** Unstable and deprecated items are sorted last. */
function createGroup(title: string, rows: readonly ItemRow[]): ApiRow[] {
  if (rows.length === 0) return [];
  return [title, ...partition(rows, ({ badge }) => badge === undefined).flat()];
}

function getSectionTitle({ id, title }: Section): string {
  if (id === 'implementations') return 'Methods';
  return id.startsWith('deref-methods') ? title : title.slice(0, 1) + title.slice(1).toLowerCase();
}

function locateAnchors(
  content: Omit<ApiPageContent, 'positionsByAnchor'>,
  rowsByAnchor: ReadonlyMap<string, ApiRow | undefined>,
): Map<string, string> {
  const positionsByAnchor = new Map<string, string>();
  for (const [anchor, row] of rowsByAnchor) {
    for (const listName of LIST_NAMES) {
      const index = row === undefined ? -1 : content[listName].indexOf(row);
      const location = { ...getViewStart(listName), scrollAddress: String(index) };
      if (index !== -1) positionsByAnchor.set(anchor, formatApiLocation(location));
    }
  }
  for (const [detailAnchor, item] of content.detailsByAnchor) {
    for (const [anchor, index] of Object.entries(item.description.blockIndexesByAnchor)) {
      positionsByAnchor.set(anchor, formatDetailPosition(detailAnchor, String(index)));
    }
  }
  return positionsByAnchor;
}

/** Converts one page of rustdoc's HTML, of std or of any crate, in time slices. */
export async function convertRustdocPage(
  html: string,
  context: PageContext,
): Promise<ApiPageContent> {
  const outline = await parseOutline(html);
  if (outline === null) {
    throw new UserError('This version of Rust writes documentation that Peacrab cannot read.');
  }

  const item = convertPageItem(outline, context);
  const { convertEntry, detailsByAnchor, rowsByAnchor } = createEntryConverter(item.kind, context);
  const groups: (EntryRows & { title: string })[] = [];

  function* convertSections(sections: readonly Section[]): Generator<void> {
    for (const section of sections) {
      const rows: EntryRows = { members: [], traitMethods: [], implementations: [] };
      for (const [index, cell] of section.tableCells.entries()) {
        if (cell.name !== 'dt') continue;
        rows.members.push(convertModuleItem(cell, section.tableCells[index + 1], context));
        yield;
      }
      for (const entry of section.entries) yield* convertEntry(entry, section, rows);
      rowsByAnchor.set(section.id, getSectionTitle(section));
      groups.push({ ...rows, title: getSectionTitle(section) });
    }
  }
  await forEachInSlices(convertSections(outline.sections), noop);

  const traitMethods = uniqBy(
    groups.flatMap((group) => group.traitMethods),
    ({ target }) => target,
  );
  const content = {
    item,
    detailsByAnchor,
    members: [
      ...groups.flatMap(({ title, members }) => createGroup(title, members)),
      ...createGroup(TRAIT_METHODS_TITLE, sortBy(traitMethods, ['name'])),
    ],
    implementations: groups.flatMap((group) => createGroup(group.title, group.implementations)),
  };
  return { ...content, positionsByAnchor: locateAnchors(content, rowsByAnchor) };
}
