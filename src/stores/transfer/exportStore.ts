import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSharedFilePath } from '@/api/documents/createSharedFilePath';
import { type SaveDestination, saveToStorage } from '@/api/documents/saveToStorage';
import { hasPath } from '@/api/files/hasPath';
import type { System } from '@/api/System';
import { createProjectZip, planProjectZip } from '@/api/transfer/createProjectZip';
import { scanArchive } from '@/api/transfer/scanArchive';
import { runInStagingDirectory } from '@/api/workspace/staging';
import { getProjectDirectory } from '@/lib/appDirectories';
import { createMissingManifestError, MAX_IMPORT_BYTES } from '@/lib/archive/importRules';
import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import { describeError, hasErrorCode } from '@/lib/errors';
import { formatCount } from '@/lib/formatCount';
import { formatPathList } from '@/lib/formatPathList';
import type { Project } from '@/lib/model/project';
import type { TaskContext } from '@/lib/model/cancellableTask';
import { getRelativePath } from '@/lib/paths';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import type { ProjectsStore } from '../projects/ProjectsState';
import { chooseDestination } from './chooseDestination';
import { type SaveResult, summarizeSave } from './summarizeSave';
import type { CancellableTaskStore } from './cancellableTaskStore';

/** Each action reports its own result to the user, and resolves to whether it succeeded. */
interface ExportState {
  /** Asks for the format, then for a directory. */
  saveProject: (project: Project) => Promise<boolean>;
  saveProjectsAsZips: (projects: readonly Project[]) => Promise<boolean>;
  saveFile: (sourcePath: string, fileName: string) => Promise<boolean>;
  shareProject: (project: Project) => Promise<boolean>;
}

export type ExportStore = StoreApi<ExportState>;

interface ExportContext extends TaskContext {
  /** Whether the item is one of several, so that a question about it offers Skip. */
  canSkip: boolean;
}

class UnconfirmedExportError extends Error {}

interface ExportSource {
  path: string;
  /** True for a copy of a project that Import accepts. */
  isBackup: boolean;
}

interface ExportItem {
  name: string;
  /** The project of which the item is a whole copy. */
  projectId?: string;
  /** Resolves to what to copy. It may write a file at `temporaryPath`. */
  prepareSource: (temporaryPath: string, context: ExportContext) => Promise<ExportSource>;
}

function describeSaveError(error: unknown): string {
  return hasErrorCode(error, 'EINVAL')
    ? 'It has a link or a file name that this storage cannot hold in a folder. Save it as a zip.'
    : describeError(error);
}

export function createExportStore({
  system,
  feedback,
  projects,
  openFiles,
  cancellableTask,
}: {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  cancellableTask: CancellableTaskStore;
}): ExportStore {
  const { cancelTask, runCancellableTask } = cancellableTask.getState();
  const { requestChoice, reportError, showToast } = feedback.getState();

  async function prepareDirectory(project: Project): Promise<string> {
    await openFiles.getState().saveProjectFiles(project.id);
    return getProjectDirectory(system.directories, project);
  }

  /** Rejects unless the user confirms. Cancel also ends the transfer, and Skip does not. */
  async function requireConfirmation(
    { canSkip }: ExportContext,
    { confirmLabel, ...dialogText }: { title: string; message: string; confirmLabel: string },
  ): Promise<void> {
    const choices = [{ value: 'confirm', label: confirmLabel }];
    if (canSkip) choices.push({ value: 'skip', label: 'Skip this project' });
    const choice = await requestChoice({ ...dialogText, choices });
    if (choice === 'confirm') return;
    if (choice === null) cancelTask();
    throw new UnconfirmedExportError(`Export was not confirmed: title=${dialogText.title}`);
  }

  /** Asks before saving a copy that Import would refuse, since it could replace a valid backup. */
  function confirmUnimportableCopy(
    { name }: Project,
    importError: unknown,
    context: ExportContext,
  ): Promise<void> {
    return requireConfirmation(context, {
      title: `This copy of “${name}” cannot be imported again`,
      message: `${describeError(importError)}\n\nOther apps can open it. For a backup that Peacrab can import, cancel and fix this first.`,
      confirmLabel: 'Continue anyway',
    });
  }

  function confirmOmittedSymlinks(
    { name }: Project,
    paths: readonly string[],
    context: ExportContext,
  ): Promise<void> {
    return requireConfirmation(context, {
      title: `Leave ${formatCount(paths.length, 'link')} out of ${name}.zip?`,
      message: `Peacrab cannot import links that may lead outside the project. The zip will have everything except:\n\n${formatPathList(paths)}`,
      confirmLabel: 'Leave out',
    });
  }

  function createZipItem(project: Project): ExportItem {
    return {
      name: `${project.name}.zip`,
      projectId: project.id,
      async prepareSource(zipPath, context) {
        const directory = await prepareDirectory(project);
        const plan = await planProjectZip(system, directory);
        const symlinkPaths = plan.escapingSymlinkPaths.map((path) =>
          getRelativePath(directory, path),
        );
        if (symlinkPaths.length > 0)
          await confirmOmittedSymlinks(project, symlinkPaths.sort(), context);
        await createProjectZip(system.processRunner, plan, zipPath, context);
        try {
          await scanArchive(system.processRunner, zipPath, MAX_IMPORT_BYTES, context);
        } catch (error) {
          if (context.abortSignal.aborted) throw error;
          await confirmUnimportableCopy(project, error, context);
          return { path: zipPath, isBackup: false };
        }
        return { path: zipPath, isBackup: true };
      },
    };
  }

  function createDirectoryItem(project: Project): ExportItem {
    return {
      name: project.name,
      projectId: project.id,
      async prepareSource(_temporaryPath, context) {
        const directory = await prepareDirectory(project);
        if (!(await hasPath(system.fileSystem, `${directory}/${CARGO_MANIFEST_NAME}`))) {
          await confirmUnimportableCopy(project, createMissingManifestError(), context);
          return { path: directory, isBackup: false };
        }
        return { path: directory, isBackup: true };
      },
    };
  }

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
      const savedName = await saveToStorage(system, { path, name }, destination, context);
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
