import { DomHandler, type Element, isTag } from 'domhandler';
import { range } from 'es-toolkit';
import { DomUtils, Parser } from 'htmlparser2';

import { hasClass } from '@/lib/html/elements';
import { forEachInSlices } from '@/lib/timeSlices';

import { parseMemberAnchor } from '../apiPaths';
import { findElement, getText } from './dom';

/** In UTF-16 code units. Hermes parses this much in a fraction of a time slice. */
const CHUNK_LENGTH = 8_192;

/** Controls and icons of the web page: `§`, `ⓘ`, "Expand description" and emoji. */
const CONTROL_CLASS_PATTERN = /^(?:anchor|doc-anchor|tooltip|hideme|emoji)\b/;

/** The elements that describe the entry before them. */
const DESCRIPTION_CLASSES = ['docblock', 'item-info', 'sub-variant'];

/** The page's item, a member or an `impl` block, with the elements that document it. */
export interface Entry {
  /** Has the anchor, the declaration, the version and the link to the source. */
  header: Element;
  descriptions: Element[];
  /** Those of an `impl` block. */
  members: Entry[];
}

export interface Section {
  /** Such as `implementations`, `variants` or `structs`. */
  id: string;
  title: string;
  /** `impl` blocks, and members that are in none. */
  entries: Entry[];
  /** The `dt` and `dd` elements of a module's items. */
  tableCells: Element[];
}

export interface Outline {
  item: Entry;
  declarations: Element[];
  sections: Section[];
}

export function isImplementation({ header }: Entry): boolean {
  return hasClass(header, 'impl');
}

function isControl({ name, attribs }: Element): boolean {
  return name === 'button' || CONTROL_CLASS_PATTERN.test(attribs.class ?? '');
}

async function parseMainContent(html: string): Promise<Element | undefined> {
  const handler = new DomHandler(null, null, (element) => {
    // After an unfinished tag, the handler also passes the document.
    if (isTag(element) && isControl(element)) DomUtils.removeElement(element);
  });
  const parser = new Parser(handler);
  const mainOffset = Math.max(html.indexOf('<main'), 0);
  await forEachInSlices(range(mainOffset, html.length, CHUNK_LENGTH), (offset) =>
    parser.write(html.slice(offset, offset + CHUNK_LENGTH)),
  );
  parser.end();
  return findElement(handler.root, ({ attribs }) => attribs.id === 'main-content');
}

/**
 * Finds the parts of a page by their order and classes. Their nesting is ignored, since it depends
 * on what is documented and on rustdoc's version. Resolves to null when the page has no item.
 */
export async function parseOutline(html: string): Promise<Outline | null> {
  const main = await parseMainContent(html);
  const heading = main && findElement(main, (element) => hasClass(element, 'main-heading'));
  if (main === undefined || heading === undefined) return null;

  const item: Entry = { header: heading, descriptions: [], members: [] };
  const outline: Outline = { item, declarations: [], sections: [] };
  let lastEntry = item;

  function addEntry(header: Element, { entries }: Section): void {
    const previous = entries.at(-1);
    lastEntry = { header, descriptions: [], members: [] };
    const isNested = previous && isImplementation(previous) && !isImplementation(lastEntry);
    (isNested ? previous.members : entries).push(lastEntry);
  }

  function visitElement(element: Element): void {
    const { id = '' } = element.attribs;
    const section = outline.sections.at(-1);
    if (DESCRIPTION_CLASSES.some((name) => hasClass(element, name))) {
      lastEntry.descriptions.push(element);
    } else if (hasClass(element, 'dyn-compatibility-info')) {
      item.descriptions.push(element);
    } else if (hasClass(element, 'item-decl')) {
      outline.declarations.push(element);
    } else if (hasClass(element, 'item-table')) {
      if (section) section.tableCells = element.children.filter(isTag);
    } else if (element.name === 'h2') {
      outline.sections.push({ id, title: getText(element).trim(), entries: [], tableCells: [] });
    } else if (!hasClass(element, 'code-header')) {
      const isHeader = hasClass(element, 'impl') || parseMemberAnchor(id) !== null;
      if (isHeader && section) addEntry(element, section);
      element.children.filter(isTag).forEach(visitElement);
    }
  }

  visitElement(main);
  return outline;
}
