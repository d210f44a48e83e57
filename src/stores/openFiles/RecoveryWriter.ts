import { ChangeSet, type Text, type Transaction } from '@codemirror/state';

import type { SessionStorage } from '@/api/files/SessionStorage';
import type { OpenFile } from '@/lib/documents/OpenFile';
import {
  type RecoveryState,
  serializeJournalEntry,
  serializeSnapshot,
} from '@/lib/documents/recoveryFormat';
import { isSameTextFormat, mapTextFormat } from '@/lib/documents/textFormat';
import { getRelativePath } from '@/lib/paths';

import { findProject, getProject } from '../projects/ProjectsState';
import { type OpenFilesContext, resolveProjectDirectory } from './OpenFilesContext';

/**
 * In UTF-16 code units. A new snapshot replaces a longer journal, which bounds the replay at the
 * next start to about 1,500 entries, or 12 minutes of typing without a pause.
 */
const MAX_JOURNAL_LENGTH = 256 * 1024;

/** The end of a recovery file that this process has written, and can therefore append to. */
interface Journal {
  length: number;
  /** The changes from the recovery file's text to `content`. */
  pendingChanges: ChangeSet;
  content: Text;
}

/** Keeps each edited file's recovery copy: one snapshot of its text, then a journal of changes. */
export interface RecoveryWriter {
  /** Registers a file whose text has just been read from its recovery copy. */
  addRecoveredFile: (file: OpenFile) => void;
  hasCurrentCopy: (file: OpenFile) => boolean;
  /** Starts one task for each copy. Wait for all of them before the next call. */
  updateCopies: () => Promise<void>[];
  dispose: () => void;
}

function hasSameRecoveryCopy(file: OpenFile, copiedFile: OpenFile | undefined): boolean {
  if (!file.isDirty) return !copiedFile?.isDirty;
  return (
    copiedFile?.isDirty === true &&
    file.content === copiedFile.content &&
    file.path === copiedFile.path &&
    file.savedChecksum === copiedFile.savedChecksum
  );
}

export function createRecoveryWriter(
  context: OpenFilesContext,
  storage: SessionStorage,
): RecoveryWriter {
  const { projects, table } = context;
  /** Each file that has a recovery copy, by id, as it was when the copy was last written. */
  const copiedFiles = new Map<string, OpenFile>();
  /** By file id. A file without a journal gets a snapshot. */
  const journals = new Map<string, Journal>();

  function recordTransaction(fileId: string, { startState, changes, newDoc }: Transaction): void {
    const journal = journals.get(fileId);
    if (journal?.content !== startState.doc) return;
    journal.pendingChanges = journal.pendingChanges.compose(changes);
    journal.content = newDoc;
  }

  function getRecoveryState({ projectId, path, savedChecksum, isDirty }: OpenFile): RecoveryState {
    return {
      projectName: getProject(projects.getState(), projectId).name,
      path: getRelativePath(resolveProjectDirectory(context, projectId), path),
      savedChecksum,
      isDirty,
      writtenAt: new Date().toISOString(),
    };
  }

  /** Returns null when no entry can bring the copy up to date. */
  function createJournalEntry(file: OpenFile): { text: string; journalLength: number } | null {
    const journal = journals.get(file.id);
    const copiedFile = copiedFiles.get(file.id);
    if (journal?.content !== file.content || copiedFile === undefined) return null;
    // An undo or a reload can set line endings that do not follow from the changes.
    const replayedFormat = mapTextFormat(copiedFile.textFormat, journal.pendingChanges);
    if (!isSameTextFormat(replayedFormat, file.textFormat)) return null;
    const text = serializeJournalEntry(getRecoveryState(file), journal.pendingChanges);
    const journalLength = journal.length + text.length;
    return journalLength <= MAX_JOURNAL_LENGTH ? { text, journalLength } : null;
  }

  async function deleteCopy({ id, projectId }: OpenFile): Promise<void> {
    journals.delete(id);
    // The copies of a removed project are left to `recoverOrphanedText`.
    if (findProject(projects.getState(), projectId))
      await storage.deleteRecoveryCopy(projectId, id);
    copiedFiles.delete(id);
  }

  async function updateCopy(file: OpenFile): Promise<void> {
    const { id, projectId, content } = file;
    if (hasSameRecoveryCopy(file, copiedFiles.get(id))) return;
    const entry = createJournalEntry(file);
    if (entry === null && !file.isDirty) return deleteCopy(file);

    // Typing continues during the write, and belongs to the next entry.
    const pendingChanges = ChangeSet.empty(content.length);
    journals.set(id, { length: entry?.journalLength ?? 0, pendingChanges, content });
    try {
      await (entry === null
        ? storage.writeRecoverySnapshot(
            projectId,
            id,
            serializeSnapshot(getRecoveryState(file), file),
          )
        : storage.appendRecoveryEntry(projectId, id, entry.text));
      copiedFiles.set(id, file);
    } catch (error) {
      // The recovery file may end in part of an entry now, so nothing more can be appended.
      journals.delete(id);
      if (file.isDirty) throw error;
      await deleteCopy(file);
    }
  }

  return {
    addRecoveredFile: (file) => copiedFiles.set(file.id, file),
    hasCurrentCopy: (file) => hasSameRecoveryCopy(file, copiedFiles.get(file.id)),
    updateCopies() {
      const { files } = table.getState();
      const closedFiles = [...copiedFiles.values()].filter(({ id }) => !(id in files));
      return [...Object.values(files).map(updateCopy), ...closedFiles.map(deleteCopy)];
    },
    dispose: table.onFileEvent((event) => {
      if (event.type === 'changed') recordTransaction(event.file.id, event.transaction);
    }),
  };
}
