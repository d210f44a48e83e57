import { decodeEntities, getSummaryTokens, parseRustdocMarkdown } from './rustdocMarkdown';

test('shows a link to an item as code', () => {
  expect(getSummaryTokens('See [`Vec`][std::vec::Vec].\n\nMore.')).toMatchObject([
    { text: 'See ' },
    { type: 'codespan', text: 'Vec' },
    { text: '.' },
  ]);
});

test.each(['[a literal][`&str`]', '[a literal][crate::str]'])(
  'shows only the words of %s',
  (link) => {
    expect(getSummaryTokens(`From ${link}.`)).toMatchObject([{ text: 'From a literal.' }]);
  },
);

test('does not parse indexing in an example as a link', () => {
  expect(parseRustdocMarkdown('```\ngrid[row][Self::LAST]\n```')).toMatchObject([
    { text: 'grid[row][Self::LAST]' },
  ]);
});

test('keeps the text of an HTML block', () => {
  expect(parseRustdocMarkdown('<div class="warning">Call it once.</div>')).toMatchObject([
    { type: 'paragraph', text: 'Call it once.' },
  ]);
});

test('decodes HTML entities', () => {
  expect(decodeEntities('&minus;1&nbsp;&lt; 0')).toBe('−1\u00a0< 0');
});
