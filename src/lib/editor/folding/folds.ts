import {
  EditorState,
  type Extension,
  RangeSet,
  RangeValue,
  StateEffect,
  StateField,
  type Transaction,
  type TransactionSpec,
} from '@codemirror/state';

import type { OffsetRange } from '@/lib/documents/positions';

import {
  listRanges,
  mapRanges,
  removeRanges,
  type RevisedRanges,
  reviseRanges,
} from '../RevisedRanges';

/** Hides whole lines: `from` is the end of the header line, and `to` that of the last hidden one. */
export interface Fold extends OffsetRange {
  /** Drawn after the header. */
  placeholder: string;
}

class FoldValue extends RangeValue {
  readonly placeholder: string;

  constructor(placeholder: string) {
    super();
    this.placeholder = placeholder;
  }
}

/** The user events of edits that should affect only visible text. */
const DIRECT_EDIT_EVENTS = ['input.type', 'input.paste', 'input.command', 'delete'];

const foldEffect = StateEffect.define<readonly Fold[]>();
/** Opens the folds whose header ends in the range. */
const unfoldEffect = StateEffect.define<OffsetRange>();

function hidesOffset({ from, to }: OffsetRange, offset: number): boolean {
  return from < offset && offset <= to;
}

function updateFolds(
  oldFolds: RevisedRanges<FoldValue>,
  { changes, effects, newSelection }: Transaction,
): RevisedRanges<FoldValue> {
  let folds = oldFolds;
  changes.iterChangedRanges((from, to) => {
    folds = removeRanges(folds, { from, to });
  });
  folds = mapRanges(folds, changes);
  for (const effect of effects) {
    if (effect.is(unfoldEffect)) {
      folds = removeRanges(folds, effect.value, ({ from }) => from >= effect.value.from);
    } else if (effect.is(foldEffect)) {
      const add = effect.value.map(({ from, to, placeholder }) =>
        new FoldValue(placeholder).range(from, to),
      );
      folds = reviseRanges(folds.ranges.update({ add, sort: true }));
    }
  }
  for (const offset of [newSelection.main.anchor, newSelection.main.head]) {
    folds = removeRanges(folds, { from: offset, to: offset }, (fold) => hidesOffset(fold, offset));
  }
  return folds;
}

/** A fold opens when a change touches it or an end of the selection enters it. Folds may nest. */
export const foldsField = StateField.define<RevisedRanges<FoldValue>>({
  create: () => reviseRanges(RangeSet.of<FoldValue>([])),
  update: updateFolds,
});

/** Includes folds that only touch an end of `range`. An outer fold precedes those inside it. */
export function findFolds(state: EditorState, range: OffsetRange): Fold[] {
  return listRanges(state.field(foldsField).ranges, range)
    .map(({ from, to, value }) => ({ from, to, placeholder: value.placeholder }))
    .sort((first, second) => first.from - second.from || second.to - first.to);
}

/** Returns the outermost fold whose header line ends at `lineEnd`. */
export function findFoldAfter(state: EditorState, lineEnd: number): Fold | undefined {
  return findFolds(state, { from: lineEnd, to: lineEnd }).find(({ from }) => from === lineEnd);
}

export function isOffsetHidden(state: EditorState, offset: number): boolean {
  return findFolds(state, { from: offset, to: offset }).some((fold) => hidesOffset(fold, offset));
}

/** A selection that would be hidden becomes a cursor at the end of the header. */
export function addFolds(state: EditorState, folds: readonly Fold[]): TransactionSpec {
  const { anchor, head } = state.selection.main;
  const newFolds = folds.filter(({ from, to }) => findFoldAfter(state, from)?.to !== to);
  const cursorFold = newFolds.find((fold) => hidesOffset(fold, anchor) || hidesOffset(fold, head));
  return { effects: foldEffect.of(newFolds), selection: cursorFold && { anchor: cursorFold.from } };
}

/** Opens the folds whose header ends in `range`. */
export function removeFolds({ from, to }: OffsetRange): TransactionSpec {
  return { effects: unfoldEffect.of({ from, to }) };
}

/** Replaces an edit that would delete hidden, unselected text with the opening of its folds. */
function revealDeletedText(transaction: Transaction): Transaction | TransactionSpec[] {
  if (!DIRECT_EDIT_EVENTS.some((event) => transaction.isUserEvent(event))) return transaction;
  const selection = transaction.startState.selection.main;
  const isSelected = (fold: Fold): boolean =>
    selection.from <= fold.from && fold.to <= selection.to;
  const specs: TransactionSpec[] = [];
  transaction.changes.iterChangedRanges((from, to) => {
    // The line break after a header is not hidden text.
    const firstFold = findFolds(transaction.startState, { from, to }).find(
      (fold) => from < fold.to && to > fold.from + 1 && !isSelected(fold),
    );
    if (firstFold !== undefined && from < to) specs.push(removeFolds({ from: firstFold.from, to }));
  });
  return specs.length === 0 ? transaction : specs;
}

export const foldExtension: Extension = [
  foldsField,
  EditorState.transactionFilter.of(revealDeletedText),
];
