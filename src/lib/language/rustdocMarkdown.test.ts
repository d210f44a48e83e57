import { getSummaryTokens, isRustCodeBlock, removeHiddenLines } from './rustdocMarkdown';

test('shows a link to an item as code', () => {
  expect(getSummaryTokens('See [`Vec`][std::vec::Vec].\n\nMore.')).toMatchObject([
    { text: 'See ' },
    { type: 'codespan', text: 'Vec' },
    { text: '.' },
  ]);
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
