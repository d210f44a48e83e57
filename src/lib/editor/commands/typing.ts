import type { EditorState, TransactionSpec } from '@codemirror/state';

import { getIndentation, removeIndentLevel } from '../indentation';
import { CLOSERS_BY_OPENER, findOpenBrackets, OPENERS_BY_CLOSER } from '../syntax/brackets';
import { getSyntaxContext } from '../syntax/lineStates';
import { isEscaped } from '../syntax/patterns';
import { addAutoClosedPair, getAutoClosedPair } from './autoClosedPairs';
import { replaceRange } from './editSpec';

/** A pair is closed only before these characters, or at the end of the document. */
const PAIR_FOLLOWER_PATTERN = /^[\s)\]},;]?$/;
/** A quote is paired after a string prefix, but not after another word or a raw string's `#`. */
const STRING_START_PATTERN = /(?:^|[^\w#])[bc]?r?$/;

/** `'` has no closer, because in Rust it starts a lifetime more often than a character. */
function getCloser(text: string): string | undefined {
  return text === '"' ? text : CLOSERS_BY_OPENER.get(text);
}

function surroundSelection(state: EditorState, opener: string): TransactionSpec | null {
  const { from, to, empty } = state.selection.main;
  const closer = getCloser(opener);
  if (empty || closer === undefined) return null;
  return {
    changes: [
      { from, insert: opener },
      { from: to, insert: closer },
    ],
    selection: { anchor: from + 1, head: to + 1 },
    userEvent: 'input.command',
  };
}

/** A closer is only text when it is escaped, in a character literal or in a comment. */
function closesPair(state: EditorState, closer: string): boolean {
  const { textBefore, literalKind } = getSyntaxContext(state, state.selection.main.head);
  if (closer === '"') return !isEscaped(textBefore, textBefore.length);
  return literalKind === null;
}

/** On a blank line, this also reaches a closer that Enter has moved to the next line. */
function stepOverCloser(state: EditorState, text: string): TransactionSpec | null {
  const { head, empty } = state.selection.main;
  const pair = getAutoClosedPair(state);
  if (!empty || pair === undefined) return null;
  const to = pair.closerOffset + 1;
  if (state.sliceDoc(head, to).trimStart() !== text) return null;
  const line = state.doc.lineAt(head);
  if (head === pair.closerOffset) {
    return closesPair(state, text) ? replaceRange('input.type', { from: head, to }, text) : null;
  }
  if (line.text.trim() !== '') return null;
  const closerText = state.sliceDoc(state.doc.lineAt(to).from, to);
  return replaceRange('input.type', { from: line.from, to }, closerText);
}

function dedentCloser(state: EditorState, text: string, tabWidth: number): TransactionSpec | null {
  const { from, to } = state.selection.main;
  const opener = OPENERS_BY_CLOSER.get(text);
  if (opener === undefined) return null;
  const { textBefore, literalKind } = getSyntaxContext(state, from);
  if (literalKind !== null || textBefore.trim() !== '') return null;
  const openerOffset = findOpenBrackets(state, from, opener).at(-1);
  const indentation =
    openerOffset === undefined
      ? removeIndentLevel(textBefore, tabWidth)
      : getIndentation(state.doc.lineAt(openerOffset).text);
  return replaceRange('input.type', { from: from - textBefore.length, to }, indentation + text);
}

function shouldClosePair(state: EditorState, opener: string): boolean {
  const { head } = state.selection.main;
  const { textBefore, literalKind } = getSyntaxContext(state, head);
  if (literalKind !== null) return false;
  if (opener === '"' && !STRING_START_PATTERN.test(textBefore)) return false;
  return PAIR_FOLLOWER_PATTERN.test(state.sliceDoc(head, head + 1));
}

function insertPair(state: EditorState, opener: string): TransactionSpec | null {
  const range = state.selection.main;
  const closer = getCloser(opener);
  if (closer === undefined || !shouldClosePair(state, opener)) return null;
  return {
    ...replaceRange('input.type', range, opener, closer),
    effects: addAutoClosedPair.of({ openerOffset: range.from, closerOffset: range.from + 1 }),
  };
}

/** Inserts the text of one key, with the pairing and indentation rules for brackets and quotes. */
export function insertTypedText(
  state: EditorState,
  text: string,
  tabWidth: number,
): TransactionSpec {
  return (
    surroundSelection(state, text) ??
    stepOverCloser(state, text) ??
    dedentCloser(state, text, tabWidth) ??
    insertPair(state, text) ??
    replaceRange('input.type', state.selection.main, text)
  );
}
