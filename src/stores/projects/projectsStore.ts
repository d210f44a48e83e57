import { differenceBy, orderBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { initializeRepository } from '@/api/git/initializeRepository';
import type { System } from '@/api/System';
import { createCargoPackage } from '@/api/workspace/createCargoPackage';
import { detectProjectKind } from '@/api/workspace/detectProjectKind';
import { runInStagingDirectory } from '@/api/workspace/staging';
import { createWorkspace } from '@/api/workspace/Workspace';
import { getProjectDirectory } from '@/lib/appDirectories';
import { createEmitter } from '@/lib/emitter';
import type { Project } from '@/lib/model/project';
import { createSerialQueue } from '@/lib/serialQueue';

import type { FeedbackStore } from '../feedback/feedbackStore';
import {
  findProject,
  getProject,
  type ProjectReleaser,
  type ProjectsState,
  type ProjectsStore,
} from './ProjectsState';

const TRUST_MESSAGE =
  'Building a project, code intelligence and Git can all run code that came with it. ' +
  'That code can read and change your other projects. Continue only if you trust its authors.';

function sortProjects(projects: readonly Project[]): Project[] {
  return orderBy(projects, ['lastOpenedAt'], ['desc']);
}

/** Without an opened project it returns the oldest, so that a newer one does not replace it later. */
function findLastOpenedProject(sortedProjects: readonly Project[]): Project | undefined {
  return sortedProjects.find(({ isUnopened }) => !isUnopened) ?? sortedProjects.at(-1);
}

/** A build cannot outlive the app process that started it. */
function resetInterruptedBuild(project: Project): Project {
  return project.lastBuildStatus === 'building'
    ? { ...project, lastBuildStatus: 'failed' }
    : project;
}

export async function createProjectsStore({
  system,
  feedback,
  releaseProject,
}: {
  system: System;
  feedback: FeedbackStore;
  releaseProject: ProjectReleaser;
}): Promise<ProjectsStore> {
  const workspace = createWorkspace(system);
  const enqueueOperation = createSerialQueue();
  const projectRemoved = createEmitter<Project>();
  const initialProjects = sortProjects((await workspace.listProjects()).map(resetInterruptedBuild));

  return createStore<ProjectsState>()((set, get) => {
    function setProjectFields(projectId: string, fields: Partial<Project>): void {
      const projects = get().projects.map((project) =>
        project.id === projectId ? { ...project, ...fields } : project,
      );
      set({ projects: sortProjects(projects) });
    }

    function removeProject(removedProject: Project): void {
      set(({ projects, activeProjectId }) => ({
        projects: projects.filter((project) => project.id !== removedProject.id),
        activeProjectId: activeProjectId === removedProject.id ? null : activeProjectId,
      }));
      projectRemoved.emitEvent(removedProject);
    }

    async function synchronizeProjects(): Promise<void> {
      const listedProjects = await workspace.listProjects();
      differenceBy(get().projects, listedProjects, ({ id }) => id).forEach(removeProject);
      for (const { id, name, rootPath, isTrusted } of listedProjects) {
        const oldName = findProject(get(), id)?.name ?? name;
        if (name !== oldName) setProjectFields(id, { name, rootPath, isTrusted });
      }
      const addedProjects = differenceBy(listedProjects, get().projects, ({ id }) => id);
      if (addedProjects.length > 0) {
        set({ projects: sortProjects([...get().projects, ...addedProjects]) });
      }
    }

    async function runWhileClosed(
      projectId: string,
      reason: 'rename' | 'delete',
      operation: () => Promise<void>,
    ): Promise<void> {
      const wasActive = get().activeProjectId === projectId;
      try {
        if (wasActive) set({ activeProjectId: null });
        await releaseProject(getProject(get(), projectId), reason);
        await enqueueOperation(operation);
      } finally {
        const shouldReopen = wasActive && get().activeProjectId === null;
        if (shouldReopen && findProject(get(), projectId)) set({ activeProjectId: projectId });
      }
    }

    return {
      projects: initialProjects,
      activeProjectId: findLastOpenedProject(initialProjects)?.id ?? null,

      async refreshProjects() {
        await enqueueOperation(synchronizeProjects);
        const { activeProjectId } = get();
        if (activeProjectId !== null) await get().refreshProjectKind(activeProjectId);
      },

      async refreshProjectKind(projectId) {
        const project = findProject(get(), projectId);
        if (project === undefined) return;
        const directory = getProjectDirectory(system.directories, project);
        const kind = await detectProjectKind(system.fileSystem, directory);
        if (kind !== null && kind !== project.kind) await get().updateProject(project.id, { kind });
      },

      async createProject({ name, packageKind, applyTemplate, shouldOpen }) {
        const validName = await workspace.validateName(name);
        return runInStagingDirectory(system, async (stagingDirectory) => {
          const directory = `${stagingDirectory}/${validName}`;
          await createCargoPackage(system.processRunner, directory, validName, packageKind);
          await initializeRepository(system, directory);
          await applyTemplate?.(directory);
          const isUnopened = shouldOpen?.() === false;
          return get().addProject({ directory, name: validName, source: 'new', isUnopened });
        });
      },

      addProject: (stagedProject) =>
        enqueueOperation(async () => {
          // Drops any record left by a directory of the same name that the terminal deleted.
          await synchronizeProjects();
          const project = await workspace.addProject(stagedProject);
          const activeProjectId = project.isUnopened ? get().activeProjectId : project.id;
          set({ projects: [project, ...get().projects], activeProjectId });
          return project;
        }),

      openProject(projectId) {
        set({ activeProjectId: projectId });
        const lastOpenedAt = new Date().toISOString();
        void get().updateProject(projectId, { lastOpenedAt, isUnopened: false });
      },

      async updateProject(projectId, changes) {
        setProjectFields(projectId, changes);
        try {
          await enqueueOperation(async () => {
            const project = findProject(get(), projectId);
            if (project !== undefined) await workspace.saveProject(project);
          });
        } catch (error) {
          feedback.getState().reportBackgroundError('Cannot save project details', error);
        }
      },

      async renameProject(projectId, newName) {
        await workspace.validateName(newName);
        await runWhileClosed(projectId, 'rename', async () => {
          // Deletes any stale record that still has `newName`.
          await synchronizeProjects();
          const { name, rootPath } = await workspace.renameProject(
            getProject(get(), projectId),
            newName,
          );
          setProjectFields(projectId, { name, rootPath });
        });
      },

      deleteProject: (projectId) =>
        runWhileClosed(projectId, 'delete', () =>
          workspace.deleteProject(getProject(get(), projectId)).finally(synchronizeProjects),
        ),

      async requestTrust(projectId) {
        const project = getProject(get(), projectId);
        if (project.isTrusted) return true;
        const isTrusted = await feedback.getState().requestConfirmation({
          title: `Trust “${project.name}”?`,
          message: TRUST_MESSAGE,
          confirmLabel: 'Trust project',
        });
        if (isTrusted) await get().updateProject(projectId, { isTrusted });
        return isTrusted;
      },

      onProjectRemoved: projectRemoved.subscribe,
    };
  });
}
