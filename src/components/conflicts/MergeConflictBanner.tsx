import type { ReactNode } from 'react';

import { useShowConflict } from '@/hooks/git/useShowConflict';
import { useApp, useAppStore } from '@/hooks/useApp';
import { formatCount } from '@/lib/formatCount';
import { getRelativePath } from '@/lib/paths';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Sits above the code of a file that git lists as unmerged. */
export function MergeConflictBanner({ fileId }: { fileId: string }): ReactNode {
  const { git, openFiles, conflicts } = useApp().stores;
  const showConflict = useShowConflict();
  const conflictCount = useAppStore('conflicts', (state) => state.conflictCountsByFileId[fileId]);
  if (conflictCount === undefined) return null;
  const hasConflicts = conflictCount > 0;

  async function resolveFile(): Promise<void> {
    const { repositoryState } = git.getState();
    const file = openFiles.getState().files[fileId];
    if (repositoryState.kind !== 'ready' || file === undefined) return;
    const path = getRelativePath(repositoryState.repository.directory, file.path);
    const { openConflict, markResolved } = conflicts.getState();
    if (hasConflicts) await showConflict(path);
    else if (await openConflict(path)) await markResolved();
  }

  return (
    <Notice
      variant="banner"
      tone={hasConflicts ? 'warning' : 'success'}
      message={hasConflicts ? formatCount(conflictCount, 'merge conflict') : 'No conflict markers'}
    >
      <Button
        label={hasConflicts ? 'Resolve' : 'Mark as resolved'}
        variant="ghost"
        size="medium"
        className="shrink"
        onPress={() => void resolveFile()}
      />
    </Notice>
  );
}
