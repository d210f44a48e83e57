import { type EditorState, StateEffect, StateField, type TransactionSpec } from '@codemirror/state';

const setPressedOffset = StateEffect.define<number>();

const pressedOffsetField = StateField.define<number | null>({
  create: () => null,
  update: (offset, { effects, docChanged, newSelection, startState }) => {
    for (const effect of effects) {
      if (effect.is(setPressedOffset)) return effect.value;
    }
    return docChanged || !newSelection.eq(startState.selection) ? null : offset;
  },
});

/** A long press inside the selection keeps it, so the selection does not identify the name. */
export function recordPressedOffset(state: EditorState, offset: number): TransactionSpec {
  const isInstalled = state.field(pressedOffsetField, false) !== undefined;
  const installation = isInstalled ? [] : [StateEffect.appendConfig.of(pressedOffsetField)];
  return { effects: [...installation, setPressedOffset.of(offset)] };
}

/** Returns null once the text or the selection has changed. */
export function getPressedOffset(state: EditorState): number | null {
  return state.field(pressedOffsetField, false) ?? null;
}
