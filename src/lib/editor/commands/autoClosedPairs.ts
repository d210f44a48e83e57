import {
  type ChangeDesc,
  type EditorState,
  MapMode,
  StateEffect,
  StateField,
} from '@codemirror/state';

import type { OffsetRange } from '@/lib/documents/positions';

const PAIRS = ['()', '[]', '{}', '<>', '""'];

/** The offsets of an opener and of the closer that the editor added for it. */
interface AutoClosedPair {
  openerOffset: number;
  closerOffset: number;
}

export const addAutoClosedPair = StateEffect.define<AutoClosedPair>();

/** Returns no pair when `changes` delete either character. */
function mapPair(pair: AutoClosedPair, changes: ChangeDesc): AutoClosedPair[] {
  const openerOffset = changes.mapPos(pair.openerOffset, 1, MapMode.TrackAfter);
  const closerOffset = changes.mapPos(pair.closerOffset, 1, MapMode.TrackAfter);
  return openerOffset === null || closerOffset === null ? [] : [{ openerOffset, closerOffset }];
}

/**
 * The pairs around the cursor. Typing overwrites their closers, but never one that the user typed.
 */
export const autoClosedPairsField = StateField.define<AutoClosedPair[]>({
  create: () => [],
  update: (pairs, { changes, effects, newSelection }) => {
    const { head } = newSelection.main;
    return [
      ...pairs.flatMap((pair) => mapPair(pair, changes)),
      ...effects.flatMap((effect) => (effect.is(addAutoClosedPair) ? [effect.value] : [])),
    ].filter(({ openerOffset, closerOffset }) => openerOffset < head && head <= closerOffset);
  },
});

/** Returns the innermost auto-closed pair around the cursor. */
export function getAutoClosedPair(state: EditorState): AutoClosedPair | undefined {
  return state.field(autoClosedPairsField).at(-1);
}

/** Returns the pairs of `text` that directly enclose a range, outermost first, as in `("…")`. */
export function findAdjacentPairs(text: string, { from, to }: OffsetRange): AutoClosedPair[] {
  if (!PAIRS.includes(text.charAt(from - 1) + text.charAt(to))) return [];
  const outerPairs = findAdjacentPairs(text, { from: from - 1, to: to + 1 });
  return [...outerPairs, { openerOffset: from - 1, closerOffset: to }];
}
