import { memoize } from 'es-toolkit';

import type { MarkdownPage, PageContent } from '@/lib/markdown/markdownPage';
import type { BlockToken } from '@/lib/markdown/tokens';
import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';

const LINE_FEED = 0x0a;

/** The first line of a page file. Each further line is one block. */
interface PageHeader {
  blockTypes: BlockToken['type'][];
  /** Where each block's line ends, in bytes from the end of the header's. */
  blockEndOffsets: number[];
  blockIndexesByAnchor: Record<string, number>;
}

/** Returns JSON Lines. */
export function encodePageFile({ blocks, blockIndexesByAnchor }: PageContent): string {
  const lines = blocks.map((block) => `${JSON.stringify(block)}\n`);
  let endOffset = 0;
  const header: PageHeader = {
    blockTypes: blocks.map(({ type }) => type),
    blockEndOffsets: lines.map((line) => (endOffset += encodeUtf8(line).length)),
    blockIndexesByAnchor,
  };
  return `${JSON.stringify(header)}\n${lines.join('')}`;
}

/** Decodes the header alone. A block is decoded when it is first shown. */
export function decodePageFile(bytes: Uint8Array): MarkdownPage {
  const headerLength = bytes.indexOf(LINE_FEED) + 1;
  const header = JSON.parse(decodeUtf8(bytes.subarray(0, headerLength))) as PageHeader;
  const { blockTypes, blockEndOffsets, blockIndexesByAnchor } = header;
  const body = bytes.subarray(headerLength);
  const getBlock = memoize((index: number) => {
    const line = body.subarray(blockEndOffsets[index - 1] ?? 0, blockEndOffsets[index]);
    return JSON.parse(decodeUtf8(line)) as BlockToken;
  });
  return { blockTypes, getBlock, blockIndexesByAnchor };
}
