import fc from 'fast-check';

import {
  findBlockIndex,
  formatScrollAddress,
  getBlockFraction,
  parseMarkdownPage,
  parsePageContent,
} from './markdownPage';

test.each([
  ['## Getting started', '#getting-started'],
  ['## What is `Vec<T>`?', '#what-is-vect'],
  ['## [Über](a.md) **uns**', '#über-uns'],
  ['## Title', '#title-1'],
])('%s has the address %s', (heading, address) => {
  expect(findBlockIndex(parseMarkdownPage(`# Title\n\n${heading}`), address)).toBe(1);
});

test('each item of a list is a block that keeps its number', () => {
  expect(parsePageContent('3. a\n4. b').blocks).toMatchObject([{ start: 3 }, { start: 4 }]);
});

test('a long table becomes several that keep every row', () => {
  const { blocks } = parsePageContent(`|a|\n|-|\n${'|b|\n'.repeat(100)}`);

  expect(blocks.map((block) => block.type === 'table' && block.rows.length)).toEqual([40, 40, 20]);
});

test('an HTML title and logo become a heading and an image', () => {
  const html = '<h1 align="center">\n  Crab\n</h1>\n<p>\n    <img src="a b.png" alt="Logo">\n</p>';

  expect(parsePageContent(html).blocks).toMatchObject([
    { type: 'heading', text: 'Crab' },
    { type: 'paragraph', tokens: [{ type: 'image', href: 'a b.png', text: 'Logo' }] },
  ]);
});

test.each([
  ['quotes', '>'.repeat(10_000) + 'deep'],
  ['lists', '1. '.repeat(10_000) + 'deep'],
  ['emphasis', '*'.repeat(1_000) + 'deep' + '*'.repeat(1_000)],
])('deeply nested %s become a few levels that keep the text', (_name, source) => {
  const json = JSON.stringify(parsePageContent(source).blocks);

  expect(json.match(/"tokens"/g)!.length).toBeLessThan(20);
  expect(json).toMatch(/"type":"text","raw":"[^"]*deep/);
});

test('every address names a block', () => {
  const page = parseMarkdownPage('# a\n\nb\n\nc');
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.constant('#constructor'), fc.double().map(String)),
      (address) => {
        expect(page.getBlock(findBlockIndex(page, address))).toBeDefined();
      },
    ),
  );
});

test.each([
  [0.256, 0.26],
  [1, 0.99],
  [-1, 0],
  [NaN, 0],
])('a scroll address keeps its block, and the fraction %d as %d', (fraction, expectedFraction) => {
  const address = formatScrollAddress(1, fraction);

  expect(findBlockIndex(parseMarkdownPage('a\n\nb\n\nc'), address)).toBe(1);
  expect(getBlockFraction(address)).toBe(expectedFraction);
});
