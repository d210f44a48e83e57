import addLine from '@iconify-icons/ri/add-line';
import { type ReactNode, useCallback } from 'react';

import { readBranches } from '@/api/git/branches';
import type { Repository } from '@/api/git/Repository';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { describeError } from '@/lib/errors';

import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { Row } from '../ui/Row';
import { SheetList } from '../ui/SheetList';
import { BranchRow } from './BranchRow';

interface BranchListProps {
  repository: Repository;
  currentName: string | null;
  onCreate: () => void;
  onSelect: (name: string) => void;
  onClose: () => void;
}

export function BranchList({
  repository,
  currentName,
  onCreate,
  onSelect,
  onClose,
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
          <BranchRow
            branch={branch}
            currentName={currentName}
            onSelect={() => onSelect(branch.name)}
            onClose={onClose}
          />
        )
      }
    />
  );
}
