import { createContext, use, useCallback } from 'react';

import { getProjectDirectory } from '@/lib/appDirectories';
import type { SourceLocation } from '@/lib/output/outputEvent';
import { resolvePath } from '@/lib/paths';
import { selectActiveProject } from '@/stores/projects/ProjectsState';

import { showTab } from './navigation';
import { useApp } from './useApp';

type LocationOpener = (location: SourceLocation) => Promise<void>;

/** Surrounds output whose paths are not those of the open project. */
export const LocationOpenerContext = createContext<LocationOpener | null>(null);

/** Returns a function that shows a location from a tool's output in the Editor. */
export function useOpenLocation(): LocationOpener {
  const { stores, system } = useApp();
  const openInProject = useCallback<LocationOpener>(
    async ({ path, line, column }) => {
      const project = selectActiveProject(stores.projects.getState());
      if (project === undefined) return;
      const absolutePath = resolvePath(getProjectDirectory(system.directories, project), path);
      const { openLocation } = stores.openFiles.getState();
      if ((await openLocation({ path: absolutePath, line, column })) !== null) showTab('/editor');
    },
    [stores, system],
  );
  return use(LocationOpenerContext) ?? openInProject;
}
