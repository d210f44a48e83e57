import arrowLeftLine from '@iconify-icons/ri/arrow-left-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBackHandler } from '@/hooks/useBackHandler';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function TraceDetailHeader({
  title,
  onClose,
}: {
  title: string;
  onClose: () => void;
}): ReactNode {
  useBackHandler(true, onClose);
  return (
    <View className="flex-row items-center border-b border-border pr-3">
      <IconButton icon={arrowLeftLine} label="Back to variables" onPress={onClose} />
      <Text role="heading" variant="label" numberOfLines={1} className="flex-1">
        {title}
      </Text>
    </View>
  );
}
