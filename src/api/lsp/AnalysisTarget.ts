import {
  type AppDirectories,
  getProjectCacheDirectory,
  getProjectDirectory,
} from '@/lib/appDirectories';
import type { Project } from '@/lib/model/project';

import { getCompileTarget } from '../cargo/compileTarget';
import type { System } from '../System';

/** All that the language server and the buffer check know of a project. */
export interface AnalysisTarget {
  projectId: string;
  projectDirectory: string;
  /** Holds their build output, so that neither takes the lock on the user's `target/`. */
  cacheDirectory: string;
  /** Null for the toolchain's own target. */
  compileTarget: string | null;
}

export function getAnalysisTarget(directories: AppDirectories, project: Project): AnalysisTarget {
  return {
    projectId: project.id,
    projectDirectory: getProjectDirectory(directories, project),
    cacheDirectory: getProjectCacheDirectory(directories, project.id),
    compileTarget: getCompileTarget(project),
  };
}

export async function prepareCompileTarget(system: System, target: AnalysisTarget): Promise<void> {
  if (target.compileTarget !== null) await system.packaging.prepareAndroidTarget();
}

export function getTargetArgs({ compileTarget }: AnalysisTarget): string[] {
  return compileTarget === null ? [] : ['--target', compileTarget];
}
