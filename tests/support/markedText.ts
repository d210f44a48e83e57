import { EditorState, type TransactionSpec } from '@codemirror/state';

import { createEditorExtensions } from '@/lib/editor/extensions';

const HEAD_MARKER = '$0';
const ANCHOR_MARKER = '$1';

/** `$0` marks the cursor, and `$1` the other end of a selection. */
export function parseMarkedText(markedText: string, path = 'main.rs') {
  const head = Math.max(0, markedText.replace(ANCHOR_MARKER, '').indexOf(HEAD_MARKER));
  const anchor = markedText.replace(HEAD_MARKER, '').indexOf(ANCHOR_MARKER);
  return EditorState.create({
    doc: markedText.replace(HEAD_MARKER, '').replace(ANCHOR_MARKER, ''),
    selection: { anchor: anchor === -1 ? head : anchor, head },
    extensions: createEditorExtensions(path),
  });
}

export function formatMarkedText(state: EditorState) {
  const { anchor, head, empty } = state.selection.main;
  const markers = [
    { from: head, insert: HEAD_MARKER },
    empty ? [] : { from: anchor, insert: ANCHOR_MARKER },
  ];
  return state.changes(markers).apply(state.doc).toString();
}

export function editMarkedText(
  markedText: string,
  createEdit: (state: EditorState) => TransactionSpec,
  path?: string,
) {
  const state = parseMarkedText(markedText, path);
  return formatMarkedText(state.update(createEdit(state)).state);
}
