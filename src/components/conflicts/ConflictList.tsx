import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { parseConflicts } from '@/lib/git/conflictMarkers';
import { isRenamedOnBothSides } from '@/lib/git/unmergedFiles';
import type { ConflictSession } from '@/stores/git/conflictsStore';

import { FileConflictCard } from './FileConflictCard';
import { LineConflictCard } from './LineConflictCard';

/** One card for each conflict in the text, or else one for the file as a whole. */
export function ConflictList({ operation, view }: ConflictSession): ReactNode {
  const text = isRenamedOnBothSides(view.file) ? '' : (view.text ?? '');
  const conflicts = useMemo(() => parseConflicts(text), [text]);
  if (conflicts.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="pb-3">
        <FileConflictCard operation={operation} view={view} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      data={conflicts}
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={<View className="h-3" />}
      renderItem={({ item, index }) => (
        <LineConflictCard
          title={`Conflict ${index + 1} of ${conflicts.length}`}
          operation={operation}
          path={view.file.ours.path}
          text={text}
          conflict={item}
        />
      )}
    />
  );
}
