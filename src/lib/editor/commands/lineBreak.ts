import type { EditorState, TransactionSpec } from '@codemirror/state';

import { getIndentation } from '../indentation';
import { CLOSERS_BY_OPENER } from '../syntax/brackets';
import { getSyntaxContext } from '../syntax/lineStates';
import { getNewLineIndentation } from './autoIndent';
import { replaceRange } from './editSpec';

const DOC_COMMENT_PATTERN = /^\s*\/\/[/!](?!\/)/;

/** Indents the new line, continues a doc comment, and moves the closer of an empty pair below it. */
export function insertLineBreak(state: EditorState, tabWidth: number): TransactionSpec {
  const { from, to } = state.selection.main;
  const { textBefore, codeBefore, literalKind } = getSyntaxContext(state, from);
  const indentation = getIndentation(textBefore);
  // Whitespace in a string is data, so none is removed there.
  if (literalKind === 'string') return replaceRange('input.type', { from, to }, `\n${indentation}`);

  const textAfter = state.sliceDoc(to, state.doc.lineAt(to).to);
  const isInIndentation = indentation === textBefore;
  const range = isInIndentation
    ? { from: from - indentation.length, to }
    : { from, to: to + getIndentation(textAfter).length };

  const docCommentPrefix = literalKind && DOC_COMMENT_PATTERN.exec(textBefore)?.[0];
  if (docCommentPrefix) return replaceRange('input.type', range, `\n${docCommentPrefix} `);

  const closer = CLOSERS_BY_OPENER.get(codeBefore.trimEnd().slice(-1));
  const isInEmptyPair = closer !== undefined && textAfter.trimStart().startsWith(closer);
  return replaceRange(
    'input.type',
    range,
    `\n${getNewLineIndentation(state, from, tabWidth) ?? indentation}`,
    isInEmptyPair ? `\n${indentation}` : '',
  );
}
