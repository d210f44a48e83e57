import { memoize } from 'es-toolkit';

import type { PageContent } from '@/lib/markdown/markdownPage';
import type { BlockToken } from '@/lib/markdown/tokens';
import { packLists } from '@/lib/PackedLists';
import { forEachInSlices } from '@/lib/timeSlices';
import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';

import type { ApiItem, ApiPage, ApiPageContent, ApiRow, ListName, RowList } from './ApiPage';

const LINE_FEED = 0x0a;

/** The byte offset of a line of the file. Each line is one JSON value. */
type LineOffset = number;

type StoredItem = ApiItem<{
  blockTypes: BlockToken['type'][];
  blocks: LineOffset[];
  anchors: PageContent['blockIndexesByAnchor'];
}>;

/** The last line of the file. */
interface StoredPage extends Record<ListName, LineOffset[]> {
  item: StoredItem;
  /** The offset of the line that maps each anchor to the offset of a `StoredItem`. */
  details: LineOffset;
  /** The offset of the line that holds `positionsByAnchor`. */
  positions: LineOffset;
}

/** The result is relative to the directory of Learn's `std` section. */
export function getApiPageFilePath(path: string): string {
  return `${path}.jsonl`;
}

function* encodeLines(content: ApiPageContent): Generator<Uint8Array> {
  const offsetsByJson = new Map<string, LineOffset>();
  let endOffset = 0;

  function* writeValues(values: readonly unknown[]): Generator<Uint8Array, LineOffset[]> {
    const offsets: LineOffset[] = [];
    for (const value of values) {
      const json = JSON.stringify(value);
      offsets.push(offsetsByJson.get(json) ?? endOffset);
      // A repeated value, such as the heading "Examples", is stored once.
      if (offsetsByJson.has(json)) continue;
      offsetsByJson.set(json, endOffset);
      const line = encodeUtf8(`${json}\n`);
      endOffset += line.length;
      yield line;
    }
    return offsets;
  }

  function* writeDescription(item: ApiItem<PageContent>): Generator<Uint8Array, StoredItem> {
    const { blocks, blockIndexesByAnchor: anchors } = item.description;
    const blockTypes = blocks.map(({ type }) => type);
    return { ...item, description: { blockTypes, blocks: yield* writeValues(blocks), anchors } };
  }

  const detailEntries: unknown[][] = [];
  for (const [anchor, detail] of content.detailsByAnchor) {
    detailEntries.push([anchor, ...(yield* writeValues([yield* writeDescription(detail)]))]);
  }
  const [details = 0, positions = 0] = yield* writeValues([
    Object.fromEntries(detailEntries),
    Object.fromEntries(content.positionsByAnchor),
  ]);
  const page: StoredPage = {
    item: yield* writeDescription(content.item),
    members: yield* writeValues(content.members),
    implementations: yield* writeValues(content.implementations),
    details,
    positions,
  };
  yield* writeValues([page]);
}

export async function encodeApiPageFile(content: ApiPageContent): Promise<Uint8Array> {
  const lines: Uint8Array[] = [];
  await forEachInSlices(encodeLines(content), (line) => lines.push(line));
  return (await packLists(Uint8Array, lines)).values;
}

/** Decodes the last line alone, so a long page opens as quickly as a short one. */
export function decodeApiPageFile(bytes: Uint8Array): ApiPage {
  const readValue = memoize((offset: LineOffset | undefined): unknown =>
    offset === undefined
      ? undefined
      : JSON.parse(decodeUtf8(bytes.subarray(offset, bytes.indexOf(LINE_FEED, offset)))),
  );

  function readTableValue(offset: LineOffset, anchor: string): unknown {
    const table = readValue(offset) as Record<string, unknown>;
    return Object.hasOwn(table, anchor) ? table[anchor] : undefined;
  }

  const openItem = memoize(({ description, ...item }: StoredItem): ApiItem => {
    const { blockTypes, blocks, anchors } = description;
    const getBlock = (index: number): BlockToken => readValue(blocks[index]) as BlockToken;
    return { ...item, description: { blockTypes, getBlock, blockIndexesByAnchor: anchors } };
  });

  function openList(offsets: LineOffset[]): RowList {
    return { rowCount: offsets.length, getRow: (index) => readValue(offsets[index]) as ApiRow };
  }

  const page = readValue(bytes.lastIndexOf(LINE_FEED, -2) + 1) as StoredPage;
  return {
    item: openItem(page.item),
    members: openList(page.members),
    implementations: openList(page.implementations),
    getDetail(anchor) {
      const offset = readTableValue(page.details, anchor) as LineOffset | undefined;
      return offset === undefined ? undefined : openItem(readValue(offset) as StoredItem);
    },
    getPosition: (anchor) => readTableValue(page.positions, anchor) as string | undefined,
  };
}
