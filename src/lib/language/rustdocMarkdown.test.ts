import {
  decodeEntities,
  getSummaryTokens,
  isRustCodeBlock,
  parseRustdocMarkdown,
  removeHiddenLines,
} from './rustdocMarkdown';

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

test('does not take indexing in an example for a link', () => {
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

test('hides the setup lines of an example, but not its attributes', () => {
  expect(removeHiddenLines('# use a;\n#\n#[test]\nfn b() {}')).toBe('#[test]\nfn b() {}');
});

test.each([
  ['', true],
  ['compile_fail,E0382', true],
  ['text', false],
])('a code block marked %j is Rust: %s', (infoString, expected) => {
  expect(isRustCodeBlock(infoString)).toBe(expected);
});
