import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

/** One row in a short window, which leaves the content below it on screen. */
export function AppIdentity({ subtitle }: { subtitle: string }): ReactNode {
  const isRow = useIsShortWindow();
  return (
    <View className={clsx('items-center justify-center gap-4', isRow && 'flex-row')}>
      <Logo size={isRow ? 48 : 64} />
      <View className={clsx('shrink', !isRow && 'items-center gap-1')}>
        <Text role="heading" variant={isRow ? 'title' : 'display'}>
          Peacrab
        </Text>
        <Text tone="mutedForeground" className={clsx(!isRow && 'text-center')}>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}
