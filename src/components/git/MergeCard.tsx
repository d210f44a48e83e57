import closeLine from '@iconify-icons/ri/close-line';
import gitMergeLine from '@iconify-icons/ri/git-merge-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCommands } from '@/hooks/commands/useCommands';
import { useShowConflict } from '@/hooks/git/useShowConflict';
import { useApp } from '@/hooks/useApp';
import { formatCount } from '@/lib/formatCount';
import { isResumable, OPERATION_NAMES, type PendingOperation } from '@/lib/git/PendingOperation';

import { Button } from '../ui/Button';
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

/** Replaces the Commit card while an operation is pending. */
export function MergeCard({ operation }: { operation: PendingOperation }): ReactNode {
  const { finishMerge, abortMerge } = useApp().stores.merges.getState();
  const showConflict = useShowConflict();
  const { kind, conflictedFiles } = operation;
  const hasConflicts = conflictedFiles.length > 0;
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
  );
}
