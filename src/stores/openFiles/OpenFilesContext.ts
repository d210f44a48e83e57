import { readTextFile } from '@/api/files/textFiles';
import type { System } from '@/api/System';
import { getProjectDirectory } from '@/lib/appDirectories';
import { createId } from '@/lib/createId';
import { createOpenFile } from '@/lib/documents/fileState';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { isInsideDirectory } from '@/lib/paths';
import type { SerialQueue } from '@/lib/serialQueue';

import type { FeedbackStore } from '../feedback/feedbackStore';
import { getProject, type ProjectsStore } from '../projects/ProjectsState';
import type { SettingsStore } from '../settings/settingsStore';
import type { FileTable } from './FileTable';
import type { PathOperationEvent } from './OpenFilesStore';

export interface OpenFilesDependencies {
  system: System;
  feedback: FeedbackStore;
  settings: SettingsStore;
  projects: ProjectsStore;
}

/** The dependencies that the modules of the open files store share. */
export interface OpenFilesContext extends OpenFilesDependencies {
  table: FileTable;
  /**
   * Orders every read, write and move of the user's files, so that a save never writes to the old
   * path of a renamed file. A task must not wait for another task. Typing continues meanwhile, so a
   * task reads a file from `table` again after each `await`.
   */
  enqueueDiskTask: SerialQueue;
  reportPathOperation: (event: PathOperationEvent) => void;
}

export function resolveProjectDirectory(
  { system, projects }: OpenFilesDependencies,
  projectId: string,
): string {
  return getProjectDirectory(system.directories, getProject(projects.getState(), projectId));
}

/** Reads a file into an `OpenFile` that is not yet in the table. */
export async function loadFile(
  dependencies: OpenFilesDependencies,
  projectId: string,
  path: string,
): Promise<OpenFile> {
  const savedText = await readTextFile(dependencies.system.fileSystem, path);
  const isReadOnly = !isInsideDirectory(path, resolveProjectDirectory(dependencies, projectId));
  return createOpenFile({ id: createId(), projectId, path, isReadOnly }, savedText);
}
