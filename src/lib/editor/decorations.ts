import {
  type EditorState,
  type Extension,
  type Range,
  RangeSet,
  RangeValue,
  StateEffect,
  StateField,
  type TransactionSpec,
} from '@codemirror/state';
import { mapValues } from 'es-toolkit';

import { documentEffectTypes } from '@/lib/documents/documentEffects';
import type { OffsetRange } from '@/lib/documents/positions';

import type { TokenKind } from './syntax/Language';

export type MarkSeverity = 'error' | 'warning' | 'info';

export interface MarkStyle {
  /** Overrides the tokenizer's color. */
  tokenKind?: TokenKind;
  underline?: MarkSeverity;
  background?: 'match' | 'activeMatch' | 'occurrence' | 'hint' | 'placeholder';
}

export interface Mark extends OffsetRange {
  style: MarkStyle;
}

export interface GutterMarker {
  /** Any offset in the marked line. */
  offset: number;
  kind: MarkSeverity | 'run' | 'added' | 'modified' | 'deleted';
  /** The accessibility label. */
  label: string;
  /** Required for a `run` marker, the only kind that is a button. */
  onPress?: () => void;
}

/** Text typed at either end of a decoration stays outside it. */
class Decoration<Value> extends RangeValue {
  override startSide = 1;
  override endSide: number;
  readonly value: Value;

  constructor(value: Value, isPoint: boolean) {
    super();
    this.value = value;
    this.endSide = isPoint ? 1 : -1;
  }
}

interface DecorationLayer<Value> {
  field: Extension;
  setRanges: (source: string, ranges: Range<Decoration<Value>>[]) => TransactionSpec;
  findRanges: (state: EditorState, range: OffsetRange) => (OffsetRange & { value: Value })[];
}

/** Defines state that holds one set of ranges per source and maps them through edits. */
function defineDecorationLayer<Value>(): DecorationLayer<Value> {
  type SetsBySource = Record<string, RangeSet<Decoration<Value>>>;
  const setEffect = StateEffect.define<SetsBySource>();
  const field = StateField.define<SetsBySource>({
    create: () => ({}),
    update: (sets, { docChanged, changes, effects }) =>
      effects.reduce(
        (result, effect) => (effect.is(setEffect) ? { ...result, ...effect.value } : result),
        docChanged ? mapValues(sets, (set) => set.map(changes)) : sets,
      ),
  });

  return {
    field: [field, documentEffectTypes.of(setEffect)],
    setRanges: (source, ranges) => ({
      effects: setEffect.of({ [source]: RangeSet.of(ranges, true) }),
    }),
    findRanges(state, range) {
      const ranges: (OffsetRange & { value: Value })[] = [];
      for (const set of Object.values(state.field(field))) {
        set.between(range.from, range.to, (from, to, { value }) => {
          ranges.push({ from, to, value });
        });
      }
      return ranges;
    },
  };
}

const markLayer = defineDecorationLayer<MarkStyle>();
const gutterLayer = defineDecorationLayer<GutterMarker>();

export const decorationFields: Extension = [markLayer.field, gutterLayer.field];

/** Replaces the marks of `source`. */
export function setMarks(source: string, marks: readonly Mark[]): TransactionSpec {
  return markLayer.setRanges(
    source,
    marks.map(({ from, to, style }) => new Decoration(style, from === to).range(from, to)),
  );
}

/** Replaces the gutter markers of `source`. */
export function setGutterMarkers(
  source: string,
  markers: readonly GutterMarker[],
): TransactionSpec {
  return gutterLayer.setRanges(
    source,
    markers.map((marker) => new Decoration(marker, true).range(marker.offset)),
  );
}

/** Includes marks that only touch an end of `range`. */
export function findMarks(state: EditorState, range: OffsetRange): Mark[] {
  return markLayer
    .findRanges(state, range)
    .map(({ from, to, value }) => ({ from, to, style: value }));
}

/** Includes markers at either end of `range`. */
export function findGutterMarkers(state: EditorState, range: OffsetRange): GutterMarker[] {
  return gutterLayer
    .findRanges(state, range)
    .map(({ from, value }) => ({ ...value, offset: from }));
}
