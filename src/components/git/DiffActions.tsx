import arrowGoBackLine from '@iconify-icons/ri/arrow-go-back-line';
import editLine from '@iconify-icons/ri/edit-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack, showTab } from '@/hooks/navigation';
import { useApp } from '@/hooks/useApp';
import type { FileChange } from '@/lib/git/status';

import { Button } from '../ui/Button';

interface DiffActionsProps {
  repositoryDirectory: string;
  change: FileChange;
}

/** What the user can do with an uncommitted change. */
export function DiffActions({ repositoryDirectory, change }: DiffActionsProps): ReactNode {
  const { gitActions, openFiles } = useApp().stores;

  async function discardChange(): Promise<void> {
    if (await gitActions.getState().discardChange(change)) navigateBack();
  }

  async function openFile(): Promise<void> {
    const fileId = await openFiles.getState().openFile(`${repositoryDirectory}/${change.path}`);
    if (fileId !== null) showTab('/editor');
  }

  return (
    <View className="flex-row flex-wrap gap-2 border-t border-border p-3">
      <Button
        label="Discard changes"
        icon={arrowGoBackLine}
        variant="outline"
        className="grow"
        onPress={() => void discardChange()}
      />
      {change.kind !== 'deleted' && (
        <Button
          label="Open file"
          icon={editLine}
          variant="outline"
          className="grow"
          onPress={() => void openFile()}
        />
      )}
    </View>
  );
}
