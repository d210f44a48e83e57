import arrowLeftLine from '@iconify-icons/ri/arrow-left-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/hooks/navigation';

import { IconButton } from '../ui/IconButton';
import { PathCaption } from '../ui/PathCaption';
import { Text } from '../ui/Text';

interface StackScreenProps {
  title: string;
  /** A path, which is cut at its start when it does not fit. */
  subtitle?: string;
  /** Controls at the end of the bar. */
  actions?: ReactNode;
  /** Replaces closing the screen. */
  onBack?: () => void;
  children: ReactNode;
}

/** A screen above the tabs, with Back and a title. */
export function StackScreen({
  title,
  subtitle,
  actions,
  onBack = navigateBack,
  children,
}: StackScreenProps): ReactNode {
  return (
    <View className="flex-1 bg-background">
      <View className="min-h-13 flex-row items-center gap-1 border-b border-border px-1">
        <IconButton icon={arrowLeftLine} label="Back" tone="foreground" onPress={onBack} />
        <View className="flex-1">
          <Text role="heading" variant="title" numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== undefined && <PathCaption>{subtitle}</PathCaption>}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}
