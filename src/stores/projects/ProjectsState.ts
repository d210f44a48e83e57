import type { StoreApi } from 'zustand/vanilla';

import type { StagedProject } from '@/api/workspace/Workspace';
import type { Unsubscribe } from '@/lib/emitter';
import { UserError } from '@/lib/errors';
import type { Project } from '@/lib/model/project';

export interface NewProjectRequest {
  name: string;
  packageKind: 'bin' | 'lib';
  /** Writes a template over the output of `cargo new`, before the project joins the workspace. */
  applyTemplate?: (directory: string) => Promise<void>;
  /** Called when the project is ready, since the user may have opened another project by then. */
  shouldOpen?: () => boolean;
}

export type ProjectChanges = Partial<Omit<Project, 'id' | 'name' | 'rootPath'>>;

/** Stops a project's processes and finishes its writes. A rejection cancels the move. */
export type ProjectReleaser = (project: Project, reason: 'rename' | 'delete') => Promise<void>;

export interface ProjectsState {
  /** The most recently opened comes first. */
  projects: readonly Project[];
  /** The project that the Editor, Terminal and Git tabs show. */
  activeProjectId: string | null;
  /** Finds the directories that were added, removed or changed outside the app's own screens. */
  refreshProjects: () => Promise<void>;
  /** Detects the kind again, since a dependency in Cargo.toml can make a project a GUI project. */
  refreshProjectKind: (projectId: string) => Promise<void>;
  /** Runs `cargo new` and opens the project. */
  createProject: (request: NewProjectRequest) => Promise<Project>;
  /** Moves a staged directory into the workspace and opens the project, unless it `isUnopened`. */
  addProject: (stagedProject: StagedProject) => Promise<Project>;
  openProject: (projectId: string) => void;
  /** Applies `changes` at once, and resolves when they are stored. A failure shows a toast. */
  updateProject: (projectId: string, changes: ProjectChanges) => Promise<void>;
  /** `activeProjectId` is null while the project's directory moves. */
  renameProject: (projectId: string, name: string) => Promise<void>;
  deleteProject: (projectId: string) => Promise<void>;
  /** Resolves to true for a trusted project. Any other project shows the confirmation first. */
  requestTrust: (projectId: string) => Promise<boolean>;
  /** Fires when a project has left the workspace, for listeners to delete their own records. */
  onProjectRemoved: (listener: (project: Project) => void) => Unsubscribe;
}

export type ProjectsStore = StoreApi<ProjectsState>;

export function findProject(state: ProjectsState, projectId: string | null): Project | undefined {
  return state.projects.find((project) => project.id === projectId);
}

export function getProject(state: ProjectsState, projectId: string): Project {
  const project = findProject(state, projectId);
  if (project === undefined) throw new UserError('The project no longer exists.');
  return project;
}

export function selectActiveProject(state: ProjectsState): Project | undefined {
  return findProject(state, state.activeProjectId);
}
