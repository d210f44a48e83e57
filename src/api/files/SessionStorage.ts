import { getProjectDataDirectory } from '@/lib/appDirectories';
import { parseRecoveryFile, type RecoveryCopy } from '@/lib/documents/recoveryFormat';
import { parseUnsavedSteps, serializeUnsavedSteps } from '@/lib/documents/refactoringsFormat';
import type { UnsavedStep } from '@/lib/documents/unsavedRefactorings';
import { getBaseName } from '@/lib/paths';
import { type TabsRecord, tabsRecordSchema } from '@/lib/tabs/tabsRecord';
import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';

import { createRecordCollection, type RecordCollection } from '../records/RecordCollection';
import type { System } from '../System';
import { listOptionalDirectory } from './listOptionalDirectory';
import { readOptionalText } from './readOptionalText';

const RECOVERY_FILE_EXTENSION = '.json';

/** The state that the editor restores after the app process was killed. */
export interface SessionStorage {
  /** One record per project id. */
  tabsRecords: RecordCollection<TabsRecord>;
  /** Resolves to the ids of the files that have a recovery copy. */
  listRecoveryCopies: (projectId: string) => Promise<string[]>;
  readRecoveryCopy: (projectId: string, fileId: string) => Promise<RecoveryCopy>;
  /** Replaces the copy atomically with the result of `serializeSnapshot`. */
  writeRecoverySnapshot: (projectId: string, fileId: string, snapshot: string) => Promise<void>;
  /** Appends the result of `serializeJournalEntry`. A failure can leave a partial entry. */
  appendRecoveryEntry: (projectId: string, fileId: string, entry: string) => Promise<void>;
  deleteRecoveryCopy: (projectId: string, fileId: string) => Promise<void>;
  readUnsavedSteps: (projectId: string) => Promise<UnsavedStep[]>;
  writeUnsavedSteps: (projectId: string, steps: readonly UnsavedStep[]) => Promise<void>;
}

export function createSessionStorage({
  directories,
  fileSystem,
  keyValue,
}: Pick<System, 'directories' | 'fileSystem' | 'keyValue'>): SessionStorage {
  const getRecoveryDirectory = (projectId: string): string =>
    `${getProjectDataDirectory(directories, projectId)}/recovery`;
  const getCopyPath = (projectId: string, fileId: string): string =>
    `${getRecoveryDirectory(projectId)}/${fileId}${RECOVERY_FILE_EXTENSION}`;
  const getRefactoringsPath = (projectId: string): string =>
    `${getProjectDataDirectory(directories, projectId)}/refactorings.json`;

  return {
    tabsRecords: createRecordCollection(keyValue, 'editorTabs', tabsRecordSchema),
    async listRecoveryCopies(projectId) {
      const directory = getRecoveryDirectory(projectId);
      // The filter skips the temporary file of an interrupted write.
      return (await listOptionalDirectory(fileSystem, directory))
        .filter(({ name }) => name.endsWith(RECOVERY_FILE_EXTENSION))
        .map(({ name }) => getBaseName(name, RECOVERY_FILE_EXTENSION));
    },
    async readRecoveryCopy(projectId, fileId) {
      const bytes = await fileSystem.readFile(getCopyPath(projectId, fileId));
      return parseRecoveryFile(decodeUtf8(bytes));
    },
    async writeRecoverySnapshot(projectId, fileId, snapshot) {
      await fileSystem.createDirectory(getRecoveryDirectory(projectId));
      await fileSystem.writeFileAtomically(getCopyPath(projectId, fileId), encodeUtf8(snapshot));
    },
    async appendRecoveryEntry(projectId, fileId, entry) {
      const path = getCopyPath(projectId, fileId);
      await fileSystem.appendFile(path, encodeUtf8(entry));
      await fileSystem.syncFile(path);
    },
    deleteRecoveryCopy: (projectId, fileId) =>
      fileSystem.deletePath(getCopyPath(projectId, fileId)),
    async readUnsavedSteps(projectId) {
      const fileText = await readOptionalText(fileSystem, getRefactoringsPath(projectId));
      return fileText === null ? [] : parseUnsavedSteps(fileText);
    },
    async writeUnsavedSteps(projectId, steps) {
      const path = getRefactoringsPath(projectId);
      if (steps.length === 0) return fileSystem.deletePath(path);
      await fileSystem.createDirectory(getProjectDataDirectory(directories, projectId));
      await fileSystem.writeFileAtomically(path, encodeUtf8(serializeUnsavedSteps(steps)));
    },
  };
}
