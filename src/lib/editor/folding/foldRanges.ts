import type { EditorState, Line } from '@codemirror/state';

import { CLOSERS_BY_OPENER, findMatchingBracket } from '../syntax/brackets';
import { languageFacet } from '../syntax/languages';
import { getLineState } from '../syntax/lineStates';
import { findStatementStart } from '../syntax/statements';
import { type LineSyntax, scanLine } from '../syntax/tokenizeLine';
import type { Fold } from './folds';

export type FoldKind = 'block' | 'comment' | 'imports';

const IMPORT_PATTERN = /^\s*(?:pub(?:\([^)]*\))? )?(?:use|extern crate) /;
/** A blank line, a comment or an attribute does not end a group of imports. */
const IMPORT_GAP_PATTERN = /^\s*(?:$|#\[)/;
/** Bounds the search for the previous import, which runs for each row on screen. */
const MAX_IMPORT_GAP_LINE_COUNT = 5;
/** A line such as `});`, which joins the placeholder. One such as `} else {` stays visible. */
const CLOSING_LINE_PATTERN = /^[)\]}?,;]{1,8}$/;
/** A block that holds items and not code. */
const CONTAINER_PATTERN =
  /^\s*(?:(?:pub(?:\([^)]*\))?|unsafe|const|auto|default) )*(?:(?:impl|mod|trait)\b|extern\s+\{)/;
const ELLIPSIS = '...';

function getSyntax(state: EditorState, line: Line): LineSyntax {
  return scanLine(line.text, state.facet(languageFacet), getLineState(state, line));
}

function findLine({ doc }: EditorState, lineNumber: number): Line | undefined {
  return lineNumber >= 1 && lineNumber <= doc.lines ? doc.line(lineNumber) : undefined;
}

function isCommentLine(state: EditorState, lineNumber: number): boolean {
  const line = findLine(state, lineNumber);
  return line !== undefined && getSyntax(state, line).isComment;
}

function getStatementCode(state: EditorState, line: Line): string {
  return getSyntax(state, findStatementStart(state.doc, line)).code;
}

/** Returns the nearest line of code above or below `start`, if it is part of an import. */
function findAdjacentImport(state: EditorState, start: Line, step: -1 | 1): Line | undefined {
  for (let distance = 1; distance <= MAX_IMPORT_GAP_LINE_COUNT; distance++) {
    const line = findLine(state, start.number + step * distance);
    if (line === undefined) return undefined;
    if (IMPORT_GAP_PATTERN.test(getSyntax(state, line).code)) continue;
    return IMPORT_PATTERN.test(getStatementCode(state, line)) ? line : undefined;
  }
  return undefined;
}

/** Returns the line that closes the bracket at the end of `header`. */
function findClosingLine(state: EditorState, header: Line): Line | undefined {
  const { code } = getSyntax(state, header);
  if (!CLOSERS_BY_OPENER.has(code.slice(-1))) return undefined;
  const offset = findMatchingBracket(state, header.from + code.length - 1);
  return offset === undefined ? undefined : state.doc.lineAt(offset);
}

function findImportsFold(state: EditorState, header: Line): Fold {
  let lastLine = header;
  let nextLine: Line | undefined = header;
  while (nextLine !== undefined) {
    lastLine = findClosingLine(state, nextLine) ?? nextLine;
    nextLine = findAdjacentImport(state, lastLine, 1);
  }
  return { from: header.to, to: lastLine.to, placeholder: ` ${ELLIPSIS}` };
}

function findCommentFold(state: EditorState, header: Line): Fold {
  let lastNumber = header.number;
  while (isCommentLine(state, lastNumber + 1)) lastNumber++;
  return { from: header.to, to: state.doc.line(lastNumber).to, placeholder: ` ${ELLIPSIS}` };
}

function findBlockFold(state: EditorState, header: Line): Fold | undefined {
  const closingLine = findClosingLine(state, header);
  if (closingLine === undefined) return undefined;
  const closingText = closingLine.text.trim();
  return CLOSING_LINE_PATTERN.test(closingText)
    ? { from: header.to, to: closingLine.to, placeholder: ELLIPSIS + closingText }
    : { from: header.to, to: closingLine.from - 1, placeholder: ELLIPSIS };
}

const FOLD_FINDERS = { block: findBlockFold, comment: findCommentFold, imports: findImportsFold };

/** Reads only the lines near `line`, so it is cheap enough for every row on every keystroke. */
export function getFoldKind(state: EditorState, line: Line): FoldKind | null {
  const { code, isComment } = getSyntax(state, line);
  if (isComment) {
    const isFirst = !isCommentLine(state, line.number - 1);
    return isFirst && isCommentLine(state, line.number + 1) ? 'comment' : null;
  }
  if (IMPORT_PATTERN.test(code) && findAdjacentImport(state, line, -1) === undefined) {
    return code.endsWith(';') && !findAdjacentImport(state, line, 1) ? null : 'imports';
  }
  return CLOSERS_BY_OPENER.has(code.slice(-1)) ? 'block' : null;
}

/** Returns the fold that `header` can start. */
export function findFoldRange(state: EditorState, header: Line): Fold | undefined {
  const kind = getFoldKind(state, header);
  const fold = kind === null ? undefined : FOLD_FINDERS[kind](state, header);
  return fold !== undefined && fold.from < fold.to ? fold : undefined;
}

/** Parameter lists and the blocks of `impl`, `mod` and `trait` are part of a file's outline. */
function isBodyHeader(state: EditorState, line: Line): boolean {
  if (getSyntax(state, line).code.endsWith('(')) return false;
  return !CONTAINER_PATTERN.test(getStatementCode(state, line));
}

/** Lists the outermost folds of `kinds`. Of the blocks, it takes only the bodies of items. */
export function listFoldRanges(state: EditorState, kinds: readonly FoldKind[]): Fold[] {
  const { doc } = state;
  const folds: Fold[] = [];
  for (let lineNumber = 1; lineNumber <= doc.lines; lineNumber++) {
    const line = doc.line(lineNumber);
    const kind = getFoldKind(state, line);
    if (kind === null || !kinds.includes(kind)) continue;
    if (kind === 'block' && !isBodyHeader(state, line)) continue;
    const fold = findFoldRange(state, line);
    if (fold === undefined) continue;
    folds.push(fold);
    lineNumber = doc.lineAt(fold.to).number;
  }
  return folds;
}
