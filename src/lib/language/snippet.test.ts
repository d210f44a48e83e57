import fc from 'fast-check';

import { ensureFinalStop, escapeSnippetText, parseSnippet, sortTabStops } from './snippet';

function listStopTexts(template: string) {
  const snippet = parseSnippet(template);
  return sortTabStops(snippet.tabStops).map(({ from, to }) => snippet.text.slice(from, to));
}

test.each([
  ['add(${1:left}, ${2:right})$0', 'add(left, right)'],
  ['if $1 {\n    $0\n}', 'if  {\n    \n}'],
  ['Point { x: ${1:()} }', 'Point { x: () }'],
  ['${1:\\{\\}} \\$1', '\\{} $1'],
  ['$name ${1}', '$name '],
])('gives the text of %j', (template, expectedText) => {
  expect(parseSnippet(template).text).toBe(expectedText);
});

test('orders stops by number, with $0 last', () => {
  expect(listStopTexts('${0:c} ${10:b} ${2:a}')).toEqual(['a', 'b', 'c']);
});

test('parses nested placeholders', () => {
  expect(listStopTexts('${1:Vec<${2:T}>}')).toEqual(['Vec<T>', 'T']);
});

test('ends a snippet without $0 after its text', () => {
  expect(sortTabStops(ensureFinalStop(parseSnippet('f($1)'))).at(-1)).toEqual({ from: 3, to: 3 });
});

test('any escaped text parses back to itself', () => {
  const unit = fc.constantFrom('$', '{', '}', '\\', '0', '1', ':', 'a');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(parseSnippet(escapeSnippetText(text))).toEqual({ text, tabStops: [] });
    }),
  );
});
