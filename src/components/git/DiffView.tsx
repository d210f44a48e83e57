import { type ReactNode, useCallback } from 'react';

import type { DiffTarget } from '@/api/git/diff';
import type { Repository } from '@/api/git/Repository';
import { useChangeActions } from '@/hooks/git/useChangeActions';
import { useAppStore } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { describeError } from '@/lib/errors';
import { isSelectionStale } from '@/lib/git/fileSelection';

import { Button } from '../ui/Button';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { Notice } from '../ui/Notice';
import { DiffActions } from './DiffActions';
import { DiffList } from './DiffList';

interface DiffViewProps {
  projectId: string;
  repository: Repository;
  target: DiffTarget;
}

export function DiffView({ projectId, repository, target }: DiffViewProps): ReactNode {
  const { change } = target;
  const readDiff = useAppStore('diff', (state) => state.readDiff);
  const diff = useAsyncValue(
    useCallback(() => readDiff(repository, target), [readDiff, repository, target]),
  );
  const changeActions = useChangeActions({
    projectId,
    repositoryDirectory: repository.directory,
    change,
    hunks: diff.status === 'loaded' ? diff.value.hunks : [],
    reloadDiff: diff.reloadValue,
  });
  if (diff.status === 'loading') return <LoadingState message="Comparing" />;

  const actions = target.commitHash === null ? changeActions : null;
  return (
    <>
      {diff.status === 'failed' ? (
        <ErrorState
          title="Cannot show the changes"
          message={describeError(diff.error)}
          onRetry={diff.reloadValue}
        />
      ) : (
        <>
          {actions && isSelectionStale(actions.selection, diff.value.hunks) && (
            <Notice
              tone="warning"
              variant="banner"
              message="Lines that you had selected have changed since. They are now left out."
            >
              <Button label="OK" variant="ghost" size="medium" onPress={actions.confirmSelection} />
            </Notice>
          )}
          <DiffList path={change.path} diff={diff.value} actions={actions} />
        </>
      )}
      {actions && <DiffActions change={change} actions={actions} />}
    </>
  );
}
