import { highlightCode } from './highlightCode';
import { getLanguageByPath } from './languages';
import { MAX_HIGHLIGHTED_LENGTH } from './tokenizeLine';

/** Writes each colored span as `‹kind text›`. */
function annotateCode(code: string, path: string) {
  return highlightCode(code, getLanguageByPath(path))
    .map((spans) =>
      spans.map(({ text, kind }) => (kind === null ? text : `‹${kind} ${text}›`)).join(''),
    )
    .join('\n');
}

function expectHighlighting(path: string, annotatedCode: string) {
  expect(annotateCode(annotatedCode.replace(/‹\w+ |›/g, ''), path)).toBe(annotatedCode);
}

test.each([
  ['a function', '‹keyword fn› ‹function add›(a: ‹type u8›) -> ‹type Sum› {}'],
  ['a macro, and not !=', '‹macro assert›!(a!=b)'],
  ['constants', '‹constant MAX_SIZE› == ‹constant true›'],
  ['a field, a method and a turbofish', 'a.‹property b›.‹function c›().‹function d›::<‹type T›>()'],
  ['numbers around a range', '‹number 0›..end + ‹number 1.5e-3f32› + ‹number 0xFF_u8›'],
  ['a raw identifier', '‹keyword let› r#type;'],
  ['lifetimes', "&‹lifetime 'a› ‹type Pair›<‹lifetime 'a›,‹lifetime 'b›>"],
  [
    'characters',
    `[‹string 'a'›, ‹string '"'›, ‹string b'\\''›, ‹string '\\u{1F980}'›, ‹string '🦀'›]`,
  ],
  ['escapes in a string', '‹string "a\\"b\\\\"›;'],
  ['a comment marker in a string', '‹string "http://a"› ‹comment // "b›'],
  ['a string over two lines', '‹string "a›\n‹string fn"› b'],
  ['a raw string with quotes', '‹string r##"a"#›\n‹string "##› b'],
  ['a raw string that ends in a backslash', '‹string br"a\\"› b'],
  ['nested block comments', '‹comment /* a /* b›\n‹comment */ c */› d'],
  ['a string in an attribute', '‹attribute #[doc = ›‹string "]"›‹attribute ]› a'],
])('Rust: %s', (_description, annotatedCode) => {
  expectHighlighting('main.rs', annotatedCode);
});

test.each([
  ['a table header', '‹keyword [[bin]]›'],
  [
    'an inline table',
    '‹property rand› = { ‹property version› = ‹string "#1"›, ‹property optional› = ‹constant true› }',
  ],
  ['a number and a comment', "‹property opt-level› = ‹number 3› ‹comment # it's fast›"],
  ['a multi-line string', '‹property a› = ‹string """›\n‹string b = 1"""›'],
  [
    'an unclosed string ends with its line',
    '‹property a› = ‹string "b›\n‹property c› = ‹number 1›',
  ],
])('TOML: %s', (_description, annotatedCode) => {
  expectHighlighting('Cargo.toml', annotatedCode);
});

test.each([
  ['a heading', '‹keyword ## Usage›\ntext'],
  [
    'a list item',
    '‹keyword -› ‹type **bold**› ‹string `*code*`› ‹function [a](b)› snake_case_name',
  ],
  ['a fenced block', '‹string ```sh›\n‹string # not a heading›\n‹string ```›\ntext'],
  ['a comment over two lines', '‹comment <!-- a›\n‹comment b -->› c'],
])('Markdown: %s', (_description, annotatedCode) => {
  expectHighlighting('README.md', annotatedCode);
});

test('a file of another type is plain', () => {
  expectHighlighting('notes.txt', 'fn "a" // b');
});

test('text past the length limit is plain', () => {
  expectHighlighting('main.rs', `${' '.repeat(MAX_HIGHLIGHTED_LENGTH)}fn`);
});

test('a string that ends past the length limit does not color the next line', () => {
  const code = `"${'a'.repeat(MAX_HIGHLIGHTED_LENGTH)}"\nfn`;

  expect(annotateCode(code, 'main.rs')).toMatch(/\n‹keyword fn›$/);
});
