import { parseMarkedText } from '@tests/support/markedText';
import { renderRows } from '@tests/support/renderRows';

import { findFoldRange, type FoldKind, listFoldRanges } from './foldRanges';
import { addFolds } from './folds';

function foldFirstLine(text: string) {
  const state = parseMarkedText(text);
  const fold = findFoldRange(state, state.doc.line(1));
  return fold && renderRows(state.update(addFolds(state, [fold])).state).join('\n');
}

function foldAll(lines: string[], kinds: FoldKind[]) {
  const state = parseMarkedText(lines.join('\n'));
  return renderRows(state.update(addFolds(state, listFoldRanges(state, kinds))).state);
}

test.each([
  ['a block with its closer', 'fn f() {\n    a();\n}\nb', 'fn f() {...}\nb'],
  ['a closure with its closers', 'run(|| {\n    a();\n});', 'run(|| {...});'],
  ['an if without its else', 'if a {\n    b();\n} else {\n}', 'if a {...\n} else {\n}'],
  ['an array', 'let a = [\n    1,\n];', 'let a = [...];'],
  ['past braces in literals', '{\n"}"; \'}\'; // }\n}\nb', '{...}\nb'],
  ['line comments', '/// a\n///\n/// b\nfn f() {}', '/// a ...\nfn f() {}'],
  ['a block comment with a blank line', '/* a\n\nb */\nc', '/* a ...\nc'],
  [
    'imports across gaps and lists',
    'use a;\n\n#[cfg(x)]\npub use b::{\n    c,\n};\nuse d;\n\nfn f() {}',
    'use a; ...\n\nfn f() {}',
  ],
])('folds %s', (_description, text, expectedText) => {
  expect(foldFirstLine(text)).toBe(expectedText);
});

test.each([
  ['an unclosed block', 'fn f() {\n    a();'],
  ['a block on one line', 'fn f() {}\na'],
  ['a brace in a comment', 'a(); // {\nb();\n}'],
  ['a single comment line', '// a\nb'],
  ['a single import', 'use a;\n\nfn f() {}'],
])('%s has no fold', (_description, text) => {
  expect(foldFirstLine(text)).toBeUndefined();
});

test('folding all bodies leaves the signatures and the blocks that hold items', () => {
  const lines = [
    'pub struct Parser {',
    '    depth: u8,',
    '}',
    'unsafe impl<T> Parse for T',
    'where',
    '    T: Default,',
    '{',
    '    fn parse(',
    '        input: &str,',
    '    ) -> impl Sized {',
    '        if a {',
    '        }',
    '    }',
    '}',
  ];

  expect(foldAll(lines, ['block'])).toEqual([
    'pub struct Parser {...}',
    ...lines.slice(3, 9),
    '    ) -> impl Sized {...}',
    '}',
  ]);
});

test('folding all comments reaches those inside a function', () => {
  expect(foldAll(['fn f() {', '// a', '// b', '}'], ['comment'])).toEqual([
    'fn f() {',
    '// a ...',
    '}',
  ]);
});
