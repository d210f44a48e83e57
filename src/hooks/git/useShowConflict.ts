import { router } from 'expo-router';

import { useAppStore } from '../useApp';

/** Returns a function that opens the conflict screen for a path in the repository. */
export function useShowConflict(): (path: string) => Promise<void> {
  const openConflict = useAppStore('conflicts', (state) => state.openConflict);
  return async (path) => {
    if (await openConflict(path)) router.navigate('/conflict');
  };
}
