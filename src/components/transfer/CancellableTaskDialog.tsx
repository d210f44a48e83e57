import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppStore } from '@/hooks/useApp';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ProgressBar } from '../ui/ProgressBar';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

/** Shows the running clone, import, export or long git command. */
export function CancellableTaskDialog(): ReactNode {
  const activeTask = useAppStore('cancellableTask', (state) => state.activeTask);
  const cancelTask = useAppStore('cancellableTask', (state) => state.cancelTask);
  if (activeTask === null) return null;

  const { label, fraction } = activeTask.progress;
  return (
    <Dialog title={activeTask.title} onCancel={cancelTask}>
      <View className="flex-row items-center gap-3">
        <Text tone="mutedForeground" numberOfLines={1} className="flex-1">
          {label}
        </Text>
        {fraction === null ? (
          <Spinner />
        ) : (
          <Text variant="mono">{Math.round(fraction * 100)}%</Text>
        )}
      </View>
      <ProgressBar label={activeTask.title} fraction={fraction ?? 0} />
      <Button label="Cancel" variant="outline" onPress={cancelTask} />
    </Dialog>
  );
}
