import {
  type AppDirectories,
  getProjectCacheDirectory,
  getProjectDirectory,
} from '@/lib/appDirectories';
import type { BuildConfiguration } from '@/lib/cargo/BuildConfiguration';
import type { Project } from '@/lib/model/project';

import type { System } from '../System';

/** All that the language server and the check know of a project. */
export interface AnalyzedProject {
  projectId: string;
  projectDirectory: string;
  /**
   * Holds their build output, so that neither takes the lock on the user's `target/`. The crate
   * cache serves only a build directory that is named `target` too.
   */
  cacheDirectory: string;
  /** The one that Run uses. */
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
 * A project's first server compiles the same macros and build scripts as its first build. Beside
 * that build it would only slow it down, and afterwards it finds them in the crate cache.
 */
export async function waitForFirstBuild(
  { cargoScheduler, fileSystem }: System,
  project: AnalyzedProject,
  abortSignal: AbortSignal,
): Promise<void> {
  if ((await fileSystem.getFileInfo(getServerOutputDirectory(project))) !== null) return;
  await cargoScheduler.waitForBuilds(project.projectId, abortSignal);
}

export async function prepareCompileTarget(
  system: System,
  { configuration }: AnalyzedProject,
): Promise<void> {
  if (configuration.compileTarget !== null) await system.packaging.prepareAndroidTarget();
}
