import fc from 'fast-check';
import { parseDocument } from 'htmlparser2';

import { parseListing } from '@/lib/learn/Listing';
import { type CodeToken, getBlockText } from '@/lib/markdown/tokens';

import { convertHtml } from './convertHtml';

const convertText = (html: string) =>
  convertHtml(parseDocument(html).children, {
    resolveHref: (href) => (href === 'missing.html' ? null : `book/${href}`),
  });

const getText = (html: string) => convertText(html).blocks.map(getBlockText).join('\n');

test.each([
  ['line ends and comments', '<p>\n a\n <!-- c --> b </p>', 'a b'],
  ['a line break', '<p>a <br>\n b</p>', 'a\nb'],
  ['entities, once', '<p>&amp;amp; &lt;T&gt;</p>', '&amp; <T>'],
  ['Markdown marks', '<p>*a* [b](c) `d`</p>', '*a* [b](c) `d`'],
  ['an exponent', '2<sup>32</sup> and 2<sup>n - 1</sup>', '2³² and 2^(n - 1)'],
  ['a footnote reference', 'a<sup><a href="#f">1</a></sup>', 'a[1]'],
  ['scripts and buttons', '<p>a<script>b</script><button>c</button></p>', 'a'],
])('converts %s', (_name, html, expectedText) => {
  expect(getText(html)).toBe(expectedText);
});

test('keeps a link inside code', () => {
  expect(convertText('<code><a href="vec">Vec</a>&lt;T></code>').blocks).toMatchObject([
    {
      tokens: [
        { type: 'link', href: 'book/vec', tokens: [{ type: 'codespan', text: 'Vec' }] },
        { type: 'codespan', text: '<T>' },
      ],
    },
  ]);
});

test('shows an unresolved link as text', () => {
  expect(convertText('a <a href="missing.html">b</a>').blocks).toEqual([
    { type: 'paragraph', tokens: [{ type: 'literal', text: 'a b' }] },
  ]);
});

test('keeps the hidden lines and markers of a listing', () => {
  const { blocks } = convertText(
    '<pre><code class="language-rust no_run"><span class="boring">fn main() {\n</span>a();\n<span class="boring">\n</span><span class="boring">}</span></code></pre>',
  );

  expect(parseListing(blocks[0] as CodeToken)).toMatchObject({
    markers: ['no_run'],
    lines: [
      { text: 'fn main() {', isHidden: true },
      { text: 'a();', isHidden: false },
      { text: '', isHidden: true },
      { text: '}', isHidden: true },
    ],
  });
});

test('code without a language is not a listing', () => {
  const { blocks } = convertText('<pre><code># a\n</code></pre>');

  expect(blocks).toEqual([{ type: 'code', text: '# a', lang: 'text' }]);
});

test('converts a table with its alignment', () => {
  const html = '<table><tr><th style="text-align: right">a</th></tr><tr><td>b</td></tr></table>';

  expect(convertText(html).blocks).toMatchObject([
    {
      align: ['right'],
      header: [{ tokens: [{ text: 'a' }] }],
      rows: [[{ tokens: [{ text: 'b' }] }]],
    },
  ]);
});

test.each([
  ['a heading', '<p>0</p><h2 id="a">1</h2><p>2</p>'],
  ['a span', '<p>0</p><p>1 <em id="a">1</em></p><p>2</p>'],
  ['an empty element', '<p>0</p><p><a id="a"></a></p><p>1</p><p>2</p>'],
  ['a list item', '<ol><li>0</li><li id="a">1</li><li>2</li></ol>'],
  ['a quoted paragraph', '<p>0</p><blockquote><p>1</p><p id="a">1</p></blockquote><p>2</p>'],
])('the id of %s is an anchor of the second block', (_name, html) => {
  expect(convertText(html).blockIndexesByAnchor).toEqual({ a: 1 });
});

test('no nesting of elements loses text', () => {
  const tagName = fc.constantFrom('p', 'div', 'em', 'code', 'a', 'span', 'blockquote', 'h2', 'pre');
  const { html } = fc.letrec<{ html: string }>((tie) => ({
    html: fc.oneof(
      { maxDepth: 4 },
      fc.stringMatching(/^[A-Z ]{0,4}$/),
      fc
        .tuple(tagName, fc.array(tie('html'), { maxLength: 3 }))
        .map(([name, children]) => `<${name}>${children.join('')}</${name}>`),
    ),
  }));
  fc.assert(
    fc.property(html, (source) => {
      expect(getText(source).replace(/\s/g, '')).toBe(source.replace(/[^A-Z]/g, ''));
    }),
  );
});
