import { ChangeSet, type Text } from '@codemirror/state';
import { sortBy } from 'es-toolkit';

import { type FileOperation, StaleTextError, type TextEdit } from '@/lib/documents/FileOperation';
import { getOffsetRange } from '@/lib/documents/positions';
import { createDocument } from '@/lib/documents/textFormat';
import type { WorkspaceChange } from '@/lib/documents/WorkspaceEdit';
import { applyRefactoring, applyWorkspaceStep } from '@/lib/documents/workspaceHistory';

import { synchronizeAffectedTabs } from './diskChanges';
import { type OpenFilesContext, resolveProjectDirectory } from './OpenFilesContext';
import { selectActiveFile } from './selectors';
import { runWorkspaceTransaction, type WorkspaceTransaction } from './WorkspaceTransaction';

function createChangeSet(content: Text, edits: readonly TextEdit[]): ChangeSet {
  const unsortedChanges = edits.map(({ range, newText }) => ({
    ...getOffsetRange(content, range),
    insert: createDocument(newText),
  }));
  const changes = sortBy(unsortedChanges, ['from', 'to']);
  const overlap = changes.find((change, index) => change.from < (changes[index - 1]?.to ?? 0));
  if (overlap !== undefined) throw new Error(`Text edits overlap: offset=${overlap.from}`);
  return ChangeSet.of(changes, content.length);
}

async function applyOperation(
  transaction: WorkspaceTransaction,
  operation: FileOperation,
): Promise<WorkspaceChange> {
  if (operation.type !== 'edit') {
    await transaction.applyPathOperation(operation);
    return operation;
  }
  const { path, expectedContent, edits } = operation;
  const oldContent = await transaction.readContent(path);
  if (!oldContent.eq(expectedContent)) throw new StaleTextError(path);
  const changes = createChangeSet(oldContent, edits);
  await transaction.changeContent(path, changes);
  return { type: 'edit', path, oldContent, changes };
}

/** Call it in a disk task. */
export async function applyWorkspaceEdit(
  context: OpenFilesContext,
  projectId: string,
  label: string,
  operations: readonly FileOperation[],
): Promise<void> {
  const { table } = context;
  const projectDirectory = resolveProjectDirectory(context, projectId);
  await synchronizeAffectedTabs(context, projectId, operations);
  const activeFile = selectActiveFile(table.getState());
  const isLocal = operations.every(
    ({ type, path }) => type === 'edit' && path === activeFile?.path,
  );

  await runWorkspaceTransaction(context, projectId, async (transaction) => {
    const changes: WorkspaceChange[] = [];
    for (const operation of operations) changes.push(await applyOperation(transaction, operation));
    const { createdDirectories } = transaction;
    const workspaceEdit = { label, projectDirectory, changes, createdDirectories };

    transaction.commitTabs((file, tabChanges) => {
      // The active tab gets a step even if its text stays, since the user presses Undo there.
      if (tabChanges.empty && file.id !== activeFile?.id) return;
      table.applyUpdate(
        isLocal
          ? applyRefactoring(file, tabChanges)
          : applyWorkspaceStep(file, tabChanges, workspaceEdit),
      );
    });
  });
}
