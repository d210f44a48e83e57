import type { EditorState, TransactionSpec } from '@codemirror/state';

import { getIndentation, getIndentUnit } from '../indentation';
import { CLOSERS_BY_OPENER } from '../syntax/brackets';
import { getSyntaxContext } from '../syntax/lineStates';
import { replaceRange } from './editSpec';

const DOC_COMMENT_PATTERN = /^\s*\/\/[/!](?!\/)/;

/** Keeps the indentation, adds a level after an opening bracket and continues a doc comment. */
export function insertLineBreak(state: EditorState, tabWidth: number): TransactionSpec {
  const { from, to } = state.selection.main;
  const { textBefore, codeBefore, literalKind } = getSyntaxContext(state, from);
  const indentation = getIndentation(textBefore);
  // Whitespace in a string is data, so none is removed there.
  if (literalKind === 'string') return replaceRange('input.type', { from, to }, `\n${indentation}`);

  const line = state.doc.lineAt(from);
  const textAfter = state.sliceDoc(to, state.doc.lineAt(to).to);
  const isInIndentation = indentation === textBefore;
  const range = isInIndentation
    ? { from: line.from, to }
    : { from, to: to + getIndentation(textAfter).length };

  const docCommentPrefix = literalKind && DOC_COMMENT_PATTERN.exec(textBefore)?.[0];
  if (docCommentPrefix) return replaceRange('input.type', range, `\n${docCommentPrefix} `);

  const closer = CLOSERS_BY_OPENER.get(codeBefore.trimEnd().slice(-1));
  if (closer === undefined) return replaceRange('input.type', range, `\n${indentation}`);
  return replaceRange(
    'input.type',
    range,
    `\n${indentation}${getIndentUnit(state.doc, line, tabWidth)}`,
    textAfter.trimStart().startsWith(closer) ? `\n${indentation}` : '',
  );
}
