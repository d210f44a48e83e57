import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSharedFilePath } from '@/api/documents/createSharedFilePath';
import { type SaveDestination, saveToStorage } from '@/api/documents/saveToStorage';
import type { System } from '@/api/System';
import { createProjectZip } from '@/api/transfer/createProjectZip';
import { runInStagingDirectory } from '@/api/workspace/staging';
import { getProjectDirectory } from '@/lib/appDirectories';
import { hasErrorCode, UserError } from '@/lib/errors';
import type { Project } from '@/lib/model/project';
import type { TransferContext } from '@/lib/model/transfer';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { chooseDestination } from './chooseDestination';
import type { TransferStore } from './transferStore';

const UNSTORABLE_ENTRY_MESSAGE =
  'It has a link or a file name that this storage cannot hold in a folder. Save it as a zip.';

/** Each action reports its own result to the user, and resolves to whether it succeeded. */
interface ExportState {
  /** Asks for the format, then for a directory. */
  saveProject: (project: Project) => Promise<boolean>;
  saveProjectsAsZips: (projects: readonly Project[]) => Promise<boolean>;
  saveFile: (sourcePath: string, fileName: string) => Promise<boolean>;
  shareProject: (project: Project) => Promise<boolean>;
}

export type ExportStore = StoreApi<ExportState>;

interface ExportItem {
  name: string;
  /** Resolves to the path to copy. It may write a file at `temporaryPath`. */
  prepareSource: (temporaryPath: string, context: TransferContext) => Promise<string>;
}

export function createExportStore({
  system,
  feedback,
  openFiles,
  transfer,
}: {
  system: System;
  feedback: FeedbackStore;
  openFiles: OpenFilesStore;
  transfer: TransferStore;
}): ExportStore {
  const { runTransfer } = transfer.getState();
  const { requestChoice, reportError, showToast } = feedback.getState();

  async function prepareDirectory(project: Project): Promise<string> {
    await openFiles.getState().saveProjectFiles(project.id);
    return getProjectDirectory(system.directories, project);
  }

  function createZipItem(project: Project): ExportItem {
    return {
      name: `${project.name}.zip`,
      async prepareSource(zipPath, context) {
        const directory = await prepareDirectory(project);
        await createProjectZip(system.processRunner, directory, zipPath, context);
        return zipPath;
      },
    };
  }

  function saveItem(
    { name, prepareSource }: ExportItem,
    destination: SaveDestination,
    context: TransferContext,
  ): Promise<string> {
    return runInStagingDirectory(system, async (stagingDirectory) => {
      const path = await prepareSource(`${stagingDirectory}/${name}`, context);
      return saveToStorage(system.documents, { path, name }, destination, context);
    });
  }

  async function saveItems(items: readonly ExportItem[]): Promise<boolean> {
    const names = items.map(({ name }) => name);
    const savedNames: string[] = [];
    try {
      const destination = await chooseDestination(system.documents, feedback, names);
      if (destination === null) return false;
      await runTransfer('Saving to storage', async (context) => {
        for (const item of items) savedNames.push(await saveItem(item, destination, context));
        const summary = items.length > 1 ? `${items.length} projects` : savedNames.join();
        showToast(`Saved ${summary} to ${destination.directory.name}`);
      });
    } catch (error) {
      const cause = hasErrorCode(error, 'EINVAL') ? new UserError(UNSTORABLE_ENTRY_MESSAGE) : error;
      reportError(`Cannot save ${names.slice(savedNames.length).join(', ')}`, cause);
    }
    return savedNames.length === items.length;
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
      const directoryItem = { name: project.name, prepareSource: () => prepareDirectory(project) };
      return saveItems([format === 'zip' ? createZipItem(project) : directoryItem]);
    },

    saveProjectsAsZips: (projects) => saveItems(projects.map(createZipItem)),

    saveFile: (sourcePath, name) =>
      saveItems([{ name, prepareSource: () => Promise.resolve(sourcePath) }]),

    async shareProject(project) {
      try {
        const { name, prepareSource } = createZipItem(project);
        const zipPath = await runTransfer(`Preparing ${name}`, async (context) =>
          prepareSource(await createSharedFilePath(system, name), context),
        );
        if (zipPath !== null) await system.documents.shareFile(zipPath, 'application/zip');
        return zipPath !== null;
      } catch (error) {
        reportError(`Cannot share ${project.name}`, error);
        return false;
      }
    },
  }));
}
