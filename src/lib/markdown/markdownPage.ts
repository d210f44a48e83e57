import { chunk, clamp } from 'es-toolkit';
import type { MarkedToken, Token } from 'marked';

import { parseBlocks } from './parseBlocks';

/** A list mounts whole blocks, so a longer table becomes several, each with the header. */
const MAX_TABLE_ROW_COUNT = 40;

export interface MarkdownPage {
  blocks: readonly MarkedToken[];
  /** By the heading's id as GitHub derives it, such as `getting-started`. */
  blockIndexesByAnchor: ReadonlyMap<string, number>;
}

function splitLongBlock(token: MarkedToken): MarkedToken[] {
  if (token.type === 'list') {
    const start = Number(token.start);
    return token.items.map((item, index) => ({ ...token, start: start + index, items: [item] }));
  }
  if (token.type !== 'table' || token.rows.length === 0) return [token];
  return chunk(token.rows, MAX_TABLE_ROW_COUNT).map((rows) => ({ ...token, rows }));
}

function getPlainText(tokens: readonly Token[]): string {
  const texts = (tokens as MarkedToken[]).map((token) => {
    if (token.type === 'html' || token.type === 'image') return '';
    if ('tokens' in token && token.tokens !== undefined) return getPlainText(token.tokens);
    return 'text' in token ? token.text : '';
  });
  return texts.join('');
}

function createAnchor(heading: string): string {
  return heading
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N} _-]/gu, '')
    .replaceAll(' ', '-');
}

export function parseMarkdownPage(source: string): MarkdownPage {
  const blocks = parseBlocks(source).flatMap(splitLongBlock);
  const blockIndexesByAnchor = new Map<string, number>();
  const useCounts = new Map<string, number>();
  for (const [index, block] of blocks.entries()) {
    if (block.type !== 'heading') continue;
    const anchor = createAnchor(getPlainText(block.tokens));
    const useCount = useCounts.get(anchor) ?? 0;
    useCounts.set(anchor, useCount + 1);
    blockIndexesByAnchor.set(useCount === 0 ? anchor : `${anchor}-${useCount}`, index);
  }
  return { blocks, blockIndexesByAnchor };
}

/** `address` is `#` and an anchor, or the index of a block. Anything else means the top. */
export function findBlockIndex(page: MarkdownPage, address: string): number {
  if (address.startsWith('#')) {
    return page.blockIndexesByAnchor.get(address.slice(1).toLowerCase()) ?? 0;
  }
  return clamp(Number.parseInt(address, 10) || 0, 0, Math.max(page.blocks.length - 1, 0));
}

export function isMarkdownPath(path: string): boolean {
  return /\.(?:md|markdown)$/i.test(path);
}
