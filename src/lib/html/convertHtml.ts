import { type ChildNode, type Element, isTag } from 'domhandler';

import { type PageContent, splitLongBlock } from '@/lib/markdown/markdownPage';
import { type BlockToken, listBlocks } from '@/lib/markdown/tokens';

import { convertCode } from './convertCode';
import { convertInlines, type HrefResolver } from './convertInlines';
import { convertTable } from './convertTable';
import { hasClass } from './elements';

const BLOCK_TAG_PATTERN =
  /^(h[1-6]|p|pre|[uod]l|li|d[td]|table|blockquote|hr|div|section|aside|figure|figcaption|details|summary)$/;

export interface HtmlOptions {
  resolveHref: HrefResolver;
  /**
   * Called for each block element, such as a `div` or `pre`. Returning undefined selects the
   * default conversion.
   */
  convertElement?: (
    element: Element,
    convertBlocks: (nodes: readonly ChildNode[]) => BlockToken[],
  ) => BlockToken[] | undefined;
}

class HtmlConverter {
  /** The first block that was generated from each node. */
  readonly blocksByNode = new Map<ChildNode, BlockToken>();

  constructor(private readonly options: HtmlOptions) {}

  /** Inline nodes between block elements become a paragraph. */
  readonly convertBlocks = (nodes: readonly ChildNode[]): BlockToken[] => {
    const groups: (Element | ChildNode[])[] = [];
    for (const node of nodes) {
      const lastGroup = groups.at(-1);
      if (isTag(node) && BLOCK_TAG_PATTERN.test(node.name)) groups.push(node);
      else if (Array.isArray(lastGroup)) lastGroup.push(node);
      else groups.push([node]);
    }
    return groups.flatMap((group) => {
      const blocks = Array.isArray(group)
        ? this.convertParagraph(group)
        : (this.options.convertElement?.(group, this.convertBlocks) ?? this.convertElement(group));
      const [firstBlock] = blocks;
      if (firstBlock) [group].flat().forEach((node) => this.blocksByNode.set(node, firstBlock));
      return blocks;
    });
  };

  private convertParagraph(nodes: readonly ChildNode[]): BlockToken[] {
    const tokens = convertInlines(nodes, this.options.resolveHref);
    return tokens.length === 0 ? [] : [{ type: 'paragraph', tokens }];
  }

  private convertElement(element: Element): BlockToken[] {
    const { name, attribs, children } = element;
    const { resolveHref } = this.options;
    if (/^h\d$/.test(name)) {
      const tokens = convertInlines(children, resolveHref);
      return [{ type: 'heading', depth: Number(name[1]), tokens }];
    }
    if (hasClass(element, 'warning')) {
      return [{ type: 'note', tone: 'warning', tokens: this.convertBlocks(children) }];
    }
    switch (name) {
      case 'pre':
        return [convertCode(element)];
      case 'table':
        return [convertTable(element, resolveHref)];
      case 'ul':
      case 'ol': {
        const items = children
          .filter(isTag)
          .map((item) => ({ tokens: this.convertBlocks([item]) }));
        return [{ type: 'list', ordered: name === 'ol', start: Number(attribs.start ?? 1), items }];
      }
      case 'blockquote':
        return [{ type: 'blockquote', tokens: this.convertBlocks(children) }];
      case 'figcaption':
        return [{ type: 'caption', tokens: convertInlines(children, resolveHref) }];
      case 'hr':
        return [{ type: 'hr' }];
      default:
        return this.convertBlocks(children);
    }
  }
}

/** Returns the rows of a page, and for each token at any depth the first row that shows it. */
function splitBlocks(tokens: readonly BlockToken[]): {
  blocks: BlockToken[];
  indexesByToken: Map<BlockToken | undefined, number>;
} {
  const blocks: BlockToken[] = [];
  const indexesByToken = new Map<BlockToken | undefined, number>();
  for (const token of tokens) {
    indexesByToken.set(token, blocks.length);
    for (const block of splitLongBlock(token)) {
      for (const nestedToken of listBlocks([block])) indexesByToken.set(nestedToken, blocks.length);
      blocks.push(block);
    }
  }
  return { blocks, indexesByToken };
}

/**
 * Converts the HTML that mdBook or rustdoc made from Markdown. An `id` becomes an anchor of the
 * block that holds its element, or of the next block when the element shows nothing.
 */
export function convertHtml(nodes: readonly ChildNode[], options: HtmlOptions): PageContent {
  const converter = new HtmlConverter(options);
  const { blocks, indexesByToken } = splitBlocks(converter.convertBlocks(nodes));
  const indexesByAnchor = new Map<string, number>();

  function addAnchors(siblings: readonly ChildNode[], parentIndex: number): void {
    let blockIndex = parentIndex;
    // In reverse, so that the next block is known, and the first of two equal ids wins.
    for (const node of [...siblings].reverse()) {
      blockIndex = indexesByToken.get(converter.blocksByNode.get(node)) ?? blockIndex;
      if (!isTag(node)) continue;
      addAnchors(node.children, blockIndex);
      if (node.attribs.id !== undefined) indexesByAnchor.set(node.attribs.id, blockIndex);
    }
  }

  addAnchors(nodes, Math.max(blocks.length - 1, 0));
  return { blocks, blockIndexesByAnchor: Object.fromEntries(indexesByAnchor) };
}
