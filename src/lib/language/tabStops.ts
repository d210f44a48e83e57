import {
  type ChangeDesc,
  type EditorState,
  MapMode,
  StateEffect,
  StateField,
  type TransactionSpec,
} from '@codemirror/state';

import type { OffsetRange } from '@/lib/documents/positions';

/** One snippet's current stop, then those that Tab has yet to visit. */
type SnippetStops = readonly OffsetRange[];

/** Text typed at either end of a stop becomes part of it. */
function mapStops(stops: SnippetStops, changes: ChangeDesc): SnippetStops {
  return stops.map(({ from, to }) => ({
    from: changes.mapPos(from, -1),
    to: changes.mapPos(to, 1),
  }));
}

/** True when `changes` delete across the edge of a stop, as undoing the snippet does. */
function hasDeletedStop(stops: SnippetStops, changes: ChangeDesc): boolean {
  return stops
    .flatMap(({ from, to }) => [from, to])
    .some((offset) => changes.mapPos(offset, 1, MapMode.TrackDel) === null);
}

function isActive([currentStop, nextStop]: SnippetStops, head: number): boolean {
  if (currentStop === undefined || nextStop === undefined) return false;
  return currentStop.from <= head && head <= currentStop.to;
}

const startSnippet = StateEffect.define<SnippetStops>({ map: mapStops });
const advanceSnippet = StateEffect.define();

/**
 * The snippets around the cursor, outermost first. One ends at its last stop, or when the cursor
 * exits it.
 */
const snippetsField = StateField.define<readonly SnippetStops[]>({
  create: () => [],
  update: (oldSnippets, { effects, changes, newSelection }) => {
    const snippets = oldSnippets
      .filter((stops) => !hasDeletedStop(stops, changes))
      .map((stops) => mapStops(stops, changes));
    for (const effect of effects) {
      if (effect.is(startSnippet)) snippets.push(effect.value);
      if (effect.is(advanceSnippet)) snippets.push(snippets.pop()?.slice(1) ?? []);
    }
    return snippets.filter((stops) => isActive(stops, newSelection.main.head));
  },
});

/** Selects the first of `stops`, whose offsets refer to the text after the transaction. */
export function enterTabStops(
  state: EditorState,
  stops: SnippetStops,
): TransactionSpec & { effects: StateEffect<unknown>[] } {
  const [firstStop] = stops;
  const isInstalled = state.field(snippetsField, false) !== undefined;
  const installation = isInstalled ? [] : [StateEffect.appendConfig.of(snippetsField)];
  return {
    selection: firstStop && { anchor: firstStop.from, head: firstStop.to },
    effects: [...installation, startSnippet.of(stops)],
    scrollIntoView: true,
  };
}

/** Returns null when no stop is left, so that Tab gets its default action. */
export function selectNextTabStop(state: EditorState): TransactionSpec | null {
  const nextStop = state.field(snippetsField, false)?.at(-1)?.[1];
  if (nextStop === undefined) return null;
  return {
    selection: { anchor: nextStop.from, head: nextStop.to },
    effects: advanceSnippet.of(null),
    scrollIntoView: true,
  };
}
