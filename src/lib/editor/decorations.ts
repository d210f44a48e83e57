import {
  type ChangeSpec,
  type EditorState,
  type Extension,
  type Range,
  RangeSet,
  RangeValue,
  StateEffect,
  StateField,
  type Text,
  type TransactionSpec,
} from '@codemirror/state';
import { mapValues, partition } from 'es-toolkit';

import { documentEffectTypes } from '@/lib/documents/documentEffects';
import type { OffsetRange } from '@/lib/documents/positions';

import { listRanges } from './RevisedRanges';
import type { TokenKind } from './syntax/Language';

/** Most severe first. */
export const MARK_SEVERITIES = ['error', 'warning', 'info'] as const;

export type MarkSeverity = (typeof MARK_SEVERITIES)[number];

export interface MarkStyle {
  /** Overrides the tokenizer's color. */
  tokenKind?: TokenKind;
  underline?: MarkSeverity;
  background?: 'match' | 'activeMatch' | 'occurrence' | 'hint' | 'placeholder';
}

export interface Mark extends OffsetRange {
  style: MarkStyle;
}

type BreakpointKind = 'breakpoint' | 'conditionalBreakpoint' | 'logpoint' | 'inactiveBreakpoint';

type ConflictSideKind = 'myConflictSide' | 'theirConflictSide';

/** A run of lines that differs from the last commit. */
export interface MarkedChange {
  oldLines: readonly string[];
  /** The text that `revertEdit` was computed for. */
  content: Text;
  revertEdit: ChangeSpec;
}

export interface GutterMarker {
  /** Any offset in the marked line. */
  offset: number;
  kind:
    | MarkSeverity
    | BreakpointKind
    | ConflictSideKind
    | 'execution'
    | 'run'
    | 'added'
    | 'modified'
    | 'deleted';
  /** The accessibility label. */
  label: string;
  /** Required for a `run` marker, the only kind that is a button. */
  onPress?: () => void;
  onLongPress?: () => void;
  /** Set for an `added`, `modified` or `deleted` marker. */
  change?: MarkedChange;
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
  setRanges: (source: string, ranges: Range<Decoration<Value>>[]) => StateEffect<unknown>;
  getRevision: (state: EditorState) => object | null;
  countRanges: (state: EditorState, source: string) => number;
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

  const revisionField = StateField.define<object | null>({
    create: () => null,
    update: (revision, { effects }) => effects.find((effect) => effect.is(setEffect)) ?? revision,
  });

  return {
    field: [field, revisionField, documentEffectTypes.of(setEffect)],
    setRanges: (source, ranges) => setEffect.of({ [source]: RangeSet.of(ranges, true) }),
    getRevision: (state) => state.field(revisionField),
    countRanges: (state, source) => state.field(field)[source]?.size ?? 0,
    findRanges: (state, range) =>
      Object.values(state.field(field))
        .flatMap((set) => listRanges(set, range))
        .map(({ from, to, value: { value } }) => ({ from, to, value })),
  };
}

const markLayer = defineDecorationLayer<MarkStyle>();
const gutterLayer = defineDecorationLayer<GutterMarker>();
/**
 * A separate layer, because problems are queried over long ranges with thousands of other markers.
 */
const problemLayer = defineDecorationLayer<GutterMarker>();

export const decorationFields: Extension = [markLayer.field, gutterLayer.field, problemLayer.field];

/** Replaces the marks of `source`. */
export function setMarks(source: string, marks: readonly Mark[]): TransactionSpec {
  const ranges = marks.map(({ from, to, style }) =>
    new Decoration(style, from === to).range(from, to),
  );
  return { effects: markLayer.setRanges(source, ranges) };
}

/** Replaces the gutter markers of `source`. */
export function setGutterMarkers(
  source: string,
  markers: readonly GutterMarker[],
): TransactionSpec {
  const [problemRanges, otherRanges] = partition(
    markers.map((marker) => new Decoration(marker, true).range(marker.offset)),
    (range) => MARK_SEVERITIES.some((severity) => severity === range.value.value.kind),
  );
  return {
    effects: [
      problemLayer.setRanges(source, problemRanges),
      gutterLayer.setRanges(source, otherRanges),
    ],
  };
}

export function hasMarks(state: EditorState, source: string): boolean {
  return markLayer.countRanges(state, source) > 0;
}

/** Includes marks that only touch an end of `range`. */
export function findMarks(state: EditorState, range: OffsetRange): Mark[] {
  return markLayer
    .findRanges(state, range)
    .map(({ from, to, value }) => ({ from, to, style: value }));
}

function findMarkers(
  layer: DecorationLayer<GutterMarker>,
  state: EditorState,
  range: OffsetRange,
): GutterMarker[] {
  return layer.findRanges(state, range).map(({ from, value }) => ({ ...value, offset: from }));
}

export function findProblemMarkers(state: EditorState, range: OffsetRange): GutterMarker[] {
  return findMarkers(problemLayer, state, range);
}

/**
 * The result changes when problem markers are set, but not when they are mapped through an edit.
 */
export function getProblemRevision(state: EditorState): object | null {
  return problemLayer.getRevision(state);
}

/** Includes markers at either end of `range`. */
export function findGutterMarkers(state: EditorState, range: OffsetRange): GutterMarker[] {
  return findProblemMarkers(state, range).concat(findMarkers(gutterLayer, state, range));
}
