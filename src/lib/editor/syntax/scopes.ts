import type { EditorState, Line } from '@codemirror/state';
import { uniq } from 'es-toolkit';

import { getIndentation } from '../indentation';
import { findOpenBrackets } from './brackets';

/** Bounds the search for the first line of a signature that spans several. */
const MAX_HEADER_LINE_COUNT = 40;
/** More than are ever shown. It bounds the work in a file with many unclosed braces. */
const MAX_SCOPE_DEPTH = 6;
const CONTINUATION_PATTERN = /^\s*(?:[){>\]]|where\b|$)/;

/** In formatted code, a header starts at the indentation of the line that holds its brace. */
function findHeaderLine({ doc }: EditorState, braceLine: Line): Line {
  const indentLength = getIndentation(braceLine.text).length;
  const lastNumber = Math.max(1, braceLine.number - MAX_HEADER_LINE_COUNT);
  for (let lineNumber = braceLine.number; lineNumber >= lastNumber; lineNumber--) {
    const line = doc.line(lineNumber);
    const isNested = getIndentation(line.text).length > indentLength;
    if (!isNested && !CONTINUATION_PATTERN.test(line.text)) return line;
  }
  return braceLine;
}

/** Returns the start offset of the header line of each block around `offset`, outermost first. */
export function findScopeHeaders(state: EditorState, offset: number): number[] {
  const braceLines = findOpenBrackets(state, offset, '{')
    .slice(0, MAX_SCOPE_DEPTH)
    .map((brace) => state.doc.lineAt(brace));
  return uniq(braceLines.map((braceLine) => findHeaderLine(state, braceLine).from));
}
