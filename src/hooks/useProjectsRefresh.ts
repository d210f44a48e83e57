import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useApp } from './useApp';

/** Lists the workspace again whenever the screen gains or loses the focus. */
export function useProjectsRefresh(): void {
  const { stores } = useApp();
  useFocusEffect(
    useCallback(() => {
      function refreshProjects(): void {
        const { reportError } = stores.feedback.getState();
        stores.projects
          .getState()
          .refreshProjects()
          .catch((error: unknown) => reportError('Cannot list projects', error));
      }
      refreshProjects();
      return refreshProjects;
    }, [stores]),
  );
}
