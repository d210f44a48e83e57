import arrowGoBackLine from '@iconify-icons/ri/arrow-go-back-line';
import editLine from '@iconify-icons/ri/edit-line';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChangeActions } from '@/hooks/git/useChangeActions';
import { describeHunkLines } from '@/lib/git/diffRows';
import { isHunkSelected } from '@/lib/git/fileSelection';
import type { Hunk } from '@/lib/git/hunks';

import { Checkbox } from '../ui/Checkbox';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface HunkHeaderProps {
  hunk: Hunk;
  /** Null in a commit's diff. */
  actions: ChangeActions | null;
}

export function HunkHeader({ hunk, actions }: HunkHeaderProps): ReactNode {
  const { id } = hunk;
  const lines = describeHunkLines(hunk);
  if (actions === null || actions.isReadOnly || id === null) {
    return (
      <Text variant="caption" tone="mutedForeground" className="bg-surface px-3 py-2">
        {upperFirst(lines)}
      </Text>
    );
  }

  const isSelected = isHunkSelected(actions.selection, id);
  return (
    <View className="flex-row items-center border-y border-border bg-surface pr-1">
      <Checkbox
        label={`Include ${lines}`}
        value={isSelected}
        onToggle={() => actions.toggleHunk(id)}
      />
      <Text variant="label" tone={isSelected ? 'foreground' : 'mutedForeground'} className="flex-1">
        {upperFirst(lines) + (isSelected ? '' : ' · left out')}
      </Text>
      <IconButton
        icon={editLine}
        label={`Edit ${lines}`}
        onPress={() => void actions.openFile(hunk)}
      />
      <IconButton
        icon={arrowGoBackLine}
        label={`Revert ${lines}`}
        onPress={() => void actions.revertHunk(id)}
      />
    </View>
  );
}
