import type { Project } from '@/lib/model/project';
import { selectActiveProject } from '@/stores/projects/ProjectsState';

import { useAppStore } from './useApp';

export function useActiveProject(): Project | undefined {
  return useAppStore('projects', selectActiveProject);
}
