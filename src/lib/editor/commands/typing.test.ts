import fc from 'fast-check';

import { formatMarkedText, parseMarkedText } from '@tests/support/markedText';

import { deleteBackward } from './deletion';
import { insertLineBreak } from './lineBreak';
import { insertTab } from './lineCommands';
import { insertTypedText } from './typing';

const COMMANDS_BY_KEY = new Map([
  ['\n', insertLineBreak],
  ['\t', insertTab],
  ['\b', deleteBackward],
]);

const PROGRAM = `#[derive(Debug)]
enum Token<'a> {
    Word(&'a str),
}

fn describe<'a, T>(tokens: &[Token<'a>], label: T) -> String
where
    T: Display,
    T: Clone,
{
    let pattern =
        r#"a "b" {"#;
    let lengths = tokens
        .iter()
        .map(|Token::Word(word)| {
            word.trim_matches('"').len()
        })
        .collect::<Vec<_>>();
    match lengths[..] {
        [] => println!("{{ {label}: {:?} }}", '}'),
        [first, ..] if first > 0 => {
            drop(vec![0; first]);
        }
        _ => {}
    }
    pattern.to_owned()
}`;

function typeKeys(markedText: string, keys: string, { tabWidth = 4, path = 'main.rs' } = {}) {
  let state = parseMarkedText(markedText, path);
  for (const key of keys) {
    const spec =
      COMMANDS_BY_KEY.get(key)?.(state, tabWidth) ?? insertTypedText(state, key, tabWidth);
    state = state.update(spec).state;
  }
  return formatMarkedText(state);
}

test('a program typed in full without indentation comes out formatted', () => {
  expect(typeKeys('$0', PROGRAM.replace(/^ +/gm, ''))).toBe(`${PROGRAM}$0`);
});

describe('pairing', () => {
  test.each([
    ['closes a bracket', 'f$0', '(', 'f($0)'],
    ['closes a quote', 'f($0)', '"', 'f("$0")'],
    ['closes a quote after a string prefix', 'b$0', '"', 'b"$0"'],
    ['steps over the closers that it added', '$0', 'f("a");', 'f("a");$0'],
    ['steps over the closer of a completion', 'println!($0)', '"a");', 'println!("a");$0'],
    ['steps over the semicolon of a completion', 'f(a$0);', ');', 'f(a);$0'],
    ['does not step over a semicolon in a string', '"$0;"', ';', '";$0;"'],
    ['does not step over a comparison', 'a $0> b', '>', 'a >$0> b'],
    ['steps over the closer around a selection', 'f($1left$0)', '"a"', 'f("a"$0)'],
    ['steps over closers with Tab', 'println!($0)', '"a\t\t;', 'println!("a");$0'],
    ['steps over the quote after a backslash in a raw string', '$0', 'r"\\"', 'r"\\"$0'],
    ['takes back a closer that Enter moved down', '$0', 'f(\na);', 'f(\n    a);$0'],
    ['closes a placeholder in a format string', 'println!("$0")', '{', 'println!("{$0}")'],
    ['does not close a doubled brace in a format string', 'format!("$0")', '{{', 'format!("{{$0")'],
    ['does not close anything at the start of a comment line', '/*\n$0', '{', '/*\n{$0'],
    ['does not close the third quote in a row', '$0', '"""', '"""$0'],
    ['adds a closer while an opener lacks one', 'f(g($0)', ')', 'f(g()$0)'],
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
          'format!("{{{a:?}}} {}")',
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

  test('indents by the tab width in a file without indentation', () => {
    expect(typeKeys('{$0', '\n', { tabWidth: 2 })).toBe('{\n  $0');
  });
});

describe('with tab width 2 in a file that is indented by 4', () => {
  test.each([
    ['Enter adds four spaces', '{\n    {$0', '\n', '{\n    {\n        $0'],
    ['Tab adds four spaces', '{\n    a\n$0', '\t', '{\n    a\n    $0'],
    ['Backspace removes four spaces', '{\n    a\n    $0', '\b', '{\n    a\n$0'],
    ['an unmatched closer removes four spaces', 'a\n    b\n    $0', '}', 'a\n    b\n}$0'],
  ])('%s', (_description, markedText, keys, expectedText) => {
    expect(typeKeys(markedText, keys, { tabWidth: 2 })).toBe(expectedText);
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

describe('on an empty line', () => {
  test.each([
    ['a letter gets the level of the block', '{\n    a;\n$0', 'b', '{\n    a;\n    b$0'],
    ['a letter is nested below an opener', '    {\n\n$0', 'b', '    {\n\n        b$0'],
    ['a letter stays at the top level', '{\n    a;\n}\n$0', 'b', '{\n    a;\n}\nb$0'],
    ['Tab goes to the level of the block', '    {\n$0', '\t', '    {\n        $0'],
    ['a space is typed as it is', '{\n    a;\n$0', ' ', '{\n    a;\n $0'],
    ['a letter in a string is not indented', '    "a\n$0', 'b', '    "a\nb$0'],
  ])('%s', (_description, markedText, keys, expectedText) => {
    expect(typeKeys(markedText, keys)).toBe(expectedText);
  });
});

describe('the first key of a line keeps its indentation', () => {
  test('when a dot starts a struct update', () => {
    expect(typeKeys('    a: 1,\n    $0', '.')).toBe('    a: 1,\n    .$0');
  });

  test('when a brace starts a block after a statement', () => {
    expect(typeKeys('a;\n    $0', '{')).toBe('a;\n    {$0}');
  });

  test('outside Rust', () => {
    expect(typeKeys('target\n$0', '.', { path: '.gitignore' })).toBe('target\n.$0');
  });
});

test.each([
  ['an indent level', '        $0a', '    $0a'],
  ['back to the previous tab stop', '      $0', '    $0'],
  ['one space after text', 'a    $0', 'a   $0'],
  ['the line break at the start of a line', 'a\n$0    b', 'a$0    b'],
  ['the prefix of an empty doc comment', '    /// $0', '    $0'],
  ['only the selection', '   $1 $0a', '   $0a'],
])('Backspace deletes %s', (_description, markedText, expectedText) => {
  expect(typeKeys(markedText, '\b')).toBe(expectedText);
});
