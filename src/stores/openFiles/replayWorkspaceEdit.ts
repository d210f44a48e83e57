import type { ChangeSet } from '@codemirror/state';

import {
  getNextEditOp,
  type HistoryDirection,
  replayNextEditOp,
} from '@/lib/documents/editHistory';
import { StaleTextError } from '@/lib/documents/FileOperation';
import type { OpenFile } from '@/lib/documents/OpenFile';
import type { TextChange, WorkspaceChange, WorkspaceEdit } from '@/lib/documents/WorkspaceEdit';
import {
  applyWorkspaceStep,
  detachWorkspaceStep,
  revertWorkspaceStep,
} from '@/lib/documents/workspaceHistory';
import { mapPathThroughMove } from '@/lib/paths';

import { synchronizeAffectedTabs } from './diskChanges';
import type { FileTable } from './FileTable';
import { type OpenFilesContext, resolveProjectDirectory } from './OpenFilesContext';
import { selectFileByPath } from './selectors';
import { runWorkspaceTransaction, type WorkspaceTransaction } from './WorkspaceTransaction';

type ReplayedChange = WorkspaceChange | { type: 'assertEmpty'; path: string };

function invertChange(change: WorkspaceChange): ReplayedChange {
  switch (change.type) {
    case 'create':
      return { type: 'assertEmpty', path: change.path };
    case 'rename':
      return { type: 'rename', path: change.newPath, newPath: change.path };
    case 'edit': {
      const { oldContent, changes } = change;
      return {
        ...change,
        oldContent: changes.apply(oldContent),
        changes: changes.invert(oldContent),
      };
    }
  }
}

/** Returns the edit's paths as they are now, since the project can have been renamed. */
function resolvePaths(
  { projectDirectory, changes, createdDirectories }: WorkspaceEdit,
  currentDirectory: string,
): Pick<WorkspaceEdit, 'changes' | 'createdDirectories'> {
  const mapPath = (path: string): string =>
    mapPathThroughMove(path, projectDirectory, currentDirectory);
  return {
    changes: changes.map((change) =>
      change.type === 'rename'
        ? { ...change, path: mapPath(change.path), newPath: mapPath(change.newPath) }
        : { ...change, path: mapPath(change.path) },
    ),
    createdDirectories: createdDirectories.map(mapPath),
  };
}

/** Leaves a file that already has the resulting text, as after its tab was discarded. */
async function replayTextChange(
  transaction: WorkspaceTransaction,
  { path, oldContent, changes }: TextChange,
): Promise<void> {
  const content = await transaction.readContent(path);
  if (content.eq(oldContent)) await transaction.changeContent(path, changes);
  else if (!content.eq(changes.apply(oldContent))) throw new StaleTextError(path);
}

async function replayChange(
  table: FileTable,
  transaction: WorkspaceTransaction,
  change: ReplayedChange,
): Promise<void> {
  if (change.type === 'edit') return replayTextChange(transaction, change);
  if (change.type !== 'assertEmpty') return transaction.applyPathOperation(change);
  // The edit's own text has been reverted, so any text in the tab or on disk is the user's.
  const content = await transaction.readContent(change.path);
  const conflict = selectFileByPath(table.getState(), change.path)?.conflict;
  if (content.length > 0 || conflict) throw new StaleTextError(change.path);
}

/**
 * Undoes or redoes `workspaceEdit` in every file, or rejects and changes nothing. Undo leaves the
 * files that it created as empty tabs, for `deleteCreatedPaths`. Call it in a disk task.
 */
export async function replayWorkspaceEdit(
  context: OpenFilesContext,
  projectId: string,
  workspaceEdit: WorkspaceEdit,
  direction: HistoryDirection,
): Promise<void> {
  const { table } = context;
  const { changes } = resolvePaths(workspaceEdit, resolveProjectDirectory(context, projectId));
  const isUndo = direction === 'undo';
  const replayedChanges = isUndo ? changes.map(invertChange).reverse() : changes;

  function updateTab(file: OpenFile, tabChanges: ChangeSet): void {
    const isNextStep = getNextEditOp(file, direction)?.workspaceEdit === workspaceEdit;
    const update = isNextStep ? replayNextEditOp(file, direction) : null;
    if (update !== null) table.applyUpdate(update);
    else if (tabChanges.empty) table.putFile(detachWorkspaceStep(file, workspaceEdit));
    else if (isUndo) table.applyUpdate(revertWorkspaceStep(file, tabChanges, workspaceEdit));
    else table.applyUpdate(applyWorkspaceStep(file, tabChanges, workspaceEdit));
  }

  await synchronizeAffectedTabs(context, projectId, changes);
  await runWorkspaceTransaction(context, projectId, async (transaction) => {
    for (const change of replayedChanges) await replayChange(table, transaction, change);
    transaction.commitTabs(updateTab);
  });
}

/** Completes the undo of `workspaceEdit`. Call it in the same disk task. */
export function deleteCreatedPaths(
  context: OpenFilesContext,
  projectId: string,
  workspaceEdit: WorkspaceEdit,
): Promise<void> {
  const projectDirectory = resolveProjectDirectory(context, projectId);
  const { changes, createdDirectories } = resolvePaths(workspaceEdit, projectDirectory);
  return runWorkspaceTransaction(context, projectId, async (transaction) => {
    for (const { path } of changes.filter(({ type }) => type === 'create')) {
      await replayChange(context.table, transaction, { type: 'assertEmpty', path });
      await transaction.applyPathOperation({ type: 'delete', path });
    }
    for (const directory of [...createdDirectories].reverse()) {
      await transaction.deleteEmptyDirectory(directory);
    }
    transaction.commitTabs();
  });
}
