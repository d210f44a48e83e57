import { ANDROID_TARGET } from '@/lib/gui/androidTarget';
import type { Project } from '@/lib/model/project';

/** Returns the target triple that `project` is compiled for, or null for the toolchain's own. */
export function getCompileTarget(project: Pick<Project, 'kind'>): string | null {
  return project.kind === 'gui' ? ANDROID_TARGET : null;
}
