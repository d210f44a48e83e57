import type { EditorState, TransactionSpec } from '@codemirror/state';

import { CLOSERS_BY_OPENER, findOpenBrackets, OPENERS_BY_CLOSER } from '../syntax/brackets';
import { getSyntaxContext } from '../syntax/lineStates';
import { addAutoClosedPair, getAutoClosedPair } from './autoClosedPairs';
import { replaceRange } from './editSpec';

/** A pair is closed only before these characters, or at the end of the document. */
const PAIRABLE_NEXT_CHARACTER_PATTERN = /^[\s)\]},;]?$/;
/** A quote is paired after a string prefix, but not after a word, a quote or a raw string's `#`. */
const STRING_START_PATTERN = /(?:^|[^\w#"])[bc]?r?$/;
/** The format string of a macro up to the cursor. Its braces must be balanced, or doubled. */
const FORMAT_STRING_PATTERN = /\b(?:e?print|write|format|panic)(?:ln)?!\([^"]*"[^"]*$/;

/** `'` has no closer, because in Rust it starts a lifetime more often than a character. */
function getCloser(text: string): string | undefined {
  return text === '"' ? text : CLOSERS_BY_OPENER.get(text);
}

function isInCode(state: EditorState, offset: number): boolean {
  return getSyntaxContext(state, offset).literalKind === null;
}

function isInFormatString(state: EditorState, offset: number): boolean {
  const { textBefore, literalKind } = getSyntaxContext(state, offset);
  return literalKind === 'string' && FORMAT_STRING_PATTERN.test(textBefore);
}

function shouldClosePair(state: EditorState, opener: string): boolean {
  const { head } = state.selection.main;
  const nextCharacter = state.sliceDoc(head, head + 1);
  if (opener === '{' && isInFormatString(state, head)) return !/[\w{}:]/.test(nextCharacter);
  const { textBefore, literalKind } = getSyntaxContext(state, head);
  if (opener === '"' && !STRING_START_PATTERN.test(textBefore)) return false;
  return literalKind === null && PAIRABLE_NEXT_CHARACTER_PATTERN.test(nextCharacter);
}

/** Returns the closer to add after the cursor when `text` is typed. */
export function getAutoCloser(state: EditorState, text: string): string | undefined {
  const closer = getCloser(text);
  return closer !== undefined && shouldClosePair(state, text) ? closer : undefined;
}

export function surroundSelection(state: EditorState, opener: string): TransactionSpec | null {
  const { from, to, empty } = state.selection.main;
  const closer = getCloser(opener);
  if (empty || closer === undefined) return null;
  return {
    changes: [
      { from, insert: opener },
      { from: to, insert: closer },
    ],
    selection: { anchor: from + 1, head: to + 1 },
    effects: addAutoClosedPair.of({ openerOffset: from, closerOffset: to + 1 }),
    userEvent: 'input.command',
  };
}

/** `{{` is a literal brace in a format string, so the second `{` replaces the added closer. */
export function escapeFormatBrace(state: EditorState, text: string): TransactionSpec | null {
  const { head } = state.selection.main;
  const isInAddedBraces =
    getAutoClosedPair(state)?.closerOffset === head && state.sliceDoc(head - 1, head + 1) === '{}';
  if (text !== '{' || !isInAddedBraces || !isInFormatString(state, head)) return null;
  return replaceRange('input.type', { from: head, to: head + 1 }, text);
}

/** Tells whether a `>` after `typeArguments` would end their list, and not an arrow or an inner list. */
function endsTypeArguments(typeArguments: string): boolean {
  const brackets = `${typeArguments}>`.replaceAll('->', '');
  return brackets.split('>').length > brackets.split('<').length;
}

/** Tells whether the character after the cursor is `closer`, and needs no second one before it. */
function canStepOverCloser(state: EditorState, closer: string): boolean {
  const { head, empty } = state.selection.main;
  if (!empty || state.sliceDoc(head, head + 1) !== closer) return false;
  const pair = getAutoClosedPair(state);
  const isAutoClosed = pair?.closerOffset === head;
  // The completion of a call that returns nothing ends the statement too.
  if (closer === ';') return isInCode(state, head);
  if (closer === '>') {
    return isAutoClosed && endsTypeArguments(state.sliceDoc(pair.openerOffset + 1, head));
  }
  // An escaped quote does not end the string.
  if (closer === '"') return isAutoClosed && isInCode(state, head + 1);
  const opener = OPENERS_BY_CLOSER.get(closer);
  if (opener === undefined) return false;
  if (!isInCode(state, head)) return isAutoClosed && isInFormatString(state, head);
  // A completion or a previous edit may have inserted the closer, so the bracket balance decides.
  return (
    isAutoClosed ||
    findOpenBrackets(state, state.doc.length, opener).every((offset) => offset > head)
  );
}

/** Moves the cursor past the closer after it. Returns null when there is none. */
export function stepOverCloser(state: EditorState): TransactionSpec | null {
  const { head } = state.selection.main;
  if (!canStepOverCloser(state, state.sliceDoc(head, head + 1))) return null;
  return { selection: { anchor: head + 1 }, scrollIntoView: true, userEvent: 'select.keyboard' };
}

/** Returns the end of the closer that typing `text` replaces, which Enter may have moved down. */
export function findReplacedCloserEnd(state: EditorState, text: string): number | undefined {
  const { head, empty } = state.selection.main;
  if (canStepOverCloser(state, text)) return head + 1;
  const pair = getAutoClosedPair(state);
  const opener = OPENERS_BY_CLOSER.get(text);
  if (!empty || pair === undefined || opener === undefined) return undefined;
  const closesPair =
    state.sliceDoc(head, pair.closerOffset).trim() === '' &&
    isInCode(state, head) &&
    findOpenBrackets(state, head, opener).at(-1) === pair.openerOffset;
  return closesPair ? pair.closerOffset + 1 : undefined;
}
