import { hasPath } from '@/api/files/hasPath';
import type { System } from '@/api/System';
import { createProjectZip, planProjectZip } from '@/api/transfer/createProjectZip';
import { scanArchive } from '@/api/transfer/scanArchive';
import { getProjectDirectory } from '@/lib/appDirectories';
import { CONFIRMED_IMPORT_LIMITS, createMissingManifestError } from '@/lib/archive/importRules';
import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import { describeError } from '@/lib/errors';
import { formatCount } from '@/lib/formatCount';
import { formatPathList } from '@/lib/formatPathList';
import type { TaskContext } from '@/lib/model/cancellableTask';
import type { Project } from '@/lib/model/project';
import { getRelativePath } from '@/lib/paths';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import type { ProjectsStore } from '../projects/ProjectsState';
import type { CancellableTaskStore } from './cancellableTaskStore';

export interface ExportContext extends TaskContext {
  /** Whether the item is one of several, so that a question about it offers Skip. */
  canSkip: boolean;
}

export class UnconfirmedExportError extends Error {}

interface ExportSource {
  path: string;
  /** True for a copy of a project that Import accepts. */
  isBackup: boolean;
}

export interface ExportItem {
  name: string;
  /** The project of which the item is a whole copy. */
  projectId?: string;
  /** Resolves to what to copy. It may write a file at `temporaryPath`. */
  prepareSource: (temporaryPath: string, context: ExportContext) => Promise<ExportSource>;
}

export interface ExportDependencies {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  cancellableTask: CancellableTaskStore;
}

/** The export formats of a project. An item asks for confirmation when its copy is incomplete. */
interface ExportItemFactory {
  createZipItem: (project: Project) => ExportItem;
  createDirectoryItem: (project: Project) => ExportItem;
}

export function createExportItemFactory({
  system,
  feedback,
  openFiles,
  cancellableTask,
}: ExportDependencies): ExportItemFactory {
  const { cancelTask } = cancellableTask.getState();
  const { requestChoice } = feedback.getState();

  async function prepareDirectory(project: Project): Promise<string> {
    await openFiles.getState().saveProjectFiles(project.id);
    return getProjectDirectory(system.directories, project);
  }

  /** Rejects unless the user confirms. Cancel also ends the task, and Skip does not. */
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

  /** Asks before saving a copy that Import would refuse. */
  function confirmUnimportableCopy(
    { name }: Project,
    importError: unknown,
    context: ExportContext,
  ): Promise<void> {
    return requireConfirmation(context, {
      title: `This copy of “${name}” cannot be imported again`,
      message: `${describeError(importError)}\n\nOther apps can open it, and it replaces no earlier copy. For a backup that Peacrab can import, cancel and fix this first.`,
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
          await scanArchive(system.processRunner, zipPath, CONFIRMED_IMPORT_LIMITS, context);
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

  return { createZipItem, createDirectoryItem };
}
