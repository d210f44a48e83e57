import { parsePageContent } from '@/lib/markdown/markdownPage';
import { listSpans } from '@/lib/markdown/tokens';
import { writeFiles } from '@tests/support/hostFiles';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';

import { resolveLinks } from './resolveLinks';

const HTML_FILES = {
  'book/old.html': '<meta http-equiv="refresh" content="0; URL=second.html">',
  'book/second.html': 'const fragmentMap =\n {"#moved":"first.html#start"}\n;',
  'std/vec/index.html': '',
};

function createPage(path: string, markdown: string) {
  return { path, title: path, sectionNumber: '', depth: 0, content: parsePageContent(markdown) };
}

test.each([
  ['#start', 'book/first#start'],
  ['second.html#part', 'book/second#part'],
  ['second.md#part', 'book/second#part'],
  ['second.html#missing', 'book/second'],
  ['second.html#moved', 'book/first#start'],
  ['old.html#part', 'book/second#part'],
  ['https://doc.rust-lang.org/stable/book/', 'book/first'],
  ['../std/vec/#examples', 'api/std/vec/index#examples'],
  ['../nomicon/ffi.html', 'https://doc.rust-lang.org/nomicon/ffi.html'],
  ['../../../cargo/book/index.html', 'https://doc.rust-lang.org/cargo/index.html'],
  ['https://example.com/book/second.html', 'https://example.com/book/second.html'],
])('%s becomes %s', async (href, expectedHref) => {
  const htmlDirectory = await createTemporaryDirectory();
  writeFiles(htmlDirectory, HTML_FILES);
  const page = createPage('first', `# Start\n\n[link](${href})`);

  resolveLinks([{ bookId: 'book', pages: [page, createPage('second', '# Part')] }], htmlDirectory);

  expect(listSpans(page.content.blocks)).toContainEqual(
    expect.objectContaining({ href: expectedHref }),
  );
});
