import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { selectActiveProject } from '@/stores/projects/ProjectsState';

import { useApp } from '../useApp';

/**
 * On the first visit to the Terminal tab after a change of project, shows that project's latest
 * session or starts one. Returns true while it is starting.
 */
export function useProjectSession(): boolean {
  const { stores } = useApp();
  const [isStarting, setIsStarting] = useState(false);
  const visitedProjectIdRef = useRef<string | null>(undefined);

  useFocusEffect(
    useCallback(() => {
      const projects = stores.projects.getState();
      if (visitedProjectIdRef.current === projects.activeProjectId) return;
      visitedProjectIdRef.current = projects.activeProjectId;

      const project = selectActiveProject(projects);
      const { sessions, selectSession, startSession } = stores.terminal.getState();
      const session = sessions.findLast(({ projectId }) => projectId === project?.id);
      if (session !== undefined) {
        selectSession(session.id);
      } else {
        setIsStarting(true);
        void startSession(project).then(() => setIsStarting(false));
      }
    }, [stores]),
  );

  return isStarting;
}
