import {
  type EditorState,
  type Extension,
  RangeSet,
  RangeValue,
  StateEffect,
  StateField,
  type TransactionSpec,
} from '@codemirror/state';

import { documentEffectTypes } from '@/lib/documents/documentEffects';
import type { OffsetRange } from '@/lib/documents/positions';

import { listRanges, type RevisedRanges, reviseRanges } from './RevisedRanges';

/** A variable's value in a paused program, drawn at the end of a line. */
export interface ValueHint {
  offset: number;
  /** Includes the space that separates it from the code. */
  label: string;
  kind: 'value' | 'changedValue';
}

class HintValue extends RangeValue {
  readonly hint: ValueHint;

  constructor(hint: ValueHint) {
    super();
    this.hint = hint;
  }
}

const NO_HINTS = reviseRanges(RangeSet.of<HintValue>([]));

const hintsEffect = StateEffect.define<readonly ValueHint[]>();

/** An edit removes the values, since they belong to the text that was built. */
export const valueHintsField = StateField.define<RevisedRanges<HintValue>>({
  create: () => NO_HINTS,
  update(oldHints, { docChanged, effects }) {
    let hints = docChanged ? NO_HINTS : oldHints;
    for (const effect of effects) {
      if (!effect.is(hintsEffect)) continue;
      const ranges = effect.value.map((hint) => new HintValue(hint).range(hint.offset));
      hints = reviseRanges(RangeSet.of(ranges, true));
    }
    return hints;
  },
});

export const valueHintExtension: Extension = [valueHintsField, documentEffectTypes.of(hintsEffect)];

export function setValueHints(hints: readonly ValueHint[]): TransactionSpec {
  return { effects: hintsEffect.of(hints) };
}

/** Includes hints at either end of `range`. */
export function findValueHints(state: EditorState, range: OffsetRange): ValueHint[] {
  return listRanges(state.field(valueHintsField).ranges, range).map(({ value }) => value.hint);
}
