import { partition } from 'es-toolkit';
import { type ReactNode, useCallback, useEffect } from 'react';

import { listIncludedPaths } from '@/api/git/operationFiles';
import type { Repository } from '@/api/git/Repository';
import { useAppStore } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { formatCount } from '@/lib/formatCount';
import { isResumable, OPERATION_NAMES, type PendingOperation } from '@/lib/git/PendingOperation';
import type { FileChange } from '@/lib/git/status';
import { selectSelections } from '@/stores/git/commitDraftsStore';

import { ChangeList } from './ChangeList';
import { GitCard } from './GitCard';

function FilesCard({
  title,
  changes,
}: {
  title: string;
  changes: readonly FileChange[];
}): ReactNode {
  const lineCounts = useAppStore('git', (state) => state.details?.lineCounts);
  if (changes.length === 0) return null;
  return (
    <GitCard title={title} subtitle={`${formatCount(changes.length, 'file')} without conflicts`}>
      <ChangeList changes={changes} lineCounts={lineCounts} commitHash={null} />
    </GitCard>
  );
}

interface MergeChangeCardsProps {
  projectId: string;
  repository: Repository;
  kind: PendingOperation['kind'];
  changes: readonly FileChange[];
}

/** The changed files without conflicts, split by whether finishing the operation commits them. */
export function MergeChangeCards({
  projectId,
  repository,
  kind,
  changes,
}: MergeChangeCardsProps): ReactNode {
  const selections = useAppStore('commitDrafts', (state) => selectSelections(state, projectId));
  const includedPaths = useAsyncValue(
    useCallback(
      async () => (isResumable(kind) ? listIncludedPaths(repository, kind, selections) : null),
      [repository, kind, selections],
    ),
  );
  const { reloadValue } = includedPaths;
  useEffect(reloadValue, [reloadValue, changes]);
  if (includedPaths.status === 'loading') return null;

  const shownChanges = changes.filter((change) => change.kind !== 'conflicted');
  const paths = includedPaths.status === 'loaded' ? includedPaths.value : null;
  if (paths === null) return <FilesCard title="Changes" changes={shownChanges} />;

  const [includedChanges, otherChanges] = partition(shownChanges, ({ path }) => paths.has(path));
  return (
    <>
      <FilesCard title={`Part of the ${OPERATION_NAMES[kind]}`} changes={includedChanges} />
      <FilesCard title="Stays uncommitted" changes={otherChanges} />
    </>
  );
}
