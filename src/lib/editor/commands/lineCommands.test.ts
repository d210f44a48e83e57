import { editMarkedText } from '@tests/support/markedText';

import {
  deleteLines,
  duplicateLines,
  indentLines,
  insertTab,
  moveLines,
  outdentLines,
} from './lineCommands';
import { toggleComment } from './toggleComment';

test.each([
  ['skips blank lines', 'a$1\n\nb$0', '    a$1\n\n    b$0'],
  ['leaves out the line at whose start the selection ends', 'a$1\n$0b', '    a$1\n$0b'],
  ["uses the file's own width", 'a\n  b\nc$0', 'a\n  b\n  c$0'],
  ['uses a tab on a line that has one', '\ta$0', '\t\ta$0'],
])('indent %s', (_description, markedText, expectedText) => {
  expect(editMarkedText(markedText, (state) => indentLines(state, 4))).toBe(expectedText);
});

test.each([
  ['goes to the previous tab stop', '      a$0', '    a$0'],
  ["uses the file's own width", 'a\n  b\n    c$0', 'a\n  b\n  c$0'],
  ['removes one tab', '\t\ta$0', '\ta$0'],
  ['leaves an unindented line', 'a$0', 'a$0'],
])('outdent %s', (_description, markedText, expectedText) => {
  expect(editMarkedText(markedText, (state) => outdentLines(state, 4))).toBe(expectedText);
});

test.each([
  ['advances to the next tab stop', 'a$0', 'a   $0'],
  ['indents a selection instead of replacing it', '$1a$0', '    $1a$0'],
])('Tab %s', (_description, markedText, expectedText) => {
  expect(editMarkedText(markedText, (state) => insertTab(state, 4))).toBe(expectedText);
});

test.each([
  ['up with the cursor', -1, 'a\nb$0', 'b$0\na'],
  ['down with the selection', 1, '$1a\nb$0\nc', 'c\n$1a\nb$0'],
  ['down to the end with a selected line break', 1, '$1a\n$0b', 'b\n$1a$0'],
  ['nowhere from the first line', -1, 'a$0\nb', 'a$0\nb'],
  ['nowhere from the last line', 1, 'a\nb$0', 'a\nb$0'],
] as const)('lines move %s', (_description, direction, markedText, expectedText) => {
  expect(editMarkedText(markedText, (state) => moveLines(state, direction))).toBe(expectedText);
});

test('duplicating a line puts the cursor in the lower copy', () => {
  expect(editMarkedText('a$0b', duplicateLines)).toBe('ab\na$0b');
});

test.each([
  ['a middle line', 'a\nb$0\nc', 'a\n$0c'],
  ['the last line', 'a\nb$0', 'a$0'],
  ['the only line', 'a$0', '$0'],
])('deletes %s', (_description, markedText, expectedText) => {
  expect(editMarkedText(markedText, deleteLines)).toBe(expectedText);
});

describe.each([
  ['lines at their least indentation', 'main.rs', '  a$1\n    b$0', '  // a$1\n  //   b$0'],
  ['lines of which one is a comment', 'main.rs', '// a$1\nb$0', '// // a$1\n// b$0'],
  ['a doc comment', 'main.rs', '/// a$0', '// /// a$0'],
  ['TOML', 'Cargo.toml', 'a = 1$0', '# a = 1$0'],
  ['Markdown', 'README.md', 'a$0b', '<!-- a$0b -->'],
])('toggle comment on %s', (_description, path, plainText, commentedText) => {
  test('adds the comment', () => {
    expect(editMarkedText(plainText, toggleComment, path)).toBe(commentedText);
  });

  test('removes the comment', () => {
    expect(editMarkedText(commentedText, toggleComment, path)).toBe(plainText);
  });
});
