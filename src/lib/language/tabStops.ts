import {
  type ChangeDesc,
  type EditorState,
  StateEffect,
  StateField,
  type TransactionSpec,
} from '@codemirror/state';

import type { OffsetRange } from '@/lib/documents/positions';

const setTabStops = StateEffect.define<readonly OffsetRange[]>();

/** Text typed at either end of a stop becomes part of it. */
function mapStop({ from, to }: OffsetRange, changes: ChangeDesc): OffsetRange {
  return { from: changes.mapPos(from, -1), to: changes.mapPos(to, 1) };
}

/** The current stop, then those that Tab has yet to visit. Leaving the current one clears all. */
const tabStopsField = StateField.define<readonly OffsetRange[]>({
  create: () => [],
  update: (oldStops, { effects, changes, newSelection }) => {
    for (const effect of effects) {
      if (effect.is(setTabStops)) return effect.value;
    }
    const stops = oldStops.map((stop) => mapStop(stop, changes));
    const { head } = newSelection.main;
    return stops[0] && stops[0].from <= head && head <= stops[0].to ? stops : [];
  },
});

/** Selects the first of `stops`, whose offsets refer to the text after the transaction. */
export function enterTabStops(state: EditorState, stops: readonly OffsetRange[]): TransactionSpec {
  const [firstStop] = stops;
  const isInstalled = state.field(tabStopsField, false) !== undefined;
  const installation = isInstalled ? [] : [StateEffect.appendConfig.of(tabStopsField)];
  return {
    selection: firstStop && { anchor: firstStop.from, head: firstStop.to },
    effects: [...installation, setTabStops.of(stops)],
    scrollIntoView: true,
  };
}

/** Returns null when no stop is left, and Tab has its usual meaning. */
export function selectNextTabStop(state: EditorState): TransactionSpec | null {
  const remainingStops = state.field(tabStopsField, false)?.slice(1) ?? [];
  return remainingStops.length === 0 ? null : enterTabStops(state, remainingStops);
}
