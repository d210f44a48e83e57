import fc from 'fast-check';

import { createOpenFile } from './fileState';
import { parseText } from './textFormat';

const TEXT = 'let a = double(3);';

function replaceRange(selection: { anchor: number; head: number }, from: number, to: number) {
  const identity = { id: 'file', projectId: 'project', path: '/main.rs', isReadOnly: false };
  const { editorState } = createOpenFile(identity, { ...parseText(TEXT), checksum: 0 });
  const { state } = editorState.update({ selection });
  return state.update({ changes: { from, to, insert: '3 * 2' } }).state;
}

test('a selection inside replaced text becomes a cursor at the start of the new text', () => {
  const { selection } = replaceRange({ anchor: 9, head: 14 }, 8, 17);

  expect(selection.main).toMatchObject({ from: 8, to: 8 });
});

test('no change makes a selection end before it starts', () => {
  const offsetArbitrary = fc.nat(TEXT.length);
  const selectionArbitrary = fc.record({ anchor: offsetArbitrary, head: offsetArbitrary });
  fc.assert(
    fc.property(selectionArbitrary, offsetArbitrary, offsetArbitrary, (selection, ...offsets) => {
      const state = replaceRange(selection, Math.min(...offsets), Math.max(...offsets));

      expect(state.selection.main.from).toBeLessThanOrEqual(state.selection.main.to);
    }),
  );
});
