import { getProjectDirectory } from '@/lib/appDirectories';
import { selectActiveProject } from '@/stores/projects/ProjectsState';

import { useApp, useAppStore } from '../useApp';

/** Returns the absolute path of the active project. */
export function useProjectDirectory(): string | undefined {
  const { directories } = useApp().system;
  return useAppStore('projects', (state) => {
    const project = selectActiveProject(state);
    return project && getProjectDirectory(directories, project);
  });
}
