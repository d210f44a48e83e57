import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Spinner } from './Spinner';
import { Text } from './Text';

export function LoadingState({ message }: { message: string }): ReactNode {
  return (
    <View className="flex-1 items-center justify-center gap-3 p-6">
      <Spinner size={28} />
      <Text variant="caption" tone="mutedForeground" className="text-center">
        {message}
      </Text>
    </View>
  );
}
