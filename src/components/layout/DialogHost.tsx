import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppStore } from '@/hooks/useApp';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

/** Shows the feedback store's dialogs, one at a time. */
export function DialogHost(): ReactNode {
  const dialog = useAppStore('feedback', (state) => state.dialogs[0]);
  if (dialog === undefined) return null;

  const cancelDialog = (): void => dialog.submitChoice(null);
  return (
    <Dialog title={dialog.title} onCancel={cancelDialog}>
      <Text tone="mutedForeground">{dialog.message}</Text>
      <View className="gap-2">
        {dialog.choices.map(({ value, label, isDestructive }, index) => {
          const safeVariant = index === 0 ? 'filled' : 'outline';
          return (
            <Button
              key={value}
              label={label}
              variant={isDestructive ? 'destructive' : safeVariant}
              onPress={() => dialog.submitChoice(value)}
            />
          );
        })}
        <Button label="Cancel" variant="outline" onPress={cancelDialog} />
      </View>
    </Dialog>
  );
}
