import { noop, orderBy, uniq, uniqBy } from 'es-toolkit';

import { hasPath } from '@/api/files/hasPath';
import type { SessionStorage } from '@/api/files/SessionStorage';
import { readTextFile } from '@/api/files/textFiles';
import { createOpenFile, markFileSaved, updateOpenFile } from '@/lib/documents/fileState';
import type { OpenFile } from '@/lib/documents/OpenFile';
import type { RecoveryCopy } from '@/lib/documents/recoveryFormat';
import { restoreUnsavedSteps, type UnsavedStep } from '@/lib/documents/unsavedRefactorings';
import { TEMPLATE_START_PATHS } from '@/lib/gui/templates';
import { getBaseName, normalizePath } from '@/lib/paths';
import type { TabSession } from '@/lib/tabs/reconcileTabs';
import { restoreTabSession, type TabsRecord, tabsRecordSchema } from '@/lib/tabs/tabsRecord';

import { getProject } from '../projects/ProjectsState';
import { loadFile, type OpenFilesContext, resolveProjectDirectory } from './OpenFilesContext';

/** A project that has never been opened shows the first of these that it has. */
const INITIAL_FILE_PATHS = ['src/main.rs', 'src/lib.rs', 'Cargo.toml', 'README.md'];

/** In a GUI project, src/main.rs only starts the app on a computer. */
const GUI_INITIAL_FILE_PATHS = uniq([
  ...Object.values(TEMPLATE_START_PATHS),
  'src/lib.rs',
  ...INITIAL_FILE_PATHS,
]);

const EMPTY_RECORD: TabsRecord = { tabs: [], focusedPaneIndex: 0 };

interface Session extends TabSession {
  /** The files whose text comes from a recovery copy. */
  recoveredFiles: OpenFile[];
}

/** Reads a project's tabs and unsaved text. A part that fails is reported, and left in storage. */
export async function readSession(
  context: OpenFilesContext,
  storage: SessionStorage,
  projectId: string,
): Promise<Session> {
  const { fileSystem } = context.system;
  const { kind } = getProject(context.projects.getState(), projectId);
  const projectDirectory = resolveProjectDirectory(context, projectId);
  const resolvePath = (relativePath: string): string =>
    normalizePath(`${projectDirectory}/${relativePath}`);

  async function reportFailure<Value>(
    summary: string,
    task: Promise<Value>,
  ): Promise<Value | null> {
    try {
      return await task;
    } catch (error) {
      context.feedback.getState().reportError(summary, error);
      return null;
    }
  }

  async function readTabsRecord(): Promise<TabsRecord | null> {
    const storedRecord = await storage.tabsRecords.readRecord(projectId);
    if (storedRecord !== null) return storedRecord;
    for (const path of kind === 'gui' ? GUI_INITIAL_FILE_PATHS : INITIAL_FILE_PATHS) {
      if (!(await hasPath(fileSystem, resolvePath(path)))) continue;
      return tabsRecordSchema.parse({ tabs: [{ path, cursorLine: 0, cursorCol: 0 }] });
    }
    return null;
  }

  async function recoverFile(
    id: string,
    copy: RecoveryCopy,
    unsavedSteps: UnsavedStep[],
  ): Promise<OpenFile> {
    const path = resolvePath(copy.path);
    const identity = { id, projectId, path, isReadOnly: false };
    const file = createOpenFile(identity, { ...copy, checksum: copy.savedChecksum });
    const savedText = await readTextFile(fileSystem, path).catch(() => null);
    if (savedText?.checksum === copy.savedChecksum || savedText?.content.eq(file.content)) {
      return restoreUnsavedSteps(markFileSaved(file, savedText), savedText, unsavedSteps);
    }
    // The disk check that follows a restore distinguishes a deleted file from a changed one.
    return updateOpenFile(file, { conflict: 'changed' });
  }

  async function recoverFiles(): Promise<OpenFile[]> {
    const copies: (RecoveryCopy & { fileId: string })[] = [];
    for (const fileId of await storage.listRecoveryCopies(projectId)) {
      const reading = storage.readRecoveryCopy(projectId, fileId);
      const copy = await reportFailure('Cannot recover unsaved text', reading);
      if (copy?.isDirty) copies.push({ ...copy, fileId });
      // A failed delete is harmless: the next start ignores this already saved copy too.
      else if (copy !== null) await storage.deleteRecoveryCopy(projectId, fileId).catch(noop);
    }
    // A file has two copies when an earlier start could not read the first.
    const newestCopies = uniqBy(orderBy(copies, ['writtenAt'], ['desc']), ({ path }) => path);
    const steps = await reportFailure(
      'Cannot restore undo steps',
      storage.readUnsavedSteps(projectId),
    );
    return Promise.all(newestCopies.map((copy) => recoverFile(copy.fileId, copy, steps ?? [])));
  }

  async function reopenFile(path: string): Promise<OpenFile | null> {
    const fileInfo = await fileSystem.getFileInfo(path);
    return fileInfo === null ? null : loadFile(context, projectId, path);
  }

  const record = (await reportFailure('Cannot restore tabs', readTabsRecord())) ?? EMPTY_RECORD;
  const recoveredFiles = (await reportFailure('Cannot recover unsaved text', recoverFiles())) ?? [];
  const tabPaths = record.tabs.flatMap(({ path }) => (path === null ? [] : resolvePath(path)));

  const files: OpenFile[] = [];
  for (const path of uniq([...tabPaths, ...recoveredFiles.map((file) => file.path)])) {
    const file =
      recoveredFiles.find((recoveredFile) => recoveredFile.path === path) ??
      (await reportFailure(`Cannot open ${getBaseName(path)}`, reopenFile(path)));
    if (file !== null) files.push(file);
  }

  return { ...restoreTabSession(record, files, projectDirectory), recoveredFiles };
}
