import { Transaction } from '@codemirror/state';

import type { Unsubscribe } from '@/lib/emitter';

import type { EditorDocument } from './EditorDocument';
import { type EditorViewState, type EditorViewStore, NO_TOUCH_CONTROLS } from './editorViewStore';

/** Handles follow a touch or a command that selects text. Only the arrow keys keep Select on. */
function getTouchState(state: EditorViewState, transaction: Transaction): Partial<EditorViewState> {
  if (transaction.docChanged) return NO_TOUCH_CONTROLS;
  if (!transaction.selection || transaction.isUserEvent('select.pointer.drag')) return state;
  const isSelecting = state.isSelecting && transaction.isUserEvent('select.keyboard');
  const isCommand = isSelecting || transaction.annotation(Transaction.userEvent) === 'select';
  const hasHandles =
    transaction.isUserEvent('select.pointer') || (isCommand && !transaction.selection.main.empty);
  return { touchControls: hasHandles ? 'handles' : 'none', isSelecting };
}

/** Keeps `touchControls` and `isSelecting` synchronized with the selection of `editor`. */
export function trackTouchControls(
  editor: EditorDocument,
  viewStore: EditorViewStore,
): Unsubscribe {
  viewStore.setState(NO_TOUCH_CONTROLS);
  return editor.onTransaction((transaction) =>
    viewStore.setState((state) => getTouchState(state, transaction)),
  );
}
