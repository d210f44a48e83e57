import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSharedFilePath } from '@/api/documents/createSharedFilePath';
import { type SaveDestination, saveToStorage } from '@/api/documents/saveToStorage';
import { runInStagingDirectory } from '@/api/workspace/staging';
import { describeError, hasErrorCode } from '@/lib/errors';
import type { TaskContext } from '@/lib/model/cancellableTask';
import type { Project } from '@/lib/model/project';

import { chooseDestination } from './chooseDestination';
import {
  createExportItemFactory,
  type ExportContext,
  type ExportDependencies,
  type ExportItem,
  UnconfirmedExportError,
} from './exportItems';
import { type SaveResult, summarizeSave } from './summarizeSave';

/** Each action reports its own result to the user, and resolves to whether it succeeded. */
interface ExportState {
  /** Asks for the format, then for a directory. */
  saveProject: (project: Project) => Promise<boolean>;
  saveProjectsAsZips: (projects: readonly Project[]) => Promise<boolean>;
  saveFile: (sourcePath: string, fileName: string) => Promise<boolean>;
  shareProject: (project: Project) => Promise<boolean>;
}

export type ExportStore = StoreApi<ExportState>;

function describeSaveError(error: unknown): string {
  return hasErrorCode(error, 'EINVAL')
    ? 'It has a link or a file name that this storage cannot hold in a folder. Save it as a zip.'
    : describeError(error);
}

export function createExportStore(dependencies: ExportDependencies): ExportStore {
  const { system, feedback, projects, openFiles, cancellableTask } = dependencies;
  const { createZipItem, createDirectoryItem } = createExportItemFactory(dependencies);
  const { runCancellableTask } = cancellableTask.getState();
  const { requestChoice, reportError, showToast } = feedback.getState();

  function saveItem(
    { name, projectId, prepareSource }: ExportItem,
    destination: SaveDestination,
    context: ExportContext,
  ): Promise<string> {
    return runInStagingDirectory(system, async (stagingDirectory) => {
      // Saving after `copiedAt` would look like a change that the copy lacks.
      if (projectId !== undefined) await openFiles.getState().saveProjectFiles(projectId);
      const copiedAt = new Date().toISOString();
      const { path, isBackup } = await prepareSource(`${stagingDirectory}/${name}`, context);
      // A copy of a project that cannot be imported must not replace one that can.
      const canReplace = isBackup || projectId === undefined;
      const safeDestination = canReplace ? destination : { ...destination, replacedDocuments: [] };
      const savedName = await saveToStorage(system, { path, name }, safeDestination, context);
      if (projectId !== undefined && isBackup)
        await projects.getState().updateProject(projectId, { copiedAt });
      return savedName;
    });
  }

  /** One project that cannot be saved does not keep the others from being saved. */
  async function saveEachItem(
    items: readonly ExportItem[],
    destination: SaveDestination,
    context: TaskContext,
  ): Promise<boolean> {
    const result: SaveResult = { savedNames: [], skippedNames: [], failureMessages: [] };
    const canSkip = items.length > 1;
    const isCancelled = (): boolean => context.abortSignal.aborted;
    for (const item of items) {
      try {
        if (isCancelled()) result.skippedNames.push(item.name);
        else result.savedNames.push(await saveItem(item, destination, { ...context, canSkip }));
      } catch (error) {
        if (isCancelled() || error instanceof UnconfirmedExportError)
          result.skippedNames.push(item.name);
        else result.failureMessages.push(`Cannot save ${item.name}: ${describeSaveError(error)}`);
      }
    }
    const summary = summarizeSave(result, destination.directory.name);
    if (summary !== null) showToast(summary);
    return result.savedNames.length === items.length;
  }

  async function saveItems(items: readonly ExportItem[]): Promise<boolean> {
    const names = items.map(({ name }) => name);
    try {
      const destination = await chooseDestination(system.documents, feedback, names);
      if (destination === null) return false;
      const isSaved = await runCancellableTask('Saving to storage', (context) =>
        saveEachItem(items, destination, context),
      );
      return isSaved ?? false;
    } catch (error) {
      reportError('Cannot save to storage', error);
      return false;
    }
  }

  return createStore<ExportState>()(() => ({
    async saveProject(project) {
      const format = await requestChoice({
        title: `Save “${project.name}” to storage`,
        message:
          'The copy includes Git history and leaves out build output. Only a zip also keeps links and file permissions.',
        choices: [
          { value: 'zip', label: 'Save as zip' },
          { value: 'directory', label: 'Save as folder' },
        ],
      });
      if (format === null) return false;
      return saveItems([format === 'zip' ? createZipItem(project) : createDirectoryItem(project)]);
    },

    saveProjectsAsZips: (projects) => saveItems(projects.map(createZipItem)),

    saveFile: (sourcePath, name) =>
      saveItems([
        { name, prepareSource: () => Promise.resolve({ path: sourcePath, isBackup: false }) },
      ]),

    async shareProject(project) {
      try {
        const { name, prepareSource } = createZipItem(project);
        const zip = await runCancellableTask(`Preparing ${name}`, async (context) =>
          prepareSource(await createSharedFilePath(system, name), { ...context, canSkip: false }),
        );
        if (zip !== null) await system.documents.shareFile(zip.path, 'application/zip');
        return zip !== null;
      } catch (error) {
        reportError(`Cannot share ${project.name}`, error);
        return false;
      }
    },
  }));
}
