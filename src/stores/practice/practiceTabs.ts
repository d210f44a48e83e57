import { Text } from '@codemirror/state';

import { replaceContent } from '@/lib/documents/replaceContent';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectFileByPath, selectProjectFiles } from '../openFiles/selectors';

/** The tab of a program that is no longer the binary would add its errors to Problems. */
export async function showOnlyFile(
  openFiles: OpenFilesStore,
  projectId: string,
  path: string,
): Promise<boolean> {
  const { openFile, closeFile } = openFiles.getState();
  const fileId = await openFile(path);
  if (fileId === null) return false;
  for (const { id, isDirty } of selectProjectFiles(openFiles.getState(), projectId)) {
    if (id !== fileId && !isDirty) await closeFile(id);
  }
  return true;
}

/** Opens the file, and replaces its text in one undo step. */
export async function replaceFileText(
  openFiles: OpenFilesStore,
  path: string,
  text: string,
): Promise<void> {
  await openFiles.getState().openFile(path);
  const file = selectFileByPath(openFiles.getState(), path);
  if (file === undefined) return;
  const transaction = replaceContent(file.editorState, Text.of(text.split('\n')), 'reload');
  openFiles.getState().dispatchTransaction(file.id, transaction);
}
