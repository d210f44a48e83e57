import { createDocument } from '@/lib/documents/textFormat';

import { convertSpan, createSourceCode, findEnclosingBlock } from './SourceCode';

function createSource(text: string) {
  return createSourceCode('/app', '/app/main.rs', createDocument(text));
}

test.each([
  ['a { b { | } c }', '{  }'],
  ['a { b {} | c {} }', '{ b {}  c {} }'],
  ['a { b |{} }', '{ b {} }'],
  ['a { b {|} }', '{}'],
  ['a { "}" | }', '{ "}"  }'],
  ['a {} | b {}', 'a {}  b {}'],
  ['a { b |', '{ b '],
])('finds the block around the cursor in %j', (markedText, expectedBlock) => {
  const text = markedText.replace('|', '');

  const { from, to } = findEnclosingBlock(createSource(text), markedText.indexOf('|'));

  expect(text.slice(from, to)).toBe(expectedBlock);
});

test.each(['a', '🦀'])('counts the columns of a span in code points, after %s', (character) => {
  const text = `"${character}"; name;`;
  const span = { fileName: 'main.rs', startLine: 1, startColumn: 6, endLine: 1, endColumn: 10 };

  const { from, to } = convertSpan(createSource(text), span)!;

  expect(text.slice(from, to)).toBe('name');
});
