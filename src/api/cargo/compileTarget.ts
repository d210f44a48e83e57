import type { Project } from '@/lib/model/project';

export const ANDROID_TARGET = 'aarch64-linux-android';

/** Returns the target triple that `project` is compiled for, or null for the toolchain's own. */
export function getCompileTarget(project: Pick<Project, 'kind'>): string | null {
  return project.kind === 'gui' ? ANDROID_TARGET : null;
}
