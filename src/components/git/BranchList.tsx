import addLine from '@iconify-icons/ri/add-line';
import checkLine from '@iconify-icons/ri/check-line';
import gitBranchLine from '@iconify-icons/ri/git-branch-line';
import { type ReactNode, useCallback } from 'react';

import { readBranches } from '@/api/git/branches';
import type { Repository } from '@/api/git/Repository';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { describeError } from '@/lib/errors';

import { ErrorState } from '../ui/ErrorState';
import { Icon } from '../ui/Icon';
import { LoadingState } from '../ui/LoadingState';
import { Row } from '../ui/Row';
import { SheetList } from '../ui/SheetList';

interface BranchListProps {
  repository: Repository;
  currentName: string | null;
  onCreate: () => void;
  onSelect: (name: string) => void;
}

export function BranchList({
  repository,
  currentName,
  onCreate,
  onSelect,
}: BranchListProps): ReactNode {
  const branches = useAsyncValue(useCallback(() => readBranches(repository), [repository]));
  if (branches.status === 'loading') return <LoadingState message="Reading branches" />;
  if (branches.status === 'failed') {
    const message = describeError(branches.error);
    return (
      <ErrorState title="Cannot read branches" message={message} onRetry={branches.reloadValue} />
    );
  }

  return (
    <SheetList
      // The first row, null, creates a branch.
      data={[null, ...branches.value]}
      keyExtractor={(branch) => branch?.name ?? ''}
      onActivateItem={(branch) => (branch === null ? onCreate() : onSelect(branch.name))}
      renderItem={({ item: branch }) =>
        branch === null ? (
          <Row icon={addLine} title="New branch" tone="accent" onPress={onCreate} />
        ) : (
          <Row
            role="radio"
            aria-label={branch.name}
            aria-checked={branch.name === currentName}
            icon={gitBranchLine}
            title={branch.name}
            subtitle={branch.isRemote ? 'From origin' : undefined}
            trailing={branch.name === currentName && <Icon icon={checkLine} tone="accent" />}
            onPress={() => onSelect(branch.name)}
          />
        )
      }
    />
  );
}
