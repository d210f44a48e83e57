import { ChangeSet, type Text } from '@codemirror/state';
import { sortBy } from 'es-toolkit';
import { basename } from 'pathe';

import { type FileTransaction, runFileTransaction } from '@/api/files/fileTransaction';
import { applyTransaction } from '@/lib/documents/editHistory';
import type { FileOperation, TextEdit } from '@/lib/documents/FileOperation';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { getOffsetRange } from '@/lib/documents/positions';
import { createDocument } from '@/lib/documents/textFormat';
import { UserError } from '@/lib/errors';
import { isInsideDirectory, isSameOrInside, mapPathThroughMove, normalizePath } from '@/lib/paths';

import type { FileTable } from './FileTable';
import { loadFile, type OpenFilesContext, resolveProjectDirectory } from './OpenFilesContext';

/** What becomes of one tab if every operation succeeds. */
interface TabDraft {
  file: OpenFile;
  wasOpen: boolean;
  path: string;
  isDeleted: boolean;
  changes: ChangeSet;
}

function createDraft(file: OpenFile, wasOpen: boolean): TabDraft {
  const changes = ChangeSet.empty(file.content.length);
  return { file, wasOpen, path: file.path, isDeleted: false, changes };
}

function createStaleFileError(path: string): UserError {
  return new UserError(`${basename(path)} changed in the meantime. Try again.`);
}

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

/** Synchronous, so that no keystroke comes between the check and the last change. */
function commitDrafts(table: FileTable, drafts: readonly TabDraft[]): void {
  const staleDraft = drafts.find(
    ({ file, wasOpen, changes }) =>
      wasOpen && !changes.empty && table.getFile(file.id)?.version !== file.version,
  );
  if (staleDraft !== undefined) throw createStaleFileError(staleDraft.file.path);

  for (const draft of drafts) {
    if (draft.isDeleted) table.removeFile(draft.file.id);
  }
  for (const draft of drafts.filter(({ isDeleted }) => !isDeleted)) {
    if (!draft.wasOpen) table.putFile(draft.file, 'opened');
    table.moveFile(draft.file.id, draft.path);
    const file = table.getFile(draft.file.id);
    if (file === undefined || draft.changes.empty) continue;
    const transaction = file.editorState.update({ changes: draft.changes, userEvent: 'refactor' });
    table.applyUpdate({ file: applyTransaction(file, transaction, Date.now()), transaction });
  }
}

/**
 * Changes the file system first, since that can fail and be reverted, and the tabs last. Edited
 * text stays unsaved in its tab. Call it in a disk task.
 */
export async function applyFileOperations(
  context: OpenFilesContext,
  projectId: string,
  operations: readonly FileOperation[],
): Promise<void> {
  const projectDirectory = resolveProjectDirectory(context, projectId);
  const drafts = context.table.listProjectFiles(projectId).map((file) => createDraft(file, true));

  function validatePath(rawPath: string): string {
    const path = normalizePath(rawPath);
    if (!isInsideDirectory(path, projectDirectory)) {
      throw new UserError(`${basename(path)} is outside the project.`);
    }
    return path;
  }

  function findDraft(path: string): TabDraft | undefined {
    return drafts.find((draft) => draft.path === path && !draft.isDeleted);
  }

  /** A tab can outlive its file, and two tabs must never share a path. */
  function assertPathHasNoTab(path: string): void {
    const draft = drafts.find((other) => !other.isDeleted && isSameOrInside(other.path, path));
    if (draft !== undefined) throw new UserError(`Close the tab of ${basename(draft.path)} first.`);
  }

  async function addDraft(path: string): Promise<TabDraft> {
    const draft = createDraft(await loadFile(context, projectId, path), false);
    drafts.push(draft);
    return draft;
  }

  async function editFile(
    path: string,
    edits: readonly TextEdit[],
    expectedVersion: number | undefined,
  ): Promise<void> {
    const draft = findDraft(path) ?? (await addDraft(path));
    if (expectedVersion !== undefined && expectedVersion !== draft.file.version) {
      throw createStaleFileError(path);
    }
    const content = draft.changes.apply(draft.file.content);
    draft.changes = draft.changes.compose(createChangeSet(content, edits));
  }

  async function movePath(disk: FileTransaction, path: string, newPath: string): Promise<void> {
    if (isInsideDirectory(newPath, path)) throw new UserError('It cannot be moved into itself.');
    await disk.movePath(path, newPath);
    assertPathHasNoTab(newPath);
    for (const draft of drafts) draft.path = mapPathThroughMove(draft.path, path, newPath);
  }

  async function applyOperation(disk: FileTransaction, operation: FileOperation): Promise<void> {
    const path = validatePath(operation.path);
    switch (operation.type) {
      case 'edit':
        return editFile(path, operation.edits, operation.expectedVersion);
      case 'rename':
        return movePath(disk, path, validatePath(operation.newPath));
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
  }

  await runFileTransaction(context.system, async (disk) => {
    for (const operation of operations) await applyOperation(disk, operation);
    commitDrafts(context.table, drafts);
  });
}
