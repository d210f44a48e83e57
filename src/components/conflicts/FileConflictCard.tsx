import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import { useOpenLocation } from '@/hooks/useOpenLocation';
import { describeFileConflict, describeFileSide } from '@/lib/git/describeFileConflict';
import { isRenamedOnBothSides } from '@/lib/git/unmergedFiles';
import type { ConflictSession } from '@/stores/git/conflictsStore';

import { Text } from '../ui/Text';
import { ConflictCard } from './ConflictCard';

export function FileConflictCard({
  operation,
  view: { file, text },
}: Pick<ConflictSession, 'operation' | 'view'>): ReactNode {
  const { keepSide, markResolved } = useApp().stores.conflicts.getState();
  const openLocation = useOpenLocation();
  const isText = text !== null;
  const label = isRenamedOnBothSides(file) ? 'Keep both' : 'Keep as it is';
  return (
    <ConflictCard
      title="The whole file"
      subtitle={describeFileConflict(file, isText)}
      operation={operation}
      renderSide={(side) => <Text variant="caption">{describeFileSide(file, side)}</Text>}
      onKeepSide={(side) => void keepSide(side)}
      thirdChoice={isText ? { label, onPress: () => void markResolved() } : undefined}
      onEdit={
        isText ? () => void openLocation({ path: file.ours.path, line: 0, column: 0 }) : undefined
      }
    />
  );
}
