import type { Text } from '@codemirror/state';

import type { OpenFile } from '@/lib/documents/OpenFile';
import type { OpenFilesStore } from '@/stores/openFiles/OpenFilesStore';

import type { RandomSession } from './RandomSession';

const LOW_SURROGATE_PATTERN = /[\uDC00-\uDFFF]/;

function listShownFiles({ getApp }: RandomSession): OpenFile[] {
  const { files, shownProjectId } = getApp().stores.openFiles.getState();
  return Object.values(files).filter(({ projectId }) => projectId === shownProjectId);
}

function getTextsByPath(session: RandomSession, getContent = (file: OpenFile) => file.content) {
  return new Map(listShownFiles(session).map((file) => [file.path, getContent(file).toString()]));
}

/** Returns, by file id, the text at the start of each open file's undo history. */
export function trackInitialContents(openFiles: OpenFilesStore): ReadonlyMap<string, Text> {
  const initialContents = new Map<string, Text>();

  function addFile({ id, content, savedContent, undoStack }: OpenFile) {
    // A file that opens with undo steps has recovered them, back to its saved text.
    initialContents.set(id, undoStack.length > 0 ? savedContent : content);
  }

  Object.values(openFiles.getState().files).forEach(addFile);
  openFiles.getState().onFileEvent((event) => {
    const isRefactoring = event.type === 'changed' && event.transaction.isUserEvent('refactor');
    // Undo in another tab can revert a refactoring that is older than this file's history.
    if (event.type === 'opened' || (isRefactoring && event.file.undoStack.length === 0)) {
      addFile(event.file);
    }
  });
  return initialContents;
}

export function assertValidViews(session: RandomSession) {
  for (const file of listShownFiles(session)) {
    for (const { editorState } of [file, ...file.otherViews]) {
      const { doc, selection } = editorState;
      const { from, to } = selection.main;
      if (!doc.eq(file.content)) throw new Error(`A view has stale text: path=${file.path}`);
      const splitsCharacter = [from, to].some((offset) =>
        LOW_SURROGATE_PATTERN.test(doc.sliceString(offset, offset + 1)),
      );
      if (from < 0 || from > to || to > doc.length || splitsCharacter) {
        throw new Error(`Invalid selection: path=${file.path}, from=${from}, to=${to}`);
      }
    }
  }
}

export async function relaunchAndCompareText(session: RandomSession) {
  await session.leaveApp();
  const expectedTexts = getTextsByPath(session);

  await session.relaunchApp();

  expect(getTextsByPath(session)).toEqual(expectedTexts);
}

export async function undoAllAndCompareText(session: RandomSession) {
  const { stores, initialContents } = session.getApp();
  const findEditedFile = () => listShownFiles(session).find((file) => file.undoStack.length > 0);

  await session.runStep('undo everything', async () => {
    for (const dialog of stores.feedback.getState().dialogs) dialog.submitChoice(null);
    await jest.advanceTimersByTimeAsync(0);
    for (let file = findEditedFile(); file !== undefined; file = findEditedFile()) {
      stores.openFiles.getState().undoEdit(file.id);
      await jest.advanceTimersByTimeAsync(0);
      // Another file of a refactoring has changed since, so this chooses "Only this file".
      stores.feedback.getState().dialogs[0]?.submitChoice('confirm');
      await jest.advanceTimersByTimeAsync(0);
      if (findEditedFile()?.undoStack === file.undoStack) {
        throw new Error(`Undo had no effect: path=${file.path}`);
      }
    }
  });

  expect(getTextsByPath(session)).toEqual(
    getTextsByPath(session, ({ id }) => initialContents.get(id)!),
  );
}
