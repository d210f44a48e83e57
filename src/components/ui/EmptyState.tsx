import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { Icon, type IconData } from './Icon';
import { Text, type Tone } from './Text';

interface EmptyStateProps {
  icon: IconData;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={clsx(
        'grow items-center justify-center gap-2 px-6',
        isShortWindow ? 'py-2' : 'py-6',
      )}
    >
      {!isShortWindow && <Icon icon={icon} size={48} tone={tone} />}
      <Text role="heading" variant="title" className="mt-2 text-center">
        {title}
      </Text>
      <Text tone="mutedForeground" className="max-w-80 text-center">
        {message}
      </Text>
      <View className="mt-4 w-full max-w-72 gap-3">{children}</View>
    </ScrollView>
  );
}
