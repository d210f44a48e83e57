import { convertMdBookPage } from './convertMdBookPage';

test.each([
  ['fn search() { unimplemented!(); }', 'rust,ignore,edition2024'],
  ['fn search() -> u8 {}', 'rust,ignore,does_not_compile,edition2024'],
])('marks the listing %j as %s', (code, expectedInfo) => {
  const listing = `<pre><code class="language-rust ignore does_not_compile">${code}</code></pre>`;

  const { blocks } = convertMdBookPage(`<main>${listing}</main>`, '2024');

  expect(blocks).toMatchObject([{ lang: expectedInfo }]);
});
