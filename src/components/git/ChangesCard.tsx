import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/useApp';
import { formatCount } from '@/lib/formatCount';
import { getSelection } from '@/lib/git/fileSelection';
import type { FileChange } from '@/lib/git/status';
import { selectSelections } from '@/stores/git/commitDraftsStore';

import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { ChangeList } from './ChangeList';
import { GitCard } from './GitCard';
import { StashButton } from './StashButton';

interface ChangesCardProps {
  projectId: string;
  changes: readonly FileChange[];
}

export function ChangesCard({ projectId, changes }: ChangesCardProps): ReactNode {
  const lineCounts = useAppStore('git', (state) => state.details?.lineCounts);
  const selections = useAppStore('commitDrafts', (state) => selectSelections(state, projectId));
  const setSelection = useAppStore('commitDrafts', (state) => state.setSelection);
  if (changes.length === 0) return <GitCard title="Changes" subtitle="No uncommitted changes" />;

  const paths = changes.map(({ path }) => path);
  const selectedCount = paths.filter((path) => getSelection(selections, path) !== 'none').length;
  const isAllSelected = paths.every((path) => getSelection(selections, path) === 'all');

  function renderCheckbox(path: string): ReactNode {
    const selection = getSelection(selections, path);
    return (
      <Checkbox
        label={`Include ${path}`}
        value={Array.isArray(selection) ? 'mixed' : selection === 'all'}
        onToggle={() => setSelection(projectId, [path], selection === 'all' ? 'none' : 'all')}
      />
    );
  }

  return (
    <GitCard
      title="Changes"
      subtitle={`${selectedCount} of ${formatCount(changes.length, 'file')} selected`}
      action={
        <Button
          label={isAllSelected ? 'Select none' : 'Select all'}
          variant="ghost"
          size="medium"
          onPress={() => setSelection(projectId, paths, isAllSelected ? 'none' : 'all')}
        />
      }
    >
      <ChangeList
        changes={changes}
        lineCounts={lineCounts}
        commitHash={null}
        renderCheckbox={renderCheckbox}
      />
      <StashButton changes={changes} />
    </GitCard>
  );
}
