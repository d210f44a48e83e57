import { Text, type Transaction } from '@codemirror/state';

import { createReplacement, getStartOffset, mergeReplacement } from './editOps';
import { updateOpenFile } from './fileState';
import type { EditOp, OpenFile } from './OpenFile';
import { mapTextFormat, type TextFormat } from './textFormat';

/** The longest pause between two keystrokes of one undo step. */
const MERGE_INTERVAL_MS = 500;

const TYPING_USER_EVENTS = ['input.type', 'delete.backward', 'delete.forward'];

/** A transaction, and the file after it. */
export interface FileUpdate {
  file: OpenFile;
  transaction: Transaction;
}

/** `textFormat` replaces the file's own, which otherwise follows the changes. */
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
  const undoStack =
    lastOp && mergedReplacement
      ? file.undoStack
          .slice(0, -1)
          .concat({ ...lastOp, ...mergedReplacement, timestamp, contextAfter })
      : file.undoStack.concat({
          ...createReplacement(transaction),
          timestamp,
          contextBefore,
          contextAfter,
        });
  return updateOpenFile(file, { editorState, textFormat, undoStack, redoStack: [], isTyping });
}

function replayEditOp(file: OpenFile, editOp: EditOp, userEvent: 'undo' | 'redo'): FileUpdate {
  const [removedText, insertedText, { selection, textFormat }] =
    userEvent === 'undo'
      ? [editOp.newText, editOp.oldText, editOp.contextBefore]
      : [editOp.oldText, editOp.newText, editOp.contextAfter];
  const from = getStartOffset(file.content, editOp);
  const transaction = file.editorState.update({
    // A string would also be split at a lone CR.
    changes: { from, to: from + removedText.length, insert: Text.of(insertedText.split('\n')) },
    selection,
    userEvent,
    scrollIntoView: true,
    filter: false,
  });
  const editorState = transaction.state;
  return { file: updateOpenFile(file, { editorState, textFormat, isTyping: false }), transaction };
}

export function undoLastEdit(file: OpenFile): FileUpdate | null {
  const editOp = file.undoStack.at(-1);
  if (editOp === undefined) return null;
  const stacks = { undoStack: file.undoStack.slice(0, -1), redoStack: [...file.redoStack, editOp] };
  return replayEditOp({ ...file, ...stacks }, editOp, 'undo');
}

export function redoLastEdit(file: OpenFile): FileUpdate | null {
  const editOp = file.redoStack.at(-1);
  if (editOp === undefined) return null;
  const stacks = { undoStack: [...file.undoStack, editOp], redoStack: file.redoStack.slice(0, -1) };
  return replayEditOp({ ...file, ...stacks }, editOp, 'redo');
}
