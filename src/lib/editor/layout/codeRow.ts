import type { EditorState } from '@codemirror/state';

import type { OffsetRange } from '@/lib/documents/positions';
import type { WrapOptions } from '@/lib/grid/wrapLine';

import { findGutterMarkers, findMarks, type GutterMarker, type Mark } from '../decorations';
import type { Token } from '../syntax/Language';
import { languageFacet } from '../syntax/languages';
import { getLineState } from '../syntax/lineStates';
import { tokenizeLine } from '../syntax/tokenizeLine';
import { getVisualRow } from './visualRows';

/** What one row shows. Its ranges are relative to `text`, so an edit elsewhere leaves it equal. */
export interface CodeRowData {
  text: string;
  startColumn: number;
  /** 1-based, and null in the rows that continue a wrapped line. */
  lineNumber: number | null;
  tokens: Token[];
  marks: Mark[];
  gutterMarkers: GutterMarker[];
}

function clipRange(range: OffsetRange, row: OffsetRange): OffsetRange {
  return {
    from: Math.max(range.from, row.from) - row.from,
    to: Math.min(range.to, row.to) - row.from,
  };
}

export function getCodeRow(
  state: EditorState,
  rowIndex: number,
  options: WrapOptions,
): CodeRowData | null {
  const row = getVisualRow(state.doc, rowIndex, options);
  if (row === undefined) return null;
  const line = state.doc.lineAt(row.from);
  const rowInLine = { from: row.from - line.from, to: row.to - line.from };

  const tokens = tokenizeLine(line.text, state.facet(languageFacet), getLineState(state, line))
    .filter(({ from, to }) => from < rowInLine.to && to > rowInLine.from)
    .map((token) => ({ ...clipRange(token, rowInLine), kind: token.kind }));
  // A mark may be empty or cover only the line break, as that for a missing semicolon does.
  const marks = findMarks(state, row)
    .filter(({ from, to }) => (from < row.to || from === line.to) && (to > row.from || from === to))
    .map((mark) => ({ ...clipRange(mark, row), style: mark.style }));
  for (const { from, to, style } of marks) {
    if (style.tokenKind !== undefined) tokens.push({ from, to, kind: style.tokenKind });
  }

  return {
    text: line.text.slice(rowInLine.from, rowInLine.to),
    startColumn: row.startColumn,
    lineNumber: row.from === line.from ? line.number : null,
    tokens,
    marks: marks.filter(({ style }) => (style.underline ?? style.background) !== undefined),
    gutterMarkers: findGutterMarkers(state, line),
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
    areListsEqual(first.tokens, second.tokens, areTokensEqual) &&
    areListsEqual(first.marks, second.marks, areMarksEqual) &&
    areListsEqual(first.gutterMarkers, second.gutterMarkers, areMarkersEqual)
  );
}
