import checkboxCircleLine from '@iconify-icons/ri/checkbox-circle-line';
import type { ReactNode } from 'react';

import { showTab } from '@/hooks/navigation';
import { useAppStore } from '@/hooks/useApp';
import { formatCount } from '@/lib/formatCount';
import { selectOperation } from '@/stores/git/GitState';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function ResolvedState({ path }: { path: string }): ReactNode {
  const openConflict = useAppStore('conflicts', (state) => state.openConflict);
  const conflictedFiles = useAppStore('git', selectOperation)?.conflictedFiles ?? [];
  const otherFiles = conflictedFiles.filter(
    ({ ours, theirs }) => ![ours.path, theirs.path].includes(path),
  );
  const [nextFile] = otherFiles;
  return (
    <EmptyState
      icon={checkboxCircleLine}
      tone="success"
      title="Resolved"
      message={
        nextFile
          ? `${formatCount(otherFiles.length, 'more file')} to go.`
          : 'That was the last conflict.'
      }
    >
      {nextFile ? (
        <Button label="Next file" onPress={() => void openConflict(nextFile.ours.path)} />
      ) : (
        <Button label="Continue" onPress={() => showTab('/git')} />
      )}
    </EmptyState>
  );
}
