import type { Text } from '@codemirror/state';
import { partition } from 'es-toolkit';

import {
  getNextEditOp,
  type HistoryDirection,
  replayNextEditOp,
} from '@/lib/documents/editHistory';
import { StaleTextError } from '@/lib/documents/FileOperation';
import type { OpenFile } from '@/lib/documents/OpenFile';
import type { WorkspaceEdit } from '@/lib/documents/WorkspaceEdit';
import {
  detachWorkspaceStep,
  findHistoryPath,
  listUnsavedWorkspaceEdits,
} from '@/lib/documents/workspaceHistory';
import { describeError } from '@/lib/errors';
import { getBaseName } from '@/lib/paths';

import { writeUnlessConflicting } from './FileWriter';
import { loadFile, type OpenFilesContext } from './OpenFilesContext';
import type { OpenFilesActions } from './OpenFilesStore';
import { deleteCreatedPaths, replayWorkspaceEdit } from './replayWorkspaceEdit';
import { selectFileByPath } from './selectors';

export interface UndoHistory extends Pick<OpenFilesActions, 'undoEdit' | 'redoEdit'> {
  /**
   * Prepares to discard a tab, which must not leave half of a workspace edit in the other files.
   * Resolves to false when the user cancels.
   */
  revertUnsavedWorkspaceEdits: (fileId: string) => Promise<boolean>;
}

function describeReplayFailure(error: unknown): string {
  return error instanceof StaleTextError
    ? `${getBaseName(error.path)} has changed since.`
    : describeError(error);
}

/** `changeFiles` runs a disk task that can create, move and delete files. */
export function createUndoHistory(
  context: OpenFilesContext,
  changeFiles: (task: () => Promise<void>) => Promise<void>,
  backUpFile: (file: OpenFile) => Promise<void>,
): UndoHistory {
  const { feedback, table } = context;
  /** The tabs of the files that undoing an edit deleted, kept for their redo steps. */
  const deletedTabs = new WeakMap<WorkspaceEdit, OpenFile[]>();
  let isReplayingWorkspaceEdit = false;

  function replayInFile(fileId: string, direction: HistoryDirection): void {
    const file = table.getFile(fileId);
    const update = file && replayNextEditOp(file, direction);
    if (update) table.applyUpdate(update);
  }

  /**
   * Moves and deletions have no unsaved state, so each file that was saved with the edit is saved
   * again after the undo. Saving precedes deletion, because a created file can hold the only copy
   * on disk of moved code.
   */
  async function completeUndoOnDisk(
    projectId: string,
    workspaceEdit: WorkspaceEdit,
  ): Promise<void> {
    const outdatedFiles = table
      .listProjectFiles(projectId)
      .filter((file) => listUnsavedWorkspaceEdits(file).includes(workspaceEdit));
    const [emptiedFiles, restoredFiles] = partition(
      outdatedFiles,
      ({ content }) => content.length === 0,
    );
    for (const file of [...restoredFiles, ...emptiedFiles]) {
      await writeUnlessConflicting(context, file, backUpFile);
    }
    await deleteCreatedPaths(context, projectId, workspaceEdit);
  }

  async function undoInAllFiles(projectId: string, workspaceEdit: WorkspaceEdit): Promise<void> {
    const tabs = table.listProjectFiles(projectId);
    await replayWorkspaceEdit(context, projectId, workspaceEdit, 'undo');
    feedback.getState().showToast(`Undid “${workspaceEdit.label}” in all files`);
    if (workspaceEdit.changes.every(({ type }) => type === 'edit')) return;
    await completeUndoOnDisk(projectId, workspaceEdit).catch((error: unknown) =>
      feedback.getState().reportError('Cannot finish the undo', error),
    );
    deletedTabs.set(
      workspaceEdit,
      tabs.filter(({ id, redoStack }) => redoStack.length > 0 && table.getFile(id) === undefined),
    );
  }

  async function redoInAllFiles(projectId: string, workspaceEdit: WorkspaceEdit): Promise<void> {
    await replayWorkspaceEdit(context, projectId, workspaceEdit, 'redo');
    feedback.getState().showToast(`Redid “${workspaceEdit.label}” in all files`);
    for (const { path, content, redoStack } of deletedTabs.get(workspaceEdit) ?? []) {
      const tab = selectFileByPath(table.getState(), path);
      const file = tab ?? (await loadFile(context, projectId, path).catch(() => undefined));
      if (file?.content.eq(content))
        table.putFile({ ...file, redoStack }, tab ? undefined : 'opened');
    }
  }

  /** Without this choice, a change in another file would block the tab's history permanently. */
  async function offerSingleFileReplay(
    { id, path }: OpenFile,
    workspaceEdit: WorkspaceEdit,
    direction: HistoryDirection,
    error: unknown,
  ): Promise<boolean> {
    const isConfirmed = await feedback.getState().requestConfirmation({
      title: `Cannot ${direction} “${workspaceEdit.label}”`,
      message: `${describeReplayFailure(error)} If you ${direction} it only in ${getBaseName(path)}, the project may not build.`,
      confirmLabel: 'Only this file',
      isDestructive: true,
    });
    const file = table.getFile(id);
    if (!isConfirmed || file === undefined) return false;
    // A reload from disk can have added a step while the dialog was open.
    const isNextStep = getNextEditOp(file, direction)?.workspaceEdit === workspaceEdit;
    const update = isNextStep ? replayNextEditOp(file, direction) : null;
    if (update === null) return false;
    table.applyUpdate({ ...update, file: detachWorkspaceStep(update.file, workspaceEdit) });
    return true;
  }

  /** Resolves to whether the step was replayed. An ordinary step is replayed before it returns. */
  async function replayNextStep(fileId: string, direction: HistoryDirection): Promise<boolean> {
    const file = table.getFile(fileId);
    if (file === undefined || isReplayingWorkspaceEdit) return false;
    const workspaceEdit = getNextEditOp(file, direction)?.workspaceEdit;
    if (workspaceEdit === undefined) {
      replayInFile(fileId, direction);
      return true;
    }

    const replayInAllFiles = direction === 'undo' ? undoInAllFiles : redoInAllFiles;
    isReplayingWorkspaceEdit = true;
    try {
      await changeFiles(() => replayInAllFiles(file.projectId, workspaceEdit));
      return true;
    } catch (error) {
      return await offerSingleFileReplay(file, workspaceEdit, direction, error);
    } finally {
      isReplayingWorkspaceEdit = false;
    }
  }

  /** Undoes or redoes steps until the tab has `targetContent`. Resolves to false if one is refused. */
  async function replayUntilContent(fileId: string, targetContent: Text): Promise<boolean> {
    const file = table.getFile(fileId);
    const historyPath = file && findHistoryPath(file, targetContent);
    if (!historyPath) return false;
    for (let stepCount = historyPath.editOps.length; stepCount > 0; stepCount--) {
      if (!(await replayNextStep(fileId, historyPath.direction))) return false;
    }
    return true;
  }

  return {
    undoEdit: (fileId) => void replayNextStep(fileId, 'undo'),
    redoEdit: (fileId) => void replayNextStep(fileId, 'redo'),
    async revertUnsavedWorkspaceEdits(fileId) {
      const file = table.getFile(fileId);
      if (file === undefined || listUnsavedWorkspaceEdits(file).length === 0) return true;
      if (await replayUntilContent(fileId, file.savedContent)) return true;
      await replayUntilContent(fileId, file.content);
      return false;
    },
  };
}
