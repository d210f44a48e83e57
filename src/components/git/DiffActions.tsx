import arrowGoBackLine from '@iconify-icons/ri/arrow-go-back-line';
import editLine from '@iconify-icons/ri/edit-line';
import eyeOffLine from '@iconify-icons/ri/eye-off-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChangeActions } from '@/hooks/git/useChangeActions';
import { type FileChange, isNewFile } from '@/lib/git/status';

import { Button } from '../ui/Button';

interface DiffActionsProps {
  change: FileChange;
  actions: ChangeActions;
}

const BUTTON_PROPS = { variant: 'outline', className: 'grow' } as const;

/** The buttons under the diff of an uncommitted change. */
export function DiffActions({ change, actions }: DiffActionsProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2 border-t border-border p-3">
      {!actions.isReadOnly && (
        <Button
          {...BUTTON_PROPS}
          label="Discard changes"
          icon={arrowGoBackLine}
          onPress={() => void actions.discardChange()}
        />
      )}
      {change.kind !== 'deleted' && (
        <Button
          {...BUTTON_PROPS}
          label="Open file"
          icon={editLine}
          onPress={() => void actions.openFile()}
        />
      )}
      {!actions.isReadOnly && isNewFile(change) && (
        <Button
          {...BUTTON_PROPS}
          label="Add to .gitignore"
          icon={eyeOffLine}
          onPress={() => void actions.ignoreFile()}
        />
      )}
    </View>
  );
}
