import {
  type EditorState,
  type Extension,
  type Line,
  RangeSet,
  RangeValue,
  StateEffect,
  StateField,
  type Transaction,
  type TransactionSpec,
} from '@codemirror/state';
import { keyBy, uniqBy } from 'es-toolkit';

import { documentEffectTypes } from '@/lib/documents/documentEffects';
import type { OffsetRange } from '@/lib/documents/positions';
import { getColumnAtOffset, splitCells } from '@/lib/grid/cells';

import {
  listRanges,
  mapRanges,
  removeRanges,
  type RevisedRanges,
  reviseRanges,
} from './RevisedRanges';

/** Text that is drawn at `offset` and is not part of the document. */
export interface InlayHint {
  offset: number;
  /** Includes the spaces that separate it from the code. */
  label: string;
  /** A `type` belongs to the text before it, and a `parameter` to the text after it. */
  kind: 'type' | 'parameter';
}

/** Text typed at a hint goes between the hint and the text that it belongs to. */
class HintValue extends RangeValue {
  readonly hint: InlayHint;

  constructor(hint: InlayHint) {
    super();
    this.hint = hint;
    this.startSide = hint.kind === 'type' ? 1 : -1;
    this.endSide = this.startSide;
  }
}

const ELLIPSIS = '…';
const LABEL_CELL_OPTIONS = { tabWidth: 1 };

const hintsEffect = StateEffect.define<readonly InlayHint[]>();
const clearEffect = StateEffect.define();

/** True from an edit at the cursor until the cursor moves to another line without one. */
const isTypingField = StateField.define<boolean>({
  create: () => false,
  update(isTyping, transaction) {
    const { startState, newSelection, docChanged } = transaction;
    if (docChanged) {
      return isTyping || transaction.isUserEvent('input') || transaction.isUserEvent('delete');
    }
    const { from, to } = startState.doc.lineAt(startState.selection.main.head);
    return isTyping && from <= newSelection.main.head && newSelection.main.head <= to;
  },
});

export function getTypedLine(state: EditorState): Line | null {
  return state.field(isTypingField) ? state.doc.lineAt(state.selection.main.head) : null;
}

function getLabelWidth(label: string): number {
  return getColumnAtOffset(label, label.length, LABEL_CELL_OPTIONS);
}

function padLabel(label: string, width: number): string {
  return label + ' '.repeat(Math.max(0, width - getLabelWidth(label)));
}

function truncateLabel(label: string, width: number): string {
  if (getLabelWidth(label) <= width) return label;
  const cells = Array.from(splitCells(label, LABEL_CELL_OPTIONS));
  const lastCell = cells.find(({ column, columnCount }) => column + columnCount >= width);
  return label.slice(0, lastCell?.offset) + ELLIPSIS;
}

function getHintKey({ offset, kind }: InlayHint): string {
  return `${offset} ${kind}`;
}

function listHints(ranges: RangeSet<HintValue>, range: OffsetRange): InlayHint[] {
  return listRanges(ranges, range).map(({ from, value }) => ({ ...value.hint, offset: from }));
}

/**
 * Adjusts `newHints` so that the line being typed does not move. Its hints keep their width and
 * none is added. Hints above it may grow, which scrolling compensates for, but not shrink, which it
 * cannot compensate for at the top of a file. A removed hint shows an ellipsis instead of a stale
 * type.
 */
function fitHints(
  newHints: readonly InlayHint[],
  oldRanges: RangeSet<HintValue>,
  typedLine: Line,
): InlayHint[] {
  const newHintsByKey: Partial<Record<string, InlayHint>> = keyBy(newHints, getHintKey);
  const keptHints = listHints(oldRanges, { from: 0, to: typedLine.to }).map((oldHint) => {
    const width = getLabelWidth(oldHint.label);
    const newLabel = newHintsByKey[getHintKey(oldHint)]?.label ?? ELLIPSIS;
    const label = oldHint.offset < typedLine.from ? newLabel : truncateLabel(newLabel, width);
    return { ...oldHint, label: padLabel(label, width) };
  });
  const otherHints = newHints.filter(
    ({ offset }) => offset < typedLine.from || offset > typedLine.to,
  );
  return uniqBy([...keptHints, ...otherHints], getHintKey);
}

function updateHints(
  oldHints: RevisedRanges<HintValue>,
  { changes, effects, startState }: Transaction,
): RevisedRanges<HintValue> {
  let hints = oldHints;
  // A hint would otherwise be carried to the new line, away from its text.
  changes.iterChanges((from, to, _newFrom, _newTo, insertedText) => {
    if (insertedText.lines > 1) hints = removeRanges(hints, { from, to });
  });
  hints = mapRanges(hints, changes);
  for (const effect of effects) {
    if (effect.is(clearEffect)) hints = reviseRanges(RangeSet.of<HintValue>([]));
    if (!effect.is(hintsEffect)) continue;
    const typedLine = getTypedLine(startState);
    const newHints = typedLine ? fitHints(effect.value, hints.ranges, typedLine) : effect.value;
    const ranges = newHints.map((hint) => new HintValue(hint).range(hint.offset));
    hints = reviseRanges(RangeSet.of(ranges, true));
  }
  return hints;
}

export const inlayHintsField = StateField.define<RevisedRanges<HintValue>>({
  create: () => reviseRanges(RangeSet.of<HintValue>([])),
  update: updateHints,
});

export const inlayHintExtension: Extension = [
  isTypingField,
  inlayHintsField,
  documentEffectTypes.of(hintsEffect),
  documentEffectTypes.of(clearEffect),
];

/** Replaces all hints, except for changes that would shift the line being typed. */
export function setInlayHints(hints: readonly InlayHint[]): TransactionSpec {
  return { effects: hintsEffect.of(hints) };
}

export function clearInlayHints(): TransactionSpec {
  return { effects: clearEffect.of(null) };
}

/** Includes hints at either end of `range`. */
export function findInlayHints(state: EditorState, range: OffsetRange): InlayHint[] {
  return listHints(state.field(inlayHintsField).ranges, range);
}
