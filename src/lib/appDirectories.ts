import { createId } from './createId';

/** Absolute paths of everything that the app stores. */
export interface AppDirectories {
  data: string;
  /** One directory per project. */
  workspace: string;
  cargoHome: string;
  /** Compiled registry and Git crates, which the build directories of all projects link to. */
  crateCache: string;
  /** Clones and imports in progress, and directories being deleted. Emptied at start. */
  staging: string;
  /** Holds `<project id>/`: logs, recovery copies and packages. Removed with the project. */
  projectData: string;
  /** Holds `<project id>/`: whatever can be rebuilt. Evicted when storage runs low. */
  projectCache: string;
}

export function getAppDirectories(dataDirectory: string): AppDirectories {
  return {
    data: dataDirectory,
    workspace: `${dataDirectory}/workspace`,
    cargoHome: `${dataDirectory}/cargo`,
    crateCache: `${dataDirectory}/crate-cache`,
    staging: `${dataDirectory}/staging`,
    projectData: `${dataDirectory}/project-data`,
    projectCache: `${dataDirectory}/project-cache`,
  };
}

export function getProjectDirectory(
  directories: AppDirectories,
  project: { rootPath: string },
): string {
  return `${directories.data}/${project.rootPath}`;
}

export function getProjectDataDirectory(directories: AppDirectories, projectId: string): string {
  return `${directories.projectData}/${projectId}`;
}

export function getRunLogDirectory(directories: AppDirectories, projectId: string): string {
  return `${getProjectDataDirectory(directories, projectId)}/logs`;
}

export function getProjectCacheDirectory(directories: AppDirectories, projectId: string): string {
  return `${directories.projectCache}/${projectId}`;
}

export function getStorageReservePath(directories: AppDirectories): string {
  return `${directories.data}/storage-reserve`;
}

/** Returns an unused path in the staging directory, and creates nothing there. */
export function createStagingPath(directories: AppDirectories): string {
  return `${directories.staging}/${createId()}`;
}
