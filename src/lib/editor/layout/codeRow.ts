import type { EditorState, Line } from '@codemirror/state';

import type { OffsetRange } from '@/lib/documents/positions';

import {
  findGutterMarkers,
  findMarks,
  findProblemMarkers,
  type GutterMarker,
  type Mark,
  type MarkStyle,
} from '../decorations';
import { getFoldKind } from '../folding/foldRanges';
import { findFoldAfter } from '../folding/folds';
import type { Token } from '../syntax/Language';
import { languageFacet } from '../syntax/languages';
import { getLineState } from '../syntax/lineStates';
import { tokenizeLine } from '../syntax/tokenizeLine';
import { getDisplayRange, type Inlay } from './DisplayLine';
import { type DisplayRow, getDisplayMap } from './DisplayMap';
import type { WrapOptions } from './wrapLine';

/** What one row shows. Its ranges are relative to `text`, so an edit elsewhere leaves it equal. */
export interface CodeRowData {
  text: string;
  startColumn: number;
  /** 1-based, and null in the rows that continue a wrapped line. */
  lineNumber: number | null;
  tokens: Token[];
  marks: Mark[];
  gutterMarkers: GutterMarker[];
  /** Null in a row that starts no fold. */
  foldState: 'folded' | 'unfolded' | null;
}

const HINT_STYLE: MarkStyle = { tokenKind: 'comment', background: 'hint' };
const INLAY_STYLES: Record<Inlay['kind'], MarkStyle> = {
  parameter: HINT_STYLE,
  type: HINT_STYLE,
  value: { tokenKind: 'variable', background: 'hint' },
  changedValue: { tokenKind: 'variable', background: 'activeMatch' },
  fold: { tokenKind: 'variable', background: 'placeholder' },
};

/** Converts a range of display offsets in the row's line to one in the row's text. */
function clipRange({ from, to }: OffsetRange, { wrappedRow }: DisplayRow): OffsetRange {
  return {
    from: Math.max(from, wrappedRow.from) - wrappedRow.from,
    to: Math.min(to, wrappedRow.to) - wrappedRow.from,
  };
}

function getRowTokens(state: EditorState, line: Line, row: DisplayRow): Token[] {
  return tokenizeLine(line.text, state.facet(languageFacet), getLineState(state, line))
    .filter(({ from, to }) => line.from + from < row.to && line.from + to > row.from)
    .map((token) => {
      const { from, to } = clipRange(getDisplayRange(row.line, token), row);
      return { from, to, kind: token.kind };
    });
}

function getRowMarks(state: EditorState, line: Line, row: DisplayRow): Mark[] {
  // A mark may be empty or cover only the line break, as that for a missing semicolon does.
  return findMarks(state, row)
    .filter(({ from, to }) => (from < row.to || from === line.to) && (to > row.from || from === to))
    .map((mark) => {
      const rangeInLine = {
        from: Math.max(mark.from, line.from) - line.from,
        to: Math.min(mark.to, line.to) - line.from,
      };
      const { from, to } = clipRange(getDisplayRange(row.line, rangeInLine), row);
      return { from, to, style: mark.style };
    })
    .filter(({ from, to }) => from <= to);
}

/** The background excludes the space that separates an inlay from the code. */
function getInlayMarks(row: DisplayRow): Mark[] {
  return row.line.inlays
    .map(({ from, to, label, kind }) => {
      const range = {
        from: label.startsWith(' ') ? from + 1 : from,
        to: label.endsWith(' ') ? to - 1 : to,
      };
      return { ...clipRange(range, row), style: INLAY_STYLES[kind] };
    })
    .filter(({ from, to }) => from < to);
}

/** A folded line also shows the problems that it hides. */
function getGutterData(
  state: EditorState,
  line: Line,
  row: DisplayRow,
): Pick<CodeRowData, 'lineNumber' | 'gutterMarkers' | 'foldState'> {
  const markers = findGutterMarkers(state, line);
  if (row.wrappedRow.from > 0) return { lineNumber: null, gutterMarkers: markers, foldState: null };
  const fold = row.line.inlays.at(-1)?.kind === 'fold' ? findFoldAfter(state, line.to) : undefined;
  if (fold === undefined) {
    const foldState = getFoldKind(state, line) === null ? null : 'unfolded';
    return { lineNumber: line.number, gutterMarkers: markers, foldState };
  }
  const gutterMarkers = markers.concat(findProblemMarkers(state, fold));
  return { lineNumber: line.number, gutterMarkers, foldState: 'folded' };
}

export function getCodeRow(
  state: EditorState,
  rowIndex: number,
  options: WrapOptions,
): CodeRowData | null {
  const displayMap = getDisplayMap(state, options);
  if (rowIndex >= displayMap.rowCount) return null;
  const row = displayMap.getRow(rowIndex);
  const line = state.doc.lineAt(row.lineStart);

  const tokens = getRowTokens(state, line, row);
  const marks = getRowMarks(state, line, row).concat(getInlayMarks(row));
  for (const { from, to, style } of marks) {
    if (style.tokenKind !== undefined) tokens.push({ from, to, kind: style.tokenKind });
  }

  return {
    text: row.text,
    startColumn: row.startColumn,
    tokens,
    marks: marks.filter(({ style }) => (style.underline ?? style.background) !== undefined),
    ...getGutterData(state, line, row),
  };
}

function areListsEqual<Item>(
  first: readonly Item[],
  second: readonly Item[],
  areItemsEqual: (first: Item, second: Item) => boolean,
): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => areItemsEqual(item, second[index] as Item))
  );
}

function areTokensEqual(first: Token, second: Token): boolean {
  return first.from === second.from && first.to === second.to && first.kind === second.kind;
}

function areMarksEqual(first: Mark, second: Mark): boolean {
  return first.from === second.from && first.to === second.to && first.style === second.style;
}

function areMarkersEqual(first: GutterMarker, second: GutterMarker): boolean {
  return first.kind === second.kind && first.label === second.label;
}

/** Runs for every mounted row on every keystroke, where a generic deep comparison is too slow. */
export function areCodeRowsEqual(first: CodeRowData | null, second: CodeRowData | null): boolean {
  if (first === null || second === null) return first === second;
  return (
    first.text === second.text &&
    first.startColumn === second.startColumn &&
    first.lineNumber === second.lineNumber &&
    first.foldState === second.foldState &&
    areListsEqual(first.tokens, second.tokens, areTokensEqual) &&
    areListsEqual(first.marks, second.marks, areMarksEqual) &&
    areListsEqual(first.gutterMarkers, second.gutterMarkers, areMarkersEqual)
  );
}
