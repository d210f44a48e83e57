import type { PathOperation } from '@/lib/documents/FileOperation';

import type { OpenFilesContext } from './OpenFilesContext';
import { runWorkspaceTransaction } from './WorkspaceTransaction';

/** Call it in a disk task. */
export function applyFileOperations(
  context: OpenFilesContext,
  projectId: string,
  operations: readonly PathOperation[],
): Promise<void> {
  return runWorkspaceTransaction(context, projectId, async (transaction) => {
    for (const operation of operations) await transaction.applyPathOperation(operation);
    transaction.commitTabs();
  });
}
