import type { OpenFile } from '@/lib/documents/OpenFile';
import { listUnsavedWorkspaceEdits } from '@/lib/documents/workspaceHistory';
import { describeError } from '@/lib/errors';
import { getBaseName } from '@/lib/paths';

import { createAutoSaver } from './AutoSaver';
import { createFileWriter } from './FileWriter';
import type { OpenFilesContext } from './OpenFilesContext';
import type { OpenFilesActions } from './OpenFilesStore';
import type { ProjectTabs } from './ProjectTabs';
import type { UndoHistory } from './UndoHistory';

const CLOSE_CHOICES = [
  { value: 'save', label: 'Save' },
  { value: 'discard', label: 'Discard', isDestructive: true },
] as const;

type SaveActions = Pick<
  OpenFilesActions,
  'saveFile' | 'saveProjectFiles' | 'resolveConflict' | 'closeFile' | 'dispose'
>;

function describeDiscard(file: OpenFile): string {
  const warning = 'If you discard them, they cannot be brought back.';
  const labels = listUnsavedWorkspaceEdits(file).map(({ label }) => `“${label}”`);
  if (labels.length === 0) return warning;
  return `${warning} The other files of ${labels.join(' and ')} change back too.`;
}

export function createSaveActions(
  context: OpenFilesContext,
  projectTabs: ProjectTabs,
  history: UndoHistory,
  formatFile: OpenFilesActions['formatFile'],
): SaveActions {
  const { feedback, settings, table, enqueueDiskTask } = context;
  const writer = createFileWriter(context, projectTabs);
  const autoSaver = createAutoSaver(context, autoSaveFile);

  function autoSaveFile({ id, path }: OpenFile): void {
    writer.writeFile(id).catch((error: unknown) => {
      const { cause } = error as Error;
      feedback.getState().reportBackgroundError(`Cannot save ${getBaseName(path)}`, cause);
    });
  }

  async function reportFailure(task: Promise<void>): Promise<boolean> {
    try {
      await task;
      return true;
    } catch (error) {
      feedback.getState().showToast(describeError(error));
      return false;
    }
  }

  async function saveFile(fileId: string): Promise<boolean> {
    // A file that cannot be formatted is saved as it is.
    if (settings.getState().formatOnSave) await formatFile(fileId);
    return reportFailure(writer.writeFile(fileId));
  }

  async function closeDirtyFile(file: OpenFile): Promise<boolean> {
    const { id, path } = file;
    const choice = await feedback.getState().requestChoice({
      title: `Save changes to ${getBaseName(path)}?`,
      message: describeDiscard(file),
      choices: CLOSE_CHOICES,
    });
    if (choice === null) return false;
    if (choice === 'save') return (await saveFile(id)) && closeFile(id);
    if (!(await history.revertUnsavedWorkspaceEdits(id))) return false;
    table.removeFile(id);
    await projectTabs.flushSession();
    return true;
  }

  async function closeFile(fileId: string): Promise<boolean> {
    // A pending write decides whether the file is dirty.
    await enqueueDiskTask(() => Promise.resolve());
    const file = table.getFile(fileId);
    if (file?.isDirty) return closeDirtyFile(file);
    table.removeFile(fileId);
    return true;
  }

  return {
    saveFile,
    async saveProjectFiles(projectId) {
      await projectTabs.restoreProject(projectId);
      await Promise.all(table.listProjectFiles(projectId).map((file) => writer.writeFile(file.id)));
    },
    resolveConflict: (fileId, keptVersion) =>
      reportFailure(
        keptVersion === 'editor'
          ? writer.keepEditorVersion(fileId)
          : writer.keepDiskVersion(fileId),
      ),
    // Auto-save must not write the text that the user is about to discard.
    closeFile: (fileId) => autoSaver.runWhileSuspended(fileId, () => closeFile(fileId)),
    dispose: autoSaver.dispose,
  };
}
