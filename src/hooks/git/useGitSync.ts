import { debounce } from 'es-toolkit';
import { useEffect } from 'react';

import { useActiveProject } from '../useActiveProject';
import { useApp } from '../useApp';

/** Saving several files, or a rename, causes one `git status`. */
const REFRESH_DELAY_MS = 300;

/**
 * Keeps the git status current. The terminal can change anything, so it is also read whenever
 * `activeTabName` changes.
 */
export function useGitSync(activeTabName: string | undefined): void {
  const { git, openFiles } = useApp().stores;
  const { refreshStatus } = git.getState();
  const project = useActiveProject();

  useEffect(
    () => void refreshStatus(),
    [refreshStatus, activeTabName, project?.id, project?.isTrusted],
  );

  useEffect(() => {
    const scheduleRefresh = debounce(() => void refreshStatus(), REFRESH_DELAY_MS);
    const unsubscribeFromDisk = openFiles.getState().onDiskChange(scheduleRefresh);
    const unsubscribeFromFiles = openFiles.getState().onFileEvent(({ type }) => {
      if (type === 'saved') scheduleRefresh();
    });
    return () => {
      unsubscribeFromDisk();
      unsubscribeFromFiles();
      scheduleRefresh.cancel();
    };
  }, [openFiles, refreshStatus]);
}
