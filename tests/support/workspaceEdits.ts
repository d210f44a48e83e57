import type { FileOperation } from '@/lib/documents/FileOperation';
import { createDocument } from '@/lib/documents/textFormat';
import { selectFileByPath } from '@/stores/openFiles/selectors';

import {
  type EditingSession,
  type ProjectFiles,
  relaunchEditor,
  startEditing,
} from './editingSession';
import { waitUntil } from './waitUntil';

type LineEdit = [startCol: number, endCol: number, newText: string];

/** Returns an operation on the first line of a file whose text is `expectedText`. */
export function createEdit(
  path: string,
  expectedText: string,
  ...edits: LineEdit[]
): FileOperation {
  return {
    type: 'edit',
    path,
    expectedContent: createDocument(expectedText),
    edits: edits.map(([startCol, endCol, newText]) => ({
      range: { startLine: 0, startCol, endLine: 0, endCol },
      newText,
    })),
  };
}

export function createReplacement(path: string, oldText: string, newText: string): FileOperation {
  return createEdit(path, oldText, [0, oldText.length, newText]);
}

/** Adds functions that take paths that are relative to the project. */
function createWorkspace<Session extends EditingSession>(session: Session) {
  const { actions, disk, stores } = session;
  const getTab = (path: string) =>
    selectFileByPath(stores.openFiles.getState(), disk.resolvePath(path))!;
  // The check is queued behind the replay.
  const waitForReplay = actions.checkDiskChanges;

  async function waitForDialog() {
    await waitUntil(() => stores.feedback.getState().dialogs.length > 0);
    return stores.feedback.getState().dialogs[0]!;
  }

  return {
    ...session,
    getTab,
    getText: (path: string) => getTab(path).content.toString(),
    waitForDialog,
    respondToDialog: async (value: string | null) => {
      (await waitForDialog()).submitChoice(value);
      await waitForReplay();
    },
    saveAll: () => actions.saveProjectFiles(session.projectId),
    applyEdit: (...operations: FileOperation[]) =>
      actions.applyWorkspaceEdit(
        'Refactor',
        operations.map((operation) => ({
          ...operation,
          path: disk.resolvePath(operation.path),
          ...(operation.type === 'rename' && { newPath: disk.resolvePath(operation.newPath) }),
        })),
      ),
    undoIn: (path: string) => {
      actions.undoEdit(getTab(path).id);
      return waitForReplay();
    },
    redoIn: (path: string) => {
      actions.redoEdit(getTab(path).id);
      return waitForReplay();
    },
  };
}

export async function startWorkspace(files: ProjectFiles) {
  return createWorkspace(await startEditing(files));
}

export async function relaunchWorkspace(session: EditingSession) {
  await session.actions.flushSession();
  return createWorkspace(await relaunchEditor(session));
}
