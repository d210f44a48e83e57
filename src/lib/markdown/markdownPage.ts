import { chunk, clamp } from 'es-toolkit';

import { parseBlocks } from './parseBlocks';
import { type BlockToken, getInlineText } from './tokens';

/** A list mounts whole blocks, so a longer table becomes several, each with the header. */
const MAX_TABLE_ROW_COUNT = 40;

export interface PageContent {
  blocks: readonly BlockToken[];
  /** By an element's id, such as `getting-started`. */
  blockIndexesByAnchor: Readonly<Record<string, number>>;
}

/** What `MarkdownReader` shows. It gets only the blocks that are on screen. */
export interface MarkdownPage extends Pick<PageContent, 'blockIndexesByAnchor'> {
  blockTypes: readonly BlockToken['type'][];
  getBlock: (index: number) => BlockToken | undefined;
}

/** Makes each item of a list, and each part of a long table, a block of its own. */
export function splitLongBlock(token: BlockToken): BlockToken[] {
  if (token.type === 'list') {
    const start = Number(token.start);
    return token.items.map((item, index) => ({ ...token, start: start + index, items: [item] }));
  }
  if (token.type !== 'table' || token.rows.length === 0) return [token];
  return chunk(token.rows, MAX_TABLE_ROW_COUNT).map((rows) => ({ ...token, rows }));
}

/** Returns the id that GitHub gives a heading. */
function createAnchor(heading: string): string {
  return heading
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N} _-]/gu, '')
    .replaceAll(' ', '-');
}

export function parsePageContent(source: string): PageContent {
  const blocks = parseBlocks(source).flatMap(splitLongBlock);
  const anchorEntries: [string, number][] = [];
  const useCounts = new Map<string, number>();
  for (const [index, block] of blocks.entries()) {
    if (block.type !== 'heading') continue;
    const anchor = createAnchor(getInlineText(block.tokens));
    const useCount = useCounts.get(anchor) ?? 0;
    useCounts.set(anchor, useCount + 1);
    anchorEntries.push([useCount === 0 ? anchor : `${anchor}-${useCount}`, index]);
  }
  return { blocks, blockIndexesByAnchor: Object.fromEntries(anchorEntries) };
}

export function parseMarkdownPage(source: string): MarkdownPage {
  const { blocks, blockIndexesByAnchor } = parsePageContent(source);
  return {
    blockTypes: blocks.map(({ type }) => type),
    getBlock: (index) => blocks[index],
    blockIndexesByAnchor,
  };
}

/** `address` is `#` and an anchor, or the index of a block. Anything else means the top. */
export function findBlockIndex(page: MarkdownPage, address: string): number {
  const { blockTypes, blockIndexesByAnchor } = page;
  if (!address.startsWith('#')) {
    return clamp(Number.parseInt(address, 10) || 0, 0, Math.max(blockTypes.length - 1, 0));
  }
  const anchor = [address.slice(1), address.slice(1).toLowerCase()].find((spelling) =>
    Object.hasOwn(blockIndexesByAnchor, spelling),
  );
  return anchor === undefined ? 0 : (blockIndexesByAnchor[anchor] ?? 0);
}

/** Returns the share of the block at `address` that is scrolled out of view: 0.25 for `3.25`. */
export function getBlockFraction(address: string): number {
  return Number(/^\d+(\.\d+)$/.exec(address)?.[1] ?? 0);
}

/** The inverse of `findBlockIndex` and `getBlockFraction`, to a hundredth of the block. */
export function formatScrollAddress(blockIndex: number, fraction: number): string {
  const percent = clamp(Math.round(fraction * 100) || 0, 0, 99);
  return percent === 0 ? String(blockIndex) : (blockIndex + percent / 100).toFixed(2);
}

export function isMarkdownPath(path: string): boolean {
  return /\.(?:md|markdown)$/i.test(path);
}
