import {
  type AppDirectories,
  getProjectCacheDirectory,
  getProjectDirectory,
} from '@/lib/appDirectories';
import type { BuildConfiguration } from '@/lib/cargo/BuildConfiguration';
import type { Project } from '@/lib/model/project';

import { hasPath } from '../files/hasPath';
import type { System } from '../System';

/** The project settings that the language server and the check use. */
export interface AnalyzedProject {
  projectId: string;
  projectDirectory: string;
  /**
   * Holds the build output of the server and the check, so that neither locks the user's `target/`.
   * The crate cache works only for a build directory that is also named `target`.
   */
  cacheDirectory: string;
  /** The same configuration as Run uses. */
  configuration: BuildConfiguration;
}

export function describeAnalyzedProject(
  directories: AppDirectories,
  project: Project,
  configuration: BuildConfiguration,
): AnalyzedProject {
  return {
    projectId: project.id,
    projectDirectory: getProjectDirectory(directories, project),
    cacheDirectory: getProjectCacheDirectory(directories, project.id),
    configuration,
  };
}

export function getServerOutputDirectory({ cacheDirectory }: AnalyzedProject): string {
  return `${cacheDirectory}/server-output/target`;
}

/**
 * A project's first server compiles the same macros and build scripts as its first build. Running
 * both at once would slow the build, and afterwards the server reuses them from the crate cache.
 */
export async function waitForFirstBuild(
  { cargoScheduler, fileSystem }: System,
  project: AnalyzedProject,
  abortSignal: AbortSignal,
): Promise<void> {
  if (await hasPath(fileSystem, getServerOutputDirectory(project))) return;
  await cargoScheduler.waitForBuilds(project.projectId, abortSignal);
}

export async function prepareCompileTarget(
  system: System,
  { configuration }: AnalyzedProject,
): Promise<void> {
  if (configuration.compileTarget !== null) await system.packaging.prepareAndroidTarget();
}
