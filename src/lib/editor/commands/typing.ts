import type { EditorState, TransactionSpec } from '@codemirror/state';

import { addAutoClosedPair } from './autoClosedPairs';
import { getTypedLineIndentation } from './autoIndent';
import { replaceRange } from './editSpec';
import {
  escapeFormatBrace,
  findReplacedCloserEnd,
  getAutoCloser,
  surroundSelection,
} from './pairing';

function insertText(state: EditorState, text: string, tabWidth: number): TransactionSpec {
  const { from, to } = state.selection.main;
  const indentation = getTypedLineIndentation(state, text, tabWidth);
  const range = {
    from: indentation === null ? from : state.doc.lineAt(from).from,
    to: findReplacedCloserEnd(state, text) ?? to,
  };
  const textBeforeCursor = (indentation ?? '') + text;
  const closer = getAutoCloser(state, text);
  const spec = replaceRange('input.type', range, textBeforeCursor, closer);
  if (closer === undefined) return spec;
  const closerOffset = range.from + textBeforeCursor.length;
  return {
    ...spec,
    effects: addAutoClosedPair.of({ openerOffset: closerOffset - 1, closerOffset }),
  };
}

/** Inserts the text of one key, with the pairing and indentation rules. */
export function insertTypedText(
  state: EditorState,
  text: string,
  tabWidth: number,
): TransactionSpec {
  return (
    surroundSelection(state, text) ??
    escapeFormatBrace(state, text) ??
    insertText(state, text, tabWidth)
  );
}
