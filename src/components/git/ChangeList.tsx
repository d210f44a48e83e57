import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useAppStore } from '@/hooks/useApp';
import type { FileChange, LineCounts } from '@/lib/git/status';

import { CardButton } from './CardButton';
import { ChangeRow } from './ChangeRow';

/** The list is part of a card and is not virtualized, while a change can touch thousands of files. */
const PAGE_SIZE = 50;

interface ChangeListProps {
  changes: readonly FileChange[];
  lineCounts: ReadonlyMap<string, LineCounts> | undefined;
  /** Null for uncommitted changes. */
  commitHash: string | null;
  renderCheckbox?: (path: string) => ReactNode;
}

export function ChangeList({
  changes,
  lineCounts,
  commitHash,
  renderCheckbox,
}: ChangeListProps): ReactNode {
  const selectDiff = useAppStore('diff', (state) => state.selectDiff);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {changes.slice(0, visibleCount).map((change) => (
        <ChangeRow
          key={change.path}
          change={change}
          lineCounts={lineCounts?.get(change.path)}
          checkbox={renderCheckbox?.(change.path)}
          onPress={() => {
            selectDiff({ change, commitHash }, changes);
            router.navigate('/diff');
          }}
        />
      ))}
      {changes.length > visibleCount && (
        <CardButton
          label="Show more files"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
