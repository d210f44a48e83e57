import { type ChildNode, type Element, isTag } from 'domhandler';
import { DomUtils, parseDocument } from 'htmlparser2';

import { convertCode } from '@/lib/html/convertCode';
import { convertHtml } from '@/lib/html/convertHtml';
import { collapseWhitespace, findByClass, hasClass, listClasses } from '@/lib/html/elements';
import { parseListing } from '@/lib/learn/Listing';
import type { PageContent } from '@/lib/markdown/markdownPage';
import type { BlockToken, CodeToken } from '@/lib/markdown/tokens';

/**
 * The Reference's rule names, its links to rustc's tests, and its hidden diagrams of the grammar
 * that it also gives as text.
 */
export const OMITTED_CLASSES = [
  'rule-link',
  'test-link',
  'popup-hidden',
  'grammar-toggle-railroad',
  'grammar-railroad',
];

/** The standard tag for each span class that only the books' style sheets format. */
const TAG_NAMES_BY_CLASS = {
  'grammar-comment': 'em',
  'grammar-literal': 'code',
  'grammar-production': 'strong',
  caption: 'figcaption',
};

const FILE_NAME_CLASSES = ['file-name', 'filename'];
const FILE_NAME_ATTRIBUTE = 'data-file-name';

type BlockConverter = (nodes: readonly ChildNode[]) => BlockToken[];

/** Makes a label such as `Filename: src/main.rs` an attribute of the listing that follows it. */
function moveFileName(label: Element): void {
  const { parent } = label;
  const container = parent !== null && isTag(parent) && parent.name === 'p' ? parent : label;
  const nextElement = DomUtils.nextElementSibling(container);
  const fileName = /^Filename: (\S+)$/.exec(DomUtils.textContent(container))?.[1];
  if (nextElement?.name !== 'pre' || fileName === undefined) return;
  nextElement.attribs[FILE_NAME_ATTRIBUTE] = fileName;
  DomUtils.removeElement(container);
}

/** A heading and a listing's number link to themselves, and a production's name to its diagram. */
function isPermalink(element: Element): boolean {
  const { href = '' } = element.attribs;
  const isListingNumber = href.startsWith('#listing-') && element.prev === null;
  return hasClass(element, 'header') || isListingNumber || href.includes('#railroad-');
}

/** Replaces an element that has an mdBook class with the equivalent standard element. */
function simplifyElement(element: Element): void {
  const classNames = listClasses(element);
  if (classNames.some((name) => OMITTED_CLASSES.includes(name))) DomUtils.removeElement(element);
  if (classNames.some((name) => FILE_NAME_CLASSES.includes(name))) moveFileName(element);
  for (const [className, tagName] of Object.entries(TAG_NAMES_BY_CLASS)) {
    if (classNames.includes(className)) element.name = tagName;
  }
  if (isPermalink(element)) element.name = 'span';
}

/** The first paragraph starts with the title, `Syntax` or `Lexer`, on a line of its own. */
function convertGrammar(element: Element, convertBlocks: BlockConverter): BlockToken[] {
  const title = DomUtils.findOne(({ name }) => name === 'sup', element.children);
  if (title !== null) title.name = 'em';
  return convertBlocks(element.children).map((block) =>
    block.type === 'paragraph' ? Object.assign(block, { type: 'grammar' as const }) : block,
  );
}

function convertAlert(element: Element, convertBlocks: BlockConverter): BlockToken[] | undefined {
  const titleElement = findByClass(element.children, 'alert-title');
  if (titleElement === null) return undefined;
  const nodes = DomUtils.getSiblings(titleElement).filter((node) => node !== titleElement);
  return [
    {
      type: 'note',
      tone: hasClass(element, 'alert-warning') ? 'warning' : 'info',
      title: collapseWhitespace(DomUtils.textContent(titleElement)).trim(),
      tokens: convertBlocks(nodes),
    },
  ];
}

/** The Rust Book marks its two listings with this stub as not compiling, although they compile. */
function removeWrongMarker(token: CodeToken): CodeToken {
  if (!token.text.includes('unimplemented!();')) return token;
  return { ...token, lang: token.lang?.replace(',does_not_compile', '') };
}

function convertListing(element: Element, defaultEdition: string): CodeToken {
  const token = {
    ...removeWrongMarker(convertCode(element)),
    fileName: element.attribs[FILE_NAME_ATTRIBUTE],
  };
  const hasNoEdition = parseListing(token)?.edition === null;
  return hasNoEdition ? { ...token, lang: `${token.lang},edition${defaultEdition}` } : token;
}

/** Returns the nodes of the page's text, without mdBook's menus. */
function parseMainElement(html: string): ChildNode[] {
  const content = /<main>(.*)<\/main>/s.exec(html)?.[1];
  if (content === undefined)
    throw new Error(`Page has no main element: html=${html.slice(0, 200)}`);
  return parseDocument(content).children;
}

/** Each `href` stays as it is written. `defaultEdition` is given to the listings that name none. */
export function convertMdBookPage(html: string, defaultEdition: string): PageContent {
  const nodes = parseMainElement(html);
  DomUtils.findAll(() => true, nodes).forEach(simplifyElement);
  return convertHtml(nodes, {
    resolveHref: (href) => (href.startsWith('javascript:') ? null : href),
    convertElement(element, convertBlocks) {
      if (element.name === 'pre') return [convertListing(element, defaultEdition)];
      if (hasClass(element, 'rule')) return [];
      if (hasClass(element, 'grammar-container')) return convertGrammar(element, convertBlocks);
      if (hasClass(element, 'alert')) return convertAlert(element, convertBlocks);
      if (!hasClass(element, 'note')) return undefined;
      return [{ type: 'note', tone: 'info', tokens: convertBlocks(element.children) }];
    },
  });
}
