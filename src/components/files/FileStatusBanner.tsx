import alertLine from '@iconify-icons/ri/alert-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApp, useAppStore } from '@/hooks/useApp';
import type { DiskConflict } from '@/lib/documents/Document';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const CONFLICT_TEXTS = {
  changed: {
    message: 'This file changed outside the editor while you had unsaved changes.',
    editorLabel: 'Keep mine',
    diskLabel: 'Load changed file',
  },
  deleted: {
    message: 'This file was moved or deleted while you had unsaved changes.',
    editorLabel: 'Save it again',
    diskLabel: 'Discard and close',
  },
};

function ConflictBanner({
  fileId,
  conflict,
}: {
  fileId: string;
  conflict: DiskConflict;
}): ReactNode {
  const { resolveConflict } = useApp().stores.openFiles.getState();
  const { message, editorLabel, diskLabel } = CONFLICT_TEXTS[conflict];
  return (
    <View aria-live="polite" className="gap-2 border-b border-border bg-surface px-3 py-2">
      <View className="flex-row items-center gap-3">
        <Icon icon={alertLine} tone="warning" />
        <Text variant="caption" className="flex-1">
          {message}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <Button
          label={diskLabel}
          variant="outline"
          size="medium"
          className="flex-1"
          onPress={() => void resolveConflict(fileId, 'disk')}
        />
        <Button
          label={editorLabel}
          size="medium"
          className="flex-1"
          onPress={() => void resolveConflict(fileId, 'editor')}
        />
      </View>
    </View>
  );
}

/** Says why the file cannot be edited or saved, and renders nothing otherwise. */
export function FileStatusBanner({ fileId }: { fileId: string }): ReactNode {
  const conflict = useAppStore('openFiles', (state) => state.files[fileId]?.conflict);
  const isReadOnly = useAppStore('openFiles', (state) => state.files[fileId]?.isReadOnly);

  if (conflict) return <ConflictBanner fileId={fileId} conflict={conflict} />;
  if (!isReadOnly) return null;
  return (
    <Notice variant="banner" tone="info" message="Read-only: this file is outside your project." />
  );
}
