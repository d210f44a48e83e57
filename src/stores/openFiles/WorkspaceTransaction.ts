import { ChangeSet, type Text } from '@codemirror/state';

import { type FileTransaction, runFileTransaction } from '@/api/files/fileTransaction';
import { hasPath } from '@/api/files/hasPath';
import { type PathOperation, StaleTextError } from '@/lib/documents/FileOperation';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { UserError } from '@/lib/errors';
import {
  getBaseName,
  isInsideDirectory,
  isSameOrInside,
  mapPathThroughMove,
  normalizePath,
} from '@/lib/paths';

import type { FileTable } from './FileTable';
import { loadFile, type OpenFilesContext, resolveProjectDirectory } from './OpenFilesContext';
import { mapJumpHistory } from './trackJumpHistory';

/** The state that one tab gets if the transaction commits. */
interface TabDraft {
  file: OpenFile;
  wasOpen: boolean;
  wasRead: boolean;
  path: string;
  isDeleted: boolean;
  changes: ChangeSet;
}

/** Applies a tab's `changes`, which can be empty, and records them in its history. */
type TabUpdater = (file: OpenFile, changes: ChangeSet) => void;

/** Changes a project's files and tabs together. */
export interface WorkspaceTransaction extends Pick<
  FileTransaction,
  'createdDirectories' | 'deleteEmptyDirectory'
> {
  applyPathOperation: (operation: PathOperation) => Promise<void>;
  /** Resolves to the text of the tab, or else of the file, with the changes made so far. */
  readContent: (path: string) => Promise<Text>;
  changeContent: (path: string, changes: ChangeSet) => Promise<void>;
  /**
   * The last call. It closes, moves and opens tabs, and calls `updateTab` for each tab of the
   * project. It throws first if a tab whose text was read has changed since.
   */
  commitTabs: (updateTab?: TabUpdater) => void;
}

function createDraft(file: OpenFile, wasOpen: boolean): TabDraft {
  const changes = ChangeSet.empty(file.content.length);
  return { file, wasOpen, wasRead: false, path: file.path, isDeleted: false, changes };
}

/** Synchronous, so that no keystroke comes between the check and the last change. */
function commitDrafts(table: FileTable, drafts: TabDraft[], updateTab?: TabUpdater): void {
  const staleDraft = drafts.find(
    ({ file, wasOpen, wasRead }) =>
      wasOpen && wasRead && table.getFile(file.id)?.version !== file.version,
  );
  if (staleDraft !== undefined) throw new StaleTextError(staleDraft.file.path);

  for (const draft of drafts) {
    if (draft.isDeleted) table.removeFile(draft.file.id);
  }
  for (const draft of drafts.filter(({ isDeleted }) => !isDeleted)) {
    if (!draft.wasOpen && !draft.changes.empty) table.putFile(draft.file, 'opened');
    table.moveFile(draft.file.id, draft.path);
    const file = table.getFile(draft.file.id);
    if (file === undefined) continue;
    // The user can have typed in a tab that was not read, so its length can differ.
    updateTab?.(file, draft.wasRead ? draft.changes : ChangeSet.empty(file.content.length));
  }
}

function createWorkspaceTransaction(
  context: OpenFilesContext,
  projectId: string,
  disk: FileTransaction,
): WorkspaceTransaction {
  const { system, table } = context;
  const projectDirectory = resolveProjectDirectory(context, projectId);
  const drafts = table.listProjectFiles(projectId).map((file) => createDraft(file, true));
  const pathOperations: PathOperation[] = [];

  function validatePath(rawPath: string): string {
    const path = normalizePath(rawPath);
    if (!isInsideDirectory(path, projectDirectory)) {
      throw new UserError(`${getBaseName(path)} is outside the project.`);
    }
    return path;
  }

  /** A tab can outlive its file, and two tabs must never share a path. */
  function assertPathHasNoTab(path: string): void {
    const draft = drafts.find((other) => !other.isDeleted && isSameOrInside(other.path, path));
    if (draft !== undefined)
      throw new UserError(`Close the tab of ${getBaseName(draft.path)} first.`);
  }

  async function addDraft(path: string): Promise<TabDraft> {
    if (!(await hasPath(system.fileSystem, path))) throw new StaleTextError(path);
    const draft = createDraft(await loadFile(context, projectId, path), false);
    drafts.push(draft);
    return draft;
  }

  async function readDraft(rawPath: string): Promise<TabDraft> {
    const path = validatePath(rawPath);
    const draft =
      drafts.find((other) => other.path === path && !other.isDeleted) ?? (await addDraft(path));
    draft.wasRead = true;
    return draft;
  }

  async function movePath(path: string, newPath: string): Promise<void> {
    if (isInsideDirectory(newPath, path)) throw new UserError('It cannot be moved into itself.');
    await disk.movePath(path, newPath);
    assertPathHasNoTab(newPath);
    for (const draft of drafts) draft.path = mapPathThroughMove(draft.path, path, newPath);
  }

  return {
    createdDirectories: disk.createdDirectories,
    deleteEmptyDirectory: disk.deleteEmptyDirectory,
    async applyPathOperation(operation) {
      const path = validatePath(operation.path);
      pathOperations.push(operation);
      switch (operation.type) {
        case 'rename':
          return movePath(path, validatePath(operation.newPath));
        case 'createDirectory':
          return disk.createDirectory(path);
        case 'create':
          await disk.createFile(path);
          assertPathHasNoTab(path);
          return;
        case 'delete':
          await disk.deletePath(path);
          for (const draft of drafts) draft.isDeleted ||= isSameOrInside(draft.path, path);
      }
    },
    async readContent(path) {
      const { file, changes } = await readDraft(path);
      return changes.apply(file.content);
    },
    async changeContent(path, changes) {
      const draft = await readDraft(path);
      draft.changes = draft.changes.compose(changes);
    },
    commitTabs(updateTab) {
      commitDrafts(table, drafts, updateTab);
      const jumpHistory = pathOperations.reduce(mapJumpHistory, table.getState().jumpHistory);
      table.setState({ jumpHistory });
      for (const operation of pathOperations) context.reportPathOperation({ projectId, operation });
    },
  };
}

/**
 * Runs `task`, and changes nothing when it rejects. The file system changes first, since that can
 * fail and be reverted, and the tabs last. Call it in a disk task.
 */
export function runWorkspaceTransaction(
  context: OpenFilesContext,
  projectId: string,
  task: (transaction: WorkspaceTransaction) => Promise<void>,
): Promise<void> {
  return runFileTransaction(context.system, (disk) =>
    task(createWorkspaceTransaction(context, projectId, disk)),
  );
}
