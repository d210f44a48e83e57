import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Element } from 'domhandler';
import { uniq } from 'es-toolkit';
import { DomUtils, parseDocument } from 'htmlparser2';

import { findAnchorLocation } from '@/lib/apiDocs/apiLocation';
import type { ApiPage } from '@/lib/apiDocs/ApiPage';
import { filterRows } from '@/lib/apiDocs/filterRows';
import { readAnchor } from '@/lib/apiDocs/rustdoc/links';
import { searchDocs } from '@/lib/docSearch/searchDocs';
import {
  decodeSearchIndex,
  SEARCH_INDEX_FILE_NAME,
  type SearchIndex,
} from '@/lib/docSearch/SearchIndex';
import { parseDocAddress } from '@/lib/learn/DocAddress';
import { buildLearnSection } from '@toolchain/learn/buildLearnSection';
import type { LearnSource } from '@toolchain/learn/LearnSource';
import { readBookPages, readStdPages } from '@toolchain/learn/readSections';

import {
  getDescriptionText,
  listExamples,
  listItemRows,
  listItems,
  listPageLinks,
} from './pageQueries';

const FIRST_RESULTS = [
  ['vec push', 'api/std/vec/struct.Vec#method.push'],
  ['HashMap::entry', 'api/std/collections/struct.HashMap#method.entry'],
  ['lifetime', 'book/ch10-03-lifetime-syntax'],
  ['Option', 'api/std/option/enum.Option'],
  ['println', 'api/std/macro.println'],
  ['thread spawn', 'api/std/thread/fn.spawn'],
  ['string split', 'api/std/string/struct.String#method.split'],
  ['closure', 'book/ch13-01-closures'],
  ['E0382', 'error_codes/E0382'],
];

/** Checks the documentation of std and the search index that are built from one Rust release. */
export function defineStdDocsTests(createSource: () => Promise<LearnSource>) {
  let htmlDirectory: string;
  let pagesByPath: Map<string, ApiPage>;
  let bookAddresses: Set<string>;
  let searchIndex: SearchIndex;

  beforeAll(async () => {
    const source = await createSource();
    htmlDirectory = await source.prepareHtmlDirectory();
    const indexPath = join(await buildLearnSection('search', source), SEARCH_INDEX_FILE_NAME);
    searchIndex = decodeSearchIndex(readFileSync(indexPath));
    const stdPages = readStdPages(await buildLearnSection('std', source));
    pagesByPath = new Map(stdPages.map(({ path, page }) => [path, page]));
    const bookPages = readBookPages(await buildLearnSection('books', source));
    bookAddresses = new Set(bookPages.flatMap(({ bookId, address }) => [address, `${bookId}/`]));
  }, 600_000);

  function readHtml(path: string) {
    return readFileSync(join(htmlDirectory, `${path}.html`), 'utf8');
  }

  /** An anchor that rustdoc's own page lacks leads to the top, as it does in a browser. */
  function isLinkResolved(link: string) {
    const address = parseDocAddress(link);
    if (address === null) return /^https?:\/\//.test(link);
    const { source, path, position } = address;
    if (source !== 'api') return bookAddresses.has(`${source}/${path}`);
    const page = pagesByPath.get(path);
    if (page === undefined || position === '') return page !== undefined;
    const location = findAnchorLocation(page, position.slice(1));
    if (location?.viewName === 'description') return true;
    if (location && filterRows(page[location.viewName], location.filterText).length > 0)
      return true;
    const ids = [...readHtml(path).matchAll(/ id="([^"]+)"/g)].map(([, id]) => readAnchor(id!));
    return !ids.includes(position.slice(1));
  }

  test('has a page for every item in rustdoc’s own list', () => {
    const paths = [...readHtml('std/all').matchAll(/<li><a href="([^"#]+)\.html"/g)]
      .map(([, path]) => `std/${path!}`)
      // Debian's package lacks the files that have `.log` in their name.
      .filter((path) => existsSync(join(htmlDirectory, `${path}.html`)));

    expect(paths.length).toBeGreaterThan(1_000);
    expect(paths.filter((path) => !pagesByPath.has(path))).toEqual([]);
  });

  test('resolves every link of every page', () => {
    const links = [...pagesByPath].flatMap(([path, page]) =>
      listPageLinks(page).map((link) => (link.startsWith('#') ? `api/${path}${link}` : link)),
    );

    expect(links.length).toBeGreaterThan(100_000);
    expect(uniq(links).filter((link) => !isLinkResolved(link))).toEqual([]);
  });

  test.each([
    'std/vec/struct.Vec',
    'std/iter/trait.Iterator',
    'std/option/enum.Option',
    'std/primitive.str',
  ])('lists every member of %s that rustdoc’s sidebar has', (path) => {
    const sidebar = readHtml(path).split('<main')[0]!;
    const expectedNames = [...sidebar.matchAll(/href="#\w+\.(\w+)/g)].map(([, name]) => name);

    const names = listItemRows(pagesByPath.get(path)!.members).map(({ name }) => name);

    expect(expectedNames.length).toBeGreaterThan(50);
    expect(names).toEqual(expect.arrayContaining(expectedNames));
  });

  test.each([
    'std/vec/struct.Vec',
    'std/iter/trait.Iterator',
    'std/io/enum.ErrorKind',
    'std/fmt/index',
    'std/macro.println',
    'std/mem/fn.transmute',
    'std/primitive.char',
    'std/keyword.match',
  ])('keeps every paragraph of %s', (path) => {
    const getLetters = (text: string) => text.replace(/[^a-z]/gi, '');
    // The methods of a blanket implementation lead to the page of its trait.
    const [html] = readHtml(path).split('<h2 id="blanket-implementations"');
    const paragraphs = DomUtils.getElementsByTagName('p', parseDocument(html!));
    const expectedTexts = paragraphs
      // A `span` holds the reason for a deprecation, which for a trait's method is on its page.
      .filter(({ parent }) => (parent as Element).name !== 'span')
      .map((paragraph) => DomUtils.textContent(paragraph));

    const letters = getLetters(listItems(pagesByPath.get(path)!).map(getDescriptionText).join(''));

    expect(expectedTexts.length).toBeGreaterThan(3);
    expect(expectedTexts.filter((text) => !letters.includes(getLetters(text)))).toEqual([]);
  });

  test.each([
    ['std/fs/fn.remove_dir_all', ['no_run']],
    ['std/net/struct.TcpListener', ['no_run']],
    ['std/mem/fn.swap', []],
  ])('gives the first example of %s the markers %j', (path, expectedMarkers) => {
    expect(listExamples(pagesByPath.get(path)!.item)[0]?.markers).toEqual(expectedMarkers);
  });

  test('finds first each method of a stable type that is typed as Type::method', () => {
    const titles = [...pagesByPath]
      .filter(([, { item }]) => item.badge === undefined)
      .flatMap(([, { item, members }]) =>
        listItemRows(members)
          .filter(({ badge, target }) => badge === undefined && target?.startsWith('#method.'))
          .map(({ name }) => `${item.name}::${name}`.toLowerCase()),
      );

    const missingTitles = uniq(titles).filter(
      (title) => searchDocs([searchIndex], title)[0]?.title.toLowerCase() !== title,
    );

    expect(titles.length).toBeGreaterThan(3_000);
    expect(missingTitles).toEqual([]);
  });

  test.each(FIRST_RESULTS)('finds for "%s" first %s', (query, expectedAddress) => {
    expect(searchDocs([searchIndex], query)[0]?.address).toBe(expectedAddress);
  });
}
