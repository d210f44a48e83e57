import type { ChangeSpec } from '@codemirror/state';
import { delay } from 'es-toolkit';

import { requestImportEdits } from '@/api/lsp/requests/completion';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { getPositionAtOffset } from '@/lib/documents/positions';
import { UserError } from '@/lib/errors';
import {
  type Completion,
  convertEditsToChanges,
  insertCompletion,
} from '@/lib/language/completion';
import { hasSameTextAndSelection } from '@/lib/language/sourceFile';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import type { SettingsStore } from '../settings/settingsStore';
import { getRunningClient, type LanguageServerStore } from './LanguageServerState';

/** The `userEvent` of an import edit that arrives after further typing. */
export const LATE_IMPORT_USER_EVENT = 'import';

/** Each keystroke cancels the request for an import, so the next one waits for typing to pause. */
const RETRY_DELAY_MS = 150;

interface ApplyCompletionDependencies {
  settings: SettingsStore;
  openFiles: OpenFilesStore;
  languageServer: LanguageServerStore;
}

function getNameAt({ editorState }: OpenFile, offset: number): string {
  const word = editorState.wordAt(offset);
  return word === null ? '' : editorState.sliceDoc(word.from, word.to);
}

/**
 * Follows the name at `nameOffset` through edits, until the server has given its import for the
 * current text. Ends without a call of `onChanges` once the name is edited or the file is closed.
 */
async function resolveImport(
  { openFiles, languageServer }: ApplyCompletionDependencies,
  request: { file: OpenFile; nameOffset: number; importPath: string },
  onChanges: (changes: ChangeSpec) => void,
): Promise<void> {
  let { nameOffset } = request;
  const name = getNameAt(request.file, nameOffset);
  const getFile = (): OpenFile | undefined => openFiles.getState().files[request.file.id];
  const unsubscribe = openFiles.getState().onFileEvent((event) => {
    if (event.type !== 'changed' || event.file.id !== request.file.id) return;
    nameOffset = event.transaction.changes.mapPos(nameOffset, 1);
  });

  try {
    for (let file = getFile(); file && getNameAt(file, nameOffset) === name; file = getFile()) {
      const client = getRunningClient(languageServer.getState());
      const changeCount = client.documents.getChangeCount();
      const nameEnd = getPositionAtOffset(file.content, nameOffset + name.length);
      const location = { path: file.path, ...nameEnd };
      const edits = await requestImportEdits(client, location, name, request.importPath);
      if (
        client.documents.getChangeCount() === changeCount &&
        getFile()?.content === file.content
      ) {
        if (edits === null) throw new UserError('Long press the name and choose Code Actions.');
        if (edits.length > 0) onChanges(convertEditsToChanges(file.content, edits));
        return;
      }
      await delay(RETRY_DELAY_MS);
    }
  } finally {
    unsubscribe();
  }
}

/** Inserts `completion` synchronously, and resolves when its import has been added too. */
export async function applyCompletion(
  dependencies: ApplyCompletionDependencies,
  fileId: string,
  completion: Completion,
): Promise<void> {
  const { settings, openFiles } = dependencies;
  const { dispatchTransaction, undoEdit } = openFiles.getState();
  const getFile = (): OpenFile | undefined => openFiles.getState().files[fileId];
  const oldFile = getFile();
  if (oldFile === undefined) return;
  const insertion = insertCompletion(oldFile.editorState, completion, settings.getState().tabWidth);
  dispatchTransaction(fileId, insertion.spec);

  const file = getFile();
  const { importPath } = completion;
  if (file === undefined || importPath === undefined) return;
  const request = { file, nameOffset: insertion.startOffset, importPath };
  await resolveImport(dependencies, request, (changes) => {
    const isLastStep =
      hasSameTextAndSelection(file, getFile()) && !file.content.eq(oldFile.content);
    if (!isLastStep) {
      dispatchTransaction(fileId, {
        changes,
        scrollIntoView: true,
        userEvent: LATE_IMPORT_USER_EVENT,
      });
      return;
    }
    // The insertion is repeated together with its import, which makes them one undo step.
    undoEdit(fileId);
    const transaction = getFile()?.editorState.update(insertion.spec, {
      changes,
      sequential: true,
    });
    if (transaction !== undefined) dispatchTransaction(fileId, transaction);
  });
}
