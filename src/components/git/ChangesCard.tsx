import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/useApp';
import { formatCount } from '@/lib/formatCount';
import type { FileChange } from '@/lib/git/status';
import { selectDraft } from '@/stores/git/gitActionsStore';

import { Button } from '../ui/Button';
import { ChangeList } from './ChangeList';
import { FileCheckbox } from './FileCheckbox';
import { GitCard } from './GitCard';

interface ChangesCardProps {
  projectId: string;
  changes: readonly FileChange[];
}

export function ChangesCard({ projectId, changes }: ChangesCardProps): ReactNode {
  const lineCounts = useAppStore('git', (state) => state.details?.lineCounts);
  const excludedPaths = useAppStore(
    'gitActions',
    (state) => selectDraft(state, projectId).excludedPaths,
  );
  const updateDraft = useAppStore('gitActions', (state) => state.updateDraft);
  if (changes.length === 0) return <GitCard title="Changes" subtitle="No uncommitted changes" />;

  const chosenCount = changes.filter(({ path }) => !excludedPaths.has(path)).length;
  const isAllChosen = chosenCount === changes.length;
  const excludePaths = (paths: string[]): void =>
    updateDraft(projectId, { excludedPaths: new Set(paths) });

  return (
    <GitCard
      title="Changes"
      subtitle={`${chosenCount} of ${formatCount(changes.length, 'file')} selected`}
      action={
        <Button
          label={isAllChosen ? 'Select none' : 'Select all'}
          variant="ghost"
          size="medium"
          onPress={() => excludePaths(isAllChosen ? changes.map(({ path }) => path) : [])}
        />
      }
    >
      <ChangeList
        changes={changes}
        lineCounts={lineCounts}
        commitHash={null}
        renderCheckbox={(path) => (
          <FileCheckbox
            path={path}
            isChecked={!excludedPaths.has(path)}
            onToggle={() => excludePaths(xor([...excludedPaths], [path]))}
          />
        )}
      />
    </GitCard>
  );
}
