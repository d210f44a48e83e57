import type { EditorState } from '@codemirror/state';

import { formatMarkedText, parseMarkedText } from '@tests/support/markedText';
import { renderRows } from '@tests/support/renderRows';

import { applyMotion, MOTIONS_BY_SHORTCUT } from './commands/motions';
import { setInlayHints } from './inlayHints';

/** Puts each label after the first occurrence of its key. */
function showHints(state: EditorState, labelsByText: Record<string, string>) {
  const hints = Object.entries(labelsByText).map(([text, label]) => ({
    offset: state.doc.toString().indexOf(text) + text.length,
    label,
    kind: 'type' as const,
  }));
  return state.update(setInlayHints(hints)).state;
}

function typeText(state: EditorState, text: string) {
  return state.update({ ...state.replaceSelection(text), userEvent: 'input.type' }).state;
}

test('text typed at the end of a name goes before its hint', () => {
  const state = showHints(parseMarkedText('let x$0 = 1;'), { x: ': i32' });

  expect(renderRows(typeText(state, 's'))).toEqual(['let xs: i32 = 1;']);
});

test('a line break does not carry a hint to the new line', () => {
  const state = showHints(parseMarkedText('.iter()$0'), { '()': ' Iter' });

  expect(renderRows(typeText(state, '\n'))).toEqual(['.iter()', '']);
});

test('Down skips a row that shows only a hint', () => {
  const state = showHints(parseMarkedText('$0.enumerate()\nnext'), { '()': ' Enumerate' });
  const options = { wrapOptions: { columnCount: 14, tabWidth: 4 }, pageRowCount: 1 };

  const transaction = state.update(
    applyMotion(state, MOTIONS_BY_SHORTCUT.ArrowDown!, options, false),
  );

  expect(formatMarkedText(transaction.state)).toBe('.enumerate()\n$0next');
});

describe('on the line being typed', () => {
  const state = typeText(
    showHints(parseMarkedText('let a = 1;\nlet (x, y) = $0\n'), { a: ': usize', x: ': i32' }),
    'f',
  );

  test('no hint is added', () => {
    expect(renderRows(showHints(state, { x: ': i32', y: ': u8' }))[1]).toBe('let (x: i32, y) = f');
  });

  test.each([
    [{ x: ': String' }, 'let (x: St…, y) = f'],
    [{ x: ': u8' }, 'let (x: u8 , y) = f'],
    [{ x: ': 漢字' }, 'let (x: 漢…, y) = f'],
    [{}, 'let (x…    , y) = f'],
  ])('a hint that becomes %j keeps its width', (labels, expectedRow) => {
    expect(renderRows(showHints(state, labels))[1]).toBe(expectedRow);
  });

  test('a hint above does not shrink', () => {
    expect(renderRows(showHints(state, { a: ': u8' }))[0]).toBe('let a: u8    = 1;');
  });

  test('hints show in full once the cursor has left', () => {
    const movedState = state.update({ selection: { anchor: 0 } }).state;

    expect(renderRows(showHints(movedState, { y: ': String' }))[1]).toBe('let (x, y: String) = f');
  });
});
