import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { getProjectDirectory } from '@/lib/appDirectories';
import { isSameOrInside } from '@/lib/paths';
import { selectActiveProject } from '@/stores/projects/ProjectsState';

import { useApp } from '../useApp';

/**
 * On the first visit to the Terminal tab after a change of project, shows the latest session that
 * started or now is in that project, or starts one. Returns true while it is starting.
 */
export function useProjectSession(): boolean {
  const { system, stores } = useApp();
  const [isStarting, setIsStarting] = useState(false);
  const visitedProjectIdRef = useRef<string | null>(undefined);

  useFocusEffect(
    useCallback(() => {
      const projects = stores.projects.getState();
      if (visitedProjectIdRef.current === projects.activeProjectId) return;
      visitedProjectIdRef.current = projects.activeProjectId;

      const project = selectActiveProject(projects);
      const { sessions, selectSession, startSession } = stores.terminal.getState();
      const directory = project && getProjectDirectory(system.directories, project);
      const session = sessions.findLast(
        ({ projectId, cwd }) =>
          projectId === project?.id || (directory !== undefined && isSameOrInside(cwd, directory)),
      );
      if (session !== undefined) {
        selectSession(session.id);
      } else {
        setIsStarting(true);
        void startSession(project).then(() => setIsStarting(false));
      }
    }, [system, stores]),
  );

  return isStarting;
}
