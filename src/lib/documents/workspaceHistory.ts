import type { ChangeSet, Text } from '@codemirror/state';
import { compact } from 'es-toolkit';

import type { EditOp } from './Document';
import {
  applyTransaction,
  type FileUpdate,
  getReplayChanges,
  type HistoryDirection,
} from './editHistory';
import { getStartOffset } from './editOps';
import type { OpenFile } from './OpenFile';
import { getTextRange } from './positions';
import type { WorkspaceEdit } from './WorkspaceEdit';

/** The steps to undo or redo, in that order. */
interface HistoryPath {
  direction: HistoryDirection;
  editOps: EditOp[];
}

function addEmptyEditOp(file: OpenFile): OpenFile {
  const context = { selection: file.editorState.selection, textFormat: file.textFormat };
  const editOp = {
    range: getTextRange(file.content, { from: 0, to: 0 }),
    oldText: '',
    newText: '',
    timestamp: Date.now(),
    contextBefore: context,
    contextAfter: context,
  };
  return { ...file, undoStack: [...file.undoStack, editOp], redoStack: [], isTyping: false };
}

/** `content` is the text after `editOp`. */
function invertEditOp(editOp: EditOp, content: Text): EditOp {
  const from = getStartOffset(content, editOp);
  return {
    ...editOp,
    range: getTextRange(content, { from, to: from + editOp.newText.length }),
    oldText: editOp.newText,
    newText: editOp.oldText,
    contextBefore: editOp.contextAfter,
    contextAfter: editOp.contextBefore,
  };
}

/** Applies `changes` as an undo step of this file alone. */
export function applyRefactoring(file: OpenFile, changes: ChangeSet): FileUpdate {
  const transaction = file.editorState.update({ changes, userEvent: 'refactor' });
  return { file: applyTransaction(file, transaction, Date.now()), transaction };
}

/**
 * Applies the file's part of `workspaceEdit`. It is an undo step even when the text is unchanged.
 */
export function applyWorkspaceStep(
  oldFile: OpenFile,
  changes: ChangeSet,
  workspaceEdit: WorkspaceEdit,
): FileUpdate {
  const update = applyRefactoring(oldFile, changes);
  const hasNewStep = update.file.undoStack.length > oldFile.undoStack.length;
  const file = hasNewStep ? update.file : addEmptyEditOp(update.file);
  const newOps = file.undoStack.slice(-1).map((editOp) => ({ ...editOp, workspaceEdit }));
  return { ...update, file: { ...file, undoStack: [...oldFile.undoStack, ...newOps] } };
}

/**
 * Undoes the file's part of `workspaceEdit` when that is not its last step: the tab was reopened,
 * or its later steps cancel out. Those steps are dropped, since they refer to the edited text.
 */
export function revertWorkspaceStep(
  oldFile: OpenFile,
  inverseChanges: ChangeSet,
  workspaceEdit: WorkspaceEdit,
): FileUpdate {
  const { file, transaction } = applyWorkspaceStep(oldFile, inverseChanges, workspaceEdit);
  const stepIndex = oldFile.undoStack.findIndex((editOp) => editOp.workspaceEdit === workspaceEdit);
  const undoStack = stepIndex === -1 ? [] : oldFile.undoStack.slice(0, stepIndex);
  const redoStack = file.undoStack.slice(-1).map((editOp) => invertEditOp(editOp, file.content));
  return { file: { ...file, undoStack, redoStack }, transaction };
}

/** Makes the file's part of `workspaceEdit` an ordinary step, or removes it if it is empty. */
export function detachWorkspaceStep(file: OpenFile, workspaceEdit: WorkspaceEdit): OpenFile {
  function detachEditOp(editOp: EditOp): EditOp[] {
    if (editOp.workspaceEdit !== workspaceEdit) return [editOp];
    return editOp.oldText === editOp.newText ? [] : [{ ...editOp, workspaceEdit: undefined }];
  }
  return {
    ...file,
    undoStack: file.undoStack.flatMap(detachEditOp),
    redoStack: file.redoStack.flatMap(detachEditOp),
  };
}

function searchHistory(
  file: OpenFile,
  targetContent: Text,
  direction: HistoryDirection,
): HistoryPath | null {
  const editOps = [...(direction === 'undo' ? file.undoStack : file.redoStack)].reverse();
  let { content } = file;
  for (const [index, editOp] of editOps.entries()) {
    if (content.eq(targetContent)) return { direction, editOps: editOps.slice(0, index) };
    content = getReplayChanges(content, editOp, direction).apply(content);
  }
  return content.eq(targetContent) ? { direction, editOps } : null;
}

/** Returns null when neither undo nor redo leads to `targetContent`. */
export function findHistoryPath(file: OpenFile, targetContent: Text): HistoryPath | null {
  return searchHistory(file, targetContent, 'undo') ?? searchHistory(file, targetContent, 'redo');
}

/** Lists the workspace edits that were applied or undone since the file had its saved text. */
export function listUnsavedWorkspaceEdits(file: OpenFile): WorkspaceEdit[] {
  const editOps = findHistoryPath(file, file.savedContent)?.editOps ?? [];
  return compact(editOps.map(({ workspaceEdit }) => workspaceEdit));
}
