import type { System } from '@/api/System';

import { createOpenFilesStore } from './openFiles/createOpenFilesStore';
import type { OpenFilesStore } from './openFiles/OpenFilesStore';
import { createFileTreeStore, type FileTreeStore } from './fileTree/fileTreeStore';
import { createFindStore, type FindStore } from './search/findStore';
import { createProjectSearchStore, type ProjectSearchStore } from './search/projectSearchStore';
import { createFeedbackStore, type FeedbackStore } from './feedback/feedbackStore';
import type { ProjectsStore } from './projects/ProjectsState';
import { createProjectsStore } from './projects/projectsStore';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';

export interface AppStores {
  feedback: FeedbackStore;
  settings: SettingsStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  fileTree: FileTreeStore;
  find: FindStore;
  projectSearch: ProjectSearchStore;
}

/** Each store receives the earlier stores that it depends on, so dependencies form no cycle. */
export async function createAppStores(system: System): Promise<AppStores> {
  const feedback = createFeedbackStore();
  const settings = await createSettingsStore({ system, feedback });
  const projects = await createProjectsStore({ system, feedback });
  const openFiles = createOpenFilesStore({ system, feedback, settings, projects });
  const fileTree = createFileTreeStore({ system, feedback, projects, openFiles });
  const find = createFindStore({ feedback, openFiles });
  const projectSearch = createProjectSearchStore({ system, projects, openFiles });
  return { projectSearch, find, fileTree, openFiles, feedback, settings, projects };
}
