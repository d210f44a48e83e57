import graduationCapLine from '@iconify-icons/ri/graduation-cap-line';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useContinueReading } from '@/hooks/learn/useContinueReading';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** The card on Projects that opens Learn, or the last read page. */
export function LearnEntryCard(): ReactNode {
  const { description, continueReading } = useContinueReading();
  return (
    <Card className="mx-3 my-2 flex-row items-center">
      <Pressable
        role="button"
        aria-label="Learn"
        className="flex-1 flex-row items-center gap-3 px-3 py-2 active:bg-muted"
        onPress={() => router.navigate('/learn')}
      >
        <Icon icon={graduationCapLine} size={24} tone="accent" />
        <View className="flex-1">
          <Text variant="header">Learn</Text>
          <Text variant="caption" tone="mutedForeground" numberOfLines={1}>
            {description ?? 'Books, exercises and docs, all offline'}
          </Text>
        </View>
      </Pressable>
      {description !== undefined && (
        <Button
          label="Continue"
          accessibilityLabel="Continue reading"
          variant="ghost"
          size="medium"
          className="mr-1"
          onPress={continueReading}
        />
      )}
    </Card>
  );
}
