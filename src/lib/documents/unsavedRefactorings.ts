import type { ChangeSet, Text } from '@codemirror/state';

import { applyTransaction, getReplayChanges } from './editHistory';
import { createOpenFile, type SavedText } from './fileState';
import type { OpenFile } from './OpenFile';
import { replaceContent } from './replaceContent';
import type { WorkspaceEdit } from './WorkspaceEdit';
import { applyRefactoring, applyWorkspaceStep, findHistoryPath } from './workspaceHistory';

/** One file's part of a workspace edit that was applied after the file's last save. */
export interface UnsavedStep extends Pick<OpenFile, 'savedChecksum'> {
  fileId: string;
  workspaceEdit: WorkspaceEdit;
  oldContent: Text;
  newContent: Text;
}

function replayUnsavedSteps(file: OpenFile): UnsavedStep[] {
  const { id: fileId, savedChecksum, undoStack } = file;
  if (!undoStack.some(({ workspaceEdit }) => workspaceEdit !== undefined)) return [];
  const historyPath = findHistoryPath(file, file.savedContent);
  if (historyPath?.direction !== 'undo') return [];

  const steps: UnsavedStep[] = [];
  let newContent = file.content;
  for (const editOp of historyPath.editOps) {
    const { workspaceEdit } = editOp;
    const oldContent = getReplayChanges(newContent, editOp, 'undo').apply(newContent);
    if (workspaceEdit !== undefined) {
      steps.unshift({ fileId, savedChecksum, workspaceEdit, oldContent, newContent });
    }
    newContent = oldContent;
  }
  return steps;
}

/** Cached, because each backup lists the steps of every open file, and few files have changed. */
const stepsByFile = new WeakMap<OpenFile, readonly UnsavedStep[]>();

/** Returns the oldest step first. */
export function listUnsavedSteps(file: OpenFile): readonly UnsavedStep[] {
  const steps = stepsByFile.get(file) ?? replayUnsavedSteps(file);
  stepsByFile.set(file, steps);
  return steps;
}

/**
 * Gives a recovered file the undo history that Discard needs to revert its workspace edits in every
 * file. Each run of typing before, between and after them becomes one step.
 */
export function restoreUnsavedSteps(
  file: OpenFile,
  savedText: SavedText,
  projectSteps: readonly UnsavedStep[],
): OpenFile {
  const steps = projectSteps.filter(
    ({ fileId, savedChecksum }) => fileId === file.id && savedChecksum === savedText.checksum,
  );
  if (steps.length === 0) return file;

  let replayedFile = createOpenFile(file, savedText);
  const getChangesTo = (content: Text): ChangeSet =>
    replaceContent(replayedFile.editorState, content, 'reload').changes;
  for (const { workspaceEdit, oldContent, newContent } of steps) {
    replayedFile = applyRefactoring(replayedFile, getChangesTo(oldContent)).file;
    replayedFile = applyWorkspaceStep(replayedFile, getChangesTo(newContent), workspaceEdit).file;
  }
  const lastEdit = replaceContent(replayedFile.editorState, file.content, 'reload');
  const { undoStack } = applyTransaction(replayedFile, lastEdit, Date.now(), file.textFormat);
  return { ...file, undoStack };
}
