import closeLine from '@iconify-icons/ri/close-line';
import gitMergeLine from '@iconify-icons/ri/git-merge-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCommands } from '@/hooks/commands/useCommands';
import { useShowConflict } from '@/hooks/git/useShowConflict';
import { useApp, useAppStore } from '@/hooks/useApp';
import { formatCount } from '@/lib/formatCount';
import { isResumable, OPERATION_NAMES, type PendingOperation } from '@/lib/git/PendingOperation';
import type { FileChange } from '@/lib/git/status';

import { Button } from '../ui/Button';
import { ChangeList } from './ChangeList';
import { ChangeRow } from './ChangeRow';
import { GitCard } from './GitCard';

/** The rows are not virtualized. Later files move up as earlier ones are resolved. */
const MAX_ROW_COUNT = 50;

function getTitle({ kind, labels: { ours, theirs } }: PendingOperation): string {
  return {
    merge: `Merging ${theirs} into ${ours}`,
    rebase: `Rebasing ${theirs} onto ${ours}`,
    'cherry-pick': `Cherry-picking ${theirs}`,
    revert: 'Reverting a commit',
    am: 'Applying a patch',
    stash: 'Restoring a stash',
    unknown: 'Conflicts',
  }[kind];
}

interface MergeCardsProps {
  operation: PendingOperation;
  changes: readonly FileChange[];
}

/** Takes the place of the Changes and Commit cards while an operation is pending. */
export function MergeCards({ operation, changes }: MergeCardsProps): ReactNode {
  const { finishMerge, abortMerge } = useApp().stores.merges.getState();
  const lineCounts = useAppStore('git', (state) => state.details?.lineCounts);
  const showConflict = useShowConflict();
  const { kind, conflictedFiles } = operation;
  const hasConflicts = conflictedFiles.length > 0;
  const otherChanges = changes.filter((change) => change.kind !== 'conflicted');
  const finishLabel = `Finish ${OPERATION_NAMES[kind]}`;
  const abortLabel = `Abort ${OPERATION_NAMES[kind]}`;
  const canAbort = kind !== 'unknown';
  useCommands([
    {
      id: 'finishMerge',
      label: finishLabel,
      icon: gitMergeLine,
      isEnabled: isResumable(kind) && !hasConflicts,
      runCommand: finishMerge,
    },
    {
      id: 'abortMerge',
      label: abortLabel,
      icon: closeLine,
      isEnabled: canAbort,
      runCommand: abortMerge,
    },
  ]);

  return (
    <>
      <GitCard
        title={getTitle(operation)}
        subtitle={
          hasConflicts
            ? `${formatCount(conflictedFiles.length, 'file')} to resolve`
            : 'No conflicts are left'
        }
      >
        {conflictedFiles.slice(0, MAX_ROW_COUNT).map(({ ours: { path } }) => (
          <ChangeRow
            key={path}
            change={{ path, kind: 'conflicted' }}
            lineCounts={undefined}
            checkbox={null}
            onPress={() => void showConflict(path)}
          />
        ))}
        {canAbort && (
          <View className="flex-row flex-wrap gap-2 border-t border-border p-3">
            <Button
              label={abortLabel}
              variant="outline"
              className="grow"
              onPress={() => void abortMerge()}
            />
            {isResumable(kind) && (
              <Button
                label={finishLabel}
                isDisabled={hasConflicts}
                className="grow"
                onPress={() => void finishMerge()}
              />
            )}
          </View>
        )}
      </GitCard>
      {otherChanges.length > 0 && (
        <GitCard
          title="Changes"
          subtitle={`${formatCount(otherChanges.length, 'file')} without conflicts`}
        >
          <ChangeList changes={otherChanges} lineCounts={lineCounts} commitHash={null} />
        </GitCard>
      )}
    </>
  );
}
