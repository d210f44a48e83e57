import fc from 'fast-check';

import { formatMarkedText, parseMarkedText } from '@tests/support/markedText';

import { insertLineBreak } from './lineBreak';
import { insertTypedText } from './typing';

function typeKeys(markedText: string, keys: string, tabWidth = 4) {
  let state = parseMarkedText(markedText);
  for (const key of keys) {
    const spec =
      key === '\n' ? insertLineBreak(state, tabWidth) : insertTypedText(state, key, tabWidth);
    state = state.update(spec).state;
  }
  return formatMarkedText(state);
}

describe('pairing', () => {
  test.each([
    ['closes a bracket', 'f$0', '(', 'f($0)'],
    ['closes a quote', 'f($0)', '"', 'f("$0")'],
    ['closes a quote after a string prefix', 'b$0', '"', 'b"$0"'],
    ['steps over the closers that it added', '$0', 'f("a");', 'f("a");$0'],
    ['does not step over a closer of the user', 'f(g($0)', ')', 'f(g()$0)'],
    ['does not step over the closer for an escaped quote', '$0', '"\\"', '"\\"$0"'],
    ['does not close a bracket before a word', '$0a', '(', '($0a'],
    ['does not close a lifetime', '&$0', "'", "&'$0"],
    ['does not close a character literal', '$0', "'('", "'('$0"],
    ['does not close anything in a comment', '// $0', '("', '// ("$0'],
    ['does not double the quote that ends a string', '"a $0', '"', '"a "$0'],
    ['surrounds a selection', '$1a + b$0', '(', '($1a + b$0)'],
    ['replaces a selection with a letter', '$1abc$0', 'x', 'x$0'],
  ])('%s', (_description, markedText, keys, expectedText) => {
    expect(typeKeys(markedText, keys)).toBe(expectedText);
  });

  test('typing balanced code in full gives exactly that code', () => {
    const { code } = fc.letrec<{ code: string; term: string }>((getArbitrary) => ({
      code: fc.array(getArbitrary('term'), { maxLength: 3 }).map((terms) => terms.join(', ')),
      term: fc.oneof(
        { maxDepth: 4 },
        fc.constantFrom(
          'a',
          "&'a T",
          "'{'",
          `'"'`,
          "')'",
          '"{} (\\""',
          '"{"',
          '"{{"',
          '")"',
          'r#"a"b"#',
          '/* ) */',
        ),
        fc
          .tuple(fc.constantFrom('(_)', '[_]', '{_}'), getArbitrary('code'))
          .map(([pair, inner]) => pair.replace('_', inner)),
      ),
    }));
    fc.assert(
      fc.property(code, (text) => {
        expect(typeKeys('$0', text)).toBe(`${text}$0`);
      }),
      { numRuns: 500 },
    );
  });
});

describe('Enter', () => {
  test.each([
    ['keeps the indentation', '    a;$0', '    a;\n    $0'],
    ['indents after {', '    if a {$0', '    if a {\n        $0'],
    ['indents after (', 'f($0', 'f(\n    $0'],
    ['indents after a brace with a comment', '{ // a$0', '{ // a\n    $0'],
    ['does not indent after a brace in a comment', '// {$0', '// {\n$0'],
    ['moves the closer to a line of its own', '{$0}', '{\n    $0\n}'],
    ['leaves no spaces on a blank line', '    $0', '\n    $0'],
    ['drops the space before the moved text', 'a,$0 b', 'a,\n$0b'],
    ['keeps the spaces of a string', '"a$0 b"', '"a\n$0 b"'],
    ['continues a doc comment', '    /// a$0', '    /// a\n    /// $0'],
    ['indents with a tab in a file that uses tabs', '\ta\n{$0', '\ta\n{\n\t$0'],
  ])('%s', (_description, markedText, expectedText) => {
    expect(typeKeys(markedText, '\n')).toBe(expectedText);
  });

  test('indents by the tab width', () => {
    expect(typeKeys('{$0', '\n', 2)).toBe('{\n  $0');
  });
});

describe('a closing brace', () => {
  test.each([
    ['aligns with its opener on a blank line', '  {\n        $0', '}', '  {\n  }$0'],
    ['dedents one level when it has no opener', '        $0', '}', '    }$0'],
    ['stays after other text', '{\n    a $0', '}', '{\n    a }$0'],
    ['stays inside a string', '"\n    $0', '}', '"\n    }$0'],
    ['is not doubled when it ends a typed block', '$0', '{\na;\n}', '{\n    a;\n}$0'],
  ])('%s', (_description, markedText, keys, expectedText) => {
    expect(typeKeys(markedText, keys)).toBe(expectedText);
  });
});
