import { basename } from 'pathe';
import { z } from 'zod';

import { getProjectDataDirectory } from '@/lib/appDirectories';
import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';

import { createRecordCollection, type RecordCollection } from '../records/RecordCollection';
import type { System } from '../System';

const RECOVERY_FORMAT_VERSION = 1;
const RECOVERY_FILE_EXTENSION = '.json';

/** Paths are relative to the project's directory, so they survive its rename. */
const tabsRecordSchema = z.object({
  tabs: z.array(z.object({ path: z.string(), cursorLine: z.int(), cursorCol: z.int() })),
  activePath: z.string().nullable(),
});

/** It names its own project and file, so that it can be restored without any record. */
const recoveryCopySchema = z.object({
  projectName: z.string(),
  path: z.string(),
  /** The unsaved text, with the file's own line endings and BOM. */
  text: z.string(),
  /** `OpenFile.savedChecksum`: identifies the version of the file that `text` is an edit of. */
  savedChecksum: z.int(),
  writtenAt: z.iso.datetime(),
});

const recoveryFileSchema = z.object({
  formatVersion: z.literal(RECOVERY_FORMAT_VERSION),
  data: recoveryCopySchema,
});

export type TabsRecord = z.infer<typeof tabsRecordSchema>;
export type RecoveryCopy = z.infer<typeof recoveryCopySchema>;

/** What the editor needs to continue after the death of the app. */
export interface SessionStorage {
  /** One record per project id. */
  tabsRecords: RecordCollection<TabsRecord>;
  /** Resolves to the ids of the files that have a recovery copy. */
  listRecoveryCopies: (projectId: string) => Promise<string[]>;
  readRecoveryCopy: (projectId: string, fileId: string) => Promise<RecoveryCopy>;
  writeRecoveryCopy: (projectId: string, fileId: string, copy: RecoveryCopy) => Promise<void>;
  deleteRecoveryCopy: (projectId: string, fileId: string) => Promise<void>;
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

  return {
    tabsRecords: createRecordCollection(keyValue, 'editorTabs', tabsRecordSchema),
    async listRecoveryCopies(projectId) {
      const directory = getRecoveryDirectory(projectId);
      if ((await fileSystem.getFileInfo(directory)) === null) return [];
      // The filter skips the temporary file of an interrupted write.
      return (await fileSystem.listDirectory(directory))
        .filter(({ name }) => name.endsWith(RECOVERY_FILE_EXTENSION))
        .map(({ name }) => basename(name, RECOVERY_FILE_EXTENSION));
    },
    async readRecoveryCopy(projectId, fileId) {
      const json = decodeUtf8(await fileSystem.readFile(getCopyPath(projectId, fileId)));
      return recoveryFileSchema.parse(JSON.parse(json)).data;
    },
    async writeRecoveryCopy(projectId, fileId, copy) {
      const json = JSON.stringify({ formatVersion: RECOVERY_FORMAT_VERSION, data: copy });
      await fileSystem.createDirectory(getRecoveryDirectory(projectId));
      await fileSystem.writeFileAtomically(getCopyPath(projectId, fileId), encodeUtf8(json));
    },
    deleteRecoveryCopy: (projectId, fileId) =>
      fileSystem.deletePath(getCopyPath(projectId, fileId)),
  };
}
