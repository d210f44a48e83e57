import type { EditorState, Line } from '@codemirror/state';
import { uniq } from 'es-toolkit';

import { findOpenBrackets } from './brackets';
import { getSyntaxContext } from './lineStates';
import { findBlockHeader } from './statements';

/**
 * Above the number of scopes ever shown. It bounds the work in a file with many unclosed braces.
 */
const MAX_SCOPE_DEPTH = 6;

const FUNCTION_KEYWORD_PATTERN = /\bfn\s+(?=[^\s(])/;

function findHeaderLine({ doc }: EditorState, braceOffset: number): Line {
  const braceLine = doc.lineAt(braceOffset);
  return braceLine.text.includes('} else') ? braceLine : findBlockHeader(doc, braceLine);
}

/** Returns the start offset of the header line of each block around `offset`, outermost first. */
export function findScopeHeaders(state: EditorState, offset: number): number[] {
  const braceOffsets = findOpenBrackets(state, offset, '{').slice(0, MAX_SCOPE_DEPTH);
  return uniq(braceOffsets.map((braceOffset) => findHeaderLine(state, braceOffset).from));
}

export function isFunctionHeader(state: EditorState, headerOffset: number): boolean {
  const { codeBefore } = getSyntaxContext(state, state.doc.lineAt(headerOffset).to);
  return FUNCTION_KEYWORD_PATTERN.test(codeBefore);
}

/** Returns the offset of the function's name, or `headerOffset` for any other scope. */
export function findHeaderName(state: EditorState, headerOffset: number): number {
  const match = FUNCTION_KEYWORD_PATTERN.exec(state.doc.lineAt(headerOffset).text);
  if (match === null || !isFunctionHeader(state, headerOffset)) return headerOffset;
  return headerOffset + match.index + match[0].length;
}
