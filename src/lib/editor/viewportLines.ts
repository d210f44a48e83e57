import { type EditorState, StateEffect, StateField, type TransactionSpec } from '@codemirror/state';
import { sortBy } from 'es-toolkit';

import { getOffsetAtPosition, type OffsetRange } from '@/lib/documents/positions';

import { findFolds } from './folding/folds';

/** The 0-based lines on and near the screen, which are requested from the language server. */
export interface ViewportLines {
  startLine: number;
  endLine: number;
  /** True while the user drags or flings the code. */
  isScrolling: boolean;
}

/** The range changes in steps of this many lines, and extends one block past each screen edge. */
const BLOCK_LINE_COUNT = 60;
/** For a shorter fold, including its lines is cheaper for the server than a separate request. */
const MIN_SKIPPED_FOLD_LENGTH = 2_000;

const viewportEffect = StateEffect.define<Partial<ViewportLines>>();

export function getLinesAround(
  firstLine: number,
  lastLine: number,
): Omit<ViewportLines, 'isScrolling'> {
  return {
    startLine: Math.max(0, Math.floor(firstLine / BLOCK_LINE_COUNT) - 1) * BLOCK_LINE_COUNT,
    endLine: (Math.floor(lastLine / BLOCK_LINE_COUNT) + 2) * BLOCK_LINE_COUNT,
  };
}

export const viewportLinesField = StateField.define<ViewportLines>({
  create: () => ({ ...getLinesAround(0, 0), isScrolling: false }),
  update: (lines, { effects }) =>
    effects.reduce(
      (result, effect) => (effect.is(viewportEffect) ? { ...result, ...effect.value } : result),
      lines,
    ),
});

export function updateViewportLines(fields: Partial<ViewportLines>): TransactionSpec {
  return { effects: viewportEffect.of(fields) };
}

function listViewRanges(state: EditorState): OffsetRange[] {
  const { startLine, endLine } = state.field(viewportLinesField);
  const to = getOffsetAtPosition(state.doc, { line: endLine, column: 0 });
  let from = getOffsetAtPosition(state.doc, { line: startLine, column: 0 });
  const ranges: OffsetRange[] = [];
  for (const fold of findFolds(state, { from, to })) {
    if (fold.to - fold.from < MIN_SKIPPED_FOLD_LENGTH) continue;
    ranges.push({ from, to: fold.from });
    from = Math.max(from, fold.to);
  }
  return [...ranges, { from, to }].filter((range) => range.from < range.to);
}

/** Returns disjoint ranges that cover what the views of one document show, without long folds. */
export function listViewportRanges(states: readonly EditorState[]): OffsetRange[] {
  const ranges: OffsetRange[] = [];
  for (const range of sortBy(states.flatMap(listViewRanges), ['from'])) {
    const lastRange = ranges.at(-1);
    if (lastRange === undefined || range.from > lastRange.to) ranges.push(range);
    else lastRange.to = Math.max(lastRange.to, range.to);
  }
  return ranges;
}
