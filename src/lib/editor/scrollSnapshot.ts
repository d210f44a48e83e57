import {
  type EditorSelection,
  type EditorState,
  StateEffect,
  StateField,
  type TransactionSpec,
} from '@codemirror/state';

/** A scroll position in terms of the text, so that it survives a change of font size or width. */
export interface ScrollSnapshot {
  topOffset: number;
  selection: EditorSelection;
  isCursorVisible: boolean;
}

const snapshotEffect = StateEffect.define<ScrollSnapshot>();

/** The scroll position of a view when it was hidden. It is mapped through later edits. */
export const scrollSnapshotField = StateField.define<ScrollSnapshot | undefined>({
  create: () => undefined,
  update(snapshot, { effects, changes }) {
    for (const effect of effects) {
      if (effect.is(snapshotEffect)) return effect.value;
    }
    if (snapshot === undefined || changes.empty) return snapshot;
    return {
      ...snapshot,
      topOffset: changes.mapPos(snapshot.topOffset),
      selection: snapshot.selection.map(changes),
    };
  },
});

export function getScrollSnapshot(state: EditorState): ScrollSnapshot | undefined {
  return state.field(scrollSnapshotField);
}

export function setScrollSnapshot(snapshot: ScrollSnapshot): TransactionSpec {
  return { effects: snapshotEffect.of(snapshot) };
}
