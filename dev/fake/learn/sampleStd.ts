import {
  decodeApiPageFile,
  encodeApiPageFile,
  getApiPageFilePath,
} from '@/lib/apiDocs/apiPageFile';
import { formatApiAddress, STD_REDIRECTS_FILE_NAME } from '@/lib/apiDocs/apiPaths';
import { convertRustdocPage } from '@/lib/apiDocs/rustdoc/convertRustdocPage';
import { SEARCH_INDEX_FILE_NAME } from '@/lib/docSearch/SearchIndex';
import { decodePageFile, encodePageFile } from '@/lib/learn/pageFile';
import { STD_SOURCE_PATH } from '@/lib/runtime/layout';
import { encodeUtf8 } from '@/lib/utf8';
import { createIndexFile } from '@toolchain/learn/search/createIndexFile';

import type { FakeFileSystem } from '../fakeFileSystem';
import { formatRustdocPage, type SampleItem } from './rustdocPages';
import { listSampleBooks } from './sampleBooks';

/** Written for the fake. None of it is the text of the real documentation. */
const SAMPLE_ITEMS: SampleItem[] = [
  { path: 'std/index', kind: 'crate', name: 'std', comment: 'A few pages that stand in for std.' },
  { path: 'std/clone/index', kind: 'module', name: 'clone', comment: 'Making copies.' },
  { path: 'std/collections/index', kind: 'module', name: 'collections', comment: 'Maps.' },
  { path: 'std/vec/index', kind: 'module', name: 'vec', comment: 'Lists.' },
  {
    path: 'std/clone/trait.Clone',
    kind: 'trait',
    name: 'Clone',
    comment: 'For values that can be copied on request.',
    methods: [{ name: 'clone', suffix: '(&amp;self) -&gt; Self', comment: 'Makes a second one.' }],
  },
  {
    path: 'std/collections/struct.HashMap',
    kind: 'struct',
    name: 'HashMap',
    comment: 'Finds a value by its key.',
    methods: [
      { name: 'entry', suffix: '(&amp;mut self, key: K)', comment: 'Gives the slot of a key.' },
    ],
  },
  {
    path: 'std/vec/struct.Vec',
    kind: 'struct',
    name: 'Vec',
    comment: 'A list that grows.',
    source: 'alloc/vec.rs.html#2',
    methods: [
      {
        name: 'push',
        suffix: '(&amp;mut self, value: T)',
        comment: 'Puts a value last.',
        example: 'println!("One more");',
      },
      {
        name: 'resize',
        suffix: '(&amp;mut self, value: impl <a href="../clone/trait.Clone.html">Clone</a>)',
        comment: 'Calls <a href="#method.push">push</a> until the list is long enough.',
      },
    ],
    derefMethods: [{ name: 'sort', suffix: '(&amp;mut self)', comment: 'Puts the least first.' }],
    implHeaders: ['impl&lt;T&gt; <a href="../clone/trait.Clone.html">Clone</a> for Vec&lt;T&gt;'],
  },
];

async function encodeSamplePage(item: SampleItem): Promise<Uint8Array> {
  const context = { pagePath: item.path, resolvePath: formatApiAddress, isNoRun: () => false };
  return encodeApiPageFile(
    await convertRustdocPage(formatRustdocPage(item, SAMPLE_ITEMS), context),
  );
}

export async function formatSampleStdFiles(): Promise<Map<string, Uint8Array>> {
  const files = new Map([[STD_REDIRECTS_FILE_NAME, encodeUtf8('[]')]]);
  for (const item of SAMPLE_ITEMS) {
    files.set(getApiPageFilePath(item.path), await encodeSamplePage(item));
  }
  return files;
}

export async function formatSampleSearchFiles(): Promise<Map<string, Uint8Array>> {
  const stdPages = await Promise.all(
    SAMPLE_ITEMS.map(async (item) => ({
      path: item.path,
      page: decodeApiPageFile(await encodeSamplePage(item)),
    })),
  );
  const bookPages = listSampleBooks().flatMap(({ bookId, pages }) =>
    pages.map(({ path, title, content }) => {
      const page = decodePageFile(encodeUtf8(encodePageFile(content)));
      return { bookId, address: `${bookId}/${path}`, title, page };
    }),
  );
  return new Map([[SEARCH_INDEX_FILE_NAME, await createIndexFile(stdPages, bookPages)]]);
}

export function writeSampleStdSource(fileSystem: FakeFileSystem): void {
  fileSystem.writeText(
    `/${STD_SOURCE_PATH}/full/alloc/src/vec.rs`,
    '/// A list that grows.\npub struct Vec;\n',
  );
}
