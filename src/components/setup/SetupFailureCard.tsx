import fileCopyLine from '@iconify-icons/ri/file-copy-line';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { useAppStore } from '@/hooks/useApp';
import { APP_VERSION } from '@/lib/appVersion';
import type { SetupFailure } from '@/stores/setup/setupStore';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function SetupFailureCard({ failure }: { failure: SetupFailure }): ReactNode {
  const showToast = useAppStore('feedback', (state) => state.showToast);
  const details = `Peacrab ${APP_VERSION}\n${failure.details}`;

  useEffect(() => playHaptic('error'), [failure]);

  async function copyDetails(): Promise<void> {
    await setStringAsync(details);
    showToast('Details copied');
  }

  return (
    <View className="gap-3">
      <Notice tone="error" title="Setup did not finish" message={failure.message} />
      <Card>
        <View className="flex-row items-center justify-between border-b border-border py-0.5 pl-3">
          <Text variant="overline" tone="mutedForeground">
            Details
          </Text>
          <Button
            label="Copy"
            accessibilityLabel="Copy details"
            icon={fileCopyLine}
            variant="ghost"
            size="medium"
            onPress={() => void copyDetails()}
          />
        </View>
        <Text selectable variant="mono" className="p-3 text-xs">
          {details}
        </Text>
      </Card>
    </View>
  );
}
