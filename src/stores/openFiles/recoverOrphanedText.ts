import { exportRecoveryCopies } from '@/api/files/exportRecoveryCopies';
import { listOptionalDirectory } from '@/api/files/listOptionalDirectory';
import type { SessionStorage } from '@/api/files/SessionStorage';
import { getProjectDataDirectory } from '@/lib/appDirectories';

import { findProject } from '../projects/ProjectsState';
import type { OpenFilesDependencies } from './OpenFilesContext';

/**
 * `mv` or `rm` in the terminal takes a project out of the workspace and leaves its data directory
 * orphaned. This turns the unsaved text in each such directory into a new project, and only then
 * deletes the directory. It never rejects: what fails is reported, and retried by the next call.
 */
export async function recoverOrphanedText(
  { system, feedback, projects }: OpenFilesDependencies,
  storage: SessionStorage,
): Promise<void> {
  const { directories, fileSystem } = system;

  async function listOrphanedProjectIds(): Promise<string[]> {
    return (await listOptionalDirectory(fileSystem, directories.projectData))
      .map((entry) => entry.name)
      .filter((projectId) => findProject(projects.getState(), projectId) === undefined);
  }

  async function recoverProject(projectId: string): Promise<void> {
    const names = await exportRecoveryCopies(system, storage, projectId);
    await fileSystem.deletePath(getProjectDataDirectory(directories, projectId));
    if (names === null) return;
    await projects.getState().refreshProjects();
    const { showToast } = feedback.getState();
    showToast(
      `“${names.projectName}” was moved or deleted. ` +
        `Its unsaved files are now in the project “${names.directoryName}”.`,
    );
  }

  function reportFailure(error: unknown): void {
    feedback.getState().reportError('Cannot recover unsaved text', error);
  }

  try {
    for (const projectId of await listOrphanedProjectIds()) {
      await recoverProject(projectId).catch(reportFailure);
    }
  } catch (error) {
    reportFailure(error);
  }
}
