import type { TransactionSpec } from '@codemirror/state';

import { parseMarkedText } from '@tests/support/markedText';

import { type MarkStyle, setGutterMarkers, setMarks } from '../decorations';
import { addFolds } from '../folding/folds';
import { setInlayHints } from '../inlayHints';
import { splitSpans } from '../syntax/highlightCode';
import { getCodeRow } from './codeRow';

const ERROR_STYLE: MarkStyle = { underline: 'error' };

function getRow(text: string, rowIndex: number, ...specs: TransactionSpec[]) {
  const state = specs.reduce((result, spec) => result.update(spec).state, parseMarkedText(text));
  return getCodeRow(state, rowIndex, { columnCount: 10, tabWidth: 4 })!;
}

function markError(from: number, to: number) {
  return setMarks('diagnostics', [{ from, to, style: ERROR_STYLE }]);
}

test('the second row of a wrapped string has its color and no line number', () => {
  expect(getRow('"first second"', 1)).toMatchObject({
    text: 'second"',
    lineNumber: null,
    tokens: [{ from: 0, to: 7, kind: 'string' }],
  });
});

test('a mark follows its text through an edit', () => {
  const row = getRow('a bad', 1, markError(2, 5), { changes: { from: 1, insert: '\n' } });

  expect(row.marks).toEqual([{ from: 1, to: 4, style: ERROR_STYLE }]);
});

test('a mark is removed when its text is deleted', () => {
  expect(getRow('a bad', 0, markError(2, 5), { changes: { from: 2, to: 5 } }).marks).toEqual([]);
});

test('an empty mark at the end of a line is kept', () => {
  expect(getRow('a\nb', 0, markError(1, 1)).marks).toHaveLength(1);
});

test("setting one source's marks leaves those of another", () => {
  expect(getRow('a', 0, markError(0, 1), setMarks('find', [])).marks).toHaveLength(1);
});

test("a semantic color overrides the tokenizer's", () => {
  const row = getRow(
    'Red',
    0,
    setMarks('semantic', [{ from: 0, to: 3, style: { tokenKind: 'constant' } }]),
  );

  expect(splitSpans(row.text, row.tokens)).toEqual([{ text: 'Red', kind: 'constant' }]);
});

test('a gutter marker moves down with its line', () => {
  const marker = setGutterMarkers('git', [{ offset: 0, kind: 'added', label: 'Added' }]);

  expect(getRow('a', 1, marker, { changes: { from: 0, insert: '\n' } }).gutterMarkers).toHaveLength(
    1,
  );
});

test('colors and underlines stay on their text after a hint', () => {
  const hints = setInlayHints([{ offset: 1, label: ': u8', kind: 'type' }]);

  const row = getRow('x = 1', 0, hints, markError(4, 5));

  expect(row.tokens).toContainEqual({ from: 8, to: 9, kind: 'number' });
  expect(row.marks).toContainEqual({ from: 8, to: 9, style: ERROR_STYLE });
});

test('a folded line shows the problem that it hides', () => {
  const text = '{\nbad\n}';
  const marker = { offset: 2, kind: 'error', label: 'Error on line 2' } as const;
  const fold = addFolds(parseMarkedText(text), [{ from: 1, to: 7, placeholder: '...}' }]);

  expect(getRow(text, 0, setGutterMarkers('diagnostics', [marker]), fold).gutterMarkers).toEqual([
    marker,
  ]);
});
