import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { isEqual } from 'es-toolkit';
import { DomUtils, parseDocument } from 'htmlparser2';
import { imageDimensionsFromData } from 'image-dimensions';

import { hasClass } from '@/lib/html/elements';
import {
  BOOK_IDS,
  type ContentsEntry,
  getContentsFilePath,
  getPageFilePath,
} from '@/lib/learn/books';
import { parseDocAddress } from '@/lib/learn/DocAddress';
import { ERROR_CODES_BY_CHAPTER } from '@/lib/learn/errorChapters';
import { parseListing } from '@/lib/learn/Listing';
import { decodePageFile } from '@/lib/learn/pageFile';
import { type BlockToken, getBlockText, listBlocks, listSpans } from '@/lib/markdown/tokens';
import { buildBooks } from '@toolchain/learn/books/buildBooks';
import { OMITTED_CLASSES } from '@toolchain/learn/books/convertMdBookPage';
import type { LearnSource } from '@toolchain/learn/LearnSource';

/** Closing tags, attributes, entities, mdBook's directives, and Markdown's links and bold text. */
const MARKUP_PATTERN = /<\/\w+>|<\w+ \w+="|&#?\w+;|\{\{#|\]\(|\*\*\w/;

/** `book/loops` is a page of the Rust Book's first edition. */
const ONLINE_BOOK_PATTERN = new RegExp(
  `^https://doc.rust-lang.org/(stable/)?(${BOOK_IDS.join('|')}|std)/(?!loops)`,
);

function readPages(directory: string) {
  return BOOK_IDS.flatMap((bookId) => {
    const json = readFileSync(join(directory, getContentsFilePath(bookId)), 'utf8');
    return (JSON.parse(json) as ContentsEntry[]).map(({ path }) => {
      const page = decodePageFile(readFileSync(join(directory, getPageFilePath(bookId, path))));
      const blocks = page.blockTypes.map((_type, index) => page.getBlock(index)!);
      return { ...page, bookId, address: `${bookId}/${path}`, blocks, spans: listSpans(blocks) };
    });
  });
}

/** Ignores punctuation, since superscripts, footnotes and hidden lines get some of their own. */
const normalizeText = (text: string) => text.normalize('NFKC').replace(/[^\p{L}\p{N}]/gu, '');

function getOriginalText(html: string) {
  const document = parseDocument(html.slice(html.indexOf('<main>'), html.indexOf('</main>')));
  DomUtils.findAll(
    (element) => OMITTED_CLASSES.some((name) => hasClass(element, name)),
    document,
  ).forEach(DomUtils.removeElement);
  return DomUtils.textContent(document);
}

function getConvertedText(blocks: BlockToken[]) {
  const copies = structuredClone(blocks);
  for (const block of listBlocks(copies)) {
    if (block.type === 'code' && block.fileName)
      block.text = `Filename ${block.fileName} ${block.text}`;
  }
  for (const [index, block] of copies.entries()) {
    // Each part of a long table repeats its header.
    const previousBlock = blocks[index - 1];
    if (block.type !== 'table' || previousBlock?.type !== 'table') continue;
    if (isEqual(block.header, previousBlock.header)) block.header = [];
  }
  return copies.map(getBlockText).join('');
}

/** Converts every page of the books that `createSource` gives. */
export function defineBookTests(createSource: () => Promise<LearnSource>) {
  let htmlDirectory: string;
  let directory: string;
  let pages: ReturnType<typeof readPages>;

  beforeAll(async () => {
    const source = await createSource();
    htmlDirectory = await source.prepareHtmlDirectory();
    directory = await buildBooks(source);
    pages = readPages(directory);
  });

  const listAllSpans = () => pages.flatMap(({ spans }) => spans);
  const listHrefs = () => listAllSpans().flatMap((span) => (span.type === 'link' ? span.href : []));

  function isResolvable(href: string) {
    const { source, path, position = '' } = parseDocAddress(href) ?? {};
    if (source === 'api') return existsSync(join(htmlDirectory, `${path}.html`));
    const page = pages.find(({ address }) => address === `${source}/${path}`);
    return (
      page !== undefined && (position === '' || position.slice(1) in page.blockIndexesByAnchor)
    );
  }

  test.each([
    ['book', 100],
    ['rust-by-example', 150],
    ['reference', 100],
    ['error_codes', 500],
    ['guide', 10],
  ])('%s has more than %d pages', (expectedBookId, minPageCount) => {
    expect(pages.filter(({ bookId }) => bookId === expectedBookId).length).toBeGreaterThan(
      minPageCount,
    );
  });

  test('no page loses, repeats or reorders text', () => {
    const changedPages = pages.filter(({ bookId, address, blocks }) => {
      if (bookId === 'guide') return false;
      const html = readFileSync(join(htmlDirectory, `${address}.html`), 'utf8');
      return normalizeText(getConvertedText(blocks)) !== normalizeText(getOriginalText(html));
    });

    expect(changedPages.map(({ address }) => address)).toEqual([]);
  });

  test('no raw markup is left outside code', () => {
    const rawSpans = listAllSpans().filter(
      (span) => (span.type === 'literal' || span.type === 'text') && MARKUP_PATTERN.test(span.text),
    );

    expect(rawSpans).toEqual([]);
  });

  test('every internal link leads to a page and an anchor that exist', () => {
    const internalHrefs = listHrefs().filter((href) => !/^https?:/.test(href));

    expect([...new Set(internalHrefs)].filter((href) => !isResolvable(href))).toEqual([]);
  });

  test('no link goes online for a manual that Learn has', () => {
    expect(listHrefs().filter((href) => ONLINE_BOOK_PATTERN.test(href))).toEqual([]);
  });

  test("every error's chapter exists", () => {
    const hrefs = Object.keys(ERROR_CODES_BY_CHAPTER).map((chapter) => `book/${chapter}`);

    expect(hrefs.filter((href) => !isResolvable(href))).toEqual([]);
  });

  test('every figure is a PNG of the shape that its token gives', () => {
    const images = listAllSpans().filter((span) => span.type === 'image');

    expect(images.length).toBeGreaterThan(25);
    for (const { href, figure } of images) {
      const { width, height } = imageDimensionsFromData(readFileSync(join(directory, href)))!;
      expect(figure!.width / figure!.height).toBeCloseTo(width / height);
    }
  });

  test("every listing of Rust's books names an edition", () => {
    const blocks = listBlocks(
      pages.flatMap((page) => (page.bookId === 'guide' ? [] : page.blocks)),
    );

    expect(
      blocks.filter((block) => block.type === 'code' && parseListing(block)?.edition === null),
    ).toEqual([]);
  });
}
