import { noop } from 'es-toolkit';

import { createSessionStorage } from '@/api/files/SessionStorage';
import { getProjectDirectory } from '@/lib/appDirectories';
import { createDisposableStore } from '@/lib/DisposableStore';
import type { Project } from '@/lib/model/project';
import { mapPathThroughMove } from '@/lib/paths';

import { findProject } from '../projects/ProjectsState';
import type { OpenFilesContext } from './OpenFilesContext';
import { readSession } from './readSession';
import { recoverOrphanedText } from './recoverOrphanedText';
import { createSessionWriter, type SessionWriter } from './SessionWriter';

/**
 * Makes the tabs follow their project as it is opened, renamed and deleted. A project's tabs stay
 * in memory while another project is active, so that they keep their undo history.
 */
export interface ProjectTabs {
  /** Reads the project's stored tabs and unsaved text, once. */
  restoreProject: (projectId: string) => Promise<void>;
  /** Restores what the last app process left. Call it once. */
  restoreAtStartup: () => Promise<void>;
  flushSession: () => Promise<void>;
  backUpFile: SessionWriter['backUpFile'];
  dispose: () => void;
}

export function createProjectTabs(
  context: OpenFilesContext,
  checkDiskChanges: () => Promise<void>,
): ProjectTabs {
  const { system, feedback, projects, table, enqueueDiskTask } = context;
  const storage = createSessionStorage(system);
  const sessionWriter = createSessionWriter(context, storage);

  async function restoreTabs(projectId: string): Promise<void> {
    if (sessionWriter.hasProject(projectId)) return;
    const { files, layout, recoveredFiles } = await readSession(context, storage, projectId);
    sessionWriter.addProject(projectId, recoveredFiles);
    table.updateLayout(projectId, () => layout, files);
  }

  async function showTabs(projectId: string): Promise<void> {
    try {
      await restoreTabs(projectId);
    } catch (error) {
      feedback.getState().reportError('Cannot restore tabs', error);
    }
    if (projects.getState().activeProjectId !== projectId) return;
    table.setState({ shownProjectId: projectId, isRestoring: false });
  }

  async function showActiveProject(): Promise<void> {
    const { activeProjectId } = projects.getState();
    table.setState({
      shownProjectId: null,
      isRestoring: activeProjectId !== null,
      jumpHistory: [],
    });
    if (activeProjectId === null) return;
    await enqueueDiskTask(() => showTabs(activeProjectId));
    await checkDiskChanges();
  }

  function enqueueRecovery(): Promise<void> {
    return enqueueDiskTask(() => recoverOrphanedText(context, storage));
  }

  function moveTabs(oldProject: Project, project: Project): void {
    const oldDirectory = getProjectDirectory(system.directories, oldProject);
    const directory = getProjectDirectory(system.directories, project);
    for (const file of table.listProjectFiles(project.id)) {
      table.moveFile(file.id, mapPathThroughMove(file.path, oldDirectory, directory));
    }
  }

  function closeTabs(project: Project): void {
    for (const file of table.listProjectFiles(project.id)) table.removeFile(file.id);
    // A failure is ignored: the leftover record is small, and no project has its id.
    sessionWriter.removeProject(project.id).catch(noop);
    void enqueueRecovery();
  }

  const subscriptions = createDisposableStore(
    projects.subscribe((state, previousState) => {
      for (const project of state.projects) {
        const oldProject = findProject(previousState, project.id);
        if (oldProject && oldProject.rootPath !== project.rootPath) moveTabs(oldProject, project);
      }
      if (state.activeProjectId !== previousState.activeProjectId) void showActiveProject();
    }),
    projects.getState().onProjectRemoved(closeTabs),
  );

  return {
    restoreProject: (projectId) => enqueueDiskTask(() => restoreTabs(projectId)),
    async restoreAtStartup() {
      await Promise.all([showActiveProject(), enqueueRecovery()]);
    },
    flushSession: sessionWriter.flushSession,
    backUpFile: sessionWriter.backUpFile,
    dispose() {
      subscriptions.dispose();
      sessionWriter.dispose();
    },
  };
}
