import closeLine from '@iconify-icons/ri/close-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApp, useAppStore } from '@/hooks/useApp';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** Sits above every screen, because a process can ask for the tools whichever one is open. */
export function BuildToolsBanner(): ReactNode {
  const phase = useAppStore('buildTools', (state) => state.phase);
  const { cancelUnpacking, dismissFailure, retryUnpacking } = useApp().stores.buildTools.getState();

  if (phase.name === 'idle') return null;
  if (phase.name === 'failed') {
    return (
      <Notice
        variant="banner"
        tone="warning"
        title="Build tools not unpacked"
        message={phase.message}
      >
        <Button
          label="Retry"
          accessibilityLabel="Retry unpacking"
          variant="ghost"
          size="medium"
          onPress={() => void retryUnpacking()}
        />
        <IconButton icon={closeLine} label="Dismiss" onPress={dismissFailure} />
      </Notice>
    );
  }
  return (
    <View
      aria-live="polite"
      className="flex-row items-center gap-3 border-b border-border bg-surface px-3 py-0.5"
    >
      <View className="flex-1 gap-2 py-2">
        <Text variant="caption">Unpacking extra build tools…</Text>
        <ProgressBar label="Unpacking extra build tools" fraction={phase.fraction} />
      </View>
      <IconButton icon={closeLine} label="Stop unpacking" onPress={cancelUnpacking} />
    </View>
  );
}
