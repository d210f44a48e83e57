import type { EditorState, Line } from '@codemirror/state';

import { getIndentation, getIndentUnit, removeIndentLevel } from '../indentation';
import { findOpenBrackets, OPENERS_BY_CLOSER } from '../syntax/brackets';
import { languageFacet } from '../syntax/languages';
import { getSyntaxContext } from '../syntax/lineStates';
import { rustLanguage } from '../syntax/rust';
import { findStatementStart, findWhereClause } from '../syntax/statements';

const EXPRESSION_END_PATTERN = /[\w)\]}"'?]$/;
/** rustfmt aligns a method call with the call or the closing bracket above it. */
const CHAIN_LINE_PATTERN = /^\s*[.)\]}]/;

/** Bounds the search for the code above an empty line. */
const MAX_BLANK_LINE_COUNT = 20;

function isRust(state: EditorState): boolean {
  return state.facet(languageFacet) === rustLanguage;
}

function getCodeBefore(state: EditorState, offset: number): string {
  return getSyntaxContext(state, offset).codeBefore.trim();
}

function getNestedIndentation({ doc }: EditorState, line: Line, tabWidth: number): string {
  return getIndentation(line.text) + getIndentUnit(doc, line, tabWidth);
}

/** Returns the indentation for a line break at `offset`, or null to keep that of the line. */
export function getNewLineIndentation(
  state: EditorState,
  offset: number,
  tabWidth: number,
): string | null {
  const line = state.doc.lineAt(offset);
  const code = getCodeBefore(state, offset);
  if (/[([{]$/.test(code)) return getNestedIndentation(state, line, tabWidth);
  if (!isRust(state)) return null;
  if (/(?:^where| =>?)$/.test(code)) return getNestedIndentation(state, line, tabWidth);
  return /[;,]$/.test(code) ? getIndentation(findStatementStart(state.doc, line).text) : null;
}

/** Returns the indentation that Enter would have given the cursor's line, or '' unless it is empty. */
export function getEmptyLineIndentation(state: EditorState, tabWidth: number): string {
  const { doc, selection } = state;
  const line = doc.lineAt(selection.main.from);
  const isEmptyCodeLine =
    line.length === 0 && getSyntaxContext(state, line.from).literalKind === null;
  if (!isRust(state) || !isEmptyCodeLine) return '';
  const minLineNumber = Math.max(1, line.number - MAX_BLANK_LINE_COUNT);
  for (let lineNumber = line.number - 1; lineNumber >= minLineNumber; lineNumber--) {
    const { text, to } = doc.line(lineNumber);
    if (text.trim() !== '')
      return getNewLineIndentation(state, to, tabWidth) ?? getIndentation(text);
  }
  return '';
}

/** A `.` indents the first link of a method chain, and a `{` returns to the start of its header. */
function getRustIndentation(
  state: EditorState,
  previousLine: Line,
  text: string,
  tabWidth: number,
): string | null {
  const followsExpression = EXPRESSION_END_PATTERN.test(getCodeBefore(state, previousLine.to));
  if (text === '.' && followsExpression && !CHAIN_LINE_PATTERN.test(previousLine.text)) {
    return getNestedIndentation(state, previousLine, tabWidth);
  }
  if (text !== '{') return null;
  const whereLine = findWhereClause(state.doc, previousLine);
  if (whereLine !== undefined) return getIndentation(whereLine.text);
  return followsExpression
    ? getIndentation(findStatementStart(state.doc, previousLine).text)
    : null;
}

/** Returns the new indentation of a line that `text` is typed at the start of, or null to keep it. */
export function getTypedLineIndentation(
  state: EditorState,
  text: string,
  tabWidth: number,
): string | null {
  const { doc, selection } = state;
  const { from } = selection.main;
  const line = doc.lineAt(from);
  const isInIndentation = from - line.from <= getIndentation(line.text).length;
  if (!isInIndentation || getSyntaxContext(state, from).literalKind !== null) return null;

  const opener = OPENERS_BY_CLOSER.get(text);
  if (opener !== undefined) {
    const openerOffset = findOpenBrackets(state, from, opener).at(-1);
    return openerOffset === undefined
      ? removeIndentLevel(state.sliceDoc(line.from, from), getIndentUnit(doc, line, tabWidth))
      : getIndentation(doc.lineAt(openerOffset).text);
  }
  if (!isRust(state) || line.number === 1) return null;
  const indentation = getRustIndentation(state, doc.line(line.number - 1), text, tabWidth);
  // A user who types spaces indents the line by hand.
  if (indentation !== null || line.length > 0 || text === ' ') return indentation;
  return getEmptyLineIndentation(state, tabWidth);
}
