import { ChangeSet, Text, type Transaction } from '@codemirror/state';

import type { EditOp } from './Document';
import { createReplacement, getStartOffset, mergeReplacement } from './editOps';
import { updateOpenFile } from './fileState';
import type { OpenFile } from './OpenFile';
import { mapTextFormat, type TextFormat } from './textFormat';

/** The longest pause between two keystrokes of one undo step. */
const MERGE_INTERVAL_MS = 500;

const TYPING_USER_EVENTS = ['input.type', 'delete.backward', 'delete.forward'];

export type HistoryDirection = 'undo' | 'redo';

/** A transaction, and the file after it. */
export interface FileUpdate {
  file: OpenFile;
  transaction: Transaction;
}

/** Equal text can still differ in its bytes, when a retyped line break gets the default ending. */
function hasEffect({ oldText, newText, contextBefore, contextAfter }: EditOp): boolean {
  return (
    oldText !== newText ||
    contextBefore.textFormat.minorityLineBreaks.size !==
      contextAfter.textFormat.minorityLineBreaks.size
  );
}

/** `textFormat` replaces the file's format, which is otherwise mapped through the changes. */
export function applyTransaction(
  file: OpenFile,
  transaction: Transaction,
  timestamp: number,
  textFormat: TextFormat = mapTextFormat(file.textFormat, transaction.changes),
): OpenFile {
  if (transaction.startState !== file.editorState) {
    throw new Error(`Transaction starts from a stale state: path=${file.path}`);
  }
  const editorState = transaction.state;
  if (!transaction.docChanged) {
    const isTyping = file.isTyping && editorState.selection.eq(file.editorState.selection);
    return updateOpenFile(file, { editorState, textFormat, isTyping });
  }

  const isTyping = TYPING_USER_EVENTS.some((userEvent) => transaction.isUserEvent(userEvent));
  const lastOp = file.undoStack.at(-1);
  const canMerge =
    isTyping && file.isTyping && lastOp && timestamp - lastOp.timestamp <= MERGE_INTERVAL_MS;
  const mergedReplacement = canMerge ? mergeReplacement(lastOp, transaction) : null;
  const contextBefore = { selection: file.editorState.selection, textFormat: file.textFormat };
  const contextAfter = { selection: editorState.selection, textFormat };
  const isMerged = lastOp !== undefined && mergedReplacement !== null;
  const previousOps = isMerged ? file.undoStack.slice(0, -1) : file.undoStack;
  const editOp = isMerged
    ? { ...lastOp, ...mergedReplacement, timestamp, contextAfter }
    : { ...createReplacement(transaction), timestamp, contextBefore, contextAfter };
  const history = hasEffect(editOp)
    ? { undoStack: previousOps.concat(editOp), redoStack: [], isTyping }
    : { undoStack: previousOps, isTyping: false };
  return updateOpenFile(file, { editorState, textFormat, ...history });
}

export function getReplayChanges(
  content: Text,
  editOp: EditOp,
  direction: HistoryDirection,
): ChangeSet {
  const [removedText, insertedText] =
    direction === 'undo' ? [editOp.newText, editOp.oldText] : [editOp.oldText, editOp.newText];
  const from = getStartOffset(content, editOp);
  // A string would also be split at a lone CR.
  const insert = Text.of(insertedText.split('\n'));
  return ChangeSet.of({ from, to: from + removedText.length, insert }, content.length);
}

function replayEditOp(file: OpenFile, editOp: EditOp, userEvent: HistoryDirection): FileUpdate {
  const { selection, textFormat } =
    userEvent === 'undo' ? editOp.contextBefore : editOp.contextAfter;
  const transaction = file.editorState.update({
    changes: getReplayChanges(file.content, editOp, userEvent),
    selection,
    userEvent,
    scrollIntoView: true,
    filter: false,
  });
  const editorState = transaction.state;
  return { file: updateOpenFile(file, { editorState, textFormat, isTyping: false }), transaction };
}

/** Returns the step that undo or redo would replay. */
export function getNextEditOp(file: OpenFile, direction: HistoryDirection): EditOp | undefined {
  return (direction === 'undo' ? file.undoStack : file.redoStack).at(-1);
}

/** Undoes or redoes one step in this file alone. Returns null when there is none. */
export function replayNextEditOp(file: OpenFile, direction: HistoryDirection): FileUpdate | null {
  const editOp = getNextEditOp(file, direction);
  if (editOp === undefined) return null;
  const stacks =
    direction === 'undo'
      ? { undoStack: file.undoStack.slice(0, -1), redoStack: [...file.redoStack, editOp] }
      : { undoStack: [...file.undoStack, editOp], redoStack: file.redoStack.slice(0, -1) };
  return replayEditOp({ ...file, ...stacks }, editOp, direction);
}
