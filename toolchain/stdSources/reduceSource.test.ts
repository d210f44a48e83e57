import fc from 'fast-check';

import { parseDocComment } from '@/lib/language/docComment';
import { findStdDocReferences } from '@/lib/language/stdDocReference';

import { reduceSource } from './reduceSource';

const PATH = 'core/src/lib.rs';

test('a reference locates its doc comment after text that is not ASCII', () => {
  const source = "const A: char = 'é';\n    /// Größe.\n    ///\n    /// More.\n    fn size() {}\n";

  const { startByte, endByte } = findStdDocReferences(reduceSource(source, PATH))[0]!;

  const comment = Buffer.from(source).subarray(startByte, endByte).toString();
  expect(parseDocComment(comment, [])).toBe('Größe.\n\nMore.');
});

test.each([
  ['an attribute that the server reads', '#[unstable(feature = "a", issue = "1")]\nfn a() {}'],
  ['half of a code block', '/// Text.\n/// ```\n#[doc = include_str!("a.rs")]\n/// a\n/// ```\n'],
  ['the brackets of a macro', '/// Example:\n/// vec![1]\nmacro_rules! vec {}'],
  ['the body of a provided method', 'pub trait A {\n    fn a() {\n        // Why.\n    }\n}'],
  ['the lint attribute of a statement', 'fn a() {\n    #[allow(deprecated)]\n    b();\n}'],
])('keeps %s', (_description, source) => {
  expect(reduceSource(source, PATH)).toBe(source);
});

test('a reference has the indentation of its doc comment', () => {
  const source = '    /// One.\n    /// Two.\n    fn a() {}';

  expect(reduceSource(source, PATH)).toMatch(/^ {4}\/\/\/ `std-docs:/m);
});

test('shortens an attribute that a macro may require', () => {
  const source = 'implement! {\n#[stable(since = "1")]\nimpl A for B {}\n}';

  expect(reduceSource(source, PATH)).toBe('implement! {\n#[stable]\nimpl A for B {}\n}');
});

test('every line of code keeps its position', () => {
  const code = '    pub fn run() {}';
  const partArbitrary = fc.constantFrom(
    code,
    '',
    '/// Outer.',
    '//! Inner.',
    '// Plain.',
    '#[inline]',
    '#[must_use = "a ] \\\n    b"]',
    '#[doc = concat!(\n    "a", stringify!($T)\n)]',
  );
  const findCodeLines = (text: string) => text.split('\n').map((line) => line === code);
  fc.assert(
    fc.property(fc.array(partArbitrary), (parts) => {
      const source = parts.join('\n');

      expect(findCodeLines(reduceSource(source, PATH))).toEqual(findCodeLines(source));
    }),
  );
});
