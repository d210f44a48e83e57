import deleteBinLine from '@iconify-icons/ri/delete-bin-line';
import inboxUnarchiveLine from '@iconify-icons/ri/inbox-unarchive-line';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCommands } from '@/hooks/commands/useCommands';
import { useApp, useAppStore } from '@/hooks/useApp';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { GitCard } from './GitCard';

export function StashesCard(): ReactNode {
  const stashes = useAppStore('git', (state) => state.details?.stashes) ?? [];
  const { restoreStash, deleteStash } = useApp().stores.stashes.getState();
  const [latestStash] = stashes;
  useCommands([
    {
      id: 'restoreStash',
      label: 'Restore latest stash',
      icon: inboxUnarchiveLine,
      isEnabled: useIsFocused() && latestStash !== undefined,
      runCommand: () => latestStash && restoreStash(latestStash),
    },
  ]);
  if (latestStash === undefined) return null;

  return (
    <GitCard title="Stashes" subtitle="Changes that you have set aside">
      {stashes.map((stash, index) => (
        <View key={index} className="flex-row items-center border-t border-border pr-1 pl-3">
          <View className="flex-1 py-3">
            <Text numberOfLines={2}>{stash.subject}</Text>
            <Text variant="caption" tone="mutedForeground">
              {formatDistanceToNow(stash.authoredAtMs, { addSuffix: true })}
            </Text>
          </View>
          <Button
            label="Restore"
            accessibilityLabel={`Restore ${stash.subject}`}
            variant="ghost"
            size="medium"
            onPress={() => void restoreStash(stash)}
          />
          <IconButton
            icon={deleteBinLine}
            label={`Delete ${stash.subject}`}
            onPress={() => void deleteStash(stash)}
          />
        </View>
      ))}
    </GitCard>
  );
}
